import { useDiary } from './useDiary';

/**
 * `{createEntries, updateEntry, deleteEntries, endSleep}`. Each resolves after the local commit,
 * and rejects with the code `local_write_failed` if that fails.
 */
export function useEntryActions() {
  return useDiary().entryActions;
}
