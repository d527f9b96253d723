import { millisecondsInHour } from 'date-fns/constants';

import { buildSeries } from '../../domain/patterns';
import { toDisplayAmount } from '../../domain/units';
import { entryIcons } from '../../theme/entryIcons';

// Labels have one decimal, and a short nap must not read as 0 h.
const MIN_PLOT_HOURS = 0.1;

function defineCountMetric({ t, format }, name, metric) {
  return {
    ...metric,
    name,
    toPlotValue: (count) => count,
    formatPlotValue: format.formatNumber,
    formatValue: format.formatNumber,
    formatDayValue: (count) => t(`format.count.${name}`, { count }),
  };
}

function defineMetrics({ t, format }) {
  return [
    {
      name: 'sleep',
      totalKey: 'sleepMs',
      color: 'sleep',
      icon: entryIcons.sleep,
      toPlotValue: (sleepMs) => Math.max(MIN_PLOT_HOURS, sleepMs / millisecondsInHour),
      formatPlotValue: (hours) => t('format.duration.hours', { hours: format.formatNumber(hours) }),
      formatValue: format.formatDuration,
      formatDayValue: format.formatDuration,
      formatSpokenValue: format.formatSpokenDuration,
    },
    defineCountMetric({ t, format }, 'feeds', {
      totalKey: 'feedCount',
      color: 'feed',
      icon: 'restaurant-outline',
    }),
    {
      name: 'bottles',
      totalKey: 'bottleMl',
      color: 'feed',
      icon: entryIcons.feed,
      toPlotValue: (amountMl) => toDisplayAmount(amountMl, format.unit),
      formatPlotValue: format.formatNumber,
      formatValue: format.formatAmount,
      formatDayValue: format.formatAmount,
    },
    defineCountMetric({ t, format }, 'diapers', {
      totalKey: 'diaperCount',
      color: 'diaper',
      icon: entryIcons.diaper,
    }),
  ];
}

/**
 * Returns the four daily charts of `days`, each with its series and its wording. `values` and
 * `average` are in the unit of the totals (ms, ml, a count); `plotValues` are in the unit that the
 * axis shows (hours, the user's unit, a count). A gap is null in both.
 */
export function buildCharts(days, { t, format }) {
  return defineMetrics({ t, format }).map((metric) => {
    const series = buildSeries(days, metric.totalKey);
    const toPlotValue = (value) => (value === null ? null : metric.toPlotValue(value));
    return {
      ...metric,
      ...series,
      title: t(`patterns.metric.${metric.name}`),
      emptyMessage: t(`patterns.emptyMetric.${metric.name}`),
      isEmpty: series.values.every((value) => value === null),
      plotValues: series.values.map(toPlotValue),
      plotAverage: toPlotValue(series.average),
    };
  });
}

/** Returns each of `blocks` as a text such as "7:30 pm to 6:00 am". */
export function describeSleepBlocks(blocks, { t, format }) {
  return blocks.map((block) =>
    t('format.range', {
      start: format.formatClockFraction(block.start),
      end: format.formatClockFraction(block.end),
    }),
  );
}
