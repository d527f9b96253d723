import { test } from './support/diary';
import { expect } from './support/fixtures';
import {
  getRows,
  getStatusCard,
  getTile,
  logWithTile,
  openQuickLog,
  openTodayTab,
} from './support/today';

const getMinutesAgo = (instant) => Math.round((Date.now() - Date.parse(instant)) / 60_000);

test('acceptance 2: one tap on Diaper logs it with the time and the author', async ({
  diary,
  timeZone,
}) => {
  const { page, listEntries } = diary;

  await logWithTile(page, 'Diaper');

  await expect(getStatusCard(page)).toContainText(/Diaper0\smin ago/);
  await expect.poll(listEntries).toHaveLength(1);
  const [{ occurredAt }] = await listEntries();
  const time = new Date(occurredAt).toLocaleTimeString('en-US', { timeZone, timeStyle: 'short' });
  expect(getMinutesAgo(occurredAt)).toBe(0);
  await expect(getRows(page, 'Wet diaper')).toContainText(time.slice(0, -3));
  await expect(getRows(page, 'Wet diaper')).toContainText('Rosa');
});

test('acceptance 3: two taps on Sleep, two minutes apart, make one sleep of 2 min', async ({
  diary,
}) => {
  test.setTimeout(240_000);
  const { page } = diary;

  await logWithTile(page, 'Sleep');
  await expect(getStatusCard(page)).toContainText('Asleep 0:00');
  await expect(getStatusCard(page)).toContainText('Asleep 0:02', { timeout: 150_000 });
  await logWithTile(page, 'Sleep');

  await expect(getStatusCard(page)).toContainText('Awake 0:00');
  await expect(getRows(page, 'Sle')).toHaveText([/^Slept 2\smin/]);
});

test('acceptance 6: the picker refuses 25 hours ago and an hour ahead', async ({ diary }) => {
  const { page, listEntries } = diary;
  await logWithTile(page, 'Note');
  const sheet = page.getByRole('dialog', { name: 'Note about Mila' });
  await sheet.getByRole('textbox', { name: 'Note' }).fill('Rolled over');
  await sheet.getByRole('radio', { name: 'Pick a time' }).click();
  const timeInput = sheet.getByLabel('Time', { exact: true });
  const [hour, minute] = (await timeInput.inputValue()).split(':');
  const isNearStart = new RegExp(`^(${hour}:\\d\\d|${Number(hour) + 1}:00)$`);

  await sheet.getByRole('radio', { name: 'Yesterday' }).click();
  await timeInput.fill(`${Number(hour) - 1}:${minute}`);
  await expect(sheet.getByText('You can go back up to 24 hours.')).toBeVisible();
  await expect(timeInput).toHaveValue(isNearStart);

  await sheet.getByRole('radio', { name: 'Today' }).click();
  await timeInput.fill(`${Number(hour) + 1}:59`);
  await expect(sheet.getByText(/hasn.t come yet/)).toBeVisible();
  await expect(timeInput).toHaveValue(isNearStart);

  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect.poll(listEntries).toHaveLength(1);
  expect(getMinutesAgo((await listEntries())[0].occurredAt)).toBe(0);
});

test('three quick taps on a tile save one entry and press nothing else', async ({ diary }) => {
  const { page, listEntries } = diary;
  const tile = getTile(await openQuickLog(page), 'Diaper');
  await tile.hover();
  const { x, y, width, height } = await tile.boundingBox();

  await page.mouse.click(x + width / 2, y + height / 2, { clickCount: 3, delay: 40 });

  await expect(page.getByText('Wet diaper for Mila')).toBeVisible();
  await expect.poll(listEntries).toHaveLength(1);
  await expect(getRows(page, 'Wet diaper')).toHaveCount(1);
});

test('a time chip backdates the entry', async ({ diary }) => {
  const sheet = await openQuickLog(diary.page);

  await sheet.getByRole('radio', { name: '15 minutes ago' }).click();
  await getTile(sheet, 'Diaper').click();

  await expect(getStatusCard(diary.page)).toContainText(/Diaper15\smin ago/);
});

test('Undo removes the entry here and on the server', async ({ diary }) => {
  const { page, listEntries } = diary;
  await logWithTile(page, 'Mood');
  await expect.poll(listEntries).toHaveLength(1);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getRows(page, 'Calm')).toHaveCount(0);
  await expect.poll(listEntries).toHaveLength(0);
});

