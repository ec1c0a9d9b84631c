import { SplashScreen } from 'expo-router';
import { useEffect } from 'react';

import { WORDING } from '@/constants/wording';
import { LibraryContext } from '@/hooks/useLibrary';
import { useStartUp } from '@/hooks/useStartUp';
import { BookOpen } from '@/src/ui/icons';
import { Screen } from '@/src/ui/Screen';
import { Loading, StateMessage } from '@/src/ui/StateMessage';
import { UiProvider } from '@/src/ui/UiProvider';

import { RootStack } from './RootStack';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const { startUp, retry } = useStartUp();
  const isLoading = startUp.status === 'loading';
  useEffect(() => {
    if (!isLoading) void SplashScreen.hideAsync();
  }, [isLoading]);

  return (
    <UiProvider>
      {startUp.status === 'ready' ? (
        <LibraryContext value={startUp.library}>
          <RootStack />
        </LibraryContext>
      ) : (
        <Screen>
          {isLoading ? (
            <Loading label="Opening the song library" />
          ) : (
            <StateMessage
              icon={BookOpen}
              message={WORDING.libraryFailed}
              action={{ label: WORDING.retry, onPress: retry }}
            />
          )}
        </Screen>
      )}
    </UiProvider>
  );
}
