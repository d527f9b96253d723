import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

const CONNECTION_ERROR_CODES = new Set(['offline', 'timeout']);

/** Stands in for content that could not be loaded. */
export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const isConnectionError = CONNECTION_ERROR_CODES.has(error?.code);
  return (
    <EmptyState
      icon={isConnectionError ? 'cloud-offline-outline' : 'refresh-outline'}
      title={isConnectionError ? t('common.offlineTitle') : t('common.loadFailedTitle')}
      message={isConnectionError ? t('common.offlineMessage') : t('common.loadFailedMessage')}
    >
      <Button variant="secondary" label={t('common.tryAgain')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
