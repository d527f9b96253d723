import {
  buildBottle,
  buildDiaper,
  buildEntry,
  buildHomeNote,
  buildSleep,
} from '../../test/diaryRecords';
import { HOUR_MS, MINUTE_MS, openStubDiary, START_TIME } from '../../test/stubDiary';
import { buildChild, createStubServer } from '../../test/stubServer';
import * as queries from './recordQueries';

const getHoursAgo = (hourCount) => START_TIME - hourCount * HOUR_MS;
const listIds = (records) => records.map((record) => record.clientId);

/** Opens a diary that has pulled the records, and whose later writes stay pending. */
async function openOfflineDiary(entries, homeNotes = []) {
  const server = createStubServer({ children: [buildChild(), buildChild({ id: 'ada' })] });
  entries.forEach((entry) => server.addRecord('entries', { updatedAt: entry.loggedAt, ...entry }));
  homeNotes.forEach((note) => server.addRecord('homeNotes', note));
  const diary = await openStubDiary({ server });
  server.isReachable = false;
  return diary;
}

describe('readRecords', () => {
  const range = { start: getHoursAgo(10), end: getHoursAgo(5) };
  const readRange = async (diary) =>
    (await diary.runQuery(queries.readRecords, 'mila', range)).entries;

  test('includes the start of the range and excludes its end, newest first', async () => {
    const [before, first, last, after] = [
      range.start - 1,
      range.start,
      range.end - 1,
      range.end,
    ].map((time) => buildDiaper(time));
    const diary = await openOfflineDiary([before, first, last, after]);

    expect(listIds(await readRange(diary))).toEqual(listIds([last, first]));
  });

  test('includes a sleep that began days earlier and reaches into the range', async () => {
    const longSleep = buildSleep(getHoursAgo(80), getHoursAgo(9));
    const diary = await openOfflineDiary([longSleep, buildSleep(getHoursAgo(12), range.start)]);

    expect(listIds(await readRange(diary))).toEqual([longSleep.clientId]);
  });

  test('includes an open sleep that began before the range', async () => {
    const sleep = buildSleep(getHoursAgo(30));

    expect(listIds(await readRange(await openOfflineDiary([sleep])))).toEqual([sleep.clientId]);
  });

  test('leaves out deleted entries and those of another child', async () => {
    const diary = await openOfflineDiary([
      buildDiaper(range.start, { deletedAt: START_TIME }),
      buildDiaper(range.start, { childId: 'ada' }),
    ]);

    expect(await readRange(diary)).toEqual([]);
  });

  test('follows pending edits that move entries into and out of the range', async () => {
    const [inside, outside] = [buildDiaper(range.start), buildDiaper(getHoursAgo(1))];
    const diary = await openOfflineDiary([inside, outside]);

    await diary.updateEntry(await diary.readEntry(inside), { occurredAt: getHoursAgo(11) });
    await diary.updateEntry(await diary.readEntry(outside), { occurredAt: getHoursAgo(6) });

    expect(await readRange(diary)).toMatchObject([
      { clientId: outside.clientId, syncStatus: 'pending' },
    ]);
  });
});

describe('readLatestEntries', () => {
  test('a backdated feed does not become the last feed', async () => {
    const feed = buildBottle(getHoursAgo(1), 90);
    const diary = await openOfflineDiary([feed]);

    await diary.logEntry({ type: 'feed', occurredAt: getHoursAgo(3), data: { kind: 'bottle' } });

    expect((await diary.readLatestEntries()).lastFeed.clientId).toBe(feed.clientId);
  });

  test('a pending deletion uncovers the entry before it, however old', async () => {
    const [older, newer] = [buildBottle(getHoursAgo(900), 90), buildBottle(getHoursAgo(1), 60)];
    const diary = await openOfflineDiary([older, newer]);

    await diary.deleteEntries([newer]);

    expect((await diary.readLatestEntries()).lastFeed.clientId).toBe(older.clientId);
  });

  test('the last sleep is the one that ended last', async () => {
    const longSleep = buildSleep(getHoursAgo(5), getHoursAgo(1));
    const diary = await openOfflineDiary([longSleep, buildSleep(getHoursAgo(3), getHoursAgo(2))]);

    expect((await diary.readLatestEntries()).lastSleep.clientId).toBe(longSleep.clientId);
  });

  test("starting and ending one twin's sleep leaves the other asleep", async () => {
    const sleep = buildSleep(getHoursAgo(1));
    const diary = await openOfflineDiary([sleep]);

    await diary.endSleep(await diary.logEntry({ childId: 'ada', type: 'sleep', data: {} }));

    expect((await diary.readLatestEntries('mila')).openSleep.clientId).toBe(sleep.clientId);
    expect((await diary.readLatestEntries('ada')).openSleep).toBeNull();
  });
});

