import { type Book, withinPassage } from './book';
import { OUT_OF_ORDER, TYPO } from './costs';
import { addSoundMatch, costLimit, type Matches } from './matches';
import type { Pattern } from './pattern';
import { closestStretch, exactStretches, type Stretch } from './stretch';

/** Every reading of one word, the plainest first. Each has a consonant. */
type Word = readonly Pattern[];

const MAX_WORDS = 12;
const MAX_WORD_COST = 6;
/** Other consonants that may lie among the words: about half a line. Each costs 1. */
const MAX_STRAYS = 8;
/** A misspelt word is looked for only beside this many consonants that are right. */
const MIN_SUPPORT = 5;
const MAX_MISSPELT_CHECKS = 20;

const lengthOf = (word: Word) => word[0]!.skeleton.length;
const overlaps = (taken: readonly Stretch[], { from, to }: Stretch) =>
  taken.some((other) => from < other.to && other.from < to);

/** The best place for `word` between two units that is not yet taken, favouring `taken[0]`. */
function placeWord(book: Book, word: Word, first: number, last: number, taken: readonly Stretch[]) {
  let best: Stretch | undefined;
  let bestScore = Infinity;
  for (let reading = 0; reading < word.length; reading++) {
    const stretches = exactStretches(book, word[reading]!, first, last, MAX_WORD_COST);
    for (let at = 0; at < stretches.length; at++) {
      const stretch = stretches[at]!;
      const score = 2 * stretch.cost + Math.abs(stretch.from - taken[0]!.from);
      if (score >= bestScore || overlaps(taken, stretch)) continue;
      best = stretch;
      bestScore = score;
    }
  }
  return best;
}

function addIfClose(matches: Matches, stretches: Stretch[], tolerance: number) {
  stretches.sort((a, b) => a.from - b.from);
  const cost = stretches.reduce(
    (sum, { cost, from }, at) => sum + cost + from - (stretches[at - 1]?.to ?? from),
    OUT_OF_ORDER,
  );
  if (cost <= tolerance) addSoundMatch(matches, stretches, cost, OUT_OF_ORDER);
}

/** Looks for the other words around every place that has `anchor`. */
function findAround(matches: Matches, anchor: Word, others: readonly Word[], tolerance: number) {
  const { book } = matches;
  const reach = others.reduce((sum, word) => sum + lengthOf(word), MAX_STRAYS);
  const allowsTypo = others.length > 1 && costLimit(matches, tolerance) >= OUT_OF_ORDER + TYPO;
  let checksLeft = allowsTypo ? MAX_MISSPELT_CHECKS : 0;

  for (const pattern of anchor) {
    for (const found of exactStretches(book, pattern, 0, book.gaps.length, MAX_WORD_COST)) {
      const { first, last } = withinPassage(book, found.to, found.from - reach, found.to + reach);
      const stretches = [found];
      const missing: Word[] = [];
      for (let at = 0; at < others.length && missing.length <= (checksLeft ? 1 : 0); at++) {
        const stretch = placeWord(book, others[at]!, first, last, stretches);
        if (stretch) stretches.push(stretch);
        else missing.push(others[at]!);
      }
      if (missing.length === 1 && checksLeft > 0) {
        const support = reach - MAX_STRAYS + lengthOf(anchor) - lengthOf(missing[0]!);
        if (support < MIN_SUPPORT) continue;
        checksLeft--;
        const stretch = closestStretch(book, missing[0]![0]!, first, last);
        if (stretch.cost <= TYPO + 2 && stretch.to > stretch.from && !overlaps(stretches, stretch))
          stretches.push(stretch);
      }
      if (stretches.length > others.length) addIfClose(matches, stretches, tolerance);
    }
  }
}

/** Finds songs that have all the words close together, in any order. One may be misspelt. */
export function findReordered(matches: Matches, words: readonly Word[], tolerance: number) {
  if (words.length < 2 || words.length > MAX_WORDS) return;
  const [longest, second, ...rest] = [...words].sort((a, b) => lengthOf(b) - lengthOf(a));
  findAround(matches, longest!, [second!, ...rest], tolerance);
  // The longest word is the rarest and so the quickest anchor, unless it is the misspelt one.
  if (rest.length > 0 && matches.lowestCost > OUT_OF_ORDER + TYPO) {
    findAround(matches, second!, [longest!, ...rest], tolerance);
  }
}
