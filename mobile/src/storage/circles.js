import { deleteChildData, listChildSyncs, saveServerRevisions } from './childSync';
import { applyWrites, SYNCED_STATE } from './overlay';
import { toPendingWrite } from './pendingWrites';
import { beginRecovery } from './recovery';
import { readStateValue, writeStateValue } from './stateValues';

export async function readRevokedChildIds(connection) {
  return (await readStateValue(connection, 'revokedChildIds')) ?? [];
}

export async function clearRevokedChildIds(connection) {
  await writeStateValue(connection, 'revokedChildIds', []);
}

/** @returns {Promise<string[]>} The ids of the children that are no longer in `children`. */
async function removeMissingChildren(connection, children, isRemovalExpected) {
  const visibleIds = new Set(children.map((child) => child.id));
  const removedIds = (await listChildSyncs(connection))
    .map((childSync) => childSync.childId)
    .filter((childId) => !visibleIds.has(childId));
  for (const childId of removedIds) await deleteChildData(connection, childId);

  const earlierIds = (await readRevokedChildIds(connection)).filter((id) => !visibleIds.has(id));
  const revokedIds = isRemovalExpected ? earlierIds : [...earlierIds, ...removedIds];
  await writeStateValue(connection, 'revokedChildIds', revokedIds);
  return removedIds;
}

/**
 * Stores the reply of `GET /circles`, which alone decides that a child is gone.
 *
 * @param {object} options
 * @param {number} options.fetchedAt
 * @param {boolean} options.isRemovalExpected Whether the user is removing children themselves.
 * @returns {Promise<{hasChanged: boolean, removedChildIds: string[]}>}
 */
export async function saveCircles(connection, reply, { fetchedAt, isRemovalExpected }) {
  const { syncEpoch, children, ...otherState } = reply;
  const removedChildIds = await removeMissingChildren(connection, children, isRemovalExpected);

  if (await writeStateValue(connection, 'syncEpoch', syncEpoch)) {
    await beginRecovery(connection, reply.user.id);
  }
  await saveServerRevisions(connection, children, fetchedAt);

  // A revision changes with every entry, and would re-render every screen that shows the child.
  const profiles = children.map(({ revision, ...profile }) => profile);
  const circles = { ...otherState, children: profiles };
  return { hasChanged: await writeStateValue(connection, 'circles', circles), removedChildIds };
}

async function overlayShifts(connection, userId, serverShifts) {
  const rows = await connection.getAllAsync(
    `SELECT * FROM pending_writes WHERE child_id IS NULL AND status = 'pending' ORDER BY id`,
  );
  const writes = rows.map(toPendingWrite);
  const starts = writes.filter((write) => write.operation === 'startShift');
  const endedIds = writes.filter((write) => !starts.includes(write)).map((end) => end.sequenceId);

  const startedShifts = starts
    .map((start) => applyWrites(null, [start], { userId }))
    .filter(({ clientId }) => !serverShifts.some((shift) => shift.clientId === clientId));
  return [...serverShifts.map((shift) => ({ ...shift, ...SYNCED_STATE })), ...startedShifts].filter(
    (shift) => !endedIds.includes(shift.clientId),
  );
}

/** @returns The stored `GET /circles` with pending shifts laid over it, or null before the first. */
export async function readCircles(connection, userId) {
  const circles = await readStateValue(connection, 'circles');
  if (!circles) return null;
  return { ...circles, shifts: await overlayShifts(connection, userId, circles.shifts) };
}
