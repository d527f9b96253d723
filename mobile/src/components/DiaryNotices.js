import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRevokedChildren, useUnsentWrites } from '../hooks/useSyncStatus';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Notice } from './Notice';

/** Tells of lost access to a child, and of writes that the server refused. Usually empty. */
export function DiaryNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { childIds: revokedChildIds, dismiss } = useRevokedChildren();
  const { writes } = useUnsentWrites();
  const rejectedCount = writes.filter((write) => write.syncStatus === 'rejected').length;
  return (
    <>
      {revokedChildIds.length > 0 && (
        <Notice
          role="alert"
          icon="lock-closed-outline"
          message={t('sync.revoked', { count: revokedChildIds.length })}
          action={<IconButton isPlain icon="close" label={t('sync.dismiss')} onPress={dismiss} />}
        />
      )}
      {rejectedCount > 0 && (
        <Notice
          icon="alert-circle-outline"
          color="safety"
          message={t('sync.rejectedCount', { count: rejectedCount })}
          action={
            <Button
              isCompact
              variant="secondary"
              label={t('sync.review')}
              onPress={() => navigation.navigate('UnsentWrites')}
            />
          }
        />
      )}
    </>
  );
}
