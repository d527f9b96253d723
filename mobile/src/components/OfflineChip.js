import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { Tag } from './Tag';

export function OfflineChip({ style }) {
  const { t } = useTranslation();
  const label = useSyncStatus().isOffline ? t('common.offlineChip') : null;
  useAnnouncement(label);
  return label && <Tag icon="cloud-offline-outline" color="note" label={label} style={style} />;
}
