import { expect, test as baseTest } from './support/fixtures';
import { confirmDeletion, tapSettingsRow } from './support/settings';
import { getRows, openTodayTab } from './support/today';

const test = baseTest.extend({
  circle: async ({ backend }, use) => {
    const owner = await backend.createAccount({ displayName: 'Rosa' });
    const child = await backend.createChild(owner, { name: 'Mila' });
    const helper = await backend.createMember('helper', [child], 'Dana');
    await backend.createEntry(helper, child, { type: 'diaper', data: { wet: true, dirty: false } });
    await use({ owner, helper });
  },
});

async function openDeletion(openDevice, account) {
  const device = await openDevice(account);
  await tapSettingsRow(device.page, 'Delete account');
  return device;
}

test('acceptance 11: a deleted helper is signed out, and is "Former caregiver" elsewhere', async ({
  circle,
  openDevice,
}) => {
  const ownerDevice = await openDevice(circle.owner);
  await openTodayTab(ownerDevice.page);
  await expect(getRows(ownerDevice.page, 'Wet diaper')).toContainText('Dana');
  const { page } = await openDeletion(openDevice, circle.helper);

  await confirmDeletion(page);

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(page.getByText('You’ve been signed out')).toBeHidden();
  await expect(getRows(ownerDevice.page, 'Wet diaper')).toContainText('Former caregiver');
  await expect(circle.helper.api.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('deletion stays disabled until DELETE is typed', async ({ circle, openDevice }) => {
  const { page } = await openDeletion(openDevice, circle.helper);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  const field = page.getByRole('textbox', { name: 'Type DELETE to confirm' });

  await field.fill('DELET');
  await expect(page.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
  await field.fill('DELETE ');
  await expect(page.getByRole('button', { name: 'Delete for good' })).toBeEnabled();
});

test('the last owner first chooses a new owner', async ({ circle, openDevice }) => {
  const { page } = await openDeletion(openDevice, circle.owner);
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await page.getByRole('radio', { name: 'Make Dana the owner' }).click();
  await confirmDeletion(page);

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  expect((await circle.helper.api.get('/circles')).circles).toMatchObject([{ role: 'owner' }]);
});

test('the last owner can export the diary and delete the circle', async ({
  circle,
  openDevice,
}) => {
  const device = await openDeletion(openDevice, circle.owner);
  const { page } = device;

  await page.getByRole('button', { name: 'Export Mila’s diary' }).click();
  await expect.poll(device.getShares).toMatchObject([{ kind: 'file', mimeType: 'text/csv' }]);
  await page.getByRole('radio', { name: 'Delete this circle' }).click();
  await confirmDeletion(page);

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  expect((await circle.helper.api.get('/circles')).children).toEqual([]);
});

test('a deletion that fails says so and leaves the user signed in', async ({
  circle,
  openDevice,
}) => {
  const device = await openDeletion(openDevice, circle.helper);
  await device.failRequests('DELETE', '/me', { status: 503, code: 'unavailable' });

  await confirmDeletion(device.page);

  await expect(device.page.getByRole('alert')).toHaveText(/Please try again/);
  await expect(device.page.getByRole('button', { name: 'Delete for good' })).toBeEnabled();
});
