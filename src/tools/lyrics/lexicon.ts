import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { normalise, stripJoiners } from '@/src/bengali/normalise';
import { syllablesOf, type Syllable, type Voicing } from '@/src/bengali/romaniseSyllables';

/** Each spelling with its first transcription, such as "k O . m o l". */
export type Lexicon = ReadonlyMap<string, string>;

export function readLexicon(sourcesDir: string): Lexicon {
  const rows = parse(readFileSync(path.join(sourcesDir, 'bn-lexicon', 'lexicon.tsv')), {
    delimiter: '\t',
    comment: '#',
    quote: false,
    bom: true,
    relax_column_count: true,
    skip_empty_lines: true,
  });
  const lexicon = new Map<string, string>();
  for (const [spelling = '', transcription = ''] of rows) {
    const word = stripJoiners(normalise(spelling));
    if (!lexicon.has(word)) lexicon.set(word, transcription);
  }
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
