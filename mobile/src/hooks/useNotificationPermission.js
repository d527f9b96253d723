import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters/AdaptersContext';
import { useOnForeground } from './useOnForeground';

/** `permission` is undefined until it is read, and follows a change in the phone's settings. */
export function useNotificationPermission() {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });
  useOnForeground(refetch);

  async function requestPermission() {
    await notifications.requestPermission(t('settings.notifications.channelName'));
    await refetch();
  }

  return { permission, requestPermission };
}
