import { expect, test } from '@playwright/test';

import { readCatalogue } from '@/src/tools/catalogue/ensure';

import { button, openSong, screen, tab } from './support/app';
import { pinch, touch } from './support/touch';

const CENTRE = { x: 180, y: 380 };

const lineAt = (page, y) =>
  page
    .getByTestId(/^line-/)
    .evaluateAll(
      (lines, height) =>
        lines.find((line) => line.getBoundingClientRect().bottom > height).dataset.testid,
      y,
    );
const lyricsSize = (page) =>
  page
    .getByTestId('line-1')
    .evaluate((line) => getComputedStyle(line.querySelector('[dir]')).fontSize);

test('8. Keep-awake', async ({ page }) => {
  // A browser with no screen grants no lock, so the requests are counted in its place.
  await page.addInitScript(() => {
    window.heldLocks = 0;
    navigator.wakeLock.request = async () => {
      window.heldLocks++;
      return { release: async () => window.heldLocks-- };
    };
  });
  const expectLocks = (count) =>
    expect.poll(() => page.evaluate(() => window.heldLocks)).toBe(count);
  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  await page.clock.install();
  await openSong(page, 's0001');
  await page.clock.fastForward(60_000);
  await expectLocks(1);
  await setVisibility('hidden');
  await expectLocks(0);
  await setVisibility('visible');
  await expectLocks(1);

  await tab(page, 'Notation').tap();
  await button(page, 'Full screen').tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectLocks(1);
  await button(page, 'Back').tap();
  await expectLocks(0);
});

test('9. Transliteration tab', async ({ page }) => {
  await openSong(page, 's0140', 'Transliteration');
  await expect(page.getByTestId('verse')).toContainText('chito');
  await openSong(page, 's0764');
  await expect(tab(page, 'Details')).toBeVisible();
  await expect(tab(page, 'Transliteration')).toHaveCount(0);
});

test('a pinch reflows the text around the line under the fingers, and is saved', async ({
  page,
}) => {
  await openSong(page, 's1794');
  await touch(page, [
    { x: 180, y: 600 },
    { x: 180, y: 560 },
  ]);
  await expect
    .poll(() => page.getByTestId('verse-page').evaluate((view) => view.scrollTop))
    .toBeGreaterThan(0);
  await page.waitForTimeout(1000);
  await page.getByTestId('line-26').evaluate((line) => line.scrollIntoView({ block: 'center' }));
  await page.waitForTimeout(300);
  const reading = await lineAt(page, CENTRE.y);

  await pinch(page, CENTRE, 50, 330);
  await expect.poll(() => lyricsSize(page)).toBe('50px');
  expect(await lineAt(page, CENTRE.y - 5)).toBe(reading);
  await pinch(page, CENTRE, 330, 40);
  await expect.poll(() => lyricsSize(page)).toBe('16px');
  await expect(page.getByTestId(reading)).toBeInViewport();

  await page.reload();
  await expect.poll(() => lyricsSize(page)).toBe('16px');
});

test('the size buttons and turning the phone keep the line being read', async ({ page }) => {
  await openSong(page, 's1794');
  await page.getByTestId('line-26').evaluate((line) => line.scrollIntoView({ block: 'center' }));
  await page.waitForTimeout(300);
  const reading = page.getByTestId(await lineAt(page, 320));
  for (let step = 0; step < 8; step++) await button(page, 'Larger text').tap();
  await expect.poll(() => lyricsSize(page)).toBe('36px');
  await expect(reading).toBeInViewport();
  await page.setViewportSize({ width: 740, height: 360 });
  await page.waitForTimeout(300);
  await expect(reading).toBeInViewport();
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('lyrics can be selected', async ({ page }) => {
    await openSong(page, 's0140');
    const [from, to] = [
      await page.getByTestId('line-0').boundingBox(),
      await page.getByTestId('line-1').boundingBox(),
    ];
    await page.mouse.move(from.x + 60, from.y + 15);
    await page.mouse.down();
    await page.mouse.move(to.x + to.width - 2, to.y + to.height - 10, { steps: 8 });
    await page.mouse.up();
    expect(await page.evaluate(() => getSelection().toString())).toContain('নির্মল');
  });
});

for (const width of [320, 390, 1024]) {
  test(`nothing is clipped or scrolls sideways at ${width} px`, async ({ page }) => {
    test.slow();
    await page.setViewportSize({ width, height: 800 });
    await page.goto('/');
    for (const value of [0.8, 1, 2.5]) {
      await page.evaluate(
        (entry) => localStorage.setItem('gitabitan.settings', JSON.stringify(entry)),
        { version: 1, name: 'lyricsZoom', value },
      );
      for (const id of ['s0766', 's0860', 's0777', 's2074', 's1794']) {
        await openSong(page, id);
        const overflowing = await screen(page).evaluate((main) =>
          [
            ...main.querySelectorAll(
              '[data-testid=verse-page], [data-testid=verse] *, [role=tablist]',
            ),
          ]
            .filter(
              (box) =>
                box.scrollWidth > box.clientWidth + 1 ||
                box.getBoundingClientRect().right > innerWidth,
            )
            .map((box) => box.textContent),
        );
        expect(overflowing, `${id} at ${value}`).toEqual([]);
      }
    }
  });
}

test('every song renders its Lyrics and Details', async ({ page }) => {
  test.setTimeout(900_000);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  const { songs } = readCatalogue();
  await openSong(page, songs[0].id);

  const expected = songs.map(({ id, lyrics, category }) => ({
    id,
    letters: lyrics.replace(/\s/g, ''),
    category,
  }));
  const wrong = await page.evaluate(async (book) => {
    // Chromium ignores more than 200 changes of address in 10 s, and the address is not under test.
    history.replaceState = () => {};
    const find = (selector) => document.querySelector(selector);
    const textOf = (testId) => find(`[data-testid=${testId}]`)?.textContent.replace(/\s/g, '');
    async function press(element) {
      element.click();
      await new Promise((resolve) => setTimeout(resolve));
    }
    const [lyricsTab, detailsTab] =
      find('[role=tabpanel]').parentElement.querySelectorAll('[role=tab]');
    const faults = [];
    for (const { id, letters, category } of book) {
      if (textOf('verse') !== letters) faults.push(`${id} lyrics`);
      await press(detailsTab);
      if (textOf('detail-category') !== `Category${category.replace(/\s/g, '')}`)
        faults.push(`${id} details`);
      await press(find('[aria-label="Next song"]'));
      await press(lyricsTab);
    }
    return faults;
  }, expected);

  expect(songs).toHaveLength(2276);
  expect(wrong).toEqual([]);
  expect(errors).toEqual([]);
});
