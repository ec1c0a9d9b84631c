import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { DETAIL_KEYS, SORT_KEY_LABELS, type DetailKey } from '@/constants/sortKeys';
import { WORDING } from '@/constants/wording';
import { formatValue } from '@/src/catalogue/describe';
import { valuesOf } from '@/src/catalogue/narrow';
import type { Song } from '@/src/catalogue/song';
import { languageOf } from '@/src/ui/language';
import { CORNER, GUTTER } from '@/src/ui/metrics';
import { Pressable } from '@/src/ui/Pressable';
import { Text } from '@/src/ui/Text';

export function DetailsTab({ song }: { song: Song }) {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <YStack paddingBottom={12}>
        <Text selectable variant="verse" lang="bn">
          {song.firstLine}
        </Text>
        <Text selectable variant="caption" tone="quiet" lang="bn-Latn">
          {song.latinFirstLine}
        </Text>
      </YStack>
      {DETAIL_KEYS.map((key) => (
        <Detail key={key} detail={key} values={valuesOf(song, key)} />
      ))}
    </ScrollView>
  );
}

function Detail({ detail, values }: { detail: DetailKey; values: readonly string[] }) {
  const label = SORT_KEY_LABELS[detail];
  return (
    <XStack
      testID={`detail-${detail}`}
      borderTopWidth={StyleSheet.hairlineWidth}
      borderColor="$rule"
    >
      <Text variant="caption" tone="quiet" style={styles.label}>
        {label}
      </Text>
      <XStack flex={1} flexWrap="wrap" alignItems="center">
        {values.length === 0 && (
          <Text tone="quiet" style={styles.missing}>
            {WORDING.missingValue}
          </Text>
        )}
        {values.map((value) => {
          const shown = formatValue(detail, value);
          return (
            <Pressable
              key={value}
              accessibilityHint={`Lists the songs with this ${label.toLowerCase()}`}
              onPress={() =>
                router.navigate({ pathname: '/browse', params: { by: detail, value } })
              }
              style={styles.value}
            >
              <Text tone="accent" lang={languageOf(shown)}>
                {shown}
              </Text>
            </Pressable>
          );
        })}
      </XStack>
    </XStack>
  );
}

const styles = StyleSheet.create({
  page: { padding: GUTTER },
  label: { width: '38%', paddingVertical: 11 },
  value: { maxWidth: '100%', justifyContent: 'center', paddingHorizontal: 8, borderRadius: CORNER },
  missing: { paddingHorizontal: 8 },
});
