import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks what `aria-live` speaks on Android and the web: iOS has no live regions. */
export function announce(message: string) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
