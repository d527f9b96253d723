import { test } from './support/diary';
import { expect } from './support/fixtures';
import {
  getRows,
  getStatusCard,
  getTile,
  logWithTile,
  openChildSwitcher,
  openQuickLog,
  openTodayTab,
} from './support/today';

test("a helper ends someone else's sleep, and may then change only its end", async ({
  diary,
  backend,
  openDevice,
}) => {
  const { owner, child } = diary;
  await backend.createEntry(owner, child, { type: 'sleep', minutesAgo: 40 });
  const { page } = await openDevice(await backend.createMember('helper', [child], 'Dana'));
  await openTodayTab(page);

  await page.getByRole('button', { name: 'Woke up' }).click();
  await page.getByRole('button', { name: 'Change time' }).click();

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByLabel('Woke up', { exact: true })).toBeVisible();
  await expect(sheet.getByLabel('Fell asleep', { exact: true })).toHaveCount(0);
  await expect(getRows(diary.page, 'Slept 40')).toContainText('Rosa');
});

test('starting a sleep while one is open asks whether to end that one', async ({
  diary,
  backend,
}) => {
  const { page, owner, child } = diary;
  await backend.createEntry(owner, child, { type: 'sleep', minutesAgo: 10 });
  await expect(getStatusCard(page)).toContainText('Asleep 0:10');
  const sheet = await openQuickLog(page);

  await sheet.getByRole('button', { name: 'Start a new sleep' }).click();
  await page.getByRole('button', { name: 'End it and start a new one' }).click();

  await expect(getRows(page, 'Slept')).toHaveText(/^Slept 10\smin/);
  await expect(getRows(page, 'Sleeping')).toHaveText(/0\smin so far/);
});

test('"Still asleep?" takes the time that the child woke up', async ({ diary, backend }) => {
  const { page, owner, child } = diary;
  await backend.createEntry(owner, child, { type: 'sleep', minutesAgo: 17 * 60 });
  await expect(getStatusCard(page)).toContainText('Still asleep?');

  await page.getByRole('button', { name: 'Set end time' }).click();
  await page.getByLabel('Woke up', { exact: true }).fill('06:30');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(getStatusCard(page)).toContainText(/Awake.*since 6:30\sam/i);
});

test("a helper's earlier end stands when someone ends the sleep meanwhile", async ({
  backend,
  openDevice,
}) => {
  const owner = await backend.createAccount({ displayName: 'Rosa' });
  const child = await backend.createChild(owner);
  const sleep = await backend.createEntry(owner, child, { type: 'sleep', minutesAgo: 17 * 60 });
  const helper = await backend.createMember('helper', [child], 'Dana');
  const { page } = await openDevice(helper);
  await openTodayTab(page);
  await page.getByRole('button', { name: 'Set end time' }).click();
  await page.getByLabel('Woke up', { exact: true }).fill('06:30');
  await owner.api.post(`/entries/${sleep.id}/end`, { endedAt: new Date().toISOString() });
  // The open sheet hides the status card's role.
  await expect(page.getByLabel('Right now')).toContainText('Awake');

  await page.getByRole('button', { name: 'Done' }).click();

  await expect
    .poll(() => owner.api.get(`/children/${child.id}/entries`))
    .toMatchObject({ entries: [{ endedBy: helper.user.id }] });
  await expect(getStatusCard(page)).toContainText(/Awake.*since 6:30\sam/i);
});

test('a past sleep is logged with its start and end', async ({ diary }) => {
  const { page } = diary;
  await openQuickLog(page);

  await page.getByRole('button', { name: 'Add a past sleep' }).click();
  await page.getByLabel('Fell asleep', { exact: true }).fill('09:10');
  await page.getByLabel('Woke up', { exact: true }).fill('10:25');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getRows(page, 'Slept')).toContainText(/Slept 1\sh\s15\smin/);
});

test("a Start can't be moved before the last sleep's end", async ({ diary, backend }) => {
  const { page, owner, child } = diary;
  const endedAt = new Date(Date.now() - 10 * 60_000).toISOString();
  await backend.createEntry(owner, child, { type: 'sleep', minutesAgo: 60, endedAt });
  await expect(getStatusCard(page)).toContainText('Awake');
  const sheet = await openQuickLog(page);

  await sheet.getByRole('radio', { name: '30 minutes ago' }).click();
  await getTile(sheet, 'Sleep').click();

  await expect(page.getByText(/can.t start before the last one ended/)).toBeVisible();
  await expect(getStatusCard(page)).toContainText('Asleep 0:10');
});

test("one twin's sleep leaves the other's running", async ({ diary, backend }) => {
  const { page, owner, child } = diary;
  await backend.createEntry(owner, child, { type: 'sleep', minutesAgo: 20 });
  await backend.createChild(owner, { name: 'Nora', circleId: child.circleId });
  const switchChild = async (name) => {
    await openChildSwitcher(page);
    await page.getByRole('dialog').getByRole('button', { name }).click();
  };

  await switchChild('Nora');
  await logWithTile(page, 'Sleep');
  await expect(getStatusCard(page)).toContainText('Asleep 0:00');
  await logWithTile(page, 'Sleep');
  await expect(getStatusCard(page)).toContainText('Awake');
  await switchChild('Mila');

  await expect(getStatusCard(page)).toContainText('Asleep 0:20');
});
