import { fold, type SearchableSong, type StoredSearchIndex } from './buildIndex';
import type { Snippet } from './snippet';

export type { Snippet };

export interface SearchResult {
  readonly positions: readonly number[];
  readonly isLatin: boolean;
  snippet(position: number): Snippet | null;
}

export interface Searcher {
  search(query: string): SearchResult;
  searchKey(position: number): string;
}

export function openSearcher(
  stored: StoredSearchIndex,
  songs: readonly SearchableSong[],
): Searcher {
  const keys = stored.keys.split('\n');
  return {
    search(query) {
      const key = fold(query);
      return {
        positions: key
          ? keys.flatMap((text, position) => (text.includes(key) ? position : []))
          : [],
        isLatin: /[a-z]/i.test(query),
        snippet(position) {
          const song = songs[position];
          if (!song || fold(song.firstLine).includes(key)) return null;
          const lines = song.lyrics.split('\n');
          const lineIndex = lines.findIndex((line) => fold(line).includes(key));
          const text = lines[lineIndex]?.trim();
          return text ? { lineIndex, parts: [{ text, matched: true }] } : null;
        },
      };
    },
    searchKey: (position) => keys[position] ?? '',
  };
}
