import { AccessibilityInfo } from 'react-native';

/** Speaks on a phone what `aria-live` speaks in a browser: a phone's Text has no live region. */
export const announce = (message: string) => AccessibilityInfo.announceForAccessibility(message);
