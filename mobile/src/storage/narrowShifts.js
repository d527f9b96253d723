import { isCaregiver } from '../domain/permissions';
import { listWrites, replacePayload, requeueRejectedWrites } from './pendingWrites';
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
