import { expect } from '@playwright/test';

export function getStatusCard(page) {
  return page.getByRole('region', { name: 'Right now' });
}

/** Returns the timeline rows whose text starts with `title`. */
export function getRows(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}.*\\d:\\d\\d\\s[ap]m`, 'i') });
}

/** Opens the selected child's Today, or Feed for a parent. */
export async function openTodayTab(page) {
  await page.getByRole('tab', { name: /^(Today|Feed)$/ }).click();
  await expect(getStatusCard(page)).toBeVisible();
}

/** Taps the child's name at the top of Today. */
export function openChildSwitcher(page) {
  return page
    .getByRole('button')
    .filter({ has: page.getByRole('heading') })
    .click();
}

/** Returns the Quick-log sheet, once it is open. */
export async function openQuickLog(page) {
  await page.getByRole('button', { name: 'Quick-log' }).click();
  const sheet = page.getByRole('dialog', { name: /^Log for/ });
  await expect(sheet).toBeVisible();
  return sheet;
}

export function getTile(sheet, title) {
  return sheet.getByRole('button', { name: new RegExp(`^${title},`) });
}

/** The two taps: Quick-log, then the tile called `title`. */
export async function logWithTile(page, title) {
  const sheet = await openQuickLog(page);
  await getTile(sheet, title).click();
  await expect(sheet).toBeHidden();
}

/** Resolves to the texts of `rows` from top to bottom. The list recycles rows, in any DOM order. */
export function listRowTexts(rows) {
  return rows.evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((element) => element.textContent),
  );
}
