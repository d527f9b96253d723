import { expect, test } from './support/fixtures';
import {
  changeProfile,
  chooseAction,
  createDaycare,
  getButton,
  getChildCard,
  getTextField,
  startShift,
  TWO_ROOMS,
} from './support/rooms';
import { getTile } from './support/today';

test.describe('logging for several', () => {
  /** Opens Quick-log for Leo and Mila, who both have allergies, and leaves Ada out. */
  async function openNurseryLog({ backend, openDevice }) {
    const { owner, children } = await createDaycare(backend, TWO_ROOMS);
    await changeProfile(owner, 'Mila', { allergies: ['Peanut', 'Egg'] });
    await changeProfile(owner, 'Leo', { allergies: ['Dairy'] });
    const { page } = await openDevice(owner);
    await getButton(page, 'Log for several').click();
    await getButton(page, 'Select all in Nursery').click();
    await getButton(page, 'Log for 2 children').click();

    const countEntries = async (child) => {
      const { entries } = await owner.api.get(`/children/${child.id}/entries`);
      return entries.filter((entry) => !entry.deletedAt).length;
    };
    const { Leo, Mila, Ada } = children;
    const getEntryCounts = () => Promise.all([Leo, Mila, Ada].map(countEntries));
    return { page, sheet: page.getByRole('dialog'), getEntryCounts };
  }

  test("shows each child's allergies, and never offers Med", async ({ backend, openDevice }) => {
    const { sheet } = await openNurseryLog({ backend, openDevice });

    await expect(sheet.getByText('Mila: Peanut, Egg')).toBeVisible();
    await expect(sheet.getByText('Leo: Dairy')).toBeVisible();
    await expect(getTile(sheet, 'Feed')).toBeVisible();
    await expect(getTile(sheet, 'Med')).toHaveCount(0);
  });

  test('saves one feed for each chosen child', async ({ backend, openDevice }) => {
    const { page, sheet, getEntryCounts } = await openNurseryLog({ backend, openDevice });

    await getTile(sheet, 'Feed').click();

    await expect(getChildCard(page, 'Mila')).toContainText('Fed 0 min ago');
    await expect.poll(getEntryCounts).toEqual([1, 1, 0]);
  });

  test('removes every entry with one Undo', async ({ backend, openDevice }) => {
    const { page, sheet, getEntryCounts } = await openNurseryLog({ backend, openDevice });
    await getTile(sheet, 'Feed').click();

    await getButton(page, 'Undo').click();

    await expect(page.getByText('Undone')).toBeVisible();
    await expect(getChildCard(page, 'Leo')).toContainText('Nothing logged yet');
    await expect(getChildCard(page, 'Mila')).toContainText('Nothing logged yet');
    await expect.poll(getEntryCounts).toEqual([0, 0, 0]);
  });
});

test.describe('the shift button', () => {
  test('starts a shift, then ends it', async ({ backend, openDevice }) => {
    const { owner } = await createDaycare(backend, TWO_ROOMS);
    const { page } = await openDevice(owner);

    await getButton(page, 'Start a shift').click();
    await getButton(page, 'Start my shift').click();
    await expect(page.getByText('Rosa is on shift')).toBeVisible();
    await getButton(page, 'End my shift').click();
    await getButton(page, 'Hand off').click();

    await expect(getButton(page, 'Start a shift')).toBeVisible();
  });

  test('asks which of two shifts to end', async ({ backend, openDevice }) => {
    const { owner, children } = await createDaycare(backend, TWO_ROOMS);
    await startShift(owner, [children.Leo, children.Mila]);
    await startShift(owner, [children.Ada]);
    const { page } = await openDevice(owner);

    await chooseAction(page, 'End my shift', 'Ada');

    await expect(getTextField(page, 'Note about Ada for the next caregiver')).toBeVisible();
  });
});
