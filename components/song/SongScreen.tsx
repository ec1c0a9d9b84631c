import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { YStack } from 'tamagui';

import { ExplanationTab } from '@/components/explanation/ExplanationTab';
import { NotationTab } from '@/components/notation/NotationTab';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { Page } from '@/components/shared/Page';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useLibrary } from '@/hooks/useLibrary';
import { useRecordView } from '@/hooks/useRecentSongs';
import type { Song } from '@/src/catalogue/song';

import { DetailsTab } from './DetailsTab';
import { SongFooter } from './SongFooter';
import { SongHeader } from './SongHeader';
import { SongTabs, tabsOf, type SongTab } from './SongTabs';
import { VerseTab } from './VerseTab';

export function SongScreen() {
  const { id, line } = useLocalSearchParams<{ id: string; line?: string }>();
  const song = useLibrary().catalogue.byId(id);
  if (!song) return <NotFoundScreen message="Song not found" />;
  return <SongDetail song={song} foundLine={/^\d+$/.test(line ?? '') ? Number(line) : undefined} />;
}

function SongDetail({ song, foundLine }: { song: Song; foundLine: number | undefined }) {
  useKeepAwake();
  useRecordView(song.id);
  const tabs = tabsOf(song);
  const [chosenTab, setChosenTab] = useState<SongTab>('Lyrics');
  const tab = tabs.includes(chosenTab) ? chosenTab : 'Lyrics';
  const isVerse = tab === 'Lyrics' || tab === 'Transliteration';

  return (
    <Page title={song.firstLine}>
      <SongHeader song={song} isLatin={tab === 'Transliteration'} />
      <SongTabs tabs={tabs} chosen={tab} onChoose={setChosenTab} />
      <YStack key={`${song.id} ${tab}`} role="tabpanel" aria-label={tab} flex={1}>
        {isVerse && <VerseTab song={song} isLatin={tab !== 'Lyrics'} foundLine={foundLine} />}
        {tab === 'Details' && <DetailsTab song={song} />}
        {tab === 'Notation' && <NotationTab song={song} />}
        {tab === 'Explanation' && <ExplanationTab song={song} />}
      </YStack>
      <SongFooter song={song} isShown={isVerse || tab === 'Details'} showsZoom={isVerse} />
    </Page>
  );
}
