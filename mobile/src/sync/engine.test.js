import { HOUR_MS, openStubDiary, START_TIME, waitForIdle } from '../../test/stubDiary';

const countChecks = ({ server }) => server.requests.filter(({ url }) => url === '/circles').length;

async function openDiary({ isSocketConnected }) {
  const diary = await openStubDiary();
  if (isSocketConnected) {
    diary.socket.connected = true;
    diary.socket.emit('connect');
    await waitForIdle();
  }
  diary.server.requests = [];
  return diary;
}

test('polls every 15 seconds while the socket is down', async () => {
  const diary = await openDiary({ isSocketConnected: false });

  await diary.advanceTime(60_000);

  expect(countChecks(diary)).toBe(4);
});

test('compares revisions once a minute while the socket is connected', async () => {
  const diary = await openDiary({ isSocketConnected: true });

  await diary.advanceTime(179_000);

  expect(countChecks(diary)).toBe(2);
});

test('starts to poll when the socket drops', async () => {
  const diary = await openDiary({ isSocketConnected: true });

  diary.socket.connected = false;
  diary.socket.emit('disconnect');
  await diary.advanceTime(30_000);

  expect(countChecks(diary)).toBe(2);
});

test('reconnects a socket that the server has closed, once the session proves valid', async () => {
  const diary = await openDiary({ isSocketConnected: true });

  diary.socket.disconnect().emit('disconnect');
  await diary.advanceTime(15_000);

  expect(diary.socket.active).toBe(true);
});

test.each(['connect', 'circles:changed', 'child:changed', 'session:ended'])(
  'syncs on %s',
  async (eventName) => {
    const diary = await openDiary({ isSocketConnected: false });

    diary.socket.emit(eventName, {});
    await waitForIdle();

    expect(countChecks(diary)).toBe(1);
  },
);

test('does not poll in the background, and syncs on the return to the foreground', async () => {
  const diary = await openDiary({ isSocketConnected: false });
  diary.engine.setForeground(false);
  await diary.advanceTime(HOUR_MS);

  diary.engine.setForeground(true);
  await waitForIdle();

  expect(countChecks(diary)).toBe(1);
});

test('a network hint sends the queue without waiting for the backoff', async () => {
  const diary = await openDiary({ isSocketConnected: false });
  diary.server.isReachable = false;
  await diary.logEntry();
  diary.server.isReachable = true;

  await diary.engine.retryNow();

  expect(await diary.listUnsentWrites()).toEqual([]);
});

test('is offline from a failed request until the next successful one', async () => {
  const diary = await openDiary({ isSocketConnected: true });
  diary.server.isReachable = false;
  await diary.logEntry();

  diary.server.isReachable = true;
  await diary.advanceTime(1_000);

  expect(diary.onOfflineChange.mock.calls).toEqual([[true], [false]]);
});

test('makes no request after it has stopped', async () => {
  const diary = await openDiary({ isSocketConnected: false });
  diary.server.isReachable = false;
  await diary.logEntry();
  diary.server.requests = [];

  await diary.close();
  await diary.advanceTime(HOUR_MS);

  expect(diary.server.requests).toEqual([]);
});

test('an app that starts offline uses the clock offset of its last sync', async () => {
  const diary = await openDiary({ isSocketConnected: false });
  diary.clock.setOffset(-3 * HOUR_MS);
  await diary.engine.syncNow();
  diary.server.isReachable = false;

  const entry = await (await openStubDiary(diary)).logEntry();

  expect(entry.occurredAt).toBe(START_TIME - 3 * HOUR_MS);
});
