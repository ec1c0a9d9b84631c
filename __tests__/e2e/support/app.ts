import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
export const searchField = (page) => page.getByRole('searchbox');

/** The screen on top. Those it covers stay in the page. */
export const screen = (page) => page.getByRole('main');
export const row = (page, id) => screen(page).getByTestId(`song-${id}`);

export async function openSong(page, id, tabName) {
  await page.goto(`/song/${id}`);
  await expect(page.getByTestId('verse')).toBeVisible();
  if (tabName) await tab(page, tabName).click();
}

/** Resolves once the service worker holds the whole app, as it does after one visit. */
export const appIsInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
}
