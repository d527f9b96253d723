import { getButton, openProfile } from './rooms';

const HUCKLEBERRY_HEADER =
  'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes';
const MS_PER_DAY = 24 * 60 * 60 * 1000;

export const IMPORTS_PATH = /\/imports$/;

export function buildFile(name, lines) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

export function buildHuckleberryFile(rows) {
  return buildFile('huckleberry.csv', [HUCKLEBERRY_HEADER, ...rows]);
}

/** Two children, amounts without a unit, and dates that read both day first and month first. */
export const BABY_BUDDY_FILE = buildFile('Feeding.csv', [
  'id;child_id;child_first_name;child_last_name;start;end;type;method;amount',
  '1;1;Mila;Okafor;04/05/2024 09:00;04/05/2024 09:15;formula;bottle;4,5',
  '2;2;Otto;Okafor;04/05/2024 09:30;04/05/2024 09:45;formula;bottle;3',
]);

/** Returns the date `daysAgo` days before today in `timeZone`, as "2026-05-04". */
export function getDateKey(timeZone, daysAgo) {
  return new Date(Date.now() - daysAgo * MS_PER_DAY).toLocaleDateString('en-CA', { timeZone });
}

/** Opens the Import screen of a new owner's child Mila. */
export async function openImport({ backend, openDevice }, deviceOptions) {
  const owner = await backend.createAccount();
  const child = await backend.createChild(owner, { name: 'Mila' });
  const device = await openDevice(owner, deviceOptions);
  await openProfile(device.page, 'Mila');
  await device.page.getByRole('button', { name: /^Import from another app/ }).click();
  return { owner, child, device, page: device.page };
}

export function chooseFile(device, file) {
  const name = /^(Choose a file|Choose another file|Import another file)$/;
  return device.pickFile(device.page.getByRole('button', { name }), file);
}

export function getImportButton(page) {
  return page.getByRole('button', { name: /^Import [\d,]+ entr/ });
}

export async function importFile(device, file) {
  await chooseFile(device, file);
  await getImportButton(device.page).click();
  await device.page.getByRole('heading', { name: /imported$/ }).waitFor();
}

export async function answerQuestions(page, choices) {
  for (const choice of choices) {
    await page.getByRole('radio', { name: new RegExp(`^${choice}`) }).click();
  }
  await getButton(page, 'Show preview').click();
}

export async function searchTimeZones(page, query) {
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('textbox', { name: 'Search for a city or country' }).fill(query);
}
