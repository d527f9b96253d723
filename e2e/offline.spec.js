import { test } from './support/diary';
import { expect } from './support/fixtures';
import { getRows, getStatusCard, listRowTexts, logWithTile, openTodayTab } from './support/today';

test('acceptance 7: three offline entries sync once, past a restart and a lost reply', async ({
  diary,
  backend,
  openDevice,
}) => {
  const { page, device, child, listEntries } = diary;
  const otherDevice = await openDevice(await backend.createMember('parent', [child], 'Priya'));
  await openTodayTab(otherDevice.page);
  const offlineChip = page.getByText('Offline – will sync').last();

  await device.goOffline();
  for (const title of ['Diaper', 'Feed', 'Mood']) await logWithTile(page, title);
  await expect(offlineChip).toBeVisible();
  await page.reload();
  await openTodayTab(page);
  await expect(getRows(page, '(Wet diaper|Bottle|Calm)')).toHaveCount(3);
  await device.dropNextReply('POST', '/entries');
  await device.goOnline();

  const otherRows = getRows(otherDevice.page, '(Wet diaper|Bottle|Calm)');
  await expect(otherRows).toHaveCount(3, { timeout: 30_000 });
  expect((await listRowTexts(otherRows)).join()).toMatch(/^Calm.*,Bottle.*,Wet diaper/);
  await expect(offlineChip).toBeHidden();
  expect(await listEntries()).toHaveLength(3);
});

test('an entry that the server keeps failing gets the retry mark, and is still sent', async ({
  diary,
}) => {
  test.setTimeout(150_000);
  const { page, device, listEntries } = diary;
  const restore = await device.failRequests('POST', '/entries', {
    status: 503,
    code: 'unavailable',
  });

  await logWithTile(page, 'Diaper');
  await expect(getRows(page, 'Wet diaper')).toContainText('Retrying', { timeout: 60_000 });
  await restore();

  await expect.poll(listEntries, { timeout: 70_000 }).toHaveLength(1);
  await expect(getRows(page, 'Wet diaper')).not.toContainText('Retrying');
});

test('a refused entry shows its reason and can be sent again', async ({ diary }) => {
  const { page, device, listEntries } = diary;
  const restore = await device.failRequests('POST', '/entries', {
    status: 422,
    code: 'time_out_of_range',
  });
  await logWithTile(page, 'Diaper');

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText(/^Not sent: That time is in the future/)).toBeVisible();
  await restore();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('All sent')).toBeVisible();
  expect(await listEntries()).toHaveLength(1);
});

test('with the socket down, polling still brings a new entry', async ({ diary, backend }) => {
  const { page, device, owner, child } = diary;
  await device.blockSocket();

  await backend.createEntry(owner, child, { type: 'mood', data: { level: 4 } });

  await expect(getRows(page, 'Happy')).toBeVisible({ timeout: 25_000 });
});

test('offline before its first sync, Today says that entries are missing', async ({
  backend,
  openDevice,
}) => {
  const owner = await backend.createAccount();
  await backend.createChild(owner);
  const device = await openDevice(owner, {
    beforeLoad: (newDevice) => newDevice.failRequests('GET', /^\/children\//),
  });
  await openTodayTab(device.page);

  await device.goOffline();

  await expect(device.page.getByText('Today’s entries aren’t here yet')).toBeVisible();
  await expect(getStatusCard(device.page)).toContainText('Not synced yet');
});
