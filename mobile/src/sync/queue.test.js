import { buildDiaper } from '../../test/diaryRecords';
import { HOUR_MS, MINUTE_MS, openStubDiary, START_TIME, waitForIdle } from '../../test/stubDiary';
import { createOfflineError, createRefusal } from '../../test/stubServer';

const listSentWrites = ({ server }) => server.requests.filter(({ method }) => method !== 'get');
const listStatuses = async (diary) => (await diary.readEntries()).map((entry) => entry.syncStatus);

async function openOfflineDiary() {
  const diary = await openStubDiary();
  diary.server.isReachable = false;
  return diary;
}

async function reconnect(diary) {
  Object.assign(diary.server, { isReachable: true, requests: [] });
  await diary.engine.syncNow();
}

/** Makes the server fail each write for which `isFailing(body)` holds. */
function failWrites({ server }, error, isFailing = () => true) {
  server.intercept = ({ method, data }) => {
    if (method !== 'get' && isFailing(data)) throw error;
  };
}

describe('saving', () => {
  test('an entry is saved and shown while its request has no reply', async () => {
    const diary = await openStubDiary();
    diary.server.intercept = () => new Promise(() => {});

    await diary.logEntry();
    await diary.logEntry();

    expect(await listStatuses(diary)).toEqual(['pending', 'pending']);
  });

  test("a sent entry becomes the server's row and leaves the queue", async () => {
    const diary = await openStubDiary();

    await diary.logEntry();

    expect(await diary.readEntries()).toMatchObject([{ syncStatus: 'synced', revision: 1 }]);
    expect(await diary.listUnsentWrites()).toEqual([]);
  });

  test('a full disk reports that nothing was saved, and saves none of the entries', async () => {
    const diary = await openOfflineDiary();
    await diary.connection.execAsync('PRAGMA max_page_count = 1');
    const buildNote = (text) => ({ childId: 'mila', type: 'note', data: { text } });

    await expect(
      diary.createEntries([buildNote('Short'), buildNote('x'.repeat(20_000))]),
    ).rejects.toMatchObject({ code: 'local_write_failed' });

    expect(await diary.readEntries()).toEqual([]);
  });

  test('a reply that cannot be stored leaves the write queued', async () => {
    const diary = await openOfflineDiary();
    await diary.logEntry();
    await diary.connection.execAsync(`
      CREATE TRIGGER fail_insert BEFORE INSERT ON server_records
      BEGIN SELECT RAISE(FAIL, 'disk I/O error'); END`);

    await reconnect(diary);

    expect(await listStatuses(diary)).toEqual(['pending']);
    expect(diary.onUnexpectedError).toHaveBeenCalled();
  });

  test('a time that has just left the 24-hour window is moved to its edge', async () => {
    const diary = await openOfflineDiary();

    const entry = await diary.logEntry({ occurredAt: START_TIME - 24 * HOUR_MS - 3_000 });

    expect(entry.occurredAt).toBe(START_TIME - 24 * HOUR_MS);
  });

  test('an edit outranks the version it was made on, even with a slow clock', async () => {
    const diary = await openStubDiary();
    const entry = buildDiaper(START_TIME, { updatedAt: START_TIME + HOUR_MS });
    diary.server.addRecord('entries', entry);
    await diary.engine.syncNow();

    await diary.updateEntry(entry, { data: { wet: false, dirty: true } });

    expect((await diary.readEntry(entry)).data.dirty).toBe(true);
  });

  test('a deleted entry stays hidden between the empty reply and the tombstone', async () => {
    const diary = await openStubDiary();
    const entry = await diary.logEntry();
    diary.server.intercept = ({ method }) => (method === 'delete' ? '' : undefined);

    await diary.deleteEntries([entry]);
    await waitForIdle();

    expect(await diary.listUnsentWrites()).toEqual([]);
    expect(await diary.readEntries()).toEqual([]);
  });
});

describe('order', () => {
  test('entries are sent in the order they occurred', async () => {
    const diary = await openOfflineDiary();
    const later = await diary.logEntry();
    const earlier = await diary.logEntry({ occurredAt: START_TIME - HOUR_MS });

    await reconnect(diary);

    const sentIds = listSentWrites(diary).map(({ data }) => data.clientId);
    expect(sentIds).toEqual([earlier.clientId, later.clientId]);
  });

  test("one record's writes keep their order when an edit moves it back", async () => {
    const diary = await openOfflineDiary();
    const entry = await diary.logEntry();
    await diary.updateEntry(entry, { occurredAt: START_TIME - HOUR_MS });
    await diary.deleteEntries([await diary.readEntry(entry)]);
    diary.server.intercept = ({ url }) => (url.includes(entry.clientId) ? '' : undefined);

    await reconnect(diary);

    expect(listSentWrites(diary).map(({ method }) => method)).toEqual(['post', 'patch', 'delete']);
  });
});

