import { applyWrites, getSyncState, groupByRecord } from './overlay';
import { toPendingWrite } from './pendingWrites';

/** What the user typed into an edit, for an entry that has left the phone with its child. */
function describeOrphanedEdit(writes) {
  const edit = writes.filter((write) => write.operation === 'updateEntry').pop();
  return edit ? { type: edit.entryType, endedAt: null, ...edit.payload } : null;
}

function getWrittenRecord(writes, userId) {
  const [{ childId, serverBody }] = writes;
  if (childId === null) return null;
  const serverRecord = JSON.parse(serverBody);
  if (serverRecord?.deletedAt) return describeOrphanedEdit(writes);
  return applyWrites(serverRecord, writes, { userId, childId }) ?? describeOrphanedEdit(writes);
}

/** Returns one item for each record that has a pending or rejected write, oldest first. */
export async function listUnsentWrites(connection, userId) {
  const rows = await connection.getAllAsync(
    `SELECT pending_writes.*, server_records.body
     FROM pending_writes
     LEFT JOIN server_records
       ON (client_id, server_records.kind, server_records.child_id)
        = (record_id, pending_writes.kind, pending_writes.child_id)
     ORDER BY id`,
  );
  return groupByRecord(rows.map((row) => ({ ...toPendingWrite(row), serverBody: row.body })))
    .map((writes) => {
      const { recordId, kind, operation, childId, payload } = writes[writes.length - 1];
      return {
        recordId,
        kind,
        operation,
        childId,
        occurredAt: writes[0].occurredAt,
        record: getWrittenRecord(writes, userId),
        notesByChildId: payload.notesByChildId,
        ...getSyncState(writes),
      };
    })
    .sort((first, second) => first.occurredAt - second.occurredAt);
}
