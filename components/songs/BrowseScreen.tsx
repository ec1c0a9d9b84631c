import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack } from 'tamagui';

import { Page } from '@/components/shared/Page';
import { DETAIL_KEYS, SORT_KEY_LABELS } from '@/constants/sortKeys';
import type { Narrowing } from '@/hooks/useSongList';
import { goBack } from '@/hooks/useSongNavigation';
import { formatValue } from '@/src/catalogue/describe';
import { IconButton } from '@/src/ui/IconButton';
import { ArrowLeft, X } from '@/src/ui/icons';
import { TOUCH_TARGET } from '@/src/ui/metrics';
import { Pressable } from '@/src/ui/Pressable';
import { Text } from '@/src/ui/Text';
import { usePalette } from '@/src/ui/usePalette';

import { SongBrowser } from './SongBrowser';

/** The song list narrowed to one value of a detail, stacked on the song that led here. */
export function BrowseScreen() {
  const { by, value } = useLocalSearchParams();
  const narrowing = useMemo(() => {
    const key = DETAIL_KEYS.find((candidate) => candidate === by);
    return key && typeof value === 'string' ? { key, value } : null;
  }, [by, value]);
  const { bottom } = useSafeAreaInsets();

  return (
    <Page title={narrowing ? formatValue(narrowing.key, narrowing.value) : 'Songs'}>
      <XStack alignItems="center" gap={4} paddingTop={6} paddingLeft={4} paddingRight={16}>
        <IconButton label="Back" icon={ArrowLeft} onPress={goBack} />
        {narrowing ? (
          <NarrowingChip narrowing={narrowing} />
        ) : (
          <Text role="heading" variant="verse">
            All songs
          </Text>
        )}
      </XStack>
      <SongBrowser narrowing={narrowing} bottomInset={bottom} />
    </Page>
  );
}

function NarrowingChip({ narrowing: { key, value } }: { narrowing: Narrowing }) {
  const { accent } = usePalette();
  const shown = formatValue(key, value);
  return (
    <Pressable
      aria-label={`Remove filter ${SORT_KEY_LABELS[key]} ${shown}`}
      onPress={() => router.setParams({ by: undefined, value: undefined })}
      style={[styles.chip, { borderColor: accent }]}
    >
      <Text variant="caption" tone="quiet" numberOfLines={2} style={styles.text}>
        {SORT_KEY_LABELS[key]}{' '}
        <Text lang="bn" tone="accent">
          {shown}
        </Text>
      </Text>
      <X aria-hidden size={18} color={accent} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 12,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
  },
  text: { flexShrink: 1, lineHeight: 26 },
});
