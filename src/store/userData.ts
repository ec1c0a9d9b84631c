import { FavouriteSchema } from './favourites';
import { RecentViewSchema } from './recentViews';
import { SettingSchema } from './settings';
import { createStoredList, type KeyValueStorage } from './storedList';

/** Everything that the app keeps for a person. The keys are part of the stored format. */
export function createUserData(storage: KeyValueStorage) {
  const lists = {
    favourites: createStoredList(storage, 'gitabitan.favourites', FavouriteSchema),
    recentViews: createStoredList(storage, 'gitabitan.recentViews', RecentViewSchema),
    settings: createStoredList(storage, 'gitabitan.settings', SettingSchema),
  };
  return {
    ...lists,
    async sync() {
      await Promise.all(Object.values(lists).map((list) => list.sync()));
    },
  };
}

export type UserData = ReturnType<typeof createUserData>;
