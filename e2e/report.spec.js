import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { createDiary, openReport, openSharedReport } from './support/patterns';

const DAYS = [
  { daysAgo: 45, amountMl: 70 },
  { daysAgo: 1, amountMl: 210 },
];

test('a parent’s report holds allergies, every dose and the daily totals', async ({
  backend,
  openDevice,
}) => {
  const { owner, child } = await createDiary(backend, DAYS, {
    allergies: ['peanut', '<b>egg</b>'],
  });
  const parent = await backend.createMember('parent', [child], 'Priya');
  await backend.createEntry(owner, child, {
    type: 'med',
    data: { name: 'Vitamin D', dose: '1 drop' },
  });
  await parent.api.post('/home-notes', {
    clientId: randomUUID(),
    childId: child.id,
    text: 'Warm in the night',
    medication: { name: 'Paracetamol', dose: '2.5 ml' },
    givenAt: new Date(Date.now() - 3_600_000).toISOString(),
  });
  const device = await openDevice(parent);
  await openReport(device.page);

  const report = await openSharedReport(device);

  await expect(report.getByText('peanut and <b>egg</b>')).toBeVisible();
  await expect(report.getByRole('row', { name: 'Vitamin D 1 drop Rosa' })).toBeVisible();
  await expect(
    report.getByRole('row', { name: 'Paracetamol 2.5 ml Priya, at home' }),
  ).toBeVisible();
  await expect(report.getByRole('row', { name: '1 h 30 min 1 210 ml 1 1 0' })).toBeVisible();
});

test('custom dates decide which days are in the report', async ({
  backend,
  openDevice,
  timeZone,
}) => {
  const getDateKey = (daysAgo) =>
    new Date(Date.now() - daysAgo * 86_400_000).toLocaleDateString('en-CA', { timeZone });
  const { owner } = await createDiary(backend, DAYS);
  const device = await openDevice(owner);
  await openReport(device.page);

  await device.page.getByLabel('From', { exact: true }).fill(getDateKey(50));
  await device.page.getByLabel('To', { exact: true }).fill(getDateKey(40));
  const report = await openSharedReport(device);

  await expect(report.getByRole('cell', { name: / ml$/ })).toHaveText(['70 ml']);
});

test('a report is made offline', async ({ backend, openDevice }) => {
  const { owner } = await createDiary(backend, DAYS);
  const device = await openDevice(owner);
  await openReport(device.page);
  await device.goOffline();

  await device.page.getByRole('radio', { name: '90 days' }).click();
  const report = await openSharedReport(device);

  await expect(report.getByRole('cell', { name: / ml$/ })).toHaveText(['70 ml', '210 ml']);
});
