import { type Book, gapAt } from './book';
import type { Stretch } from './stretch';

/** Where in its song a match begins, best first. */
export const PLACE = { opening: 0, firstLine: 1, lyrics: 2 } as const;
export type Place = (typeof PLACE)[keyof typeof PLACE];

export function placeOf(book: Book, passage: number, { pattern, from, to }: Stretch): Place {
  const { skeleton, passages } = book;
  if (passage % 2 === 0) {
    if (from !== passages[passage]) return PLACE.firstLine;
    // The first gap can hold a whole word, such as ও, that the query left out.
    const skipsWord = !pattern.gaps[0]!.sounds && gapAt(book, from).includes(' ', 1);
    return skipsWord ? PLACE.firstLine : PLACE.opening;
  }
  const firstLineStart = passages[passage - 1]! + 1;
  const firstLineEnd = passages[passage]!;
  const runsOnFromFirstLine =
    to - from > firstLineEnd - firstLineStart &&
    skeleton.startsWith(skeleton.slice(firstLineStart, firstLineEnd), from + 1);
  return runsOnFromFirstLine ? PLACE.opening : PLACE.lyrics;
}
