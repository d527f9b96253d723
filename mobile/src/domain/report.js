import { hoursToMilliseconds } from 'date-fns';

import limits from '../api/limits.json';
import { getDayOffset, isInRange, shiftDay } from './days';
import { listDoses } from './medicine';
import { buildPatternDays } from './patterns';

/**
 * The first and the last day of a report, each as the start of that day.
 * @typedef {{firstDay: number, lastDay: number}} ReportDates
 */

const REPORT_MAX_DAY_COUNT = 366;

/** @returns {ReportDates} */
export function getRecentReportDates(dayCount, now) {
  return { firstDay: shiftDay(now, 1 - dayCount), lastDay: shiftDay(now, 0) };
}

export function getReportRange({ firstDay, lastDay }) {
  return { start: firstDay, end: shiftDay(lastDay, 1) };
}

/** A home note is stored under the time it was written, which can be a day after its dose. */
export function getReportQueryRange(range) {
  return { start: range.start, end: range.end + hoursToMilliseconds(limits.backdateMaxHours) };
}

/**
 * Sets `field` of `dates` to the day of `time`. The other date follows where the result would run
 * backwards or exceed the maximum length, so that the dates can be picked in either order.
 * @param {'firstDay' | 'lastDay'} field
 * @returns {{dates: ReportDates, adjustment: 'future' | 'order' | 'length' | null}}
 */
export function changeReportDate(dates, field, time, now) {
  const day = shiftDay(Math.min(time, now), 0);
  const changedDates = { ...dates, [field]: day };
  const dayCount = getDayOffset(changedDates.firstDay, changedDates.lastDay) + 1;

  if (dayCount < 1) return { dates: { firstDay: day, lastDay: day }, adjustment: 'order' };
  if (dayCount > REPORT_MAX_DAY_COUNT) {
    const limitedDates =
      field === 'firstDay'
        ? { firstDay: day, lastDay: shiftDay(day, REPORT_MAX_DAY_COUNT - 1) }
        : getRecentReportDates(REPORT_MAX_DAY_COUNT, day);
    return { dates: limitedDates, adjustment: 'length' };
  }
  return { dates: changedDates, adjustment: getDayOffset(time, now) < 0 ? 'future' : null };
}

export function hasTotals({ totals }) {
  return totals.sleepMs > 0 || totals.feedCount > 0 || totals.diaperCount > 0;
}

/** Returns the `days` and the `doses` of `range`, both oldest first. */
export function buildReport(records, range, now) {
  return {
    range,
    days: buildPatternDays(records.entries, range, now),
    doses: listDoses(records)
      .filter((dose) => isInRange(dose.givenAt, range))
      .reverse(),
  };
}

/** Returns the number of `doses` (oldest first) and the last one, for each medicine. */
export function summarizeDoses(doses) {
  const summaries = new Map();
  for (const dose of doses) {
    summaries.set(dose.key, { lastDose: dose, count: (summaries.get(dose.key)?.count ?? 0) + 1 });
  }
  return [...summaries.values()];
}

/** Returns `days` as table rows, in which consecutive days without totals share one row. */
export function mergeEmptyDays(days) {
  const rows = [];
  for (const day of days) {
    const previous = rows[rows.length - 1];
    if (previous && !hasTotals(previous) && !hasTotals(day)) previous.end = day.end;
    else rows.push({ ...day });
  }
  return rows;
}
