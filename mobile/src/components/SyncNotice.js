import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/getErrorMessage';
import { Notice } from './Notice';

/** Says why `record`, or an unsent write, is stuck on this phone. Renders nothing otherwise. */
export function SyncNotice({ record }) {
  const { t } = useTranslation();
  if (record.syncStatus === 'retrying') {
    return <Notice icon="refresh" color="note" message={t('sync.retryingMessage')} />;
  }
  if (record.syncStatus !== 'rejected') return null;
  const reason = getErrorMessage(t, { code: record.syncErrorCode });
  return (
    <Notice
      icon="alert-circle-outline"
      color="safety"
      message={t('sync.rejectedMessage', { reason })}
    />
  );
}
