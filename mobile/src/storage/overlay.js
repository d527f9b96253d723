import { isOpenSleep, markUnknownEnds } from '../domain/sleep';
import { OPERATIONS } from './operations';
import { toPendingWrite } from './pendingWrites';
import { LIST_NAMES } from './serverRecords';

/** @typedef {{userId: string, childId: string}} Scope */

export const RETRY_MARK_ATTEMPTS = 5;

export const SYNCED_STATE = { syncStatus: 'synced', syncErrorCode: null };
export const PENDING_STATE = { syncStatus: 'pending', syncErrorCode: null };

/** @param {import('./pendingWrites').PendingWrite[]} writes The writes of one record. */
export function getSyncState(writes) {
  const rejectedWrite = writes.find((write) => write.status === 'rejected');
  if (rejectedWrite) return { syncStatus: 'rejected', syncErrorCode: rejectedWrite.lastError };
  const retryingWrite = writes.find((write) => write.attempts >= RETRY_MARK_ATTEMPTS);
  if (retryingWrite) return { syncStatus: 'retrying', syncErrorCode: retryingWrite.lastError };
  return PENDING_STATE;
}

/**
 * Lays the `writes` of one record over the server's version of it, which may be null.
 *
 * @param {Scope} scope
 * @returns The record as the user left it, or null if neither side has it.
 */
export function applyWrites(serverRecord, writes, scope) {
  const creation = writes.find((write) => OPERATIONS[write.operation].create);
  const baseRecord =
    serverRecord ?? (creation && OPERATIONS[creation.operation].create(creation, scope));
  if (!baseRecord) return null;

  const record = writes.reduce(
    (current, write) => OPERATIONS[write.operation].change?.(current, write, scope) ?? current,
    baseRecord,
  );
  return { ...record, ...getSyncState(writes) };
}

/** Groups `writes` by record, each group in the order given. */
export function groupByRecord(writes) {
  const writesByRecord = new Map();
  for (const write of writes) {
    // The handoffs of one shift share their `clientId`.
    const key = `${write.recordId}:${write.childId}`;
    writesByRecord.set(key, [...(writesByRecord.get(key) ?? []), write]);
  }
  return [...writesByRecord.values()];
}

async function listUnsettledRecords(connection, scope) {
  const rows = await connection.getAllAsync(
    `SELECT pending_writes.*, server_records.body
     FROM pending_writes
     LEFT JOIN server_records
       ON client_id = record_id
       AND server_records.kind = pending_writes.kind
       AND server_records.child_id = $childId
     WHERE pending_writes.child_id = $childId
       OR (pending_writes.child_id IS NULL AND pending_writes.kind = 'handoff')
     ORDER BY id`,
    { $childId: scope.childId },
  );
  const writes = rows.map((row) => ({ ...toPendingWrite(row), serverBody: row.body }));
  return groupByRecord(writes)
    .map((recordWrites) => {
      const [{ kind, serverBody }] = recordWrites;
      return { kind, record: applyWrites(JSON.parse(serverBody), recordWrites, scope) };
    })
    .filter(({ record }) => record);
}

async function listSettledRecords(connection, childId, source, parameters) {
  const rows = await connection.getAllAsync(source, { $childId: childId, ...parameters });
  return rows.map((row) => ({
    kind: row.kind,
    record: { ...JSON.parse(row.body), ...SYNCED_STATE },
  }));
}

const SELECT_LATER_SLEEPS = `
  SELECT kind, body FROM settled_records
  WHERE child_id = $childId AND type = 'sleep' AND occurred_at >= $since
  UNION ALL
  SELECT kind, body FROM settled_records
  WHERE child_id = $childId AND ended_at > $since AND +occurred_at < $since`;

const SELECT_LAST_LOGGED_SLEEP = `
  SELECT kind, body FROM settled_records
  WHERE child_id = $childId AND type = 'sleep' AND body ->> 'importId' IS NULL
  ORDER BY occurred_at DESC LIMIT 1`;

/** As on the server, deleting a sleep gives the last remaining one the chance to be open again. */
async function reopenDisplacedSleep(connection, childId, entries) {
  const [lastSettled] = await listSettledRecords(connection, childId, SELECT_LAST_LOGGED_SLEEP);
  const [lastSleep] = [...entries, ...(lastSettled ? [lastSettled.record] : [])]
    .filter((entry) => entry.type === 'sleep' && !entry.importId)
    .sort((first, second) => second.occurredAt - first.occurredAt);
  if (!lastSleep?.isEndUnknown) return entries;
  const otherEntries = entries.filter((entry) => entry.clientId !== lastSleep.clientId);
  return [{ ...lastSleep, isEndUnknown: false }, ...otherEntries];
}

/** Whether a sleep is open depends on later sleeps, which the query may not have selected. */
async function resolveOpenSleeps(connection, childId, entries) {
  const openSleeps = entries.filter(isOpenSleep);
  if (openSleeps.length === 0) return entries;

  const $since = Math.min(...openSleeps.map((sleep) => sleep.occurredAt));
  const laterSleeps = await listSettledRecords(connection, childId, SELECT_LATER_SLEEPS, {
    $since,
  });
  const selectedIds = new Set(entries.map((entry) => entry.clientId));
  const otherSleeps = laterSleeps
    .map(({ record }) => record)
    .filter((sleep) => !selectedIds.has(sleep.clientId));
  return markUnknownEnds([...otherSleeps, ...entries]).slice(otherSleeps.length);
}

/**
 * Returns the rows that `source` selects from `settled_records`, and every record of the child that
 * has a pending write. A pending write can move a record into or out of the selection, so the
 * caller applies its condition to the result once more.
 *
 * @param {Scope} scope
 * @param {string} source Selects `kind` and `body`, and uses `$childId`.
 * @returns {Promise<{entries: object[], handoffs: object[], homeNotes: object[]}>}
 */
export async function selectRecords(connection, scope, source, parameters = {}) {
  const settledRecords = await listSettledRecords(connection, scope.childId, source, parameters);
  const unsettledRecords = await listUnsettledRecords(connection, scope);

  const records = { entries: [], handoffs: [], homeNotes: [] };
  for (const { kind, record } of [...settledRecords, ...unsettledRecords]) {
    if (!record.deletedAt) records[LIST_NAMES[kind]].push(record);
  }
  if (unsettledRecords.some(({ record }) => record.type === 'sleep' && record.deletedAt)) {
    records.entries = await reopenDisplacedSleep(connection, scope.childId, records.entries);
  }
  records.entries = await resolveOpenSleeps(connection, scope.childId, records.entries);
  return records;
}
