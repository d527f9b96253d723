import { minutesToMilliseconds } from 'date-fns';

import { buildSleep, toTime } from '../../test/diaryRecords';
import { getChildShifts, getSleepStatus } from './status';

test('the time asleep comes from the start, however long the app was in the background', () => {
  const status = getSleepStatus(
    { openSleep: buildSleep('2026-01-10T10:00') },
    toTime('2026-01-10T10:12'),
  );
  expect(status).toMatchObject({ state: 'asleep', elapsedMs: minutesToMilliseconds(12) });
});

test('a child is awake since the end of the last sleep, also past midnight', () => {
  const lastSleep = buildSleep('2026-01-09T21:00', '2026-01-09T23:30');
  const status = getSleepStatus({ openSleep: null, lastSleep }, toTime('2026-01-10T00:10'));
  expect(status).toMatchObject({ state: 'awake', elapsedMs: minutesToMilliseconds(40) });
});

test('the state is unknown before the first sleep', () => {
  expect(getSleepStatus({ openSleep: null, lastSleep: null }, 0).state).toBe('unknown');
});

test('the shifts of a child are the active ones that cover it, oldest first', () => {
  const later = { childIds: ['mila'], startedAt: 2, endedAt: null };
  const earlier = { childIds: ['leo', 'mila'], startedAt: 1, endedAt: null };
  const ended = { childIds: ['mila'], startedAt: 0, endedAt: 1 };
  const otherChild = { childIds: ['leo'], startedAt: 0, endedAt: null };
  expect(getChildShifts([later, earlier, ended, otherChild], 'mila')).toEqual([earlier, later]);
});
