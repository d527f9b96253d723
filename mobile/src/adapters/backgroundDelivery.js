import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createApiClient } from '../api/client';
import { deliverNotifications } from '../sync/deliverNotifications';
import { BACKGROUND_TASK_NAME } from './notifications';

/**
 * Defines the task that fetches notifications while the app is closed. The system runs it without
 * mounting any component, so the entry point must call this at module scope.
 *
 * @param {import('./AdaptersContext').Adapters} adapters
 */
export function defineBackgroundDelivery({ apiUrl, tokenStore, notifications }) {
  defineTask(BACKGROUND_TASK_NAME, async () => {
    try {
      const token = await tokenStore.getToken();
      if (token) {
        await deliverNotifications(createApiClient({ baseUrl: apiUrl, token }), notifications);
      }
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}
