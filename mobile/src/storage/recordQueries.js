// Each query reads a bounded number of rows through an index, however long the history is.
// A unary plus keeps SQLite from choosing the index of that column. `scope` is `{userId, childId}`.

import { isInRange, toDateKey } from '../domain/days';
import { getLastDoses } from '../domain/medicine';
import { isOpenSleep } from '../domain/sleep';
import { selectRecords } from './overlay';
import { getRecordTime, isUnacknowledgedNote } from './serverRecords';

const RECENT_FEED_COUNT = 50;
const RECENT_AMOUNT_COUNT = 4;

const SELECT_RECORDS = 'SELECT kind, body FROM settled_records WHERE child_id = $childId';
const SELECT_OPEN_SLEEPS = `${SELECT_RECORDS} AND is_open_sleep = 1`;

function joinSelections(selections) {
  return selections.map((selection) => `SELECT * FROM (${selection})`).join(' UNION ALL ');
}

function buildLatestSelection(type, rowCount = 1) {
  return `${SELECT_RECORDS} AND type = '${type}' ORDER BY occurred_at DESC LIMIT ${rowCount}`;
}

/** Records with the same time keep one order on every phone. */
function sortNewestFirst(records) {
  return records.sort(
    (first, second) =>
      getRecordTime(second) - getRecordTime(first) ||
      (second.loggedAt ?? 0) - (first.loggedAt ?? 0) ||
      (first.clientId < second.clientId ? 1 : -1),
  );
}

// No sleep that reaches into the range began earlier than the child's longest sleep before it.
const SELECT_RANGE = `
  ${SELECT_RECORDS} AND kind IN ('entry', 'handoff', 'homeNote')
    AND occurred_at >= $start AND occurred_at < $end
  UNION ALL
  ${SELECT_RECORDS} AND type = 'sleep' AND +ended_at > $start AND occurred_at < $start
    AND occurred_at >= $start - (
      SELECT max(ended_at - occurred_at) FROM server_records
      WHERE child_id = $childId AND is_deleted = 0 AND ended_at IS NOT NULL
    )
  UNION ALL
  ${SELECT_OPEN_SLEEPS} AND +occurred_at < $start`;

function isOverlappingRange(entry, range) {
  if (entry.occurredAt >= range.start) return entry.occurredAt < range.end;
  return isOpenSleep(entry) || entry.endedAt > range.start;
}

/** Returns the records of `range`, with the sleeps that reach into it, newest first. */
export async function readRecords(connection, scope, range) {
  const { entries, handoffs, homeNotes } = await selectRecords(connection, scope, SELECT_RANGE, {
    $start: range.start,
    $end: range.end,
  });
  const isNoteInRange = (note) => isInRange(getRecordTime(note), range);
  return {
    entries: sortNewestFirst(entries.filter((entry) => isOverlappingRange(entry, range))),
    handoffs: sortNewestFirst(handoffs.filter(isNoteInRange)),
    homeNotes: sortNewestFirst(homeNotes.filter(isNoteInRange)),
  };
}

const SELECT_LATEST = joinSelections([
  ...['feed', 'diaper', 'med', 'mood'].map((type) => buildLatestSelection(type)),
  `${SELECT_RECORDS} AND ended_at IS NOT NULL ORDER BY ended_at DESC LIMIT 1`,
  SELECT_OPEN_SLEEPS,
]);

export async function readLatestEntries(connection, scope) {
  const entries = sortNewestFirst((await selectRecords(connection, scope, SELECT_LATEST)).entries);
  const findLatest = (type) => entries.find((entry) => entry.type === type) ?? null;
  const [lastSleep = null] = entries
    .filter((entry) => entry.endedAt !== null)
    .sort((first, second) => second.endedAt - first.endedAt);
  return {
    openSleep: entries.find(isOpenSleep) ?? null,
    lastSleep,
    lastFeed: findLatest('feed'),
    lastDiaper: findLatest('diaper'),
    lastMed: findLatest('med'),
    lastMood: findLatest('mood'),
  };
}

/** @returns The entry with `clientId`, or null if it is deleted or unknown. */
export async function readEntry(connection, userId, clientId) {
  const row = await connection.getFirstAsync(
    `SELECT child_id FROM server_records
     WHERE child_id IN (SELECT child_id FROM child_sync)
       AND client_id = $clientId AND kind = 'entry'
     UNION ALL
     SELECT child_id FROM pending_writes WHERE record_id = $clientId AND kind = 'entry'`,
    { $clientId: clientId },
  );
  if (!row) return null;

  const { entries } = await selectRecords(
    connection,
    { userId, childId: row.child_id },
    `${SELECT_RECORDS} AND client_id = $clientId AND kind = 'entry'`,
    { $clientId: clientId },
  );
  return entries.find((entry) => entry.clientId === clientId) ?? null;
}

// The recursion steps from one medicine to the next in the index, skipping their older doses.
const SELECT_LAST_DOSES = `
  WITH RECURSIVE medicines (name) AS (
    SELECT ''
    UNION ALL
    SELECT (
      SELECT min(medicine_key) FROM server_records
      WHERE child_id = $childId AND is_deleted = 0 AND medicine_key > name
    )
    FROM medicines WHERE name IS NOT NULL
  )
  SELECT kind, body FROM medicines
  CROSS JOIN server_records ON (client_id, kind, child_id) = (
    SELECT client_id, kind, child_id FROM settled_records
    WHERE child_id = $childId AND medicine_key = name
    ORDER BY given_at DESC LIMIT 1
  )`;

/** @returns {Promise<import('../domain/medicine').Dose[]>} One a medicine, newest first. */
export async function readLastDoses(connection, scope) {
  return [...getLastDoses(await selectRecords(connection, scope, SELECT_LAST_DOSES)).values()];
}

/** @returns {Promise<number[]>} Distinct bottle amounts in ml, most recent first. */
export async function readRecentAmounts(connection, scope) {
  const selection = buildLatestSelection('feed', RECENT_FEED_COUNT);
  const { entries } = await selectRecords(connection, scope, selection);
  const amounts = sortNewestFirst(entries)
    .filter(({ type, data }) => type === 'feed' && data.kind === 'bottle' && data.amountMl > 0)
    .map((feed) => feed.data.amountMl);
  return [...new Set(amounts)].slice(0, RECENT_AMOUNT_COUNT);
}

export async function readUnacknowledgedNotes(connection, scope) {
  const selection = `${SELECT_RECORDS} AND is_unacknowledged = 1`;
  const { handoffs, homeNotes } = await selectRecords(connection, scope, selection);
  return {
    handoffs: sortNewestFirst(handoffs.filter((note) => isUnacknowledgedNote('handoff', note))),
    homeNotes: sortNewestFirst(homeNotes.filter((note) => isUnacknowledgedNote('homeNote', note))),
  };
}

const SELECT_FIRST_AND_LAST = joinSelections([
  `${SELECT_RECORDS} AND kind = 'entry' ORDER BY occurred_at LIMIT 1`,
  `${SELECT_RECORDS} AND kind = 'entry' ORDER BY occurred_at DESC LIMIT 1`,
]);

/** @returns {Promise<0 | 1 | 2>} The number of local days with an entry, capped at 2. */
export async function readLoggedDayCount(connection, scope) {
  const { entries } = await selectRecords(connection, scope, SELECT_FIRST_AND_LAST);
  return Math.min(2, new Set(entries.map((entry) => toDateKey(entry.occurredAt))).size);
}
