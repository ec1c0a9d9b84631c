import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/src/ui/usePalette';

interface FullScreenProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/** A Modal and not a route, so that the song's screen keeps the focus and the screen stays awake. */
export function FullScreen({ label, onClose, children }: FullScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  const { wash } = usePalette();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar hidden />
      {/* On Android a Modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={{
          flex: 1,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
          backgroundColor: wash,
        }}
      >
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}
