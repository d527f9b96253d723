import { readChildSync } from '../src/storage/childSync';
import { readCircles, readRevokedChildIds } from '../src/storage/circles';
import { readEntry, readLatestEntries, readRecords } from '../src/storage/recordQueries';
import { listUnsentWrites } from '../src/storage/unsentWrites';

const ALL_TIME = { start: 0, end: Number.MAX_SAFE_INTEGER };

/** What the screens of an open diary would read, without React. */
export function createDiaryReader({ database, userId }, defaultChildId) {
  const runQuery = (query, childId = defaultChildId, ...parameters) =>
    database.read((connection) => query(connection, { userId, childId }, ...parameters));

  return {
    runQuery,
    readRecords: (childId) => runQuery(readRecords, childId, ALL_TIME),
    readEntries: async (childId) => (await runQuery(readRecords, childId, ALL_TIME)).entries,
    readLatestEntries: (childId) => runQuery(readLatestEntries, childId),
    readEntry: ({ clientId }) =>
      database.read((connection) => readEntry(connection, userId, clientId)),
    readCircles: () => database.read((connection) => readCircles(connection, userId)),
    readChildSync: (childId = defaultChildId) =>
      database.read((connection) => readChildSync(connection, childId)),
    readRevokedChildIds: () => database.read(readRevokedChildIds),
    listUnsentWrites: () => database.read((connection) => listUnsentWrites(connection, userId)),
    listServerRows: () =>
      database.read((connection) => connection.getAllAsync('SELECT * FROM server_records')),
  };
}
