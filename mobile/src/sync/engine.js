import { ApiError, isConnectionError } from '../api/ApiError';
import { getBackoffDelay } from './backoff';
import { createLiveRecordSaver, RECORD_EVENTS } from './liveRecords';
import { createPuller } from './pull';
import { createQueue } from './queue';
import { createSerialTask } from './serialTask';

/**
 * @typedef {object} SyncContext
 * @property {string} userId
 * @property {import('../storage/database').LocalDatabase} database
 * @property {import('axios').AxiosInstance} api From `createApiClient`.
 * @property {import('socket.io-client').Socket} socket From `createSocket`.
 * @property {import('./clock').Clock} clock
 * @property {{setTimeout: Function, clearTimeout: Function}} timers
 * @property {() => number} getRandomFraction
 * @property {() => string} createId
 * @property {import('./changes').NotifyChange} notifyChange
 * @property {(isOffline: boolean) => void} onOfflineChange
 * @property {(error: Error) => void} onUnexpectedError For failures other than a request's.
 */

const POLL_INTERVAL_MS = 15_000;
export const REVISION_CHECK_INTERVAL_MS = 60_000;

/** Events that only prompt a request. Its reply decides what has changed. */
const STALE_STATE_EVENTS = ['circles:changed', 'child:changed', 'access:revoked', 'session:ended'];

/**
 * Decides when to send and when to pull.
 *
 * @param {SyncContext} context
 */
export function createSyncEngine(context) {
  const { socket, timers, getRandomFraction, onOfflineChange, onUnexpectedError } = context;
  const puller = createPuller(context);
  const queue = createQueue(context, puller);
  const saveLiveRecord = createLiveRecordSaver(context);

  let isRunning = false;
  let isForeground = true;
  let isOffline = false;
  let failedDrainCount = 0;
  let retryTimer;
  let pollTimer;

  function setOffline(value) {
    if (value === isOffline) return;
    isOffline = value;
    onOfflineChange(value);
  }

  function handleFailure(error) {
    if (!isRunning) return;
    if (isConnectionError(error)) setOffline(true);
    if (!(error instanceof ApiError)) onUnexpectedError(error);
  }

  function scheduleRetry(error) {
    failedDrainCount += 1;
    const backoffMs = getBackoffDelay(failedDrainCount, getRandomFraction());
    const delayMs = Math.max(backoffMs, (error.retryAfterSeconds ?? 0) * 1000);
    if (isRunning) retryTimer = timers.setTimeout(sendWrites, delayMs);
  }

  /** Attempts the pending writes, and keeps retrying those that fail. Never rejects. */
  const sendWrites = createSerialTask(async () => {
    timers.clearTimeout(retryTimer);
    if (!isRunning) return;
    try {
      const hasSent = await queue.drainQueue();
      failedDrainCount = 0;
      if (hasSent && isOffline) syncNow();
    } catch (error) {
      handleFailure(error);
      scheduleRetry(error);
    }
  });

  function schedulePoll(delayMs) {
    timers.clearTimeout(pollTimer);
    if (isRunning && isForeground) pollTimer = timers.setTimeout(syncNow, delayMs);
  }

  /** A connected socket can still miss events, so the revisions are compared even then. */
  function scheduleNextCheck() {
    schedulePoll(socket.connected ? REVISION_CHECK_INTERVAL_MS : POLL_INTERVAL_MS);
  }

  async function pullFromServer() {
    try {
      await puller.refreshCircles();
      if (!isRunning) return;
      setOffline(false);
      scheduleNextCheck();
      // Socket.IO does not reconnect by itself after the server has refused or closed the socket.
      if (!socket.active) socket.connect();
      await puller.pullChanges();
    } catch (error) {
      handleFailure(error);
      schedulePoll(POLL_INTERVAL_MS);
    }
  }

  /** Sends and pulls at once. Resolves when both have finished or failed, and never rejects. */
  async function syncNow() {
    if (!isRunning) return;
    await Promise.all([sendWrites(), pullFromServer()]);
    // A pull that completes a recovery queues writes, and releases those that waited for it.
    if (failedDrainCount === 0) await sendWrites();
  }

  /** For a hint that the network has changed: it prompts a retry, and never blocks one. */
  function retryNow() {
    if (isRunning && !socket.connected) socket.disconnect().connect();
    return syncNow();
  }

  function start() {
    isRunning = true;
    for (const eventName of Object.keys(RECORD_EVENTS)) {
      socket.on(eventName, (record) => saveLiveRecord(eventName, record).catch(handleFailure));
    }
    for (const eventName of STALE_STATE_EVENTS) socket.on(eventName, syncNow);
    socket.on('connect', syncNow);
    socket.on('disconnect', scheduleNextCheck);
    socket.connect();
    return syncNow();
  }

  function stop() {
    isRunning = false;
    socket.disconnect();
    timers.clearTimeout(retryTimer);
    timers.clearTimeout(pollTimer);
  }

  /** Polling pauses in the background. The socket and the queue go on while the system lets them. */
  function setForeground(value) {
    isForeground = value;
    if (isForeground) retryNow();
    else timers.clearTimeout(pollTimer);
  }

  /** Resolves once the stored circles are current, and pulls any new child in the background. */
  async function refreshCircles() {
    await puller.refreshCircles();
    puller.pullChanges().catch(handleFailure);
  }

  return {
    start,
    stop,
    syncNow,
    retryNow,
    sendWrites,
    setForeground,
    refreshCircles,
    expectRemoval: puller.expectRemoval,
  };
}
