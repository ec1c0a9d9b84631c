import type { DetailKey, SortKey } from '@/constants/sortKeys';
import { WORDING } from '@/constants/wording';
import { toBengaliDigits } from '@/src/bengali/digits';

import { valuesOf } from './narrow';
import type { Song } from './song';

/** A detail as it is shown: the Bengali year in Bengali digits, with its era. */
export function formatValue(key: SortKey, value: string | number): string {
  return key === 'bengaliYear' ? `${toBengaliDigits(value)} ${WORDING.bengaliEra}` : String(value);
}

/** As `formatValue`, for places with no label beside it, where a bare number would puzzle. */
export function formatValueAlone(key: SortKey, value: string | number): string {
  if (key === 'volumeNo') return `Volume ${value}`;
  if (key === 'poetAge') return `Age ${value}`;
  return formatValue(key, value);
}

/** Those of the given details that the song has, on one line. */
export function describe(song: Song, keys: readonly DetailKey[]): string {
  return keys
    .flatMap((key) => (song[key] === null ? [] : formatValueAlone(key, song[key])))
    .join(' · ');
}

/** A detail in full, cut into the names that a list can be narrowed to and what stands between them. */
export function piecesOf(song: Song, key: DetailKey): { text: string; isName: boolean }[] {
  let rest = String(song[key] ?? '');
  const pieces = valuesOf(song, key).flatMap((name) => {
    const at = rest.indexOf(name);
    const before = rest.slice(0, at);
    rest = rest.slice(at + name.length);
    return [
      { text: before, isName: false },
      { text: name, isName: true },
    ];
  });
  return [...pieces, { text: rest, isName: false }].filter(({ text }) => text !== '');
}

export const countSongs = (count: number) =>
  `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${count === 1 ? 'song' : 'songs'}`;
