import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast';
import { clampTime, getLogWindow, getSleepEndWindow } from '../domain/logTime';
import { isOpenSleep } from '../domain/sleep';
import { NOW_CHOICE, resolveTimeChoice } from '../domain/timeChoice';
import { getNow } from '../sync/clock';
import { useCircles } from './useCircles';
import { useEntryActions } from './useEntryActions';
import { useFormat } from './useFormat';
import { useLocalSave } from './useLocalSave';
import { openEntryDetail } from './useLogSheet';
import { useShortName } from './useShortName';
import { revealSavedRecord } from './useShownDay';

/** Saves new entries and sleep ends at a chosen time, each with the toast that confirms it. */
export function useEntryLogging() {
  const { t } = useTranslation();
  const format = useFormat();
  const getShortName = useShortName();
  const { children } = useCircles().data;
  const { createEntries, deleteEntries, endSleep } = useEntryActions();
  const save = useLocalSave();

  function getToastValues(entries) {
    const child = children.find(({ id }) => id === entries[0].childId);
    const title = format.describeEntry(entries[0], getNow()).title;
    return { count: entries.length, name: getShortName(child), title };
  }

  function describeNewEntries(entries) {
    const values = getToastValues(entries);
    const [entry] = entries;
    if (entries.length > 1) return t(`log.toast.several.${entry.type}`, values);
    return t(isOpenSleep(entry) ? 'log.toast.asleep' : 'log.toast.saved', values);
  }

  function appendClampReason(message, clampedTimes) {
    const reason = clampedTimes.find((clampedTime) => clampedTime.reason)?.reason;
    return reason ? `${message}\n${format.formatClampReason(reason)}` : message;
  }

  /** A draft is an entry's `childId`, `type` and `data`, and optionally its own `getWindow`. */
  async function logEntries(drafts, timeChoice) {
    const now = getNow();
    const clampedTimes = drafts.map(({ getWindow = getLogWindow }) =>
      clampTime(resolveTimeChoice(timeChoice, now), getWindow(now)),
    );
    const entries = await createEntries(
      drafts.map(({ childId, type, data, endedAt }, index) => ({
        childId,
        type,
        data,
        endedAt,
        occurredAt: clampedTimes[index].time,
      })),
    );
    revealSavedRecord(entries[0].occurredAt);
    const undo = () =>
      save(async () => {
        await deleteEntries(entries);
        showToast({ message: t('log.toast.undone'), icon: 'arrow-undo' });
      });
    showToast({
      message: appendClampReason(describeNewEntries(entries), clampedTimes),
      secondaryAction: { label: t('common.undo'), onPress: undo },
      primaryAction: entries.length === 1 && {
        label: t('log.toast.addDetail'),
        onPress: () => openEntryDetail(entries[0]),
      },
    });
  }

  async function logSleepEnds(sleeps, timeChoice = NOW_CHOICE) {
    const now = getNow();
    const clampedTimes = sleeps.map((sleep) =>
      clampTime(resolveTimeChoice(timeChoice, now), getSleepEndWindow(sleep, now)),
    );
    const endedSleeps = await Promise.all(
      sleeps.map((sleep, index) => endSleep(sleep, clampedTimes[index].time)),
    );
    revealSavedRecord(endedSleeps[0].endedAt);
    const isSingle = endedSleeps.length === 1;
    const message = t(
      isSingle ? 'log.toast.awake' : 'log.toast.several.awake',
      getToastValues(endedSleeps),
    );
    showToast({
      message: appendClampReason(message, clampedTimes),
      primaryAction: isSingle && {
        label: t('log.toast.changeTime'),
        onPress: () => openEntryDetail(endedSleeps[0]),
      },
    });
  }

  return { logEntries, logSleepEnds };
}
