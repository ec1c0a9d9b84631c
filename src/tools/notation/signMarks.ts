import { toBengaliDigits } from '@/src/bengali/digits';

import { moved, textMark, widthOf, type Mark, type TextStyle, type Tone } from './marks';
import type { Sign } from './signs';

/** Marks in ems from the start of their baseline, and the room that they take along it. */
interface Run {
  readonly marks: readonly Mark[];
  readonly width: number;
}

const NOTE: TextStyle = { face: 'serif', size: 1, tone: 'ink' };
const COUNT: TextStyle = { ...NOTE, tone: 'accent' };
const RAISED = { size: 0.62, baseline: -0.48, gap: 0.05 };

const BAR = { top: -0.86, height: 1.08, stem: 0.065, serif: 0.3, serifHeight: 0.05, gap: 0.04 };

const textRun = (text: string, style = NOTE, y = 0): Run => ({
  marks: [textMark(text, 0, y, style)],
  width: widthOf(text, style),
});

function raised(text: string, tone: Tone = 'ink'): Run {
  const { marks, width } = textRun(text, { ...NOTE, size: RAISED.size, tone }, RAISED.baseline);
  return { marks: moved(marks, RAISED.gap, 0), width: width + 2 * RAISED.gap };
}

/** A vowel sign needs something to stand on, or the font draws a dotted circle for it. */
function looseSign(sign: string): Run {
  const carrier = '\u00A0';
  const { marks, width } = textRun(carrier + sign);
  const carrierWidth = widthOf(carrier, NOTE);
  return { marks: moved(marks, -carrierWidth, 0), width: width - carrierWidth };
}

const rule = (x: number, y: number, width: number, height: number, tone: Tone): Mark => ({
  kind: 'rule',
  x,
  y,
  width,
  height,
  tone,
});

const CYCLE_BAR: Run = {
  marks: [
    rule(BAR.gap + (BAR.serif - BAR.stem) / 2, BAR.top, BAR.stem, BAR.height, 'accent'),
    rule(BAR.gap, BAR.top, BAR.serif, BAR.serifHeight, 'accent'),
    rule(BAR.gap, BAR.top + BAR.height - BAR.serifHeight, BAR.serif, BAR.serifHeight, 'accent'),
  ],
  width: BAR.serif + 2 * BAR.gap,
};

const DIVISION_BAR: Run = { marks: [rule(0.08, BAR.top, 0.05, BAR.height, 'accent')], width: 0.21 };

const STOP: Run = {
  marks: [0.1, 0.34].map((x) => rule(x, -0.75, 0.08, 0.85, 'accent')),
  width: 0.52,
};

export const joined = (runs: readonly Run[]): Run =>
  runs.reduce(
    (line, run) => ({
      marks: [...line.marks, ...moved(run.marks, line.width, 0)],
      width: line.width + run.width,
    }),
    { marks: [], width: 0 },
  );

/** The আ-কার that closes a beat. */
export const beatSign = () => looseSign('া');

export function runOf(sign: Sign): Run {
  switch (sign.kind) {
    case 'note': {
      const { letter, octave, grace } = sign;
      const text = { lower: `${letter}্`, middle: letter, upper: `র্${letter}` }[octave];
      return grace ? raised(text) : textRun(text);
    }
    case 'hold':
      return textRun('-', NOTE, -0.06);
    case 'half':
      return looseSign('ঃ');
    case 'quarter':
      return textRun('৹');
    case 'count':
      return textRun(toBengaliDigits(sign.digit) + (sign.stressed ? '´' : ''), COUNT);
    case 'version':
      return textRun(`${toBengaliDigits(sign.digit)}:`, COUNT);
    case 'bracket':
      return textRun(sign.text);
    case 'asterisk':
      return textRun('*');
    case 'divisionBar':
      return DIVISION_BAR;
    case 'cycleBar':
      return CYCLE_BAR;
    case 'stop':
      return STOP;
    case 'unread':
      return raised('?', 'accent');
  }
}
