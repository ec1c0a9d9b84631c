import { MAX_QUERY_LENGTH } from '@/constants/limits';
import { soundsOf } from '@/src/bengali/fold';

import { plainWordsOf } from './words';

export interface Query {
  readonly words: readonly string[];
  readonly wordSounds: readonly string[];
  /** True if it has any Latin letter. */
  readonly isLatin: boolean;
  /** The most that a match may cost. */
  readonly tolerance: number;
  /** A match that costs this much more than the best is a near miss, and is left out. */
  readonly margin: number;
}

const HAS_LETTER = /[a-z\u0985-\u09B9\u09CE\u09F0\u09F1]/;
const SILENT = /[H~=! ]|_(?= |$)/g;

/** A short query is near to too much, so the room for error opens slowly. */
function toleranceFor(soundCount: number): number {
  return Math.round(Math.max(2, Math.min(1.6 * soundCount - 3, soundCount + 4)));
}

/** Null when there is nothing to look for, as in a lone vowel sign, a number or an emoji. */
export function parseQuery(text: string): Query | null {
  const typed = plainWordsOf(text.trim().slice(0, MAX_QUERY_LENGTH));
  const words = typed.filter((word) => HAS_LETTER.test(word));
  if (words.length === 0) return null;
  const wordSounds = words.map(soundsOf);
  const soundCount = wordSounds.join(' ').replace(SILENT, '').length;
  return {
    words,
    wordSounds,
    isLatin: words.some((word) => /[a-z]/.test(word)),
    tolerance: toleranceFor(soundCount),
    margin: Math.max(6, soundCount >> 2),
  };
}
