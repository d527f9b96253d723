import limits from '../api/limits.json';
import {
  getMaxAmount,
  getSuggestedAmounts,
  parseAmount,
  parseMinutes,
  stepAmount,
  stepMinutes,
  toDisplayAmount,
  toMilliliters,
} from './units';

test.each(['2,5', '2.5', ' 2.50 '])('"%s" oz is 73.93 ml', (text) => {
  expect(parseAmount(text, 'oz')).toEqual({ amountMl: 73.93 });
});

test('empty text is no amount', () => {
  expect(parseAmount(' ', 'ml')).toEqual({ amountMl: null });
});

test.each([
  ['abc', 'invalid'],
  ['-5', 'invalid'],
  ['1e3', 'invalid'],
  ['1,000', 'invalid'],
  ['1.2.3', 'invalid'],
  ['0,0', 'zero'],
  ['2001', 'tooLarge'],
])('the amount "%s" is refused as %s', (text, error) => {
  expect(parseAmount(text, 'ml')).toEqual({ error });
});

test.each(['ml', 'oz'])('the largest amount in %s is within the limit of the server', (unit) => {
  const { amountMl } = parseAmount(String(getMaxAmount(unit)), unit);
  expect(amountMl).toBeLessThanOrEqual(limits.amountMaxMl);
});

test.each([
  [' 15 ', { minutes: 15 }],
  ['', { minutes: null }],
  ['7.5', { error: 'invalid' }],
  ['0', { error: 'zero' }],
  ['601', { error: 'tooLarge' }],
])('the minutes "%s" parse as %j', (text, expected) => {
  expect(parseMinutes(text)).toEqual(expected);
});

test('eight bottles of 100 ml show as 27 oz', () => {
  expect(toDisplayAmount(8 * 100, 'oz')).toBe(27);
});

test.each([
  [1, 'oz', 0.5],
  [0.01, 'ml', 0.1],
])('%d ml never shows as 0 %s', (amountMl, unit, expected) => {
  expect(toDisplayAmount(amountMl, unit)).toBe(expected);
});

test.each([
  [null, 'ml', 1, 10],
  [125, 'ml', 1, 130],
  [125, 'ml', -1, 120],
  [10, 'ml', -1, null],
  [2000, 'ml', 1, 2000],
  [100, 'oz', 1, toMilliliters(4, 'oz')],
])('stepping %p ml in %s by %d gives %p ml', (amountMl, unit, direction, expected) => {
  expect(stepAmount(amountMl, unit, direction)).toBe(expected);
});

test('minutes step to the next multiple of five', () => {
  expect(stepMinutes(12, 1)).toBe(15);
});

test('suggestions are the distinct recent amounts, completed with common sizes', () => {
  expect(getSuggestedAmounts([60, 120, 60], 'ml')).toEqual([60, 90, 120, 150]);
});
