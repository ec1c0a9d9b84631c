import { stripJoiners } from '@/src/bengali/normalise';
import { syllablesOf } from '@/src/bengali/romaniseSyllables';
import { voicingOf } from '@/src/bengali/romaniseVoicing';
import { readLexicon, voicingFrom } from '@/src/tools/lyrics/lexicon';

const WORD = /[\u0981-\u09DF\u200C\u200D]+/g;
const SILENT = '্\u200C';
const YA = 'য\u09BC';

/** eSpeak drops a vowel sign that follows a separate nukta. */
const PRECOMPOSED: Record<string, string> = { ড: '\u09DC', ঢ: '\u09DD', য: '\u09DF' };
const NUKTA_AND_VOWEL = /([ডঢয])\u09BC(?=[া-ৌ])/g;

/**
 * eSpeak sounds every unwritten vowel inside a word and guesses at its end, so it says আমরা as
 * "amora" and ছিল as "chhil". The speller writes out what the lexicon knows: আম্‌রা, ছিলো.
 */
export function loadSpeller(sourcesDir: string): (text: string) => string {
  const lexicon = readLexicon(sourcesDir);
  const known = (word: string) => {
    const transcription = lexicon.get(stripJoiners(word));
    return transcription === undefined ? undefined : voicingFrom(word, transcription);
  };

  function respell(word: string): string {
    const syllables = syllablesOf(word);
    if (syllables.map(({ text }) => text).join('') !== word) return word;
    const voicing = voicingOf(word, known);
    return syllables
      .map(({ text, vowel, marks }, index) => {
        if (vowel || marks) return text;
        if (voicing[index]) return index === syllables.length - 1 ? `${text}ো` : text;
        // A hasanta would silence য় itself, so the word is parted there instead.
        return text + (text === YA ? ' ' : SILENT);
      })
      .join('');
  }

  return (text) =>
    text
      .replace(WORD, respell)
      .replace(NUKTA_AND_VOWEL, (both, letter: string) => PRECOMPOSED[letter] ?? both);
}
