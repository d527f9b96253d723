import { useServerMutation, useServerQuery } from './useServer';

/** The user's sessions, this device's first. */
export function useDevices() {
  return useServerQuery(['sessions'], async (api) => (await api.get('/me/sessions')).data);
}

export function useSignOutDevice() {
  return useServerMutation((api, sessionId) => api.delete(`/me/sessions/${sessionId}`));
}
