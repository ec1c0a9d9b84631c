import type { Book } from './book';
import { PHRASE_EDGES } from './costs';
import { addSoundMatch, type Matches } from './matches';
import { gapCost, type Pattern, patternCost } from './pattern';

/** The next unit, from `start` on, in whose gap the pattern could begin. Negative if none. */
function nextCandidate(book: Book, pattern: Pattern, start: number, limit: number): number {
  if (pattern.skeleton) return book.skeleton.indexOf(pattern.skeleton, start + 1) - 1;
  // A query of vowels alone lies inside one gap, and only a walk can find it.
  const gap = pattern.gaps[0]!;
  const end = book.gaps.length;
  for (let unit = start; unit < end; unit++) if (gapCost(book, gap, unit) <= limit) return unit;
  return -1;
}

/** Finds every song that has the pattern's consonants exactly, with gaps that are close enough. */
export function findExact(matches: Matches, pattern: Pattern, limit: number, demotion = 0) {
  const { book } = matches;
  const length = pattern.skeleton.length;
  // One consonant is found so often that it is not worth reading on for a whole word.
  const goodEnough = length < 2 ? PHRASE_EDGES.end : 0;

  let from = nextCandidate(book, pattern, 0, limit);
  while (from >= 0) {
    let next = from + 1;
    const cost = patternCost(book, pattern, from, limit);
    if (cost <= limit) {
      const stretch = { pattern, from, to: from + length, cost };
      const song = addSoundMatch(matches, [stretch], cost, demotion);
      if (cost <= goodEnough) next = book.passages[2 * song + 2]!;
    }
    from = nextCandidate(book, pattern, next, limit);
  }
}
