/** @jest-environment ./test/timeZoneEnvironment.js */
/* global setTimeZone */
import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';

import { buildDiaper, buildSleep, toTime } from '../../test/diaryRecords';
import {
  applyDay,
  applyTimeOfDay,
  clampTime,
  getEditWindow,
  getLogWindow,
  getPastSleepStartWindow,
  getSleepEndWindow,
  getSleepStartWindow,
  listWindowDays,
} from './logTime';

function pickTime(now, dayIndex, clockTime) {
  const window = getLogWindow(now);
  const timeOnDay = applyDay(now, listWindowDays(window)[dayIndex]);
  return clampTime(applyTimeOfDay(timeOnDay, new Date(`2000-01-01T${clockTime}`)), window);
}

beforeEach(() => setTimeZone('America/Chicago'));

describe('a new entry', () => {
  test('Yesterday 23:50 at 00:10 is 20 minutes ago', () => {
    const now = toTime('2026-01-10T00:10');
    expect(pickTime(now, 1, '23:50')).toEqual({
      time: now - minutesToMilliseconds(20),
      reason: null,
    });
  });

  test('Today 15:00 at 14:00 is clamped to now', () => {
    const now = toTime('2026-01-10T14:00');
    expect(pickTime(now, 0, '15:00')).toEqual({ time: now, reason: 'future' });
  });

  test('25 hours ago is clamped to 24 hours ago', () => {
    const now = toTime('2026-01-10T14:00');
    expect(pickTime(now, 1, '13:00')).toEqual({
      time: now - hoursToMilliseconds(24),
      reason: 'tooEarly',
    });
  });

  test('a sleep cannot start before the last one ended', () => {
    const lastSleep = buildSleep('2026-01-10T12:00', '2026-01-10T13:00');
    const window = getSleepStartWindow(toTime('2026-01-10T14:00'), lastSleep);
    expect(clampTime(toTime('2026-01-10T12:30'), window)).toEqual({
      time: lastSleep.endedAt,
      reason: 'beforeLastSleep',
    });
  });
});

describe('in a repeated hour', () => {
  test.each(['2020-11-01T06:06:30Z', '2020-11-01T07:06:30Z'])(
    'confirming the picker does not move %s',
    (text) => {
      const time = toTime(text);
      const timeOnDay = applyDay(time, toTime('2020-11-01T00:00'));
      expect(applyTimeOfDay(timeOnDay, new Date('2000-01-01T01:06'))).toBe(time);
    },
  );

  test('a picked minute stays in the same occurrence of the hour', () => {
    expect(pickTime(toTime('2020-11-01T07:30Z'), 0, '01:10').time).toBe(
      toTime('2020-11-01T07:10Z'),
    );
  });

  test('a picked time before the change keeps its wall-clock time', () => {
    expect(pickTime(toTime('2020-11-01T09:00'), 0, '00:30').time).toBe(toTime('2020-11-01T05:30Z'));
  });
});

describe('an edit', () => {
  test('may move an old entry within 24 hours before it was logged', () => {
    const window = getEditWindow(buildDiaper('2026-01-05T12:00'));
    expect(window).toMatchObject({
      min: toTime('2026-01-04T12:00'),
      max: toTime('2026-01-05T12:00'),
    });
  });

  test('cannot move the start of a sleep past its end', () => {
    const sleep = buildSleep('2026-01-10T10:00', '2026-01-10T11:00', {
      loggedAt: toTime('2026-01-10T12:00'),
    });
    expect(clampTime(toTime('2026-01-10T11:30'), getEditWindow(sleep))).toEqual({
      time: sleep.endedAt,
      reason: 'afterEnd',
    });
  });

  test('keeps the start of a sleep that ended over 24 hours before it was imported', () => {
    const sleep = buildSleep('2025-06-01T10:00', '2025-06-01T11:00', {
      loggedAt: toTime('2026-01-10T12:00'),
    });
    expect(clampTime(sleep.loggedAt, getEditWindow(sleep)).time).toBe(sleep.occurredAt);
  });

  test('may end a sleep at any time from its start to now', () => {
    const sleep = buildSleep('2026-01-07T20:00');
    const now = toTime('2026-01-10T09:00');
    expect(getSleepEndWindow(sleep, now)).toMatchObject({ min: sleep.occurredAt, max: now });
  });
});

test("a past sleep's start window stays ordered when its end has left the 24 hours", () => {
  const now = toTime('2026-01-10T14:00');
  const { min } = getLogWindow(now);
  expect(getPastSleepStartWindow(now, min - 1000)).toMatchObject({ min, max: min });
});
