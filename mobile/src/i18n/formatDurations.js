import { millisecondsToMinutes } from 'date-fns';
import { millisecondsInDay, millisecondsInHour, minutesInHour } from 'date-fns/constants';

import { getElapsed } from '../domain/days';

function splitDuration(durationMs) {
  const minuteCount = millisecondsToMinutes(Math.max(0, durationMs));
  return { hours: Math.floor(minuteCount / minutesInHour), minutes: minuteCount % minutesInHour };
}

/** Durations round down to the minute, so a finished sleep agrees with the timer it showed. */
export function createDurationFormat({ t }) {
  function formatDuration(durationMs) {
    const { hours, minutes } = splitDuration(durationMs);
    if (hours === 0) return t('format.duration.minutes', { minutes });
    if (minutes === 0) return t('format.duration.hours', { hours });
    return t('format.duration.hoursMinutes', { hours, minutes });
  }

  function formatSpokenDuration(durationMs) {
    const { hours, minutes } = splitDuration(durationMs);
    const hoursText = t('format.spoken.hours', { count: hours });
    const minutesText = t('format.spoken.minutes', { count: minutes });
    if (hours === 0) return minutesText;
    if (minutes === 0) return hoursText;
    return t('format.spoken.hoursMinutes', { hours: hoursText, minutes: minutesText });
  }

  function formatElapsed(durationMs) {
    const dayCount = Math.floor(durationMs / millisecondsInDay);
    if (dayCount > 0) return t('format.duration.days', { count: dayCount });
    const { hours, minutes } = splitDuration(durationMs);
    return t('format.duration.elapsed', { hours, minutes: String(minutes).padStart(2, '0') });
  }

  function formatAgoWith(formatRecent, time, now) {
    const elapsedMs = getElapsed(time, now);
    const dayCount = Math.floor(elapsedMs / millisecondsInDay);
    if (dayCount > 0) return t('format.daysAgo', { count: dayCount });
    return t('format.ago', { duration: formatRecent(elapsedMs) });
  }

  function formatCompactDuration(durationMs) {
    return durationMs < millisecondsInHour ? formatDuration(durationMs) : formatElapsed(durationMs);
  }

  return {
    formatDuration,
    formatSpokenDuration,
    formatElapsed,
    formatAgo: (time, now) => formatAgoWith(formatCompactDuration, time, now),
    formatSpokenAgo: (time, now) => formatAgoWith(formatSpokenDuration, time, now),
  };
}
