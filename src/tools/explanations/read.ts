import { toLatinDigits } from '@/src/bengali/digits';
import { stripJoiners } from '@/src/bengali/normalise';
import { readText } from '@/src/tools/sources/files';

import { recordingsOf } from './files';

interface ExplainedStanza {
  readonly text: string;
  /** A recording's file, or else the words for the synthetic voice. */
  readonly voice: { readonly recording: string } | { readonly speech: string };
}

interface ExplanationText {
  readonly modelWritten: boolean;
  readonly stanzas: readonly ExplainedStanza[];
  readonly summary: string;
}

interface Line {
  readonly number: number;
  readonly text: string;
}

interface Section {
  readonly heading: Line;
  readonly lines: Line[];
}

// On a Bengali keyboard, ঃ often stands in for the colon.
const AUTHOR = /^লেখক ?[:ঃ] ?(.+)$/;
const SPEECH = /^(?:কণ্ঠ|কন্ঠ) ?[:ঃ] ?/;
const STANZA = /^#+ ?স্তবক ?([\d০-৯]+)$/;
const SUMMARY = /^#+ ?সারাংশ$/;

function stanzaNumber(heading: Line): number | null {
  const digits = STANZA.exec(stripJoiners(heading.text))?.[1];
  if (!digits) return null;
  return Number(toLatinDigits(digits));
}

const textOf = (lines: readonly Line[]) => lines.map((line) => line.text).join(' ');

function splitSections(text: string) {
  const preamble: Line[] = [];
  const sections: Section[] = [];
  text.split('\n').forEach((raw, index) => {
    const line = { number: index + 1, text: raw.trim().replace(/ +/g, ' ') };
    if (line.text.startsWith('#')) sections.push({ heading: line, lines: [] });
    else if (line.text) (sections.at(-1)?.lines ?? preamble).push(line);
  });
  return { preamble, sections };
}

/** Reads one song's file. Each fault names the file and the line to mend. */
export function readExplanation(file: string, stanzaCount: number): ExplanationText {
  const fault = (line: Line | undefined, message: string) =>
    new Error(`${file}, line ${line?.number ?? 1}: ${message}`);
  const { preamble, sections } = splitSections(readText(file));
  const recordings = recordingsOf(file);
  const counted = `the song has ${stanzaCount} stanza${stanzaCount === 1 ? '' : 's'}`;

  const author = AUTHOR.exec(preamble[0]?.text ?? '')?.[1];
  if (!author) throw fault(preamble[0], 'the file must begin with "লেখক:" and a name');
  if (preamble[1]) throw fault(preamble[1], 'this text is under no heading');

  function sectionAt(index: number, name: string, isIt: (heading: Line) => boolean): Section {
    const section = sections[index];
    const last = sections.at(-1);
    if (!section) {
      const end = last?.lines.at(-1) ?? last?.heading ?? preamble[0];
      throw fault(end, `the file ends before "# ${name}"; ${counted}`);
    }
    const { heading, lines } = section;
    if (!isIt(heading)) {
      throw fault(heading, `expected "# ${name}" but found "${heading.text}"; ${counted}`);
    }
    if (!lines[0] || SPEECH.test(lines[0].text)) throw fault(heading, 'no explanation follows');
    return section;
  }

  function readStanza(number: number): ExplainedStanza {
    const isIt = (line: Line) => stanzaNumber(line) === number;
    const { heading, lines } = sectionAt(number - 1, `স্তবক ${number}`, isIt);
    const [label, secondLabel] = lines.filter((line) => SPEECH.test(line.text));
    if (secondLabel) throw fault(secondLabel, 'a stanza can have only one "কণ্ঠ:"');

    const speechStart = label ? lines.indexOf(label) : lines.length;
    const text = textOf(lines.slice(0, speechStart));
    const speech = textOf(lines.slice(speechStart)).replace(SPEECH, '');
    const recording = recordings.get(number);
    if (recording) return { text, voice: { recording } };
    if (!/\p{L}/u.test(speech)) {
      throw fault(label ?? heading, 'the stanza needs "কণ্ঠ:" and words to speak, or a recording');
    }
    return { text, voice: { speech } };
  }

  const stanzas = Array.from({ length: stanzaCount }, (_, index) => readStanza(index + 1));
  const summary = sectionAt(stanzaCount, 'সারাংশ', ({ text }) => SUMMARY.test(stripJoiners(text)));
  const spokenSummary = summary.lines.find((line) => SPEECH.test(line.text));
  if (spokenSummary) throw fault(spokenSummary, 'the summary has no clip, so it takes no "কণ্ঠ:"');
  const extra = sections[stanzaCount + 1];
  if (extra) throw fault(extra.heading, 'nothing may follow the summary');
  for (const [number, recording] of recordings) {
    if (number > stanzaCount) throw new Error(`${recording}: ${counted}`);
  }

  return {
    modelWritten: author.toLowerCase() === 'model',
    stanzas,
    summary: textOf(summary.lines),
  };
}
