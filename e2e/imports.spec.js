import { expect, test } from './support/fixtures';
import {
  answerQuestions,
  BABY_BUDDY_FILE,
  buildFile,
  buildHuckleberryFile,
  chooseFile,
  getDateKey,
  getImportButton,
  importFile,
  IMPORTS_PATH,
  openImport,
  searchTimeZones,
} from './support/imports';
import { getBars, openPatterns } from './support/patterns';
import { getButton } from './support/rooms';
import { getRows, openTodayTab } from './support/today';

const BOTTLE_ROW = 'Feed,2024-05-14 09:00,,,Formula,Bottle,90ml,';
const BOTTLE_FILE = buildHuckleberryFile([BOTTLE_ROW]);

async function listLiveEntries(owner, child) {
  const { entries } = await owner.api.get(`/children/${child.id}/entries`);
  return entries.filter((entry) => !entry.deletedAt);
}

/** A night from two days ago into yesterday, and two bottles yesterday. */
function buildRecentHistory(timeZone) {
  const [yesterday, dayBefore] = [1, 2].map((daysAgo) => getDateKey(timeZone, daysAgo));
  return buildHuckleberryFile([
    `Sleep,${dayBefore} 21:00,${yesterday} 06:30,09:29,,,,`,
    `Feed,${yesterday} 07:00,,,Formula,Bottle,150ml,Hungry`,
    `Feed,${yesterday} 11:00,,,Formula,Bottle,60ml,`,
  ]);
}

test('the preview shows counts, dates and skipped rows, and adds nothing', async ({
  backend,
  openDevice,
}) => {
  const { owner, child, device, page } = await openImport({ backend, openDevice });

  await chooseFile(
    device,
    buildHuckleberryFile([BOTTLE_ROW, 'Sleep,soon,,,,,,', 'Growth,2024-05-20 10:00,,,7kg,,,']),
  );

  await expect(page.getByRole('heading', { name: '2 new entries' })).toBeVisible();
  await expect(page.getByText('May 14, 2024 to May 20, 2024')).toBeVisible();
  await expect(page.getByText('Line 3')).toBeVisible();
  await expect(page.getByText('“soon” isn’t a date and time we can read.')).toBeVisible();
  expect(await listLiveEntries(owner, child)).toEqual([]);
});

test('Patterns show the imported history', async ({ backend, openDevice, timeZone }) => {
  const { device, page } = await openImport({ backend, openDevice });
  await importFile(device, buildRecentHistory(timeZone));

  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await openPatterns(page);

  await expect(getBars(page, 'Sleep').nth(4)).toHaveAccessibleName(/: 3 hours$/);
  await expect(getBars(page, 'Sleep').nth(5)).toHaveAccessibleName(/: 6 hours 30 minutes$/);
  await expect(getBars(page, 'Bottles').nth(5)).toHaveAccessibleName(/: 210 ml$/);
});

test("a parent's earlier day gains the import, and loses it on Undo", async ({
  backend,
  openDevice,
  timeZone,
}) => {
  const { child, device, page } = await openImport({ backend, openDevice });
  const { page: parentPage } = await openDevice(await backend.createMember('parent', [child]));
  await openTodayTab(parentPage);
  await getButton(parentPage, 'Previous day').click();

  await importFile(device, buildRecentHistory(timeZone));
  await expect(getRows(parentPage, 'Bottle · 150 ml')).toContainText(/7:00 am/);
  await expect(getRows(parentPage, 'Bottle · 150 ml')).toContainText('Imported');

  await getButton(page, 'Undo import').click();
  await getButton(
    page.getByRole('dialog').or(page.getByRole('alertdialog')),
    'Undo import',
  ).click();
  await expect(getRows(parentPage, 'Bottle')).toHaveCount(0);
});

test('an undone import can be made again in another time zone', async ({ backend, openDevice }) => {
  const { owner, child, device, page } = await openImport({ backend, openDevice });
  await importFile(device, BOTTLE_FILE);
  await getButton(page, 'Done').click();
  await page.getByRole('button', { name: /^Import from another app/ }).click();
  await getButton(page, 'Undo the import of huckleberry.csv').click();
  await getButton(page, 'Undo import').click();
  await expect(page.getByRole('heading', { name: 'Past imports' })).toBeHidden();

  await chooseFile(device, BOTTLE_FILE);
  await searchTimeZones(page, 'japan');
  await page.getByRole('radio', { name: /^Tokyo/ }).click();
  await getImportButton(page).click();

  await expect(page.getByRole('heading', { name: '1 entry imported' })).toBeVisible();
  expect(await listLiveEntries(owner, child)).toMatchObject([
    { occurredAt: '2024-05-14T00:00:00.000Z' },
  ]);
});

test('going back from the time zones returns to the preview', async ({ backend, openDevice }) => {
  const { device, page } = await openImport({ backend, openDevice });
  await chooseFile(device, BOTTLE_FILE);
  await searchTimeZones(page, 'berlin');

  await getButton(page, 'Back').click();

  await expect(getImportButton(page)).toBeVisible();
});

