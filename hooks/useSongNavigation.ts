import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { arrange } from '@/src/catalogue/arrange';
import type { Song } from '@/src/catalogue/song';

import { useLibrary } from './useLibrary';
import { useSetting } from './useSettings';

/** Handed over in memory, so that a song's address stays short enough to share. */
let lastOpenedList: readonly Song[] = [];

export function openSong(song: Song, list: readonly Song[], lineIndex?: number) {
  lastOpenedList = list;
  // `navigate` rather than `push`, so that a double tap opens one screen.
  router.navigate({
    pathname: '/song/[id]',
    params: lineIndex === undefined ? { id: song.id } : { id: song.id, line: lineIndex },
  });
}

export const turnToSong = (song: Song) => router.setParams({ id: song.id, line: undefined });

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** A song's neighbours in the list it was opened from, or in the sorted book when it came by a link. */
export function useNeighbours(song: Song) {
  const { catalogue } = useLibrary();
  const sortKey = useSetting('sortKey');
  const sortDir = useSetting('sortDir');
  const [openedFrom] = useState(() => (lastOpenedList.includes(song) ? lastOpenedList : null));
  const list = useMemo(
    () => openedFrom ?? arrange(catalogue, { sortKey, sortDir }).flatMap(({ songs }) => songs),
    [openedFrom, catalogue, sortKey, sortDir],
  );
  const position = list.indexOf(song);
  return { previous: list[position - 1], next: list[position + 1] };
}
