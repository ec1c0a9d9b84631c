import { Keyboard, ScrollView } from 'react-native';

import { SongRow } from '@/components/shared/SongRow';
import { openSong } from '@/hooks/useSongNavigation';
import type { Song } from '@/src/catalogue/song';

import { GroupHeader } from './GroupHeader';

export function RecentSongs({ songs, onOpen }: { songs: readonly Song[]; onOpen: () => void }) {
  function open(song: Song) {
    Keyboard.dismiss();
    onOpen();
    openSong(song, songs);
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={{ marginTop: 10 }}
    >
      <GroupHeader label="Recently viewed" count={songs.length} />
      {songs.map((song) => (
        <SongRow key={song.id} song={song} onPress={() => open(song)} />
      ))}
    </ScrollView>
  );
}
