import { isCaregiver } from '../domain/permissions';
import { listWrites, rejectWrite, replacePayload, requeueRejectedWrites } from './pendingWrites';
import { readStateValue } from './stateValues';

/**
 * The server refuses a whole shift, and with it the handoff, if the user has lost one of its
 * children since it was queued. This queues such a shift again for the children that remain.
 *
 * @returns {Promise<import('./pendingWrites').PendingWrite[]>} The writes that are pending again.
 */
export async function narrowRejectedShifts(connection) {
  const rejectedStarts = (await listWrites(connection)).filter(
    (write) => write.operation === 'startShift' && write.status === 'rejected',
  );
  if (rejectedStarts.length === 0) return [];

  const { children } = await readStateValue(connection, 'circles');
  const permittedIds = new Set(children.filter(isCaregiver).map((child) => child.id));
  const narrowedShiftIds = new Set();
  for (const { id, recordId, payload } of rejectedStarts) {
    const childIds = payload.childIds.filter((childId) => permittedIds.has(childId));
    if (childIds.length === 0 || childIds.length === payload.childIds.length) continue;
    await replacePayload(connection, id, { ...payload, childIds });
    await requeueRejectedWrites(connection, recordId);
    narrowedShiftIds.add(recordId);
  }
  return (await listWrites(connection)).filter((write) => narrowedShiftIds.has(write.sequenceId));
}

/**
 * The server accepts a handoff without the children that the user has lost. This keeps the notes
 * about those children as a rejected write, for the user to copy or discard.
 *
 * @param {object[]} handoffs The server's reply to `write`.
 * @returns {Promise<boolean>} Whether `write` has such notes.
 */
export async function rejectUndeliveredNotes(connection, write, handoffs) {
  if (write.operation !== 'createHandoff') return false;
  const notes = Object.entries(write.payload.notesByChildId).filter(([childId]) =>
    handoffs.every((handoff) => handoff.childId !== childId),
  );
  if (notes.length === 0) return false;

  await replacePayload(connection, write.id, {
    ...write.payload,
    notesByChildId: Object.fromEntries(notes),
    local: { ...write.payload.local, childIds: notes.map(([childId]) => childId) },
  });
  await rejectWrite(connection, write, 'no_access');
  return true;
}
