import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** A reader, or another writer, sees all of the file or none of it. */
export async function writeWhole(file: string, data: string | Uint8Array) {
  const partial = path.join(path.dirname(file), `.${randomUUID()}.partial`);
  await mkdir(path.dirname(file), { recursive: true });
  try {
    await writeFile(partial, data);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}
