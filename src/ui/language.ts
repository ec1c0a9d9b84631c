import { Platform } from 'react-native';

export type Language = 'bn' | 'bn-Latn' | 'en';

/** The props that tell a screen reader which voice to use. */
export function languageProps(language: Language | undefined) {
  return Platform.OS === 'web' ? { lang: language } : { accessibilityLanguage: language };
}

/** For a value that may be a Bengali name or a plain number. */
export const languageOf = (text: string): Language => (/[ঀ-৿]/.test(text) ? 'bn' : 'en');
