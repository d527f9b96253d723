import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { getRows, openTodayTab } from '../support/today';

const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000;

test('shifts and handoffs', async ({ demo, openDevice }) => {
  const ownerDevice = await openDevice(demo.owner);
  const { page } = ownerDevice;
  await openTodayTab(page);
  await page.getByRole('button', { name: 'Hand off' }).click();
  await page.getByRole('textbox', { name: /next caregiver/ }).fill('Bottle in fridge');
  await expect(page.getByText(/\d+ entries/)).toBeVisible();
  await ownerDevice.capture('care/end-shift', { narrow: true });
  await page.getByRole('button', { name: 'Hand off' }).click();

  const helperDevice = await openDevice(demo.helper);
  await openTodayTab(helperDevice.page);
  await expect(helperDevice.page.getByRole('button', { name: 'Got it' }).first()).toBeVisible();
  await helperDevice.capture('care/pinned-note', { narrow: true });
  await getRows(helperDevice.page, 'Handoff').filter({ hasText: 'Rosa' }).click();
  await expect(helperDevice.page.getByText(/\d+ entries/)).toBeVisible();
  await helperDevice.capture('care/handoff', { narrow: true });
  await helperDevice.page.getByRole('button', { name: 'Back' }).click();
  await helperDevice.page.getByRole('button', { name: 'Start a shift' }).click();
  await helperDevice.capture('care/start-shift');
});

test('a note from home', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.parent);
  const { page } = device;
  await openTodayTab(page);
  await page.getByRole('button', { name: 'Leave a note from home' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Short night, a tooth is coming.');
  await page.getByRole('checkbox', { name: 'I gave a medicine' }).click();
  await page.getByRole('radio', { name: 'Paracetamol' }).click();
  await device.capture('care/new-home-note', { narrow: true });
  await page.getByRole('button', { name: 'Leave note' }).click();
  await getRows(page, 'Note from home').first().click();
  await device.capture('care/home-note');
});

test('a pile of notes, and a summary that has to wait', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount({ displayName: 'Rosa' });
  const child = await backend.createChild(owner);
  const parent = await backend.createMember('parent', [child], 'Priya');
  for (const text of ['Short night', 'New tooth', 'Early pick-up', 'Hat in the bag', 'No nap']) {
    await parent.api.post('/home-notes', { clientId: randomUUID(), childId: child.id, text });
  }
  const startedAt = new Date(Date.now() - THREE_DAYS_MS).toISOString();
  await owner.api.post('/shifts', { clientId: randomUUID(), childIds: [child.id], startedAt });
  const device = await openDevice(owner, {
    beforeLoad: (newDevice) => newDevice.holdRequests('GET', /^\/children\/.+\/entries/),
  });
  const { page } = device;
  await openTodayTab(page);
  await expect(page.getByRole('button', { name: 'Show 2 earlier notes' })).toBeVisible();
  await device.capture('care/pinned-notes');

  await page.getByRole('button', { name: 'Hand off' }).click();
  await device.goOffline();
  await expect(page.getByText('The summary appears')).toBeVisible();
  await device.capture('care/end-shift-offline', { narrow: true });
});
