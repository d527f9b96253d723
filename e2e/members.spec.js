import { expect, test as baseTest } from './support/fixtures';
import {
  confirmDialog,
  createInvite,
  isStoredOnDevice,
  openJoinScreen,
  openMembers,
  openMemberSheet,
  revokeMember,
  submitInviteCode,
} from './support/sharing';
import { getRows, getStatusCard, logWithTile, openTodayTab } from './support/today';

const REVOKED_MESSAGE = 'You no longer have access to this child';
const PRIVATE_TEXTS = ['Mila', 'sesame', 'Rolled over'];

const test = baseTest.extend({
  daycare: async ({ backend }, use) => {
    const owner = await backend.createAccount({ displayName: 'Rosa' });
    const mila = await backend.createChild(owner, { name: 'Mila', allergies: ['sesame'] });
    const leo = await backend.createChild(owner, { name: 'Leo', circleId: mila.circleId });
    const parent = await backend.createMember('parent', [mila], 'Priya');
    await backend.createEntry(owner, mila, { type: 'note', data: { text: 'Rolled over' } });
    await use({ owner, parent, mila, leo, circleId: mila.circleId });
  },
});

async function listStoredTexts(page) {
  const results = await Promise.all(PRIVATE_TEXTS.map((text) => isStoredOnDevice(page, text)));
  return PRIVATE_TEXTS.filter((_text, index) => results[index]);
}

async function openSyncedFeed(page) {
  await openTodayTab(page);
  await expect(page.getByText('Rolled over')).toBeVisible();
  expect(await listStoredTexts(page)).toEqual(PRIVATE_TEXTS);
}

async function expectRevocation(page) {
  await expect(page.getByText(REVOKED_MESSAGE).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByText(/Mila|Rolled over/)).toHaveCount(0);
  await expect(async () => expect(await listStoredTexts(page)).toEqual([])).toPass();
}

test("acceptance 5: a feed appears on the parent's open Feed within 5 seconds", async ({
  backend,
  daycare,
  openDevice,
}) => {
  const helperDevice = await openDevice(
    await backend.createMember('helper', [daycare.mila], 'Dana'),
  );
  await openTodayTab(helperDevice.page);
  const { page } = await openDevice(daycare.parent);
  await openSyncedFeed(page);

  await logWithTile(helperDevice.page, 'Feed');

  await expect(getRows(page, 'Bottle')).toContainText('Dana', { timeout: 5000 });
});

test('revocation reaches an open app and removes the child from it', async ({
  daycare,
  openDevice,
}) => {
  const { page } = await openDevice(daycare.parent);
  await openSyncedFeed(page);
  const ownerPage = (await openDevice(daycare.owner)).page;
  await openMembers(ownerPage);

  const sheet = await openMemberSheet(ownerPage, 'Priya');
  await sheet.getByRole('button', { name: 'Revoke access' }).click();
  await confirmDialog(ownerPage, 'Revoke access for Priya?', 'Revoke access');

  await expect(ownerPage.getByRole('heading', { name: 'Home · 1 person' })).toBeVisible();
  await expectRevocation(page);
});

test('revocation reaches a closed app when it next starts', async ({ daycare, openDevice }) => {
  const { page } = await openDevice(daycare.parent);
  await openSyncedFeed(page);
  await page.goto('about:blank');

  await revokeMember(daycare.owner, daycare.circleId, daycare.parent);
  await page.goto('/');

  await expectRevocation(page);
});

test("changing a member's role and children reaches their phone", async ({
  daycare,
  openDevice,
}) => {
  const memberPage = (await openDevice(daycare.parent)).page;
  await openTodayTab(memberPage);
  const { page } = await openDevice(daycare.owner);
  await openMembers(page);

  const sheet = await openMemberSheet(page, 'Priya');
  await sheet.getByRole('button', { name: /^Parent/ }).click();
  await sheet.getByRole('radio', { name: /^Helper/ }).click();
  await sheet.getByRole('checkbox', { name: 'Leo' }).click();
  await sheet.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Priya Mila and Leo Helper/ })).toBeVisible();
  await expect(memberPage.getByRole('button', { name: 'Quick-log' })).toBeVisible();
});

