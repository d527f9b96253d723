import { randomUUID } from 'node:crypto';

import { getButton } from '../rooms';
import { openMembers, revokeMember } from '../sharing';
import {
  getRows,
  getTile,
  logWithTile,
  openChildSwitcher,
  openQuickLog,
  openTodayTab,
} from '../today';
import {
  createNursery,
  getButtonByPrefix,
  getDialog,
  getHeading,
  inspectDialog,
  tapButton,
} from './steps';

const BOTTLE = { type: 'feed', data: { kind: 'bottle', amountMl: 120 }, minutesAgo: 95 };

export async function walkToday({ backend, openDevice, inspect }) {
  const { owner, children } = await createNursery(backend);
  await backend.createEntry(owner, children.Mila, BOTTLE);
  await backend.createEntry(owner, children.Mila, { type: 'sleep', minutesAgo: 42 });
  const device = await openDevice(owner);
  const { page } = device;
  await openTodayTab(page);
  await inspect('today', getButton(page, 'Woke up'));
  await tapButton(page, 'Today');
  await inspectDialog(inspect, 'day', getDialog(page));
  await openChildSwitcher(page);
  await inspectDialog(inspect, 'child-switcher', getDialog(page));

  await device.failRequests('POST', '/entries', { status: 422, code: 'time_out_of_range' });
  await logWithTile(page, 'Diaper');
  await inspect('toast', getButton(page, 'Review'));
  await device.goOffline();
  await inspect('offline', page.getByText('Offline – will sync'));
  await tapButton(page, 'Review');
  await inspect('unsent-writes', getButton(page, 'Back'));
}

export async function walkLogging({ backend, openDevice, inspect }) {
  const { owner } = await createNursery(backend);
  const { page } = await openDevice(owner);
  await openTodayTab(page);
  const sheet = await openQuickLog(page);
  await inspect('quick-log', sheet);
  await sheet.getByRole('radio', { name: 'Pick a time' }).click();
  await inspect('time-picker', sheet.getByLabel('Time', { exact: true }));
  await getTile(sheet, 'Med').click();
  await inspect('medicines', getButton(page, 'Something else'));
  await tapButton(page, 'Something else');
  await inspectDialog(inspect, 'new-medicine', page.getByRole('textbox').first());
  await logWithTile(page, 'Note');
  await inspectDialog(inspect, 'new-note', page.getByRole('textbox', { name: 'Note' }));

  for (const title of ['Feed', 'Diaper', 'Mood', 'Sleep']) {
    await logWithTile(page, title);
    await tapButton(page, 'Add detail');
    await inspectDialog(inspect, `${title.toLowerCase()}-detail`, getDialog(page));
  }
}

export async function walkShifts({ backend, openDevice, inspect }) {
  const { owner, children } = await createNursery(backend);
  const { page } = await openDevice(owner);
  await openTodayTab(page);
  await tapButton(page, 'Start a shift');
  await inspect('start-shift', getButton(page, 'Start my shift'));
  await tapButton(page, 'Start my shift');
  await getButton(page, 'Hand off').waitFor();
  await backend.createEntry(owner, children.Mila, { ...BOTTLE, minutesAgo: 0 });

  await tapButton(page, 'Hand off');
  await page.getByRole('textbox', { name: /next caregiver/ }).fill('Bottle in the fridge');
  await inspect('end-shift', page.getByText(/\d+ entr/));
  await tapButton(page, 'Hand off');
  await getRows(page, 'Handoff').click();
  await inspect('handoff', getHeading(page, 'During the shift'));
  await tapButton(page, 'Back');

  const parent = await backend.createMember('parent', [children.Mila], 'Priya');
  const homeNote = { clientId: randomUUID(), childId: children.Mila.id, text: 'Short night' };
  await parent.api.post('/home-notes', homeNote);
  await getButton(page, 'Got it').scrollIntoViewIfNeeded();
  await inspect('pinned-note', getButton(page, 'Got it'));
}

export async function walkFeed({ backend, openDevice, inspect }) {
  const { owner, circle, children } = await createNursery(backend);
  await backend.createEntry(owner, children.Mila, BOTTLE);
  const parent = await backend.createMember('parent', Object.values(children), 'Priya');
  const { page } = await openDevice(parent);
  await openTodayTab(page);
  await inspect('feed', getRows(page, 'Bottle'));
  await getRows(page, 'Bottle').click();
  await inspectDialog(inspect, 'read-only-entry', getDialog(page));

  await tapButton(page, 'Leave a note from home');
  await page.getByRole('textbox', { name: 'Note' }).fill('Short night, a tooth is coming.');
  await page.getByRole('checkbox', { name: 'I gave a medicine' }).click();
  await page.getByRole('radio', { name: 'Paracetamol' }).click();
  await inspect('new-home-note', getDialog(page));
  await tapButton(page, 'Leave note');
  await getRows(page, 'Note from home').click();
  await inspectDialog(inspect, 'home-note', getButtonByPrefix(page, 'Delete note'));

  await page.getByRole('tab', { name: 'Rooms' }).click();
  await openMembers(page);
  await inspect('own-access', getHeading(page, 'Your access'));
  await revokeMember(owner, circle.id, parent);
  await inspect('no-access', getHeading(page, 'You no longer have access to this circle'));
}
