import type { WordRun } from './matchedWords';
import { wordsIn } from './words';

export interface SnippetPart {
  readonly text: string;
  readonly matched: boolean;
}

export interface Snippet {
  /** Counts lines of `lyrics.split('\n')`, from 0. */
  readonly lineIndex: number;
  /** The whole line, without its indent and gaps. A matched part is always whole words. */
  readonly parts: readonly SnippetPart[];
}

function splitLine(line: string, words: readonly string[], matched: readonly boolean[]) {
  const parts: SnippetPart[] = [];
  let partStart = 0;
  const endPart = (end: number, isMatched: boolean) => {
    if (end > partStart) parts.push({ text: line.slice(partStart, end), matched: isMatched });
    partStart = end;
  };
  let wordEnd = 0;
  words.forEach((word, at) => {
    const wordStart = line.indexOf(word, wordEnd);
    wordEnd = wordStart + word.length;
    if (!matched[at]) return;
    if (!matched[at - 1]) endPart(wordStart, false);
    if (!matched[at + 1]) endPart(wordEnd, true);
  });
  endPart(line.length, false);
  return parts;
}

/** The line that has most of the matched words, and the earliest of those that tie. */
export function snippetOf(lyrics: string, runs: readonly WordRun[]): Snippet | null {
  const lines = lyrics.split('\n');
  const lastMatched = Math.max(...runs.map((run) => run.last));
  let best: { lineIndex: number; words: string[]; matched: boolean[] } | undefined;
  let mostMatched = 0;

  let wordsBefore = 0;
  for (let lineIndex = 0; lineIndex < lines.length && wordsBefore <= lastMatched; lineIndex++) {
    const words = wordsIn(lines[lineIndex]!);
    const matched = words.map((_, at) =>
      runs.some(({ first, last }) => first <= wordsBefore + at && wordsBefore + at <= last),
    );
    const count = matched.filter(Boolean).length;
    if (count > mostMatched) {
      best = { lineIndex, words, matched };
      mostMatched = count;
    }
    wordsBefore += words.length;
  }
  if (!best) return null;
  const line = lines[best.lineIndex]!.trim().replace(/ {2,}/g, ' ');
  return { lineIndex: best.lineIndex, parts: splitLine(line, best.words, best.matched) };
}
