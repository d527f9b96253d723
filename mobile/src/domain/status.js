import { getElapsed } from './days';
import { isStaleSleep } from './sleep';

/**
 * Derives the "right now" state from the child's open sleep and last ended sleep.
 * @returns {{state: 'asleep' | 'awake' | 'unknown', since: number | null, elapsedMs: number,
 *   isStale: boolean}}
 */
export function getSleepStatus({ openSleep, lastSleep }, now) {
  if (openSleep) {
    const since = openSleep.occurredAt;
    const isStale = isStaleSleep(openSleep, now);
    return { state: 'asleep', since, elapsedMs: getElapsed(since, now), isStale };
  }
  if (lastSleep) {
    const since = lastSleep.endedAt;
    return { state: 'awake', since, elapsedMs: getElapsed(since, now), isStale: false };
  }
  return { state: 'unknown', since: null, elapsedMs: 0, isStale: false };
}

/** Returns the active shifts that cover `childId`, oldest first. */
export function getChildShifts(shifts, childId) {
  return shifts
    .filter((shift) => shift.endedAt == null && shift.childIds.includes(childId))
    .sort((first, second) => first.startedAt - second.startedAt);
}
