import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Heading } from '../../components/Heading';
import { IconButton } from '../../components/IconButton';
import { useAuthorName, useCircles } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useActiveChildren } from '../../hooks/useSelectedChild';

// A longer name takes a smaller size, so that it doesn't push the children off the screen.
const LONG_NAME_LENGTH = 24;

/** Returns "4 children · Rosa is on shift". */
function useCircleSummary(circle) {
  const { t } = useTranslation();
  const { formatList, joinDetails } = useFormat();
  const getAuthorName = useAuthorName();
  const { shifts } = useCircles().data;
  const children = useActiveChildren().filter((child) => child.circleId === circle.id);
  const circleShifts = shifts.filter((shift) =>
    children.some((child) => shift.childIds.includes(child.id)),
  );
  const names = [...new Set(circleShifts.map((shift) => shift.userId))].map((userId) =>
    getAuthorName(userId),
  );
  return joinDetails([
    t('rooms.childCount', { count: children.length }),
    names.length > 0 && t('rooms.onShift', { count: names.length, names: formatList(names) }),
  ]);
}

/** A circle's name and who is on shift, with the Members button before `action`. */
export function CircleHeading({ circle, variant, membersLabel, action }) {
  const navigation = useNavigation();
  const buttons = (
    <>
      <IconButton
        icon="people-outline"
        label={membersLabel}
        onPress={() => navigation.navigate('Members', { circleId: circle.id })}
      />
      {action}
    </>
  );
  return (
    <Heading
      variant={circle.name.length > LONG_NAME_LENGTH ? 'cardTitle' : variant}
      title={circle.name}
      subtitle={useCircleSummary(circle)}
      trailing={buttons}
    />
  );
}
