import { expect, test } from './support/fixtures';
import { getRows, logWithTile, openTodayTab } from './support/today';

/** Runs in the page. Records each vertical position at which an element of `selector` is drawn. */
function recordPositions(selector) {
  window.positions = new Set();
  requestAnimationFrame(function recordFrame() {
    const element = document.querySelector(selector);
    const top = element?.getBoundingClientRect().top;
    const isDrawn = element?.checkVisibility({ opacityProperty: true }) && top < innerHeight;
    if (isDrawn) window.positions.add(Math.round(top));
    requestAnimationFrame(recordFrame);
  });
}

for (const [name, selector] of [
  ['a sheet', '[role="dialog"]'],
  ['the toast', '[role="status"]:has(button)'],
]) {
  test(`with reduced motion, ${name} appears without sliding`, async ({ backend, openDevice }) => {
    const owner = await backend.createAccount();
    await backend.createChild(owner);
    const { page } = await openDevice(owner, { reducedMotion: 'reduce' });
    await openTodayTab(page);
    await page.evaluate(recordPositions, selector);

    await logWithTile(page, 'Diaper');
    await expect(getRows(page, 'Wet diaper')).toBeVisible();
    await page.getByRole('button', { name: 'Undo' }).click({ trial: true });

    expect(await page.evaluate(() => [...window.positions])).toHaveLength(1);
  });
}
