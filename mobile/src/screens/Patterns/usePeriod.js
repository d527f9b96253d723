import { useState } from 'react';

import { getRecentDaysRange, shiftDay } from '../../domain/days';
import { useToday } from '../../hooks/useNow';

export const DAY_COUNTS = [7, 30];

/** The `dayCount` days on show. They follow today past midnight, until the user steps back. */
export function usePeriod(dayCount) {
  const today = useToday();
  const [earlierLastDay, setEarlierLastDay] = useState(null);
  const lastDay = earlierLastDay ?? today.start;

  function setLastDay(time) {
    setEarlierLastDay(time !== null && time < today.start ? time : null);
  }

  return {
    today,
    dayCount,
    lastDay,
    range: getRecentDaysRange(dayCount, lastDay),
    isCurrent: earlierLastDay === null,
    setLastDay,
    step: (direction) => setLastDay(shiftDay(lastDay, direction * dayCount)),
  };
}
