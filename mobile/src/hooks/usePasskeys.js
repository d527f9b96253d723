import { useAdapters } from '../adapters/AdaptersContext';
import { useServerMutation, useServerQuery } from './useServer';

export function usePasskeys() {
  return useServerQuery(['passkeys'], async (api) => (await api.get('/me/passkeys')).data);
}

/** The mutation resolves to the new passkey, or to null when the user closes the system prompt. */
export function useAddPasskey() {
  const { deviceName, passkeys } = useAdapters();
  return useServerMutation(
    async (api) => {
      const { data: options } = await api.post('/me/passkeys/options');
      const credential = await passkeys.createCredential(options);
      if (!credential) return null;
      return (await api.post('/me/passkeys', { credential, deviceName })).data;
    },
    { hasHaptics: false },
  );
}

export function useRemovePasskey() {
  return useServerMutation((api, passkeyId) => api.delete(`/me/passkeys/${passkeyId}`));
}
