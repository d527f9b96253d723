import { expect, test as baseTest } from './support/fixtures';
import {
  confirmDialog,
  createInvite,
  getInviteField,
  openJoinScreen,
  openLink,
  openMembers,
  submitInviteCode,
} from './support/sharing';
import { signInWithCode } from './support/signIn';
import { getStatusCard } from './support/today';

const INVALID_MESSAGE = 'This invite is no longer valid';

const test = baseTest.extend({
  owner: async ({ backend }, use) => use(await backend.createAccount()),
  guest: async ({ backend }, use) => use(await backend.createAccount({ displayName: 'Priya' })),
  child: async ({ backend, owner }, use) => use(await backend.createChild(owner)),
  invite: async ({ owner, child }, use) => use(await createInvite(owner, 'parent', [child])),
});

function formatCode({ code }) {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

async function openInviteForm(page) {
  await openMembers(page);
  await page.getByRole('button', { name: 'Invite someone' }).click();
}

test('acceptance 4: an invited parent sees the Feed of that child only, without Quick-log', async ({
  backend,
  owner,
  child,
  guest,
  openDevice,
}) => {
  await backend.createChild(owner, { name: 'Leo', circleId: child.circleId });
  const ownerDevice = await openDevice(owner);
  await openInviteForm(ownerDevice.page);
  await ownerDevice.page.getByRole('radio', { name: /^Parent/ }).click();
  await ownerDevice.page.getByRole('checkbox', { name: 'Mila' }).click();
  await ownerDevice.page.getByRole('button', { name: 'Create invite' }).click();
  await expect(ownerDevice.page.getByRole('img', { name: 'QR code of this invite' })).toBeVisible();
  await ownerDevice.page.getByRole('button', { name: 'Copy' }).click();
  await expect(ownerDevice.page.getByText('Code copied')).toBeVisible();

  const { page } = await openDevice(guest);
  await openJoinScreen(page);
  await submitInviteCode(page, (await ownerDevice.readClipboard()).toLowerCase());

  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
  await expect(getStatusCard(page)).toBeVisible();
  await expect(page.getByText('Mila').filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Quick-log' })).toHaveCount(0);
  await expect(page.getByText('Leo')).toHaveCount(0);
});

test('acceptance 10: an invite older than 7 days is no longer valid', async ({
  backend,
  invite,
  guest,
  openDevice,
}) => {
  await backend.api.post('/dev/invites/backdate', { code: invite.code, days: 8 });
  const { page } = await openDevice(guest);

  await openJoinScreen(page);
  await submitInviteCode(page, invite.code);

  await expect(page.getByRole('alert')).toContainText(INVALID_MESSAGE);
});

test('a cancelled invite is no longer valid', async ({ owner, invite, guest, openDevice }) => {
  const { page } = await openDevice(owner);
  await openMembers(page);

  await page.getByRole('button', { name: 'Cancel invite' }).click();
  await confirmDialog(page, 'Cancel this invite?', 'Cancel invite');

  await expect(page.getByText(formatCode(invite))).toHaveCount(0);
  await expect(guest.api.post('/invites/redeem', { code: invite.code })).rejects.toMatchObject({
    code: 'invite_invalid',
  });
});

test('the shared message can be pasted whole', async ({ owner, invite, guest, openDevice }) => {
  const ownerDevice = await openDevice(owner);
  await openMembers(ownerDevice.page);
  await ownerDevice.page.getByRole('button', { name: 'Share' }).click();
  await expect.poll(ownerDevice.getShares).toHaveLength(1);
  const [{ message }] = await ownerDevice.getShares();
  const { page } = await openDevice(guest);
  await openJoinScreen(page);

  await page.evaluate((text) => navigator.clipboard.writeText(text), message);
  await page.getByRole('button', { name: 'Paste' }).click();

  expect(message).toContain(`bassinote://invite/${invite.code}`);
  await expect(getInviteField(page)).toHaveValue(formatCode(invite));
});

test('a link fills in the code after a first sign-in', async ({ backend, invite, openDevice }) => {
  const { page } = await openDevice(undefined, { path: `/invite/${invite.code}` });
  await expect(page.getByText('Your invite is waiting')).toBeVisible();

  await signInWithCode(page, backend, { email: backend.createEmail(), displayName: 'Priya' });

  await expect(getInviteField(page)).toHaveValue(formatCode(invite));
  await page.getByRole('button', { name: 'Join' }).click();
  await expect(getStatusCard(page)).toBeVisible();
});

test('a link that starts the app fills in the code', async ({ invite, guest, openDevice }) => {
  const { page } = await openDevice(guest, { path: `/invite/${invite.code}` });

  await expect(getInviteField(page)).toHaveValue(formatCode(invite));
});

test('a link replaces the code in the running app', async ({ invite, guest, openDevice }) => {
  const { page } = await openDevice(guest);
  await openJoinScreen(page);
  await getInviteField(page).fill('AB');

  await openLink(page, `/invite/${invite.code}`);

  await expect(getInviteField(page)).toHaveValue(formatCode(invite));
});

test('joining offline says so and keeps the code', async ({ invite, guest, openDevice }) => {
  const { page, goOffline, goOnline } = await openDevice(guest);
  await openJoinScreen(page);
  await goOffline();

  await submitInviteCode(page, invite.code);

  await expect(page.getByRole('alert')).toContainText('This needs a connection');
  await goOnline();
  await page.getByRole('button', { name: 'Join' }).click();
  await expect(getStatusCard(page)).toBeVisible();
});

test('inviting offline says so and keeps the choices', async ({ owner, child, openDevice }) => {
  const { page, goOffline, goOnline } = await openDevice(owner);
  await openInviteForm(page);
  await page.getByRole('radio', { name: /^Helper/ }).click();
  await goOffline();

  await page.getByRole('button', { name: 'Create invite' }).click();

  await expect(page.getByRole('alert')).toContainText('This needs a connection');
  await goOnline();
  await page.getByRole('button', { name: 'Create invite' }).click();
  await expect(
    page.getByRole('heading', { name: `Invite for ${child.name}’s helper` }),
  ).toBeVisible();
});

test('a helper invite covers all children only by choice', async ({ owner, child, openDevice }) => {
  const { page } = await openDevice(owner);
  await openInviteForm(page);
  await page.getByRole('radio', { name: /^Helper/ }).click();
  await page.getByRole('checkbox', { name: 'Mila', checked: true }).click();

  await page.getByRole('button', { name: 'Create invite' }).click();
  await expect(page.getByRole('alert')).toContainText('Choose at least one child.');
  await page.getByRole('checkbox', { name: /^All children/ }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.getByRole('button', { name: 'Create invite' }).click();

  await expect(page.getByRole('heading', { name: 'Invite ready' })).toBeVisible();
  expect(await owner.api.get(`/circles/${child.circleId}/invites`)).toMatchObject([
    { role: 'helper', childIds: [] },
  ]);
});
