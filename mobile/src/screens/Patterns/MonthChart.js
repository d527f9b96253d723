import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import {
  getAxisTicks,
  getColumnCenter,
  getLabelIndexes,
  getMaxValue,
  getValueY,
  layoutBars,
} from '../../components/charts/geometry';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createUseStyles, useTheme } from '../../theme';
import { chartSizes } from '../../theme/chartSizes';
import { Bars } from './Bars';
import { ChartLabel } from './ChartLabel';
import { DayColumns } from './DayColumns';

function HorizontalLine({ y, ...lineProps }) {
  return <Line x1="0" x2="100%" y1={y} y2={y} {...lineProps} />;
}

function DateAxis({ days }) {
  const format = useFormat();
  const styles = useStyles();
  const labelIndexes = getLabelIndexes(days.length, useIsCompact() ? 3 : 5);
  return (
    <View style={styles.dateAxis}>
      {labelIndexes.map((index) => (
        <ChartLabel
          key={index}
          align="center"
          style={[styles.date, { left: getColumnCenter(index, days.length) }]}
        >
          {format.formatMonthDay(days[index].start)}
        </ChartLabel>
      ))}
    </View>
  );
}

/** Narrow bars against a value axis, with a dashed line at the average. */
export function MonthChart({ chart, days, highlightedIndex, ...columnProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ticks = getAxisTicks(getMaxValue(chart.plotValues));
  const scale = { maxValue: getMaxValue(ticks), height: chartSizes.densePlotHeight };

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.valueAxis}>
        {ticks.map((tick) => (
          <ChartLabel key={tick} style={[styles.tick, { top: getValueY(tick, scale) }]}>
            {chart.formatPlotValue(tick)}
          </ChartLabel>
        ))}
      </View>
      <View style={styles.plot}>
        <View aria-hidden>
          <Svg width="100%" height={scale.height}>
            {ticks.map((tick) => (
              <HorizontalLine key={tick} y={getValueY(tick, scale)} stroke={colors.border} />
            ))}
            <Bars
              bars={layoutBars(chart.plotValues, scale)}
              color={chart.color}
              radius={chartSizes.denseBarRadius}
              highlightedIndex={highlightedIndex}
            />
            {chart.plotAverage !== null && (
              <HorizontalLine
                y={getValueY(chart.plotAverage, scale)}
                stroke={colors[chart.color]}
                strokeDasharray={chartSizes.averageDash}
              />
            )}
          </Svg>
          <DateAxis days={days} />
        </View>
        <DayColumns chart={chart} days={days} {...columnProps} />
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ spacing, typography }) => ({
  chart: { flexDirection: 'row', paddingTop: spacing.sm },
  valueAxis: { width: chartSizes.axisWidth },
  tick: { position: 'absolute', marginTop: -typography.caption.lineHeight / 2 },
  plot: { flex: 1 },
  dateAxis: { height: chartSizes.valueLabelHeight },
  date: {
    position: 'absolute',
    bottom: 0,
    width: chartSizes.axisLabelWidth,
    marginLeft: -chartSizes.axisLabelWidth / 2,
  },
}));
