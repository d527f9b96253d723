import { createTestDatabases } from '../../test/databases';
import { openStubDiary } from '../../test/stubDiary';
import { openLocalDatabase } from './database';
import { MIGRATIONS } from './migrations';

const readVersion = async (connection) =>
  (await connection.getFirstAsync('PRAGMA user_version')).user_version;
const readWrites = (connection) => connection.getAllAsync('SELECT * FROM pending_writes');

async function createDatabaseWithUnsentEntry() {
  const diary = await openStubDiary();
  diary.server.isReachable = false;
  await diary.logEntry();
  await diary.close();
  return diary.databases;
}

describe('migrations', () => {
  const earlierVersions = MIGRATIONS.map((_script, index) => index);

  test.each(earlierVersions)('version %i upgrades to the current schema', async (version) => {
    const readSchema = (connection) =>
      connection.getAllAsync('SELECT name FROM sqlite_schema ORDER BY name');
    const databases = createTestDatabases();
    await openLocalDatabase(await databases.openDatabase('old'), MIGRATIONS.slice(0, version));

    const upgraded = await openLocalDatabase(await databases.openDatabase('old'));

    const fresh = await openLocalDatabase(await databases.openDatabase('fresh'));
    expect(await upgraded.read(readSchema)).toEqual(await fresh.read(readSchema));
    expect(await upgraded.read(readVersion)).toBe(MIGRATIONS.length);
  });

  test('an upgrade runs only the new script and keeps unsent writes', async () => {
    const databases = await createDatabaseWithUnsentEntry();
    const migrations = [...MIGRATIONS, 'ALTER TABLE pending_writes ADD COLUMN added DEFAULT 7'];

    const database = await openLocalDatabase(await databases.openDatabase('diary'), migrations);

    expect(await database.read(readWrites)).toMatchObject([{ operation: 'createEntry', added: 7 }]);
  });

  test('a script that fails halfway changes nothing', async () => {
    const databases = await createDatabaseWithUnsentEntry();
    const migrations = [...MIGRATIONS, 'DELETE FROM pending_writes; SELECT * FROM missing'];

    await expect(
      openLocalDatabase(await databases.openDatabase('diary'), migrations),
    ).rejects.toThrow('no such table');

    const connection = await databases.openDatabase('diary');
    expect(await readVersion(connection)).toBe(MIGRATIONS.length);
    expect(await readWrites(connection)).toHaveLength(1);
  });

  test('a database of a newer app is refused', async () => {
    const databases = await createDatabaseWithUnsentEntry();

    await expect(openLocalDatabase(await databases.openDatabase('diary'), [])).rejects.toThrow(
      /is newer than/,
    );
  });
});

describe('transactions', () => {
  const openCounterDatabase = async () =>
    openLocalDatabase(await createTestDatabases().openDatabase('test'), ['CREATE TABLE t (n)']);
  const readRows = (connection) => connection.getAllAsync('SELECT n FROM t');

  test('a failed transaction rolls back alone, even when others were started with it', async () => {
    const database = await openCounterDatabase();

    await Promise.allSettled([
      database.write(async (connection) => {
        await connection.runAsync('INSERT INTO t VALUES (1)');
        throw new Error('Failure after the insert');
      }),
      database.write((connection) => connection.runAsync('INSERT INTO t VALUES (2)')),
    ]);

    expect(await database.read(readRows)).toEqual([{ n: 2 }]);
  });

  test('a write waits for at most one of the background writes before it', async () => {
    const database = await openCounterDatabase();
    const insert = (n) => (connection) => connection.runAsync('INSERT INTO t VALUES (?)', n);
    const backgroundWrites = [1, 2, 3].map((n) => database.writeInBackground(insert(n)));
    await Promise.resolve();

    await Promise.all([database.write(insert(0)), ...backgroundWrites]);

    expect((await database.read(readRows)).map(({ n }) => n)).toEqual([1, 0, 2, 3]);
  });

  test('a read never sees half of a transaction', async () => {
    const database = await openCounterDatabase();

    database.write(async (connection) => {
      await connection.runAsync('INSERT INTO t VALUES (1)');
      await connection.runAsync('INSERT INTO t VALUES (2)');
    });

    expect(await database.read(readRows)).toHaveLength(2);
  });
});
