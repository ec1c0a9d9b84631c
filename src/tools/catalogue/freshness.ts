import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { songsWithExplanation } from '@/src/tools/content/availability';
import { PROJECT_ROOT } from '@/src/tools/paths';
import { sha256 } from '@/src/tools/sources/upstreams';

/** The project's own files that shape the catalogue. Of explanations, only which exist matters. */
export const PROJECT_INPUTS = [
  'constants',
  'data/corrections',
  'data/sample-songbook.yaml',
  'data/swarabitan.csv',
  'package-lock.json',
  'src/bengali',
  'src/catalogue',
  'src/search',
  'src/tools/catalogue',
  'src/tools/content/availability.ts',
  'src/tools/explanations/files.ts',
  'src/tools/lyrics',
  'src/tools/notation/files.ts',
  'src/tools/paths.ts',
  'src/tools/sources',
];

/** One line for each file at or under `entry`. Any write, even one that is backdated, changes it. */
function describeFiles(entry: string): string {
  const stats = statSync(entry, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return `${entry} ${stats?.size} ${stats?.ctimeMs}\n`;
  return readdirSync(entry)
    .filter((name) => !name.startsWith('.'))
    .sort()
    .map((name) => describeFiles(entry + path.sep + name))
    .join('');
}

/** Changes whenever a build could give another result. */
export function fingerprintInputs(sourcesDir: string | null): string {
  const project = PROJECT_INPUTS.map((input) => describeFiles(path.join(PROJECT_ROOT, input)));
  const explained = [...songsWithExplanation()].sort();
  return sha256([sourcesDir && describeFiles(sourcesDir), ...project, ...explained].join('\n'));
}

/** Ties a catalogue file, as it is now, to the inputs that it was built from. */
export const stampOf = (fingerprint: string, file: string) =>
  `${fingerprint} ${describeFiles(file)}`;

export const hasStamp = (stampFile: string, stamp: string) =>
  existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp;
