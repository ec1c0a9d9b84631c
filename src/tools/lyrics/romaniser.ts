import { stripJoiners } from '@/src/bengali/normalise';
import { romaniseText, romaniseWord } from '@/src/bengali/romanise';
import { voicingSpelled } from '@/src/bengali/romaniseSpelling';
import { syllablesOf } from '@/src/bengali/romaniseSyllables';

import { readLexicon, voicingFrom, type Lexicon } from './lexicon';
import { readPronunciations } from './pronunciations';

export type Romaniser = (text: string, songId?: string) => string;

function memoise<Result>(compute: (word: string) => Result): (word: string) => Result {
  const results = new Map<string, Result>();
  return (word) => {
    if (!results.has(word)) results.set(word, compute(word));
    return results.get(word) as Result;
  };
}

/** Without sources there is no lexicon, and the corrections and rules do all the work. */
export function loadRomaniser(sourcesDir: string | null): Romaniser {
  const lexicon: Lexicon = sourcesDir === null ? new Map() : readLexicon(sourcesDir);
  const { everywhere, songs } = readPronunciations();

  const known = memoise((word) => {
    const corrected = everywhere.get(word);
    if (corrected) return voicingSpelled(syllablesOf(word), corrected);
    const transcription = lexicon.get(stripJoiners(word));
    return transcription === undefined ? undefined : voicingFrom(word, transcription);
  });
  const latinOf = memoise((word) => everywhere.get(word) ?? romaniseWord(word, known));

  return (text, songId = '') =>
    romaniseText(text, (word) => songs[songId]?.get(word) ?? latinOf(word));
}
