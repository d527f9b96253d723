import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters/AdaptersContext';
import { deliverNotifications } from '../sync/deliverNotifications';
import { createSerialTask } from '../sync/serialTask';
import { useApi } from './useApi';
import { useCircles, useCurrentUser } from './useCircles';
import { useOnForeground } from './useOnForeground';
import { useSocketEvent } from './useServer';

/** Returns a function that registers this device once, then shows what the server holds for it. */
function createDelivery(api, notifications) {
  let isRegistered = false;
  const deliver = createSerialTask(async () => {
    if (!isRegistered) await api.put('/me/device');
    isRegistered = true;
    await deliverNotifications(api, notifications);
  });
  // The server keeps what was not acknowledged, for the next event, reconnect or foreground.
  return () => deliver().catch(() => {});
}

/** Shows the user's notifications on this phone, for as long as they have opted in to any. */
export function useNotificationDelivery() {
  const channelName = useTranslation().t('settings.notifications.channelName');
  const { notifications } = useAdapters();
  const api = useApi();
  const isOptedIn = Object.values(useCurrentUser().notifyPrefs).some(Boolean);
  const { children } = useCircles().data;
  const deliver = useMemo(() => createDelivery(api, notifications), [api, notifications]);

  const deliverIfOptedIn = () => isOptedIn && deliver();
  useSocketEvent('notification:created', deliverIfOptedIn);
  useSocketEvent('connect', deliverIfOptedIn);
  useOnForeground(deliverIfOptedIn);

  useEffect(() => {
    if (!isOptedIn) {
      notifications.stopDelivery();
      return;
    }
    notifications.startDelivery(channelName);
    deliver();
  }, [channelName, deliver, isOptedIn, notifications]);

  useEffect(() => {
    notifications.dismissNotifications(children.map(({ id }) => id));
  }, [children, notifications]);
}
