import { CloudOff } from '@tamagui/lucide-icons/icons/CloudOff';
import { WifiOff } from '@tamagui/lucide-icons/icons/WifiOff';

import { WORDING } from '@/constants/wording';
import { StateMessage } from '@/src/ui/StateMessage';

interface LoadFailureProps {
  isOffline: boolean;
  wording: { offline: string; failed: string };
  onRetry: () => void;
}

export function LoadFailure({ isOffline, wording, onRetry }: LoadFailureProps) {
  return (
    <StateMessage
      icon={isOffline ? WifiOff : CloudOff}
      message={isOffline ? wording.offline : wording.failed}
      hint={isOffline ? 'Once opened, it is kept for offline use.' : 'Try again in a moment.'}
      action={{ label: WORDING.retry, onPress: onRetry }}
    />
  );
}
