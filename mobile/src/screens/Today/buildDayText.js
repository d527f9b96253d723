import { buildTimeline } from '../../domain/timeline';
import { calculateTotals } from '../../domain/totals';
import { describeHomeDose } from '../../i18n/describeNotes';

function describeItem({ kind, record }, context) {
  const { t, format, now } = context;
  if (kind === 'handoff') return [t('care.handoff.title'), record.note];
  if (kind === 'homeNote') {
    const dose = describeHomeDose(record, { t, format, now: record.loggedAt });
    return [t('care.homeNote.title'), record.text, dose];
  }
  const { title, detail, text } = format.describeEntry(record, now);
  return [title, detail, text];
}

/**
 * Returns one child's `day` as a plain-text message: a heading, the totals, and every record,
 * oldest first. `context` has `t`, `format`, `getAuthorName` and `now`.
 */
export function buildDayText({ childName, day, records }, context) {
  const { format, getAuthorName, now } = context;
  const lines = buildTimeline(records, day, now)
    .reverse()
    .map((item) => {
      const time =
        item.time < day.start
          ? `${format.formatMonthDay(item.time)} ${format.formatTime(item.time)}`
          : format.formatTime(item.time);
      const summary = format.joinDetails(describeItem(item, context));
      return `${time}  ${summary} (${getAuthorName(item.record)})`;
    });
  const heading = [
    format.joinDetails([childName, format.formatLongDay(day.start)]),
    format.formatTotals(calculateTotals(records.entries, day, now)),
  ].filter(Boolean);
  return [...heading, '', ...lines].join('\n').trim();
}
