import { auditScreen, injectAxe } from './support/axe';
import { expect, test } from './support/fixtures';
import { openQuickLog, openTodayTab } from './support/today';
import { runWalkthrough, WALKTHROUGHS } from './support/walkthroughs';

for (const [area, walkthrough] of Object.entries(WALKTHROUGHS)) {
  test(`the ${area} screens pass the accessibility audit`, async ({ backend, openDevice }) => {
    test.slow();
    await runWalkthrough(walkthrough, {
      backend,
      openDevice,
      deviceOptions: { beforeLoad: injectAxe },
      async inspectScreen(page, name) {
        expect.soft(await auditScreen(page), name).toEqual({ violations: [], faultyControls: [] });
      },
    });
  });
}

test('an open sheet hides the screen behind it from screen readers', async ({
  backend,
  openDevice,
}) => {
  const owner = await backend.createAccount();
  await backend.createChild(owner);
  const { page } = await openDevice(owner);
  await openTodayTab(page);

  await openQuickLog(page);
  await expect(page.getByRole('tab')).toHaveCount(0);

  await page.keyboard.press('Escape');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});
