import * as v from 'valibot';

import type { Change } from './storedList';

export const FavouriteSchema = v.object({ songId: v.string(), addedAt: v.string() });

export type Favourite = v.InferOutput<typeof FavouriteSchema>;

/** Newest first. A song that is starred already keeps its date. */
export const addFavourite =
  (added: Favourite): Change<Favourite> =>
  (favourites) =>
    favourites.some(({ songId }) => songId === added.songId)
      ? favourites
      : [added, ...favourites].sort((a, b) => Date.parse(b.addedAt) - Date.parse(a.addedAt));

export const removeFavourites =
  (songIds: readonly string[]): Change<Favourite> =>
  (favourites) =>
    favourites.filter(({ songId }) => !songIds.includes(songId));
