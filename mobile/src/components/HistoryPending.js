import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

/** Stands in for content that would be wrong without a child's full history. */
export function HistoryPending({ loadingMessage, offlineTitle }) {
  const { t } = useTranslation();
  const { isOffline, syncNow } = useSyncStatus();
  if (!isOffline) return <LoadingState message={loadingMessage ?? t('patterns.loadingHistory')} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={offlineTitle ?? t('patterns.historyOfflineTitle')}
      message={t('patterns.historyOfflineMessage')}
    >
      <Button variant="secondary" label={t('common.tryAgain')} onPress={() => syncNow()} />
    </EmptyState>
  );
}
