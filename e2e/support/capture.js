import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const NARROW_VIEWPORT = { width: 320, height: 640 };
const SETTLE_INTERVAL_MS = 150;
const MAX_SETTLE_ATTEMPTS = 6;

/** Waits for two equal frames; a spinner never yields them, so the attempts are limited. */
async function takeSettledScreenshot(page) {
  let previous = null;
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const current = await page.screenshot({ animations: 'disabled' });
    if (previous?.equals(current)) break;
    previous = current;
  }
  return previous;
}

/** Saves the screen as `screenshots/<fileName>.png`. */
export async function saveScreenshot(page, fileName) {
  const filePath = path.join(OUTPUT_DIRECTORY, `${fileName}.png`);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await takeSettledScreenshot(page));
}

/**
 * Saves the screen as `screenshots/<name>-light.png` and `-dark.png`.
 *
 * @param {object} [options]
 * @param {boolean} [options.narrow] Also saves `-320.png`, on a phone 320 points wide.
 * @param {number} [options.height] A taller viewport, to show the whole of a screen that scrolls.
 */
export async function captureScreen(page, name, { narrow = false, height } = {}) {
  const viewport = page.viewportSize();
  if (height) await page.setViewportSize({ ...viewport, height });

  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
  }
  if (narrow) {
    await page.setViewportSize({ ...NARROW_VIEWPORT, ...(height && { height }) });
    await saveScreenshot(page, `${name}-${NARROW_VIEWPORT.width}`);
  }
  await page.setViewportSize(viewport);
}
