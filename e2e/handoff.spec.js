import { test } from './support/diary';
import { expect } from './support/fixtures';
import { getChildCard } from './support/rooms';
import { getRows, getStatusCard, logWithTile, openTodayTab } from './support/today';

async function openAsMember({ backend, openDevice }, role, child, displayName) {
  const device = await openDevice(await backend.createMember(role, [child], displayName));
  await openTodayTab(device.page);
  return device;
}

async function startShift(page) {
  await getStatusCard(page).getByRole('button', { name: 'Start a shift' }).click();
  await page.getByRole('button', { name: 'Start my shift' }).click();
  await expect(getStatusCard(page).getByRole('button', { name: 'Hand off' })).toBeVisible();
}

async function handOff(page, note) {
  await getStatusCard(page).getByRole('button', { name: 'Hand off' }).click();
  await page.getByRole('textbox', { name: /next caregiver/ }).fill(note);
  await page.getByRole('button', { name: 'Hand off' }).click();
  await expect(getRows(page, 'Handoff')).toBeVisible();
}

test('acceptance 8: the next helper sees the note until acknowledged, and the 4 entries', async ({
  backend,
  openDevice,
}) => {
  const child = await backend.createChild(await backend.createAccount());
  const { page: senderPage } = await openAsMember({ backend, openDevice }, 'helper', child, 'Dana');
  const { page } = await openAsMember({ backend, openDevice }, 'helper', child, 'Sam');
  await startShift(senderPage);
  await expect(getStatusCard(page)).toContainText('Dana is on shift');
  for (const title of ['Feed', 'Diaper', 'Mood', 'Sleep']) await logWithTile(senderPage, title);

  await handOff(senderPage, 'Bottle in fridge');

  const pinnedNote = page.getByRole('region', { name: /^From Dana/ });
  await expect(pinnedNote).toContainText('Bottle in fridge');
  await expect(senderPage.getByRole('button', { name: 'Got it' })).toHaveCount(0);
  await getRows(page, 'Handoff').click();
  await expect(page.getByText('4 entries')).toBeVisible();
  await expect(getRows(page, '')).toHaveCount(4);
  await page.getByRole('button', { name: 'Back' }).click();
  await pinnedNote.getByRole('button', { name: 'Got it' }).click();
  await expect(pinnedNote).toBeHidden();
  await expect(getRows(senderPage, 'Handoff')).toContainText('Seen by Sam');
});

test('a whole shift made offline arrives after reconnecting', async ({
  diary,
  backend,
  openDevice,
}) => {
  const helperDevice = await openAsMember({ backend, openDevice }, 'helper', diary.child, 'Dana');
  await helperDevice.goOffline();
  await startShift(helperDevice.page);
  await logWithTile(helperDevice.page, 'Diaper');
  await handOff(helperDevice.page, 'Spare clothes are in the bag');

  await helperDevice.goOnline();

  const pinnedNote = diary.page.getByRole('region', { name: /^From Dana/ });
  await expect(pinnedNote).toContainText('Spare clothes are in the bag', { timeout: 30_000 });
  await expect(getStatusCard(diary.page)).toContainText('Nobody is on shift');
});

test('a shift made offline still arrives when one of its children was erased meanwhile', async ({
  diary,
  backend,
  openDevice,
}) => {
  const { owner, child } = diary;
  const erasedChild = await backend.createChild(owner, { name: 'Noah', circleId: child.circleId });
  const helperDevice = await openDevice(
    await backend.createMember('helper', [child, erasedChild], 'Dana'),
  );
  const { page } = helperDevice;
  await getChildCard(page, 'Mila').click();
  await helperDevice.goOffline();
  await getStatusCard(page).getByRole('button', { name: 'Start a shift' }).click();
  await page.getByRole('checkbox', { name: 'Noah' }).click();
  await page.getByRole('button', { name: 'Start my shift' }).click();
  await handOff(page, 'Bottle in fridge');
  await owner.api.delete(`/children/${erasedChild.id}`);

  await helperDevice.goOnline();

  const pinnedNote = diary.page.getByRole('region', { name: /^From Dana/ });
  await expect(pinnedNote).toContainText('Bottle in fridge', { timeout: 30_000 });
});

