import type { DetailKey } from '@/constants/sortKeys';
import { normalise, stripJoiners } from '@/src/bengali/normalise';

import type { Song } from './song';

/** What stands between the names of a field that can list several. */
const SEPARATORS: Partial<Record<DetailKey, RegExp>> = {
  notationAuthor: /;/,
  tala: /[-/()]|(?:^|\s|\()বা\s/,
  raga: /[-/]|[\s(]বা\s|\sও\s|\([^)]*\)|\)/,
};

/** "Mixed": মিশ্র কাফি is কাফি with notes from outside it. */
const MIXED = /^মিশ্র | মিশ্র$/;

function namesIn(value: string, key: DetailKey): string[] {
  const separator = SEPARATORS[key];
  if (!separator) return [value];
  const names = value.split(separator).map((name) => name.trim());
  return [...new Set(names)].filter((name) => name !== '');
}

/** Each name in a song's field, as `narrow` takes it. Empty when the value is missing. */
export function valuesOf(song: Song, key: DetailKey): string[] {
  const value = song[key];
  return value === null ? [] : namesIn(String(value), key);
}

function comparableNames(value: string, key: DetailKey): string[] {
  return namesIn(stripJoiners(normalise(value)).replace(/\s+/g, ' ').trim(), key);
}

/** The songs that list every name in `value`, alone or beside others, in first-line order. */
export function narrow(
  catalogue: { readonly songs: readonly Song[] },
  { key, value }: { key: DetailKey; value: string },
): readonly Song[] {
  const wanted = comparableNames(value, key);
  if (wanted.length === 0) return [];

  const verdicts = new Map<Song[DetailKey], boolean>([[null, false]]);
  return catalogue.songs.filter((song) => {
    const field = song[key];
    let verdict = verdicts.get(field);
    if (verdict === undefined) {
      const listed = comparableNames(String(field), key);
      verdict = wanted.every((name) =>
        listed.some((other) => other === name || other.replace(MIXED, '') === name),
      );
      verdicts.set(field, verdict);
    }
    return verdict;
  });
}
