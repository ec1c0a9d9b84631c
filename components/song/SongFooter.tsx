import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack } from 'tamagui';

import { ZoomStepper } from '@/components/shared/ZoomStepper';
import { turnToSong, useNeighbours } from '@/hooks/useSongNavigation';
import type { Song } from '@/src/catalogue/song';
import { IconButton } from '@/src/ui/IconButton';
import { ChevronLeft, ChevronRight } from '@/src/ui/icons';

interface SongFooterProps {
  song: Song;
  /** Hidden rather than unmounted, so that it remembers the list the song was opened from. */
  isShown: boolean;
  showsZoom: boolean;
}

export function SongFooter({ song, isShown, showsZoom }: SongFooterProps) {
  const { previous, next } = useNeighbours(song);
  const insets = useSafeAreaInsets();
  if (!isShown) return null;
  return (
    <XStack
      justifyContent="space-between"
      alignItems="center"
      paddingHorizontal={4}
      paddingTop={2}
      paddingBottom={insets.bottom + 2}
      borderTopWidth={StyleSheet.hairlineWidth}
      borderColor="$rule"
    >
      <IconButton
        label="Previous song"
        icon={ChevronLeft}
        disabled={!previous}
        onPress={() => previous && turnToSong(previous)}
      />
      {showsZoom && <ZoomStepper />}
      <IconButton
        label="Next song"
        icon={ChevronRight}
        disabled={!next}
        onPress={() => next && turnToSong(next)}
      />
    </XStack>
  );
}
