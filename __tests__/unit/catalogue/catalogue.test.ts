import { DETAIL_KEYS } from '@/constants/sortKeys';
import { openCatalogue } from '@/src/catalogue/catalogue';
import { loadRomaniser } from '@/src/tools/lyrics/romaniser';
import { packCatalogue } from '@/src/tools/catalogue/pack';
import { buildSampleCatalogue } from '@/src/tools/catalogue/sample';

const stored = JSON.parse(JSON.stringify(buildSampleCatalogue()));
const catalogue = openCatalogue(stored);

test('the sample has a dozen songs, whose ids no real song can have', () => {
  expect(catalogue.edition).toBe('sample');
  expect(new Set(catalogue.songs.map(({ id }) => id)).size).toBe(12);
  expect(catalogue.songs.filter(({ id }) => /^s\d+$/.test(id))).toEqual([]);
});

test.each(DETAIL_KEYS.filter((key) => key !== 'category'))(
  'the sample has songs with and without %s',
  (key) => {
    expect(new Set(catalogue.songs.map((song) => song[key] === null)).size).toBe(2);
  },
);

test('a song comes back whole', () => {
  const song = catalogue.byId('sample01');
  expect(song).toMatchObject({ firstLetter: 'অ', volumeNo: 3, poetAge: 53, bookRank: 0 });
  expect(song.stanzas.map(({ index }) => index)).toEqual([1, 2]);
  expect(song.stanzas.map(({ text }) => text).join('\n\n')).toBe(song.lyrics);
  expect(song.stanzas).toBe(song.stanzas);
  expect(song.transliteration.split('\n')).toHaveLength(song.lyrics.split('\n').length);
  expect(song.searchKey).toMatch(/[অ-হ]/);
});

test.each(['s0001', '', 'constructor'])('the id "%s" finds no song', (id) => {
  expect(catalogue.byId(id)).toBeUndefined();
});

test('search gives songs, and the line that matched', () => {
  const matches = catalogue.search('পালের দড়ি');
  expect(matches.songs[0]).toBe(catalogue.byId('sample01'));
  expect(matches.snippet(matches.songs[0]).lineIndex).toBe(3);
});

test('opening leaves the search index unread', () => {
  const search = new Proxy(stored.search, {
    get() {
      throw new Error('The index was read');
    },
  });
  const opened = openCatalogue({ ...stored, search });
  expect(opened.byId('sample02').stanzas).toHaveLength(3);
  expect(() => opened.search('গান')).toThrow('The index was read');
});

test.each([
  ['nothing', null],
  ['a web page', '<html>'],
  ['an empty object', {}],
  ['another format', { ...stored, format: 0 }],
  ['no search index', { ...stored, search: undefined }],
  ['no details', { ...stored, details: {} }],
  ['a short column', { ...stored, columns: { ...stored.columns, lyrics: ['গান'] } }],
])('refuses to open %s', (_, value) => {
  expect(() => openCatalogue(value)).toThrow(/damaged/);
});

test('the build refuses a song that breaks the schema, and names it', () => {
  const draft = { ...catalogue.byId('sample01'), bengaliYear: 1918 };
  expect(() => packCatalogue('sample', [draft], loadRomaniser(null))).toThrow(
    /sample01: bengaliYear/,
  );
});
