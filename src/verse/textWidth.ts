/** Advance widths in Noto Serif Bengali, in hundredths of an em. */
const CHARACTERS_BY_WIDTH: Record<number, string> = {
  0: 'ুূৃঁ়্\u200c\u200d',
  21: "ািী'",
  26: ' ’‘',
  32: '.j-l,i',
  35: ';!t',
  40: '(fIঃংেৈ)',
  48: 's।ইহrচ?',
  52: 'cটঢদবরzধন',
  56: 'ঘছযষমegঠথৎণa',
  61: 'yovxkগঈখসbdpq',
  65: 'উঙডতলশ॥পভএhun',
  71: 'ঝঊওকফA',
  79: 'ঋOঅঐঔোৌজ',
  100: 'wঞMmআ—',
  105: 'W',
};
const OTHER_WIDTH = 80;

const HASANTA = '্';
/** What a consonant adds when it joins the one before. Most stack below it and add little. */
const JOINED_WIDTHS: Record<string, number> = { র: 4, য: 28, ব: 10, ত: 10, ন: 10, ল: 10 };
const OTHER_JOINED_WIDTH = 30;

/** These fuse into shapes wider than their parts. */
const LIGATURES = new Set(['গু', 'রু', 'রূ', 'শু']);
const LIGATURE_WIDTH = 14;

const WIDTHS = new Map(
  Object.entries(CHARACTERS_BY_WIDTH).flatMap(([width, characters]) =>
    [...characters].map((character) => [character, Number(width)] as const),
  ),
);

/**
 * The width of lyrics in ems, estimated, since React Native cannot measure text before drawing it.
 * A test holds the estimate to the real font on every line of the book.
 */
export function textWidth(text: string): number {
  let width = 0;
  for (let at = 0; at < text.length; at++) {
    const character = text.charAt(at);
    const isReph =
      character === 'র' && text[at + 1] === HASANTA && /[ক-হ]/.test(text.charAt(at + 2));
    if (isReph) continue;
    if (LIGATURES.has(text.slice(at, at + 2))) width += LIGATURE_WIDTH;
    const isJoined = text[at - 1] === HASANTA && text[at - 2] !== 'র' && /[ক-হ]/.test(character);
    width += isJoined
      ? (JOINED_WIDTHS[character] ?? OTHER_JOINED_WIDTH)
      : (WIDTHS.get(character) ?? OTHER_WIDTH);
  }
  return width / 100;
}

export const SPACE_WIDTH = textWidth(' ');
