import { useTranslation } from 'react-i18next';

import { LoadingState } from '../../components/LoadingState';
import { NoAccessScreen } from '../../components/NoAccessScreen';
import { Screen } from '../../components/Screen';
import { isOwner } from '../../domain/permissions';
import { useCircles } from '../../hooks/useCircles';
import { CircleMembers } from './CircleMembers';
import { OwnAccess } from './OwnAccess';
import { useLeaveAction } from './useLeaveAction';

export function MembersScreen({ route }) {
  const { t } = useTranslation();
  const { circleId } = route.params;
  const circle = useCircles().data.circles.find(({ id }) => id === circleId);
  const { leaveCircle, isLeaving } = useLeaveAction(circleId);

  if (isLeaving) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  if (!circle) return <NoAccessScreen title={t('people.members.noAccess')} />;

  const Content = isOwner(circle) ? CircleMembers : OwnAccess;
  return <Content circle={circle} onLeave={() => leaveCircle(circle.name)} />;
}
