import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { getMaxValue, layoutBars } from '../../components/charts/geometry';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createUseStyles, useTheme } from '../../theme';
import { chartSizes } from '../../theme/chartSizes';
import { Bars } from './Bars';
import { ChartLabel } from './ChartLabel';
import { DayColumns } from './DayColumns';

/** Seven wide bars, each with its value above and its weekday below. */
export function WeekChart({ chart, days, highlightedIndex, ...columnProps }) {
  const format = useFormat();
  const styles = useStyles();
  const { spacing } = useTheme();
  // A narrow column has no room for the unit, which the card's average names.
  const formatLabel = useIsCompact() ? format.formatNumber : chart.formatPlotValue;
  const height = chartSizes.plotHeight;
  const bars = layoutBars(chart.plotValues, { maxValue: getMaxValue(chart.plotValues), height });

  function renderLabels({ isGap, rect }, index) {
    const isHighlighted = index === highlightedIndex;
    return (
      <View key={days[index].start} style={styles.column}>
        <ChartLabel
          isHighlighted={isHighlighted}
          style={{ marginBottom: rect.height + spacing.xs }}
        >
          {isGap ? '–' : formatLabel(chart.plotValues[index])}
        </ChartLabel>
        <View style={styles.weekday}>
          <ChartLabel isHighlighted={isHighlighted}>
            {format.formatWeekday(days[index].start)}
          </ChartLabel>
        </View>
      </View>
    );
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden>
        <Svg width="100%" height={height}>
          <Bars
            bars={bars}
            color={chart.color}
            radius={chartSizes.barRadius}
            highlightedIndex={highlightedIndex}
          />
        </Svg>
      </View>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.labels]}>
        {bars.map(renderLabels)}
      </View>
      <DayColumns chart={chart} days={days} {...columnProps} />
    </View>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  chart: { paddingVertical: chartSizes.valueLabelHeight, marginHorizontal: -spacing.xs },
  labels: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  weekday: { height: chartSizes.valueLabelHeight, justifyContent: 'flex-end' },
}));
