import type { SetVerse } from './typeset';

/** A point in a verse that survives reflowing: a line, and how far down that line. */
export interface ReadingPlace {
  readonly lineIndex: number;
  readonly share: number;
}

/** The place `depth` ems below the top of the verse. */
export function placeAt({ lines }: SetVerse, depth: number): ReadingPlace {
  const line = lines.find(({ top, height }) => top + height > depth) ?? lines.at(-1);
  if (!line) return { lineIndex: 0, share: 0 };
  const share = Math.min(1, Math.max(0, (depth - line.top) / line.height));
  return { lineIndex: line.index, share };
}

export function depthOf({ lines }: SetVerse, { lineIndex, share }: ReadingPlace): number {
  const line = lines.find(({ index }) => index >= lineIndex);
  return line ? line.top + line.height * share : 0;
}
