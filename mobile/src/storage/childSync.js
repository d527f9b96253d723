const SELECT_CHILD_SYNC = 'SELECT * FROM child_sync';

function toChildSync(row) {
  return {
    childId: row.child_id,
    cursor: row.cursor,
    isBehind: row.pulled_revision === null || row.pulled_revision < row.server_revision,
    hasRecent: row.has_recent === 1,
    hasHistory: row.has_history === 1,
    isRecovering: row.is_recovering === 1,
    lastSyncedAt: row.last_synced_at,
  };
}

export async function listChildSyncs(connection) {
  const rows = await connection.getAllAsync(`${SELECT_CHILD_SYNC} ORDER BY rowid`);
  return rows.map(toChildSync);
}

/** @returns How far the child's records have been pulled, or null without access to the child. */
export async function readChildSync(connection, childId) {
  const row = await connection.getFirstAsync(`${SELECT_CHILD_SYNC} WHERE child_id = ?`, childId);
  return row ? toChildSync(row) : null;
}

/** Stores the revision of each of `children`, and notes which were up to date at `checkedAt`. */
export async function saveServerRevisions(connection, children, checkedAt) {
  await connection.runAsync(
    `INSERT INTO child_sync (child_id, server_revision)
     SELECT value ->> 'id', value ->> 'revision' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET server_revision = excluded.server_revision`,
    JSON.stringify(children.map(({ id, revision }) => ({ id, revision }))),
  );
  await connection.runAsync(
    'UPDATE child_sync SET last_synced_at = ? WHERE pulled_revision >= server_revision',
    checkedAt,
  );
}

export async function markRecentPulled(connection, childId, pulledAt) {
  await connection.runAsync(
    'UPDATE child_sync SET has_recent = 1, last_synced_at = ? WHERE child_id = ?',
    [pulledAt, childId],
  );
}

export async function saveCursor(connection, childId, cursor) {
  await connection.runAsync('UPDATE child_sync SET cursor = ? WHERE child_id = ?', [
    cursor,
    childId,
  ]);
}

/** Records that a pull has reached its last page, at `revision`. */
export async function markHistoryPulled(connection, childId, { revision, pulledAt }) {
  await connection.runAsync(
    `UPDATE child_sync
     SET pulled_revision = ?, has_history = 1, is_recovering = 0, last_synced_at = ?
     WHERE child_id = ?`,
    [revision, pulledAt, childId],
  );
}

/** Deletes all that the server sent about a child. The user's pending writes stay. */
export async function deleteChildData(connection, childId) {
  for (const table of ['server_records', 'recovery_records', 'child_sync']) {
    await connection.runAsync(`DELETE FROM ${table} WHERE child_id = ?`, childId);
  }
}

/** Deletes all that the server sent. The user's pending writes stay. */
export async function deleteServerData(connection) {
  await connection.execAsync(`
    DELETE FROM server_records;
    DELETE FROM recovery_records;
    DELETE FROM child_sync;
    DELETE FROM state_values;
  `);
}
