import { expect, test } from './support/fixtures';
import { getStatusCard, openQuickLog, openTodayTab } from './support/today';

test("Android's back button closes a sheet and keeps the screen", async ({
  backend,
  openDevice,
}) => {
  const owner = await backend.createAccount();
  await backend.createChild(owner);
  const { page } = await openDevice(owner);
  await openTodayTab(page);
  const sheet = await openQuickLog(page);

  await page.keyboard.press('Escape');

  await expect(sheet).toBeHidden();
  await expect(getStatusCard(page)).toBeVisible();
});
