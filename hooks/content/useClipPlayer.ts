import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { WORDING } from '@/constants/wording';
import { library } from '@/src/content/appLibrary';
import { createClipPlayer, type Playback } from '@/src/content/clipPlayer';
import { showToast } from '@/src/ui/toast';

/** One player, which stops when its screen loses the focus, or when `playlist` goes or is replaced. */
export function useClipPlayer(playlist: unknown) {
  const [playback, setPlayback] = useState<Playback | null>(null);
  const [player] = useState(() =>
    createClipPlayer(library, {
      onChange: setPlayback,
      onFailure: () => showToast(WORDING.audioFailed),
    }),
  );

  useFocusEffect(useCallback(() => player.stop, [player]));
  useEffect(() => player.stop, [player, playlist]);

  return { playback, toggle: player.toggle };
}
