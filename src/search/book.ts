import { FIRST_GAP_CODE, type StoredSearchIndex } from './buildIndex';

/** The stored index, opened. Nothing in it is copied but the short list of gaps. */
export interface Book {
  readonly skeleton: string;
  readonly gaps: string;
  /** By the character code that `gaps` holds. */
  readonly gapSounds: readonly string[];
  /** Song `n` has passage `2n`, its first line, and passage `2n + 1`, its lyrics. */
  readonly passages: readonly number[];
}

export function openBook({ skeleton, gaps, gapSounds, passages }: StoredSearchIndex): Book {
  const unusedCodes = ','.repeat(FIRST_GAP_CODE);
  return { skeleton, gaps, passages, gapSounds: (unusedCodes + gapSounds).split(',') };
}

export function passageAt({ passages }: Book, unit: number): number {
  let low = 0;
  let high = passages.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (passages[middle]! <= unit) low = middle;
    else high = middle;
  }
  return low;
}

export function gapAt(book: Book, unit: number): string {
  return book.gapSounds[book.gaps.charCodeAt(unit)]!;
}

/** The sounds from the gap of unit `from` to the gap of unit `to`. */
export function soundsBetween(book: Book, from: number, to: number): string {
  let sounds = gapAt(book, from);
  for (let unit = from + 1; unit <= to; unit++) sounds += book.skeleton[unit]! + gapAt(book, unit);
  return sounds;
}

/** The units from `first` to `last`, cut to the passage that holds `unit`. */
export function withinPassage(book: Book, unit: number, first: number, last: number) {
  const passage = passageAt(book, unit);
  return {
    first: Math.max(first, book.passages[passage]!),
    last: Math.min(last, book.passages[passage + 1]! - 1),
  };
}
