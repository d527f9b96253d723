import { differenceInMonths } from 'date-fns';
import { daysInWeek, monthsInYear } from 'date-fns/constants';

import { getDayOffset, parseDateKey } from './days';

/**
 * Returns the age in the unit that caregivers use for it: days up to two weeks, weeks up to three
 * months, months up to two years.
 * @param {string} birthDate A date without a time zone, as `yyyy-MM-dd`.
 * @returns {{unit: 'days' | 'weeks' | 'months' | 'years', count: number}}
 */
export function getAge(birthDate, now) {
  const birthTime = parseDateKey(birthDate);
  const dayCount = Math.max(0, getDayOffset(birthTime, now));
  const monthCount = differenceInMonths(now, birthTime);

  if (dayCount < 2 * daysInWeek) return { unit: 'days', count: dayCount };
  if (monthCount < 3) return { unit: 'weeks', count: Math.floor(dayCount / daysInWeek) };
  if (monthCount < 2 * monthsInYear) return { unit: 'months', count: monthCount };
  return { unit: 'years', count: Math.floor(monthCount / monthsInYear) };
}
