/** @jest-environment ./test/timeZoneEnvironment.js */
/* global setTimeZone */
import {
  buildBottle,
  buildDiaper,
  buildHomeNote,
  buildSleep,
  toTime,
} from '../../test/diaryRecords';
import { getDayRange } from './days';
import { buildTimeline } from './timeline';

function listDayRecords(records, time) {
  const now = toTime(time);
  const allRecords = { entries: [], handoffs: [], homeNotes: [], ...records };
  return buildTimeline(allRecords, getDayRange(now), now).map((item) => item.record);
}

beforeEach(() => setTimeZone('America/Los_Angeles'));

test('a morning entry is still in Today after midnight in UTC', () => {
  const entries = [buildDiaper('2026-01-09T09:00-08:00')];
  expect(listDayRecords({ entries }, '2026-01-09T18:00-08:00')).toEqual(entries);
});

test.each(['2026-01-09T23:00', '2026-01-10T08:00'])(
  'a sleep across midnight is listed at %s',
  (time) => {
    const entries = [buildSleep('2026-01-09T21:00', '2026-01-10T00:20')];
    expect(listDayRecords({ entries }, time)).toEqual(entries);
  },
);

test('an open sleep from yesterday is listed today', () => {
  const entries = [buildSleep('2026-01-09T21:00')];
  expect(listDayRecords({ entries }, '2026-01-10T00:00')).toEqual(entries);
});

test('a sleep with an unknown end is listed only on the day it began', () => {
  const entries = [buildSleep('2026-01-09T21:00', null, { isEndUnknown: true })];
  expect(listDayRecords({ entries }, '2026-01-10T08:00')).toEqual([]);
});

test('entries in a repeated hour are in true order', () => {
  setTimeZone('America/Chicago');
  const [first, second] = [buildDiaper('2020-11-01T06:06Z'), buildDiaper('2020-11-01T07:06Z')];
  expect(listDayRecords({ entries: [first, second] }, '2020-11-01T12:00')).toEqual([second, first]);
});

test('a backdated feed sorts by its own time, not by when it was logged', () => {
  const latest = buildBottle('2026-01-09T11:00', 90);
  const backdated = buildBottle('2026-01-09T09:00', 90, { loggedAt: toTime('2026-01-09T12:00') });
  expect(listDayRecords({ entries: [backdated, latest] }, '2026-01-09T12:00')).toEqual([
    latest,
    backdated,
  ]);
});

test('handoffs and home notes sit between the entries by time', () => {
  const homeNote = buildHomeNote('2026-01-09T07:00');
  const diaper = buildDiaper('2026-01-09T09:00');
  const handoff = { clientId: 'handoff', summary: { endedAt: toTime('2026-01-09T12:00') } };
  const records = { entries: [diaper], handoffs: [handoff], homeNotes: [homeNote] };
  expect(listDayRecords(records, '2026-01-09T13:00')).toEqual([handoff, diaper, homeNote]);
});

test('a deleted home note is not listed', () => {
  const homeNotes = [buildHomeNote('2026-01-09T07:00', { deletedAt: toTime('2026-01-09T08:00') })];
  expect(listDayRecords({ homeNotes }, '2026-01-09T13:00')).toEqual([]);
});
