import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { applyOpacity, createUseStyles, useTheme } from '../../theme';
import { describeDayValue } from './describeDayValue';

/** The value of the selected bar. The arrows make up for bars that are narrower than a thumb. */
export function SelectedDay({ chart, days, index, onSelect, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { colors } = useTheme();
  const day = format.formatShortDay(days[index].start);
  const value = describeDayValue(t, days[index], chart.values[index], chart.formatDayValue);
  useAnnouncement(t('patterns.dayValue', { day, value }));

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t('patterns.previousDay')}
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <Touchable
        onPress={onOpen}
        style={[styles.day, { backgroundColor: applyOpacity(colors[chart.color]) }]}
      >
        <Typography variant="rowTitle" align="center">
          {value}
        </Typography>
        <View style={styles.link}>
          <Typography variant="caption" color={chart.color} align="center">
            {t('patterns.openDay', { day })}
          </Typography>
          <Icon name="arrow-forward" size="xs" color={chart.color} />
        </View>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('patterns.nextDay')}
        disabled={index === days.length - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
}

const useStyles = createUseStyles(({ radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  day: { flex: 1, alignItems: 'center', padding: spacing.sm, borderRadius: radii.control },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
}));
