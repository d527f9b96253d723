import { expect, test } from './support/fixtures';
import { createDiary, getBars, getChart, logDay, openPatterns } from './support/patterns';
import { logWithTile, openTodayTab } from './support/today';

const GATE_MESSAGE = 'Patterns appear after a couple of days of logging.';
const DAYS_WITH_GAP = [
  { daysAgo: 3, amountMl: 100 },
  { daysAgo: 1, amountMl: 200 },
  { daysAgo: 0, amountMl: 30 },
];

test('acceptance 9: one day shows the message, three days show charts', async ({
  backend,
  openDevice,
}) => {
  const { owner, child } = await createDiary(backend, [{ daysAgo: 0 }]);
  const { page } = await openDevice(owner);
  await openPatterns(page);
  await expect(page.getByText(GATE_MESSAGE)).toBeVisible();

  await logDay(backend, owner, child, { daysAgo: 1 });
  await logDay(backend, owner, child, { daysAgo: 2 });

  for (const title of ['Sleep', 'Typical sleep times', 'Feeds', 'Bottles', 'Diapers']) {
    await expect(getChart(page, title).locator('svg rect').first()).toBeVisible();
  }
  await expect(page.getByText(GATE_MESSAGE)).toBeHidden();
});

test('the average leaves out today and the days with nothing logged', async ({
  backend,
  openDevice,
}) => {
  const { owner } = await createDiary(backend, DAYS_WITH_GAP);
  const { page } = await openDevice(owner);
  await openPatterns(page);

  await expect(getChart(page, 'Bottles')).toContainText('150 ml a day');
});

test('a screen reader gets the day and value of each bar', async ({ backend, openDevice }) => {
  const { owner } = await createDiary(backend, DAYS_WITH_GAP);
  const { page } = await openDevice(owner);
  await openPatterns(page);

  const bars = getBars(page, 'Sleep');
  await expect(bars.nth(4)).toHaveAccessibleName(/day, .+: Nothing logged$/);
  await expect(bars.nth(5)).toHaveAccessibleName(/day, .+: 1 hour 30 minutes$/);
  await expect(bars.nth(6)).toHaveAccessibleName(/day, .+: 1 hour 30 minutes so far$/);
});

test('a tap on a bar gives its value and opens that day', async ({ backend, openDevice }) => {
  const { owner } = await createDiary(backend, DAYS_WITH_GAP);
  const { page } = await openDevice(owner);
  await openPatterns(page);

  await getBars(page, 'Bottles').nth(5).click();
  await page.getByRole('button', { name: /^200 ml Open / }).click();

  await expect(page.getByRole('button', { name: /Bottle · 200 ml/ })).toBeVisible();
});

test('an entry logged on another tab is in the charts on return', async ({
  backend,
  openDevice,
}) => {
  const { owner } = await createDiary(backend, DAYS_WITH_GAP);
  const { page } = await openDevice(owner);
  await openPatterns(page);
  await expect(getBars(page, 'Diapers').last()).toHaveAccessibleName(/: 1 diaper/);

  await openTodayTab(page);
  await logWithTile(page, 'Diaper');
  await openPatterns(page);

  await expect(getBars(page, 'Diapers').last()).toHaveAccessibleName(/: 2 diapers/);
});

test('30 days reach a day that 7 days leave out', async ({ backend, openDevice }) => {
  const { owner } = await createDiary(backend, [{ daysAgo: 29, amountMl: 80 }, { daysAgo: 1 }]);
  const { page } = await openDevice(owner);
  await openPatterns(page);

  await page.getByRole('radio', { name: '30 days' }).click();

  await expect(getBars(page, 'Bottles').first()).toHaveAccessibleName(/: 80 ml$/);
});

test('bottle volume follows the user’s unit', async ({ backend, openDevice }) => {
  const { owner } = await createDiary(backend, DAYS_WITH_GAP);
  await owner.api.patch('/me', { unit: 'oz' });
  const { page } = await openDevice(owner);
  await openPatterns(page);

  await expect(getChart(page, 'Bottles')).toContainText('5 oz a day');
});

test('a history that ended long ago is one tap away', async ({ backend, openDevice }) => {
  const { owner } = await createDiary(backend, [
    { daysAgo: 101, amountMl: 70 },
    { daysAgo: 100, amountMl: 90 },
  ]);
  const { page } = await openDevice(owner);
  await openPatterns(page);

  await page.getByRole('button', { name: 'Show the latest logged days' }).click();

  await expect(getChart(page, 'Bottles')).toContainText('80 ml a day');
});

test('the charts wait for the full history', async ({ backend, openDevice }) => {
  const { owner } = await createDiary(backend, DAYS_WITH_GAP);
  let releaseHistory;
  const { page } = await openDevice(owner, {
    async beforeLoad(device) {
      releaseHistory = await device.holdRequests('GET', /\/entries/);
    },
  });
  await openPatterns(page);
  await expect(page.getByText('Fetching earlier days…').filter({ visible: true })).toBeVisible();

  await releaseHistory();

  await expect(getChart(page, 'Bottles')).toContainText('150 ml a day');
});

test('the child switcher changes whose charts are shown', async ({ backend, openDevice }) => {
  const { owner, child } = await createDiary(backend, DAYS_WITH_GAP, { name: 'Ada' });
  await backend.createChild(owner, { name: 'Leo', circleId: child.circleId });
  const { page } = await openDevice(owner);
  await openPatterns(page);

  await page.getByRole('button', { name: 'Patterns Ada' }).click();
  await page.getByRole('button', { name: 'Leo', exact: true }).click();

  await expect(page.getByText(GATE_MESSAGE)).toBeVisible();
});
