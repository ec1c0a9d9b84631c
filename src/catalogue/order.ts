import { SORT_KEYS, type SortKey } from '@/constants/sortKeys';
import { compareBengali } from '@/src/bengali/collate';

import type { Song } from './song';

export type GroupValue = string | number;

/** For each sort key, the values that songs are grouped under, in ascending order. */
export type StoredOrder = Record<SortKey, GroupValue[]>;

/** The field whose value heads a song's group. */
export function groupField(key: SortKey) {
  return key === 'firstLine' ? 'firstLetter' : key;
}

type Groupable = Pick<Song, ReturnType<typeof groupField>>;

function compareValues(a: GroupValue, b: GroupValue): number {
  return typeof a === 'number' && typeof b === 'number'
    ? a - b
    : compareBengali(String(a), String(b));
}

/** Does all the comparing at build time, since collation is far too slow on a phone's engine. */
export function buildOrder(songs: readonly Groupable[]): StoredOrder {
  const entries = SORT_KEYS.map((key) => {
    const values = new Set(songs.map((song) => song[groupField(key)]));
    return [key, [...values].filter((value) => value !== null).sort(compareValues)];
  });
  return Object.fromEntries(entries) as StoredOrder;
}
