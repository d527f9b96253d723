import { daysInWeek } from 'date-fns/constants';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import {
  getHourX,
  getLabelIndexes,
  layoutSleepRows,
  STRIP_HOURS,
} from '../../components/charts/geometry';
import { describeSleepBlocks } from '../../components/charts/metrics';
import { useFormat } from '../../hooks/useFormat';
import { createUseStyles, useTheme } from '../../theme';
import { chartOpacities, chartSizes } from '../../theme/chartSizes';
import { ChartLabel } from './ChartLabel';

const MAX_DAY_LABEL_COUNT = 5;

/** The labels stay in the layout flow, so that the longest one sets the width in any language. */
function DayAxis({ days, rowHeight }) {
  const format = useFormat();
  const { typography } = useTheme();
  const formatLabel = days.length > daysInWeek ? format.formatMonthDay : format.formatWeekday;
  const labelIndexes = getLabelIndexes(days.length, MAX_DAY_LABEL_COUNT);
  return (
    <View aria-hidden style={{ marginTop: (rowHeight - typography.caption.lineHeight) / 2 }}>
      {labelIndexes.map((dayIndex, labelIndex) => {
        const rowCount = (labelIndexes[labelIndex + 1] ?? days.length) - dayIndex;
        return (
          <ChartLabel
            key={dayIndex}
            isHighlighted={days[dayIndex].isToday}
            style={{ minHeight: rowCount * rowHeight }}
          >
            {formatLabel(days[dayIndex].start)}
          </ChartLabel>
        );
      })}
    </View>
  );
}

/** Lies over the drawing, so that a screen reader finds each day's sleeps on that day's row. */
function RowDescriptions({ days }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  return (
    <View style={StyleSheet.absoluteFill}>
      {days.map((day) => {
        const times = format.formatList(describeSleepBlocks(day.sleepBlocks, { t, format }));
        const label = t('patterns.dayValue', {
          day: format.formatLongDay(day.start),
          value: times || t('patterns.nothingLogged'),
        });
        return (
          <View key={day.start} accessible role="img" aria-label={label} style={styles.fill} />
        );
      })}
    </View>
  );
}

/** One row a day, from midnight to midnight, with a block for each sleep. */
export function SleepStrip({ days }) {
  const format = useFormat();
  const styles = useStyles();
  const { colors } = useTheme();
  const rowHeight =
    days.length > daysInWeek ? chartSizes.denseStripRowHeight : chartSizes.stripRowHeight;
  const height = days.length * rowHeight;

  return (
    <View style={styles.strip}>
      <DayAxis days={days} rowHeight={rowHeight} />
      <View style={styles.fill}>
        <View>
          <View aria-hidden>
            <Svg width="100%" height={height}>
              {STRIP_HOURS.slice(1)
                .map(getHourX)
                .map((x) => (
                  <Line key={x} x1={x} x2={x} y1={0} y2={height} stroke={colors.track} />
                ))}
              {layoutSleepRows(days, rowHeight).map(({ track, blocks }) => (
                <Fragment key={track.y}>
                  <Rect
                    {...track}
                    rx={track.height / 3}
                    fill={colors.textSecondary}
                    fillOpacity={chartOpacities.track}
                  />
                  {blocks.map((block, index) => (
                    <Rect key={index} {...block} rx={block.height / 3} fill={colors.sleep} />
                  ))}
                </Fragment>
              ))}
            </Svg>
          </View>
          <RowDescriptions days={days} />
        </View>
        <View aria-hidden style={styles.hourAxis}>
          {STRIP_HOURS.map((hour) => (
            <ChartLabel key={hour} style={styles.fill}>
              {format.formatHour(hour)}
            </ChartLabel>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  strip: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  hourAxis: { flexDirection: 'row', paddingTop: spacing.xs },
}));
