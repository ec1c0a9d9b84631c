const fontFile = (family, weight) =>
  require.resolve(
    `@expo-google-fonts/noto-${family.toLowerCase()}-bengali/${weight}/Noto${family}Bengali_${weight}.ttf`,
  );

export const SERIF_FILE = fontFile('Serif', '400Regular');
export const FONT_FILES = [
  SERIF_FILE,
  fontFile('Sans', '400Regular'),
  fontFile('Sans', '600SemiBold'),
];
