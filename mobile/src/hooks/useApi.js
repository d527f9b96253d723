import { useMemo } from 'react';

import { useAdapters } from '../adapters/AdaptersContext';
import { createApiClient } from '../api/client';
import { appClock } from '../sync/clock';
import { useSession } from './useSession';

/** Returns the axios instance of the current session, which rejects with an ApiError. */
export function useApi() {
  const { apiUrl } = useAdapters();
  const token = useSession((session) => session.token);

  return useMemo(
    () =>
      createApiClient({
        baseUrl: apiUrl,
        token,
        clock: appClock,
        onUnauthenticated: ({ details }) => useSession.getState().expireSession(token, details),
      }),
    [apiUrl, token],
  );
}
