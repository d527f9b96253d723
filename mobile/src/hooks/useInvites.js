import { useServerMutation, useServerQuery } from './useServer';

/** Newest first. */
export function useOpenInvites(circleId) {
  return useServerQuery(
    ['invites', circleId],
    async (api) => (await api.get(`/circles/${circleId}/invites`)).data,
  );
}

export function useCreateInvite(circleId) {
  return useServerMutation(
    async (api, access) => (await api.post('/invites', { circleId, ...access })).data,
  );
}

export function useCancelInvite() {
  return useServerMutation((api, inviteId) => api.delete(`/invites/${inviteId}`));
}

/** Resolves to the new membership. */
export function useRedeemInvite() {
  return useServerMutation(async (api, code) => (await api.post('/invites/redeem', { code })).data);
}
