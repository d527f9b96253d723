import { clampTime, getLogWindow } from '../domain/logTime';
import { buildHomeNote, buildShift } from '../storage/operations';
import { PENDING_STATE } from '../storage/overlay';
import { insertWrites } from '../storage/pendingWrites';
import { readLatestEntries } from '../storage/recordQueries';
import { queueDeletion } from './queueDeletion';

function trimNotes(notesByChildId) {
  const notes = Object.entries(notesByChildId).map(([childId, note]) => [childId, note?.trim()]);
  return Object.fromEntries(notes.filter(([, note]) => note));
}

/**
 * Shifts, handoffs and home notes.
 *
 * @param {import('./engine').SyncContext} context
 * @param {ReturnType<import('./localWrites').createQueueChanger>} changeQueue
 */
export function createCareActions({ clock, createId, userId }, changeQueue) {
  const queueWrite = (write) => changeQueue((connection) => insertWrites(connection, [write]));
  const getShiftEnd = (shift) => Math.max(clock.getNow(), shift.startedAt);

  function describeNoteWrite(operation, { clientId, childId }, payload) {
    return { operation, recordId: clientId, childId, occurredAt: clock.getNow(), payload };
  }

  async function startShift(childIds) {
    const payload = { clientId: createId(), childIds, startedAt: clock.getNow() };
    const { clientId: recordId, startedAt: occurredAt } = payload;
    await queueWrite({ operation: 'startShift', recordId, occurredAt, payload });
    return { ...buildShift(payload, userId), ...PENDING_STATE };
  }

  /** Ends `shift` without a handoff. */
  function endShift(shift) {
    const endedAt = getShiftEnd(shift);
    return queueWrite({
      operation: 'endShift',
      recordId: shift.clientId,
      occurredAt: endedAt,
      payload: { endedAt },
    });
  }

  /** Ends `shift` with one handoff for each of its children. */
  function handOff(shift, notesByChildId = {}) {
    const { clientId: shiftId, childIds, startedAt } = shift;
    const clientId = createId();
    const endedAt = getShiftEnd(shift);
    return changeQueue(async (connection) => {
      const openSleepStartsByChildId = {};
      for (const childId of childIds) {
        const { openSleep } = await readLatestEntries(connection, { userId, childId });
        openSleepStartsByChildId[childId] = openSleep?.occurredAt;
      }
      const payload = {
        clientId,
        shiftId,
        endedAt,
        notesByChildId: trimNotes(notesByChildId),
        local: { childIds, startedAt, openSleepStartsByChildId },
      };
      const write = { recordId: clientId, sequenceId: shiftId, occurredAt: endedAt, payload };
      return insertWrites(connection, [{ ...write, operation: 'createHandoff' }]);
    });
  }

  function acknowledgeHandoff(handoff) {
    const write = describeNoteWrite('acknowledgeHandoff', handoff, { local: { id: handoff.id } });
    return queueWrite({ ...write, sequenceId: handoff.id });
  }

  async function createHomeNote({ childId, text, medication, givenAt }) {
    const loggedAt = clock.getNow();
    const dose = medication && {
      medication,
      givenAt: clampTime(givenAt ?? loggedAt, getLogWindow(loggedAt)).time,
    };
    const payload = { clientId: createId(), childId, text, loggedAt, ...dose };
    await queueWrite(describeNoteWrite('createHomeNote', payload, payload));
    return { ...buildHomeNote(payload, userId), ...PENDING_STATE };
  }

  function deleteHomeNote(note) {
    const write = describeNoteWrite('deleteHomeNote', note);
    return changeQueue(async (connection) => {
      await queueDeletion(connection, write);
      return [write];
    });
  }

  function acknowledgeHomeNote(note) {
    return queueWrite(describeNoteWrite('acknowledgeHomeNote', note));
  }

  return {
    startShift,
    endShift,
    handOff,
    acknowledgeHandoff,
    createHomeNote,
    deleteHomeNote,
    acknowledgeHomeNote,
  };
}
