import { expect, test } from './support/fixtures';
import { getCodeField, requestCode, signInWithCode } from './support/signIn';

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

test('a new user signs in with a code, gives a name and stays signed in', async ({
  backend,
  openDevice,
}) => {
  const { page } = await openDevice();

  await signInWithCode(page, backend, { email: backend.createEmail(), displayName: 'Rosa' });

  await expect(page.getByText('Hello, Rosa')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Hello, Rosa')).toBeVisible();
});

test('an address with capitals and spaces reaches the same account', async ({
  backend,
  openDevice,
}) => {
  const { user } = await backend.createAccount({ displayName: 'Dana' });
  const { page } = await openDevice();

  await requestCode(page, ` ${user.email.toUpperCase()} `);
  await getCodeField(page).pressSequentially(await backend.getMailCode(user.email));

  await expect(page.getByText('Hello, Dana')).toBeVisible();
});

test('an address that the server refuses gets its error at the field', async ({ openDevice }) => {
  const { page } = await openDevice();

  await page.getByRole('textbox', { name: 'E-mail' }).fill('rosa..lee@example.com');
  await page.getByRole('button', { name: 'Send me a code' }).click();

  await expect(page.getByRole('alert')).toHaveText(/That doesn’t look like an e-mail address/);
});

test('a wrong code is refused and cleared, and the right one then works', async ({
  backend,
  openDevice,
}) => {
  const email = backend.createEmail();
  const { page } = await openDevice();
  await requestCode(page, email);
  const code = await backend.getMailCode(email);

  await getCodeField(page).fill(getWrongCode(code));
  await expect(page.getByRole('alert')).toHaveText(/That code didn't work/);
  await expect(getCodeField(page)).toHaveValue('');
  await getCodeField(page).fill(code);

  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
});

test('a slow server shows progress, times out and lets the user retry', async ({
  backend,
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  const release = await device.holdRequests('POST', '/auth/code');

  await page.getByRole('textbox', { name: 'E-mail' }).fill(backend.createEmail());
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('button', { name: 'Sending…' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText(/That took too long/, { timeout: 25_000 });
  await release();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getCodeField(page)).toBeVisible();
});

test('a code typed offline is kept for the retry', async ({ backend, openDevice }) => {
  const email = backend.createEmail();
  const device = await openDevice();
  const { page } = device;
  await requestCode(page, email);
  await device.goOffline();

  await getCodeField(page).fill(await backend.getMailCode(email));
  await expect(page.getByRole('alert')).toHaveText(/needs a connection/);
  await device.goOnline();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
});

test('a new code can be requested once the countdown has ended', async ({
  backend,
  openDevice,
}) => {
  const email = backend.createEmail();
  const { page } = await openDevice(undefined, {
    beforeLoad: (device) => device.page.clock.install(),
  });
  await requestCode(page, email);
  await expect(page.getByText(/^Send a new code in \d+ s/)).toBeVisible();

  await page.clock.fastForward(30_000);
  await page.getByRole('button', { name: 'Send a new code', exact: true }).click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await getCodeField(page).fill(await backend.getMailCode(email));

  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
});

test('changing the address goes back with the address filled in', async ({
  backend,
  openDevice,
}) => {
  const email = backend.createEmail();
  const { page } = await openDevice();
  await requestCode(page, email);

  await page.getByRole('button', { name: 'Change address' }).click();

  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(email);
});
