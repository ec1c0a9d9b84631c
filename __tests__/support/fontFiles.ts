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

// fontkit is an ES module, which only Node's own loader can run.
const fontkit = process.getBuiltinModule('node:module').createRequire(__filename)('fontkit');

export function missingGlyphs(file, characters) {
  const font = fontkit.openSync(file);
  return characters.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)));
}
