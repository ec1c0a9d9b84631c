import { useEffect } from 'react';
import { useStore } from 'zustand';

import { addRecentView } from '@/src/store/recentViews';

import { useLibrary } from './useLibrary';
import { useSongsOf } from './useSongsOf';

export function useRecentSongs() {
  const { recentViews } = useLibrary().userData;
  return useSongsOf(useStore(recentViews.store, (state) => state.entries));
}

export function useRecordView(songId: string) {
  const { recentViews } = useLibrary().userData;
  useEffect(() => {
    recentViews.change(addRecentView({ songId, viewedAt: new Date().toISOString() }));
  }, [recentViews, songId]);
}
