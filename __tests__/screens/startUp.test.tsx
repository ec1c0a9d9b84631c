import { screen } from 'expo-router/testing-library';

import { readStored } from '@/src/catalogue/readStored';

import { press, renderApp, sampleSongs } from '../support/renderApp';

test('the sample songbook says that it is one, and how to get the real songs', async () => {
  await renderApp();
  expect(screen.getByText(/sample songbook.*SONG_SOURCES/)).toBeOnTheScreen();
  expect(screen.getByTestId(`song-${sampleSongs[0].id}`)).toBeOnTheScreen();
});

test.each([
  ['cannot be read', () => Promise.reject(new Error('unreadable'))],
  ['is not a catalogue', async () => ({ songs: 'none' })],
])('a catalogue that %s offers a Retry that works', async (_fault, read) => {
  readStored.mockImplementationOnce(read);
  await renderApp();
  expect(screen.getByText('Could not open song library')).toBeOnTheScreen();

  await press('button', 'Retry');
  expect(await screen.findByTestId(`song-${sampleSongs[0].id}`)).toBeOnTheScreen();
});

test('an unknown song has a way home', async () => {
  const app = await renderApp('/song/nothing');
  expect(screen.getByText('Song not found')).toBeOnTheScreen();
  await press('button', 'Go to all songs');
  expect(app.getPathname()).toBe('/');
});
