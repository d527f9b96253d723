import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getDayRange } from '../domain/days';
import { getNow } from '../sync/clock';

const DEFAULT_INTERVAL_MS = 10_000;

/** Timers stand still in the background, so a return to the foreground is a tick too. */
function subscribeToTicks(onTick, intervalMs = DEFAULT_INTERVAL_MS) {
  const timer = setInterval(onTick, intervalMs);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

// React requires the same snapshot from consecutive calls. Rounding up keeps it from lying before
// an entry that was logged a moment ago.
const getCurrentSecond = () => Math.ceil(getNow() / 1000) * 1000;
const getTodayStart = () => getDayRange(getNow()).start;

/** The corrected time in epoch milliseconds. It is current on every render, and ticks. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS) {
  const subscribe = useCallback((onTick) => subscribeToTicks(onTick, intervalMs), [intervalMs]);
  return useSyncExternalStore(subscribe, getCurrentSecond);
}

/** The range of the local day. The caller re-renders only when the day changes. */
export function useToday() {
  const start = useSyncExternalStore(subscribeToTicks, getTodayStart);
  return useMemo(() => getDayRange(start), [start]);
}
