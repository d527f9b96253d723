import { HOUR_MS, MINUTE_MS, waitForIdle } from '../simulation/world';
import { setUpWorld } from './setUpWorld';

const fixture = setUpWorld();
const toIsoString = (time) => new Date(time).toISOString();

test('an entry reaches another phone through the socket alone', async () => {
  const { world, dana, priya, logEntry } = fixture;

  const entry = await logEntry(dana);
  await world.completeExchanges();
  await world.advanceSocket(priya);
  await waitForIdle();

  expect(await priya.app.readEntry(entry)).toMatchObject({ authorId: world.helper.userId });
});

test('three entries survive an app kill and a lost first reply, once each', async () => {
  const { world, dana, logEntry, listServerEntries } = fixture;
  dana.setOnline(false);
  const times = [];
  for (let index = 0; index < 3; index += 1) {
    times.push((await logEntry(dana)).occurredAt);
    await world.skipTime(MINUTE_MS);
  }
  await world.completeExchanges();
  dana.setOnline(true);
  await dana.restartApp();

  const firstWrite = await world.completeExchanges((exchange) => exchange.isWrite);
  await firstWrite.execute();
  firstWrite.loseReply();
  await world.waitForSync();

  expect((await listServerEntries()).map((entry) => entry.occurredAt)).toEqual(
    times.map(toIsoString),
  );
});

test('an entry queued for three days is accepted with its own time and later detail', async () => {
  const { world, dana, logEntry, listServerEntries } = fixture;
  dana.setOnline(false);
  const feed = await logEntry(dana, { type: 'feed', data: { kind: 'bottle' } });
  await dana.app.updateEntry(feed, { data: { kind: 'bottle', amountMl: 73.93 } });
  await world.skipTime(72 * HOUR_MS);

  dana.setOnline(true);
  await world.waitForSync();

  expect(await listServerEntries()).toMatchObject([
    { occurredAt: toIsoString(feed.occurredAt), data: { amountMl: 73.93 } },
  ]);
});

test('an edit keeps the entry, its time and its author on other phones', async () => {
  const { world, rosa, dana, priya, logEntry } = fixture;
  const feed = await logEntry(dana, { type: 'feed', data: { kind: 'breastLeft' } });
  await world.waitForSync();

  await rosa.app.updateEntry(await rosa.app.readEntry(feed), { data: { kind: 'breastRight' } });
  await world.deliverMessages();

  const { clientId, occurredAt, authorId } = feed;
  expect(await priya.app.readEntries(world.milaId)).toMatchObject([
    { clientId, occurredAt, authorId, data: { kind: 'breastRight' } },
  ]);
});

test('the later edit wins although it is sent first, and the loser shows it', async () => {
  const { world, rosa, dana, logEntry } = fixture;
  const mood = await logEntry(dana);
  await world.deliverMessages();
  dana.setOnline(false);
  await dana.app.updateEntry(mood, { data: { level: 1 } });
  await world.skipTime(MINUTE_MS);
  await rosa.app.updateEntry(mood, { data: { level: 5 } });
  await world.deliverMessages();

  dana.setOnline(true);
  await world.waitForSync();

  expect(await dana.app.readEntry(mood)).toMatchObject({
    data: { level: 5 },
    syncStatus: 'synced',
  });
});

test('a late edit does not undo a delete', async () => {
  const { world, rosa, dana, logEntry } = fixture;
  const mood = await logEntry(dana);
  await world.deliverMessages();
  dana.setOnline(false);
  await rosa.app.deleteEntries([mood]);
  await world.skipTime(MINUTE_MS);
  await dana.app.updateEntry(mood, { data: { level: 1 } });

  dana.setOnline(true);
  await world.waitForSync();

  expect(await dana.app.readEntry(mood)).toBeNull();
});

test.each([-5, 5])('a phone whose clock is off by %i hours logs the true time', async (hours) => {
  const { world, dana, logEntry, listServerEntries } = fixture;
  dana.clockErrorMs = hours * HOUR_MS;
  await dana.restartApp();
  await world.deliverMessages();

  await logEntry(dana);
  await world.deliverMessages();

  const occurredAt = toIsoString(world.timers.getTime());
  expect(await listServerEntries()).toMatchObject([{ occurredAt }]);
});

test('an entry that the server refuses can be fixed by editing it', async () => {
  const { world, dana, logEntry, listServerEntries } = fixture;
  const note = await logEntry(dana, { type: 'note', data: { text: 'x'.repeat(1_001) } });
  await world.deliverMessages();
  const rejectedNote = await dana.app.readEntry(note);
  expect(rejectedNote.syncErrorCode).toBe('invalid_input');

  await dana.app.updateEntry(rejectedNote, { data: { text: 'Shorter' } });
  await world.deliverMessages();

  expect(await listServerEntries()).toMatchObject([{ data: { text: 'Shorter' } }]);
  expect(await dana.app.listUnsentWrites()).toEqual([]);
});

test('a first sync of a long history ends with every entry', async () => {
  const { world, milaId } = fixture;
  const body = { childId: milaId, days: 90 };
  const { entryCount } = await world.request(null, 'post', '/dev/history', body);

  const newPhone = await world.addDevice('new-phone', world.parent);
  await world.completeExchanges();

  expect(entryCount).toBeGreaterThan(1_000);
  expect(await newPhone.app.readEntries(milaId)).toHaveLength(entryCount);
});
