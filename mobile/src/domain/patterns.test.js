/** @jest-environment ./test/timeZoneEnvironment.js */
/* global setTimeZone */
import { buildBottle, buildSleep, toTime } from '../../test/diaryRecords';
import { getRecentDaysRange } from './days';
import { buildPatternDays, buildSeries, getTypicalSleepBlocks } from './patterns';

function buildDays(entries, now = toTime('2026-01-10T14:00')) {
  return buildPatternDays(entries, getRecentDaysRange(4, now), now);
}

beforeEach(() => setTimeZone('Europe/Berlin'));

describe('a series', () => {
  const buildBottles = () => [
    buildBottle('2026-01-07T09:00', 100),
    buildBottle('2026-01-09T09:00', 200),
    buildBottle('2026-01-10T09:00', 30),
  ];

  test('has a gap for a day with nothing logged', () => {
    expect(buildSeries(buildDays(buildBottles()), 'bottleMl').values).toEqual([100, null, 200, 30]);
  });

  test('leaves gaps and today out of its average', () => {
    expect(buildSeries(buildDays(buildBottles()), 'bottleMl').average).toBe(150);
  });

  test('has no average when only today has a value', () => {
    expect(
      buildSeries(buildDays([buildBottle('2026-01-10T09:00', 30)]), 'bottleMl').average,
    ).toBeNull();
  });

  test('has a gap in volume for a day whose bottles have no amount', () => {
    const days = buildDays([buildBottle('2026-01-09T09:00', undefined)]);
    expect(buildSeries(days, 'bottleMl').values).toEqual([null, null, null, null]);
  });
});

test('sleep blocks follow the wall clock on a day of 25 hours', () => {
  const days = buildDays(
    [buildSleep('2024-10-26T18:00', '2024-10-27T06:00')],
    toTime('2024-10-27T12:00'),
  );
  expect(days.slice(-2).map((day) => day.sleepBlocks)).toEqual([
    [{ start: 0.75, end: 1 }],
    [{ start: 0, end: 0.25 }],
  ]);
});

test('an open sleep from before the range is drawn on its first day', () => {
  const now = toTime('2026-01-10T06:00');
  const [day] = buildPatternDays([buildSleep('2026-01-09T20:00')], getRecentDaysRange(1, now), now);
  expect(day.sleepBlocks).toEqual([{ start: 0, end: 0.25 }]);
});

describe('typical sleep times', () => {
  test('join a night across midnight and leave out a rare nap', () => {
    const nights = [6, 7, 8].map((day) =>
      buildSleep(`2026-01-0${day}T21:00`, `2026-01-0${day + 1}T06:00`),
    );
    const days = buildDays([...nights, buildSleep('2026-01-08T12:00', '2026-01-08T13:00')]);
    expect(getTypicalSleepBlocks(days)).toEqual([{ start: 21 / 24, end: 6 / 24 }]);
  });

  test('need two complete days', () => {
    expect(
      getTypicalSleepBlocks(buildDays([buildSleep('2026-01-08T12:00', '2026-01-08T13:00')])),
    ).toEqual([]);
  });
});
