import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { XStack } from 'tamagui';

import type { SongListModel } from '@/hooks/useSongList';
import type { SongGroup } from '@/src/catalogue/arrange';
import { countSongs } from '@/src/catalogue/describe';
import { languageOf, languageProps } from '@/src/ui/language';
import { CORNER, GUTTER } from '@/src/ui/metrics';
import { Pressable } from '@/src/ui/Pressable';
import { Sheet } from '@/src/ui/Sheet';
import { Text } from '@/src/ui/Text';
import { usePalette } from '@/src/ui/usePalette';

import { groupLabel } from './GroupHeader';

/** More than fill the sheet. The other few hundred ragas follow once it is open. */
const FIRST_GROUPS = 60;

interface JumpSheetProps {
  list: SongListModel;
  onJump: (group: SongGroup) => void;
  onClose: () => void;
}

export function JumpSheet({ list, onJump, onClose }: JumpSheetProps) {
  const { wash } = usePalette();
  const shownCount = useDeferredValue(Infinity, FIRST_GROUPS);
  const isAlphabet = list.sortKey === 'firstLine';
  return (
    <Sheet title="Jump to" onClose={onClose}>
      <XStack flexWrap="wrap" gap={6} paddingHorizontal={GUTTER}>
        {list.groups?.slice(0, shownCount).map((group) => {
          const label = groupLabel(list.sortKey, group);
          return (
            <Pressable
              key={label}
              aria-label={`${label}, ${countSongs(group.songs.length)}`}
              {...languageProps(languageOf(label))}
              onPress={() => {
                onJump(group);
                onClose();
              }}
              style={[styles.group, isAlphabet && styles.letter, { backgroundColor: wash }]}
            >
              <Text variant={isAlphabet ? 'verse' : 'body'} style={styles.label}>
                {label}
              </Text>
              {!isAlphabet && (
                <Text variant="caption" tone="quiet">
                  {group.songs.length}
                </Text>
              )}
            </Pressable>
          );
        })}
      </XStack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: CORNER,
  },
  letter: { minWidth: 49, minHeight: 49, paddingHorizontal: 4 },
  label: { flexShrink: 1 },
});
