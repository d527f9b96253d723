import { useMutation } from '@tanstack/react-query';

import { useApi } from './useApi';
import { useServerQuery } from './useServer';
import { useSession } from './useSession';

/** The circles that the user alone owns, each with the members who could take over. */
export function useSoleOwnedCircles() {
  const fetchCircles = async (api) => (await api.get('/me/sole-owned-circles')).data;
  return useServerQuery(['soleOwnedCircles'], fetchCircles);
}

/**
 * The mutation takes `[{ circleId, newOwnerId }]`, where a null `newOwnerId` deletes the circle.
 * It ends signed out, with the account's data gone from the phone.
 */
export function useDeleteAccount() {
  const api = useApi();
  return useMutation({
    mutationFn: async (circles) => {
      await api.delete('/me', { data: { circles } });
      await useSession.getState().endDeletedSession();
    },
  });
}
