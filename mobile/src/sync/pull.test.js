import { buildDiaper } from '../../test/diaryRecords';
import { openStubDiary, START_TIME, waitForIdle } from '../../test/stubDiary';
import {
  buildChild,
  createOfflineError,
  createRefusal,
  createStubServer,
} from '../../test/stubServer';

const isPageRequest = ({ url }) => url.endsWith('/mila/entries');

function addEntries(server, entryCount, overrides) {
  return Array.from({ length: entryCount }, (_value, index) =>
    server.addRecord('entries', buildDiaper(START_TIME - entryCount + index, overrides)),
  );
}

/** Holds the requests that match `isHeld`. The result lets them go. */
function holdRequests(server, isHeld) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  server.intercept = (request) => (isHeld(request) ? released : undefined);
  return async function releaseRequests() {
    server.intercept = () => undefined;
    release();
    await waitForIdle();
  };
}

describe('first sync', () => {
  async function openDiaryDuringFirstSync() {
    const diary = await openStubDiary({ server: createStubServer({ children: [] }) });
    Object.assign(diary.server, { pageSize: 2 }).state.children = [buildChild()];
    addEntries(diary.server, 5);
    const releaseRequests = holdRequests(diary.server, isPageRequest);
    diary.engine.syncNow();
    await waitForIdle();
    return { diary, releaseRequests };
  }

  test('the recent records are usable before the history has arrived', async () => {
    const { diary } = await openDiaryDuringFirstSync();

    expect(await diary.readChildSync()).toMatchObject({ hasRecent: true, hasHistory: false });
    expect(await diary.readEntries()).toHaveLength(1);
  });

  test('the history follows page by page', async () => {
    const { diary, releaseRequests } = await openDiaryDuringFirstSync();

    await releaseRequests();

    expect(await diary.readChildSync()).toMatchObject({ hasHistory: true });
    expect(await diary.readEntries()).toHaveLength(5);
  });

  test('a new entry is sent while the history is loading', async () => {
    const { diary } = await openDiaryDuringFirstSync();

    const entry = await diary.logEntry();

    expect((await diary.readEntry(entry)).syncStatus).toBe('synced');
  });
});

describe('cursor', () => {
  test('a pull that was cut off resumes after its last stored page', async () => {
    const server = Object.assign(createStubServer(), { pageSize: 2 });
    addEntries(server, 5);
    server.intercept = ({ params }) => {
      if (params?.since) throw createOfflineError();
    };
    const { databases } = await openStubDiary({ server });
    Object.assign(server, { requests: [], intercept: () => undefined });

    await openStubDiary({ server, databases });

    const cursors = server.requests.filter(isPageRequest).map(({ params }) => params.since);
    expect(cursors).toEqual(['2', '4']);
  });

  test('a socket event does not advance it past a missed event', async () => {
    const diary = await openStubDiary();
    const [, secondEntry] = addEntries(diary.server, 2);
    diary.socket.emit('entry:created', secondEntry);

    await diary.engine.syncNow();

    expect(await diary.readEntries()).toHaveLength(2);
  });

  test('a child that is up to date is not pulled', async () => {
    const diary = await openStubDiary();
    diary.server.requests = [];

    await diary.engine.syncNow();

    expect(diary.server.requests.map(({ url }) => url)).toEqual(['/circles']);
  });

  test("one child's failing pull does not stop another's", async () => {
    const server = createStubServer({ children: [buildChild(), buildChild({ id: 'ada' })] });
    addEntries(server, 3, { childId: 'ada' });
    server.intercept = ({ url }) => {
      if (url.includes('mila')) throw createRefusal(500, 'internal');
    };

    const diary = await openStubDiary({ server });

    expect(await diary.readEntries('ada')).toHaveLength(3);
  });
});

test('a late event with a lower revision does not replace a row', async () => {
  const diary = await openStubDiary();
  const entry = buildDiaper(START_TIME);
  const created = diary.server.addRecord('entries', entry);
  const deleted = diary.server.addRecord('entries', { ...entry, deletedAt: START_TIME });

  diary.socket.emit('entry:deleted', deleted);
  diary.socket.emit('entry:created', created);
  await waitForIdle();

  expect(await diary.readEntries()).toEqual([]);
});

