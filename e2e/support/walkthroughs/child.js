import {
  answerQuestions,
  BABY_BUDDY_FILE,
  buildFile,
  chooseFile,
  getImportButton,
  searchTimeZones,
} from '../imports';
import { getBars, getChart, logDay, openPatterns, openReport } from '../patterns';
import { changeProfile, getButton, getTextField, openProfile } from '../rooms';
import { createNursery, tapButton } from './steps';

async function walkImport(device, inspect) {
  const { page } = device;
  await tapButton(page, 'Import from another app');
  await inspect('import', getButton(page, 'Choose a file'));
  await chooseFile(device, buildFile('list.csv', ['tea']));
  await inspect('import-refused', page.getByText('We can’t import this file'));
  await chooseFile(device, BABY_BUDDY_FILE);
  await inspect('import-questions', page.getByRole('radio'));
  await answerQuestions(page, ['Mila Okafor', 'Fluid ounces', 'Day first']);
  await inspect('import-preview', getImportButton(page));
  await searchTimeZones(page, 'Ber');
  await inspect('import-time-zones', page.getByText('Berlin'));
  await tapButton(page, 'Back');
  await getImportButton(page).click();
  await inspect('import-result', getButton(page, 'Done'));
  await tapButton(page, 'Back');
}

export async function walkProfile({ backend, openDevice, inspect }) {
  const { owner } = await createNursery(backend);
  const device = await openDevice(owner);
  const { page } = device;
  await openProfile(page, 'Mila');
  await inspect('profile', getButton(page, 'Edit'));

  await tapButton(page, 'Edit');
  await getTextField(page, 'Instructions').fill('Warm the bottle a little.');
  await changeProfile(owner, 'Mila', { instructions: 'Naps at two.' });
  await inspect('child-form', page.getByText('Someone just updated this profile'));
  await tapButton(page, 'Save');
  await inspect('conflict', page.getByText('Two versions'));

  await page.reload();
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await openProfile(page, 'Mila');
  await walkImport(device, inspect);
}

export async function walkPatterns({ backend, openDevice, inspect }) {
  const { owner, children } = await createNursery(backend);
  for (const daysAgo of [0, 1, 3]) await logDay(backend, owner, children.Mila, { daysAgo });
  const { page } = await openDevice(owner);
  await openPatterns(page);
  await inspect('patterns-week', getChart(page, 'Sleep'));
  await page.getByRole('radio', { name: '30 days' }).click();
  await getBars(page, 'Sleep').nth(28).click();
  await inspect('patterns-month', getChart(page, 'Sleep'));
  await openReport(page);
  await inspect('report', page.getByText('Medicines given'));
}
