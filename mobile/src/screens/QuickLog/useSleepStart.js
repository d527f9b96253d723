import { useTranslation } from 'react-i18next';

import { askConfirmation } from '../../components/Confirmation';
import { getSleepStartWindow } from '../../domain/logTime';
import { isStaleSleep } from '../../domain/sleep';
import { resolveTimeChoice } from '../../domain/timeChoice';
import { useEntryActions } from '../../hooks/useEntryActions';
import { useEntryLogging } from '../../hooks/useEntryLogging';
import { useFormat } from '../../hooks/useFormat';
import { useShortName } from '../../hooks/useShortName';
import { getNow } from '../../sync/clock';
import { entryIcons } from '../../theme';

/** Both functions take subjects: a `child` with its latest entries, such as `openSleep`. */
export function useSleepStart() {
  const { t } = useTranslation();
  const format = useFormat();
  const getShortName = useShortName();
  const { endSleep } = useEntryActions();
  const { logEntries } = useEntryLogging();

  /** Resolves to false if a child is asleep already and the user leaves that sleep running. */
  async function confirmSleepStart(subjects) {
    const now = getNow();
    for (const { child, openSleep } of subjects.filter((subject) => subject.openSleep)) {
      const isConfirmed = await askConfirmation({
        icon: entryIcons.sleep,
        title: t('log.openSleep.title'),
        message: t(
          isStaleSleep(openSleep, now) ? 'log.openSleep.staleMessage' : 'log.openSleep.message',
          { name: getShortName(child), time: format.formatDayTime(openSleep.occurredAt, now) },
        ),
        confirmLabel: t('log.openSleep.confirm'),
      });
      if (!isConfirmed) return false;
    }
    return true;
  }

  async function startSleeps(subjects, timeChoice) {
    const now = getNow();
    const drafts = [];
    for (const { child, openSleep, lastSleep } of subjects) {
      let previousSleep = lastSleep;
      // Nobody knows when a stale sleep ended, so it becomes "End not recorded" instead.
      if (openSleep && !isStaleSleep(openSleep, now)) {
        const endedAt = Math.max(openSleep.occurredAt, resolveTimeChoice(timeChoice, now));
        previousSleep = await endSleep(openSleep, endedAt);
      } else if (openSleep) {
        previousSleep = { endedAt: openSleep.occurredAt + 1 };
      }
      const getWindow = (time) => getSleepStartWindow(time, previousSleep);
      drafts.push({ childId: child.id, type: 'sleep', data: {}, getWindow });
    }
    await logEntries(drafts, timeChoice);
  }

  return { confirmSleepStart, startSleeps };
}