test('an owner ends a forgotten shift', async ({ diary, backend, openDevice }) => {
  const helperDevice = await openAsMember({ backend, openDevice }, 'helper', diary.child, 'Dana');
  await startShift(helperDevice.page);

  await diary.page.getByRole('button', { name: 'End Dana’s shift?' }).click();
  await diary.page.getByRole('button', { name: 'End shift' }).click();

  await expect(getStatusCard(helperDevice.page)).toContainText('Nobody is on shift');
});

test("a dose given at home is pinned, and is the medicine's last dose", async ({
  diary,
  backend,
  openDevice,
}) => {
  const { page } = await openAsMember({ backend, openDevice }, 'parent', diary.child, 'Priya');

  await page.getByRole('button', { name: 'Leave a note from home' }).click();
  await page.getByRole('checkbox', { name: 'I gave a medicine' }).click();
  await page.getByRole('radio', { name: 'Paracetamol' }).click();
  await page.getByRole('button', { name: 'Leave note' }).click();

  const pinnedNote = diary.page.getByRole('region', { name: /^From Priya at home/ });
  await expect(pinnedNote).toContainText('Paracetamol · 2.5 ml');
  await logWithTile(diary.page, 'Med');
  await expect(diary.page.getByRole('button', { name: /^Paracetamol/ })).toContainText('at home');
});

test("an owner's note from home is pinned for the sitter", async ({
  diary,
  backend,
  openDevice,
}) => {
  const { page, child } = diary;
  const sitterDevice = await openAsMember({ backend, openDevice }, 'helper', child, 'Jess');

  await page.getByRole('button', { name: 'Leave a note from home' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Back by eleven');
  await page.getByRole('button', { name: 'Leave note' }).click();

  const pinnedNote = sitterDevice.page.getByRole('region', { name: /^From Rosa at home/ });
  await expect(pinnedNote).toContainText('Back by eleven');
});

test('a sitter sees the instructions on Today, and opens them', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount();
  const child = await backend.createChild(owner, { instructions: 'Bed at 7:30' });
  const { page } = await openAsMember({ backend, openDevice }, 'helper', child, 'Jess');

  await page.getByRole('button', { name: 'Instructions Bed at 7:30' }).click();

  await expect(page.getByText('Parents and owners keep this profile up to date.')).toBeVisible();
});

test('a parent deletes their note, which unpins it', async ({ diary, backend, openDevice }) => {
  const { page } = await openAsMember({ backend, openDevice }, 'parent', diary.child, 'Priya');
  await page.getByRole('button', { name: 'Leave a note from home' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Short night');
  await page.getByRole('button', { name: 'Leave note' }).click();
  const pinnedNote = diary.page.getByRole('region', { name: /^From Priya at home/ });
  await expect(pinnedNote).toBeVisible();

  await getRows(page, 'Note from home').click();
  await page.getByRole('button', { name: 'Delete note' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(pinnedNote).toBeHidden();
});

test('an earlier day has its own entries and totals, and is shared as text', async ({
  diary,
  backend,
}) => {
  const { page, device, owner, child } = diary;
  const data = { kind: 'bottle', amountMl: 120 };
  await backend.createEntry(owner, child, { type: 'feed', data, minutesAgo: 24 * 60 });
  await expect(page.getByText('Nothing logged yet today')).toBeVisible();

  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(getRows(page, 'Bottle')).toBeVisible();
  await page.getByRole('button', { name: /^Yesterday 1 feed/ }).click();
  await page.getByRole('button', { name: 'Share this day' }).click();

  await expect
    .poll(() => device.getShares())
    .toMatchObject([
      { message: expect.stringMatching(/^Mila · .*\n1 feed\n\n.*Bottle · 120\sml \(Rosa\)$/) },
    ]);
});

test('logging while an earlier day is shown brings the new row into view', async ({ diary }) => {
  const { page } = diary;
  await page.getByRole('button', { name: 'Previous day' }).click();

  await logWithTile(page, 'Diaper');

  await expect(getRows(page, 'Wet diaper')).toBeVisible();
});

test('the Today tab returns from an earlier day', async ({ diary: { page } }) => {
  await page.getByRole('button', { name: 'Previous day' }).click();

  await openTodayTab(page);

  await expect(page.getByText('Nothing logged yet today')).toBeVisible();
});
