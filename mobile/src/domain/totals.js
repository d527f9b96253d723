import { isInRange } from './days';
import { getSleepIntervals, isCountedSleep, isOpenSleep } from './sleep';

/** Returns the range of a shift or a handoff's summary, including an entry at its last instant. */
export function getShiftRange({ startedAt, endedAt }) {
  return { start: startedAt, end: endedAt + 1 };
}

/** A sleep belongs to every range it overlaps; any other entry to the range it begins in. */
function belongsToRange(entry, range, now) {
  if (entry.deletedAt != null) return false;
  if (isInRange(entry.occurredAt, range)) return true;
  if (entry.type !== 'sleep' || entry.occurredAt >= range.end) return false;
  return isOpenSleep(entry) ? now >= range.start : (entry.endedAt ?? -Infinity) > range.start;
}

function compareNewestFirst(first, second) {
  return second.occurredAt - first.occurredAt || second.loggedAt - first.loggedAt;
}

/** Returns the `entries` that belong to `range`, newest first. */
export function selectEntries(entries, range, now) {
  return entries.filter((entry) => belongsToRange(entry, range, now)).sort(compareNewestFirst);
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * The one source of totals for Today, Handoff, Patterns and the report.
 * @param {import('./days').Range} range
 * @param {number} now The provisional end of an open sleep.
 */
export function calculateTotals(entries, range, now) {
  const rangeEntries = selectEntries(entries, range, now);
  const feeds = rangeEntries.filter((entry) => entry.type === 'feed');
  const bottles = feeds.filter((feed) => feed.data.kind === 'bottle');
  const diapers = rangeEntries.filter((entry) => entry.type === 'diaper');
  const sleepIntervals = getSleepIntervals(rangeEntries, range, now);

  return {
    entryCount: rangeEntries.length,
    feedCount: feeds.length,
    bottleMl: sumValues(bottles.map((bottle) => bottle.data.amountMl ?? 0)),
    diaperCount: diapers.length,
    wetCount: diapers.filter((diaper) => diaper.data.wet).length,
    dirtyCount: diapers.filter((diaper) => diaper.data.dirty).length,
    sleepCount: rangeEntries.filter((entry) => isCountedSleep(entry, now)).length,
    sleepMs: sumValues(sleepIntervals.map((interval) => interval.end - interval.start)),
  };
}
