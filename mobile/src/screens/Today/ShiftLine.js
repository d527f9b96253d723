import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { askConfirmation } from '../../components/Confirmation';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { canEndShift, canLog } from '../../domain/permissions';
import { getChildShifts } from '../../domain/status';
import { announceDone } from '../../hooks/useAnnouncement';
import { useCareActions } from '../../hooks/useCareActions';
import { useAuthorName, useCircles } from '../../hooks/useCircles';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useFormat } from '../../hooks/useFormat';
import { useLocalSave } from '../../hooks/useLocalSave';
import { createUseStyles } from '../../theme';

function Line({ text, action }) {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.line, isStacked && styles.stackedLine]}>
      <Icon name="person-circle-outline" color="onPrimary" />
      <Typography variant="secondary" color="onPrimary" style={styles.text}>
        {text}
      </Typography>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={action.onPress}
          style={[styles.action, isStacked ? styles.stackedAction : styles.inlineAction]}
        >
          <Typography variant="secondaryStrong" color="onPrimary">
            {action.label}
          </Typography>
          <Icon name="chevron-forward" size="sm" color="onPrimary" />
        </Touchable>
      )}
    </View>
  );
}

/** Who is on shift for `child`, with the way to start, hand off or end a forgotten shift. */
export function ShiftLine({ child, now }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const getAuthorName = useAuthorName();
  const save = useLocalSave();
  const { endShift } = useCareActions();
  const { shifts: allShifts, user } = useCircles().data;
  const shifts = getChildShifts(allShifts, child.id);
  const canStart = canLog(child) && shifts.every((shift) => shift.userId !== user.id);
  if (shifts.length === 0 && !canStart) return null;

  const requestEnd = async (shift, title) => {
    const isConfirmed = await askConfirmation({
      icon: 'time-outline',
      title,
      message: t('care.forgotten.message'),
      confirmLabel: t('care.forgotten.confirm'),
    });
    if (isConfirmed) await save(() => endShift(shift).then(() => announceDone(t)));
  };
  const getShiftAction = (shift) => {
    if (shift.userId === user.id) {
      const onPress = () => navigation.navigate('EndShift', { shiftClientId: shift.clientId });
      return { label: t('care.handOff'), onPress };
    }
    if (!canEndShift(shift, child, user.id)) return null;
    const question = t('care.forgotten.title', { name: getAuthorName(shift) });
    return {
      label: t('care.forgotten.action'),
      accessibilityLabel: question,
      onPress: () => requestEnd(shift, question),
    };
  };
  const startAction = {
    label: t('care.start.action'),
    onPress: () => navigation.navigate('StartShift', { childIds: [child.id] }),
  };

  return (
    <View style={styles.lines}>
      {shifts.map((shift) => (
        <Line
          key={shift.clientId}
          text={t('care.onShift', {
            name: getAuthorName(shift),
            time: format.formatDayTime(shift.startedAt, now),
          })}
          action={getShiftAction(shift)}
        />
      ))}
      {canStart && (
        <Line
          text={shifts.length === 0 ? t('care.nobodyOnShift') : t('care.notOnShift')}
          action={startAction}
        />
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ sizes, spacing }) => ({
  // The lines are as tall as a touch target, which reaches into the card's own spacing.
  lines: { marginVertical: -spacing.md },
  line: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  stackedLine: { flexWrap: 'wrap', rowGap: 0, paddingVertical: spacing.sm },
  stackedAction: { width: '100%' },
  inlineAction: { maxWidth: '45%' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
  },
}));
