import { clampTime, getLogWindow, getSleepEndWindow } from '../domain/logTime';
import { applySleepEnd, buildEntry } from '../storage/operations';
import { PENDING_STATE } from '../storage/overlay';
import {
  deleteWrite,
  insertWrites,
  isFirstOfSequence,
  listRecordWrites,
  replacePayload,
  requeueRejectedWrites,
} from '../storage/pendingWrites';
import { queueDeletion } from './queueDeletion';

function describeWrite(operation, entry, payload) {
  const { clientId: recordId, childId, type: entryType, occurredAt } = entry;
  return { operation, recordId, childId, entryType, occurredAt, payload };
}

/** An edit carries the whole entry, so it takes the place of what the server has refused. */
async function fixRejectedWrites(connection, clientId, { occurredAt, endedAt, data }) {
  const writes = await listRecordWrites(connection, clientId);
  for (const write of writes.filter(({ status }) => status === 'rejected')) {
    if (isFirstOfSequence(write)) {
      const end = endedAt && write.payload.endedAt ? { endedAt } : {};
      await replacePayload(connection, write.id, { ...write.payload, occurredAt, data, ...end });
    } else if (write.operation !== 'endSleep' || endedAt) {
      await deleteWrite(connection, write.id);
    }
  }
  await requeueRejectedWrites(connection, clientId);
}

/**
 * @param {import('./engine').SyncContext} context
 * @param {ReturnType<import('./localWrites').createQueueChanger>} changeQueue
 */
export function createEntryActions({ clock, createId, userId }, changeQueue) {
  /** Saves all of `drafts` or none. A time defaults to the moment of the tap. */
  async function createEntries(drafts) {
    const loggedAt = clock.getNow();
    // The window has moved on since the picker offered its edge.
    const clampToWindow = (time) => clampTime(time, getLogWindow(loggedAt)).time;
    const payloads = drafts.map(({ childId, type, occurredAt, endedAt, data }) => ({
      clientId: createId(),
      childId,
      type,
      occurredAt: clampToWindow(occurredAt ?? loggedAt),
      ...(endedAt ? { endedAt: clampToWindow(endedAt) } : {}),
      data,
      loggedAt,
    }));
    const writes = payloads.map((payload) => describeWrite('createEntry', payload, payload));
    await changeQueue((connection) => insertWrites(connection, writes));
    return payloads.map((payload) => ({ ...buildEntry(payload, userId), ...PENDING_STATE }));
  }

  async function updateEntry(entry, { occurredAt, endedAt, data }) {
    const finalEnd = endedAt ?? entry.endedAt;
    // A rejected entry may show an end that the server does not have.
    const isEndChanged = finalEnd !== entry.endedAt || entry.syncStatus === 'rejected';
    const payload = {
      // An edit outranks the version that the user was looking at, whatever the clock says.
      updatedAt: Math.max(clock.getNow(), entry.updatedAt + 1),
      occurredAt: occurredAt ?? entry.occurredAt,
      data: data ?? entry.data,
      ...(finalEnd && isEndChanged ? { endedAt: finalEnd } : {}),
    };
    const write = describeWrite('updateEntry', entry, payload);
    await changeQueue(async (connection) => {
      await fixRejectedWrites(connection, entry.clientId, payload);
      return insertWrites(connection, [write]);
    });
  }

  async function deleteEntries(entries) {
    const writes = entries.map((entry) => describeWrite('deleteEntry', entry));
    await changeQueue(async (connection) => {
      for (const write of writes) await queueDeletion(connection, write);
      return writes;
    });
  }

  async function endSleep(sleep, requestedEnd = clock.getNow()) {
    const endedAt = clampTime(requestedEnd, getSleepEndWindow(sleep, clock.getNow())).time;
    const write = { ...describeWrite('endSleep', sleep, { endedAt }), occurredAt: endedAt };
    await changeQueue(async (connection) => {
      await requeueRejectedWrites(connection, sleep.clientId);
      return insertWrites(connection, [write]);
    });
    return { ...applySleepEnd(sleep, endedAt, userId), ...PENDING_STATE };
  }

  return { createEntries, updateEntry, deleteEntries, endSleep };
}
