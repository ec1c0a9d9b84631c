import { soundsOf } from '@/src/bengali/fold';

import { findRespellings, type Respellings } from './respell';
import { gapsOf, skeletonOf } from './skeleton';
import { plainWord, plainWordsOf, wordsIn } from './words';

export interface SearchableSong {
  readonly firstLine: string;
  readonly latinFirstLine: string;
  readonly lyrics: string;
  readonly transliteration: string | null;
}

/**
 * The whole book as one row of units, each a consonant and the gap that follows it. Every song
 * gives two passages, its first line and its lyrics, and each passage opens with a line feed.
 */
export interface StoredSearchIndex {
  /** One consonant per unit. */
  readonly skeleton: string;
  /** One character per unit: its code, less FIRST_GAP_CODE, is an index into `gapSounds`. */
  readonly gaps: string;
  /** Every distinct gap, commonest first, joined by commas. */
  readonly gapSounds: string;
  /** The unit where each passage opens, and then the unit that closes the last. */
  readonly passages: readonly number[];
  /** Plain words, one song per line. */
  readonly latinFirstLines: string;
  readonly transliterations: string;
  readonly respellings: Respellings;
}

/** The first character that JSON stores as it is. */
export const FIRST_GAP_CODE = 35;

function commonestFirst(values: readonly string[]): string[] {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1]).map(([value]) => value);
}

/** Runs at build time. `romanise` says how each word is spoken. */
export function buildSearchIndex(
  songs: readonly SearchableSong[],
  romanise: (text: string) => string,
): StoredSearchIndex {
  const vocabulary = new Map<string, string>();
  const soundsOfWord = (word: string) => {
    if (!vocabulary.has(word)) vocabulary.set(word, soundsOf(plainWord(word)).replace(/=/g, ''));
    return vocabulary.get(word);
  };
  const passageSounds = songs
    .flatMap((song) => [song.firstLine, song.lyrics])
    .map((text) => ` ${wordsIn(text).map(soundsOfWord).join(' ')} `);

  const skeletons = passageSounds.map((sounds) => `\n${skeletonOf(sounds)}`);
  const passages = [0];
  for (const skeleton of skeletons) passages.push(passages[passages.length - 1]! + skeleton.length);

  const gaps = passageSounds.flatMap(gapsOf);
  const gapSounds = commonestFirst(gaps);
  const gapCodes = new Map(
    gapSounds.map((gap, id) => [gap, String.fromCharCode(id + FIRST_GAP_CODE)]),
  );
  const plainLines = (texts: string[]) =>
    texts.map((text) => plainWordsOf(text).join(' ')).join('\n');

  return {
    skeleton: `${skeletons.join('')}\n`,
    gaps: gaps.map((gap) => gapCodes.get(gap)).join(''),
    gapSounds: gapSounds.join(','),
    passages,
    latinFirstLines: plainLines(songs.map((song) => song.latinFirstLine)),
    transliterations: plainLines(songs.map((song) => song.transliteration ?? '')),
    respellings: findRespellings(
      [...vocabulary].map(([word, written]) => ({
        written,
        spoken: soundsOf(plainWordsOf(romanise(word)).join('')),
      })),
    ),
  };
}
