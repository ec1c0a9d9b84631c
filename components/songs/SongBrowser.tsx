import { useCallback, useRef, useState } from 'react';
import { YStack } from 'tamagui';

import { WORDING } from '@/constants/wording';
import { useLibrary } from '@/hooks/useLibrary';
import { useRecentSongs } from '@/hooks/useRecentSongs';
import { useSearchQuery } from '@/hooks/useSearchQuery';
import { useSongList, type Narrowing } from '@/hooks/useSongList';
import { Search } from '@/src/ui/icons';
import { Notice } from '@/src/ui/Notice';
import { StateMessage } from '@/src/ui/StateMessage';

import { JumpSheet } from './JumpSheet';
import { ListToolbar } from './ListToolbar';
import { RecentSongs } from './RecentSongs';
import { SearchField } from './SearchField';
import { SongList, type SongListHandle } from './SongList';
import { SortSheet } from './SortSheet';

interface SongBrowserProps {
  narrowing: Narrowing | null;
  bottomInset?: number;
}

export function SongBrowser({ narrowing, bottomInset = 0 }: SongBrowserProps) {
  const { catalogue } = useLibrary();
  const { query, type } = useSearchQuery();
  const list = useSongList(query, narrowing);
  const listHandle = useRef<SongListHandle>(null);
  const [sheet, setSheet] = useState<'sort' | 'jump' | null>(null);
  // This outlasts the field's focus, which a tap on a recent song takes away before it lands.
  const [isSearching, setIsSearching] = useState(false);
  const stopSearching = useCallback(() => setIsSearching(false), []);
  const recentSongs = useRecentSongs(isSearching && query === '' && !narrowing);
  const showsRecent = recentSongs.length > 0;
  const closeSheet = () => setSheet(null);

  return (
    <>
      {catalogue.edition === 'sample' && <Notice message={WORDING.sampleSongbook} />}
      <SearchField
        onType={type}
        onFocus={() => setIsSearching(true)}
        onCancel={showsRecent ? stopSearching : undefined}
      />
      {showsRecent ? (
        <RecentSongs songs={recentSongs} onOpen={stopSearching} />
      ) : (
        <YStack flex={1}>
          <ListToolbar
            list={list}
            onSort={() => setSheet('sort')}
            onJump={() => setSheet('jump')}
          />
          {list.songs.length === 0 ? (
            <StateMessage
              icon={Search}
              message={WORDING.noMatch}
              hint={
                narrowing
                  ? 'Remove the filter above to search the whole book.'
                  : 'Try a few words from any line, in Bengali or in English letters.'
              }
            />
          ) : (
            <SongList
              ref={listHandle}
              list={list}
              bottomInset={bottomInset}
              onOpen={stopSearching}
            />
          )}
        </YStack>
      )}
      {sheet === 'sort' && <SortSheet list={list} onClose={closeSheet} />}
      {sheet === 'jump' && (
        <JumpSheet
          list={list}
          onClose={closeSheet}
          onJump={(group) => listHandle.current?.jumpTo(group)}
        />
      )}
    </>
  );
}