test('a new revision alone does not announce the circles as changed', async () => {
  const diary = await openStubDiary();
  addEntries(diary.server, 1);
  diary.notifyChange.mockClear();

  await diary.engine.syncNow();

  expect(diary.notifyChange).not.toHaveBeenCalledWith('circles');
});

describe('revocation', () => {
  async function openSyncedDiary() {
    const server = createStubServer();
    const [wireEntry] = addEntries(server, 1);
    return { diary: await openStubDiary({ server }), wireEntry };
  }

  async function revokeChild(diary) {
    diary.server.state.children = [];
    diary.socket.emit('access:revoked', { childIds: ['mila'] });
    await waitForIdle();
  }

  test("the child's rows leave the phone, and the user is told", async () => {
    const { diary } = await openSyncedDiary();

    await revokeChild(diary);

    expect(await diary.listServerRows()).toEqual([]);
    expect(await diary.readRevokedChildIds()).toEqual(['mila']);
  });

  test('the write-ahead log, which still holds the rows, is emptied', async () => {
    const { diary } = await openSyncedDiary();
    const execAsync = jest.spyOn(diary.connection, 'execAsync');

    await revokeChild(diary);

    expect(execAsync).toHaveBeenCalledWith('PRAGMA wal_checkpoint(TRUNCATE)');
  });

  test('a closed app learns of it at its next start', async () => {
    const { diary } = await openSyncedDiary();
    await diary.close();
    diary.server.state.children = [];

    const restartedDiary = await openStubDiary(diary);

    expect(await restartedDiary.readRevokedChildIds()).toEqual(['mila']);
  });

  test("the user's unsent entry and edit stay, to copy or discard", async () => {
    const { diary, wireEntry } = await openSyncedDiary();
    diary.server.isReachable = false;
    await diary.updateEntry(await diary.readEntry(wireEntry), { data: { text: 'Edited' } });
    await diary.logEntry({ type: 'note', data: { text: 'New' } });
    diary.server.isReachable = true;
    diary.server.intercept = ({ method }) => {
      if (method !== 'get') throw createRefusal(403, 'no_access');
    };

    await revokeChild(diary);

    expect(await diary.listUnsentWrites()).toMatchObject([
      { syncErrorCode: 'no_access', record: { type: 'diaper', data: { text: 'Edited' } } },
      { syncErrorCode: 'no_access', record: { type: 'note', data: { text: 'New' } } },
    ]);
  });

  test('an event that arrives afterwards is not stored', async () => {
    const { diary, wireEntry } = await openSyncedDiary();
    await revokeChild(diary);

    diary.socket.emit('entry:updated', wireEntry);
    await waitForIdle();

    expect(await diary.listServerRows()).toEqual([]);
  });

  test('a page in flight across a revocation and a new invite leaves no gap', async () => {
    const { diary } = await openSyncedDiary();
    addEntries(diary.server, 2);
    const releaseRequests = holdRequests(diary.server, isPageRequest);
    diary.engine.syncNow();
    await waitForIdle();
    await revokeChild(diary);
    diary.server.state.children = [buildChild()];
    await diary.engine.refreshCircles();

    await releaseRequests();

    expect(await diary.readEntries()).toHaveLength(3);
  });

  test('a refusal alone removes nothing while the circles still list the child', async () => {
    const { diary } = await openSyncedDiary();
    diary.server.intercept = ({ method }) => {
      if (method !== 'get') throw createRefusal(403, 'no_access');
    };

    await diary.logEntry();

    expect(await diary.listServerRows()).toHaveLength(1);
  });

  test('the notice goes when access returns', async () => {
    const { diary } = await openSyncedDiary();
    await revokeChild(diary);
    diary.server.state.children = [buildChild()];

    await diary.engine.syncNow();

    expect(await diary.readRevokedChildIds()).toEqual([]);
  });

  test('a child that the user removes themselves raises no notice', async () => {
    const { diary } = await openSyncedDiary();

    await diary.engine.expectRemoval(() => revokeChild(diary));

    expect(await diary.readRevokedChildIds()).toEqual([]);
  });
});
