import { daysInWeek } from 'date-fns/constants';

import {
  getAxisTicks,
  getColumnCenter,
  getHourX,
  getLabelIndexes,
  getMaxValue,
  getValueY,
  layoutBars,
  layoutSleepRows,
  STRIP_HOURS,
} from '../../../components/charts/geometry';
import { describeSleepBlocks } from '../../../components/charts/metrics';
import { getTypicalSleepBlocks } from '../../../domain/patterns';
import { chartOpacities, chartSizes } from '../../../theme/chartSizes';
import { reportColors, reportSizes } from '../../../theme/reportStyles';
import { html } from './html';

const MAX_LABEL_COUNT = 5;

function renderRect({ x, y, width, height }, fill, opacity = 1) {
  const radius = Math.min(reportSizes.barRadius, height / 2);
  return html`<rect
    x="${x}"
    y="${y}"
    width="${width}"
    height="${height}"
    rx="${radius}"
    fill="${fill}"
    fill-opacity="${opacity}"
  />`;
}

function renderRowLabel(label, y) {
  return html`<text dx="-0.5em" y="${y}" dy="0.35em" text-anchor="end">${label}</text>`;
}

function renderColumnLabel(label, x, anchor) {
  return html`<text x="${x}" y="100%" dy="1.25em" text-anchor="${anchor}">${label}</text>`;
}

function renderAverageLine(chart, scale) {
  const y = getValueY(chart.plotAverage, scale);
  return html`<line
    x2="100%"
    y1="${y}"
    y2="${y}"
    stroke="${reportColors.text}"
    stroke-dasharray="${chartSizes.averageDash}"
  />`;
}

function renderBarChart(chart, days, { t, format }) {
  const ticks = getAxisTicks(getMaxValue(chart.plotValues));
  const scale = { maxValue: getMaxValue(ticks), height: reportSizes.plotHeight };
  const formatDay = days.length > daysInWeek ? format.formatMonthDay : format.formatWeekday;
  const title =
    chart.name === 'bottles'
      ? t('report.document.bottleChart', { unit: format.unitLabel })
      : chart.title;

  const guides = [0, ...ticks].map((tick) => {
    const y = getValueY(tick, scale);
    return [
      html`<line class="guide" x2="100%" y1="${y}" y2="${y}" />`,
      renderRowLabel(chart.formatPlotValue(tick), y),
    ];
  });
  const bars = layoutBars(chart.plotValues, scale).map(({ isGap, rect }) =>
    isGap
      ? renderRect(rect, reportColors.track)
      : renderRect(rect, reportColors[chart.color], chartOpacities.printedBar),
  );
  const dayLabels = getLabelIndexes(days.length, MAX_LABEL_COUNT).map((index) =>
    renderColumnLabel(formatDay(days[index].start), getColumnCenter(index, days.length), 'middle'),
  );

  return html`<figure>
    <h3>${title}</h3>
    <div class="plot">
      <svg width="100%" height="${scale.height}" role="img" aria-label="${title}">
        ${guides} ${bars} ${chart.plotAverage !== null && renderAverageLine(chart, scale)}
        ${dayLabels}
      </svg>
    </div>
  </figure>`;
}

export function renderBarCharts(charts, days, context) {
  const { t } = context;
  const filledCharts = charts.filter((chart) => !chart.isEmpty);
  if (filledCharts.length === 0) return null;
  return html`<section class="unbroken">
    <h2>${t('report.charts')}</h2>
    <div class="charts">${filledCharts.map((chart) => renderBarChart(chart, days, context))}</div>
    <p class="muted">${t('report.document.chartLegend')}</p>
  </section>`;
}

export function renderSleepStrip(days, { t, format }) {
  if (days.every((day) => day.sleepBlocks.length === 0)) return null;
  const rowHeight = Math.min(reportSizes.stripRowHeight, reportSizes.stripMaxHeight / days.length);
  const typicalTimes = format.formatList(
    describeSleepBlocks(getTypicalSleepBlocks(days), { t, format }),
  );

  const rows = layoutSleepRows(days, rowHeight).map(({ track, blocks }) => [
    renderRect(track, reportColors.textSecondary, chartOpacities.track),
    blocks.map((block) => renderRect(block, reportColors.sleep, chartOpacities.printedBar)),
  ]);
  const dayLabels = getLabelIndexes(days.length, MAX_LABEL_COUNT).map((index) =>
    renderRowLabel(format.formatMonthDay(days[index].start), (index + 0.5) * rowHeight),
  );
  const hourGuides = STRIP_HOURS.map((hour) => {
    const x = getHourX(hour);
    return [
      html`<line class="guide" x1="${x}" x2="${x}" y2="100%" />`,
      renderColumnLabel(format.formatHour(hour), x, 'start'),
    ];
  });

  return html`<section class="unbroken">
    <h2>${t('patterns.sleepTimes')}</h2>
    <div class="plot strip">
      <svg
        width="100%"
        height="${days.length * rowHeight}"
        role="img"
        aria-label="${t('patterns.sleepTimes')}"
      >
        ${hourGuides} ${rows} ${dayLabels}
      </svg>
    </div>
    <p class="muted">
      ${typicalTimes && t('report.document.usuallyAsleep', { times: typicalTimes })}
    </p>
  </section>`;
}
