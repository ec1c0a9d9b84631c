import { align } from './align';
import { type Book, soundsBetween } from './book';
import { STRICT_EDGES } from './costs';
import { type Pattern, patternCost } from './pattern';
import { skeletonOf } from './skeleton';

/** Where a pattern was found: from the gap of one unit to the gap of another. */
export interface Stretch {
  readonly pattern: Pattern;
  readonly from: number;
  readonly to: number;
  readonly cost: number;
}

/** Every place between two units that has the pattern's consonants and costs `limit` or less. */
export function exactStretches(
  book: Book,
  pattern: Pattern,
  first: number,
  last: number,
  limit: number,
): Stretch[] {
  const wanted = pattern.skeleton;
  const within = book.skeleton.slice(first + 1, last + 1);
  const stretches: Stretch[] = [];
  for (let at = within.indexOf(wanted); at >= 0; at = within.indexOf(wanted, at + 1)) {
    const from = first + at;
    const cost = patternCost(book, pattern, from, limit);
    if (cost <= limit) stretches.push({ pattern, from, to: from + wanted.length, cost });
  }
  return stretches;
}

/** The place between two units that is closest to the pattern, whatever its consonants. */
export function closestStretch(book: Book, pattern: Pattern, first: number, last: number): Stretch {
  const text = soundsBetween(book, first, last);
  const { cost, start, end } = align(pattern.sounds, text, STRICT_EDGES);
  const unitAt = (offset: number) => first + skeletonOf(text.slice(0, offset)).length;
  return { pattern, from: unitAt(start), to: unitAt(end), cost };
}
