import { OPERATIONS } from './operations';

/**
 * @typedef {object} PendingWrite
 * @property {number} id
 * @property {string} operation A key of OPERATIONS.
 * @property {'entry' | 'handoff' | 'homeNote' | 'shift'} kind
 * @property {string} recordId The `clientId` of the record that it writes.
 * @property {string} sequenceId Writes that share it are sent in the order they were made.
 * @property {string | null} childId
 * @property {string | null} entryType Describes an edit once the entry has left the phone.
 * @property {number} occurredAt
 * @property {object} payload The request body, with instants in epoch milliseconds. Its `local`
 *   field holds what only the phone needs, and is not sent.
 * @property {'pending' | 'rejected'} status
 * @property {number} attempts
 * @property {string | null} lastError
 */

/** Whether `write` creates the record that the other writes of its sequence refer to. */
export function isFirstOfSequence(write) {
  return Boolean(OPERATIONS[write.operation].create) && write.recordId === write.sequenceId;
}

export function toPendingWrite(row) {
  return {
    id: row.id,
    operation: row.operation,
    kind: row.kind,
    recordId: row.record_id,
    sequenceId: row.sequence_id,
    childId: row.child_id,
    entryType: row.entry_type,
    occurredAt: row.occurred_at,
    payload: JSON.parse(row.payload),
    status: row.status,
    attempts: row.attempts,
    lastError: row.last_error,
  };
}

/** @returns {Promise<PendingWrite[]>} In the order they were made. */
export async function listWrites(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM pending_writes ORDER BY id');
  return rows.map(toPendingWrite);
}

export async function listRecordWrites(connection, recordId) {
  const rows = await connection.getAllAsync(
    'SELECT * FROM pending_writes WHERE record_id = ? ORDER BY id',
    recordId,
  );
  return rows.map(toPendingWrite);
}

export async function insertWrite(connection, write) {
  await connection.runAsync(
    `INSERT INTO pending_writes
       (operation, kind, record_id, sequence_id, child_id, entry_type, occurred_at, payload)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      write.operation,
      OPERATIONS[write.operation].kind,
      write.recordId,
      write.sequenceId ?? write.recordId,
      write.childId ?? null,
      write.entryType ?? null,
      write.occurredAt,
      JSON.stringify(write.payload ?? {}),
    ],
  );
}

/** @returns `writes`. */
export async function insertWrites(connection, writes) {
  for (const write of writes) await insertWrite(connection, write);
  return writes;
}

export async function replacePayload(connection, writeId, payload) {
  await connection.runAsync('UPDATE pending_writes SET payload = ? WHERE id = ?', [
    JSON.stringify(payload),
    writeId,
  ]);
}

export async function deleteWrite(connection, writeId) {
  await connection.runAsync('DELETE FROM pending_writes WHERE id = ?', writeId);
}

/** Rejects `write`. If it creates its record, the writes that depend on it are rejected too. */
export async function rejectWrite(connection, write, errorCode) {
  await connection.runAsync(
    `UPDATE pending_writes SET status = 'rejected', last_error = ? WHERE id = ? OR sequence_id = ?`,
    [errorCode, write.id, isFirstOfSequence(write) ? write.sequenceId : null],
  );
}

/** Counts a failed attempt for every waiting write: those behind the failed one failed with it. */
export async function countFailedAttempt(connection, errorCode) {
  await connection.runAsync(
    `UPDATE pending_writes SET attempts = attempts + 1, last_error = ? WHERE status = 'pending'`,
    errorCode,
  );
}

/** Queues the rejected writes of a record again, with those that it depends on. */
export async function requeueRejectedWrites(connection, recordId) {
  await connection.runAsync(
    `UPDATE pending_writes SET status = 'pending', attempts = 0, last_error = NULL
     WHERE status = 'rejected'
       AND sequence_id IN (SELECT sequence_id FROM pending_writes WHERE record_id = ?)`,
    recordId,
  );
}

export async function deleteRejectedWrites(connection, recordId) {
  await connection.runAsync(
    `DELETE FROM pending_writes WHERE status = 'rejected' AND record_id = ?`,
    recordId,
  );
}
