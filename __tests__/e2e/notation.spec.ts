import { expect, test } from '@playwright/test';

import { appIsInstalled, button, expectAccessible, openSong, tab } from './support/app';
import { CONTENT_URL } from './support/settings';
import { pinch, touch } from './support/touch';

const SONG = 's0024';
const LONG_SONG = 's0215';
const SONG_WITH_PDF = 's0187';
const SONG_WITHOUT_NOTATION = 's0764';
const OFFLINE = 'Notation needs an internet connection';

const pageImage = (area, number) => area.getByRole('img', { name: `Page ${number} of` });
const fullScreen = (page) => page.getByRole('dialog');
const cacheRow = (page) => page.getByRole('button', { name: 'Clear notation cache' });

const expectDrawn = (image) =>
  expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(1000);

async function openFullScreen(page, id) {
  await openSong(page, id, 'Notation');
  await expectDrawn(pageImage(page, 1));
  await button(page, 'Full screen').click();
  await expectDrawn(pageImage(fullScreen(page), 1));
  return () => fullScreen(page).getByRole('img').boundingBox();
}

function watchRequests(page) {
  const urls = [];
  page.on('request', (request) => request.url().startsWith('http') && urls.push(request.url()));
  return urls;
}

test('6. Offline notation', async ({ page, context }) => {
  await openSong(page, SONG);
  await context.setOffline(true);
  await tab(page, 'Notation').click();
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await expectDrawn(pageImage(page, 1));
  await expect(page.getByText(OFFLINE)).toBeHidden();
  await expectAccessible(page);
});

test('7. Full-screen zoom', async ({ page }) => {
  const box = await openFullScreen(page, SONG);
  expect(await fullScreen(page).boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  await expectAccessible(page);
  const whole = await box();
  const scale = async () => (await box()).width / whole.width;
  const centre = { x: 180, y: 340 };

  await pinch(page, centre, 100, 250);
  expect(await scale()).toBeGreaterThan(1.5);
  expect(await scale()).toBeLessThan(2.6);
  await pinch(page, centre, 40, 340);
  await expect.poll(scale).toBeCloseTo(5);
  await expect(fullScreen(page).getByText('500%')).toBeVisible();

  const before = await box();
  await touch(page, [centre, { x: centre.x - 120, y: centre.y - 160 }]);
  const after = await box();
  expect(before.x - after.x).toBeGreaterThan(80);
  expect(before.y - after.y).toBeGreaterThan(110);

  await pinch(page, centre, 340, 60);
  await pinch(page, centre, 340, 60);
  await expect.poll(box).toEqual(whole);
  await button(page, 'Close full screen').click();
  await expect(fullScreen(page)).toBeHidden();
});

test('11. Clear cache', async ({ page, context }) => {
  await openSong(page, SONG, 'Notation');
  await expectDrawn(pageImage(page, 1));
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await appIsInstalled(page);

  await context.setOffline(true);
  await openSong(page, SONG, 'Notation');
  await expectDrawn(pageImage(page, 1));

  await page.goto('/settings');
  await expect(cacheRow(page).getByText(/^[1-9][\d.]* [KM]B$/)).toBeVisible();
  await cacheRow(page).click();
  await expect(cacheRow(page).getByText('0 KB', { exact: true })).toBeVisible();

  await openSong(page, SONG, 'Notation');
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await context.setOffline(false);
  await expectDrawn(pageImage(page, 1));
});

test('full screen zooms, pans and turns pages without a pinch', async ({ page }) => {
  const box = await openFullScreen(page, LONG_SONG);
  const whole = await box();

  await fullScreen(page).getByRole('button', { name: 'Zoom in' }).click();
  await page.keyboard.press('+');
  await expect.poll(async () => (await box()).width).toBeCloseTo(whole.width * 2);
  const { x } = await box();
  await page.keyboard.press('ArrowRight');
  await expect.poll(async () => (await box()).x).toBeLessThan(x);
  await page.keyboard.press('0');
  await expect.poll(box).toEqual(whole);

  await page.keyboard.press('ArrowRight');
  await expectDrawn(pageImage(fullScreen(page), 2));
  await button(page, 'Previous page').click();
  await expectDrawn(pageImage(fullScreen(page), 1));
  await touch(page, [
    { x: 300, y: 340 },
    { x: 60, y: 340 },
  ]);
  await expectDrawn(pageImage(fullScreen(page), 2));

  await page.keyboard.press('Escape');
  await expect(fullScreen(page)).toBeHidden();
});

test('the list zooms without losing the place, and full screen opens there', async ({ page }) => {
  await openSong(page, LONG_SONG, 'Notation');
  const second = pageImage(page, 2);
  await expectDrawn(second);
  await button(page, 'Zoom in').click();
  await button(page, 'Zoom in').click();
  await second.evaluate((element) => element.scrollIntoView({ inline: 'start' }));
  await page.waitForTimeout(300);
  const before = await second.boundingBox();

  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await second.boundingBox()).width).toBe(before.width * 1.5);
  await expect
    .poll(async () => Math.abs((await second.boundingBox()).y - before.y))
    .toBeLessThan(10);
  await button(page, 'Full screen').click();
  await expectDrawn(pageImage(fullScreen(page), 2));
});

test('a page that cannot be decoded fails alone, and Retry fetches it again', async ({ page }) => {
  const body = Buffer.from('RIFF\x08\0\0\0WEBPjunk', 'latin1');
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(/-1[.-].*webp/, (route) => route.fulfill({ body, headers }), { times: 1 });
  await openSong(page, LONG_SONG, 'Notation');

  await expect(page.getByText('Page could not load')).toHaveCount(1);
  await expectDrawn(pageImage(page, 2));
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Retry page 1' }).click();
  await expectDrawn(pageImage(page, 1));
});

test('the PDF opens from the cache, offline too', async ({ page, context }) => {
  await openSong(page, SONG_WITH_PDF, 'Notation');
  await expect(button(page, 'PDF')).toBeEnabled();
  await context.setOffline(true);

  // Headless Chromium has no PDF viewer, so we read what it is handed.
  await page.evaluate(() => {
    window.open = (url) => (window.handedOver = fetch(url).then((reply) => reply.blob()));
  });
  await button(page, 'PDF').click();
  const handedOver = await page.evaluate(async () => {
    const blob = await window.handedOver;
    return [blob.type, await blob.slice(0, 5).text()];
  });
  expect(handedOver).toEqual(['application/pdf', '%PDF-']);
});

test('a song with no notation names its volume and asks nobody', async ({ page }) => {
  await openSong(page, SONG_WITHOUT_NOTATION);
  const requests = watchRequests(page);
  await tab(page, 'Notation').click();
  await expect(page.getByText('Notation not yet available')).toBeVisible();
  await expect(page.getByText('Swarabitan, volume 46')).toBeVisible();
  expect(requests).toEqual([]);
});

test('the tab contacts the content host alone, and polls nothing', async ({ page }) => {
  await openSong(page, SONG);
  const requests = watchRequests(page);
  await tab(page, 'Notation').click();
  await expectDrawn(pageImage(page, 1));
  await expect(button(page, 'PDF')).toHaveCount(0);
  expect(requests.filter((url) => !url.startsWith(`${CONTENT_URL}/n/${SONG}`))).toEqual([]);
});
