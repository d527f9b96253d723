import limits from '../../mobile/src/api/limits.json';
import { expect, test } from '../support/fixtures';
import {
  chooseAction,
  createDaycare,
  DRAG_HOLD_MS,
  fetchChild,
  getButton,
  getChildCard,
  getTextField,
  openProfile,
  openProfileForm,
  startShift,
  TWO_ROOMS,
} from '../support/rooms';

const NARROW = { narrow: true };

async function openRooms(openDevice, account) {
  const device = await openDevice(account);
  await expect(getChildCard(device.page, 'Mila')).toContainText('Asleep');
  return device;
}

async function closeSheet(page) {
  await getButton(page, 'Close').click({ position: { x: 10, y: 10 } });
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('first run', async ({ backend, openDevice }) => {
  const { page, capture } = await openDevice(await backend.createAccount());
  await expect(page.getByText('Hello, Rosa')).toBeVisible();
  await capture('rooms/welcome', NARROW);

  await page.getByRole('button', { name: 'Add a child' }).click();
  await capture('child/form-new', NARROW);
  await getButton(page, 'Save').click();
  await capture('child/form-errors');
});

test('rooms of an owner', async ({ demo, openDevice }) => {
  const { page, capture, drag, goOffline } = await openRooms(openDevice, demo.owner);
  await capture('rooms/owner', NARROW);

  await getButton(page, 'Log for several').click();
  await getButton(page, 'Select all in Nursery').click();
  await capture('rooms/log-for-several', NARROW);
  await getButton(page, 'Cancel').click();

  await drag(getChildCard(page, 'Leo'), {
    to: getChildCard(page, 'Ada'),
    holdMs: DRAG_HOLD_MS,
    beforeRelease: () => capture('rooms/drag'),
  });
  await expect(page.getByText('Leo moved to Playroom')).toBeVisible();
  await goOffline();
  await expect(page.getByText('Offline – will sync')).toBeVisible();
  await capture('rooms/offline');
});

test('menus and sheets', async ({ demo, openDevice }) => {
  const { page, capture } = await openRooms(openDevice, demo.owner);
  const captureSheet = async (name) => {
    await capture(`rooms/${name}`);
    await closeSheet(page);
  };

  await getButton(page, 'Add').click();
  await captureSheet('add-menu');
  await getButton(page, 'Options for Nursery').click();
  await captureSheet('room-menu');
  await chooseAction(page, 'Options for Nursery', 'Reorder rooms');
  await captureSheet('reorder');
  await chooseAction(page, 'Options for Playroom', 'Move a child');
  await captureSheet('move-to');
  await chooseAction(page, 'Add', 'Add a room');
  await captureSheet('add-room');
  await chooseAction(page, 'Circle settings', 'Delete circle');
  await capture('rooms/delete-circle', NARROW);
});

for (const role of ['helper', 'parent']) {
  test(`rooms and profile of a ${role}`, async ({ demo, openDevice }) => {
    const { page, capture } = await openRooms(openDevice, demo[role]);
    await capture(`rooms/${role}`);
    await openProfile(page, 'Mila');
    await capture(`child/profile-${role}`, { height: 1100 });
  });
}

test('choosing between two shifts', async ({ backend, openDevice }) => {
  const { owner, children } = await createDaycare(backend, TWO_ROOMS);
  await startShift(owner, [children.Leo, children.Mila]);
  await startShift(owner, [children.Ada]);
  const { page, capture } = await openDevice(owner);
  await getButton(page, 'End my shift').click();
  await expect(page.getByRole('dialog', { name: 'Which shift?' })).toBeVisible();
  await capture('rooms/which-shift', NARROW);
});

test('several circles and archived children', async ({ demo, openDevice }) => {
  const { api } = demo.owner;
  await api.post('/circles', { name: 'The Parks' });
  await api.post('/rooms', { circleId: demo.circleId, name: 'Garden room' });
  await api.post(`/children/${demo.children.at(-1).id}/archive`);
  const { page, capture } = await openRooms(openDevice, demo.owner);
  await capture('rooms/circles', { height: 1500 });

  await page.getByRole('button', { name: 'Archived children' }).click();
  await capture('rooms/archived');
  await page.getByRole('button', { name: /^Noah/ }).click();
  await capture('child/profile-archived', { height: 1200 });
});

test('profile, form and conflict', async ({ demo, openDevice }) => {
  const { page, capture } = await openRooms(openDevice, demo.owner);
  await openProfile(page, 'Mila');
  await capture('child/profile', NARROW);
  await capture('child/profile-whole', { height: 1500 });
  await getButton(page, 'Edit').click();
  await capture('child/form', { height: 2400 });

  await getTextField(page, 'Allergies').fill('Kiwi');
  await getTextField(page, 'Instructions').fill('Naps at one, with the white noise on.');
  const { id, version, allergies } = await fetchChild(demo.parent, demo.children[0].name);
  await demo.parent.api.patch(`/children/${id}`, {
    baseVersion: version,
    allergies: [...allergies, 'Sesame'],
    instructions: 'Warm the bottle a little.',
  });
  await expect(page.getByText('Someone just updated this profile')).toBeVisible();
  await capture('child/form-changed-elsewhere', NARROW);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Two versions')).toBeVisible();
  await capture('child/conflict', NARROW);
});

test('longest texts', async ({ backend, openDevice }) => {
  const fillText = (length) => 'Wolfeschlegelsteinhausen '.repeat(10).slice(0, length).trim();
  const name = 'W'.repeat(limits.childNameMaxLength);
  const owner = await backend.createAccount({ displayName: fillText(limits.displayNameMaxLength) });
  const circle = await owner.api.post('/circles', { name: fillText(limits.circleNameMaxLength) });
  const circleId = circle.id;
  const room = await owner.api.post('/rooms', {
    circleId,
    name: 'W'.repeat(limits.roomNameMaxLength),
  });
  const child = await backend.createChild(owner, {
    circleId,
    roomId: room.id,
    name,
    allergies: [fillText(limits.allergyMaxLength), 'Egg'],
    medications: [
      {
        name: fillText(limits.medicationNameMaxLength),
        defaultDose: fillText(limits.doseMaxLength),
      },
    ],
    contacts: [
      {
        name: fillText(limits.contactNameMaxLength),
        relation: fillText(limits.contactRelationMaxLength),
        phone: '+49 30 123456789 ext. 1234',
      },
    ],
  });
  await backend.createChild(owner, { circleId, name: 'Bo' });
  await backend.createHistory(child, 1);
  const { page, capture } = await openDevice(owner);
  await expect(getChildCard(page, name)).toContainText('Fed');
  await capture('rooms/longest', NARROW);

  await getButton(page, 'Log for several').click();
  await capture('rooms/longest-selection', NARROW);
  await getButton(page, 'Cancel').click();
  await openProfileForm(page, name);
  await capture('child/longest-form', { ...NARROW, height: 1000 });
  await getButton(page, 'Back').click();
  await capture('child/longest-profile', { ...NARROW, height: 1200 });
});
