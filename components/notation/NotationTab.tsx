import { Music } from '@tamagui/lucide-icons/icons/Music';

import { LoadFailure } from '@/components/content/LoadFailure';
import { WORDING } from '@/constants/wording';
import { useRecord } from '@/hooks/content/useLoads';
import { useNotationFiles } from '@/hooks/content/useNotationFiles';
import type { Song } from '@/src/catalogue/song';
import { library } from '@/src/content/appLibrary';
import type { NotationRecord } from '@/src/content/records';
import { Loading, StateMessage } from '@/src/ui/StateMessage';

import { NotationReader } from './NotationReader';

const FAILURES = { offline: WORDING.notationOffline, failed: WORDING.notationFailed };

export function NotationTab({ song }: { song: Song }) {
  return song.hasNotation ? <HostedNotation key={song.id} song={song} /> : <Missing song={song} />;
}

function Missing({ song: { volumeNo } }: { song: Song }) {
  return (
    <StateMessage
      icon={Music}
      message={WORDING.notationMissing}
      hint={volumeNo === null ? undefined : `It is printed in Swarabitan, volume ${volumeNo}.`}
    />
  );
}

function HostedNotation({ song }: { song: Song }) {
  const state = useRecord(library.notation, song.id);
  if ('retry' in state) {
    const isOffline = state.status === 'offline';
    return <LoadFailure isOffline={isOffline} wording={FAILURES} onRetry={state.retry} />;
  }
  if (state.status !== 'shown') return <Loading label="Loading notation" />;
  if (state.value.pages.length === 0) return <Missing song={song} />;
  return <NotationFiles record={state.value} />;
}

function NotationFiles({ record }: { record: NotationRecord }) {
  const { pages, pdf } = useNotationFiles(record);

  // The record can be in the cache without any of its pages, as after leaving mid-load.
  const hasNothingOffline =
    pages.every(({ state }) => state.status === 'offline') && pdf?.state.status !== 'shown';
  if (hasNothingOffline) {
    const retryAll = () => {
      for (const file of [...pages, pdf]) if (file && 'retry' in file.state) file.state.retry();
    };
    return <LoadFailure isOffline wording={FAILURES} onRetry={retryAll} />;
  }
  return <NotationReader pages={pages} pdf={pdf} />;
}
