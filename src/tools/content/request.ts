import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import * as v from 'valibot';

export const USAGE = 'Usage: npm run content -- --out DIR --base-url URL [--only s0001,s0187]';

const OUT_NEEDED = '--out must name the folder to write to';
const URL_NEEDED = '--base-url must be the http(s) address at which the folder will be served';

function isPlainWebAddress(text: string): boolean {
  const url = URL.parse(text);
  return !!url && /^https?:\/\//i.test(text) && url.href === url.origin + url.pathname;
}

const RequestSchema = v.object({
  outDir: v.pipe(
    v.string(OUT_NEEDED),
    v.nonEmpty(OUT_NEEDED),
    // npm runs scripts in the project's root, and records where it was itself run in INIT_CWD.
    v.transform((dir) => path.resolve(process.env.INIT_CWD ?? '', dir)),
    v.check(
      (dir) => !statSync(dir, { throwIfNoEntry: false })?.isFile(),
      ({ input }) => `--out must name a folder, and ${input} is a file`,
    ),
  ),
  baseUrl: v.pipe(
    v.string(URL_NEEDED),
    v.trim(),
    v.check(isPlainWebAddress, `${URL_NEEDED}, with no password, query or fragment`),
    v.transform((url) => url.replace(/\/*$/, '/')),
  ),
  only: v.optional(
    v.pipe(
      v.array(v.string()),
      v.transform((lists) => [...new Set(lists.join().match(/[^\s,]+/g))]),
      v.nonEmpty('--only must list at least one song id'),
    ),
  ),
});

export type ContentRequest = v.InferOutput<typeof RequestSchema>;

export function parseRequest(args: string[]): ContentRequest {
  const { values } = parseArgs({
    args,
    options: {
      out: { type: 'string' },
      'base-url': { type: 'string' },
      only: { type: 'string', multiple: true },
    },
  });
  return v.parse(RequestSchema, {
    outDir: values.out,
    baseUrl: values['base-url'],
    only: values.only,
  });
}
