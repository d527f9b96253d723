import { buildDiaper, buildSleep, toTime } from '../../../test/diaryRecords';
import { getEntryChanges, getInitialTimeChoice } from './entryChanges';

const LOGGED_AT = toTime('2026-05-01T14:00:20Z');
const MINUTE_MS = 60_000;

test('an entry that was just logged with a chip opens on that chip', () => {
  const entry = buildDiaper(LOGGED_AT - 15 * MINUTE_MS, { loggedAt: LOGGED_AT });

  expect(getInitialTimeChoice(entry, LOGGED_AT + 5000)).toEqual({ minutesAgo: 15 });
});

test('an older entry opens on its exact time, since "Now" would mislead', () => {
  const choice = getInitialTimeChoice(buildDiaper(LOGGED_AT), LOGGED_AT + 60 * MINUTE_MS);

  expect(choice).toEqual({ time: LOGGED_AT });
});

test('an untouched form changes nothing', () => {
  const entry = buildDiaper(LOGGED_AT - 3, { loggedAt: LOGGED_AT });
  const values = { data: { ...entry.data }, timeChoice: { minutesAgo: 0 }, endedAt: null };

  expect(getEntryChanges(entry, values)).toEqual({});
});

test('a chip counts back from the moment of logging', () => {
  const entry = buildDiaper(LOGGED_AT);
  const values = { data: entry.data, timeChoice: { minutesAgo: 5 }, endedAt: null };

  expect(getEntryChanges(entry, values)).toEqual({ occurredAt: LOGGED_AT - 5 * MINUTE_MS });
});

test("a changed start leaves a sleep's end out of the edit", () => {
  const sleep = buildSleep(LOGGED_AT, LOGGED_AT + 30 * MINUTE_MS);
  const time = LOGGED_AT - 10 * MINUTE_MS;

  const changes = getEntryChanges(sleep, {
    data: {},
    timeChoice: { time },
    endedAt: sleep.endedAt,
  });

  expect(changes).toEqual({ occurredAt: time });
});
