import { expect, test } from './support/fixtures';
import {
  changeProfile,
  createDaycare,
  fetchChild,
  getButton,
  getChildCard,
  getTextField,
  openProfile,
  openProfileForm,
} from './support/rooms';

async function openNewChildForm(openDevice, account) {
  const device = await openDevice(account);
  await device.page.getByRole('button', { name: 'Add a child' }).click();
  await getTextField(device.page, 'Name').fill('Test Baby');
  return device;
}

async function createFamily(backend) {
  const owner = await backend.createAccount();
  const child = await backend.createChild(owner, { name: 'Mila', allergies: ['Egg'] });
  return { owner, child, parent: await backend.createMember('parent', [child], 'Priya') };
}

const getBanner = (page) => page.getByRole('button', { name: /^Allergic to/ });

test.describe('adding a child', () => {
  test('acceptance 1: the first child opens Today with the allergy and an empty timeline', async ({
    backend,
    openDevice,
  }) => {
    const { page } = await openNewChildForm(openDevice, await backend.createAccount());

    await page.getByLabel('Birth date').fill('2025-05-01');
    await getTextField(page, 'Allergies').fill('peanut');
    await getButton(page, 'Save').click();

    await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
    await expect(getBanner(page)).toContainText('Allergic to peanut');
    await expect(page.getByText('Nothing logged yet today')).toBeVisible();
  });

  test('the new diary offers an invite for that child', async ({ backend, openDevice }) => {
    const { page } = await openNewChildForm(openDevice, await backend.createAccount());
    await getButton(page, 'Born today').click();
    await getButton(page, 'Save').click();

    await getButton(page, 'Invite a parent or helper').click();

    await expect(page.getByRole('checkbox', { name: 'Test' })).toBeChecked();
  });

  test('nothing is created until a birth date is chosen', async ({ backend, openDevice }) => {
    const account = await backend.createAccount();
    const { page } = await openNewChildForm(openDevice, account);

    await getButton(page, 'Save').click();

    await expect(page.getByText('Choose the birth date.')).toBeVisible();
    expect((await account.api.get('/circles')).circles).toEqual([]);
  });

  test('medicines and contacts reach the profile', async ({ backend, openDevice }) => {
    const { page } = await openNewChildForm(openDevice, await backend.createAccount());
    await getButton(page, 'Born today').click();
    await getButton(page, 'Add a medicine').click();
    await getTextField(page, 'Medicine name').fill('Vitamin D');
    await getTextField(page, 'Usual dose').fill('1 drop');
    await getButton(page, 'Add a contact').click();
    await getTextField(page, 'Contact name').fill('Priya');
    await getTextField(page, 'Phone number').fill('(555) 010-0123');

    await getButton(page, 'Save').click();
    await getButton(page, 'Child profile').click();

    await expect(page.getByText('No allergies recorded')).toBeVisible();
    await expect(page.getByText('1 drop')).toBeVisible();
    await expect(getButton(page, 'Call Priya, (555) 010-0123')).toBeVisible();
  });

  for (const path of ['/circles', '/children']) {
    test(`a retry after a lost reply to POST ${path} creates nothing twice`, async ({
      backend,
      openDevice,
    }) => {
      const account = await backend.createAccount();
      const { page, dropNextReply } = await openNewChildForm(openDevice, account);
      await getButton(page, 'Born today').click();
      await dropNextReply('POST', path);

      await getButton(page, 'Save').click();
      await expect(page.getByRole('alert')).toBeVisible();
      await getButton(page, 'Save').click();

      await expect(page.getByText('Nothing logged yet today')).toBeVisible();
      const { circles, children } = await account.api.get('/circles');
      expect([circles.length, children.length]).toEqual([1, 1]);
    });
  }

  test('an allergy added after a lost reply is saved to the same child', async ({
    backend,
    openDevice,
  }) => {
    const account = await backend.createAccount();
    const { page, dropNextReply } = await openNewChildForm(openDevice, account);
    await getButton(page, 'Born today').click();
    await dropNextReply('POST', '/children');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toBeVisible();

    await getTextField(page, 'Allergies').fill('Peanut');
    await getButton(page, 'Save').click();

    await expect(getBanner(page)).toContainText('Allergic to Peanut');
    expect((await account.api.get('/circles')).children).toHaveLength(1);
  });

  test('leaving the form asks before it discards text', async ({ backend, openDevice }) => {
    const { page } = await openNewChildForm(openDevice, await backend.createAccount());

    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();

    await expect(getTextField(page, 'Name')).toHaveValue('Test Baby');
  });
});

