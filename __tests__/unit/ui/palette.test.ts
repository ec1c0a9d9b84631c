import { PALETTES } from '@/src/ui/palette';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(['light', 'dark'])('all text meets WCAG AA in the %s theme', (scheme) => {
  const { ink, quiet, accent, paper, wash } = PALETTES[scheme];
  for (const text of [ink, quiet, accent]) {
    for (const ground of [paper, wash]) {
      const [darker, lighter] = [text, ground].map(luminance).sort((a, b) => a - b);
      expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
    }
  }
});
