import { chartSizes } from '../../theme/chartSizes';
import { getAxisTicks, getLabelIndexes, layoutBars, layoutSleepRows } from './geometry';

const SCALE = { maxValue: 10, height: 100 };

test.each([
  [0.2, [1, 2]],
  [7, [4, 8]],
  [14.3, [8, 16]],
  [720, [400, 800]],
  [1000, [500, 1000]],
])('the axis for a maximum of %d has the ticks %j', (maxValue, expected) => {
  expect(getAxisTicks(maxValue)).toEqual(expected);
});

test('bar heights are proportional to their values, from zero', () => {
  expect(layoutBars([10, 5], SCALE).map(({ rect }) => rect.height)).toEqual([100, 50]);
});

test('the smallest value is still taller than the marker of a gap', () => {
  const [smallest] = layoutBars([0.001], SCALE);
  expect(smallest.rect.height).toBeGreaterThan(chartSizes.gapHeight);
});

test.each([
  [7, [0, 1, 2, 3, 4, 5, 6]],
  [30, [0, 7, 14, 21, 28]],
  [365, [0, 77, 154, 231, 308]],
])('%d days have labels at %j', (dayCount, expected) => {
  expect(getLabelIndexes(dayCount, 5)).toEqual(expected);
});

test('a sleep of a minute before midnight is visible and inside its track', () => {
  const [{ blocks }] = layoutSleepRows([{ sleepBlocks: [{ start: 0.9993, end: 1 }] }], 10);
  expect(blocks).toMatchObject([{ x: '99.6%', width: '0.4%' }]);
});
