/** Formats the dates that an import or its preview covers. */
export function formatDateRange(t, format, { firstOccurredAt, lastOccurredAt }) {
  const start = format.formatDate(Date.parse(firstOccurredAt));
  const end = format.formatDate(Date.parse(lastOccurredAt));
  return start === end ? start : t('imports.dateRange', { start, end });
}
