/**
 * The local schema, one script a version. `PRAGMA user_version` counts the scripts applied.
 * A released script never changes: append another, and keep `pending_writes` sendable.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE state_values (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );

  -- One row for each child that the user may see.
  CREATE TABLE child_sync (
    child_id TEXT PRIMARY KEY,
    cursor TEXT,
    pulled_revision INTEGER,
    server_revision INTEGER NOT NULL,
    has_recent INTEGER NOT NULL DEFAULT 0,
    has_history INTEGER NOT NULL DEFAULT 0,
    is_recovering INTEGER NOT NULL DEFAULT 0,
    last_synced_at INTEGER
  );

  -- Entries, handoffs and home notes as the server last sent them. The record itself is body;
  -- the other columns exist to be indexed. Every index begins with child_id, so that storing a page
  -- of one child's history rewrites only that child's part of it.
  CREATE TABLE server_records (
    client_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    child_id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    is_deleted INTEGER NOT NULL,
    type TEXT,
    occurred_at INTEGER NOT NULL,
    ended_at INTEGER,
    is_open_sleep INTEGER NOT NULL,
    is_unacknowledged INTEGER NOT NULL,
    medicine_key TEXT,
    given_at INTEGER,
    body TEXT NOT NULL,
    PRIMARY KEY (child_id, client_id, kind)
  );
  CREATE INDEX records_by_time ON server_records (child_id, kind, is_deleted, occurred_at);
  CREATE INDEX records_by_type ON server_records (child_id, type, occurred_at)
    WHERE is_deleted = 0;
  CREATE INDEX records_by_end ON server_records (child_id, ended_at)
    WHERE is_deleted = 0 AND ended_at IS NOT NULL;
  CREATE INDEX records_by_duration ON server_records (child_id, ended_at - occurred_at)
    WHERE is_deleted = 0 AND ended_at IS NOT NULL;
  CREATE INDEX open_sleeps ON server_records (child_id, is_open_sleep)
    WHERE is_deleted = 0 AND is_open_sleep = 1;
  CREATE INDEX unacknowledged_notes ON server_records (child_id, is_unacknowledged)
    WHERE is_deleted = 0 AND is_unacknowledged = 1;
  CREATE INDEX doses_by_medicine ON server_records (child_id, medicine_key, given_at)
    WHERE is_deleted = 0 AND medicine_key IS NOT NULL;

  -- Writes with the same sequence_id are sent in the order of their id. A shift and its handoff
  -- share one, and have no child_id because they cover several children.
  CREATE TABLE pending_writes (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    operation TEXT NOT NULL,
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    sequence_id TEXT NOT NULL,
    child_id TEXT,
    entry_type TEXT,
    occurred_at INTEGER NOT NULL,
    payload TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'pending',
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT
  );
  CREATE INDEX writes_by_record ON pending_writes (record_id);
  CREATE INDEX writes_by_sequence ON pending_writes (sequence_id);
  CREATE INDEX writes_by_child ON pending_writes (child_id);

  -- The user's own records from before a backup was restored, until the new pull has finished.
  CREATE TABLE recovery_records (
    child_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    client_id TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (child_id, kind, client_id)
  );

  -- The server rows that are shown as they are: not deleted, and without a pending write.
  CREATE VIEW settled_records AS
    SELECT * FROM server_records
    WHERE is_deleted = 0
      AND NOT EXISTS (
        SELECT 1 FROM pending_writes
        WHERE record_id = server_records.client_id
          AND pending_writes.kind = server_records.kind
          AND coalesce(pending_writes.child_id, server_records.child_id) = server_records.child_id
      );
  `,
];
