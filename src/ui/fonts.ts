import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { NotoSerifBengali_400Regular } from '@expo-google-fonts/noto-serif-bengali/400Regular';

export const FONTS = {
  serif: 'NotoSerifBengali',
  sans: 'NotoSansBengali',
  sansStrong: 'NotoSansBengaliSemiBold',
} as const;

export const FONT_FILES = {
  [FONTS.serif]: NotoSerifBengali_400Regular,
  [FONTS.sans]: NotoSansBengali_400Regular,
  [FONTS.sansStrong]: NotoSansBengali_600SemiBold,
};
