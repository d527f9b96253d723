import { expect, test } from './support/fixtures';
import { choosePreference } from './support/settings';

test("the app follows the phone's language and leaves users' text alone", async ({
  backend,
  openDevice,
}) => {
  const owner = await backend.createAccount();
  const child = await backend.createChild(owner, { allergies: ['peanut'] });
  await backend.createEntry(owner, child, { type: 'diaper', data: { wet: true, dirty: false } });
  await backend.createEntry(owner, child, { type: 'note', data: { text: 'Rolled over' } });
  const { page } = await openDevice(owner, { locale: 'es-MX' });

  await page.getByRole('tab', { name: 'Hoy' }).click();

  await expect(page.getByText('Pañal con pipí')).toBeVisible();
  await expect(page.getByText('Alergia a peanut')).toBeVisible();
  await expect(page.getByText('Rolled over')).toBeVisible();
});

test('a language chosen in Settings outlasts a restart', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount();
  await backend.createChild(owner);
  const { page } = await openDevice(owner);

  await choosePreference(page, 'Language', 'Français');
  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Salles' })).toBeVisible();
});

test("the sign-in e-mail is in the app's language", async ({ backend, openDevice }) => {
  const email = backend.createEmail();
  const { page } = await openDevice(undefined, { locale: 'pt-BR' });

  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Receber um código' }).click();
  await expect(page.getByRole('heading', { name: 'Confira seu e-mail' })).toBeVisible();

  const { subject, code } = await backend.getMail(email);
  expect(subject).toBe(`${code} é o seu código do Bassinote`);
});

test("a deletion is confirmed with the language's own word", async ({ backend, openDevice }) => {
  const { page } = await openDevice(await backend.createAccount(), { locale: 'de-DE' });
  await page.getByRole('button', { name: 'Einstellungen' }).click();
  await page.getByRole('button', { name: /^Konto löschen/ }).click();
  await page.getByRole('button', { name: 'Mein Konto löschen' }).click();

  await page.getByRole('textbox', { name: 'Gib zur Bestätigung LÖSCHEN ein' }).fill('löschen');
  await page.getByRole('button', { name: 'Endgültig löschen' }).click();

  await expect(page.getByRole('button', { name: 'Code senden' })).toBeVisible();
});
