import { isOwner } from '../../domain/permissions';
import { findConflicts, getChanges } from './profileChanges';

const IDENTITY_FIELDS = ['circleId', 'name', 'birthDate'];

function patchChild(api, base, changes) {
  return api.patch(`/children/${base.id}`, { baseVersion: base.version, ...changes });
}

/**
 * Finds the child that an earlier request of this form created, if its reply was lost. A child whose
 * safety fields another user wrote never matches, so a retry cannot overwrite their allergies.
 */
function findCreatedChild({ children, user }, body, knownChildIds) {
  return children.find(
    (child) =>
      !knownChildIds.includes(child.id) &&
      IDENTITY_FIELDS.every((field) => child[field] === body[field]) &&
      (child.safetyUpdatedBy ?? user.id) === user.id,
  );
}

/**
 * Creates a child, and first a circle named `circleName` if the user owns none. It starts from the
 * server's state, so that a retry after a lost reply creates neither of them twice, and saves what
 * was added to `profile` in between.
 * @returns {Promise<object>} The child.
 */
export async function createChild(api, { profile, circleName, knownChildIds }) {
  const state = (await api.get('/circles')).data;
  const circleId =
    profile.circleId ??
    state.circles.find(isOwner)?.id ??
    (await api.post('/circles', { name: circleName })).data.id;
  const body = { ...profile, circleId };

  const createdChild = findCreatedChild(state, body, knownChildIds);
  if (!createdChild) return (await api.post('/children', body)).data;
  return (await patchChild(api, createdChild, getChanges(createdChild, body))).data;
}

/**
 * Sends `changes` with the version of `base`, the child that the user saw.
 * @returns {Promise<{ latest: object, changes: object, conflicts: object[] } | null>} Null once
 *   saved. Otherwise nothing was saved, and the user has to resolve `conflicts`.
 */
export async function updateChild(api, { base, changes }) {
  try {
    await patchChild(api, base, changes);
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
