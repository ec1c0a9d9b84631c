import { XStack } from 'tamagui';

import { NOTATION_ZOOM } from '@/constants/limits';
import { zoomedIn, zoomedOut } from '@/src/content/viewport';
import { IconButton } from '@/src/ui/IconButton';
import { Minus, Plus } from '@/src/ui/icons';
import { Text } from '@/src/ui/Text';

interface ZoomButtonsProps {
  scale: number;
  onZoom: (scaleFrom: (scale: number) => number) => void;
}

export function ZoomButtons({ scale, onZoom }: ZoomButtonsProps) {
  return (
    <XStack alignItems="center">
      <IconButton
        label="Zoom out"
        icon={Minus}
        disabled={scale <= NOTATION_ZOOM.min}
        onPress={() => onZoom(zoomedOut)}
      />
      <Text variant="caption" tone="quiet" style={{ minWidth: 40, textAlign: 'center' }}>
        {`${Math.round(scale * 100)}%`}
      </Text>
      <IconButton
        label="Zoom in"
        icon={Plus}
        disabled={scale >= NOTATION_ZOOM.max}
        onPress={() => onZoom(zoomedIn)}
      />
    </XStack>
  );
}
