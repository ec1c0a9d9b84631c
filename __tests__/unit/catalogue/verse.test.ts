import * as fc from 'fast-check';

import { closeDoubledSpaces, setVerse } from '@/src/tools/catalogue/verse';

test.each([
  ['the common indent goes, the rest stays', '  এক\n     দুই   তিন \n', 'এক\n   দুই   তিন'],
  [
    'each stanza mark ends a stanza',
    'ক॥\nখ?।\nগ!।\nঘ॥)\nঙ।\nচ॥',
    'ক॥\n\nখ?।\n\nগ!।\n\nঘ॥)\n\nঙ।\nচ॥',
  ],
  ['blank lines outrank marks', '\nক॥\nখ\n \n\nগ॥\n\n', 'ক॥\nখ\n\nগ॥'],
  ['punctuation cannot wrap alone', '( এক ) , দুই !\nতিন —', '(এক), দুই!\nতিন—'],
])('%s', (_, text, expected) => {
  expect(setVerse(text)).toBe(expected);
});

describe('a witness', () => {
  const text = 'নৌকা এল ঘাটে।\nকাশের ছায়া মাঠে।\nমাঝি তাহার নাম বলে না॥';

  test('divides a song where it has a mark at the end of a line', () => {
    const witness = 'নৌকা এল ঘাটে।কাশের ছায়া মাঠে ॥মাঝি তাহার নাম বলে না ॥';
    expect(setVerse(text, witness)).toBe(text.replace('মাঠে।', 'মাঠে।\n'));
  });

  test('is not followed inside a line, or where other words come next', () => {
    expect(setVerse(text, 'নৌকা এল ঘাটে।কাশের ॥ছায়া মাঠে ॥শিউলি নিয়ে বেলা')).toBe(text);
  });

  test('is not asked when the song has marks of its own', () => {
    const marked = text.replace('ঘাটে।', 'ঘাটে॥');
    expect(setVerse(marked, 'কাশের ছায়া মাঠে ॥মাঝি তাহার')).toBe(setVerse(marked));
  });
});

test('closing doubled spaces keeps indents and wider gaps', () => {
  expect(closeDoubledSpaces('  এক  দুই   তিন')).toBe('  এক দুই   তিন');
});

test('no character but white space is ever lost, and a second pass changes nothing', () => {
  const unit = fc.constantFrom('গান', 'সুর', ' ', '   ', '\n', '॥', '।', '?', '(', ')', '—');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40 }), (text) => {
      const verse = setVerse(text);
      expect(verse.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(setVerse(verse)).toBe(verse);
    }),
    { seed: 1, numRuns: 500 },
  );
});
