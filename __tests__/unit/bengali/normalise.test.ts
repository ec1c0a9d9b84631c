import * as fc from 'fast-check';

import { normalise, stripJoiners } from '@/src/bengali/normalise';

const typed = fc.string({
  unit: fc.constantFrom(
    ...'অআকতবযরড্াোেৌৗঁ়ৎ। a\n\r\t\u09DC\u09DF\u09F7\u00A0\u200B\u200C\u200D\uFEFF',
  ),
  maxLength: 30,
});
const holds = (property) => fc.assert(fc.property(typed, property), { seed: 1, numRuns: 3000 });

test.each([
  ['য় as one character', 'হা\u09DF', 'হায\u09BC'],
  ['ও-কার in two parts', 'ক\u09C7\u09BEথা', 'ক\u09CBথা'],
  ['the old khanda ta', 'জগত্\u200D', 'জগৎ'],
  ['আ as অ and আ-কার', 'অ\u09BEমি', 'আমি'],
  ['র as ব and a nukta', 'সুব\u09BC', 'সুর'],
  ['chandrabindu before its vowel sign', 'চ\u0981\u09BEদ', 'চ\u09BE\u0981দ'],
  ['the currency sign that looks like a danda', 'গান\u09F7', 'গান।'],
  ['joiners that change nothing', 'ইমন\u200Cকল্যাণ\u200C', 'ইমনকল্যাণ'],
  ['a joiner typed twice', 'কোন্\u200C\u200Cখানে', 'কোন্\u200Cখানে'],
  ['a BOM, CRLF and no-break spaces', '\uFEFFগান\r\n\u00A0\u00A0সুর', 'গান\n  সুর'],
])('mends %s', (_, text, expected) => {
  expect(normalise(text)).toBe(expected);
});

test.each(['উন্\u200Cমন', 'র\u200D্যাপার', '  গান   সুর\n\nতাল', 'Amar Sonar'])(
  'leaves %j as it is',
  (text) => expect(normalise(text)).toBe(text),
);

test('a second pass changes nothing', () => {
  holds((text) => normalise(normalise(text)) === normalise(text));
});

test('either Unicode form, with or without a BOM, gives the same text', () => {
  holds((text) => normalise(`\uFEFF${text.normalize('NFD')}`) === normalise(text.normalize('NFC')));
});

test('the result is in NFC', () => {
  holds((text) => normalise(text) === normalise(text).normalize('NFC'));
});

test('stripJoiners removes both joiners and nothing else', () => {
  expect(stripJoiners('উন্\u200Cমন র\u200D্যা')).toBe('উন্মন র্যা');
});
