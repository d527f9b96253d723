// For what cannot be queued: these hooks need the server, and fail at once without it.

import { useMutation, useQuery } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';

import { useApi } from './useApi';
import { useDiary } from './useDiary';

/** The refusals that mean the phone's idea of the circles is outdated. */
const STALE_STATE_CODES = new Set(['no_access', 'role_forbidden', 'profile_conflict']);

/** @param {(api: import('axios').AxiosInstance) => Promise<unknown>} fetchData */
export function useServerQuery(key, fetchData, options) {
  const api = useApi();
  return useQuery({ queryKey: ['server', ...key], queryFn: () => fetchData(api), ...options });
}

/**
 * A mutation that resolves once `useCircles` shows its effect.
 *
 * @param {(api: import('axios').AxiosInstance, variables: any) => Promise<unknown>} sendRequest
 * @param {object} [options]
 * @param {boolean} [options.isRemovingChildren] The user's own removal of a child is not reported
 *   to them as lost access.
 * @param {boolean} [options.hasHaptics] False where success is not a save that the user asked for.
 * @param {{id: string}} [options.scope] Mutations with the same scope id run in series.
 */
export function useServerMutation(
  sendRequest,
  { isRemovingChildren = false, hasHaptics = true, scope } = {},
) {
  const api = useApi();
  const { engine, queryClient } = useDiary();

  async function refreshQueries() {
    queryClient.invalidateQueries({ queryKey: ['server'] });
    // The request itself has succeeded: reporting this failure would make the user repeat it.
    await engine.refreshCircles().catch(() => engine.syncNow());
    await queryClient.invalidateQueries({ queryKey: ['circles'] });
  }

  async function runMutation(variables) {
    try {
      const result = await sendRequest(api, variables);
      await refreshQueries();
      if (hasHaptics) Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      return result;
    } catch (error) {
      if (STALE_STATE_CODES.has(error.code)) engine.syncNow();
      throw error;
    }
  }

  return useMutation({
    scope,
    mutationFn: (variables) =>
      isRemovingChildren
        ? engine.expectRemoval(() => runMutation(variables))
        : runMutation(variables),
  });
}

export function useSocketEvent(eventName, handler) {
  const { socket } = useDiary();
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener = (payload) => handleEvent(payload);
    socket.on(eventName, listener);
    return () => {
      socket.off(eventName, listener);
    };
  }, [socket, eventName]);
}
