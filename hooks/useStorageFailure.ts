import { useStore } from 'zustand';

import { useLibrary } from './useLibrary';

export function useStorageFailure() {
  const { userData } = useLibrary();
  const statuses = [
    useStore(userData.favourites.store, ({ status }) => status),
    useStore(userData.settings.store, ({ status }) => status),
    useStore(userData.recentViews.store, ({ status }) => status),
  ];
  return { hasFailed: statuses.includes('failed'), retry: () => void userData.sync() };
}
