import { normalise } from '@/src/bengali/normalise';

export interface SearchableSong {
  readonly firstLine: string;
  readonly latinFirstLine: string;
  readonly lyrics: string;
  readonly transliteration: string | null;
}

export interface StoredSearchIndex {
  readonly keys: string;
}

export function fold(text: string): string {
  return normalise(text)
    .toLowerCase()
    .replace(/[^a-z\u0985-\u09B9]/g, '');
}

export function buildSearchIndex(
  songs: readonly SearchableSong[],
  romanise: (text: string) => string,
): StoredSearchIndex {
  const keys = songs.map((song) => fold(song.firstLine + song.lyrics + romanise(song.firstLine)));
  return { keys: keys.join('\n') };
}
