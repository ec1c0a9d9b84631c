import { Pause } from '@tamagui/lucide-icons/icons/Pause';
import { Play } from '@tamagui/lucide-icons/icons/Play';

import type { Playback } from '@/src/content/clipPlayer';
import { Button } from '@/src/ui/Button';
import { X } from '@/src/ui/icons';

const FACES = {
  stopped: { verb: 'Play', icon: Play },
  paused: { verb: 'Play', icon: Play },
  playing: { verb: 'Pause', icon: Pause },
  loading: { verb: 'Cancel', icon: X },
};

interface ClipButtonProps {
  /** What the clip explains, for a screen reader. */
  subject: string;
  durationSec: number;
  /** Null unless this clip is the one in the player. */
  playback: Playback | null;
  onPress: () => void;
}

export function ClipButton({ subject, durationSec, playback, onPress }: ClipButtonProps) {
  const status = playback?.status ?? 'stopped';
  const { verb, icon } = FACES[status];
  const secondsLeft = Math.max(0, Math.ceil(durationSec - (playback?.position ?? 0)));
  return (
    <Button
      icon={icon}
      label={status === 'loading' ? 'Loading…' : `${verb} ${asClock(secondsLeft)}`}
      aria-label={`${verb} ${subject}`}
      style={{ marginRight: -10 }}
      onPress={onPress}
    />
  );
}

function asClock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
