import limits from '../api/limits.json';

const ML_PER_OZ = 29.5735;
const AMOUNT_STEPS = { ml: 10, oz: 0.5 };
const MINUTES_STEP = 5;
const DEFAULT_SUGGESTIONS = { ml: [120, 90, 150, 180], oz: [4, 3, 5, 6] };
const SUGGESTION_COUNT = 4;

// Three decimals are refused, because "1,000" and "1.000" are also ways to write a thousand.
const DECIMAL_PATTERN = /^(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/;

function roundToFraction(value, denominator) {
  return Math.round(value * denominator) / denominator;
}

export function toMilliliters(amount, unit) {
  return roundToFraction(unit === 'oz' ? amount * ML_PER_OZ : amount, 100);
}

function getDisplayDenominator(amountMl, unit) {
  if (unit === 'oz') return 2;
  return amountMl < 10 ? 10 : 1;
}

/** Rounds for display only, so sum in ml first. A positive `amountMl` never rounds to 0. */
export function toDisplayAmount(amountMl, unit) {
  if (amountMl <= 0) return 0;
  const denominator = getDisplayDenominator(amountMl, unit);
  const amount = unit === 'oz' ? amountMl / ML_PER_OZ : amountMl;
  return Math.max(1 / denominator, roundToFraction(amount, denominator));
}

/** Returns the largest amount in `unit`, in whole steps, that the server accepts. */
export function getMaxAmount(unit) {
  const step = AMOUNT_STEPS[unit];
  return Math.floor(limits.amountMaxMl / toMilliliters(step, unit)) * step;
}

/**
 * Parses a typed amount with a decimal point or comma. Empty text means no amount.
 * @returns {{amountMl: number | null} | {error: 'invalid' | 'zero' | 'tooLarge'}}
 */
export function parseAmount(text, unit) {
  const trimmedText = text.trim();
  if (trimmedText === '') return { amountMl: null };
  if (!DECIMAL_PATTERN.test(trimmedText)) return { error: 'invalid' };
  const amount = Number(trimmedText.replace(',', '.'));
  if (amount === 0) return { error: 'zero' };
  if (amount > getMaxAmount(unit)) return { error: 'tooLarge' };
  return { amountMl: toMilliliters(amount, unit) };
}

/**
 * Parses typed whole minutes. Empty text means no duration.
 * @returns {{minutes: number | null} | {error: 'invalid' | 'zero' | 'tooLarge'}}
 */
export function parseMinutes(text) {
  const trimmedText = text.trim();
  if (trimmedText === '') return { minutes: null };
  if (!/^\d+$/.test(trimmedText)) return { error: 'invalid' };
  const minutes = Number(trimmedText);
  if (minutes === 0) return { error: 'zero' };
  if (minutes > limits.feedMaxMinutes) return { error: 'tooLarge' };
  return { minutes };
}

/** Returns the next multiple of `step` in `direction`, at most `max`, or null at zero. */
function stepValue(value, direction, step, max) {
  const stepCount = direction > 0 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
  return stepCount > 0 ? Math.min(stepCount * step, max) : null;
}

/** @param {1 | -1} direction */
export function stepAmount(amountMl, unit, direction) {
  const amount = toDisplayAmount(amountMl ?? 0, unit);
  const nextAmount = stepValue(amount, direction, AMOUNT_STEPS[unit], getMaxAmount(unit));
  return nextAmount === null ? null : toMilliliters(nextAmount, unit);
}

/** @param {1 | -1} direction */
export function stepMinutes(minutes, direction) {
  return stepValue(minutes ?? 0, direction, MINUTES_STEP, limits.feedMaxMinutes);
}

/**
 * Returns four amounts in ml, ascending and distinct in `unit`: `recentAmountsMl` (newest first),
 * completed with common bottle sizes. Each is exactly the amount that its label shows.
 */
export function getSuggestedAmounts(recentAmountsMl, unit) {
  const recentAmounts = recentAmountsMl.map((amountMl) => toDisplayAmount(amountMl, unit));
  return [...new Set([...recentAmounts, ...DEFAULT_SUGGESTIONS[unit]])]
    .slice(0, SUGGESTION_COUNT)
    .sort((first, second) => first - second)
    .map((amount) => toMilliliters(amount, unit));
}
