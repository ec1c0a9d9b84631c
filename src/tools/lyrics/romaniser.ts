import { romaniseText, romaniseWord } from '@/src/bengali/romanise';

import { readLexicon, voicingFrom, type Lexicon } from './lexicon';

export type Romaniser = (text: string, songId?: string) => string;

/** Without sources there is no lexicon, and the rules do all the work. */
export function loadRomaniser(sourcesDir: string | null): Romaniser {
  const lexicon: Lexicon = sourcesDir === null ? new Map() : readLexicon(sourcesDir);
  const known = (word: string) => {
    const transcription = lexicon.get(word)?.[0];
    return transcription === undefined ? undefined : voicingFrom(word, transcription);
  };
  const spellings = new Map<string, string>();
  return (text) =>
    romaniseText(text, (word) => {
      const latin = spellings.get(word) ?? romaniseWord(word, known);
      spellings.set(word, latin);
      return latin;
    });
}