test('one of two roles can be removed', async ({ daycare, openDevice }) => {
  const { code } = await createInvite(daycare.owner, 'helper', [daycare.leo]);
  const { page } = await openDevice(daycare.owner);
  await openMembers(page);
  await daycare.parent.api.post('/invites/redeem', { code });
  await expect(page.getByRole('button', { name: /^Priya Leo · Parent: Mila/ })).toBeVisible();

  const sheet = await openMemberSheet(page, 'Priya');
  await sheet.getByRole('button', { name: /^Helper/ }).click();
  await sheet.getByRole('button', { name: 'Remove this role' }).click();
  await confirmDialog(page, 'Remove this role?', 'Remove this role');
  await expect(sheet.getByRole('button', { name: /^Parent Mila/ })).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: /^Priya Mila Parent/ })).toBeVisible();
});

test('an owner can leave after making someone a co-owner', async ({ daycare, openDevice }) => {
  const { page } = await openDevice(daycare.owner);
  await openMembers(page);
  const memberSheet = await openMemberSheet(page, 'Priya');
  await memberSheet.getByRole('button', { name: /^Make co-owner/ }).click();
  await confirmDialog(page, 'Make Priya a co-owner?', 'Make co-owner');
  await expect(memberSheet).toBeHidden();

  const ownSheet = await openMemberSheet(page, 'Rosa');
  await ownSheet.getByRole('button', { name: 'Leave this circle' }).click();
  await confirmDialog(page, 'Leave Home?', 'Leave');

  await expect(page.getByRole('heading', { name: 'Hello, Rosa' })).toBeVisible();
  expect((await daycare.parent.api.get('/circles')).circles).toMatchObject([{ role: 'owner' }]);
});

test('a parent sees only their own access, and can leave', async ({ daycare, openDevice }) => {
  const { page } = await openDevice(daycare.parent);
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await openMembers(page);
  await expect(page.getByRole('heading', { name: 'Your access' })).toBeVisible();
  await expect(page.getByText(/Leo|@example\.com/)).toHaveCount(0);

  await page.getByRole('button', { name: 'Leave this circle' }).click();
  await confirmDialog(page, 'Leave Home?', 'Leave');

  await expect(page.getByRole('heading', { name: 'Hello, Priya' })).toBeVisible();
  await expect(page.getByText(REVOKED_MESSAGE)).toHaveCount(0);
});

test('Members loads once the connection is back', async ({ daycare, openDevice }) => {
  const { page, goOffline, goOnline } = await openDevice(daycare.owner);
  await expect(page.getByRole('button', { name: 'Members' })).toBeVisible();
  await goOffline();
  await openMembers(page);
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();

  await goOnline();

  await expect(page.getByRole('heading', { name: 'Home · 2 people' })).toBeVisible();
});

test('a nanny works for two families, who see nothing of each other', async ({
  backend,
  openDevice,
}) => {
  const [priya, jonas, nanny] = await Promise.all(
    ['Priya', 'Jonas', 'Dana'].map((displayName) => backend.createAccount({ displayName })),
  );
  const mila = await backend.createChild(priya, { name: 'Mila' });
  const noah = await backend.createChild(jonas, { name: 'Noah' });
  const { page } = await openDevice(nanny);
  const priyaPage = (await openDevice(priya)).page;
  await openTodayTab(priyaPage);

  await openJoinScreen(page);
  await submitInviteCode(page, (await createInvite(jonas, 'helper', [noah])).code);
  await logWithTile(page, 'Feed');
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await openJoinScreen(page);
  await submitInviteCode(page, (await createInvite(priya, 'helper', [mila])).code);
  await expect(getStatusCard(page)).toBeVisible();
  await logWithTile(page, 'Diaper');

  await expect(getRows(priyaPage, 'Wet diaper')).toContainText('Dana');
  await expect(getRows(priyaPage, 'Bottle')).toHaveCount(0);
  for (const text of ['Noah', 'Jonas', noah.id]) {
    expect(await isStoredOnDevice(priyaPage, text), text).toBe(false);
  }
  const { entries } = await jonas.api.get(`/children/${noah.id}/entries`);
  expect(entries).toMatchObject([{ type: 'feed' }]);
});
