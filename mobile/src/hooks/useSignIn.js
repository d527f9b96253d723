import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useAdapters } from '../adapters/AdaptersContext';
import { useApi } from './useApi';
import { useSession } from './useSession';

const METHODS_RETRY_INTERVAL_MS = 10_000;

/** The mutation that e-mails a sign-in code to the address it is given. */
export function useRequestCode() {
  const api = useApi();
  const { i18n } = useTranslation();
  return useMutation({
    mutationFn: (email) => api.post('/auth/code', { email, language: i18n.language }),
  });
}

/** The mutation that starts a session from `{ email, code }`. */
export function useVerifyCode() {
  const api = useApi();
  const { deviceName } = useAdapters();
  return useMutation({
    mutationFn: async ({ email, code }) => {
      const { data } = await api.post('/auth/verify', { email, code, deviceName });
      await useSession.getState().signIn(data);
    },
  });
}

/** The mutation that starts a session from a passkey. Closing the system prompt is no error. */
export function usePasskeySignIn() {
  const api = useApi();
  const { deviceName, passkeys } = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const { data: options } = await api.post('/auth/passkey/options');
      const credential = await passkeys.getCredential(options);
      if (!credential) return;
      const { data } = await api.post('/auth/passkey/verify', { credential, deviceName });
      await useSession.getState().signIn(data);
    },
  });
}

/** Whether both this phone and the server's settings support passkeys. */
export function useArePasskeysAvailable() {
  const api = useApi();
  const { passkeys } = useAdapters();
  const { data: methods } = useQuery({
    queryKey: ['signInMethods'],
    queryFn: async () => (await api.get('/auth/methods')).data,
    enabled: passkeys.isSupported(),
    networkMode: 'always',
    retry: false,
    refetchInterval: (query) => !query.state.data && METHODS_RETRY_INTERVAL_MS,
  });
  return !!methods?.passkeyPlatforms.includes(Platform.OS);
}
