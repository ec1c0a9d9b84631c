import { setStringAsync } from 'expo-clipboard';
import { YStack } from 'tamagui';

import { describe } from '@/src/catalogue/describe';
import type { Song } from '@/src/catalogue/song';
import { Button } from '@/src/ui/Button';
import { Copy } from '@/src/ui/icons';
import { Ornament } from '@/src/ui/Ornament';
import { Text } from '@/src/ui/Text';
import { showToast } from '@/src/ui/toast';

/** Closes a song with where and when it was written. A phone selects one line at a time, hence Copy. */
export function Colophon({ song, text }: { song: Song; text: string }) {
  async function copy() {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(isCopied ? 'Song copied' : 'Could not copy');
  }
  return (
    <YStack alignItems="center" gap={8} paddingTop={28}>
      <Ornament />
      <Text variant="caption" tone="quiet" lang="bn" style={{ textAlign: 'center' }}>
        {describe(song, ['place', 'bengaliYear', 'gregorianYear'])}
      </Text>
      <Button label="Copy song" icon={Copy} onPress={() => void copy()} />
    </YStack>
  );
}
