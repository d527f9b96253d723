import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { isInRange, listDayRanges } from './days';
import { getSleepIntervals } from './sleep';
import { calculateTotals } from './totals';

/**
 * One calendar day of a pattern. `sleepBlocks` are fractions of a 24-hour clock face, 0 to 1.
 * @typedef {{start: number, end: number, isToday: boolean, totals: object,
 *   sleepBlocks: {start: number, end: number}[]}} PatternDay
 */

/** The number of distinct days with an entry that Patterns needs. */
export const MIN_LOGGED_DAY_COUNT = 2;

const SLOT_COUNT = 48;

/** Returns the index of the first of `days` that ends after `time`, by binary search. */
function findDayIndex(days, time) {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (days[middle].end > time) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Lists each entry under the days it may belong to, so that no day scans the whole range. */
function groupEntriesByDay(entries, days, now) {
  const groups = days.map(() => []);
  for (const entry of entries) {
    const lastTime = entry.type === 'sleep' && !entry.isEndUnknown ? (entry.endedAt ?? now) : 0;
    const lastIndex = findDayIndex(days, Math.max(entry.occurredAt, lastTime));
    for (const group of groups.slice(findDayIndex(days, entry.occurredAt), lastIndex + 1)) {
      group.push(entry);
    }
  }
  return groups;
}

function getClockFraction(time, day) {
  if (time >= day.end) return 1;
  const date = new Date(time);
  return (date.getHours() * minutesInHour + date.getMinutes()) / minutesInDay;
}

function toSleepBlock(interval, day) {
  const start = getClockFraction(interval.start, day);
  // In a repeated hour the wall-clock end can be before the wall-clock start.
  return { start, end: Math.max(start, getClockFraction(interval.end, day)) };
}

/** @returns {PatternDay[]} Each day of `range`, oldest first. */
export function buildPatternDays(entries, range, now) {
  const days = listDayRanges(range);
  const groups = groupEntriesByDay(entries, days, now);
  return days.map((day, index) => ({
    ...day,
    isToday: isInRange(now, day),
    totals: calculateTotals(groups[index], day, now),
    sleepBlocks: getSleepIntervals(groups[index], day, now).map((interval) =>
      toSleepBlock(interval, day),
    ),
  }));
}

/**
 * Returns one chart's values. A day with nothing logged for `metric` is null, not zero. The average
 * leaves out those days and today, and is null if no day remains.
 * @param {'sleepMs' | 'feedCount' | 'bottleMl' | 'diaperCount'} metric
 * @returns {{values: (number | null)[], average: number | null, averageDayCount: number}}
 */
export function buildSeries(days, metric) {
  const values = days.map((day) => day.totals[metric] || null);
  const completeValues = values.filter((value, index) => value !== null && !days[index].isToday);
  const sum = completeValues.reduce((total, value) => total + value, 0);
  const averageDayCount = completeValues.length;
  return { values, average: averageDayCount > 0 ? sum / averageDayCount : null, averageDayCount };
}

/**
 * Returns the times of day, to the half hour, at which the child slept on at least half of the
 * complete days with sleep. A block across midnight is one block, with `start` after `end`.
 */
export function getTypicalSleepBlocks(days) {
  const sleepDays = days.filter((day) => !day.isToday && day.sleepBlocks.length > 0);
  if (sleepDays.length < MIN_LOGGED_DAY_COUNT) return [];

  const blocks = [];
  for (let slot = 0; slot < SLOT_COUNT; slot += 1) {
    const middle = (slot + 0.5) / SLOT_COUNT;
    const asleepDays = sleepDays.filter((day) =>
      day.sleepBlocks.some((block) => isInRange(middle, block)),
    );
    if (asleepDays.length * 2 < sleepDays.length) continue;
    const previous = blocks[blocks.length - 1];
    if (previous?.end === slot / SLOT_COUNT) previous.end = (slot + 1) / SLOT_COUNT;
    else blocks.push({ start: slot / SLOT_COUNT, end: (slot + 1) / SLOT_COUNT });
  }

  if (blocks.length > 1 && blocks[0].start === 0 && blocks[blocks.length - 1].end === 1) {
    const morningBlock = blocks.shift();
    blocks[blocks.length - 1].end = morningBlock.end;
  }
  return blocks;
}
