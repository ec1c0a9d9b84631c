import { withinPassage } from './book';
import { findCandidates } from './candidates';
import { TYPO } from './costs';
import { addSoundMatch, type Matches } from './matches';
import type { Pattern } from './pattern';
import { closestStretch } from './stretch';

/** An alignment takes time by the square of its length, so longer queries get fewer. */
const MAX_ALIGNMENTS = 24;
const ALIGNMENT_BUDGET = 6000;
const MAX_CONSONANTS = 50;

/** Long seeds are rare and so quick. Short ones survive more typos, and are tried second. */
function seedLengths(consonants: number): number[] {
  if (consonants < 3 || consonants > MAX_CONSONANTS) return [];
  if (consonants < 6) return [2];
  return consonants < 10 ? [3, 2] : [4, 3];
}

/** Finds the few songs that come closest when a consonant is wrong, missing or extra. */
export function findApproximate(matches: Matches, pattern: Pattern, limit: number) {
  const { book } = matches;
  const length = pattern.skeleton.length;
  const alignments = Math.min(MAX_ALIGNMENTS, Math.ceil(ALIGNMENT_BUDGET / length ** 2));
  // Room on each side, in case the query has left consonants out.
  const slack = 2 + (length >> 3);

  for (const seedLength of seedLengths(length)) {
    const candidates = findCandidates(book, pattern, seedLength).slice(0, alignments);
    for (const { seedUnit, from } of candidates) {
      const { first, last } = withinPassage(book, seedUnit, from - slack, from + length + slack);
      const stretch = closestStretch(book, pattern, first, last);
      if (stretch.cost <= limit) addSoundMatch(matches, [stretch], stretch.cost);
    }
    if (matches.lowestCost < 2 * TYPO) return;
  }
}
