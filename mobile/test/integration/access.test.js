import { readUnacknowledgedNotes } from '../../src/storage/recordQueries';
import { setUpWorld } from './setUpWorld';

const fixture = setUpWorld();

test('a shift and its handoff made offline arrive, and one acknowledgement unpins the note', async () => {
  const { world, rosa, dana, milaId } = fixture;
  const readNotes = async ({ app }) =>
    (await app.runQuery(readUnacknowledgedNotes, milaId)).handoffs;
  dana.setOnline(false);
  await dana.app.handOff(await dana.app.startShift(world.childIds), {
    [milaId]: 'Bottle in fridge',
  });
  dana.setOnline(true);
  await world.waitForSync();
  const [handoff] = await readNotes(rosa);
  expect(handoff.note).toBe('Bottle in fridge');

  await rosa.app.acknowledgeHandoff(handoff);
  await world.deliverMessages();

  expect(await readNotes(dana)).toEqual([]);
});

test("a parent's phone gets nothing of another child from a two-child handoff", async () => {
  const { world, dana, priya, logEntry } = fixture;
  await logEntry(dana, { childId: world.adaId });
  await dana.app.handOff(await dana.app.startShift(world.childIds), { [world.adaId]: 'Private' });

  await world.waitForSync();

  const storedText = JSON.stringify([
    await priya.app.listServerRows(),
    await priya.app.readCircles(),
  ]);
  expect(storedText).toContain(world.milaId);
  expect(storedText).not.toMatch(new RegExp(`${world.adaId}|Private`));
});

test('revocation reaches an open app without a poll', async () => {
  const { world, rosa, priya, logEntry } = fixture;
  await logEntry(rosa);
  await world.deliverMessages();

  await world.revokeAccess(world.parent);
  await world.deliverMessages();

  expect(await priya.app.listServerRows()).toEqual([]);
  expect(await priya.app.readRevokedChildIds()).toEqual([world.milaId]);
});

test("an erased child leaves a closed app at its next start, and the user's unsent entry stays", async () => {
  const { world, rosa, dana, logEntry } = fixture;
  await logEntry(rosa);
  await world.deliverMessages();
  dana.setOnline(false);
  await logEntry(dana, { type: 'note', data: { text: 'Unsent' } });
  await world.completeExchanges();
  dana.killApp();
  await world.requestAsOwner('delete', `/children/${world.milaId}`);

  dana.setOnline(true);
  await world.waitForSync();

  expect(await dana.app.listServerRows()).toEqual([]);
  expect(await dana.app.listUnsentWrites()).toMatchObject([
    { syncErrorCode: 'no_access', record: { data: { text: 'Unsent' } } },
  ]);
});

test("a queued handoff note about an erased child stays unsent, and the other child's arrives", async () => {
  const { world, rosa, dana, milaId } = fixture;
  dana.setOnline(false);
  const notes = { [milaId]: 'Bottle in fridge', [world.adaId]: 'Lost a sock' };
  await dana.app.handOff(await dana.app.startShift(world.childIds), notes);
  await world.requestAsOwner('delete', `/children/${world.adaId}`);

  dana.setOnline(true);
  await world.waitForSync();

  const { handoffs } = await rosa.app.runQuery(readUnacknowledgedNotes, milaId);
  expect(handoffs).toMatchObject([{ note: 'Bottle in fridge' }]);
  const [unsentWrite] = await dana.app.listUnsentWrites();
  expect(unsentWrite.syncStatus).toBe('rejected');
  expect(unsentWrite.notesByChildId).toEqual({ [world.adaId]: 'Lost a sock' });
});

test('an entry queued before its child was archived is accepted', async () => {
  const { world, dana, logEntry, listServerEntries } = fixture;
  dana.setOnline(false);
  await logEntry(dana);
  await world.requestAsOwner('post', `/children/${world.milaId}/archive`);

  dana.setOnline(true);
  await world.waitForSync();

  expect(await listServerEntries()).toHaveLength(1);
  expect(await dana.app.readRevokedChildIds()).toEqual([]);
});

test('a session ended elsewhere signs the app out, and its queue goes with the next one', async () => {
  const { world, dana, logEntry, listServerEntries } = fixture;
  await world.request(dana.token, 'post', '/auth/sign-out');
  await logEntry(dana);
  await world.deliverMessages();
  expect(dana.token).toBeNull();
  await dana.clearEndedSession();

  await world.waitForSync();

  expect(await listServerEntries()).toHaveLength(1);
});
