import { useServerMutation, useServerQuery } from './useServer';

/** One item a person: `{userId, displayName, email, role, memberships}`. */
export function useMembers(circleId) {
  return useServerQuery(
    ['members', circleId],
    async (api) => (await api.get(`/circles/${circleId}/members`)).data,
  );
}

/** With `isOwnMembership`, the children that the user gives up are not reported as revoked. */
export function useUpdateMembership({ isOwnMembership = false } = {}) {
  return useServerMutation((api, { id, ...changes }) => api.patch(`/memberships/${id}`, changes), {
    isRemovingChildren: isOwnMembership,
  });
}

export function useDeleteMembership() {
  return useServerMutation((api, membershipId) => api.delete(`/memberships/${membershipId}`));
}

export function useRemoveMember(circleId) {
  return useServerMutation((api, userId) => api.delete(`/circles/${circleId}/members/${userId}`));
}

export function useLeaveCircle(circleId) {
  return useServerMutation((api) => api.post(`/circles/${circleId}/leave`), {
    isRemovingChildren: true,
  });
}
