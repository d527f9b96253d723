import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { applyOpacity, createUseStyles } from '../../theme';
import { describeDayValue } from './describeDayValue';

/** One button over each bar. Their labels are the chart's text equivalent for screen readers. */
export function DayColumns({ chart, days, selectedIndex, onPressDay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const formatSpoken = chart.formatSpokenValue ?? chart.formatDayValue;

  return (
    <View style={[StyleSheet.absoluteFill, styles.columns]}>
      {days.map((day, index) => (
        <Pressable
          key={day.start}
          role="button"
          aria-label={t('patterns.dayValue', {
            day: format.formatLongDay(day.start),
            value: describeDayValue(t, day, chart.values[index], formatSpoken),
          })}
          accessibilityHint={
            index === selectedIndex ? t('patterns.openDayHint') : t('patterns.selectDayHint')
          }
          onPress={() => onPressDay(index)}
          style={({ pressed }) => [styles.column, pressed && styles.pressed]}
        />
      ))}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, spacing }) => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1, borderRadius: spacing.sm },
  pressed: { backgroundColor: applyOpacity(colors.textSecondary) },
}));
