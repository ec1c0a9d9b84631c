import type { Cycle } from './cycles';
import { centredText, inkOf, moved, type Mark, type TextStyle } from './marks';
import type { Cell } from './read';
import { beatSign, joined, runOf } from './signMarks';
import { has, type Sign } from './signs';
import type { Box } from './type';

/** A cell as it is drawn, in ems from the middle of its notes on their baseline. */
export interface Figure {
  readonly marks: readonly Mark[];
  readonly ink: Box;
  /** Half the width of the notes themselves, without grace notes and brackets. */
  readonly reach: number;
}

export const SYLLABLE: TextStyle = { face: 'sans', size: 0.9, tone: 'quiet' };
export const SYLLABLE_BASELINE = 1.48;
const ABOVE = { scale: 0.68, baseline: -1.08, clearance: 0.08 };

const isSounded = (sign: Sign) => sign.kind === 'hold' || (sign.kind === 'note' && !sign.grace);
const countOf = (cell: Cell, kind: Sign['kind']) =>
  cell.signs.filter((sign) => sign.kind === kind).length;

/**
 * The source leaves out every আ-কার, so it writes রাঃ গঃ (a beat and a half, then a half) as two
 * halves. Two such cells fill two beats of their division, which is how the longer one is known.
 */
export function findBeatsAndAHalf(cycles: readonly Cycle[]): Set<Cell> {
  const longer = new Set<Cell>();
  for (const { beats } of cycles.flat()) {
    let waiting: Cell | null = null;
    for (const cell of beats) {
      const isHalf = countOf(cell, 'half') === 1 && countOf(cell, 'quarter') === 0;
      if (isHalf && waiting) longer.add(waiting);
      waiting = isHalf && !waiting ? cell : null;
    }
  }
  return longer;
}

function setSigns(signs: readonly Sign[], isBeatAndAHalf = false) {
  const runs = signs.map(runOf);
  const first = signs.findIndex(isSounded);
  if (first < 0) {
    // The four bars that end a song are two pairs.
    if (signs.length === 4 && !has(signs, 'bracket')) runs.splice(2, 0, { marks: [], width: 0.2 });
    const { marks, width } = joined(runs);
    return { marks: moved(marks, -width / 2, 0), reach: width / 2 };
  }

  let end = signs.findLastIndex(isSounded) + 1;
  if (isBeatAndAHalf || !has(signs, 'half', 'quarter')) runs.splice(end++, 0, beatSign());
  const reach = joined(runs.slice(first, end)).width / 2;
  const centre = joined(runs.slice(0, first)).width + reach;
  return { marks: moved(joined(runs).marks, -centre, 0), reach };
}

export function figureOf(cell: Cell, isBeatAndAHalf: boolean): Figure {
  const doubt: Sign[] = cell.doubtful ? [{ kind: 'unread' }] : [];
  const { marks, reach } = setSigns([...cell.signs, ...doubt], isBeatAndAHalf);

  if (cell.above.length > 0) {
    const above = moved(setSigns(cell.above).marks, 0, 0, ABOVE.scale);
    const lowest = inkOf(marks).top - ABOVE.clearance - inkOf(above).bottom;
    marks.push(...moved(above, 0, Math.min(ABOVE.baseline, lowest)));
  }
  // Set close, a cell's ৹ signs cannot be taken for its neighbour's.
  const syllable = cell.syllable.replace(/ ?[৹০] ?/g, '৹');
  if (syllable) marks.push(centredText(syllable, 0, SYLLABLE_BASELINE, SYLLABLE));
  return { marks, ink: inkOf(marks), reach };
}
