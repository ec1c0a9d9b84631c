import { existsSync, statSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import * as v from 'valibot';

import {
  ExplanationSchema,
  NotationRecordSchema,
  type Explanation,
  type NotationRecord,
} from '@/src/content/records';
import { writeWhole } from '@/src/tools/writeWhole';

import { MEDIA_NAME, type MediaFile, type Publication, type RecordBody } from './publication';

type ContentRecord = NotationRecord | Explanation;

const RecordSchema = v.union([NotationRecordSchema, ExplanationSchema]);

async function readRecord(file: string): Promise<ContentRecord | null> {
  if (!existsSync(file)) return null;
  const schema = v.pipe(v.string(), v.parseJson(), RecordSchema);
  const result = v.safeParse(schema, await readFile(file, 'utf8'));
  return result.success ? result.output : null;
}

function mediaNames(record: RecordBody): string[] {
  const urls =
    'pages' in record
      ? [...record.pages.map((page) => page.imageUrl), record.pdfUrl]
      : record.parts.map((part) => part.audioUrl);
  return urls.flatMap((url) => (url ? [path.posix.basename(url)] : []));
}

function wasMadeHere(record: ContentRecord): boolean {
  const names = mediaNames(record);
  return names.length > 0 && names.every((name) => MEDIA_NAME.test(name));
}

/** A record without its date and its host, neither of which is the song's content. */
const contentOf = (record: RecordBody) =>
  JSON.stringify(record, (key, value: unknown) => {
    if (key === 'updatedAt') return undefined;
    return key.endsWith('Url') && typeof value === 'string' ? path.posix.basename(value) : value;
  });

/** A folder in the form that a static host serves. */
export function openTree(root: string) {
  const making = new Map<string, Promise<void>>();
  const diskPath = (treePath: string) => path.join(root, treePath);
  const has = (file: MediaFile) => !!statSync(diskPath(file.path), { throwIfNoEntry: false })?.size;

  async function ensure(file: MediaFile): Promise<string> {
    const target = diskPath(file.path);
    if (!making.has(target) && !has(file)) {
      const made = file.make().then((bytes) => writeWhole(target, bytes));
      making.set(
        target,
        made.finally(() => making.delete(target)),
      );
    }
    await making.get(target);
    return target;
  }

  /** The record as it should be served from `baseUrl`, and the one that the tree now holds. */
  async function draft(publication: Publication, baseUrl: string) {
    const urlOf = (file: MediaFile) => new URL(file.path, baseUrl).href;
    const body = await publication.describe({ urlOf, diskPathOf: ensure });
    const file = diskPath(publication.recordPath);
    const earlier = await readRecord(file);
    if (earlier && !wasMadeHere(earlier)) {
      throw new Error(`${file} was not made by this command. Move it away to have it replaced.`);
    }

    const isSame = earlier && contentOf(earlier) === contentOf(body);
    // Later than the last date even if the clock is not, since apps refresh only on a newer one.
    const now = new Date(Math.max(Date.now(), earlier ? Date.parse(earlier.updatedAt) + 1 : 0));
    const record = { ...body, updatedAt: isSame ? earlier.updatedAt : now.toISOString() };
    return { record, earlier };
  }

  const save = (recordPath: string, record: ContentRecord) =>
    writeWhole(diskPath(recordPath), JSON.stringify(record));

  async function removeMedia(recordPath: string, names: readonly string[]) {
    const dir = path.dirname(diskPath(recordPath));
    await Promise.all(names.map((name) => rm(path.join(dir, name), { force: true })));
  }

  return {
    ensure,

    /** The record alone, for a server that makes the files as they are asked for. */
    async recordOf(publication: Publication, baseUrl: string): Promise<ContentRecord> {
      const { record, earlier } = await draft(publication, baseUrl);
      if (record.updatedAt !== earlier?.updatedAt) await save(publication.recordPath, record);
      return record;
    },

    /**
     * Writes the files, then the record, and only then removes what it replaces, so the tree is
     * whole wherever it is interrupted. Returns whether there was anything to write.
     */
    async publish(publication: Publication, baseUrl: string): Promise<boolean> {
      const { recordPath, files } = publication;
      const missing = files.filter((file) => !has(file));
      const { record, earlier } = await draft(publication, baseUrl);
      for (const file of missing) await ensure(file);
      if (JSON.stringify(record) === JSON.stringify(earlier)) return missing.length > 0;

      await save(recordPath, record);
      const current = mediaNames(record);
      const replaced = earlier ? mediaNames(earlier).filter((name) => !current.includes(name)) : [];
      await removeMedia(recordPath, replaced);
      return true;
    },

    /** Removes a record that was made here, and its files. Returns whether there was one. */
    async withdraw(recordPath: string): Promise<boolean> {
      const record = await readRecord(diskPath(recordPath));
      if (!record || !wasMadeHere(record)) return false;
      await rm(diskPath(recordPath));
      await removeMedia(recordPath, mediaNames(record));
      return true;
    },
  };
}
