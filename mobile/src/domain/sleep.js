import { hoursToMilliseconds } from 'date-fns';

const STALE_SLEEP_MS = hoursToMilliseconds(16);

function isSleep(entry) {
  return entry.type === 'sleep' && entry.deletedAt == null;
}

export function isOpenSleep(entry) {
  return isSleep(entry) && entry.endedAt == null && !entry.isEndUnknown;
}

/** A sleep that is open for over 16 hours most likely lacks its End tap. */
export function isStaleSleep(entry, now) {
  return isOpenSleep(entry) && now - entry.occurredAt > STALE_SLEEP_MS;
}

/**
 * Applies the server's rule to one child's `entries`, which may include pending writes: a sleep
 * with no end is open only while no other sleep starts or ends after its start. Of two with the
 * same start, the later in `entries` stays open. An imported sleep never supersedes a live one.
 * Unchanged entries keep their identity.
 */
export function markUnknownEnds(entries) {
  const latestTime = entries
    .filter((entry) => isSleep(entry) && entry.importId == null)
    .reduce((latest, sleep) => Math.max(latest, sleep.endedAt ?? sleep.occurredAt), -Infinity);
  const openSleep = entries
    .filter((entry) => isOpenSleep(entry) && entry.occurredAt === latestTime)
    .pop();
  return entries.map((entry) =>
    isOpenSleep(entry) && entry !== openSleep ? { ...entry, isEndUnknown: true } : entry,
  );
}

/** Tells whether `entry` is a sleep that counts in totals. */
export function isCountedSleep(entry, now) {
  if (!isSleep(entry)) return false;
  return entry.endedAt != null || (isOpenSleep(entry) && !isStaleSleep(entry, now));
}

/**
 * Returns the union of the counted sleeps in `entries`, clipped to `range`, oldest first.
 * @returns {import('./days').Range[]}
 */
export function getSleepIntervals(entries, range, now) {
  const intervals = entries
    .filter((entry) => isCountedSleep(entry, now))
    .map((sleep) => ({
      start: Math.max(sleep.occurredAt, range.start),
      end: Math.min(sleep.endedAt ?? now, range.end),
    }))
    .filter((interval) => interval.end > interval.start)
    .sort((first, second) => first.start - second.start);

  const union = [];
  for (const interval of intervals) {
    const previous = union[union.length - 1];
    if (previous && interval.start <= previous.end) {
      previous.end = Math.max(previous.end, interval.end);
    } else {
      union.push(interval);
    }
  }
  return union;
}
