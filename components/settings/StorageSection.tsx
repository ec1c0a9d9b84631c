import { useState } from 'react';
import { XStack, YStack } from 'tamagui';

import { WORDING } from '@/constants/wording';
import { useCacheSize } from '@/hooks/content/useCacheSize';
import { useFavourites } from '@/hooks/useFavourites';
import { countSongs } from '@/src/catalogue/describe';
import { Button } from '@/src/ui/Button';
import { GUTTER } from '@/src/ui/metrics';
import { Pressable } from '@/src/ui/Pressable';
import { Sheet } from '@/src/ui/Sheet';
import { Text } from '@/src/ui/Text';
import { showToast } from '@/src/ui/toast';

import { Section, sectionStyles as styles } from './Section';

function formatSize(bytes: number) {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

export function StorageSection() {
  const cache = useCacheSize();
  const favourites = useFavourites();
  const count = countSongs(favourites.songs.length);
  const [isConfirming, setIsConfirming] = useState(false);
  const stopConfirming = () => setIsConfirming(false);

  function clearFavourites() {
    favourites.remove(favourites.songs.map(({ id }) => id));
    stopConfirming();
  }

  return (
    <Section title="Storage">
      <Pressable
        onPress={() => void cache.clear().catch(() => showToast('Could not clear the cache'))}
        style={styles.row}
      >
        <Text style={styles.rowLabel}>{WORDING.clearCache}</Text>
        <Text aria-live="polite" variant="caption" tone="quiet">
          {cache.bytes === null ? '…' : formatSize(cache.bytes)}
        </Text>
      </Pressable>
      <Pressable
        disabled={favourites.songs.length === 0}
        onPress={() => setIsConfirming(true)}
        style={styles.row}
      >
        <Text style={styles.rowLabel}>{WORDING.clearFavourites}</Text>
        <Text variant="caption" tone="quiet">
          {count}
        </Text>
      </Pressable>
      {isConfirming && (
        <Sheet title={`${WORDING.clearFavourites}?`} onClose={stopConfirming}>
          <YStack gap={GUTTER} paddingHorizontal={GUTTER}>
            <Text>This removes the star from {count}, and cannot be undone.</Text>
            <XStack flexWrap="wrap" justifyContent="flex-end" gap={GUTTER}>
              <Button label="Cancel" onPress={stopConfirming} />
              <Button label="Clear" variant="solid" onPress={clearFavourites} />
            </XStack>
          </YStack>
        </Sheet>
      )}
    </Section>
  );
}
