// The geometry that the Patterns tab and the PDF report share. Horizontal positions are
// percentages of the plot's width, so that neither has to measure it; vertical ones are points.

import { daysInWeek } from 'date-fns/constants';

import { chartSizes } from '../../theme/chartSizes';

export const STRIP_HOURS = [0, 6, 12, 18];

const HOURS_ON_CLOCK = 24;
const BAR_WIDTH_RATIO = 0.76;
const STRIP_HEIGHT_RATIO = 0.72;
const SEPARATED_MAX_DAY_COUNT = 100;
const MIN_BLOCK_WIDTH = 0.004;
const TICK_FACTORS = [1, 2, 3, 4, 5, 6, 8, 10];

function toPercent(fraction) {
  return `${Number((fraction * 100).toFixed(3))}%`;
}

/** Past some number of days the spaces between them would print as a moiré, so days touch. */
function getFillRatio(dayCount, separatedRatio) {
  return dayCount > SEPARATED_MAX_DAY_COUNT ? 1 : separatedRatio;
}

export function getMaxValue(values) {
  return Math.max(0, ...values.map((value) => value ?? 0));
}

/** Returns the middle and top tick of a value axis: round whole numbers that cover `maxValue`. */
export function getAxisTicks(maxValue) {
  const minStep = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = TICK_FACTORS.find((factor) => factor * magnitude >= minStep) * magnitude;
  return [step, 2 * step];
}

/** @param {{maxValue: number, height: number}} scale */
export function getValueY(value, { maxValue, height }) {
  return height * (1 - value / maxValue);
}

/** Returns one rectangle for each of `values`. A null value gets a flat marker with `isGap`. */
export function layoutBars(values, scale) {
  const widthRatio = getFillRatio(values.length, BAR_WIDTH_RATIO);
  return values.map((value, index) => {
    const height =
      value === null
        ? chartSizes.gapHeight
        : Math.max(chartSizes.minBarHeight, scale.height - getValueY(value, scale));
    const x = toPercent((index + (1 - widthRatio) / 2) / values.length);
    const width = toPercent(widthRatio / values.length);
    return { isGap: value === null, rect: { x, y: scale.height - height, width, height } };
  });
}

export function getColumnCenter(index, columnCount) {
  return toPercent((index + 0.5) / columnCount);
}

/** Returns the indexes of the days to label: all of a week, or else steps of whole weeks. */
export function getLabelIndexes(dayCount, maxLabelCount) {
  const step =
    dayCount <= daysInWeek ? 1 : daysInWeek * Math.ceil(dayCount / daysInWeek / maxLabelCount);
  return Array.from({ length: Math.ceil(dayCount / step) }, (_value, index) => index * step);
}

export function getHourX(hour) {
  return toPercent(hour / HOURS_ON_CLOCK);
}

/** Returns each day's 24-hour `track` and the rectangles of its sleep `blocks`. */
export function layoutSleepRows(days, rowHeight) {
  const height = rowHeight * getFillRatio(days.length, STRIP_HEIGHT_RATIO);
  return days.map((day, index) => {
    const y = index * rowHeight + (rowHeight - height) / 2;
    const blocks = day.sleepBlocks.map(({ start, end }) => {
      const width = Math.max(MIN_BLOCK_WIDTH, end - start);
      return { x: toPercent(Math.min(start, 1 - width)), y, width: toPercent(width), height };
    });
    return { track: { x: 0, y, width: '100%', height }, blocks };
  });
}
