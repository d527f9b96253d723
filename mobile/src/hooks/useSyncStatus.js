import { useCallback } from 'react';
import { useStore } from 'zustand';

import { clearRevokedChildIds, readRevokedChildIds } from '../storage/circles';
import { listUnsentWrites } from '../storage/unsentWrites';
import { useDiary, useLocalQuery } from './useDiary';

const EMPTY_LIST = [];

/** `isOffline` follows the outcome of real requests, because the system's state is only a hint. */
export function useSyncStatus() {
  const { engine, statusStore } = useDiary();
  const isOffline = useStore(statusStore, (status) => status.isOffline);
  return { isOffline, syncNow: engine.retryNow };
}

/** One item for each record that the server does not have as the user left it, oldest first. */
export function useUnsentWrites() {
  const { userId, queueActions } = useDiary();
  const { data } = useLocalQuery(['writes'], (connection) => listUnsentWrites(connection, userId));
  return { writes: data ?? EMPTY_LIST, ...queueActions };
}

/** Returns a function that counts the unsent writes on disk, for a decision that cannot be stale. */
export function useCountUnsentWrites() {
  const { database, userId } = useDiary();
  return async () =>
    (await database.read((connection) => listUnsentWrites(connection, userId))).length;
}

/** The children that the user has lost access to, until the user dismisses the notice. */
export function useRevokedChildren() {
  const { database, queryClient } = useDiary();
  const { data } = useLocalQuery(['revokedChildren'], readRevokedChildIds);

  const dismiss = useCallback(async () => {
    await database.write(clearRevokedChildIds);
    await queryClient.invalidateQueries({ queryKey: ['revokedChildren'] });
  }, [database, queryClient]);

  return { childIds: data ?? EMPTY_LIST, dismiss };
}
