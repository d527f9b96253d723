import { MIGRATIONS } from './migrations';

/**
 * @typedef {import('expo-sqlite').SQLiteDatabase} Connection
 * @typedef {Awaited<ReturnType<typeof openLocalDatabase>>} LocalDatabase
 */

// A commit must survive a power cut, and the rows of a revoked child must leave the file.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
`;

/** Each user has a database of their own, so that no query can cross accounts. */
export function getDatabaseName(userId) {
  return `diary-${userId}.db`;
}

async function runTransaction(connection, task) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already; the first error is the one to report.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function applyMigrations(connection, migrations) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version');
  if (version > migrations.length) {
    throw new Error(`Schema version ${version} is newer than this app's ${migrations.length}.`);
  }
  for (let index = version; index < migrations.length; index += 1) {
    await runTransaction(connection, () =>
      connection.execAsync(`${migrations[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

/**
 * Migrates `connection` and serialises all access to it. expo-sqlite's own transactions take in
 * unrelated concurrent queries, so each task here runs alone, in the order of the calls.
 *
 * @param {Connection} connection
 * @param {string[]} [migrations]
 */
export async function openLocalDatabase(connection, migrations = MIGRATIONS) {
  try {
    await connection.execAsync(CONNECTION_SETTINGS);
    await applyMigrations(connection, migrations);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  let lastTask = Promise.resolve();
  let lastBackgroundWrite = Promise.resolve();

  function enqueueTask(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  const write = (task) => enqueueTask(() => runTransaction(connection, task));

  function writeInBackground(task) {
    const startWrite = () => write(task);
    lastBackgroundWrite = lastBackgroundWrite.then(startWrite, startWrite);
    return lastBackgroundWrite;
  }

  return {
    /** Runs `task(connection)` on a consistent state. */
    read: (task) => enqueueTask(() => task(connection)),
    /** Runs `task(connection)` in one transaction. */
    write,
    /** Like `write`, for bulk work: any other task waits for at most one of these. */
    writeInBackground,
    /** Deleted rows stay readable in the write-ahead log until it is emptied. */
    truncateLog: () => enqueueTask(() => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)')),
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}
