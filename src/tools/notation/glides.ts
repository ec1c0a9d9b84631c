/** A মীড়, from one line of the file to another. */
export interface Glide {
  readonly from: number;
  readonly to: number;
}

interface GlideText {
  readonly line: number;
  readonly text: string;
}

/** Pairs each BEGIN with its END. A glide that lacks one covers just the cells that name it. */
export function findGlides(column: readonly GlideText[]) {
  const glides: Glide[] = [];
  const unread = new Set<GlideText>();
  let opener: GlideText | null = null;

  for (const cell of column) {
    for (const word of cell.text.match(/\S+/g) ?? []) {
      if (!['BEGIN', 'CONTINUE', 'END'].includes(word)) {
        unread.add(cell);
        continue;
      }
      if (word === 'BEGIN' && opener) unread.add(opener);
      if (word !== 'BEGIN' && !opener) unread.add(cell);

      if (word === 'BEGIN' || !opener) opener = cell;
      else glides.pop();
      glides.push({ from: opener.line, to: cell.line });
      if (word === 'END') opener = null;
    }
  }
  if (opener) unread.add(opener);
  return { glides, unread: [...unread] };
}
