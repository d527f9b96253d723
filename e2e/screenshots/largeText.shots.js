import { saveScreenshot } from '../support/capture';
import { test } from '../support/fixtures';
import { runWalkthrough, WALKTHROUGHS } from '../support/walkthroughs';

const DEVICE_OPTIONS = { path: '/?fontScale=2', deviceScaleFactor: 1 };

/** Runs in the page. Returns how much of the visible screen's content is scrolled out of view. */
function measureOverflow() {
  const overflows = [...document.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

async function captureLargeText(page, name) {
  await saveScreenshot(page, `large-text/${name}`);
  const overflow = await page.evaluate(measureOverflow);
  if (overflow === 0) return;
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: viewport.height + overflow });
  await saveScreenshot(page, `large-text/${name}-whole`);
  await page.setViewportSize(viewport);
}

for (const [area, walkthrough] of Object.entries(WALKTHROUGHS)) {
  test(`${area} at 200% text size`, ({ backend, openDevice }) =>
    runWalkthrough(walkthrough, {
      backend,
      openDevice,
      deviceOptions: DEVICE_OPTIONS,
      inspectScreen: captureLargeText,
    }));
}
