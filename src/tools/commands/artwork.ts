import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCanvas, Path2D } from '@napi-rs/canvas';

import { PALETTES } from '@/src/ui/palette';

import { PROJECT_ROOT } from '../paths';

const { light, dark } = PALETTES;

// Half of the mark, on a square from -50 to 50: a lotus rising from an open book.
const HALF_MARK = new Path2D(
  [
    'M0 -40C13 -26 13 -6 0 9Z',
    'M31 -25C32 -6 21 7 5.5 10C13 1 15.5 -8 14.5 -17C19 -21 25 -24 31 -25Z',
    'M1.5 23C12 13 29 11 46 15V22C29 18 13 20 1.5 29Z',
    'M1.5 34C13 25 29 23 46 27V31C29 28 13 31 1.5 39Z',
  ].join(''),
);

/** `share` is how much of the picture's width the mark's square takes. */
const PICTURES = [
  { file: 'images/icon.png', size: 1024, share: 0.68, ink: light.paper, ground: light.accent },
  { file: 'images/adaptive-icon.png', size: 1024, share: 0.5, ink: light.paper },
  { file: 'images/splash.png', size: 600, share: 0.7, ink: light.accent },
  { file: 'images/splash-dark.png', size: 600, share: 0.7, ink: dark.accent },
  { file: 'web/icon-192.png', size: 192, share: 0.7, ink: light.paper, ground: light.accent },
  { file: 'web/icon-512.png', size: 512, share: 0.66, ink: light.paper, ground: light.accent },
];

for (const { file, size, share, ink, ground } of PICTURES) {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  context.fillStyle = ground ?? 'transparent';
  context.fillRect(0, 0, size, size);
  context.translate(size / 2, size / 2);
  context.scale((size * share) / 100, (size * share) / 100);
  const mark = new Path2D(HALF_MARK);
  mark.addPath(HALF_MARK, { a: -1, b: 0, c: 0, d: 1, e: 0, f: 0 });
  context.fillStyle = ink;
  context.fill(mark);
  writeFileSync(path.join(PROJECT_ROOT, 'assets', file), canvas.toBuffer('image/png'));
}
