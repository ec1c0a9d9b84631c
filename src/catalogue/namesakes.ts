import type { DetailKey } from '@/constants/sortKeys';

import { describe } from './describe';
import type { Song } from './song';

const PLAIN: readonly DetailKey[] = ['category', 'tala'];
const FULL: readonly DetailKey[] = ['category', 'subCategory', 'tala', 'gregorianYear'];

/**
 * Gives the quiet line under each song's first line. Songs that share a first line get more
 * details, and those that share the details too get the first line of verse where they part.
 */
export function rowCaptioner(songs: readonly Song[]): (song: Song) => string {
  const byFirstLine = new Map<string, Song[]>();
  for (const song of songs) {
    byFirstLine.set(song.firstLine, [...(byFirstLine.get(song.firstLine) ?? []), song]);
  }
  return (song) => {
    const namesakes = byFirstLine.get(song.firstLine)?.filter(({ id }) => id !== song.id) ?? [];
    if (namesakes.length === 0) return describe(song, PLAIN);
    const caption = describe(song, FULL);
    const twins = namesakes.filter((other) => describe(other, FULL) === caption);
    const ownLine = linesOf(song).find(
      (line) => !twins.some((twin) => linesOf(twin).includes(line)),
    );
    return twins.length > 0 && ownLine ? `${caption}\n… ${ownLine}` : caption;
  };
}

const linesOf = (song: Song) =>
  song.lyrics.split('\n').map((line) => line.trim().replace(/ +/g, ' '));
