import { PHRASE_EDGES } from './costs';
import { addSoundMatch, type Matches } from './matches';
import type { Pattern } from './pattern';
import { scanExact, type Stretch } from './stretch';

/** Finds every song that has the pattern's consonants exactly, with gaps that are close enough. */
export function findExact(matches: Matches, pattern: Pattern, limit: number, demotion = 0) {
  const { book } = matches;
  // It is not worth reading on in a song for a whole word when a match is as common as one or two
  // consonants, nor for a closer one when the match is demoted anyway.
  const goodEnough = demotion > 0 ? limit : pattern.skeleton.length < 3 ? PHRASE_EDGES.end : 0;
  function visit(stretch: Stretch) {
    const song = addSoundMatch(matches, [stretch], stretch.cost, demotion);
    return stretch.cost <= goodEnough ? book.passages[2 * song + 2]! : stretch.from + 1;
  }
  if (pattern.skeleton) return scanExact(book, pattern, 0, book.gaps.length, limit, visit);

  // Vowels alone take a walk through every gap, which is kept to the first lines.
  for (let passage = 0; passage + 1 < book.passages.length; passage += 2) {
    scanExact(book, pattern, book.passages[passage]!, book.passages[passage + 1]!, limit, visit);
  }
}
