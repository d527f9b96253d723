import { createApiClient } from '../api/client';
import { useSession } from '../hooks/useSession';
import { waitForDatabaseRelease } from '../storage/databaseLock';
import { deliverNotifications } from '../sync/deliverNotifications';
import { backgroundTask } from './backgroundTask';

/** A lost phone may never open the app again, so the task itself ends the session and its data. */
async function endRefusedSession(adapters, token, error) {
  const { status, restoreSession, expireSession } = useSession.getState();
  if (status === 'loading') await restoreSession(adapters);
  await expireSession(token, error.details);
  await waitForDatabaseRelease();
}

/**
 * Defines the task that fetches notifications while the app is closed. The system runs it without
 * mounting any component, so the entry point must call this at module scope.
 *
 * @param {import('./AdaptersContext').Adapters} adapters
 */
export function defineBackgroundDelivery(adapters) {
  const { apiUrl, tokenStore, notifications } = adapters;
  backgroundTask.define(async () => {
    const token = await tokenStore.getToken();
    if (!token) return;
    try {
      await deliverNotifications(createApiClient({ baseUrl: apiUrl, token }), notifications);
    } catch (error) {
      if (error.code !== 'unauthenticated') throw error;
      await endRefusedSession(adapters, token, error);
    }
  });
}
