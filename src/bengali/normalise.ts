const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const OTHER_SPACE = /[\t\u00A0\u2000-\u200A\u202F\u205F\u3000]/g;
const OTHER_LINE_END = /\r\n?|[\u2028\u2029]/g;
const JOINERS = /[\u200C\u200D]/g;

/** A joiner changes the drawing only after a hasanta, or between র and its ya-phala. */
const JOINER_RUN =
  /(\u09CD|\u09B0(?=[\u200C\u200D]+\u09CD\u09AF))?([\u200C\u200D])[\u200C\u200D]*/g;

/** Key sequences that draw like another, each with the one that Unicode recommends. */
const LOOKALIKES: readonly (readonly [RegExp, string])[] = [
  [/\u09A4\u09CD\u200D/g, 'ৎ'],
  [/\u09AC\u09BC+/g, 'র'],
  // Chandrabindu typed before its vowel sign.
  [/(\u0981+)([\u09BE-\u09CC\u09D7]+)/g, '$2$1'],
  [/\u0985\u09BE/g, 'আ'],
  [/\u09F7/g, '।'],
];

function onePass(text: string): string {
  const joined = text.normalize('NFC').replace(JOINER_RUN, (_, before?: string, joiner = '') => {
    if (!before) return '';
    return before === 'র' ? 'র\u200D' : `${before}${joiner}`;
  });
  return LOOKALIKES.reduce((mended, [typed, meant]) => mended.replace(typed, meant), joined);
}

/**
 * Gives Bengali text one encoding, however it was typed. Lines, indents and the joiners that change
 * how text is drawn are kept. As in NFC, য়, ড় and ঢ় come out as a letter and a nukta.
 */
export function normalise(text: string): string {
  let current = text.replace(INVISIBLE, '').replace(OTHER_SPACE, ' ').replace(OTHER_LINE_END, '\n');
  // One mend can bring the parts of another together.
  for (let next = onePass(current); next !== current; next = onePass(current)) current = next;
  return current;
}

export function stripJoiners(text: string): string {
  return text.replace(JOINERS, '');
}
