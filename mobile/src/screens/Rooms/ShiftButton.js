import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { useCircles } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useShortName } from '../../hooks/useShortName';
import { getNow } from '../../sync/clock';

const SHIFT_ICON = 'swap-horizontal';

/** Starts a shift, or ends the user's own; with several of those, it asks which. */
export function ShiftButton({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayTime, formatList } = useFormat();
  const getShortName = useShortName();
  const { user, shifts, children } = useCircles().data;
  const [isChoosing, setIsChoosing] = useState(false);
  const ownShifts = shifts.filter((shift) => shift.userId === user.id);

  const openEndShift = (shift) =>
    navigation.navigate('EndShift', { shiftClientId: shift.clientId });
  function handlePress() {
    if (ownShifts.length === 0) navigation.navigate('StartShift', {});
    else if (ownShifts.length === 1) openEndShift(ownShifts[0]);
    else setIsChoosing(true);
  }
  const createAction = (shift) => ({
    key: shift.clientId,
    icon: SHIFT_ICON,
    title: formatList(children.filter(({ id }) => shift.childIds.includes(id)).map(getShortName)),
    subtitle: t('rooms.shiftSince', { time: formatDayTime(shift.startedAt, getNow()) }),
    onPress: () => openEndShift(shift),
  });

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon={SHIFT_ICON}
        label={ownShifts.length > 0 ? t('rooms.endShift') : t('rooms.startShift')}
        onPress={handlePress}
        style={style}
      />
      {isChoosing && (
        <ActionSheet
          title={t('rooms.whichShift')}
          actions={ownShifts.map(createAction)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