test('Add detail takes an amount with a decimal comma', async ({ diary }) => {
  const { page, listEntries } = diary;
  await logWithTile(page, 'Feed');

  await page.getByRole('button', { name: 'Add detail' }).click();
  await page.getByRole('textbox', { name: 'Amount in ml' }).fill('92,5');
  await page.getByRole('radio', { name: 'Formula' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect
    .poll(async () => (await listEntries())[0]?.data)
    .toEqual({ kind: 'bottle', amountMl: 92.5, milkType: 'formula' });
});

test('an edit keeps the entry, its time and its author, and reaches another phone', async ({
  diary,
  backend,
  openDevice,
}) => {
  const { page, child, listEntries } = diary;
  const helper = await backend.createMember('helper', [child], 'Dana');
  const data = { kind: 'breastLeft' };
  const { id, occurredAt, authorId } = await backend.createEntry(helper, child, {
    type: 'feed',
    data,
    minutesAgo: 50,
  });
  const helperDevice = await openDevice(helper);
  await openTodayTab(helperDevice.page);

  await getRows(page, 'Left breast').click();
  await page.getByRole('radio', { name: 'Right breast' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(getRows(helperDevice.page, 'Right breast')).toContainText('Dana');
  expect(await listEntries()).toMatchObject([{ id, occurredAt, authorId }]);
});

test('a swipe offers Delete', async ({ diary, backend }) => {
  const { page, device, owner, child, listEntries } = diary;
  await backend.createEntry(owner, child, { type: 'mood', data: { level: 4 }, minutesAgo: 5 });

  await device.drag(getRows(page, 'Happy'), { dx: -180, dy: 0 });
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Nothing logged yet today')).toBeVisible();
  await expect.poll(listEntries).toHaveLength(0);
});

test("a helper can read another author's entry and not edit it", async ({
  backend,
  openDevice,
}) => {
  const owner = await backend.createAccount({ displayName: 'Rosa' });
  const child = await backend.createChild(owner);
  await backend.createEntry(owner, child, { type: 'note', data: { text: 'Rolled over' } });
  const { page } = await openDevice(await backend.createMember('helper', [child], 'Dana'));
  await openTodayTab(page);

  await getRows(page, 'Note').click();

  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Rolled over');
  await expect(sheet.getByRole('button')).toHaveText(['Done']);
});

test('the Med sheet shows the last dose of each medicine, and one tap saves', async ({
  diary,
  backend,
}) => {
  const { page, child } = diary;
  const helper = await backend.createMember('helper', [child], 'Dana');
  const data = { name: 'paracetamol', dose: '2 ml' };
  await backend.createEntry(helper, child, { type: 'med', data, minutesAgo: 60 });

  await logWithTile(page, 'Med');
  const sheet = page.getByRole('dialog', { name: 'Medicine for Mila' });
  await expect(sheet.getByRole('button', { name: /^Paracetamol/ })).toContainText(/by Dana · 2 ml/);
  await sheet.getByRole('button', { name: /^Vitamin D.*No dose logged yet/ }).click();

  await expect(getRows(page, 'Vitamin D · 1 drop')).toContainText('Rosa');
});

test('an edit keeps its text when someone deletes the entry meanwhile', async ({
  diary,
  backend,
}) => {
  const { page, owner, child } = diary;
  const entry = await backend.createEntry(owner, child, { type: 'note', data: { text: 'Rolled' } });
  await getRows(page, 'Note').click();
  const noteInput = page.getByRole('textbox', { name: 'Note' });
  await noteInput.fill('Rolled over twice');

  await owner.api.delete(`/entries/${entry.id}`);

  await expect(page.getByText(/^Someone has just deleted this entry/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Done' })).toBeDisabled();
  await expect(noteInput).toHaveValue('Rolled over twice');
});

test('a note of 1,001 characters shows the limit and keeps the text', async ({ diary }) => {
  const { page } = diary;
  await logWithTile(page, 'Note');
  const noteInput = page.getByRole('textbox', { name: 'Note' });

  await noteInput.fill('a'.repeat(1001));
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Keep it to 1,000 characters')).toBeInViewport();
  await expect(noteInput).toHaveValue('a'.repeat(1001));
});

test('closing a sheet with typed text asks first', async ({ diary }) => {
  const { page } = diary;
  await logWithTile(page, 'Note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Rolled over');

  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Rolled over');
});
