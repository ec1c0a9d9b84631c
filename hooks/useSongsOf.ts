import { useMemo } from 'react';

import type { Song } from '@/src/catalogue/song';

import { useLibrary } from './useLibrary';

/** The songs that stored entries name. An id this catalogue lacks is not shown, and stays stored. */
export function useSongsOf(entries: readonly { songId: string }[]): readonly Song[] {
  const { catalogue } = useLibrary();
  return useMemo(
    () =>
      [...new Set(entries.map(({ songId }) => songId))].flatMap((id) => catalogue.byId(id) ?? []),
    [catalogue, entries],
  );
}
