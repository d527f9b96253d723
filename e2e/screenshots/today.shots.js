import { expect, test } from '../support/fixtures';
import {
  getRows,
  getStatusCard,
  getTile,
  logWithTile,
  openChildSwitcher,
  openQuickLog,
  openTodayTab,
} from '../support/today';

const LONG_NAME = 'Maximiliana-Wilhelmina Featherstonehaugh';

async function openToday(openDevice, account, options) {
  const device = await openDevice(account, options);
  await openTodayTab(device.page);
  return device;
}

test('a filled day', async ({ demo, openDevice }) => {
  const device = await openToday(openDevice, demo.owner);
  const { page } = device;
  await expect(getRows(page, 'Bottle').first()).toBeVisible();
  await device.capture('today/filled', { narrow: true });

  await device.drag(getRows(page, 'Bottle').first(), { dx: -180, dy: 0 });
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
  await device.capture('today/swiped');
  await page.getByRole('button', { name: 'Delete' }).click();
  await device.capture('today/delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Previous day' }).click();
  await device.capture('today/earlier-day');
  await page.getByRole('button', { name: /^Yesterday/ }).click();
  await device.capture('today/day-sheet');
  await page.getByRole('button', { name: 'Back to today' }).click();
  await openChildSwitcher(page);
  await device.capture('today/switcher');
});

test('logging', async ({ demo, openDevice }) => {
  const device = await openToday(openDevice, demo.owner);
  const { page } = device;
  await expect(getStatusCard(page)).toContainText('Asleep');
  const sheet = await openQuickLog(page);
  await device.capture('log/quick-log', { narrow: true });
  await sheet.getByRole('radio', { name: 'Pick a time' }).click();
  await sheet.getByLabel('Time', { exact: true }).fill('23:00');
  await device.capture('log/time-picker');
  await sheet.getByRole('radio', { name: 'Now' }).click();
  await getTile(sheet, 'Med').click();
  await device.capture('log/medicine', { narrow: true });
  await page.getByRole('button', { name: 'Something else' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await device.capture('log/medicine-typed');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });

  await logWithTile(page, 'Note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Rolled over. '.repeat(80));
  await device.capture('log/note-too-long');
  await page.getByRole('textbox', { name: 'Note' }).fill('Rolled over for the first time!');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getRows(page, 'Note')).toBeVisible();
});

test('logging for several children', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.owner);
  const { page } = device;
  await page.getByRole('button', { name: 'Log for several' }).click();
  await page.getByRole('button', { name: 'Select all in Nursery' }).click();
  await page.getByRole('button', { name: /^Log for \d children/ }).click();
  await expect(getTile(page.getByRole('dialog'), 'Diaper')).toBeVisible();
  await device.capture('log/several', { narrow: true });
});

test('an entry that is deleted during its edit', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount({ displayName: 'Rosa' });
  const child = await backend.createChild(owner);
  const entry = await backend.createEntry(owner, child, { type: 'note', data: { text: 'Rolled' } });
  const device = await openToday(openDevice, owner);
  await getRows(device.page, 'Note').click();
  await device.page.getByRole('textbox', { name: 'Note' }).fill('Rolled over twice');
  await owner.api.delete(`/entries/${entry.id}`);
  await expect(device.page.getByText(/^Someone has just deleted/)).toBeVisible();
  await device.capture('log/deleted');
});

for (const title of ['Feed', 'Diaper', 'Mood', 'Sleep']) {
  test(`${title} detail`, async ({ demo, openDevice }) => {
    const device = await openToday(openDevice, demo.owner);
    await expect(getStatusCard(device.page)).toContainText('Asleep');
    await logWithTile(device.page, title);
    await device.page.getByRole('button', { name: /^(Add detail|Change time)$/ }).click();
    if (title === 'Feed') await device.page.getByRole('radio', { name: '120 ml' }).click();
    await device.capture(`log/detail-${title.toLowerCase()}`, { narrow: true });
  });
}

test('offline, with the toast', async ({ demo, openDevice }) => {
  const device = await openToday(openDevice, demo.owner);
  await expect(getRows(device.page, 'Bottle').first()).toBeVisible();
  await device.goOffline();
  await logWithTile(device.page, 'Diaper');
  await expect(device.page.getByText('Offline – will sync').last()).toBeVisible();
  await device.capture('today/offline-toast', { narrow: true });
});

test('the feed of a parent', async ({ demo, openDevice }) => {
  const device = await openToday(openDevice, demo.parent);
  await expect(getRows(device.page, 'Bottle').first()).toBeVisible();
  await device.capture('feed/filled', { narrow: true });
  await getRows(device.page, 'Bottle').first().click();
  await device.capture('feed/entry');
});

test('loading, empty, a refused entry and lost access', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount({ displayName: 'Rosa' });
  const child = await backend.createChild(owner, { name: 'Noah Berg' });
  const helper = await backend.createMember('helper', [child], 'Dana');
  let release;
  const beforeLoad = async (device) => {
    release = await device.holdRequests('GET', /^\/children\//);
  };
  const device = await openToday(openDevice, helper, { beforeLoad });
  const { page } = device;
  await device.capture('today/loading');
  await release();
  await expect(page.getByText('Nothing logged yet today')).toBeVisible();
  await device.capture('today/empty');

  await device.failRequests('POST', '/entries', { status: 422, code: 'time_out_of_range' });
  await logWithTile(page, 'Diaper');
  await expect(page.getByRole('button', { name: 'Review' })).toBeVisible();
  await device.capture('today/rejected');
  await page.getByRole('button', { name: 'Review' }).click();
  await device.capture('unsent/rejected', { narrow: true });
  await page.getByRole('button', { name: 'Back' }).click();

  await owner.api.delete(`/circles/${child.circleId}/members/${helper.user.id}`);
  await expect(page.getByText('You no longer have access to this child').last()).toBeVisible();
  await device.capture('today/no-access');
});

test('a stale sleep and the longest texts', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount({ displayName: LONG_NAME });
  const child = await backend.createChild(owner, {
    name: LONG_NAME,
    allergies: ['Peanuts and all tree nuts', 'Cow’s milk protein', 'Egg', 'Amoxicillin', 'Sesame'],
    safetyNotes: 'The auto-injector is in the front pocket of the green bag. '.repeat(6),
  });
  await backend.createEntry(owner, child, { type: 'sleep', data: {}, minutesAgo: 17 * 60 });
  await backend.createEntry(owner, child, {
    type: 'note',
    data: { text: 'So curious. '.repeat(80) },
  });
  const device = await openToday(openDevice, owner);
  await expect(getStatusCard(device.page)).toContainText('Still asleep?');
  await device.capture('today/longest', { narrow: true });
  await device.page.getByRole('button', { name: 'Set end time' }).click();
  await device.capture('log/still-asleep');
  await device.page.getByRole('button', { name: 'Done' }).click();
  await openQuickLog(device.page);
  await device.capture('log/quick-log-longest', { narrow: true });
});
