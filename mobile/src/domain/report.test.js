import { buildDiaper, buildEntry, buildHomeNote, toTime } from '../../test/diaryRecords';
import { parseDateKey, toDateKey } from './days';
import {
  buildReport,
  changeReportDate,
  getReportRange,
  mergeEmptyDays,
  summarizeDoses,
} from './report';

const NOW = toTime('2026-01-10T14:00');
const DATES = { firstDay: parseDateKey('2026-01-04'), lastDay: parseDateKey('2026-01-08') };

function buildDatesReport(records) {
  return buildReport({ entries: [], homeNotes: [], ...records }, getReportRange(DATES), NOW);
}

test.each([
  ['firstDay', '2026-01-01', '2026-01-01', '2026-01-08', null],
  ['lastDay', '2026-01-10', '2026-01-04', '2026-01-10', null],
  ['lastDay', '2026-01-12', '2026-01-04', '2026-01-10', 'future'],
  ['firstDay', '2026-01-09', '2026-01-09', '2026-01-09', 'order'],
  ['lastDay', '2025-06-01', '2025-06-01', '2025-06-01', 'order'],
  ['firstDay', '2024-01-01', '2024-01-01', '2024-12-31', 'length'],
])('setting %s to %s gives %s to %s, adjusted for %p', (field, date, ...expected) => {
  const { dates, adjustment } = changeReportDate(DATES, field, toTime(`${date}T09:00`), NOW);
  expect([toDateKey(dates.firstDay), toDateKey(dates.lastDay), adjustment]).toEqual(expected);
});

test('a home dose belongs to the day it was given, not the day of its note', () => {
  const medication = { name: 'Paracetamol', dose: '2.5 ml' };
  const inside = buildHomeNote('2026-01-09T07:00', {
    medication,
    givenAt: toTime('2026-01-08T23:00'),
  });
  const before = buildHomeNote('2026-01-04T07:00', {
    medication,
    givenAt: toTime('2026-01-03T23:00'),
  });
  const { doses } = buildDatesReport({ homeNotes: [inside, before] });
  expect(doses.map((dose) => dose.record)).toEqual([inside]);
});

test('doses are counted for each medicine, whatever the letter case', () => {
  const entries = ['Paracetamol', 'Vitamin D', 'paracetamol'].map((name, index) =>
    buildEntry('med', `2026-01-05T0${index}:00`, { name, dose: '' }),
  );
  const summaries = summarizeDoses(buildDatesReport({ entries }).doses);
  expect(summaries.map(({ lastDose, count }) => [lastDose.key, count])).toEqual([
    ['paracetamol', 2],
    ['vitamin d', 1],
  ]);
});

test('consecutive days with nothing logged share one row', () => {
  const { days } = buildDatesReport({ entries: [buildDiaper('2026-01-07T09:00')] });
  const rows = mergeEmptyDays(days).map(({ start, end }) => [toDateKey(start), toDateKey(end - 1)]);
  expect(rows).toEqual([
    ['2026-01-04', '2026-01-06'],
    ['2026-01-07', '2026-01-07'],
    ['2026-01-08', '2026-01-08'],
  ]);
});
