import path from 'node:path';

import * as v from 'valibot';

import { DATA_DIR } from '@/src/tools/paths';

import { readCorrectionFile, SongId } from './correctionFile';

const CORRECTIONS_FILE = path.join(DATA_DIR, 'corrections', 'lyrics.yaml');

const Words = v.pipe(v.string(), v.nonEmpty());
const Correction = v.strictObject({ song: SongId, wrong: Words, right: Words, reason: Words });
type Correction = v.InferOutput<typeof Correction>;

const LETTER = '[\\u0981-\\u09df\\u200c\\u200d]';

/** Matches whole words only, and any run of spaces for a space. */
function patternOf(words: string): RegExp {
  const literal = words.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/ +/g, ' +');
  return new RegExp(`(?<!${LETTER})${literal}(?!${LETTER})`, 'g');
}

function apply(text: string, { wrong, right }: Correction): string {
  return text.replace(patternOf(wrong), () => right);
}

/** Mends the garbled characters and typing errors in a song's normalised text, or in its name. */
export function loadLyricCorrections(
  file = CORRECTIONS_FILE,
): (songId: string, text: string) => string {
  const corrections = readCorrectionFile(file, v.array(Correction));
  return (songId, text) => corrections.filter(({ song }) => song === songId).reduce(apply, text);
}
