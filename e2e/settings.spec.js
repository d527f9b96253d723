import { expect, test as baseTest } from './support/fixtures';
import { choosePreference, openNameSheet, openSettings, tapSettingsRow } from './support/settings';
import { signInWithCode } from './support/signIn';
import { getRows, logWithTile, openTodayTab } from './support/today';

const test = baseTest.extend({
  diary: async ({ backend }, use) => {
    const owner = await backend.createAccount({ displayName: 'Rosa' });
    await use({ owner, child: await backend.createChild(owner, { name: 'Mila' }) });
  },
});

async function typeNewName(page, name) {
  await openSettings(page);
  await openNameSheet(page);
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
}

async function logDiaperOffline(device) {
  await openTodayTab(device.page);
  await device.goOffline();
  await logWithTile(device.page, 'Diaper');
}

test("a new name shows on another member's phone", async ({ backend, diary, openDevice }) => {
  await backend.createEntry(diary.owner, diary.child, {
    type: 'diaper',
    data: { wet: true, dirty: false },
  });
  const parentDevice = await openDevice(
    await backend.createMember('parent', [diary.child], 'Priya'),
  );
  await openTodayTab(parentDevice.page);
  const { page } = await openDevice(diary.owner);

  await typeNewName(page, 'Auntie Ro');

  await expect(getRows(parentDevice.page, 'Wet diaper')).toContainText('Auntie Ro');
});

test('a name typed offline is kept, with the reason it was not saved', async ({
  diary,
  openDevice,
}) => {
  const device = await openDevice(diary.owner);
  await openSettings(device.page);
  await device.goOffline();

  await typeNewName(device.page, 'Auntie Ro');

  await expect(device.page.getByRole('alert')).toHaveText(/needs a connection/);
  await expect(device.page.getByRole('textbox', { name: 'Your name' })).toHaveValue('Auntie Ro');
});

test('the timeline follows the unit', async ({ backend, diary, openDevice }) => {
  const data = { kind: 'bottle', amountMl: 120 };
  await backend.createEntry(diary.owner, diary.child, { type: 'feed', data });
  const { page } = await openDevice(diary.owner);

  await choosePreference(page, 'Units', 'Fluid ounces');
  await openTodayTab(page);

  await expect(getRows(page, 'Bottle')).toContainText('4 oz');
});

test('the appearance overrides the phone and survives a restart', async ({ diary, openDevice }) => {
  const { page } = await openDevice(diary.owner, { colorScheme: 'light' });

  await choosePreference(page, 'Appearance', 'Dark');
  await page.reload();
  await openSettings(page);

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(248, 250, 252)',
  );
});

test('the server learns the chosen language', async ({ diary, openDevice }) => {
  const { page } = await openDevice(diary.owner);

  await choosePreference(page, 'Language', 'Deutsch');

  await expect.poll(async () => (await diary.owner.api.get('/me')).language).toBe('de');
});

test('a device signed out from another one is told that nothing is lost', async ({
  backend,
  diary,
  openDevice,
}) => {
  const tablet = await openDevice(await backend.createAccount({ email: diary.owner.user.email }));
  await openTodayTab(tablet.page);
  const { page } = await openDevice(diary.owner);

  await tapSettingsRow(page, 'Signed-in devices');
  await page.getByRole('button', { name: 'Sign out Unknown device' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(
    tablet.page.getByText(/You’ve been signed out.*is kept on this phone/),
  ).toBeVisible();
});

test('a device signed out from another one has no diary left', async ({
  backend,
  diary,
  openDevice,
}) => {
  const device = await openDevice(diary.owner);
  await openTodayTab(device.page);

  await diary.owner.api.post('/auth/sign-out');

  await expect(device.page.getByText('You’ve been signed out')).toBeVisible();
  await device.failRequests('GET', '/circles', { status: 503, code: 'unavailable' });
  await signInWithCode(device.page, backend, { email: diary.owner.user.email });
  await expect(device.page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(device.page.getByText(diary.child.name)).toBeHidden();
});

test('signing out ends the session on the server', async ({ diary, openDevice }) => {
  const { page } = await openDevice(diary.owner);

  await tapSettingsRow(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await expect.poll(() => diary.owner.api.get('/me').catch(({ status }) => status)).toBe(401);
});

test('signing out with an unsent entry asks first, and sends it at the next sign-in', async ({
  backend,
  diary,
  openDevice,
}) => {
  const device = await openDevice(diary.owner);
  const { page } = device;
  await logDiaperOffline(device);

  await tapSettingsRow(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change hasn’t reached the others yet');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
  await device.goOnline();
  await signInWithCode(page, backend, { email: diary.owner.user.email });

  const pullEntries = async () =>
    (await diary.owner.api.get(`/children/${diary.child.id}/entries`)).entries;
  await expect.poll(pullEntries).toHaveLength(1);
});

test('Settings leads to the unsent entries', async ({ diary, openDevice }) => {
  const device = await openDevice(diary.owner);
  await logDiaperOffline(device);

  await tapSettingsRow(device.page, '1 change not sent yet');

  await expect(device.page.getByRole('button', { name: 'Back' })).toBeVisible();
  await expect(device.page.getByText('Wet diaper').last()).toBeVisible();
});
