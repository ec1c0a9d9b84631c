import { LoadFailure } from '@/components/content/LoadFailure';
import { WORDING } from '@/constants/wording';
import { useRecord } from '@/hooks/content/useLoads';
import type { Song } from '@/src/catalogue/song';
import { library } from '@/src/content/appLibrary';
import { BookOpen } from '@/src/ui/icons';
import { Loading, StateMessage } from '@/src/ui/StateMessage';

import { ExplanationCards } from './ExplanationCards';

const FAILURES = { offline: WORDING.explanationOffline, failed: WORDING.explanationFailed };

/** Asks the host whatever `hasExplanation` says, so that later explanations need no new release. */
export function ExplanationTab({ song }: { song: Song }) {
  const state = useRecord(library.explanation, song.id);
  if (state.status === 'missing') {
    return <StateMessage icon={BookOpen} message={WORDING.explanationMissing} />;
  }
  if ('retry' in state) {
    const isOffline = state.status === 'offline';
    return <LoadFailure isOffline={isOffline} wording={FAILURES} onRetry={state.retry} />;
  }
  if (state.status !== 'shown') return <Loading label="Loading explanation" />;
  return <ExplanationCards song={song} explanation={state.value} />;
}
