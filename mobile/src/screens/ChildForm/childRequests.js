import { isOwner } from '../../domain/permissions';
import { findConflicts, getChanges } from './profileChanges';

/**
 * Creates a child, and first a circle named `circleName` if the user owns none. It starts from the
 * server's state, so that a retry after a lost reply creates neither of them twice.
 * @returns {Promise<object>} The child.
 */
export async function createChild(api, { profile, circleName, knownChildIds }) {
  const { circles, children } = (await api.get('/circles')).data;
  const circleId =
    profile.circleId ??
    circles.find(isOwner)?.id ??
    (await api.post('/circles', { name: circleName })).data.id;
  const body = { ...profile, circleId };

  const createdChild = children.find(
    (child) => !knownChildIds.includes(child.id) && isEmpty(getChanges(child, body)),
  );
  return createdChild ?? (await api.post('/children', body)).data;
}

/**
 * Sends `changes` with the version of `base`, the child that the user saw.
 * @returns {Promise<{ latest: object, changes: object, conflicts: object[] } | null>} Null once
 *   saved. Otherwise nothing was saved, and the user has to resolve `conflicts`.
 */
export async function updateChild(api, { base, changes }) {
  try {
    await api.patch(`/children/${base.id}`, { baseVersion: base.version, ...changes });
    return null;
  } catch (error) {
    if (error.code !== 'profile_conflict') throw error;
    const latest = (await api.get('/circles')).data.children.find(({ id }) => id === base.id);
    if (!latest || latest.version === base.version) throw error;

    const conflicts = findConflicts({ base, latest, changes });
    // The server also refuses a field that was changed and then changed back.
    if (conflicts.length === 0) return updateChild(api, { base: latest, changes });
    return { latest, changes, conflicts };
  }
}

function isEmpty(object) {
  return Object.keys(object).length === 0;
}
