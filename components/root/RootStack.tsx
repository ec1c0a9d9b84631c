import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import { usePalette } from '@/src/ui/usePalette';

const SCREEN_OPTIONS = {
  headerShown: false,
  // A browser otherwise collapses the screen beneath. Its list then finds that every row fits in no
  // height at all, and mounts the whole book.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

export function RootStack() {
  const { paper, ink, rule, accent } = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        background: paper,
        card: paper,
        text: ink,
        border: rule,
        primary: accent,
        notification: accent,
      },
    }),
    [paper, ink, rule, accent],
  );
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </ThemeProvider>
  );
}
