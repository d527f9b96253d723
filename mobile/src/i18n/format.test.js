/** @jest-environment ./test/timeZoneEnvironment.js */
/* global setTimeZone */
import { minutesToMilliseconds } from 'date-fns';

import { toTime } from '../../test/diaryRecords';
import { createEnglishFormat } from '../../test/englishFormat';

beforeEach(() => setTimeZone('America/Chicago'));

describe('times', () => {
  test.each([
    ['America/Denver', '9:25 am'],
    ['America/Los_Angeles', '8:25 am'],
  ])('in %s a nap at 15:25 UTC shows as %s', (timeZone, expected) => {
    setTimeZone(timeZone);
    expect(createEnglishFormat().formatTime(toTime('2026-08-16T15:25Z'))).toBe(expected);
  });

  test.each(['America/Denver', 'America/Los_Angeles'])(
    'the elapsed time is the same in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      expect(
        createEnglishFormat().formatAgo(toTime('2026-08-16T15:25Z'), toTime('2026-08-16T16:35Z')),
      ).toBe('1:10 ago');
    },
  );

  test.each(['2020-11-01T06:06Z', '2020-11-01T07:06Z'])(
    '%s in a repeated hour shows as 1:06',
    (time) => {
      expect(createEnglishFormat().formatTime(toTime(time))).toBe('1:06 am');
    },
  );

  test('the 24-hour setting overrides the custom of the region', () => {
    expect(
      createEnglishFormat({ uses24HourClock: true }).formatTime(toTime('2026-01-10T00:05')),
    ).toBe('00:05');
  });

  test.each([
    [{ uses24HourClock: false }, '6 pm'],
    [{ uses24HourClock: true }, '18:00'],
    [{ locale: 'en-GB', uses24HourClock: null }, '18:00'],
  ])('with %j an hour shows as %s', (settings, expected) => {
    expect(createEnglishFormat(settings).formatHour(18)).toBe(expected);
  });

  test.each([
    ['2026-01-10T08:00', '8:00 am'],
    ['2026-01-09T21:00', 'yesterday 9:00 pm'],
    ['2026-01-03T21:00', 'Jan 3, 9:00 pm'],
    ['2025-01-10T21:00', 'Jan 10, 2025, 9:00 pm'],
  ])('%s names its day as "%s"', (time, expected) => {
    expect(createEnglishFormat().formatDayTime(toTime(time), toTime('2026-01-10T12:00'))).toBe(
      expected,
    );
  });

  test.each([
    ['2026-01-10T08:00', '2026-01-10T11:00', '8:00 am to 11:00 am'],
    ['2026-01-09T08:00', '2026-01-09T11:00', 'yesterday 8:00 am to 11:00 am'],
    ['2026-01-07T08:00', '2026-01-10T11:00', 'Jan 7, 8:00 am to today 11:00 am'],
  ])('the range from %s to %s shows as "%s"', (start, end, expected) => {
    const times = [start, end, '2026-01-10T12:00'].map(toTime);
    expect(createEnglishFormat().formatTimeRange(...times)).toBe(expected);
  });

  test('a birth date does not move west of UTC', () => {
    expect(createEnglishFormat().formatBirthDate('2026-06-02')).toBe('June 2, 2026');
  });
});

describe('durations', () => {
  test.each([
    [-3, '0 min ago'],
    [0.9, '0 min ago'],
    [55, '55 min ago'],
    [70, '1:10 ago'],
    [24 * 60, '1 day ago'],
    [50 * 60, '2 days ago'],
  ])('%d minutes back is "%s"', (minutes, expected) => {
    expect(createEnglishFormat().formatAgo(0, minutesToMilliseconds(minutes))).toBe(expected);
  });

  test.each([
    [2.9, '2 min', '0:02', '2 minutes'],
    [60, '1 h', '1:00', '1 hour'],
    [110, '1 h 50 min', '1:50', '1 hour 50 minutes'],
  ])('%d minutes are "%s", "%s" on a timer and "%s" aloud', (minutes, ...expected) => {
    const { formatDuration, formatElapsed, formatSpokenDuration } = createEnglishFormat();
    const formatters = [formatDuration, formatElapsed, formatSpokenDuration];
    expect(formatters.map((formatter) => formatter(minutesToMilliseconds(minutes)))).toEqual(
      expected,
    );
  });
});

test.each([
  [{ unit: 'ml' }, '74 ml'],
  [{ unit: 'oz' }, '2.5 oz'],
  [{ unit: 'oz', locale: 'de-DE' }, '2,5 oz'],
])('with %j 73.93 ml shows as %s', (settings, expected) => {
  expect(createEnglishFormat(settings).formatAmount(73.93)).toBe(expected);
});

test.each([
  ['2027-01-11', 'Newborn'],
  ['2027-01-09', '1 day'],
  ['2026-12-27', '2 weeks'],
  ['2026-10-10', '3 months'],
  ['2025-01-11', '23 months'],
  ['2025-01-10', '2 years'],
])('a child born on %s is "%s" on 2027-01-10', (birthDate, expected) => {
  expect(createEnglishFormat().formatAge(birthDate, toTime('2027-01-10T00:30'))).toBe(expected);
});

test.each([
  [[], ''],
  [['peanut'], 'peanut'],
  [['peanut', 'egg', 'soy'], 'peanut, egg and soy'],
])('the list %j reads "%s"', (items, expected) => {
  expect(createEnglishFormat().formatList(items)).toBe(expected);
});

test('the totals line leaves out what was not logged', () => {
  const totals = {
    feedCount: 1,
    diaperCount: 0,
    sleepCount: 2,
    sleepMs: minutesToMilliseconds(550),
  };
  expect(createEnglishFormat().formatTotals(totals)).toBe('1 feed · 9 h 10 min sleep');
});

test('the error for a large amount names the limit in the user’s unit', () => {
  expect(createEnglishFormat({ unit: 'oz' }).formatAmountError('tooLarge')).toBe(
    'Enter up to 67.5 oz.',
  );
});
