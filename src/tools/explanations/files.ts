import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { DATA_DIR } from '@/src/tools/paths';

export const EXPLANATIONS_DIR = path.join(DATA_DIR, 'explanations');

/** Each explanation file, by song id. */
export function explanationFiles(dir: string): Map<string, string> {
  const names = existsSync(dir) ? readdirSync(dir) : [];
  return new Map(
    names
      .filter((name) => /^s\d{4}\.txt$/.test(name))
      .map((name) => [path.parse(name).name, path.join(dir, name)]),
  );
}
