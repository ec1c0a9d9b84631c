import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { COLUMN_WIDTH } from './metrics';

interface ScreenProps extends PropsWithChildren {
  /** A browser keeps a covered screen in the page, where the Tab key would still reach it. */
  isCovered?: boolean;
}

/** Paper with a centred column, clear of the status bar and of a notch at the side. */
export function Screen({ isCovered = false, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <YStack
      role="main"
      {...(Platform.OS === 'web' && { inert: isCovered })}
      flex={1}
      alignItems="center"
      backgroundColor="$paper"
      paddingTop={insets.top}
      paddingLeft={insets.left}
      paddingRight={insets.right}
    >
      <YStack flex={1} width="100%" maxWidth={COLUMN_WIDTH}>
        {children}
      </YStack>
    </YStack>
  );
}
