import { XStack } from 'tamagui';

import { LYRICS_ZOOM } from '@/constants/limits';
import { useSaveSetting, useSetting } from '@/hooks/useSettings';
import { clampLyricsZoom } from '@/src/store/settings';
import { announce } from '@/src/ui/announce';
import { IconButton } from '@/src/ui/IconButton';
import { AArrowDown, AArrowUp } from '@/src/ui/icons';
import { Text } from '@/src/ui/Text';

const percent = (zoom: number) => `${Math.round(zoom * 100)}%`;

export function ZoomStepper() {
  const zoom = useSetting('lyricsZoom');
  const saveSetting = useSaveSetting();

  /** Moves to the next whole step, also from between two steps after a pinch. */
  function step(direction: 1 | -1) {
    const steps = Math.round(zoom / LYRICS_ZOOM.step + direction * 0.55);
    const value = clampLyricsZoom(steps * LYRICS_ZOOM.step);
    saveSetting({ name: 'lyricsZoom', value });
    announce(percent(value));
  }

  return (
    <XStack alignItems="center">
      <IconButton
        label="Smaller text"
        icon={AArrowDown}
        disabled={zoom <= LYRICS_ZOOM.min}
        onPress={() => step(-1)}
      />
      <Text
        aria-live="polite"
        variant="caption"
        tone="quiet"
        style={{ minWidth: 48, textAlign: 'center' }}
      >
        {percent(zoom)}
      </Text>
      <IconButton
        label="Larger text"
        icon={AArrowUp}
        disabled={zoom >= LYRICS_ZOOM.max}
        onPress={() => step(1)}
      />
    </XStack>
  );
}
