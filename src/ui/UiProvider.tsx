import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootSiblingParent } from 'react-native-root-siblings';
import { TamaguiProvider } from 'tamagui';

import { PALETTES } from './palette';
import { tamaguiConfig } from './tamagui';
import { PaletteContext } from './usePalette';

export function UiProvider({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[scheme];
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.paper }}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme={scheme}>
        <PaletteContext value={palette}>
          <StatusBar style="auto" />
          <RootSiblingParent>{children}</RootSiblingParent>
        </PaletteContext>
      </TamaguiProvider>
    </GestureHandlerRootView>
  );
}
