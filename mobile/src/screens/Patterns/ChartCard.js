import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Typography } from '../../components/Typography';
import { createUseStyles } from '../../theme';
import { MonthChart } from './MonthChart';
import { SelectedDay } from './SelectedDay';
import { WeekChart } from './WeekChart';

function Average({ chart }) {
  const { t } = useTranslation();
  const formatSpoken = chart.formatSpokenValue ?? chart.formatValue;
  return (
    <Typography
      variant="secondary"
      color="textSecondary"
      accessibilityLabel={t('patterns.averageLabel', { value: formatSpoken(chart.average) })}
    >
      <Trans
        i18nKey="patterns.average"
        values={{ value: chart.formatValue(chart.average) }}
        components={{ value: <Typography variant="cardTitle" /> }}
      />
    </Typography>
  );
}

/** A tap on a bar selects its day and shows its value; a second tap opens that day. */
export function ChartCard({ chart, days, onOpenDay }) {
  const styles = useStyles();
  const [selectedDayStart, setSelectedDayStart] = useState(null);
  const selectedIndex = days.findIndex((day) => day.start === selectedDayStart);
  const hasSelection = selectedIndex >= 0 && !chart.isEmpty;
  const Chart = days.length > daysInWeek ? MonthChart : WeekChart;

  const selectDay = (index) => setSelectedDayStart(days[index].start);
  const openSelectedDay = () => onOpenDay(selectedDayStart);

  return (
    <Card role="group" aria-label={chart.title} style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={chart.icon} color={chart.color} size="sm" />
        <View style={styles.titles}>
          <Typography variant="rowTitle" role="heading">
            {chart.title}
          </Typography>
          {chart.average !== null && <Average chart={chart} />}
        </View>
      </View>
      {chart.isEmpty ? (
        <Typography variant="secondary" color="textSecondary">
          {chart.emptyMessage}
        </Typography>
      ) : (
        <Chart
          chart={chart}
          days={days}
          selectedIndex={selectedIndex}
          highlightedIndex={hasSelection ? selectedIndex : days.findIndex((day) => day.isToday)}
          onPressDay={(index) => (index === selectedIndex ? openSelectedDay() : selectDay(index))}
        />
      )}
      {hasSelection && (
        <SelectedDay
          chart={chart}
          days={days}
          index={selectedIndex}
          onSelect={selectDay}
          onOpen={openSelectedDay}
        />
      )}
    </Card>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
