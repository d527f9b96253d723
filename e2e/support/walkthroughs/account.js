import { addVirtualAuthenticator, openNameSheet, openSettings, tapSettingsRow } from '../settings';
import { getInviteField, openJoinScreen, submitInviteCode } from '../sharing';
import { getCodeField, requestCode } from '../signIn';
import { createNursery, getButtonByPrefix, getDialog, inspectDialog, tapButton } from './steps';

export async function walkSignIn({ backend, openDevice, inspect }) {
  const email = backend.createEmail();
  const { page } = await openDevice();
  await inspect('sign-in', getButtonByPrefix(page, 'Use a passkey'));
  await requestCode(page, email);
  await getCodeField(page).fill('482');
  await inspect('code', getCodeField(page));

  await getCodeField(page).fill(await backend.getMailCode(email));
  const nameField = page.getByRole('textbox', { name: 'Your name' });
  await inspect('display-name', nameField);
  await nameField.fill('Rosa');
  await tapButton(page, 'Continue');
  await inspect('welcome', page.getByText('Hello, Rosa'));

  await openJoinScreen(page);
  await submitInviteCode(page, 'MWTW8XWM');
  await inspect('join', page.getByText('This invite is no longer valid'));
  await getInviteField(page).clear();
  await tapButton(page, 'Back');
  await tapButton(page, 'Add a child');
  await tapButton(page, 'Save');
  await inspect('new-child', page.getByRole('alert'));
}

export async function walkSettings({ backend, openDevice, inspect }) {
  const { owner, children } = await createNursery(backend);
  await backend.createMember('helper', [children.Mila], 'Dana');
  await backend.createAccount({ email: owner.user.email });
  const device = await openDevice(owner);
  const { page } = device;
  await addVirtualAuthenticator(device);
  await openSettings(page);
  await inspect('settings', page.getByRole('switch'));
  await openNameSheet(page);
  await inspectDialog(inspect, 'name', getDialog(page));
  await tapSettingsRow(page, 'Language');
  await inspectDialog(inspect, 'language', getDialog(page));

  await tapSettingsRow(page, 'Passkeys');
  await tapButton(page, 'Add a passkey');
  await inspect('passkeys', page.getByText('Browser preview'));
  await tapButton(page, 'Back');
  await tapSettingsRow(page, 'Signed-in devices');
  await inspect('devices', getButtonByPrefix(page, 'Sign out '));
  await tapButton(page, 'Back');

  await tapSettingsRow(page, 'Delete account');
  await page.getByRole('radio', { name: 'Delete this circle' }).click();
  await inspect('delete-account', getButtonByPrefix(page, 'Delete my account'));
  await tapButton(page, 'Delete my account');
  await inspect('typed-confirmation', getDialog(page));
}
