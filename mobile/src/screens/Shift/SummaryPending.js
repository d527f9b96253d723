import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** Stands in for a shift's summary while `useShiftEntries` has no entries. */
export function SummaryPending({ query }) {
  const { t } = useTranslation();
  const { isOffline } = useSyncStatus();
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.isSuccess && isOffline) {
    return <Notice icon="cloud-offline-outline" color="note" message={t('care.summary.offline')} />;
  }
  return (
    <Card>
      <LoadingState />
    </Card>
  );
}
