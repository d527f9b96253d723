import limits from '../api/limits.json';
import { getAge } from '../domain/age';
import { getMaxAmount, toDisplayAmount } from '../domain/units';
import { describeEntry } from './describeEntry';
import { createDateFormat } from './formatDates';
import { createDurationFormat } from './formatDurations';

// Spanish writes "e" for "y" before the sound i: "huevo e ibuprofeno", but "agua y hielo".
const INITIAL_I_PATTERN = /^h?[ií](?![aeou])/i;

function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/**
 * Returns the functions that turn domain values into the user's words.
 * @param {{t: Function, locale: string, uses24HourClock: boolean | null, unit: 'ml' | 'oz'}} settings
 */
export function createFormat(settings) {
  const { t, locale, unit } = settings;
  const durationFormat = createDurationFormat(settings);
  // Without grouping, a formatted amount is also valid input for `parseAmount`.
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 1,
    useGrouping: false,
  });

  const formatNumber = (value) => numberFormat.format(value);
  const formatAmountValue = (amountMl) => formatNumber(toDisplayAmount(amountMl, unit));
  const appendUnit = (amount) => t(`format.amount.${unit}`, { amount });

  function formatAge(birthDate, now) {
    const age = getAge(birthDate, now);
    return age.count === 0
      ? t('format.age.newborn')
      : t(`format.age.${age.unit}`, { count: age.count });
  }

  /** Hermes has no Intl.ListFormat. */
  function formatList(items) {
    if (items.length < 2) return items[0] ?? '';
    const last = items[items.length - 1];
    const key = INITIAL_I_PATTERN.test(last) ? 'format.listBeforeI' : 'format.list';
    return t(key, { items: items.slice(0, -1).join(', '), last });
  }

  function formatTotals({ feedCount, diaperCount, sleepCount, sleepMs }) {
    return joinDetails([
      feedCount > 0 && t('format.count.feeds', { count: feedCount }),
      diaperCount > 0 && t('format.count.diapers', { count: diaperCount }),
      sleepCount > 0 &&
        t('format.sleepTotal', { duration: durationFormat.formatDuration(sleepMs) }),
    ]);
  }

  function formatDiaperCounts({ wetCount, dirtyCount }) {
    return [
      wetCount > 0 && t('format.count.wet', { count: wetCount }),
      dirtyCount > 0 && t('format.count.dirty', { count: dirtyCount }),
    ]
      .filter(Boolean)
      .join(', ');
  }

  function formatSleepStatus({ state, elapsedMs }) {
    if (state === 'unknown') return null;
    return t(`format.status.${state}`, { duration: durationFormat.formatElapsed(elapsedMs) });
  }

  const format = {
    ...createDateFormat(settings),
    ...durationFormat,
    locale,
    unit,
    unitLabel: t(`format.unit.${unit}`),
    joinDetails,
    formatNumber,
    formatAmountValue,
    formatAge,
    formatList,
    formatTotals,
    formatDiaperCounts,
    formatSleepStatus,
    formatAmount: (amountMl) => appendUnit(formatAmountValue(amountMl)),
    formatMedicine: ({ name, dose }) => joinDetails([name, dose]),
    formatClampReason: (reason) => t(`format.clamp.${reason}`, { hours: limits.backdateMaxHours }),
    formatAmountError: (error) =>
      t(`format.amountError.${error}`, { max: appendUnit(formatNumber(getMaxAmount(unit))) }),
    formatMinutesError: (error) =>
      t(`format.minutesError.${error}`, { max: limits.feedMaxMinutes }),
    describeEntry: (entry, now) => describeEntry(entry, { t, format, now }),
  };
  return format;
}
