import { databases as phoneDatabases } from '../../src/adapters/databases';

// The browser's file system has no shared memory, so the write-ahead log needs the exclusive lock.
// In a private window, which every end-to-end device is, each page read or write is also a round
// trip to another process: large pages and a large cache keep their number small.
const BROWSER_SETTINGS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA page_size = 32768;
  PRAGMA cache_size = -32768;
  PRAGMA temp_store = MEMORY;
`;

export const databases = {
  ...phoneDatabases,
  async openDatabase(name) {
    const connection = await phoneDatabases.openDatabase(name);
    await connection.execAsync(BROWSER_SETTINGS);
    return connection;
  },
};
