import { readdirSync } from 'node:fs';
import path from 'node:path';

/** The source's file for s1085 holds another song's tune. */
const MISFILED = new Set(['s1085']);

const notationDir = (sourcesDir: string) => path.join(sourcesDir, 'gitabitan', 'notation');

/** Each usable notation file, by song id. */
export function notationFiles(sourcesDir: string): Map<string, string> {
  const dir = notationDir(sourcesDir);
  return new Map(
    readdirSync(dir)
      .filter((name) => /^\d{5}\.csv$/.test(name))
      .map((name) => [`s${name.slice(1, 5)}`, path.join(dir, name)] as const)
      .filter(([songId]) => !MISFILED.has(songId)),
  );
}
