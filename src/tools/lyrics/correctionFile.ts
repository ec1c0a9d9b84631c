import { readFileSync } from 'node:fs';

import * as v from 'valibot';
import { parse } from 'yaml';

import { normalise } from '@/src/bengali/normalise';

export const SongId = v.pipe(v.string(), v.regex(/^s\d{4}$/, 'A song id looks like s0140'));

/** Reads a YAML file of corrections. Its errors name the file and the entry. */
export function readCorrectionFile<Schema extends v.GenericSchema>(
  file: string,
  schema: Schema,
): v.InferOutput<Schema> {
  try {
    const result = v.safeParse(schema, parse(normalise(readFileSync(file, 'utf8'))));
    if (result.success) return result.output;
    throw new Error(v.summarize(result.issues));
  } catch (error) {
    throw new Error(`${file}: ${(error as Error).message}`, { cause: error });
  }
}
