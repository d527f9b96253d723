import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { shiftDay } from '../../domain/days';
import { calculateTotals } from '../../domain/totals';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { createUseStyles } from '../../theme';
import { DaySheet } from './DaySheet';

/** The day on show with its totals, and the ways to another day. */
export function DayBar({ child, day, isToday, records, onOpenDay }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const totalsText = records && format.formatTotals(calculateTotals(records.entries, day, now));

  return (
    <View style={styles.bar}>
      <Touchable
        accessibilityHint={t('today.day.hint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.day}
      >
        <View style={styles.label}>
          <Typography variant="label" color={isToday ? 'textSecondary' : 'accent'}>
            {format.formatDay(day.start, now)}
          </Typography>
          <Icon name="calendar-outline" size="sm" color="accent" />
        </View>
        {!!totalsText && (
          <Typography variant="secondary" color="textSecondary" isTabular>
            {totalsText}
          </Typography>
        )}
      </Touchable>
      <IconButton
        isPlain
        icon="chevron-back"
        label={t('today.day.previous')}
        onPress={() => onOpenDay(shiftDay(day.start, -1))}
      />
      <IconButton
        isPlain
        icon="chevron-forward"
        label={t('today.day.next')}
        color={isToday ? 'textSecondary' : 'text'}
        disabled={isToday}
        onPress={() => onOpenDay(shiftDay(day.start, 1))}
      />
      {isSheetOpen && (
        <DaySheet
          child={child}
          day={day}
          isToday={isToday}
          records={records}
          onOpenDay={onOpenDay}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    marginRight: -spacing.sm,
  },
  day: { flex: 1, justifyContent: 'center' },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
