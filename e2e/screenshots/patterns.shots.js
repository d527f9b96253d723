import path from 'node:path';

import { expect, test } from '../support/fixtures';
import {
  createDiary,
  getBars,
  getChart,
  openPatterns,
  openReport,
  openSharedReport,
} from '../support/patterns';

const FULL_HEIGHT = 1640;

test('a week and a month', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount();
  const child = await backend.createChild(owner, { name: 'Mila Okafor' });
  await backend.createChild(owner, { name: 'Noah Berg', circleId: child.circleId });
  await backend.createHistory(child, 30);
  const device = await openDevice(owner);
  const { page } = device;
  await openPatterns(page);
  await expect(getChart(page, 'Sleep')).toBeVisible();
  await device.capture('patterns/week', { narrow: true });
  await device.capture('patterns/week-full', { height: FULL_HEIGHT });

  await page.getByRole('radio', { name: '30 days' }).click();
  await getBars(page, 'Sleep').nth(20).click();
  await device.capture('patterns/month', { narrow: true });
  await device.capture('patterns/month-full', { height: FULL_HEIGHT });
});

test('two days', async ({ backend, openDevice }) => {
  const { owner } = await createDiary(backend, [{ daysAgo: 1 }, { daysAgo: 0, amountMl: 60 }]);
  const device = await openDevice(owner);
  await openPatterns(device.page);
  await expect(getChart(device.page, 'Sleep')).toBeVisible();
  await device.capture('patterns/two-days', { height: FULL_HEIGHT });
});

test('gaps, ounces and a long name', async ({ backend, openDevice }) => {
  const days = [1, 2, 4, 5, 9, 10, 11, 16, 17, 22, 23, 24].map((daysAgo) => ({
    daysAgo,
    amountMl: 500 + ((daysAgo * 70) % 300),
  }));
  const name = 'Maximiliana-Wilhelmina-Konstantina-Marie';
  const { owner } = await createDiary(backend, days, { name });
  await owner.api.patch('/me', { unit: 'oz' });
  const device = await openDevice(owner);
  await openPatterns(device.page);
  await getBars(device.page, 'Sleep').nth(3).click();
  await device.capture('patterns/gaps-week', { height: FULL_HEIGHT, narrow: true });

  await device.page.getByRole('radio', { name: '30 days' }).click();
  await device.goOffline();
  await expect(
    device.page.getByText('Offline – will sync').filter({ visible: true }).first(),
  ).toBeVisible();
  await device.capture('patterns/gaps-month-offline', { height: FULL_HEIGHT });
});

test('the gate', async ({ backend, openDevice }) => {
  const { owner } = await createDiary(backend, [{ daysAgo: 0 }], { name: 'Noah Berg' });
  const device = await openDevice(owner);
  await openPatterns(device.page);
  await expect(device.page.getByText('No rush')).toBeVisible();
  await device.capture('patterns/gate');
});

test('a period with nothing logged', async ({ backend, openDevice }) => {
  const { owner } = await createDiary(backend, [{ daysAgo: 60 }, { daysAgo: 61 }]);
  const device = await openDevice(owner);
  await openPatterns(device.page);
  await expect(device.page.getByText('Show the latest logged days')).toBeVisible();
  await device.capture('patterns/empty-period');
});

test('before the history has arrived', async ({ backend, openDevice }) => {
  const { owner } = await createDiary(backend, [{ daysAgo: 0 }, { daysAgo: 5 }]);
  const device = await openDevice(owner, {
    beforeLoad: ({ holdRequests }) => holdRequests('GET', /\/entries/),
  });
  await openPatterns(device.page);
  await expect(device.page.getByText('Fetching earlier days…')).toBeVisible();
  await device.capture('patterns/loading');

  await device.goOffline();
  await expect(device.page.getByText('Earlier days aren’t here yet')).toBeVisible();
  await device.capture('patterns/offline');
});

test('the report', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.parent);
  await openReport(device.page);
  await expect(device.page.getByText('Medicines given')).toBeVisible();
  await device.capture('report/filled', { narrow: true });

  await device.page.getByLabel('From', { exact: true }).fill('2020-01-01');
  await expect(device.page.getByText('No doses logged on these days.')).toBeVisible();
  await device.capture('report/empty');
});

test('the printed report', async ({ backend, openDevice }) => {
  const owner = await backend.createAccount();
  const child = await backend.createChild(owner, {
    name: 'Mila Okafor',
    allergies: ['peanut', 'egg'],
    safetyNotes: 'Auto-injector is in the front of her bag.',
    medications: [{ name: 'Vitamin D', defaultDose: '1 drop' }],
  });
  await backend.createHistory(child, 30);
  const data = { name: 'Paracetamol', dose: '2.5 ml', text: '38.4 °C, teething' };
  await backend.createEntry(owner, child, { type: 'med', data });
  const device = await openDevice(owner);
  await openReport(device.page);

  const reportPage = await openSharedReport(device);
  await reportPage.pdf({ path: path.resolve(__dirname, '../../screenshots/report/printed.pdf') });
});
