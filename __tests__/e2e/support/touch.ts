const STEPS = 12;

/** Moves real touch points, one `[from, to]` pair of `{ x, y }` for each finger. */
export async function touch(page, ...fingers) {
  const browser = await page.context().newCDPSession(page);
  const send = (type, progress) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      })),
    });
  await send('touchStart', 0);
  for (let step = 1; step <= STEPS; step++) {
    await send('touchMove', step / STEPS);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await browser.detach();
}

/** Two fingers either side of `centre`, moving from one distance apart to another. */
export function pinch(page, { x, y }, fromSpan, toSpan) {
  const finger = (side) => [fromSpan, toSpan].map((span) => ({ x: x + (side * span) / 2, y }));
  return touch(page, finger(-1), finger(1));
}
