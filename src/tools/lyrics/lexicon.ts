import { readFileSync } from 'node:fs';
import path from 'node:path';

import { normalise, stripJoiners } from '@/src/bengali/normalise';
import { syllablesOf, type Syllable, type Voicing } from '@/src/bengali/romaniseSyllables';
import { DataError } from '@/src/tools/sources/files';

/** Each spelling with its first transcription, such as "k O . m o l". */
export type Lexicon = ReadonlyMap<string, string>;

export function readLexicon(sourcesDir: string): Lexicon {
  const file = path.join(sourcesDir, 'bn-lexicon', 'lexicon.tsv');
  const lexicon = new Map<string, string>();
  // The file has no quoting, and a CSV parser takes seconds over its rows of uneven length.
  const rows = readFileSync(file, 'utf8').matchAll(/^([^#\t\n]+)\t([^\t\r\n]*)/gm);
  for (const [, spelling = '', transcription = ''] of rows) {
    const word = stripJoiners(normalise(spelling));
    if (!lexicon.has(word)) lexicon.set(word, transcription);
  }
  if (lexicon.size === 0) throw new DataError(file, 'has no rows');
  return lexicon;
}

/** Reduces a transcription to its shape: C for a consonant, o for either o, V for another vowel. */
function shapeOf(transcription: string): string {
  return transcription
    .split(' ')
    .filter((phoneme) => phoneme !== '.')
    .map((phoneme) => (/^o$/i.test(phoneme) ? 'o' : /^[aeiouE]/.test(phoneme) ? 'V' : 'C'))
    .join('');
}

function shapePattern({ consonants, vowel, marks }: Syllable): string {
  const letters = consonants === '' ? 0 : consonants.split('্').length;
  const onset =
    consonants === 'য\u09bc'
      ? 'V??'
      : consonants === 'হ'
        ? 'C?'
        : letters > 1
          ? `C{1,${letters}}`
          : 'C'.repeat(letters);
  const coda = /[ংঃ]/.test(marks) ? 'C?' : '';
  if (vowel === '') return `${onset}(${letters > 1 ? '[oV]' : 'o'}?)${coda}`;
  if (vowel === '্') return `${onset}()`;
  if (/[ঋৃ]/.test(vowel)) return `${onset}C?V()${coda}`;
  return `${onset}[oV]${/[ঐঔৈৌ]/.test(vowel) ? 'V?' : ''}()${coda}`;
}

/** Lines a transcription up with the word's letters. Undefined when the two do not fit. */
export function voicingFrom(word: string, transcription: string): Voicing | undefined {
  const pattern = new RegExp(`^${syllablesOf(word).map(shapePattern).join('')}$`);
  return pattern.exec(shapeOf(transcription))?.slice(1).map(Boolean);
}
