import { deleteServerData, listChildSyncs } from './childSync';
import { getDatabaseName, openLocalDatabase } from './database';
import { acquireDatabaseLock } from './databaseLock';
import { listWrites } from './pendingWrites';
import { readStateValue } from './stateValues';

/**
 * @typedef {object} SessionEnd
 * @property {'signedOut' | 'expired' | 'accountDeleted'} reason
 * @property {string} [syncEpoch] The server's epoch when it refused the session.
 */

/** Restoring a backup also ends sessions, and the phone may then hold an entry's only copy. */
async function isNeededForRecovery(connection, serverEpoch) {
  const storedEpoch = await readStateValue(connection, 'syncEpoch');
  if (storedEpoch !== null && storedEpoch !== serverEpoch) return true;
  return (await listChildSyncs(connection)).some((childSync) => childSync.isRecovering);
}

/** @returns {Promise<boolean>} Whether the database still holds something to keep. */
async function deleteUnneededRows(connection, { reason, syncEpoch }) {
  if (reason === 'accountDeleted') return false;
  if (reason === 'expired' && (await isNeededForRecovery(connection, syncEpoch))) return true;
  if ((await listWrites(connection)).length === 0) return false;
  await deleteServerData(connection);
  return true;
}

/**
 * Removes what the server sent to a session that has ended, as soon as its diary has closed. Unsent
 * writes stay for the user's next sign-in, unless the account is deleted.
 *
 * @param {import('../adapters/AdaptersContext').Adapters['databases']} databases
 * @param {string} userId
 * @param {SessionEnd} sessionEnd
 */
export async function clearUserData(databases, userId, sessionEnd) {
  const databaseName = getDatabaseName(userId);
  const releaseLock = await acquireDatabaseLock();
  try {
    const database = await openLocalDatabase(await databases.openDatabase(databaseName));
    const isKept = await database
      .write((connection) => deleteUnneededRows(connection, sessionEnd))
      .finally(database.close);
    if (!isKept) await databases.deleteDatabase(databaseName);
  } finally {
    releaseLock();
  }
}
