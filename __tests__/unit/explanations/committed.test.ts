import { describeRealSongs, realCatalogue } from '@/__tests__/support/realSongs';
import { EXPLANATIONS_DIR, explanationFiles, strayFiles } from '@/src/tools/explanations/files';
import { readExplanation } from '@/src/tools/explanations/read';

const files = explanationFiles(EXPLANATIONS_DIR);
const wordsOf = (text) => text.match(/[\u0981-\u09DF\u200C\u200D]+/g) ?? [];
const sentencesOf = (text) => text.match(/[^।?!]*\p{L}[^।?!]*/gu).map((it) => it.trim());

describeRealSongs('the explanations in the project', () => {
  const explanationOf = (id) =>
    readExplanation(files.get(id), realCatalogue().byId(id).stanzas.length);

  test('cover 40 songs or more, of five categories, with five that begin with অ', () => {
    const songs = realCatalogue().songs.filter((song) => song.hasExplanation);
    const ids = songs.map((song) => song.id).sort();
    expect(ids).toEqual([...files.keys()].sort());
    expect(ids.length).toBeGreaterThanOrEqual(40);
    expect(ids).toEqual(
      expect.arrayContaining(['s0024', 's0140', 's0186', 's0231', 's0342', 's0764', 's0766']),
    );
    expect(songs.map((song) => song.category)).toEqual(
      expect.arrayContaining(['পূজা', 'প্রেম', 'প্রকৃতি', 'স্বদেশ', 'বিচিত্র']),
    );
    expect(songs.filter((song) => song.firstLetter === 'অ').length).toBeGreaterThanOrEqual(5);
    expect(strayFiles(EXPLANATIONS_DIR, (id) => !!realCatalogue().byId(id))).toEqual([]);
  });

  test.each([...files.keys()])('%s matches its song, and says enough', (id) => {
    const { stanzas, summary } = explanationOf(id);
    for (const { text, voice } of stanzas) {
      expect(wordsOf(text).length).toBeGreaterThanOrEqual(40);
      if (voice.speech) expect(sentencesOf(voice.speech).length).toBeLessThanOrEqual(2);
    }
    expect(wordsOf(summary).length).toBeGreaterThanOrEqual(30);
  });

  test('follow no template: no sentence is used twice', () => {
    const sentences = [...files.keys()]
      .map(explanationOf)
      .flatMap(({ stanzas, summary }) => [...stanzas.map(({ text }) => text), summary])
      .flatMap(sentencesOf)
      .filter((sentence) => wordsOf(sentence).length > 5);
    expect(sentences.filter((it, index) => sentences.indexOf(it) !== index)).toEqual([]);
  });
});
