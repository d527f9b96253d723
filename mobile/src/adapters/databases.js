import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const databases = {
  openDatabase: (name) => openDatabaseAsync(name),
  /** Rejects while the database is open, and when it does not exist. */
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
