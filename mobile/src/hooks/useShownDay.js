import { useMemo } from 'react';
import { create } from 'zustand';

import { getDayRange } from '../domain/days';
import { getNow } from '../sync/clock';
import { useToday } from './useNow';
import { usePreferences } from './usePreferences';

// Today is stored as null, so that the screen follows the date past midnight.
const useEarlierDay = create(() => ({ time: null }));

export function showToday() {
  useEarlierDay.setState({ time: null });
}

/** Makes the Today screen show the day of `time`. */
export function showDay(time) {
  useEarlierDay.setState({ time: time < getDayRange(getNow()).start ? time : null });
}

/** Moves from an earlier day to the day of a record just saved at `time`, so that its row shows. */
export function revealSavedRecord(time) {
  if (useEarlierDay.getState().time !== null) showDay(time);
}

// An earlier day under another child's name is easily taken for that child's today.
usePreferences.subscribe((state, previousState) => {
  if (state.selectedChildId !== previousState.selectedChildId) showToday();
});

/** The day that the Today screen shows. `day` keeps its identity until it changes. */
export function useShownDay() {
  const today = useToday();
  const time = useEarlierDay((state) => state.time);
  return useMemo(() => {
    const isToday = time === null || time >= today.start;
    return { day: isToday ? today : getDayRange(time), isToday };
  }, [time, today]);
}