describe('retries', () => {
  test('the fifth failed attempt marks every waiting entry', async () => {
    const diary = await openOfflineDiary();
    const draft = { childId: 'mila', type: 'mood', data: { level: 3 } };
    await diary.createEntries([draft, draft]);
    await waitForIdle();

    await diary.advanceTime(750 + 1_500 + 3_000);
    expect(await listStatuses(diary)).toEqual(['pending', 'pending']);

    diary.notifyChange.mockClear();
    await diary.advanceTime(6_000);
    expect(await listStatuses(diary)).toEqual(['retrying', 'retrying']);
    expect(diary.notifyChange).toHaveBeenCalledWith('records', 'mila');
  });

  test('retries go on after the mark, also in the background', async () => {
    const diary = await openOfflineDiary();
    await diary.logEntry();
    diary.engine.setForeground(false);
    await diary.advanceTime(20 * MINUTE_MS);

    diary.server.isReachable = true;
    await diary.advanceTime(30_000);

    expect(await listStatuses(diary)).toEqual(['synced']);
  });

  test.each([
    ['an expired session', createRefusal(401, 'unauthenticated')],
    ['a rate limit', createRefusal(429, 'rate_limited')],
    ['a server error', createRefusal(500, 'internal')],
    ['no reply', createOfflineError()],
  ])('%s keeps the write pending', async (_description, error) => {
    const diary = await openStubDiary();
    failWrites(diary, error);

    await diary.logEntry();

    expect(await listStatuses(diary)).toEqual(['pending']);
  });

  test('the retry waits as long as a rate limit asks', async () => {
    const diary = await openStubDiary();
    failWrites(diary, Object.assign(createRefusal(429, 'rate_limited'), { retryAfterSeconds: 10 }));
    await diary.logEntry();

    await diary.advanceTime(9_999);

    expect(listSentWrites(diary)).toHaveLength(1);
  });

  test('a write that keeps breaking the server stops holding up the others', async () => {
    const diary = await openStubDiary();
    failWrites(diary, createRefusal(500, 'internal'), (body) => body.type === 'mood');
    await diary.logEntry({ type: 'mood', data: { level: 3 }, occurredAt: START_TIME - HOUR_MS });
    await diary.logEntry();

    await diary.advanceTime(MINUTE_MS);

    expect(await listStatuses(diary)).toEqual(['synced', 'retrying']);
  });

  test('unsent entries survive a restart', async () => {
    const diary = await openOfflineDiary();
    await diary.logEntry();
    diary.server.isReachable = true;

    const restartedDiary = await openStubDiary(diary);

    expect(await listStatuses(restartedDiary)).toEqual(['synced']);
  });
});

describe('rejected writes', () => {
  async function openDiaryWithRejectedNote() {
    const diary = await openStubDiary();
    failWrites(diary, createRefusal(422, 'invalid_input'), (body) => body?.data?.text === 'Bad');
    const occurredAt = START_TIME - HOUR_MS;
    const note = await diary.logEntry({ type: 'note', data: { text: 'Bad' }, occurredAt });
    return { diary, note: await diary.readEntry(note) };
  }

  test('a rejected entry stays visible with its reason', async () => {
    const { note } = await openDiaryWithRejectedNote();

    expect(note).toMatchObject({ syncStatus: 'rejected', syncErrorCode: 'invalid_input' });
  });

  test('a rejected entry blocks no other, and is not sent again', async () => {
    const { diary } = await openDiaryWithRejectedNote();

    await diary.logEntry();
    await diary.advanceTime(MINUTE_MS);

    expect(await listStatuses(diary)).toEqual(['synced', 'rejected']);
    expect(listSentWrites(diary)).toHaveLength(2);
  });

  test('editing a rejected entry sends the corrected one', async () => {
    const { diary, note } = await openDiaryWithRejectedNote();

    await diary.updateEntry(note, { data: { text: 'Good' } });
    await waitForIdle();

    expect(await diary.readEntry(note)).toMatchObject({ revision: 1, data: { text: 'Good' } });
  });

  test('a rejected entry can be tried again unchanged', async () => {
    const { diary, note } = await openDiaryWithRejectedNote();
    diary.server.intercept = () => undefined;

    await diary.retryWrite({ recordId: note.clientId });
    await waitForIdle();

    expect(await listStatuses(diary)).toEqual(['synced']);
  });

  test('deleting a rejected entry discards it without a request', async () => {
    const { diary, note } = await openDiaryWithRejectedNote();

    await diary.deleteEntries([note]);

    expect(await diary.listUnsentWrites()).toEqual([]);
  });

  test("discarding a rejected edit brings back the server's version", async () => {
    const { diary } = await openDiaryWithRejectedNote();
    const note = await diary.logEntry({ type: 'note', data: { text: 'Good' } });
    await diary.updateEntry(note, { data: { text: 'Bad' } });
    await waitForIdle();

    await diary.discardWrite({ recordId: note.clientId });

    expect(await diary.readEntry(note)).toMatchObject({ data: { text: 'Good' } });
  });

  test('discarding leaves a pending write alone', async () => {
    const diary = await openOfflineDiary();
    const entry = await diary.logEntry();

    await diary.discardWrite({ recordId: entry.clientId });

    expect(await listStatuses(diary)).toEqual(['pending']);
  });

  test('the writes that depend on a rejected entry are not sent', async () => {
    const diary = await openOfflineDiary();
    await diary.endSleep(await diary.logEntry({ type: 'sleep', data: {} }));
    await waitForIdle();
    failWrites(diary, createRefusal(403, 'role_forbidden'));

    await reconnect(diary);

    expect(listSentWrites(diary)).toHaveLength(1);
    expect(await diary.readEntries()).toMatchObject([
      { endedAt: START_TIME, syncErrorCode: 'role_forbidden' },
    ]);
  });
});
