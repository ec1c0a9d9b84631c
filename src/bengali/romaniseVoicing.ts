import { syllablesOf, type Voicing } from './romaniseSyllables';

/** How a word is known to be said, or undefined for a word that is not known. */
export type KnownVoicing = (word: string) => Voicing | undefined;

const OPEN_ENDING = /(?:্[ক-হ]|[ংঃৃ][ক-হ]|হ|ছ|ি[লবত]|[িীে]য\u09bc)$/;

export function voicingOf(word: string, known: KnownVoicing): Voicing {
  const syllables = syllablesOf(word);
  const last = syllables.length - 1;
  return (
    known(word) ??
    syllables.map(
      ({ marks }, index) => index < last || last === 0 || marks !== '' || OPEN_ENDING.test(word),
    )
  );
}
