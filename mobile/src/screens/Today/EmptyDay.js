import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { canLog, isOwner } from '../../domain/permissions';
import { useLoggedDayCount } from '../../hooks/useRecords';

/** A day without records. In a diary that has none at all, the owner is offered an invite. */
export function EmptyDay({ child, isToday }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNewDiary = useLoggedDayCount(child.id).data === 0;
  if (!isToday) {
    return <EmptyState isCompact icon="calendar-clear-outline" title={t('today.emptyDayTitle')} />;
  }

  const openInvite = () =>
    navigation.navigate('NewInvite', { circleId: child.circleId, childIds: [child.id] });
  return (
    <EmptyState
      isCompact
      icon="sunny-outline"
      title={t('today.emptyTitle')}
      message={canLog(child) ? t('today.emptyCaregiver') : t('today.emptyParent')}
    >
      {isNewDiary && isOwner(child) && canLog(child) && (
        <Button
          isCompact
          variant="secondary"
          icon="person-add-outline"
          label={t('child.profile.invite')}
          onPress={openInvite}
        />
      )}
    </EmptyState>
  );
}
