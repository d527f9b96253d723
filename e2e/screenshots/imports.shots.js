import { expect, test } from '../support/fixtures';
import {
  answerQuestions,
  BABY_BUDDY_FILE,
  buildFile,
  buildHuckleberryFile,
  chooseFile,
  getDateKey,
  getImportButton,
  IMPORTS_PATH,
  openImport,
  searchTimeZones,
} from '../support/imports';
import { getButton } from '../support/rooms';

const HISTORY_DAY_COUNT = 200;

function buildHistory() {
  const rows = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => {
    const date = getDateKey('UTC', index + 2);
    return [
      ...['07', '11', '15'].map((hour) => `Feed,${date} ${hour}:00,,,Formula,Bottle,120ml,`),
      ...['08', '16'].map((hour) => `Diaper,${date} ${hour}:00,,,,,Pee,`),
      `Sleep,${date} 12:30,${date} 14:00,01:30,,,,`,
    ];
  });
  return buildHuckleberryFile([
    ...rows.flat(),
    `Meds,${getDateKey('UTC', 9)} 17:30,,,2.5ml,Paracetamol,,`,
    `Growth,${getDateKey('UTC', 20)} 10:00,,,7.4kg,66cm,,`,
    `Feed,${getDateKey('UTC', 4)} 10:00,,,Formula,Bottle,150oz,`,
    'Sleep,last night,,,,,,',
  ]);
}

test('from the file to the result', async ({ backend, openDevice }) => {
  const { device, page } = await openImport({ backend, openDevice }, { timeZone: 'Europe/London' });
  await device.capture('imports/start', { narrow: true });

  const release = await device.holdRequests('POST', IMPORTS_PATH);
  await chooseFile(device, buildHistory());
  await device.capture('imports/uploading');
  await release();
  await expect(getImportButton(page)).toBeVisible();
  await device.capture('imports/preview', { narrow: true });
  await device.capture('imports/preview-whole', { height: 1100 });

  await searchTimeZones(page, '');
  await device.capture('imports/time-zones', { narrow: true });
  await page.getByRole('textbox').fill('Atlantis');
  await device.capture('imports/time-zones-empty');
  await getButton(page, 'Back').click();

  await getImportButton(page).click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await device.capture('imports/result', { narrow: true });

  await chooseFile(device, buildHistory());
  await expect(page.getByText('Nothing new to add')).toBeVisible();
  await device.capture('imports/nothing-new');

  await getButton(page, 'Cancel').click();
  await expect(page.getByText('Past imports')).toBeVisible();
  await device.capture('imports/past-imports', { narrow: true });
  await page.getByRole('button', { name: /^Undo the import/ }).click();
  await device.capture('imports/undo');
});

test('questions', async ({ backend, openDevice }) => {
  const { device, page } = await openImport({ backend, openDevice }, { timeZone: 'Europe/London' });
  await chooseFile(device, BABY_BUDDY_FILE);
  await page.getByRole('radio', { name: 'Mila Okafor' }).click();
  await device.capture('imports/questions', { narrow: true });

  await answerQuestions(page, ['Fluid ounces', 'Day first']);
  await expect(getImportButton(page)).toBeVisible();
  await device.goOffline();
  await getImportButton(page).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await device.capture('imports/interrupted', { narrow: true });

  await getButton(page, 'Cancel').click();
  await expect(page.getByText('Importing needs a connection.')).toBeVisible();
  await device.capture('imports/offline');
});

test('refused', async ({ backend, openDevice }) => {
  const { device, page } = await openImport({ backend, openDevice });
  await chooseFile(
    device,
    buildFile('Shopping list for the week of the trip (final).csv', ['tea']),
  );
  await expect(page.getByText('We can’t import this file')).toBeVisible();
  await device.capture('imports/refused', { narrow: true });
});
