import { useEffect } from 'react';
import { XStack } from 'tamagui';

import { DIRECTION_LABELS, ORDER_LABELS } from '@/constants/sortKeys';
import type { SongListModel } from '@/hooks/useSongList';
import { countSongs } from '@/src/catalogue/describe';
import { announce } from '@/src/ui/announce';
import { Button } from '@/src/ui/Button';
import { ArrowDownAZ, ArrowDownUp, ArrowDownZA, LayoutGrid } from '@/src/ui/icons';
import { GUTTER } from '@/src/ui/metrics';
import { Text } from '@/src/ui/Text';

interface ListToolbarProps {
  list: SongListModel;
  onSort: () => void;
  onJump: () => void;
}

const DIRECTION_ICONS = { asc: ArrowDownAZ, desc: ArrowDownZA };

export function ListToolbar({ list, onSort, onJump }: ListToolbarProps) {
  const { songs, groups, matches, order, sortDir } = list;
  const count = countSongs(songs.length);
  useEffect(() => {
    if (matches) announce(count);
  }, [matches, count]);

  const label = ORDER_LABELS[order];
  return (
    <XStack flexWrap="wrap" alignItems="center" paddingLeft={GUTTER} paddingRight={6}>
      <Text role="status" aria-live="polite" variant="caption" tone="quiet" style={{ flexGrow: 1 }}>
        {count}
      </Text>
      {groups && groups.length > 1 && <Button label="Jump" icon={LayoutGrid} onPress={onJump} />}
      <Button
        label={label}
        aria-label={`Sort: ${label}${groups ? `, ${DIRECTION_LABELS[sortDir]}` : ''}`}
        icon={groups ? DIRECTION_ICONS[sortDir] : ArrowDownUp}
        onPress={onSort}
      />
    </XStack>
  );
}
