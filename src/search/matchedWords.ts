import { align } from './align';
import { type Book, gapAt, passageAt, soundsBetween } from './book';
import type { Span } from './findTyped';
import type { Stretch } from './stretch';
import { wordsIn } from './words';

/** The first and last of a run of words, counted from 0 through a song's lyrics. */
export interface WordRun {
  readonly first: number;
  readonly last: number;
}

export function wordsOfSpan(text: string, { start, end }: Span): WordRun {
  // A span starts and ends on a letter, so each cut leaves its word as the last.
  const wordAt = (offset: number) => wordsIn(text.slice(0, offset + 1)).length - 1;
  return { first: wordAt(start), last: wordAt(end - 1) };
}

export function wordsOfStretch(book: Book, { pattern, from, to }: Stretch): WordRun {
  const passageStart = book.passages[passageAt(book, from)]!;
  /** A gap can hold the end of one word, all of another and the start of a third. */
  const wordAt = (unit: number, gapIndex: number, edge: 'start' | 'end') => {
    const { sounds, edges } = pattern.gaps[gapIndex]!;
    const gap = gapAt(book, unit);
    const beyond = gap.length - align(sounds, gap, edges)[edge];
    const upToUnit = soundsBetween(book, passageStart, unit);
    // The passage opens with a space, and one more stands before each later word.
    return upToUnit.slice(0, upToUnit.length - beyond).split(' ').length - 2;
  };
  const first = Math.max(0, wordAt(from, 0, 'start'));
  return { first, last: Math.max(first, wordAt(to, pattern.gaps.length - 1, 'end')) };
}
