import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import { createUseStyles } from '../../theme';

/** @param {{period: ReturnType<import('./usePeriod').usePeriod>}} props */
export function PeriodStepper({ period }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const rangeText = format.formatDateRange(period.range, period.today.start);
  const rangeLabel = (
    <Typography
      variant="control"
      color={period.isCurrent ? 'textSecondary' : 'accent'}
      align="center"
    >
      {rangeText}
    </Typography>
  );

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t('patterns.earlierPeriod')}
        onPress={() => period.step(-1)}
      />
      {period.isCurrent ? (
        <View style={styles.range}>{rangeLabel}</View>
      ) : (
        <Touchable
          aria-label={t('patterns.backToToday', { range: rangeText })}
          onPress={() => period.setLastDay(null)}
          style={styles.range}
        >
          {rangeLabel}
        </Touchable>
      )}
      <IconButton
        icon="chevron-forward"
        label={t('patterns.laterPeriod')}
        disabled={period.isCurrent}
        onPress={() => period.step(1)}
      />
    </View>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  range: { flex: 1, justifyContent: 'center' },
}));
