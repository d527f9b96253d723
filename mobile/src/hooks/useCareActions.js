import { useDiary } from './useDiary';

/**
 * The actions for shifts, handoffs and home notes. Each resolves after the local commit, and
 * rejects with the code `local_write_failed` if that fails.
 */
export function useCareActions() {
  return useDiary().careActions;
}
