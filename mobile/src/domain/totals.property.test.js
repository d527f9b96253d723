/** @jest-environment ./test/timeZoneEnvironment.js */
/* global setTimeZone */
import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';
import fc from 'fast-check';

import { buildBottle, buildDiaper, buildSleep } from '../../test/diaryRecords';
import { getRecentDaysRange } from './days';
import { buildPatternDays } from './patterns';
import { buildTimeline } from './timeline';
import { calculateTotals, getShiftRange } from './totals';

const RUN_OPTIONS = { seed: 20240331, numRuns: 300 };
const HISTORY_MINUTES = 5 * 24 * 60;

// Each history starts two days before a clock change, some of which skip or repeat midnight.
const clockChanges = fc.constantFrom(
  ['Europe/Berlin', '2024-03-31'],
  ['Europe/Berlin', '2024-10-27'],
  ['America/New_York', '2023-03-12'],
  ['America/Chicago', '2020-11-01'],
  ['America/Sao_Paulo', '2018-11-04'],
  ['America/Havana', '2023-11-05'],
  ['Australia/Lord_Howe', '2024-04-07'],
  ['Pacific/Apia', '2011-12-30'],
);
const anyZones = fc.tuple(
  fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  fc.constantFrom('2024-03-10', '2024-03-31', '2024-10-27', '2024-11-03'),
);
const histories = fc.record({
  location: fc.oneof(clockChanges, anyZones),
  events: fc.array(
    fc.record({
      type: fc.constantFrom('sleep', 'feed', 'diaper'),
      startMinute: fc.noBias(fc.nat(HISTORY_MINUTES)),
      minuteCount: fc.noBias(fc.nat(30 * 60)),
      amountMl: fc.integer({ min: 1, max: 300 }),
      isDeleted: fc.boolean(),
    }),
    { maxLength: 30, size: 'max' },
  ),
});

function buildDiary({ location: [timeZone, date], events }) {
  setTimeZone(timeZone);
  const origin = Date.parse(date) - hoursToMilliseconds(48);
  const entries = events.map(({ type, startMinute, minuteCount, amountMl, isDeleted }) => {
    const start = origin + minutesToMilliseconds(startMinute);
    const overrides = { deletedAt: isDeleted ? start : null };
    if (type === 'feed') return buildBottle(start, amountMl, overrides);
    if (type === 'diaper') return buildDiaper(start, overrides);
    return buildSleep(start, start + minutesToMilliseconds(minuteCount), overrides);
  });
  const now = origin + hoursToMilliseconds(7 * 24);
  const range = getRecentDaysRange(10, now);
  return { entries, now, range, days: buildPatternDays(entries, range, now) };
}

/** Counts minute by minute, which shares no logic with the interval union under test. */
function countAsleepMinutes(events) {
  const asleepMinutes = new Set();
  for (const event of events.filter(({ type, isDeleted }) => type === 'sleep' && !isDeleted)) {
    for (let offset = 0; offset < event.minuteCount; offset += 1) {
      asleepMinutes.add(event.startMinute + offset);
    }
  }
  return asleepMinutes.size;
}

function sumMetric(days, metric) {
  return days.reduce((sum, day) => sum + day.totals[metric], 0);
}

function assertForHistories(checkDiary) {
  fc.assert(
    fc.property(histories, (history) => checkDiary(buildDiary(history), history.events)),
    RUN_OPTIONS,
  );
}

test('daily sleep adds up to the union of the intervals in any zone', () => {
  assertForHistories(({ days }, events) => {
    expect(sumMetric(days, 'sleepMs')).toBe(minutesToMilliseconds(countAsleepMinutes(events)));
  });
});

test('every feed counts on exactly one day', () => {
  assertForHistories(({ days }, events) => {
    const feeds = events.filter(({ type, isDeleted }) => type === 'feed' && !isDeleted);
    expect(sumMetric(days, 'feedCount')).toBe(feeds.length);
  });
});

test('the totals of the entries on a day’s timeline equal that day in Patterns', () => {
  assertForHistories(({ entries, days, now }) => {
    for (const day of days) {
      const timeline = buildTimeline({ entries, handoffs: [], homeNotes: [] }, day, now);
      const shownEntries = timeline.map((item) => item.record);
      expect(calculateTotals(shownEntries, day, now)).toEqual(day.totals);
    }
  });
});

test('a handoff over several days equals the sum of those days in Patterns', () => {
  assertForHistories(({ entries, days, range, now }) => {
    const shiftRange = getShiftRange({ startedAt: range.start, endedAt: now });
    const shiftTotals = calculateTotals(entries, shiftRange, now);
    for (const metric of ['feedCount', 'bottleMl', 'diaperCount', 'sleepMs']) {
      expect(shiftTotals[metric]).toBe(sumMetric(days, metric));
    }
  });
});

test('every sleep block lies on the clock face and runs forward', () => {
  assertForHistories(({ days }) => {
    const blocks = days.flatMap((day) => day.sleepBlocks);
    expect(blocks.filter(({ start, end }) => !(start >= 0 && start <= end && end <= 1))).toEqual(
      [],
    );
  });
});
