import { minutesToMilliseconds } from 'date-fns';

import { TIME_CHIP_MINUTES } from '../../domain/logTime';
import { resolveTimeChoice } from '../../domain/timeChoice';

const CHIPS_MAX_AGE_MS = minutesToMilliseconds(2);
const CHIP_TOLERANCE_MS = 1000;

/** Returns a chip for an entry that was just logged with one, and otherwise its exact time. */
export function getInitialTimeChoice(entry, now) {
  const minutesAgo = TIME_CHIP_MINUTES.find(
    (minutes) =>
      Math.abs(resolveTimeChoice({ minutesAgo: minutes }, entry.loggedAt) - entry.occurredAt) <
      CHIP_TOLERANCE_MS,
  );
  const hasChip =
    minutesAgo !== undefined && entry.type !== 'sleep' && now - entry.loggedAt < CHIPS_MAX_AGE_MS;
  return hasChip ? { minutesAgo } : { time: entry.occurredAt };
}

function isSameData(first, second) {
  const keys = Object.keys({ ...first, ...second });
  return keys.every((key) => (first[key] ?? null) === (second[key] ?? null));
}

/** Returns only the fields of `entry` that the form changed, so that the others keep their value. */
export function getEntryChanges(entry, { data, timeChoice, endedAt }) {
  const occurredAt = resolveTimeChoice(timeChoice, entry.loggedAt);
  const isMoved = Math.abs(occurredAt - entry.occurredAt) >= CHIP_TOLERANCE_MS;
  return {
    ...(isMoved && { occurredAt }),
    ...(endedAt !== (entry.endedAt ?? null) && { endedAt }),
    ...(!isSameData(data, entry.data) && { data }),
  };
}
