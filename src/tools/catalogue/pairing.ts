import type { TagorewebSong } from '@/src/tools/sources/tagoreweb';

const GRAM_LENGTH = 4;

/** The editions cut the plays differently, so it is enough that the shorter text is mostly shared. */
const LEAST_OVERLAP = 0.6;

export const lettersOf = (text: string) => text.replace(/[^\u0985-\u09B9\u09BE-\u09CC]/g, '');

function gramsOf(text: string): Set<string> {
  const letters = lettersOf(text);
  const grams = new Set<string>();
  for (let at = 0; at + GRAM_LENGTH <= letters.length; at++) {
    grams.add(letters.slice(at, at + GRAM_LENGTH));
  }
  return grams;
}

function matcherFor(rows: readonly TagorewebSong[]) {
  const rowsByGram = new Map<string, number[]>();
  const gramCounts = rows.map((row, index) => {
    const grams = gramsOf(row.lyrics);
    for (const gram of grams) {
      const holders = rowsByGram.get(gram);
      if (holders) holders.push(index);
      else rowsByGram.set(gram, [index]);
    }
    return grams.size;
  });

  return (text: string): TagorewebSong | undefined => {
    const grams = gramsOf(text);
    const shared = rows.map(() => 0);
    for (const gram of grams) for (const index of rowsByGram.get(gram) ?? []) shared[index]!++;
    const likeness = shared.map((count, index) => (2 * count) / (grams.size + gramCounts[index]!));
    const best = likeness.indexOf(Math.max(...likeness));
    const overlap = shared[best]! / Math.min(grams.size, gramCounts[best]!);
    return overlap >= LEAST_OVERLAP ? rows[best] : undefined;
  };
}

/** Finds the row of one part of the book whose lyrics are most like a text. */
export function pairWith(rows: readonly TagorewebSong[]) {
  const parts = new Set(rows.map((row) => row.part));
  const matchers = new Map(
    [...parts].map((part) => [part, matcherFor(rows.filter((row) => row.part === part))]),
  );
  return (part: string, text: string) => matchers.get(part)?.(text);
}
