import { YStack } from 'tamagui';

import { WORDING } from '@/constants/wording';
import type { NotationPage } from '@/hooks/content/useNotationFiles';
import { Button } from '@/src/ui/Button';
import { GUTTER } from '@/src/ui/metrics';
import { Loading } from '@/src/ui/StateMessage';
import { Text } from '@/src/ui/Text';

/** Stands where a page is still loading, or has failed. */
export function PagePlaceholder({ page: { label, state } }: { page: NotationPage }) {
  if (!('retry' in state)) return <Loading label={`Loading ${label.toLowerCase()}`} />;
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" padding={GUTTER * 2}>
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
      <Text variant="verse" role="status" aria-live="polite" style={{ textAlign: 'center' }}>
        {WORDING.pageFailed}
      </Text>
      <Button
        label={WORDING.retry}
        aria-label={`${WORDING.retry} ${label.toLowerCase()}`}
        onPress={state.retry}
      />
    </YStack>
  );
}
