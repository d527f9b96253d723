import { MINUTE_MS } from '../simulation/world';
import { setUpWorld } from './setUpWorld';

const fixture = setUpWorld();

async function createBackup() {
  await fixture.world.deliverMessages();
  await fixture.world.server.createBackup();
  await fixture.world.skipTime(MINUTE_MS);
}

async function restoreBackup() {
  await fixture.world.deliverMessages();
  await fixture.world.restoreBackup();
  await fixture.world.waitForSync();
}

const readParentEntries = () => fixture.priya.app.readEntries(fixture.milaId);

test("entries made after the backup come back from their author's phone", async () => {
  const { dana, logEntry } = fixture;
  const earlierEntry = await logEntry(dana);
  await createBackup();
  const laterEntry = await logEntry(dana);

  await restoreBackup();

  expect(await readParentEntries()).toMatchObject(
    [laterEntry, earlierEntry].map(({ clientId, occurredAt }) => ({ clientId, occurredAt })),
  );
});

test("the session that a restore ends leaves the phone's only copy of an entry", async () => {
  const { world, dana, logEntry } = fixture;
  await createBackup();
  const { clientId } = await logEntry(dana);
  await world.deliverMessages();
  await world.restoreBackup();
  dana.app.engine.syncNow();
  await world.completeExchanges();
  expect(dana.token).toBeNull();

  await dana.clearEndedSession();
  await world.waitForSync();

  expect(await readParentEntries()).toMatchObject([{ clientId }]);
});

test('an edit made after the backup comes back', async () => {
  const { dana, logEntry } = fixture;
  const mood = await logEntry(dana);
  await createBackup();
  await dana.app.updateEntry(mood, { data: { level: 5 } });

  await restoreBackup();

  expect(await readParentEntries()).toMatchObject([{ data: { level: 5 } }]);
});

test('a dose deleted after the backup stays deleted', async () => {
  const { dana, logEntry } = fixture;
  const dose = await logEntry(dana, { type: 'med', data: { name: 'Paracetamol', dose: '2 ml' } });
  await createBackup();
  await dana.app.deleteEntries([dose]);

  await restoreBackup();

  expect(await readParentEntries()).toEqual([]);
});

test('a sleep that started and ended after the backup comes back with its end', async () => {
  const { world, dana, logEntry } = fixture;
  await createBackup();
  const sleep = await logEntry(dana, { type: 'sleep', data: {} });
  await world.skipTime(40 * MINUTE_MS);
  const { endedAt } = await dana.app.endSleep(sleep);

  await restoreBackup();

  expect(await readParentEntries()).toMatchObject([{ occurredAt: sleep.occurredAt, endedAt }]);
});

test("a parent's home note comes back with its dose", async () => {
  const { rosa, priya, milaId } = fixture;
  await createBackup();
  const medication = { name: 'Paracetamol', dose: '2 ml' };
  const { givenAt } = await priya.app.createHomeNote({ childId: milaId, text: '', medication });

  await restoreBackup();

  expect((await rosa.app.readRecords(milaId)).homeNotes).toMatchObject([{ medication, givenAt }]);
});

test('an unsent edit waits until the entry that the server lost is back', async () => {
  const { world, dana, logEntry } = fixture;
  await createBackup();
  const mood = await logEntry(dana);
  await world.deliverMessages();
  dana.setOnline(false);
  await dana.app.updateEntry(mood, { data: { level: 5 } });
  await restoreBackup();

  dana.setOnline(true);
  await world.waitForSync();

  expect(await readParentEntries()).toMatchObject([{ data: { level: 5 } }]);
  expect(await dana.app.listUnsentWrites()).toEqual([]);
});

test('an entry that the server lost leaves other phones while its author is away', async () => {
  const { world, dana, logEntry } = fixture;
  await createBackup();
  await logEntry(dana);
  await world.deliverMessages();
  dana.setOnline(false);

  await restoreBackup();

  expect(await readParentEntries()).toEqual([]);
});
