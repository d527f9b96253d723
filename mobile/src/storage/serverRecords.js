import { listDoses } from '../domain/medicine';
import { isOpenSleep } from '../domain/sleep';
import { readChildSync } from './childSync';

/** @typedef {{entries?: object[], handoffs?: object[], homeNotes?: object[]}} Records */

/** The list of a `Records` that holds each kind. */
export const LIST_NAMES = { entry: 'entries', handoff: 'handoffs', homeNote: 'homeNotes' };

const INSERT_BATCH_SIZE = 250;

const COLUMNS = [
  'client_id',
  'kind',
  'child_id',
  'revision',
  'is_deleted',
  'type',
  'occurred_at',
  'ended_at',
  'is_open_sleep',
  'is_unacknowledged',
  'medicine_key',
  'given_at',
  'body',
];
const ROW_PLACEHOLDERS = `(${COLUMNS.map(() => '?').join(', ')})`;
const ASSIGNMENTS = COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ');

/** The time at which a record of any kind stands in the timeline. */
export function getRecordTime(record) {
  return record.occurredAt ?? record.summary?.endedAt ?? record.loggedAt;
}

/** A handoff without a note has nothing to acknowledge. */
export function isUnacknowledgedNote(kind, record) {
  const isNote = kind === 'homeNote' || (kind === 'handoff' && Boolean(record.note));
  return isNote && record.acknowledgedAt === null;
}

function toRowValues(kind, record) {
  const [dose] = listDoses({ entries: [], homeNotes: [], [LIST_NAMES[kind]]: [record] });
  return [
    record.clientId,
    kind,
    record.childId,
    record.revision,
    Number(Boolean(record.deletedAt)),
    record.type ?? null,
    getRecordTime(record),
    record.endedAt ?? null,
    Number(isOpenSleep(record)),
    Number(isUnacknowledgedNote(kind, record)),
    dose?.key ?? null,
    dose?.givenAt ?? null,
    JSON.stringify(record),
  ];
}

async function upsertRows(connection, rows) {
  const { changes } = await connection.runAsync(
    `INSERT INTO server_records (${COLUMNS.join(', ')})
     VALUES ${rows.map(() => ROW_PLACEHOLDERS).join(', ')}
     ON CONFLICT DO UPDATE SET ${ASSIGNMENTS} WHERE excluded.revision > server_records.revision`,
    rows.flat(),
  );
  return changes;
}

/**
 * Stores one child's `records`, whether they came by pull, socket or reply. A row is replaced only
 * by a higher revision, and a reply that outlives the access to its child is dropped.
 *
 * @param {Records} records
 * @returns {Promise<boolean>} Whether any row changed.
 */
export async function saveServerRecords(connection, childId, records) {
  if (!(await readChildSync(connection, childId))) return false;

  const rows = Object.entries(LIST_NAMES).flatMap(([kind, listName]) =>
    (records[listName] ?? []).map((record) => toRowValues(kind, record)),
  );
  let changedRowCount = 0;
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    changedRowCount += await upsertRows(connection, rows.slice(start, start + INSERT_BATCH_SIZE));
  }
  return changedRowCount > 0;
}

/** @returns The server's version of a record, deleted or not, or null. */
export async function readServerRecord(connection, { kind, recordId, childId }) {
  const row = await connection.getFirstAsync(
    'SELECT body FROM server_records WHERE client_id = ? AND kind = ? AND child_id = ?',
    [recordId, kind, childId],
  );
  return row ? JSON.parse(row.body) : null;
}

/** The reply to a deletion is empty, so this hides the row until the server's tombstone arrives. */
export async function markServerRecordDeleted(connection, { kind, recordId, childId }, deletedAt) {
  await connection.runAsync(
    `UPDATE server_records SET is_deleted = 1, body = json_set(body, '$.deletedAt', ?)
     WHERE client_id = ? AND kind = ? AND child_id = ? AND is_deleted = 0`,
    [deletedAt, recordId, kind, childId],
  );
}
