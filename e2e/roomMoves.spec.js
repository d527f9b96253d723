import { expect, test } from './support/fixtures';
import {
  chooseAction,
  createDaycare,
  DRAG_HOLD_MS,
  expectRows,
  fetchChild,
  getButton,
  getChildCard,
  TWO_ROOMS,
} from './support/rooms';

test.describe('moving a child', () => {
  test('a dragged child changes room before the server replies', async ({
    backend,
    openDevice,
  }) => {
    const { owner, rooms } = await createDaycare(backend, TWO_ROOMS);
    const { page, drag, holdRequests } = await openDevice(owner);
    const releaseRequest = await holdRequests('PATCH', /^\/children/);

    await drag(getChildCard(page, 'Leo'), { to: getChildCard(page, 'Ada'), holdMs: DRAG_HOLD_MS });
    await expectRows(page, 'Little Oaks, Nursery, Mila, Playroom, Ada, Leo');
    await releaseRequest();

    await expect(page.getByText('Leo moved to Playroom')).toBeVisible();
    expect((await fetchChild(owner, 'Leo')).roomId).toBe(rooms.Playroom.id);
  });

  test('a move that fails is taken back, with the reason', async ({ backend, openDevice }) => {
    const { owner } = await createDaycare(backend, TWO_ROOMS);
    const { page, drag, goOffline } = await openDevice(owner);
    await expect(getChildCard(page, 'Leo')).toBeVisible();
    await goOffline();
    await expect(page.getByText('Offline – will sync')).toBeVisible();

    await drag(getChildCard(page, 'Leo'), { to: getChildCard(page, 'Ada'), holdMs: DRAG_HOLD_MS });

    await expect(page.getByText('This needs a connection')).toBeVisible();
    await expectRows(page, 'Little Oaks, Nursery, Leo, Mila, Playroom, Ada');
  });

  test('a drag to the edge scrolls to a room that is not mounted', async ({
    backend,
    openDevice,
  }) => {
    const createNames = (prefix) => Array.from({ length: 19 }, (_, index) => `${prefix}${index}`);
    const { owner, rooms } = await createDaycare(backend, {
      Nursery: ['Ada', ...createNames('Baby')],
      Playroom: ['Zoe', ...createNames('Toddler')],
    });
    const { page, drag } = await openDevice(owner);
    await expect(getChildCard(page, 'Ada')).toBeVisible();
    await expect(getButton(page, 'Options for Playroom')).toHaveCount(0);

    await drag(getChildCard(page, 'Ada'), {
      dy: 440,
      holdMs: DRAG_HOLD_MS,
      beforeRelease: () => page.getByText('Move to Playroom').waitFor(),
    });

    await expect(page.getByText('Ada moved to Playroom')).toBeVisible();
    expect((await fetchChild(owner, 'Ada')).roomId).toBe(rooms.Playroom.id);
  });

  test('a swipe without a long press scrolls the list', async ({ backend, openDevice }) => {
    const names = Array.from({ length: 12 }, (_, index) => `Baby${index + 10}`);
    const { owner } = await createDaycare(backend, { Nursery: names });
    const { page, drag } = await openDevice(owner);

    await drag(getChildCard(page, 'Baby14'), { dy: -350 });

    await expect(getButton(page, 'Options for Nursery')).not.toBeInViewport();
  });

  test('a long press without a drag offers "Move to"', async ({ backend, openDevice }) => {
    const { owner } = await createDaycare(backend, TWO_ROOMS);
    const { page, drag } = await openDevice(owner);

    await drag(getChildCard(page, 'Leo'), { holdMs: DRAG_HOLD_MS });
    await page.getByRole('radio', { name: 'No room' }).click();

    await expectRows(page, 'Little Oaks, Nursery, Mila, Playroom, Ada, No room, Leo');
  });

  test("a move by taps reaches a helper's phone", async ({ backend, openDevice }) => {
    const { owner, children } = await createDaycare(backend, TWO_ROOMS);
    const helper = await backend.createMember('helper', Object.values(children), 'Dana');
    const helperDevice = await openDevice(helper);
    const { page } = await openDevice(owner);

    await chooseAction(page, 'Options for Nursery', 'Move a child');
    await getButton(page, 'Mila').click();
    await page.getByRole('radio', { name: 'Playroom' }).click();

    await expectRows(helperDevice.page, 'Little Oaks, Nursery, Leo, Playroom, Ada, Mila');
  });
});
