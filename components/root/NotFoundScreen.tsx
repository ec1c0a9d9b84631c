import { router } from 'expo-router';

import { Page } from '@/components/shared/Page';
import { BookOpen } from '@/src/ui/icons';
import { StateMessage } from '@/src/ui/StateMessage';

export function NotFoundScreen({ message = 'Page not found' }: { message?: string }) {
  return (
    <Page title={message}>
      <StateMessage
        icon={BookOpen}
        message={message}
        hint="This link leads nowhere in the songbook."
        action={{ label: 'Go to all songs', onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}