test('the answers decide the child, the unit and the date order', async ({
  backend,
  openDevice,
}) => {
  const { owner, child, device, page } = await openImport(
    { backend, openDevice },
    { timeZone: 'UTC' },
  );
  await chooseFile(device, BABY_BUDDY_FILE);
  await expect(getButton(page, 'Show preview')).toBeDisabled();

  await answerQuestions(page, ['Mila Okafor', 'Fluid ounces', 'Day first']);
  await getImportButton(page).click();

  await expect(page.getByRole('heading', { name: '1 entry imported' })).toBeVisible();
  expect(await listLiveEntries(owner, child)).toMatchObject([
    { occurredAt: '2024-05-04T09:00:00.000Z', data: { amountMl: 133.08075 } },
  ]);
});

test('the same file again has nothing new', async ({ backend, openDevice }) => {
  const { device, page } = await openImport({ backend, openDevice });
  await importFile(device, BOTTLE_FILE);

  await chooseFile(device, BOTTLE_FILE);

  await expect(page.getByRole('heading', { name: 'Nothing new to add' })).toBeVisible();
  await expect(getImportButton(page)).toBeHidden();
});

const REFUSED_FILES = [
  ['an unknown format', buildFile('list.csv', ['item,price']), /doesn’t look like a CSV export/],
  ['another encoding', { ...BOTTLE_FILE, buffer: Buffer.from('é', 'latin1') }, /isn’t UTF-8 text/],
  ['an unclosed quote', buildHuckleberryFile([`${BOTTLE_ROW}"`]), /row on line 2 has a quotation/],
  ['too many bytes', { ...BOTTLE_FILE, buffer: Buffer.alloc(21 * 2 ** 20) }, /larger than 20 MB/],
];
for (const [description, file, expectedMessage] of REFUSED_FILES) {
  test(`a file with ${description} is refused in plain words`, async ({ backend, openDevice }) => {
    const { device, page } = await openImport({ backend, openDevice });

    await chooseFile(device, file);

    await expect(page.getByText(expectedMessage)).toBeVisible();
  });
}

test('offline, the preview stays and the import can be repeated', async ({
  backend,
  openDevice,
}) => {
  const { device, page } = await openImport({ backend, openDevice });
  await chooseFile(device, BOTTLE_FILE);
  await expect(getImportButton(page)).toBeVisible();
  await device.goOffline();
  await getImportButton(page).click();
  await expect(page.getByRole('alert')).toContainText('Try again');

  await device.goOnline();
  await getImportButton(page).click();

  await expect(page.getByRole('heading', { name: '1 entry imported' })).toBeVisible();
});

test('a retry after a lost reply adds nothing twice', async ({ backend, openDevice }) => {
  const { owner, child, device, page } = await openImport({ backend, openDevice });
  await chooseFile(device, BOTTLE_FILE);
  await expect(getImportButton(page)).toBeVisible();
  await device.dropNextReply('POST', IMPORTS_PATH);
  await getImportButton(page).click();
  await expect(page.getByRole('alert')).toBeVisible();

  await getImportButton(page).click();

  await expect(page.getByRole('heading', { name: 'It’s all here' })).toBeVisible();
  expect(await listLiveEntries(owner, child)).toHaveLength(1);
});

test('a slow upload can be cancelled', async ({ backend, openDevice }) => {
  const { device, page } = await openImport({ backend, openDevice });
  await device.holdRequests('POST', IMPORTS_PATH);
  await chooseFile(device, BOTTLE_FILE);
  await expect(page.getByRole('progressbar', { name: /your file/ })).toBeVisible();

  await getButton(page, 'Cancel').click();

  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test("a parent's export imports into another family's diary", async ({ backend, openDevice }) => {
  const daycareOwner = await backend.createAccount();
  const daycareChild = await backend.createChild(daycareOwner, { name: 'Zoë' });
  const data = { text: '=Très "calme", 😊' };
  await backend.createEntry(daycareOwner, daycareChild, { type: 'note', data });
  const parentDevice = await openDevice(await backend.createMember('parent', [daycareChild]));
  await openTodayTab(parentDevice.page);
  await getButton(parentDevice.page, 'Child profile').click();

  await parentDevice.page.getByRole('button', { name: /^Export the diary/ }).click();
  await expect.poll(() => parentDevice.getShares()).toHaveLength(1);
  const [{ fileName, text }] = await parentDevice.getShares();
  const { owner, child, device } = await openImport({ backend, openDevice });
  await importFile(device, buildFile(fileName, [text]));

  expect(fileName).toMatch(/^Bassinote Zoë \d{4}-\d\d-\d\d\.csv$/);
  expect(text).toMatch(/^\uFEFFType,Start,/);
  expect(await listLiveEntries(owner, child)).toMatchObject([{ type: 'note', data }]);
});
