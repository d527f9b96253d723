import { expect } from '@playwright/test';

export async function requestCode(page, email) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
}

export function getCodeField(page) {
  return page.getByRole('textbox', { name: '6-digit code' });
}

/** Signs in from the first screen. A new user passes `displayName`, which the app asks for. */
export async function signInWithCode(page, backend, { email, displayName }) {
  await requestCode(page, email);
  await getCodeField(page).fill(await backend.getMailCode(email));
  if (!displayName) return;
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
}
