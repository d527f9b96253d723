import { expect } from '@playwright/test';

import { changeProfile, createDaycare } from '../rooms';

const PROFILE = {
  allergies: ['Peanut', 'Egg'],
  safetyNotes: 'The auto-injector is in the front of her bag.',
  instructions: 'Naps at one, with the white noise on.',
  medications: [{ name: 'Paracetamol', defaultDose: '2.5 ml' }],
  contacts: [{ name: 'Priya', relation: 'Mother', phone: '555 0100' }],
};

/** A daycare whose first child, Mila, has a full profile. Resolves as `createDaycare` does. */
export async function createNursery(backend) {
  const daycare = await createDaycare(backend, { Nursery: ['Mila', 'Noah'], Playroom: [] });
  await changeProfile(daycare.owner, 'Mila', PROFILE);
  return daycare;
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name });
}

export function getDialog(page, name) {
  return page.getByRole('dialog', { name });
}

/** Returns the buttons whose name starts with `prefix`. */
export function getButtonByPrefix(scope, prefix) {
  return scope.getByRole('button', { name: new RegExp(`^${prefix}`) });
}

export function tapButton(scope, prefix) {
  return getButtonByPrefix(scope, prefix).first().click();
}

/** Inspects the sheet or dialog that the last step opened, then closes it with the back button. */
export async function inspectDialog(inspect, name, dialog) {
  await inspect(name, dialog);
  await dialog.page().keyboard.press('Escape');
  await expect(dialog).toBeHidden();
}