test.describe('editing a profile', () => {
  test("a parent's edit changes the caregiver's banner live", async ({ backend, openDevice }) => {
    const { owner, parent } = await createFamily(backend);
    const caregiverPage = (await openDevice(owner)).page;
    await getChildCard(caregiverPage, 'Mila').click();
    const { page } = await openDevice(parent);

    await openProfileForm(page, 'Mila');
    await getTextField(page, 'Allergies').fill('Peanut, Sesame');
    await expect(getTextField(page, 'Name')).toBeHidden();
    await getButton(page, 'Save').click();

    await expect(getBanner(caregiverPage)).toContainText('Allergic to Egg, Peanut and Sesame');
    await getBanner(caregiverPage).click();
    await expect(caregiverPage.getByText(/Updated by Priya/)).toBeVisible();
  });

  test('removing an allergy is spelled out before the save', async ({ backend, openDevice }) => {
    const { parent } = await createFamily(backend);
    const { page } = await openDevice(parent);
    await openProfileForm(page, 'Mila');

    await getTextField(page, 'Allergies').fill('Peanut');
    await getButton(page, 'Add allergy').click();
    await getButton(page, 'Remove Egg').click();
    await expect(page.getByText('Saving removes Egg.')).toBeVisible();
    await getButton(page, 'Save').click();

    await expect(getBanner(page)).toContainText('Allergic to Peanut');
  });

  test('a helper reads the profile and cannot change it', async ({ backend, openDevice }) => {
    const { child } = await createFamily(backend);
    const { page } = await openDevice(await backend.createMember('helper', [child], 'Dana'));

    await openProfile(page, 'Mila');

    await expect(page.getByText('Egg', { exact: true })).toBeVisible();
    await expect(
      page.getByRole('button', { name: /Edit|Invite|Export|Archive|Erase/ }),
    ).toHaveCount(0);
  });

  test('an edit made offline is kept, and saves once online', async ({ backend, openDevice }) => {
    const { parent } = await createFamily(backend);
    const { page, goOffline, goOnline } = await openDevice(parent);
    await openProfileForm(page, 'Mila');
    await goOffline();

    await getTextField(page, 'Allergies').fill('Peanut');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('This needs a connection');
    await goOnline();
    await getButton(page, 'Save').click();

    await expect(getBanner(page)).toContainText('Allergic to Egg and Peanut');
  });

  test('concurrent edits of different fields are both kept', async ({ backend, openDevice }) => {
    const { owner, parent } = await createFamily(backend);
    const { page } = await openDevice(owner);
    await openProfileForm(page, 'Mila');
    await getTextField(page, 'Instructions').fill('Naps at one');

    await changeProfile(parent, 'Mila', { allergies: ['Egg', 'Sesame'] });
    await expect(page.getByText('Someone just updated this profile')).toBeVisible();
    await getButton(page, 'Save').click();

    await expect(getBanner(page)).toContainText('Allergic to Egg and Sesame');
    expect((await fetchChild(owner, 'Mila')).instructions).toBe('Naps at one');
  });
});

test('an invite started from a profile has only that child selected', async ({
  backend,
  openDevice,
}) => {
  const { owner } = await createDaycare(backend, { Nursery: ['Leo', 'Mila'] });
  const { page } = await openDevice(owner);
  await openProfile(page, 'Mila');

  await getButton(page, 'Invite a parent or helper').click();

  await expect(page.getByRole('checkbox', { name: 'Mila' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Leo' })).not.toBeChecked();
});

test.describe('concurrent allergy edits', () => {
  async function causeConflict({ backend, openDevice }) {
    const { owner, parent } = await createFamily(backend);
    const { page } = await openDevice(owner);
    await openProfileForm(page, 'Mila');
    await getTextField(page, 'Allergies').fill('Peanut');
    await changeProfile(parent, 'Mila', { allergies: ['Egg', 'Sesame'] });
    await getButton(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'Two versions' })).toBeVisible();
    return { page, parent };
  }

  test('show both values and keep every allergy by default', async ({ backend, openDevice }) => {
    const { page } = await causeConflict({ backend, openDevice });
    await expect(page.getByRole('radio', { name: 'Their version' })).toContainText(
      'Egg and Sesame',
    );
    await expect(page.getByRole('radio', { name: 'Your version' })).toContainText(
      'Leaves out Sesame',
    );

    await getButton(page, 'Save').click();

    await expect(getBanner(page)).toContainText('Allergic to Egg, Sesame and Peanut');
  });

  test('ask again after a further change', async ({ backend, openDevice }) => {
    const { page, parent } = await causeConflict({ backend, openDevice });
    await page.getByRole('radio', { name: 'Your version' }).click();
    await changeProfile(parent, 'Mila', { allergies: ['Egg', 'Sesame', 'Kiwi'] });

    await getButton(page, 'Save').click();

    await expect(page.getByRole('radio', { name: 'Keep both', checked: true })).toContainText(
      'Egg, Sesame, Kiwi and Peanut',
    );
  });

  test('keep the typed text on going back', async ({ backend, openDevice }) => {
    const { page } = await causeConflict({ backend, openDevice });

    await getButton(page, 'Back').click();

    await expect(getTextField(page, 'Allergies')).toHaveValue('Peanut');
  });
});
