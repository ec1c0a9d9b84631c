import { normalise } from './normalise';
import { spell } from './romaniseSpelling';
import { syllablesOf } from './romaniseSyllables';
import { voicingOf, type KnownVoicing } from './romaniseVoicing';

const WORD = /[\u0981-\u09df\u200c\u200d]+/g;

export function romaniseWord(word: string, known: KnownVoicing): string {
  return spell(syllablesOf(word), voicingOf(word, known));
}

/** Replaces each Bengali word, digit and stop, and leaves the layout as it is. */
export function romaniseText(text: string, latinOf: (word: string) => string): string {
  return normalise(text)
    .replace(WORD, (word) => latinOf(word))
    .replace(/[০-৯]/g, (digit) => String(digit.charCodeAt(0) - '০'.charCodeAt(0)))
    .replace(/([?!]?)[।॥]+/g, (_stop, mark: string) => mark || '.');
}