describe('pending sleeps', () => {
  const logSleep = (diary, times) => diary.logEntry({ type: 'sleep', data: {}, ...times });

  test("a pending start leaves the server's open sleep with an unknown end", async () => {
    const earlierSleep = buildSleep(getHoursAgo(3));
    const diary = await openOfflineDiary([earlierSleep]);

    const sleep = await logSleep(diary);

    expect((await diary.readLatestEntries()).openSleep.clientId).toBe(sleep.clientId);
    expect((await diary.readEntry(earlierSleep)).isEndUnknown).toBe(true);
  });

  test("a pending start before the end of the server's last sleep is not open", async () => {
    const diary = await openOfflineDiary([buildSleep(getHoursAgo(3), getHoursAgo(1))]);

    const sleep = await logSleep(diary, { occurredAt: getHoursAgo(2) });

    expect((await diary.readEntry(sleep)).isEndUnknown).toBe(true);
  });

  test('a pending finished sleep before the open one leaves it open', async () => {
    const openSleep = buildSleep(START_TIME - 35 * MINUTE_MS);
    const diary = await openOfflineDiary([openSleep]);

    await logSleep(diary, { occurredAt: getHoursAgo(1), endedAt: START_TIME - 40 * MINUTE_MS });

    expect((await diary.readLatestEntries()).openSleep.clientId).toBe(openSleep.clientId);
  });

  test("ending another caregiver's sleep keeps its author", async () => {
    const sleep = buildSleep(getHoursAgo(1), null, { authorId: 'dana' });
    const diary = await openOfflineDiary([sleep]);

    await diary.endSleep(sleep);

    expect(await diary.readLatestEntries()).toMatchObject({
      openSleep: null,
      lastSleep: { authorId: 'dana', endedBy: 'rosa', endedAt: START_TIME },
    });
  });
});

describe('readLastDoses', () => {
  const buildDose = (name, hoursAgo, overrides) =>
    buildEntry('med', getHoursAgo(hoursAgo), { name, dose: '2 ml' }, overrides);

  test('gives each medicine its own last dose, whatever the letter case', async () => {
    const diary = await openOfflineDiary([
      buildDose('Paracetamol', 9),
      buildDose('paracetamol ', 2, { authorId: 'dana' }),
      buildDose('Vitamin D', 1),
    ]);

    expect(await diary.runQuery(queries.readLastDoses)).toMatchObject([
      { key: 'vitamin d', givenAt: getHoursAgo(1) },
      { key: 'paracetamol', givenAt: getHoursAgo(2), authorId: 'dana' },
    ]);
  });

  test('counts a dose given at home, at the time it was given', async () => {
    const medication = { name: 'Paracetamol', dose: '2 ml' };
    const note = buildHomeNote(getHoursAgo(1), { medication, givenAt: getHoursAgo(4) });
    const diary = await openOfflineDiary([buildDose('Paracetamol', 9)], [note]);

    expect(await diary.runQuery(queries.readLastDoses)).toMatchObject([
      { givenAt: getHoursAgo(4), isAtHome: true },
    ]);
  });

  test('falls back to the earlier dose while the deletion of the last is pending', async () => {
    const lastDose = buildDose('Paracetamol', 1);
    const diary = await openOfflineDiary([buildDose('Paracetamol', 9), lastDose]);

    await diary.deleteEntries([lastDose]);

    expect(await diary.runQuery(queries.readLastDoses)).toMatchObject([
      { givenAt: getHoursAgo(9) },
    ]);
  });
});

test('readRecentAmounts gives distinct bottle amounts, most recent first', async () => {
  const bottles = [120, 90, 120, undefined, 60, 30, 10].map((amountMl, index) =>
    buildBottle(getHoursAgo(index), amountMl),
  );
  const diary = await openOfflineDiary(bottles);

  expect(await diary.runQuery(queries.readRecentAmounts)).toEqual([120, 90, 60, 30]);
});

test.each([
  [[], 0],
  [[0, 0], 1],
  [[0, 48, 96], 2],
])('readLoggedDayCount of entries %j hours ago is %i', async (hoursAgo, expectedCount) => {
  const diary = await openOfflineDiary(hoursAgo.map((hours) => buildDiaper(getHoursAgo(hours))));

  expect(await diary.runQuery(queries.readLoggedDayCount)).toBe(expectedCount);
});

test("no query walks through a child's whole history", async () => {
  const sleep = buildSleep(getHoursAgo(1));
  const diary = await openOfflineDiary([sleep]);
  const getAllAsync = jest.spyOn(diary.connection, 'getAllAsync');
  const { readEntry, ...childQueries } = queries;
  await diary.readEntry(sleep);
  for (const query of Object.values(childQueries)) {
    await diary.runQuery(query, 'mila', { start: 0, end: 1 });
  }

  const calls = getAllAsync.mock.calls.filter(([source]) => source.includes('settled_records'));
  const plans = await Promise.all(
    calls.map(([source, parameters]) =>
      diary.connection.getAllAsync(`EXPLAIN QUERY PLAN ${source}`, parameters),
    ),
  );

  // The maximum duration is the last key of its index, so that search reads one row.
  const unboundedSteps = plans
    .flat()
    .map((step) => step.detail)
    .filter((detail) =>
      /^SCAN server_records|server_records .*\(child_id=\?\)|FOR ORDER BY/.test(detail),
    )
    .filter((detail) => !detail.includes('records_by_duration'));
  expect(plans.length).toBeGreaterThan(Object.keys(queries).length);
  expect(unboundedSteps).toEqual([]);
});
