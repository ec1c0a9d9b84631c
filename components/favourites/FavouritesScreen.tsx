import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';

import { Page } from '@/components/shared/Page';
import { WORDING } from '@/constants/wording';
import { useFavourites } from '@/hooks/useFavourites';
import { openSong } from '@/hooks/useSongNavigation';
import type { Song } from '@/src/catalogue/song';
import type { Favourite } from '@/src/store/favourites';
import { Star } from '@/src/ui/icons';
import { Notice } from '@/src/ui/Notice';
import { ScreenTitle } from '@/src/ui/ScreenTitle';
import { StateMessage } from '@/src/ui/StateMessage';

import { FavouriteRow } from './FavouriteRow';

export function FavouritesScreen() {
  const favourites = useFavourites();
  const { songs } = favourites;
  // Undo stays on offer until the person leaves, and takes back one removal at a time.
  const [removed, setRemoved] = useState<readonly Favourite[]>([]);
  useFocusEffect(useCallback(() => () => setRemoved([]), []));
  const [lastRemoved, ...removedEarlier] = removed;

  function remove(song: Song) {
    const favourite = favourites.find(song.id);
    if (favourite) setRemoved((earlier) => [favourite, ...earlier]);
    favourites.remove([song.id]);
  }

  function undo(favourite: Favourite) {
    favourites.add(favourite);
    setRemoved(removedEarlier);
  }

  return (
    <Page title="Favourites">
      <ScreenTitle>Favourites</ScreenTitle>
      {songs.length === 0 ? (
        <StateMessage icon={Star} message={WORDING.noFavourites} />
      ) : (
        <FlatList
          data={songs}
          windowSize={5}
          renderItem={({ item }) => (
            <FavouriteRow
              song={item}
              onOpen={() => openSong(item, songs)}
              onRemove={() => remove(item)}
            />
          )}
        />
      )}
      {lastRemoved && (
        <Notice
          message={`Removed ${removed.length === 1 ? '' : `${removed.length} songs `}from favourites`}
          action={{ label: 'Undo', onPress: () => undo(lastRemoved) }}
        />
      )}
    </Page>
  );
}
