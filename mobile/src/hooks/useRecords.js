import { useQueries } from '@tanstack/react-query';
import { useCallback } from 'react';

import { canAcknowledge } from '../domain/permissions';
import { readChildSync } from '../storage/childSync';
import {
  readEntry,
  readLastDoses,
  readLatestEntries,
  readLoggedDayCount,
  readRecentAmounts,
  readRecords,
  readUnacknowledgedNotes,
} from '../storage/recordQueries';
import { useChild } from './useCircles';
import { getLocalQueryOptions, useDiary, useLocalQuery } from './useDiary';

function useChildQuery(childId, name, read, options) {
  const { userId } = useDiary();
  return useLocalQuery(
    ['records', childId, name],
    (connection) => read(connection, { userId, childId }),
    { enabled: Boolean(childId), ...options },
  );
}

/** `{entries, handoffs, homeNotes}` of a range, newest first, with the sleeps that reach into it. */
export function useRecords(childId, { start, end }, queryOptions) {
  const { userId } = useDiary();
  return useLocalQuery(
    ['recordRange', childId, { start, end }],
    (connection) => readRecords(connection, { userId, childId }, { start, end }),
    { enabled: Boolean(childId), ...queryOptions },
  );
}

/** `{openSleep, lastSleep, lastFeed, lastDiaper, lastMed, lastMood}`, each an entry or null. */
export function useLatestEntries(childId) {
  return useChildQuery(childId, 'latest', readLatestEntries);
}

/** The data of `useLatestEntries` for each of `childIds`; undefined while it is being read. */
export function useLatestEntriesByChildId(childIds) {
  const diary = useDiary();
  return useQueries({
    queries: childIds.map((childId) =>
      getLocalQueryOptions(diary, ['records', childId, 'latest'], (connection) =>
        readLatestEntries(connection, { userId: diary.userId, childId }),
      ),
    ),
    combine: (results) =>
      Object.fromEntries(results.map((result, index) => [childIds[index], result.data])),
  });
}

/** The entry, or null once it is deleted. */
export function useEntry(clientId) {
  const { userId } = useDiary();
  // Without a cached copy, a form never starts from an outdated version of the entry.
  return useLocalQuery(
    ['entry', clientId],
    (connection) => readEntry(connection, userId, clientId),
    {
      enabled: Boolean(clientId),
      gcTime: 0,
    },
  );
}

/** The last dose of each medicine, newest first, including doses given at home. */
export function useLastDoses(childId) {
  return useChildQuery(childId, 'lastDoses', readLastDoses);
}

export function useRecentAmounts(childId) {
  return useChildQuery(childId, 'recentAmounts', readRecentAmounts);
}

/** `{handoffs, homeNotes}` that wait for this user's acknowledgement. */
export function usePinnedNotes(childId) {
  const { userId } = useDiary();
  const child = useChild(childId);
  const select = useCallback(
    ({ handoffs, homeNotes }) => {
      const isPinned = (note) => canAcknowledge(note, child, userId);
      return { handoffs: handoffs.filter(isPinned), homeNotes: homeNotes.filter(isPinned) };
    },
    [child, userId],
  );
  return useChildQuery(childId, 'unacknowledgedNotes', readUnacknowledgedNotes, { select });
}

/** The number of local days with an entry, capped at 2. */
export function useLoggedDayCount(childId) {
  return useChildQuery(childId, 'loggedDayCount', readLoggedDayCount);
}

/** `{hasRecent, hasHistory, lastSyncedAt}`: how much of the child's diary is on the phone. */
export function useChildSync(childId) {
  async function readProgress(connection) {
    const childSync = await readChildSync(connection, childId);
    const { hasRecent = false, hasHistory = false, lastSyncedAt = null } = childSync ?? {};
    return { hasRecent, hasHistory, lastSyncedAt };
  }
  return useLocalQuery(['childSync', childId], readProgress, { enabled: Boolean(childId) });
}
