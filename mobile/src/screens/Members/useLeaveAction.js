import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { askConfirmation } from '../../components/Confirmation';
import { showErrorToast, showToast } from '../../components/Toast';
import { useCircles } from '../../hooks/useCircles';
import { useLeaveCircle } from '../../hooks/useMembers';
import { useUnsentWrites } from '../../hooks/useSyncStatus';

/** Asks, leaves the circle and returns to Rooms. */
export function useLeaveAction(circleId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { children } = useCircles().data;
  const { writes } = useUnsentWrites();
  const departure = useLeaveCircle(circleId);

  async function leaveCircle(circleName) {
    const hasUnsentWrites = writes.some(({ childId }) =>
      children.some((child) => child.id === childId && child.circleId === circleId),
    );
    const isConfirmed = await askConfirmation({
      icon: 'exit-outline',
      title: t('people.leave.title', { circleName }),
      message: hasUnsentWrites ? t('people.leave.unsentMessage') : t('people.leave.message'),
      confirmLabel: t('people.leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    departure.mutate(undefined, {
      onError: (error) => showErrorToast(t, error),
      onSuccess() {
        showToast({ message: t('people.leave.done', { circleName }) });
        navigation.popTo('Tabs', { screen: 'Rooms' });
      },
    });
  }

  return { leaveCircle, isLeaving: departure.isPending || departure.isSuccess };
}
