import { expect } from '@playwright/test';

export async function openSettings(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
}

/** Opens Settings and taps the row whose title is `title`. */
export async function tapSettingsRow(page, title) {
  await openSettings(page);
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/** From Settings, taps the card with the user's name and e-mail address. */
export function openNameSheet(page) {
  return page.getByRole('button', { name: /@example\.com$/ }).click();
}

export async function choosePreference(page, title, option) {
  await tapSettingsRow(page, title);
  await page.getByRole('radio', { name: option }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** From the Delete account screen, once its choices are made. */
export async function confirmDeletion(page) {
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete for good' }).click();
}

/** A `beforeLoad` for the system's answer about notifications: 'granted' or 'denied'. */
export function setNotificationPermission(permission) {
  return ({ page }) =>
    page.addInitScript(
      (value) => localStorage.setItem('preview.notificationPermission', value),
      permission,
    );
}

/** A `beforeLoad` that gives the device Chromium's virtual platform authenticator. */
export async function addVirtualAuthenticator({ cdpSession }) {
  await cdpSession.send('WebAuthn.enable');
  await cdpSession.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
