import { expect, test } from './support/fixtures';
import { addVirtualAuthenticator, openSettings, tapSettingsRow } from './support/settings';

const REFUSAL = { status: 400, code: 'passkey_invalid' };

/** Returns a page on the Passkeys screen, with one passkey registered. */
async function registerPasskey({ backend, openDevice }) {
  const owner = await backend.createAccount({ displayName: 'Rosa' });
  await backend.createChild(owner, { name: 'Mila' });
  const { page } = await openDevice(owner, { beforeLoad: addVirtualAuthenticator });
  await tapSettingsRow(page, 'Passkeys');
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText('Browser preview')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add a passkey' })).toHaveAttribute(
    'aria-busy',
    'false',
  );
  return page;
}

async function signOut(page) {
  await page.getByRole('button', { name: 'Back' }).click();
  await tapSettingsRow(page, 'Sign out');
}

test('a registered passkey signs in', async ({ backend, openDevice }) => {
  const page = await registerPasskey({ backend, openDevice });
  await signOut(page);

  await page.getByRole('button', { name: 'Use a passkey' }).click();

  await expect(page.getByRole('button', { name: /^Mila/ }).first()).toBeVisible();
});

test('a replayed response is refused', async ({ backend, openDevice }) => {
  const page = await registerPasskey({ backend, openDevice });
  await signOut(page);
  const firstResponse = page.waitForResponse(
    (response) => response.url().endsWith('/passkey/verify') && response.status() === 200,
  );
  await page.getByRole('button', { name: 'Use a passkey' }).click();
  const body = (await firstResponse).request().postDataJSON();

  await expect(backend.api.post('/auth/passkey/verify', body)).rejects.toMatchObject(REFUSAL);
});

test('a response from another origin is refused', async ({ backend, openDevice, server }) => {
  const page = await registerPasskey({ backend, openDevice });
  // Another port of localhost shares the relying party's id, so the authenticator signs for it.
  await page.goto(`http://localhost:${server.port}/health`);

  const credential = await page.evaluate(
    async (options) => {
      const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
      return (await navigator.credentials.get({ publicKey })).toJSON();
    },
    await backend.api.post('/auth/passkey/options'),
  );

  await expect(backend.api.post('/auth/passkey/verify', { credential })).rejects.toMatchObject(
    REFUSAL,
  );
});

test('a second passkey on the same device is explained', async ({ backend, openDevice }) => {
  const page = await registerPasskey({ backend, openDevice });

  await page.getByRole('button', { name: 'Add a passkey' }).click();

  await expect(page.getByRole('alert')).toHaveText(/already has a passkey/);
});

test('a removed passkey no longer signs in', async ({ backend, openDevice }) => {
  const page = await registerPasskey({ backend, openDevice });
  await page.getByRole('button', { name: 'Remove the passkey of Browser preview' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Sign in without a code' })).toBeVisible();
  await signOut(page);

  await page.getByRole('button', { name: 'Use a passkey' }).click();

  await expect(page.getByRole('alert')).toHaveText(/That passkey didn’t work/);
});

test('a device without passkeys is offered none', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount({ displayName: 'Rosa' });
  await backend.createChild(owner);
  const { page } = await openDevice(owner, {
    beforeLoad: (device) => device.page.addInitScript(() => delete window.PublicKeyCredential),
  });

  await openSettings(page);
  await expect(page.getByRole('button', { name: /^Passkeys/ })).toBeHidden();
  await tapSettingsRow(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Use a passkey' })).toBeHidden();
});
