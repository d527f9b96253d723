import { expect, test } from './support/fixtures';
import {
  chooseAction,
  createDaycare,
  expectRows,
  getButton,
  getChildCard,
  getTextField,
  openProfile,
  TWO_ROOMS,
} from './support/rooms';
import { createInvite, submitInviteCode } from './support/sharing';

test.describe('rooms', () => {
  test('an owner adds a room and renames it', async ({ backend, openDevice }) => {
    const { owner } = await createDaycare(backend, { Nursery: ['Mila'] });
    const { page } = await openDevice(owner);

    await getButton(page, 'Add a room').click();
    await getTextField(page, 'Room name').fill('  Playrom ');
    await getButton(page, 'Add room').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await chooseAction(page, 'Options for Playrom', 'Rename room');
    await getTextField(page, 'Room name').fill('Playroom');
    await getButton(page, 'Save').click();

    await expectRows(page, 'Little Oaks, Nursery, Mila, Playroom');
  });

  test('a room name stays in its field while offline', async ({ backend, openDevice }) => {
    const { owner } = await createDaycare(backend, { Nursery: ['Mila'] });
    const { page, goOffline } = await openDevice(owner);
    await getButton(page, 'Add a room').click();
    await goOffline();

    await getTextField(page, 'Room name').fill('Playroom');
    await getButton(page, 'Add room').click();

    await expect(page.getByRole('alert')).toContainText('This needs a connection');
    await expect(getTextField(page, 'Room name')).toHaveValue('Playroom');
  });

  test('an owner reorders rooms', async ({ backend, openDevice }) => {
    const { owner } = await createDaycare(backend, TWO_ROOMS);
    const { page } = await openDevice(owner);

    await chooseAction(page, 'Options for Nursery', 'Reorder rooms');
    await getButton(page, 'Move Playroom up').click();
    await getButton(page, 'Save').click();

    await expectRows(page, 'Little Oaks, Playroom, Ada, Nursery, Leo, Mila');
  });

  test('the children of a removed room go to "No room"', async ({ backend, openDevice }) => {
    const { owner } = await createDaycare(backend, TWO_ROOMS);
    const { page } = await openDevice(owner);

    await chooseAction(page, 'Options for Nursery', 'Remove room');
    await getButton(page.getByRole('dialog', { name: 'Remove Nursery?' }), 'Remove room').click();

    await expectRows(page, 'Little Oaks, Playroom, Ada, No room, Leo, Mila');
  });

  test('status chips follow new entries and the clock', async ({ backend, openDevice }) => {
    const { owner, children } = await createDaycare(backend, { Nursery: ['Mila'] });
    const { page } = await openDevice(owner, {
      beforeLoad: (device) => device.page.clock.install(),
    });
    const card = getChildCard(page, 'Mila');
    await expect(card).toContainText('Nothing logged yet');

    await backend.createEntry(owner, children.Mila, { type: 'sleep', minutesAgo: 42.5 });
    await expect(card).toContainText('Asleep 0:42');

    await page.clock.fastForward(45_000);
    await expect(card).toContainText('Asleep 0:43');
  });

  test('a helper has no controls for managing rooms', async ({ backend, openDevice }) => {
    const { children } = await createDaycare(backend, TWO_ROOMS);
    const { page } = await openDevice(await backend.createMember('helper', [children.Ada], 'Dana'));

    await expectRows(page, 'Little Oaks, Playroom, Ada');
    await expect(getButton(page, 'Start a shift')).toBeVisible();
    await expect(
      page.getByRole('button', { name: /Options for|Add a room|Circle settings/ }),
    ).toHaveCount(0);
  });

  test('a parent has no controls for logging or shifts', async ({ backend, openDevice }) => {
    const { children } = await createDaycare(backend, TWO_ROOMS);
    const parent = await backend.createMember('parent', [children.Mila, children.Ada], 'Priya');
    const { page } = await openDevice(parent);
    await page.getByRole('tab', { name: 'Rooms' }).click();

    await expectRows(page, 'Little Oaks, Nursery, Mila, Playroom, Ada');
    await expect(page.getByRole('button', { name: /shift|Log for several/ })).toHaveCount(0);
  });
});

