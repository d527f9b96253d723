import { expect } from '@playwright/test';

const MINUTES_IN_DAY = 24 * 60;

export async function openPatterns(page) {
  await page.getByRole('tab', { name: 'Patterns' }).click();
}

export async function openReport(page) {
  await openPatterns(page);
  await page.getByRole('button', { name: /^Report for the doctor/ }).click();
}

/** Shares the report, and resolves to a page that shows the document that would be printed. */
export async function openSharedReport(device) {
  await device.page.getByRole('button', { name: 'Share PDF' }).click();
  await expect.poll(() => device.getShares()).toHaveLength(1);
  const [{ html }] = await device.getShares();
  const reportPage = await device.context.newPage();
  await reportPage.setContent(html);
  return reportPage;
}

export function getChart(page, title) {
  return page.getByRole('group', { name: title, exact: true });
}

/** The bars of a chart, oldest first. Each is named "<day>: <value>". */
export function getBars(page, title) {
  return getChart(page, title).getByRole('button', { name: /: / });
}

/** Logs a nap of 90 minutes, a bottle of `amountMl` and a diaper, `daysAgo` days before today. */
export async function logDay(backend, author, child, { daysAgo, amountMl = 120 }) {
  const minutesAgo = daysAgo * MINUTES_IN_DAY;
  const sleepStart = Date.now() - (minutesAgo + 180) * 60_000;
  const entries = [
    {
      type: 'sleep',
      occurredAt: new Date(sleepStart).toISOString(),
      endedAt: new Date(sleepStart + 90 * 60_000).toISOString(),
    },
    { type: 'feed', data: { kind: 'bottle', amountMl }, minutesAgo: minutesAgo + 60 },
    { type: 'diaper', data: { wet: true, dirty: false }, minutesAgo: minutesAgo + 30 },
  ];
  await Promise.all(entries.map((entry) => backend.createEntry(author, child, entry)));
}

/** Resolves to a new `{owner, child}` with `logDay` applied to each of `days`. */
export async function createDiary(backend, days, childFields) {
  const owner = await backend.createAccount();
  const child = await backend.createChild(owner, childFields);
  await Promise.all(days.map((day) => logDay(backend, owner, child, day)));
  return { owner, child };
}
