import { StyleSheet, View } from 'react-native';

import type { SortKey } from '@/constants/sortKeys';
import type { SongGroup } from '@/src/catalogue/arrange';
import { countSongs, formatValueAlone } from '@/src/catalogue/describe';
import { languageOf } from '@/src/ui/language';
import { GUTTER } from '@/src/ui/metrics';
import { Text } from '@/src/ui/Text';
import { usePalette } from '@/src/ui/usePalette';

export const groupLabel = (sortKey: SortKey, { value }: SongGroup) =>
  value === null ? 'Not known' : formatValueAlone(sortKey, value);

export function GroupHeader({ label, count }: { label: string; count: number }) {
  const { wash } = usePalette();
  return (
    <View accessible role="heading" style={[styles.header, { backgroundColor: wash }]}>
      <Text variant="label" tone="accent" lang={languageOf(label)} style={styles.label}>
        {label}
      </Text>
      <Text variant="caption" tone="quiet" style={styles.count}>
        {countSongs(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  label: { flex: 1, fontSize: 16, lineHeight: 26 },
  count: { fontSize: 13 },
});
