import { CONSONANTS } from '@/src/bengali/fold';

import { respellingKey } from './respell';
import { skeletonOf } from './skeleton';

/** Spellings that may stand for other consonants than they seem to. */
const AMBIGUITIES: readonly (readonly [RegExp, string])[] = [
  // An n for chandrabindu: "chand" for চাঁদ, and "snajh" for সাঁঝ.
  [/([aeiouIU])n(?=[kgcjtdpbs]|$)|(^| )([sg])n([aeiouIU])/g, '$1$2$3$4N'],
  // A double for two letters that are not joined: "bollo" for বলল.
  [/(.)=/g, '$1$1'],
  // ৎস before ন is said as ছ.
  [/cH[_ao]?n/g, 'ts_n'],
];

const VOWEL_SIGN = new RegExp(`([${CONSONANTS}][=Hyw]*|y)[aeiou_]`, 'g');

/** Each way to read `sounds`, the plainest first. */
export function readingsOf(sounds: string, respellings: ReadonlyMap<string, string>): string[] {
  const respelt = sounds.replace(/[^ ]+/g, (word) => respellings.get(respellingKey(word)) ?? word);
  const readings = [sounds];
  for (const reading of [respelt, ...AMBIGUITIES.map(([from, to]) => sounds.replace(from, to))]) {
    if (!readings.includes(reading) && skeletonOf(reading)) readings.push(reading);
  }
  return readings;
}

/** The sounds of Bengali text, with every vowel sign left open. */
export function withAnyVowelSigns(sounds: string): string {
  return sounds.replace(VOWEL_SIGN, '$1?');
}
