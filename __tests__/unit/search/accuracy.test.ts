import * as fc from 'fast-check';

import { hasQuerySets, LARGE_SETS, readQuerySet, shareFound } from '../../support/querySets';
import { describeRealSongs, describeWhen, realCatalogue } from '../../support/realSongs';

const idsFor = (query) =>
  realCatalogue()
    .search(query)
    .songs.map(({ id }) => id);

describeRealSongs('search accuracy', () => {
  describeWhen(
    hasQuerySets,
    'the query sets are not on this machine (see docs/search.md)',
    'on the query sets',
    () => {
      test.each(LARGE_SETS)('%s: first for 99%%, and in the first five for 99.5%%', (name) => {
        const rows = readQuerySet(name);
        const answers = rows.map(({ query }) => idsFor(query));
        expect(shareFound(rows, answers, 1)).toBeGreaterThanOrEqual(0.99);
        expect(shareFound(rows, answers, 5)).toBeGreaterThanOrEqual(0.995);
      });

      test('every case', () => {
        const cases = readQuerySet('cases');
        const wrong = cases.filter(({ query, right }) => {
          const [first] = idsFor(query);
          return right.length === 0 ? first !== undefined : !right.includes(first);
        });
        expect(cases.length).toBeGreaterThan(30);
        expect(wrong).toEqual([]);
      });

      test('for titles of three words or more, the median list has at most 5 songs', () => {
        const titles = readQuerySet('latin-titles').filter(
          ({ query }) => query.split(' ').length > 2,
        );
        const lengths = titles.map(({ query }) => idsFor(query).length).sort((a, b) => a - b);
        expect(lengths[lengths.length >> 1]).toBeLessThanOrEqual(5);
      });
    },
  );

  test('every first line finds its song, in either script', () => {
    const missed = realCatalogue().songs.filter(
      ({ id, firstLine, latinFirstLine }) =>
        !idsFor(firstLine).includes(id) || !idsFor(latinFirstLine).includes(id),
    );
    expect(missed.map(({ id }) => id)).toEqual([]);
  });

  // The query sets cover only even ids.
  describe('on odd-numbered songs', () => {
    const without = (text, at) => text.slice(0, at) + text.slice(at + 1);
    const opening = (song) => song.latinFirstLine.match(/[a-z]+/g).slice(0, 5);
    const MISTAKES = {
      'a dropped letter': (song, at) => without(opening(song).join(' '), at),
      'a wrong letter': (song, at) => [...opening(song).join(' ')].with(at, 'k').join(''),
      'two words swapped': (song) =>
        [opening(song)[1], opening(song)[0], ...opening(song).slice(2)].join(' '),
      'three words reversed': (song) => opening(song).slice(0, 3).reverse().join(' '),
      'a half-typed last word': (song) => opening(song).join(' ').slice(0, -1),
      'both scripts': (song) =>
        [...song.firstLine.split(/[ -]/).slice(0, 2), ...opening(song).slice(2)].join(' '),
      'a pasted verse': (song) => song.lyrics.replace(/\n/g, '\r\n'),
    };

    test.each(Object.keys(MISTAKES))('%s leaves the song in the first five for 98%%', (kind) => {
      const songs = realCatalogue().songs.filter(
        (song) => /[13579]$/.test(song.id) && opening(song).length === 5,
      );
      const picks = fc.sample(fc.tuple(fc.constantFrom(...songs), fc.nat(14)), {
        seed: 1861,
        numRuns: 300,
        unbiased: true,
      });
      const answers = picks.map(([song, at]) => idsFor(MISTAKES[kind](song, at)));
      const share = shareFound(
        picks.map(([song]) => ({ right: [song.id] })),
        answers,
        5,
      );
      expect(share).toBeGreaterThanOrEqual(0.98);
    });
  });

  test('text as typed comes before the same letters with other vowel signs, and has no cap', () => {
    const { songs } = realCatalogue();
    const typed = songs
      .filter((song) => `${song.firstLine} ${song.lyrics}`.includes('তুমি'))
      .map(({ id }) => id);
    expect(typed.length).toBeGreaterThan(400);
    expect(idsFor('তুমি').slice(0, typed.length).sort()).toEqual(typed.sort());
  });
});
