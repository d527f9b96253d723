import { addDays, differenceInCalendarDays, lightFormat, parseISO, startOfDay } from 'date-fns';

/**
 * A half-open interval in epoch milliseconds: `start` is inside, `end` is not.
 * @typedef {{start: number, end: number}} Range
 */

/** Returns the start of the local calendar day that is `dayCount` days after `time`. */
export function shiftDay(time, dayCount) {
  return startOfDay(addDays(time, dayCount)).getTime();
}

/**
 * Returns the local calendar day of `time`, which lasts 23 or 25 hours at a clock change.
 * @returns {Range}
 */
export function getDayRange(time) {
  return { start: shiftDay(time, 0), end: shiftDay(time, 1) };
}

/** Returns the range of `dayCount` calendar days that ends with the day of `now`. */
export function getRecentDaysRange(dayCount, now) {
  return { start: shiftDay(now, 1 - dayCount), end: shiftDay(now, 1) };
}

/** Returns every calendar day that overlaps `range`, oldest first. */
export function listDayRanges(range) {
  const days = [];
  for (let day = getDayRange(range.start); day.start < range.end; day = getDayRange(day.end)) {
    days.push(day);
  }
  return days;
}

/** Returns the number of calendar days from `time` to `now`: 0 for today, 1 for yesterday. */
export function getDayOffset(time, now) {
  return differenceInCalendarDays(now, time);
}

export function toDateKey(time) {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Parses `yyyy-MM-dd` as local midnight; `new Date(dateKey)` would read it as UTC. */
export function parseDateKey(dateKey) {
  return parseISO(dateKey).getTime();
}

export function isInRange(time, range) {
  return time >= range.start && time < range.end;
}

/** Never negative, because another device's clock can be slightly ahead of `now`. */
export function getElapsed(since, now) {
  return Math.max(0, now - since);
}
