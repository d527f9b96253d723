import { buildSleep, toTime } from '../../test/diaryRecords';
import { isOpenSleep, isStaleSleep, markUnknownEnds } from './sleep';

function listOpenSleeps(entries) {
  return markUnknownEnds(entries).filter(isOpenSleep);
}

test('a finished sleep that syncs late leaves a later start open', () => {
  const started = buildSleep('2026-01-10T13:25');
  expect(listOpenSleeps([started, buildSleep('2026-01-10T13:00', '2026-01-10T13:20')])).toEqual([
    started,
  ]);
});

test('a later start leaves the earlier sleep with an unknown end', () => {
  const sleeps = markUnknownEnds([buildSleep('2026-01-10T13:00'), buildSleep('2026-01-10T15:00')]);
  expect(sleeps.map((sleep) => sleep.isEndUnknown)).toEqual([true, false]);
});

test('a sleep that ends after an open sleep starts supersedes it', () => {
  expect(
    listOpenSleeps([
      buildSleep('2026-01-10T13:00'),
      buildSleep('2026-01-10T12:00', '2026-01-10T13:10'),
    ]),
  ).toEqual([]);
});

test('of two sleeps with the same start only one is open', () => {
  expect(
    listOpenSleeps([buildSleep('2026-01-10T13:00'), buildSleep('2026-01-10T13:00')]),
  ).toHaveLength(1);
});

test.each([
  ['deleted', { deletedAt: 1 }],
  ['imported', { importId: 'import' }],
])('a %s sleep does not supersede an open one', (_name, overrides) => {
  const started = buildSleep('2026-01-10T13:00');
  const later = buildSleep('2026-01-10T14:00', '2026-01-10T15:00', overrides);
  expect(listOpenSleeps([started, later])).toEqual([started]);
});

test.each([
  ['2026-01-10T16:00', false],
  ['2026-01-10T16:01', true],
])('at %s a sleep open since midnight is stale: %p', (now, expected) => {
  expect(isStaleSleep(buildSleep('2026-01-10T00:00'), toTime(now))).toBe(expected);
});
