import { expect, test } from '../support/fixtures';
import {
  createInvite,
  getInviteField,
  openJoinScreen,
  openMembers,
  openMemberSheet,
  revokeMember,
  submitInviteCode,
} from '../support/sharing';

const getButton = (scope, name) => scope.getByRole('button', { name });
const waitForHeading = (page, name) => expect(page.getByRole('heading', { name })).toBeVisible();
const waitForAlert = (page) => expect(page.getByRole('alert')).toBeVisible();

function inviteToDemo(demo, role, names) {
  const children = demo.children.filter(({ name }) => names.includes(name.split(' ')[0]));
  const childIds = children.map(({ id }) => id);
  return demo.owner.api.post('/invites', { circleId: demo.circleId, role, childIds });
}

test('join', async ({ backend, openDevice }) => {
  const { page, capture, goOffline } = await openDevice(await backend.createAccount());
  await openJoinScreen(page);
  await capture('people/join-empty');
  await submitInviteCode(page, 'M4TR');
  await waitForAlert(page);
  await capture('people/join-incomplete');
  await submitInviteCode(page, 'MWTW8XWM');
  await expect(page.getByText('This invite is no longer valid')).toBeVisible();
  await capture('people/join-invalid', { narrow: true });
  await goOffline();
  await submitInviteCode(page, 'M4TR8XWD');
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await capture('people/join-offline');
});

test('invite link', async ({ backend, openDevice }) => {
  const path = '/invite/M4TR8XWD';
  const signedOut = await openDevice(undefined, { path });
  await expect(signedOut.page.getByText('Your invite is waiting')).toBeVisible();
  await signedOut.capture('people/link-signed-out');
  const { page, capture } = await openDevice(await backend.createAccount(), { path });
  await expect(getInviteField(page)).toBeVisible();
  await capture('people/link');
});

test('new invite', async ({ demo, openDevice }) => {
  const { page, capture, goOffline, goOnline } = await openDevice(demo.owner);
  await openMembers(page);
  await getButton(page, 'Invite someone').click();
  await getButton(page, 'Create invite').click();
  await waitForAlert(page);
  await capture('people/invite-no-child');
  await page.getByRole('checkbox', { name: 'Leo' }).click();
  await page.getByRole('radio', { name: /^Helper/ }).click();
  await capture('people/invite-helper', { narrow: true });
  await page.getByRole('checkbox', { name: /^All children/ }).click();
  await goOffline();
  await getButton(page, 'Create invite').click();
  await waitForAlert(page);
  await capture('people/invite-offline');
  await goOnline();
  await page.getByRole('radio', { name: /^Parent/ }).click();
  await getButton(page, 'Create invite').click();
  await waitForHeading(page, 'Invite ready');
  await capture('people/invite-ready', { narrow: true });
});

test('members', async ({ demo, openDevice }) => {
  await inviteToDemo(demo, 'parent', ['Leo']);
  const { page, capture } = await openDevice(demo.owner);
  await openMembers(page);
  await waitForHeading(page, /^Little Oaks/);
  await capture('people/members', { narrow: true });
  await inviteToDemo(demo, 'helper', []);
  await getButton(page, /^Invite for Leo/).waitFor();
  await capture('people/members-invites');
  await getButton(page, /^Invite for Leo/).click();
  await expect(page.getByRole('img', { name: /^QR code/ })).toBeVisible();
  await capture('people/members-qr-code');
  await getButton(page.getByRole('dialog'), 'Cancel invite').click();
  await waitForHeading(page, 'Cancel this invite?');
  await capture('people/members-cancel');
});

test('member', async ({ demo, openDevice }) => {
  const { page, capture } = await openDevice(demo.owner);
  await openMembers(page);
  const sheet = await openMemberSheet(page, 'Priya');
  await capture('people/member');
  await getButton(sheet, 'Revoke access').click();
  await waitForHeading(page, 'Revoke access for Priya?');
  await capture('people/member-revoke');
  await getButton(page, 'Cancel').click();
  await getButton(sheet, /^Make co-owner/).click();
  await waitForHeading(page, 'Make Priya a co-owner?');
  await capture('people/member-promote');
  await getButton(page, 'Cancel').click();
  await getButton(sheet, /^Parent/).click();
  await capture('people/member-edit', { narrow: true });
});

test('members states', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount();
  await backend.createChild(owner);
  const device = await openDevice(owner);
  const { page, capture } = device;
  const release = await device.holdRequests('GET', /members$/);
  await openMembers(page);
  await capture('people/members-loading');
  const restore = await device.failRequests('GET', /invites$/, {
    status: 503,
    code: 'unavailable',
  });
  await getButton(page, 'Back').click();
  await release();
  await device.page.reload();
  await openMembers(page);
  await waitForHeading(page, 'That didn’t load');
  await capture('people/members-error');
  await restore();
  await getButton(page, 'Try again').click();
  await waitForHeading(page, 'Home · 1 person');
  await capture('people/members-alone');
  await device.goOffline();
  await expect(page.getByText('This list may be out of date')).toBeVisible();
  await openMemberSheet(page, 'Rosa');
  await capture('people/members-offline-last-owner');
});

test('own access', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount();
  const { id: circleId } = await owner.api.post('/circles', { name: 'Little Oaks' });
  const [leo, ...ownChildren] = await Promise.all(
    ['Leo Kim', 'Mila Okafor', 'Ada Okafor'].map((name) =>
      backend.createChild(owner, { name, circleId }),
    ),
  );
  const parent = await backend.createMember('parent', ownChildren, 'Priya');
  const { code } = await createInvite(owner, 'helper', [leo]);
  await parent.api.post('/invites/redeem', { code });
  const { page, capture } = await openDevice(parent);
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await openMembers(page);
  await waitForHeading(page, 'Your access');
  await capture('people/own-access', { narrow: true });
  await getButton(page, 'Leave this circle').click();
  await waitForHeading(page, 'Leave Little Oaks?');
  await capture('people/leave');
  await getButton(page, 'Cancel').click();
  await revokeMember(owner, circleId, parent);
  await waitForHeading(page, 'You no longer have access to this circle');
  await capture('people/no-access');
});

test('long names', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount({
    displayName: 'Maria del Rosario Fernández de la Fuente',
  });
  const { id: circleId } = await owner.api.post('/circles', {
    name: 'The Little Oaks and Acorns Home Daycare of Upper Marlborough',
  });
  const names = ['Wolfeschlegelsteinhausenbergerdorffjunio', 'Anna-Sophia Montgomery'];
  const children = await Promise.all(
    names.map((name) => backend.createChild(owner, { name, circleId })),
  );
  await backend.createMember('parent', children, 'Oluwafunmilayo Adeyemi-Featherstonehaugh');
  await createInvite(owner, 'parent', children);
  const { page, capture } = await openDevice(owner);
  await openMembers(page);
  await expect(getButton(page, 'Share')).toBeVisible();
  await capture('people/members-long', { narrow: true, height: 844 });
});
