import { toLatinDigits } from './digits';
import { normalise } from './normalise';
import { spell } from './romaniseSpelling';
import { syllablesOf } from './romaniseSyllables';
import { voicingOf, type KnownVoicing } from './romaniseVoicing';

/** An apostrophe inside a word marks a dropped letter, as in ব’লে, and is not sung. */
const WORD = /[\u0981-\u09df\u200c\u200d]+(?:['’][\u0981-\u09df\u200c\u200d]+)*/g;

/** The apostrophe of ’পরে marks a dropped letter too. */
const OPENING_QUOTE = /(?:^|\s)['‘](?!পর)/;

/** Where no quotation is open, a closing apostrophe stands for a vowel: বল’ is বলো. */
function restoreDroppedVowels(text: string): string {
  if (OPENING_QUOTE.test(text)) return text;
  return text.replace(
    /(?:([ক-হ]\u09bc?)|([া-ৌ]))['’](?![\u0981-\u09df])/g,
    (_mark, consonant?: string, vowel = '') => (consonant ? `${consonant}ো` : String(vowel)),
  );
}

/** A word in the form that pronunciations are filed under. */
export function plainWord(word: string): string {
  return word.replace(/্\u200d/g, '্\u200c').replace(/['’\u200d]|\u200c$/g, '');
}

export function romaniseWord(word: string, known: KnownVoicing): string {
  return spell(syllablesOf(word), voicingOf(word, known));
}

/** Replaces each Bengali word, digit and stop, and leaves the layout as it is. */
export function romaniseText(text: string, latinOf: (word: string) => string): string {
  return restoreDroppedVowels(toLatinDigits(normalise(text)))
    .replace(WORD, (word) => latinOf(plainWord(word)))
    .replace(/([?!]?)[।॥]+/g, (_stop, mark: string) => mark || '.');
}
