import { sendWrite } from '../api/writes';
import { listChildSyncs } from '../storage/childSync';
import { narrowRejectedShifts, rejectUndeliveredNotes } from '../storage/lostChildren';
import { RETRY_MARK_ATTEMPTS } from '../storage/overlay';
import {
  countFailedAttempt,
  deleteWrite,
  isFirstOfSequence,
  listWrites,
  rejectWrite,
} from '../storage/pendingWrites';
import { LIST_NAMES, markServerRecordDeleted, saveServerRecords } from '../storage/serverRecords';
import { notifyWritesChanged } from './changes';
import { sortWritesForSending } from './sendOrder';

const TEMPORARY_REFUSAL_STATUSES = new Set([401, 408, 429]);
const INTERNAL_ERROR_STATUS = 500;

/** Whether the API itself has refused the write, and would refuse it again. */
function isPermanentRefusal({ status }) {
  return status >= 400 && status < 500 && !TEMPORARY_REFUSAL_STATUSES.has(status);
}

/** Whether the write itself seems to break the server, so that others must not wait for it. */
function isFailingAlone(write, error) {
  return error.status === INTERNAL_ERROR_STATUS && write.attempts >= RETRY_MARK_ATTEMPTS;
}

/**
 * Sends the pending writes. A write leaves the queue only in the transaction that stores its reply.
 *
 * @param {import('./engine').SyncContext} context
 * @param {ReturnType<import('./pull').createPuller>} puller
 */
export function createQueue({ api, clock, database, notifyChange }, puller) {
  async function listSendableWrites(connection) {
    const recoveringChildIds = (await listChildSyncs(connection))
      .filter((childSync) => childSync.isRecovering)
      .map((childSync) => childSync.childId);
    // During a recovery, an edit waits: the server may lack its record until that is queued again.
    return (await listWrites(connection)).filter(
      (write) =>
        write.status === 'pending' &&
        (isFirstOfSequence(write) || !recoveringChildIds.includes(write.childId)),
    );
  }

  async function completeWrite(write, records) {
    // Active shifts come only with the circles, which must be current before the overlay goes.
    if (write.childId === null) await puller.refreshCircles();

    await database.write(async (connection) => {
      const listName = LIST_NAMES[write.kind];
      if (records.length === 0) await markServerRecordDeleted(connection, write, clock.getNow());
      for (const record of listName ? records : []) {
        await saveServerRecords(connection, record.childId, { [listName]: [record] });
      }
      if (await rejectUndeliveredNotes(connection, write, records)) return;
      await deleteWrite(connection, write.id);
    });
  }

  /** @returns {Promise<import('../api/ApiError').ApiError | null>} The refusal, if there was one. */
  async function deliverWrite(write) {
    let records;
    try {
      records = await sendWrite(api, write);
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
      await database.write((connection) => rejectWrite(connection, write, error.code));
      return error;
    }
    await completeWrite(write, records);
    return null;
  }

  async function deliverWrites(writes) {
    const heldSequenceIds = new Set();
    let isAccessInDoubt = false;
    let isolatedError = null;

    for (const write of writes) {
      if (heldSequenceIds.has(write.sequenceId)) continue;
      try {
        const refusal = await deliverWrite(write);
        notifyWritesChanged(notifyChange, [write]);
        if (refusal && isFirstOfSequence(write)) heldSequenceIds.add(write.sequenceId);
        if (refusal?.status === 403) isAccessInDoubt = true;
      } catch (error) {
        if (!isFailingAlone(write, error)) throw error;
        heldSequenceIds.add(write.sequenceId);
        isolatedError = error;
      }
    }

    if (isAccessInDoubt) {
      await puller.refreshCircles();
      const shiftWrites = await database.write(narrowRejectedShifts);
      notifyWritesChanged(notifyChange, shiftWrites);
      await deliverWrites(shiftWrites);
    }
    if (isolatedError) throw isolatedError;
  }

  /**
   * Attempts each pending write once, and rejects if any has to be tried again.
   *
   * @returns {Promise<boolean>} Whether there was anything to send.
   */
  async function drainQueue() {
    let writes = await database.read(listSendableWrites);
    if (writes.length === 0) return false;

    try {
      // A new session may follow a restored backup, which changes what can be sent.
      if (!puller.hasFetchedCircles()) {
        await puller.refreshCircles();
        writes = await database.read(listSendableWrites);
      }
      await deliverWrites(sortWritesForSending(writes));
      return true;
    } catch (error) {
      await database.write((connection) => countFailedAttempt(connection, error.code ?? null));
      const markedWrites = writes.filter((write) => write.attempts + 1 === RETRY_MARK_ATTEMPTS);
      notifyWritesChanged(notifyChange, markedWrites);
      throw error;
    }
  }

  return { drainQueue };
}
