import { hoursToMilliseconds, isSameDay, minutesToMilliseconds, set } from 'date-fns';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import limits from '../api/limits.json';
import { listDayRanges } from './days';
import { isOpenSleep } from './sleep';

/**
 * The inclusive bounds of a time, each with the reason to show when a time is clamped to it.
 * @typedef {{min: number, max: number, minReason: string, maxReason: string}} TimeWindow
 */

export const TIME_CHIP_MINUTES = [0, 5, 15, 30];

const BACKDATE_MAX_MS = hoursToMilliseconds(limits.backdateMaxHours);

/** @returns {TimeWindow} */
export function getLogWindow(now) {
  return { min: now - BACKDATE_MAX_MS, max: now, minReason: 'tooEarly', maxReason: 'future' };
}

function excludeLastSleep(window, lastSleep) {
  if (!lastSleep || lastSleep.endedAt <= window.min) return window;
  return { ...window, min: Math.min(lastSleep.endedAt, window.max), minReason: 'beforeLastSleep' };
}

/** A start before the end of `lastSleep` would turn the new sleep into one with an unknown end. */
export function getSleepStartWindow(now, lastSleep) {
  return excludeLastSleep(getLogWindow(now), lastSleep);
}

/** Returns the window for the start of a new sleep that ended at `endedAt`. */
export function getPastSleepStartWindow(now, endedAt) {
  const window = getLogWindow(now);
  // An end that was chosen at the window's edge is outside it a moment later.
  return { ...window, max: Math.max(endedAt, window.min), maxReason: 'afterEnd' };
}

/** Returns the window for a changed `occurredAt`. It counts from `loggedAt`, not from now. */
export function getEditWindow(entry, lastSleep) {
  const window = {
    ...getLogWindow(entry.loggedAt),
    minReason: 'tooEarlyForEdit',
    maxReason: 'afterLogged',
  };
  if (isOpenSleep(entry)) return excludeLastSleep(window, lastSleep);
  if (entry.endedAt == null || entry.endedAt >= window.max) return window;
  if (entry.endedAt < window.min) {
    // An imported sleep can end before the window opens, so only its own start is valid.
    return {
      ...window,
      min: entry.occurredAt,
      max: entry.occurredAt,
      maxReason: 'tooEarlyForEdit',
    };
  }
  return { ...window, max: entry.endedAt, maxReason: 'afterEnd' };
}

/** @returns {TimeWindow} */
export function getSleepEndWindow(sleep, now) {
  return {
    min: sleep.occurredAt,
    max: Math.max(now, sleep.occurredAt),
    minReason: 'beforeStart',
    maxReason: 'future',
  };
}

/** @returns {{time: number, reason: string | null}} `reason` is null if `time` is in `window`. */
export function clampTime(time, window) {
  if (time < window.min) return { time: window.min, reason: window.minReason };
  if (time > window.max) return { time: window.max, reason: window.maxReason };
  return { time, reason: null };
}

/** Returns the start of each day that `window` overlaps, newest first. */
export function listWindowDays(window) {
  return listDayRanges({ start: window.min, end: window.max + 1 })
    .map((day) => day.start)
    .reverse();
}

function getMinuteOfDay(time) {
  const date = new Date(time);
  return date.getHours() * minutesInHour + date.getMinutes();
}

/** Moves `time` to the calendar day of `day`, at the same wall-clock time. */
export function applyDay(time, day) {
  if (isSameDay(time, day)) return time;
  const date = new Date(time);
  return set(day, {
    hours: date.getHours(),
    minutes: date.getMinutes(),
    seconds: date.getSeconds(),
    milliseconds: date.getMilliseconds(),
  }).getTime();
}

/**
 * Moves `time` to the hour and minute of `pickedDate` on its own day. A wall-clock time that occurs
 * twice at a clock change resolves to the occurrence with the UTC offset of `time`.
 */
export function applyTimeOfDay(time, pickedDate) {
  const pickedMinute = getMinuteOfDay(pickedDate);
  const minuteDifference = pickedMinute - getMinuteOfDay(time);
  if (minuteDifference === 0) return time;

  const minuteStart = time - (time % millisecondsInMinute);
  const timeAtSameOffset = minuteStart + minutesToMilliseconds(minuteDifference);
  if (getMinuteOfDay(timeAtSameOffset) === pickedMinute) return timeAtSameOffset;
  return set(minuteStart, {
    hours: pickedDate.getHours(),
    minutes: pickedDate.getMinutes(),
  }).getTime();
}
