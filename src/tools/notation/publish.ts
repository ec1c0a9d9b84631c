import { readFileSync } from 'node:fs';

import type { Song } from '@/src/catalogue/song';
import { notationPath } from '@/src/content/records';
import { mediaFile, type Publication } from '@/src/tools/content/publication';
import { sha256 } from '@/src/tools/sources/upstreams';

import { drawImage, drawPdf, PRINT } from './draw';
import { typeset } from './pages';
import { readNotation } from './read';
import { FONT_FILES } from './type';

const press = { ...PRINT, fonts: Object.values(FONT_FILES).map((f) => sha256(readFileSync(f))) };

export function publishNotation(song: Song, file: string): Publication {
  const notation = readNotation(file);
  const pages = typeset(song, notation).map((page) => page.flatMap((block) => block.marks));

  const images = pages.map((marks, index) =>
    mediaFile(`n/${song.id}-${index + 1}`, 'webp', [press, marks], () => drawImage(marks)),
  );
  const pdf = song.hasPdf
    ? mediaFile(`n/${song.id}`, 'pdf', [press, pages], async () => drawPdf(song.firstLine, pages))
    : null;

  return {
    recordPath: notationPath(song.id),
    files: pdf ? [...images, pdf] : images,
    unread: notation.unread.map(({ line, column, text }) => `line ${line}, ${column}: ${text}`),
    describe: async ({ urlOf }) => ({
      songId: song.id,
      pages: images.map((image, index) => ({ index: index + 1, imageUrl: urlOf(image) })),
      pdfUrl: pdf && urlOf(pdf),
    }),
  };
}
