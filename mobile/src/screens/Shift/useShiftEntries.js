import { getDayOffset } from '../../domain/days';
import { useToday } from '../../hooks/useNow';
import { useChildSync, useRecords } from '../../hooks/useRecords';

/**
 * Returns the `entries` of `range`, or null until the phone has all of them: a summary of only some
 * would hide a feed or a dose. `query` tells a read that is running or has failed.
 */
export function useShiftEntries(childId, range) {
  const today = useToday();
  const query = useRecords(childId, range);
  const childSync = useChildSync(childId).data;
  const isRecent = childSync?.hasRecent && getDayOffset(range.start, today.start) <= 1;
  const isComplete = isRecent || childSync?.hasHistory;
  return { entries: isComplete && query.data ? query.data.entries : null, query };
}
