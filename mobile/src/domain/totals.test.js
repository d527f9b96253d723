/** @jest-environment ./test/timeZoneEnvironment.js */
/* global setTimeZone */
import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';

import { buildBottle, buildDiaper, buildEntry, buildSleep, toTime } from '../../test/diaryRecords';
import { getDayRange } from './days';
import { calculateTotals, getShiftRange } from './totals';

function getDayTotals(entries, date, now = '2030-01-01T00:00') {
  return calculateTotals(entries, getDayRange(toTime(`${date}T12:00`)), toTime(now));
}

beforeEach(() => setTimeZone('Europe/Berlin'));

describe('at a clock change', () => {
  test('a night of 11 hours splits into 4 and 7', () => {
    const entries = [buildSleep('2024-10-26T20:00', '2024-10-27T06:00')];
    expect(getDayTotals(entries, '2024-10-26').sleepMs).toBe(hoursToMilliseconds(4));
    expect(getDayTotals(entries, '2024-10-27').sleepMs).toBe(hoursToMilliseconds(7));
  });

  test('bottles near midnight stay on their own days', () => {
    setTimeZone('America/New_York');
    const entries = [
      buildBottle('2023-03-11T23:30-05:00', 100),
      buildBottle('2023-03-12T23:30-04:00', 120),
      buildBottle('2023-03-13T00:30-04:00', 90),
    ];
    const dates = ['2023-03-11', '2023-03-12', '2023-03-13'];
    expect(dates.map((date) => getDayTotals(entries, date).bottleMl)).toEqual([100, 120, 90]);
  });
});

describe('across midnight', () => {
  test('a sleep gives 180 minutes to one day and 20 to the next', () => {
    const entries = [buildSleep('2026-01-09T21:00', '2026-01-10T00:20')];
    expect(getDayTotals(entries, '2026-01-09').sleepMs).toBe(minutesToMilliseconds(180));
    expect(getDayTotals(entries, '2026-01-10').sleepMs).toBe(minutesToMilliseconds(20));
  });

  test('a feed counts once, on the day it began', () => {
    const entries = [buildEntry('feed', '2026-01-09T23:50', { kind: 'breastLeft', minutes: 20 })];
    expect(getDayTotals(entries, '2026-01-09').feedCount).toBe(1);
    expect(getDayTotals(entries, '2026-01-10').feedCount).toBe(0);
  });

  test('a sleep that ends at midnight is not on the next day', () => {
    const entries = [buildSleep('2026-01-09T21:00', '2026-01-10T00:00')];
    expect(getDayTotals(entries, '2026-01-10').entryCount).toBe(0);
  });
});

test('a deleted bottle counts for nothing', () => {
  const entries = [
    buildBottle('2026-01-09T08:00', 90),
    buildBottle('2026-01-09T11:00', 120),
    buildBottle('2026-01-09T14:00', 60, { deletedAt: toTime('2026-01-09T15:00') }),
  ];
  expect(getDayTotals(entries, '2026-01-09')).toMatchObject({ feedCount: 2, bottleMl: 210 });
});

test('bottle volume leaves out the amounts of other feeds', () => {
  const entries = [
    buildBottle('2026-01-09T08:00', 90),
    buildEntry('feed', '2026-01-09T12:00', { kind: 'solids', amountMl: 50 }),
  ];
  expect(getDayTotals(entries, '2026-01-09').bottleMl).toBe(90);
});

test('overlapping sleeps are both kept and their minutes count once', () => {
  const entries = [
    buildSleep('2026-01-09T19:50', '2026-01-09T20:36'),
    buildSleep('2026-01-09T20:35', '2026-01-09T21:10'),
  ];
  expect(getDayTotals(entries, '2026-01-09')).toMatchObject({
    sleepCount: 2,
    sleepMs: minutesToMilliseconds(80),
  });
});

test('an open sleep counts up to now', () => {
  const totals = getDayTotals([buildSleep('2026-01-09T13:05')], '2026-01-09', '2026-01-09T13:47');
  expect(totals.sleepMs).toBe(minutesToMilliseconds(42));
});

test('a sleep open for over 16 hours stays out of totals', () => {
  const totals = getDayTotals([buildSleep('2026-01-09T01:00')], '2026-01-09', '2026-01-09T17:01');
  expect(totals).toMatchObject({ sleepCount: 0, sleepMs: 0 });
});

test('a sleep with an unknown end stays out of totals', () => {
  const entries = [buildSleep('2026-01-09T13:00', null, { isEndUnknown: true })];
  expect(getDayTotals(entries, '2026-01-09', '2026-01-09T14:00')).toMatchObject({
    sleepCount: 0,
    sleepMs: 0,
  });
});

test('a shift includes the entries at its first and last instant', () => {
  const shift = { startedAt: toTime('2026-01-09T08:00'), endedAt: toTime('2026-01-09T12:00') };
  const times = [shift.startedAt - 1, shift.startedAt, shift.endedAt, shift.endedAt + 1];
  const entries = times.map((time) => buildDiaper(time));
  expect(calculateTotals(entries, getShiftRange(shift), shift.endedAt).entryCount).toBe(2);
});
