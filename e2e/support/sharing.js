import { expect } from '@playwright/test';

export function createInvite(owner, role, children) {
  const childIds = children.map((child) => child.id);
  return owner.api.post('/invites', { circleId: children[0].circleId, role, childIds });
}

export function revokeMember(owner, circleId, member) {
  return owner.api.delete(`/circles/${circleId}/members/${member.user.id}`);
}

export function getInviteField(page) {
  return page.getByRole('textbox', { name: 'Invite code' });
}

/** From the welcome screen of a user without memberships. */
export async function openJoinScreen(page) {
  await page.getByRole('button', { name: /Enter invite code/ }).click();
  await expect(getInviteField(page)).toBeVisible();
}

export async function submitInviteCode(page, text) {
  await getInviteField(page).fill(text);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
}

/** Delivers a link to the running app. In a browser, expo-linking reads it on a message event. */
export function openLink(page, path) {
  return page.evaluate((url) => {
    history.replaceState(null, '', url);
    window.postMessage('link');
  }, path);
}

/** From Rooms, with one circle. */
export function openMembers(page) {
  return page.getByRole('button', { name: 'Members' }).click();
}

/** From Members. Returns the member's sheet, once it is open. */
export async function openMemberSheet(page, name) {
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  const sheet = page.getByRole('dialog', { name, exact: true });
  await expect(sheet).toBeVisible();
  return sheet;
}

export function confirmDialog(page, title, buttonLabel) {
  const dialog = page.getByRole('dialog', { name: title });
  return dialog.getByRole('button', { name: buttonLabel }).click();
}

/** Searches the bytes of everything that the app has stored: SQLite's files and preferences. */
export function isStoredOnDevice(page, text) {
  return page.evaluate(async (searchText) => {
    async function readFiles(directory) {
      const contents = [];
      for await (const handle of directory.values()) {
        if (handle.kind === 'directory') contents.push(...(await readFiles(handle)));
        else contents.push(await (await handle.getFile()).text());
      }
      return contents;
    }
    const contents = await readFiles(await navigator.storage.getDirectory());
    return [...contents, ...Object.values(localStorage)].some((item) => item.includes(searchText));
  }, text);
}
