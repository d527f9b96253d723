import { minutesToMilliseconds } from 'date-fns';

import { getDiaperKind } from '../domain/entryDefaults';
import { isOpenSleep } from '../domain/sleep';

function describeFeed({ data }, { t, format }) {
  return {
    title: format.joinDetails([
      t(`entry.feedKind.${data.kind}`),
      data.amountMl > 0 && format.formatAmount(data.amountMl),
      data.minutes > 0 && format.formatDuration(minutesToMilliseconds(data.minutes)),
    ]),
    detail: data.milkType ? t(`entry.milkType.${data.milkType}`) : null,
  };
}

function describeSleep(sleep, { t, format, now }) {
  if (isOpenSleep(sleep)) {
    const duration = format.formatDuration(now - sleep.occurredAt);
    return { title: t('entry.sleep.open'), detail: t('entry.sleep.soFar', { duration }) };
  }
  if (sleep.endedAt == null) {
    return { title: t('entry.type.sleep'), detail: t('entry.sleep.endUnknown') };
  }
  const duration = format.formatDuration(sleep.endedAt - sleep.occurredAt);
  return {
    title: t('entry.sleep.ended', { duration }),
    detail: t('entry.sleep.until', { time: format.formatTime(sleep.endedAt) }),
  };
}

const DESCRIBERS = {
  feed: describeFeed,
  sleep: describeSleep,
  diaper: ({ data }, { t }) => ({ title: t(`entry.diaper.${getDiaperKind(data)}`) }),
  mood: ({ data }, { t }) => ({ title: t(`entry.mood.${data.level}`) }),
  med: ({ data }, { format }) => ({ title: format.formatMedicine(data) }),
  note: (_entry, { t }) => ({ title: t('entry.type.note') }),
};

/**
 * @param {{t: Function, format: object, now: number}} context `now` is read for an open sleep only.
 * @returns {{title: string, detail: string | null, text: string | null}} `text` is the user's own.
 */
export function describeEntry(entry, context) {
  const { title, detail = null } = DESCRIBERS[entry.type](entry, context);
  return { title, detail, text: entry.data.text || null };
}
