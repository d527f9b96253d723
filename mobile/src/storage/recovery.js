// Restoring a backup rolls the server back and changes its sync epoch. The phone then pulls
// everything again, and queues again what the user wrote and the server has lost.

import { insertWrite } from './pendingWrites';

/** Below every real revision, so that any row of the new epoch replaces a row that has it. */
const STALE_REVISION = 0;

/** The old rows stay on screen until the new pull confirms, replaces or outlives them. */
export async function beginRecovery(connection, userId) {
  await connection.runAsync(
    `INSERT OR IGNORE INTO recovery_records (child_id, kind, client_id, body)
     SELECT child_id, kind, client_id, body FROM server_records
     WHERE ? IN (body ->> 'authorId', body ->> 'endedBy') AND body ->> 'importId' IS NULL`,
    userId,
  );
  await connection.runAsync('UPDATE server_records SET revision = ?', STALE_REVISION);
  await connection.runAsync(
    'UPDATE child_sync SET cursor = NULL, pulled_revision = NULL, is_recovering = 1',
  );
}

function listLostEntryWrites(entry, restoredEntry, userId) {
  const { clientId, childId, type, occurredAt, endedAt, data, loggedAt, updatedAt } = entry;
  const isAuthor = entry.authorId === userId;
  if (restoredEntry?.deletedAt || (!isAuthor && !restoredEntry)) return [];
  if (entry.deletedAt) {
    return isAuthor && restoredEntry ? [{ operation: 'deleteEntry', occurredAt }] : [];
  }

  const writes = [];
  if (!restoredEntry) {
    const payload = { clientId, childId, type, occurredAt, data, loggedAt };
    writes.push({ operation: 'createEntry', payload });
  } else if (isAuthor && updatedAt > restoredEntry.updatedAt) {
    const end = endedAt !== null && endedAt !== restoredEntry.endedAt ? { endedAt } : {};
    writes.push({ operation: 'updateEntry', payload: { updatedAt, occurredAt, data, ...end } });
  }
  // An end goes by itself, because a new entry cannot end after its `loggedAt`.
  if (endedAt !== null && !restoredEntry?.endedAt) {
    writes.push({ operation: 'endSleep', payload: { endedAt } });
  }
  return writes.map((write) => ({ ...write, entryType: type, occurredAt }));
}

function listLostHomeNoteWrites(note, restoredNote) {
  const { clientId, childId, text, medication, givenAt, loggedAt } = note;
  if (!note.deletedAt && !restoredNote) {
    const payload = { clientId, childId, text, medication, givenAt, loggedAt };
    return [{ operation: 'createHomeNote', occurredAt: loggedAt, payload }];
  }
  const isDeletionLost = note.deletedAt && restoredNote && !restoredNote.deletedAt;
  return isDeletionLost ? [{ operation: 'deleteHomeNote', occurredAt: loggedAt }] : [];
}

/** Call in the transaction of the last page of the child's pull. */
export async function finishRecovery(connection, { childId, userId }) {
  await connection.runAsync('DELETE FROM server_records WHERE child_id = ? AND revision = ?', [
    childId,
    STALE_REVISION,
  ]);
  const rows = await connection.getAllAsync(
    `SELECT kind, client_id, recovery_records.body, server_records.body AS restored_body
     FROM recovery_records LEFT JOIN server_records USING (client_id, kind, child_id)
     WHERE child_id = ? AND recovery_records.body IS NOT server_records.body`,
    childId,
  );
  for (const row of rows) {
    const listLostWrites = row.kind === 'entry' ? listLostEntryWrites : listLostHomeNoteWrites;
    const writes = listLostWrites(JSON.parse(row.body), JSON.parse(row.restored_body), userId);
    for (const write of writes) {
      await insertWrite(connection, { ...write, recordId: row.client_id, childId });
    }
  }
  await connection.runAsync('DELETE FROM recovery_records WHERE child_id = ?', childId);
}
