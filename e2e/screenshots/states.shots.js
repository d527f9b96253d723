import { expect, test } from '../support/fixtures';
import { getButton, getTextField, openProfile, openProfileForm } from '../support/rooms';
import { revokeMember } from '../support/sharing';
import { getRows, logWithTile, openTodayTab } from '../support/today';

const INSTRUCTIONS =
  'Bed at 7:30 in the sleeping bag, after a 180 ml bottle. White noise on, and the door ajar.';

const holdChildRequests = (device) => device.holdRequests('GET', /^\/children\//);

/** A child without a name makes Rooms throw while it renders. */
async function removeChildNames(route) {
  const response = await route.fetch();
  const circleState = await response.json();
  const children = circleState.children.map((child) => ({ ...child, name: null }));
  await route.fulfill({ response, json: { ...circleState, children } });
}

test('the first start on a phone', async ({ backend, openDevice }) => {
  let release;
  const beforeLoad = async (newDevice) => {
    release = await newDevice.holdRequests('GET', '/circles');
  };
  const device = await openDevice(await backend.createAccount(), { beforeLoad });
  await expect(device.page.getByText('Opening your diary…')).toBeVisible();
  await device.capture('app/opening');

  await device.goOffline();
  await release();
  await expect(device.page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await device.capture('app/first-start-offline', { narrow: true });
});

test('the recovery screen', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount();
  await backend.createChild(owner);
  const beforeLoad = ({ page }) => page.route('**/circles', removeChildNames);
  const device = await openDevice(owner, { beforeLoad });
  await expect(getButton(device.page, 'Reopen Bassinote')).toBeVisible();
  await device.capture('app/recovery', { narrow: true });
});

test('a circle without children', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount();
  await owner.api.post('/circles', { name: 'Little Oaks' });
  const device = await openDevice(owner);
  await expect(device.page.getByText('No children here yet')).toBeVisible();
  await device.capture('rooms/empty');
  for (const name of ['Today', 'Patterns']) {
    await device.page.getByRole('tab', { name }).click();
    await device.capture(`${name.toLowerCase()}/no-child`);
  }
});

test('a new diary, for each role', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount();
  const child = await backend.createChild(owner, {
    allergies: ['Peanut'],
    instructions: INSTRUCTIONS,
  });
  const accountsByShotName = {
    'today/new-owner': owner,
    'today/new-helper': await backend.createMember('helper', [child]),
    'feed/empty': await backend.createMember('parent', [child]),
  };
  for (const [shotName, account] of Object.entries(accountsByShotName)) {
    const device = await openDevice(account);
    await openTodayTab(device.page);
    await expect(device.page.getByText('Nothing logged yet today')).toBeVisible();
    await device.capture(shotName, { narrow: true });
  }
});

test('a diary that has not reached the phone', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount();
  await backend.createChild(owner);
  const device = await openDevice(owner, { beforeLoad: holdChildRequests });
  const { page } = device;
  await expect(page.getByText('Not synced yet')).toBeVisible();
  await device.capture('rooms/loading');
  await openProfile(page, 'Mila');
  await page.getByRole('button', { name: /^Report/ }).click();
  await device.capture('report/loading');

  await device.goOffline();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await device.capture('report/offline');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await device.capture('today/first-sync-offline');
});

test('an entry that keeps failing, until it is sent', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount();
  await backend.createChild(owner);
  const device = await openDevice(owner);
  const { page } = device;
  await openTodayTab(page);
  const restore = await device.failRequests('POST', '/entries');
  await logWithTile(page, 'Diaper');
  await expect(getRows(page, 'Wet diaper')).toContainText('Retrying', { timeout: 60_000 });
  await device.capture('today/retrying', { narrow: true });
  await getRows(page, 'Wet diaper').click();
  await device.capture('log/detail-retrying');
  await getButton(page, 'Done').click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^1 / }).click();
  await device.capture('unsent/retrying');
  await restore();
  await expect(page.getByText('All sent')).toBeVisible({ timeout: 60_000 });
  await device.capture('unsent/empty');
});

test('a profile edited offline, and then out of reach', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount();
  const child = await backend.createChild(owner);
  const parent = await backend.createMember('parent', [child]);
  const device = await openDevice(parent);
  const { page } = device;
  await openProfileForm(page, 'Mila');
  await getTextField(page, 'Instructions').fill(INSTRUCTIONS);
  await device.goOffline();
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^This needs a connection/)).toBeVisible();
  await device.capture('child/form-offline');

  await revokeMember(owner, child.circleId, parent);
  await device.goOnline();
  await expect(getButton(page, 'Back to Rooms')).toBeVisible();
  await device.capture('child/no-access');
  await getButton(page, 'Back to Rooms').click();
  await device.capture('rooms/no-access');
});
