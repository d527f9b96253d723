import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { createClock } from '../src/sync/clock';
import { openDiary } from '../src/sync/diary';
import { createTestDatabases } from './databases';
import { createDiaryReader } from './diaryReader';
import { createManualTimers } from './manualTimers';
import { createStubServer } from './stubServer';

export const START_TIME = Date.parse('2026-08-16T14:00:00Z');
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** The stubs and sql.js answer within microtasks, so one turn of the event loop finishes all. */
export const waitForIdle = () => new Promise(setImmediate);

function createStubSocket() {
  const socket = Object.assign(new EventEmitter(), { connected: false, active: false });
  socket.connect = () => Object.assign(socket, { active: true });
  socket.disconnect = () => Object.assign(socket, { active: false, connected: false });
  return socket;
}

/**
 * Opens and syncs a diary for Rosa over a stub server, a stub socket and manual timers.
 * Pass the `server` and `databases` of an earlier one to restart the app.
 */
export async function openStubDiary({
  server = createStubServer(),
  databases = createTestDatabases(),
} = {}) {
  const timers = createManualTimers(START_TIME);
  const socket = createStubSocket();
  const connection = await databases.openDatabase('diary');
  const callbacks = {
    notifyChange: jest.fn(),
    onOfflineChange: jest.fn(),
    onUnexpectedError: jest.fn(),
  };
  const clock = createClock(timers.getTime);
  const diary = await openDiary(connection, {
    userId: server.state.user.id,
    api: server.api,
    socket,
    clock,
    timers,
    getRandomFraction: () => 0.5,
    createId: randomUUID,
    ...callbacks,
  });
  await diary.engine.start();

  return {
    ...diary,
    ...diary.entryActions,
    ...diary.careActions,
    ...diary.queueActions,
    ...createDiaryReader(diary, 'mila'),
    ...callbacks,
    clock,
    connection,
    databases,
    server,
    socket,

    /** Logs one entry for Mila, and lets the queue make its first attempt. */
    async logEntry(fields = {}) {
      const draft = { childId: 'mila', type: 'diaper', data: { wet: true, dirty: false } };
      const [entry] = await diary.entryActions.createEntries([{ ...draft, ...fields }]);
      await waitForIdle();
      return entry;
    },

    /** Moves time on, and finishes the work of each timer before the next one fires. */
    async advanceTime(durationMs) {
      const endTime = timers.getTime() + durationMs;
      while (timers.runNextTimer(endTime)) await waitForIdle();
    },
  };
}
