import { useMemo, useState } from 'react';

import type { DetailKey, ListOrder, SortDirection } from '@/constants/sortKeys';
import { arrange } from '@/src/catalogue/arrange';
import { narrow } from '@/src/catalogue/narrow';

import { useLibrary } from './useLibrary';
import { useSaveSetting, useSetting } from './useSettings';

export interface Narrowing {
  readonly key: DetailKey;
  readonly value: string;
}

/** The songs that a list shows, once narrowed, searched and sorted. `groups` is null for Best match. */
export function useSongList(query: string, narrowing: Narrowing | null) {
  const { catalogue } = useLibrary();
  const sortKey = useSetting('sortKey');
  const sortDir = useSetting('sortDir');
  const saveSetting = useSaveSetting();

  // A key picked during a search holds until the field is emptied.
  const [hasPickedKey, setHasPickedKey] = useState(false);
  if (query === '' && hasPickedKey) setHasPickedKey(false);
  const isBestMatch = query !== '' && !hasPickedKey;

  const matches = useMemo(
    () => (query === '' ? null : catalogue.search(query)),
    [catalogue, query],
  );
  const subset = useMemo(() => {
    if (!narrowing) return matches?.songs;
    const narrowed = narrow(catalogue, narrowing);
    const allowed = new Set(narrowed);
    return matches?.songs.filter((song) => allowed.has(song)) ?? narrowed;
  }, [catalogue, matches, narrowing]);
  const groups = useMemo(
    () => (isBestMatch ? null : arrange(catalogue, { sortKey, sortDir }, subset)),
    [catalogue, isBestMatch, sortKey, sortDir, subset],
  );
  const songs = useMemo(
    () => groups?.flatMap((group) => group.songs) ?? subset ?? [],
    [groups, subset],
  );

  return {
    songs,
    groups,
    matches,
    sortKey,
    sortDir,
    order: isBestMatch ? ('bestMatch' as const) : sortKey,
    chooseOrder(order: ListOrder) {
      setHasPickedKey(order !== 'bestMatch');
      if (order !== 'bestMatch') saveSetting({ name: 'sortKey', value: order });
    },
    chooseDirection: (value: SortDirection) => saveSetting({ name: 'sortDir', value }),
  };
}

export type SongListModel = ReturnType<typeof useSongList>;
