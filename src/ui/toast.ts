import Toast from 'react-native-root-toast';

import { announce } from './announce';
import { CORNER, GUTTER } from './metrics';
import { PALETTES } from './palette';
import { TEXT_STYLES } from './Text';

const ABOVE_BOTTOM_BAR = -72;

export function showToast(message: string) {
  announce(message);
  Toast.show(message, {
    position: ABOVE_BOTTOM_BAR,
    duration: Toast.durations.LONG,
    opacity: 1,
    shadow: false,
    // One colouring that stands out on both themes.
    backgroundColor: PALETTES.dark.rule,
    textColor: PALETTES.dark.ink,
    textStyle: TEXT_STYLES.body,
    containerStyle: { borderRadius: CORNER, paddingHorizontal: GUTTER },
  });
}