test.describe('circles', () => {
  test('with a second circle, Rooms is grouped and a new child needs one chosen', async ({
    backend,
    openDevice,
  }) => {
    const { owner } = await createDaycare(backend, { Nursery: ['Mila'] });
    const { page } = await openDevice(owner);
    await chooseAction(page, 'Add', 'New circle');
    await getTextField(page, 'Circle name').fill('The Parks');
    await getButton(page, 'Create circle').click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await chooseAction(page, 'Add', 'Add a child');
    await getTextField(page, 'Name').fill('Jun');
    await getButton(page, 'Born today').click();
    await getButton(page, 'Save').click();
    await expect(page.getByText('Choose a circle.')).toBeVisible();
    await page.getByRole('radio', { name: 'The Parks' }).click();
    await getButton(page, 'Save').click();
    await page.getByRole('tab', { name: 'Rooms' }).click();

    await expectRows(page, 'Rooms, Little Oaks, Nursery, Mila, The Parks, No room, Jun');
  });

  test('a member of one circle joins another from the Add menu', async ({
    backend,
    openDevice,
  }) => {
    const { owner } = await createDaycare(backend, { Nursery: ['Mila'] });
    const otherOwner = await backend.createAccount({ displayName: 'Jae' });
    const child = await backend.createChild(otherOwner, { name: 'Jun' });
    const { code } = await createInvite(otherOwner, 'helper', [child]);
    const { page } = await openDevice(owner);

    await chooseAction(page, 'Add', 'Enter invite code');
    await submitInviteCode(page, code);
    await page.getByRole('tab', { name: 'Rooms' }).click();

    await expectRows(page, 'Rooms, Little Oaks, Nursery, Mila, Home, Jun');
  });

  test('an owner renames a circle', async ({ backend, openDevice }) => {
    const { owner } = await createDaycare(backend, { Nursery: ['Mila'] });
    const { page } = await openDevice(owner);

    await chooseAction(page, 'Circle settings', 'Rename circle');
    await getTextField(page, 'Circle name').fill('Tall Oaks');
    await getButton(page, 'Save').click();

    await expectRows(page, 'Tall Oaks, Nursery, Mila');
  });

  test('deleting the only circle leads back to the welcome', async ({ backend, openDevice }) => {
    const { owner } = await createDaycare(backend, { Nursery: ['Mila'] });
    const { page } = await openDevice(owner);

    await chooseAction(page, 'Circle settings', 'Delete circle');
    const dialog = page.getByRole('dialog', { name: 'Delete Little Oaks?' });
    await expect(getButton(dialog, 'Delete circle')).toBeDisabled();
    await getTextField(dialog, 'Type DELETE to confirm').fill('delete');
    await getButton(dialog, 'Delete circle').click();

    await expect(page.getByRole('heading', { name: 'Hello, Rosa' })).toBeVisible();
    await expect(page.getByText('no longer have access')).toBeHidden();
  });
});

test.describe('archiving and erasing', () => {
  test('an archived child leaves Rooms and returns with its diary', async ({
    backend,
    openDevice,
  }) => {
    const { owner, children } = await createDaycare(backend, TWO_ROOMS);
    await backend.createEntry(owner, children.Mila, { type: 'sleep' });
    const { page } = await openDevice(owner);

    await openProfile(page, 'Mila');
    await getButton(page, 'Archive').click();
    await getButton(page.getByRole('dialog'), 'Archive').click();
    await expect(getButton(page, 'Restore')).toBeVisible();
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Rooms' }).click();
    await expectRows(page, 'Little Oaks, Nursery, Leo, Playroom, Ada');

    await page.getByRole('button', { name: 'Archived children' }).click();
    await getButton(page, 'Restore Mila').click();
    await expect(getChildCard(page, 'Mila')).toContainText('Asleep');
  });

  test('an erased child is gone for the owner and the parent', async ({ backend, openDevice }) => {
    const { owner, children } = await createDaycare(backend, TWO_ROOMS);
    const parentDevice = await openDevice(
      await backend.createMember('parent', [children.Mila], 'Priya'),
    );
    await openProfile(parentDevice.page, 'Mila');
    const { page } = await openDevice(owner);

    await openProfile(page, 'Mila');
    await getButton(page, 'Erase for good').click();
    await getTextField(page, 'Type DELETE to confirm').fill('DELETE');
    await getButton(page.getByRole('dialog'), 'Erase for good').click();

    await expectRows(page, 'Little Oaks, Nursery, Leo, Playroom, Ada');
    await expect(page.getByText('no longer have access')).toBeHidden();
    await expect(
      parentDevice.page.getByRole('heading', { name: 'You no longer have access to this child' }),
    ).toBeVisible();
  });
});
