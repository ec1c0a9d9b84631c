import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';

import { usePalette } from '@/src/ui/usePalette';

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
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}
