import { isSameYear } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';

import { getDayOffset, parseDateKey } from '../domain/days';

/** Constructing an Intl formatter is slow on Hermes, so it happens once, on first use. */
function createLazyFormatter(locale, options) {
  let formatter;
  return (time) => {
    formatter ??= new Intl.DateTimeFormat(locale, options);
    // ICU emits a narrow no-break space, which the app's font lacks.
    return formatter.format(time).replace(/\s/g, ' ');
  };
}

/** Only AM and PM go to lower case: the German "Uhr" keeps its capital. */
function lowerDayPeriod(text) {
  return text.replace(/[AP]M/, (dayPeriod) => dayPeriod.toLowerCase());
}

/** @param {{t: Function, locale: string, uses24HourClock: boolean | null}} settings */
export function createDateFormat({ t, locale, uses24HourClock }) {
  const createFormatter = (options) => createLazyFormatter(locale, options);
  const clock = uses24HourClock == null ? {} : { hourCycle: uses24HourClock ? 'h23' : 'h12' };

  const formatClockTime = createFormatter({ hour: 'numeric', minute: '2-digit', ...clock });
  const formatClockHour = createFormatter({ hour: 'numeric', ...clock });
  const formatDate = createFormatter({ year: 'numeric', month: 'short', day: 'numeric' });
  const formatLongDate = createFormatter({ year: 'numeric', month: 'long', day: 'numeric' });
  const formatMonthDay = createFormatter({ month: 'short', day: 'numeric' });
  const formatShortDay = createFormatter({ weekday: 'short', month: 'short', day: 'numeric' });

  function formatTime(time) {
    return lowerDayPeriod(formatClockTime(time));
  }

  /** A 24-hour clock keeps its minutes, because a bare "06" does not read as a time. */
  function formatHour(hour) {
    const time = new Date(2000, 0, 1, hour);
    const hourText = formatClockHour(time);
    return /^\d+$/.test(hourText) || uses24HourClock ? formatTime(time) : lowerDayPeriod(hourText);
  }

  /** @param {number} dayFraction A position on the 24-hour clock face, from 0 to 1. */
  function formatClockFraction(dayFraction) {
    return formatTime(new Date(2000, 0, 1, 0, Math.round(dayFraction * minutesInDay)));
  }

  /** Names the first and last day of `range`, with years unless it ends in the year of `now`. */
  function formatDateRange(range, now) {
    const times = [range.start, range.end - 1];
    const isThisYear = now != null && isSameYear(range.end - 1, now);
    const [start, end] = times.map(isThisYear ? formatMonthDay : formatDate);
    return start === end ? start : t('format.range', { start, end });
  }

  function formatDay(time, now) {
    const dayOffset = getDayOffset(time, now);
    if (dayOffset === 0) return t('format.today');
    if (dayOffset === 1) return t('format.yesterday');
    return isSameYear(time, now) ? formatShortDay(time) : formatDate(time);
  }

  function formatDayTime(time, now) {
    const dayOffset = getDayOffset(time, now);
    if (dayOffset === 0) return formatTime(time);
    if (dayOffset === 1) return t('format.yesterdayTime', { time: formatTime(time) });
    const date = isSameYear(time, now) ? formatMonthDay(time) : formatDate(time);
    return t('format.dateTime', { date, time: formatTime(time) });
  }

  /** Names today too: after a dated start, a bare time reads as that same date. */
  function formatExplicitDayTime(time, now) {
    const text = formatDayTime(time, now);
    return getDayOffset(time, now) === 0 ? t('format.todayTime', { time: text }) : text;
  }

  function formatTimeRange(start, end, now) {
    return t('format.range', {
      start: formatDayTime(start, now),
      end: getDayOffset(start, end) === 0 ? formatTime(end) : formatExplicitDayTime(end, now),
    });
  }

  return {
    formatTime,
    formatHour,
    formatClockFraction,
    formatDateRange,
    formatDay,
    formatDayTime,
    formatTimeRange,
    formatDate,
    formatMonthDay,
    formatShortDay,
    formatLongDay: createFormatter({ weekday: 'long', month: 'long', day: 'numeric' }),
    formatWeekday: createFormatter({ weekday: 'short' }),
    formatBirthDate: (birthDate) => formatLongDate(parseDateKey(birthDate)),
  };
}
