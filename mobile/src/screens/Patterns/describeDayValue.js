/** Words one bar's `value`: a gap is not zero, and today is not complete. */
export function describeDayValue(t, day, value, formatValue) {
  if (value === null) return t('patterns.nothingLogged');
  return day.isToday ? t('patterns.soFar', { value: formatValue(value) }) : formatValue(value);
}
