import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { DATA_DIR } from '@/src/tools/paths';

import { validate } from './files';

const UpstreamSchema = v.object({
  repository: v.string(),
  commit: v.pipe(v.string(), v.hexadecimal()),
  /** The one file to fetch. Without it, the whole repository comes as an archive. */
  file: v.optional(v.string()),
  /** By file name, or by `folder/*.ending`. */
  sha256: v.record(v.string(), v.pipe(v.string(), v.hash(['sha256']))),
});
export type Upstream = v.InferOutput<typeof UpstreamSchema>;

/** By the folder that each fills. */
export type Upstreams = Record<string, Upstream>;

export function readUpstreams(): Upstreams {
  const file = path.join(DATA_DIR, 'checksums.json');
  return validate(
    v.record(v.string(), UpstreamSchema),
    JSON.parse(readFileSync(file, 'utf8')),
    file,
  );
}

export const sha256 = (content: string | Buffer) =>
  createHash('sha256').update(content).digest('hex');

export function covers(part: string, file: string): boolean {
  const [folder = '', ending] = part.split('/*');
  if (ending === undefined) return file === part;
  return path.posix.dirname(file) === folder && file.endsWith(ending);
}

/** For a folder it is the hash of what `sha256sum folder/*.ending` prints. */
export function checksumOf(dir: string, part: string): string {
  const hashOf = (file: string) => sha256(readFileSync(path.join(dir, file)));
  if (!part.includes('*')) return hashOf(part);
  const folder = path.posix.dirname(part);
  const files = readdirSync(path.join(dir, folder))
    .map((name) => `${folder}/${name}`)
    .filter((file) => covers(part, file))
    .sort();
  return sha256(files.map((file) => `${hashOf(file)}  ${file}\n`).join(''));
}
