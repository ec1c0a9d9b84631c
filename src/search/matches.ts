import { type Book, passageAt } from './book';
import { type Place, placeOf } from './place';
import type { Stretch } from './stretch';

export interface Match {
  /** Lower is better. */
  readonly rank: number;
  readonly place: Place;
  /** Null for a match as typed, which is found in the text and not in the index. */
  readonly stretches: readonly Stretch[] | null;
}

/** What one search has found so far. Cost decides whether a song is listed, and rank where. */
export interface Matches {
  readonly book: Book;
  readonly margin: number;
  readonly bestBySong: (Match | undefined)[];
  readonly costBySong: number[];
  lowestCost: number;
}

/** By place. The whole spread is less than a typo, so closeness comes first. */
const PLACE_RANKS = [0, 3, 5];
/** The ranks below this are for matches as typed, two for each place. */
const FIRST_SOUND_RANK = 2 * PLACE_RANKS.length;

export function noMatches(book: Book, margin: number): Matches {
  const songCount = book.passages.length >> 1;
  return {
    book,
    margin,
    bestBySong: new Array<Match | undefined>(songCount).fill(undefined),
    costBySong: new Array<number>(songCount).fill(Infinity),
    lowestCost: Infinity,
  };
}

function add(matches: Matches, song: number, match: Match, cost: number) {
  const rival = matches.bestBySong[song];
  if (!rival || match.rank < rival.rank) matches.bestBySong[song] = match;
  if (cost < matches.costBySong[song]!) matches.costBySong[song] = cost;
  if (cost < matches.lowestCost) matches.lowestCost = cost;
}

/** Takes stretches in the order of the text, and returns their song. `demotion` only ranks. */
export function addSoundMatch(
  matches: Matches,
  stretches: readonly Stretch[],
  cost: number,
  demotion = 0,
): number {
  const passage = passageAt(matches.book, stretches[0]!.from);
  const place = placeOf(matches.book, passage, stretches[0]!);
  const rank = FIRST_SOUND_RANK + cost + demotion + PLACE_RANKS[place]!;
  add(matches, passage >> 1, { rank, place, stretches }, cost);
  return passage >> 1;
}

export function addTypedMatch(matches: Matches, song: number, place: Place, isWhole: boolean) {
  add(matches, song, { rank: 2 * place + (isWhole ? 0 : 1), place, stretches: null }, 0);
}

/** The most that a match may cost and still be listed. */
export function costLimit(matches: Matches, tolerance: number): number {
  return Math.min(tolerance, matches.lowestCost + matches.margin);
}

/** Best first, and in the book's order among equals. Ranks are small, so this needs no sort. */
export function rankedSongs({ bestBySong, costBySong, lowestCost, margin }: Matches): number[] {
  const byRank: number[][] = [];
  for (let song = 0; song < bestBySong.length; song++) {
    const match = bestBySong[song];
    if (match && costBySong[song]! <= lowestCost + margin) (byRank[match.rank] ??= []).push(song);
  }
  return ([] as number[]).concat(...byRank.filter(Boolean));
}
