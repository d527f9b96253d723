/** @jest-environment ./test/timeZoneEnvironment.js */
/* global setTimeZone */
import { hoursToMilliseconds } from 'date-fns';

import { toTime } from '../../test/diaryRecords';
import {
  getDayRange,
  getElapsed,
  getRecentDaysRange,
  listDayRanges,
  parseDateKey,
  toDateKey,
} from './days';

test.each([
  ['Europe/Berlin', '2024-03-31T12:00', 23],
  ['Europe/Berlin', '2024-10-27T12:00', 25],
  ['America/Sao_Paulo', '2018-11-04T12:00', 23],
  ['Australia/Lord_Howe', '2024-04-07T12:00', 24.5],
])('in %s the day of %s lasts %d hours', (timeZone, time, expectedHours) => {
  setTimeZone(timeZone);
  const { start, end } = getDayRange(toTime(time));
  expect(end - start).toBe(hoursToMilliseconds(expectedHours));
});

test('the last days across a clock change are consecutive dates that end today', () => {
  setTimeZone('America/New_York');
  const days = listDayRanges(getRecentDaysRange(3, toTime('2023-03-13T00:30')));
  expect(days.map((day) => toDateKey(day.start))).toEqual([
    '2023-03-11',
    '2023-03-12',
    '2023-03-13',
  ]);
});

test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
  'a date key keeps its date in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    expect(toDateKey(parseDateKey('2026-06-02'))).toBe('2026-06-02');
  },
);

test('the elapsed time since a future instant is zero', () => {
  expect(getElapsed(2000, 1000)).toBe(0);
});
