import { expect, test } from '../support/fixtures';
import {
  addVirtualAuthenticator,
  openNameSheet,
  openSettings,
  setNotificationPermission,
  tapSettingsRow,
} from '../support/settings';
import { getCodeField, requestCode } from '../support/signIn';
import { logWithTile, openTodayTab } from '../support/today';

const LONG_NAME = 'Maximiliana Wolfeschlegelstein-Bergerdor';

const getButton = (page, name) => page.getByRole('button', { name });

async function createOwner(backend, displayName = 'Rosa') {
  const owner = await backend.createAccount({ displayName });
  await backend.createChild(owner, { name: 'Mila' });
  return owner;
}

test('sign-in', async ({ backend, openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await expect(getButton(page, 'Use a passkey')).toBeVisible();
  await device.capture('sign-in/email', { narrow: true });

  await getButton(page, 'Send me a code').click();
  await device.capture('sign-in/email-missing');

  const email = backend.createEmail();
  const restore = await device.failRequests('POST', '/auth/code', {
    status: 503,
    code: 'mail_unavailable',
  });
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Send me a code').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await device.capture('sign-in/mail-unavailable');
  await restore();

  const release = await device.holdRequests('POST', '/auth/code');
  await getButton(page, 'Try again').click();
  await device.capture('sign-in/sending');
  await release();
});

test('code and name', async ({ backend, openDevice }) => {
  const email = backend.createEmail();
  const device = await openDevice();
  const { page } = device;
  await requestCode(page, email);
  await getCodeField(page).fill('482');
  await device.capture('sign-in/code', { narrow: true });

  const code = await backend.getMailCode(email);
  await getCodeField(page).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await device.capture('sign-in/code-refused');

  await getCodeField(page).fill(code);
  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
  await device.capture('sign-in/name', { narrow: true });
});

test('expired session', async ({ backend, openDevice }) => {
  const owner = await createOwner(backend);
  await owner.api.post('/auth/sign-out');
  const device = await openDevice(owner);
  await expect(device.page.getByText('You’ve been signed out')).toBeVisible();
  await device.capture('sign-in/expired');
});

test('settings', async ({ backend, openDevice }) => {
  const owner = await createOwner(backend);
  await owner.api.patch('/me', { notifyPrefs: { feed: true, med: true, handoff: true } });
  const device = await openDevice(owner, { beforeLoad: setNotificationPermission('granted') });
  const { page } = device;
  await openSettings(page);
  await device.capture('settings/filled');

  await tapSettingsRow(page, 'Language');
  await device.capture('settings/language');
  await page.getByRole('radio', { name: 'Automatic' }).click();

  await openNameSheet(page);
  await page.getByRole('textbox', { name: 'Your name' }).fill(`${LONG_NAME}ff`);
  await getButton(page, 'Save').click();
  await device.capture('settings/name-too-long');
});

test('settings offline, with notifications denied', async ({ backend, openDevice }) => {
  const owner = await createOwner(backend, LONG_NAME);
  const device = await openDevice(owner, { beforeLoad: setNotificationPermission('denied') });
  await openTodayTab(device.page);
  await device.goOffline();
  await logWithTile(device.page, 'Diaper');
  await openSettings(device.page);
  await device.capture('settings/denied-and-unsent', { narrow: true, height: 1320 });

  await tapSettingsRow(device.page, 'Sign out');
  await device.capture('settings/sign-out-unsent', { narrow: true });
  await getButton(device.page, 'Stay signed in').click();

  await tapSettingsRow(device.page, 'Signed-in devices');
  await expect(getButton(device.page, 'Try again')).toBeVisible();
  await device.capture('settings/devices-offline');
});

test('passkeys', async ({ backend, openDevice }) => {
  const device = await openDevice(await createOwner(backend), {
    beforeLoad: addVirtualAuthenticator,
  });
  await tapSettingsRow(device.page, 'Passkeys');
  await expect(getButton(device.page, 'Add a passkey')).toBeVisible();
  await device.capture('settings/passkeys-empty');

  await getButton(device.page, 'Add a passkey').click();
  await expect(device.page.getByText('Browser preview')).toBeVisible();
  await device.capture('settings/passkeys', { narrow: true });
});

test('devices', async ({ backend, openDevice }) => {
  const { email } = (await createOwner(backend)).user;
  const signInOn = async (deviceName) => {
    await backend.api.post('/auth/code', { email });
    const code = await backend.getMailCode(email);
    return backend.api.post('/auth/verify', { email, code, deviceName });
  };
  await signInOn('Galaxy Tab S9');
  const device = await openDevice(await signInOn('iPhone 16'));
  const release = await device.holdRequests('GET', '/me/sessions');
  await tapSettingsRow(device.page, 'Signed-in devices');
  await device.capture('settings/devices-loading');

  await release();
  await expect(device.page.getByText('Galaxy Tab S9')).toBeVisible();
  await device.capture('settings/devices', { narrow: true });

  await getButton(device.page, 'Sign out Galaxy Tab S9').click();
  await device.capture('settings/devices-sign-out', { narrow: true });
});

test('deleting the account of a last owner', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.owner);
  const { page } = device;
  await tapSettingsRow(page, 'Delete account');
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await device.capture('settings/delete-owner', { narrow: true, height: 1240 });

  await page.getByRole('radio', { name: 'Delete this circle' }).click();
  await getButton(page, 'Delete my account').click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await device.capture('settings/delete-confirmation', { narrow: true });
});

test('deleting the account of a helper', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.helper);
  await tapSettingsRow(device.page, 'Delete account');
  await expect(getButton(device.page, 'Delete my account')).toBeEnabled();
  await device.capture('settings/delete-helper');
});
