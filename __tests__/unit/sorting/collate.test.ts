import * as fc from 'fast-check';

import { describeRealSongs, realCatalogue } from '@/__tests__/support/realSongs';
import { compareBengali, firstLetterOf } from '@/src/bengali/collate';

const icu = new Intl.Collator('bn', { ignorePunctuation: true });
const RUNS = { seed: 1861, numRuns: 2000 };

const syllable = fc
  .tuple(
    fc.constantFrom(...'অআইউঋএওঔকখগডঢতনযরহ', 'ড়', 'ঢ়', 'য়', 'ক্ষ', 'ত্র', '২', 'a'),
    fc.constantFrom('', '', ...'ািীুৃেৈোৌ্'),
    fc.constantFrom('', '', '', ...'ঁংঃ'),
  )
  .map(([letter, sign, mark]) => (/^[ক-য়]/.test(letter) ? letter + sign + mark : letter));
const syllables = fc.array(syllable, { maxLength: 4 });
const word = syllables.map((parts) => parts.join(''));

test('follows the dictionary, not the code points', () => {
  const words = ['অংশ', 'অঁধার', 'অকাল', 'উৎস', 'উদয়', 'কমল', 'কাল', 'ক্লান্ত', 'বড়', 'বন'];
  expect([...words].reverse().sort(compareBengali)).toEqual(words);
});

test('agrees with ICU on any two words', () => {
  fc.assert(
    fc.property(word, word, word, (start, a, b) => {
      expect(compareBengali(start + a, start + b)).toBe(icu.compare(start + a, start + b));
    }),
    RUNS,
  );
});

test('ignores spaces, punctuation, joiners and the encoding', () => {
  const noise = fc.constantFrom(' ', ', ', '-', '— ', '’', '\u200c', '\u00a0', '।', '(');
  fc.assert(
    fc.property(syllables, noise, (parts, between) => {
      expect(compareBengali(parts.join(''), parts.join(between).normalize('NFD'))).toBe(0);
    }),
    RUNS,
  );
});

test.each([
  ['‘যাব’ বলে', 'য'],
  [' (আমি) শুনি', 'আ'],
  ['অ\u09beলো', 'আ'],
  ['ক্ষমা', 'ক'],
  ['—', ''],
])('files %s under "%s"', (text, letter) => {
  expect(firstLetterOf(text)).toBe(letter);
});

describeRealSongs('the real catalogue', () => {
  const misplaced = (texts) =>
    texts.filter((text, at) => icu.compare(texts[at - 1] ?? '', text) > 0);

  test('has its titles in the order of ICU', () => {
    expect(misplaced(realCatalogue().songs.map((song) => song.firstLine))).toEqual([]);
  });

  test.each(['firstLine', 'category', 'subCategory', 'tala', 'raga', 'notationAuthor', 'place'])(
    'has its %s groups in the order of ICU',
    (key) => {
      expect(misplaced(realCatalogue().order[key])).toEqual([]);
    },
  );
});
