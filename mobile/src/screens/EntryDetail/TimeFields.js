import { hoursToMilliseconds } from 'date-fns';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { TimeChips } from '../../components/TimeChips';
import { TimePicker } from '../../components/TimePicker';
import { getSleepEndWindow } from '../../domain/logTime';
import { getNow } from '../../sync/clock';

export const INITIAL_SLEEP_LENGTH_MS = hoursToMilliseconds(1);

/** `getWindow` receives the current time and the form's `endedAt`. */
export function TimeFields({ control, entry, hasChips, canChangeStart, getWindow }) {
  const { t } = useTranslation();
  const start = useController({ control, name: 'timeChoice' }).field;
  const end = useController({ control, name: 'endedAt' }).field;
  const isSleep = entry.type === 'sleep';
  const getStartWindow = (now) => getWindow(now, end.value);

  const addEnd = () => {
    const now = getNow();
    const endAfterInitialLength = Math.min(now, start.value.time + INITIAL_SLEEP_LENGTH_MS);
    end.onChange(entry.isEndUnknown ? endAfterInitialLength : now);
  };

  return (
    <>
      {canChangeStart && (
        <Section title={isSleep ? t('log.time.start') : t('log.time.when')}>
          {hasChips ? (
            <TimeChips
              choice={start.value}
              loggedAt={entry.loggedAt}
              getWindow={getStartWindow}
              onChange={start.onChange}
            />
          ) : (
            <TimePicker
              label={isSleep ? t('log.time.start') : t('log.time.label')}
              value={start.value.time}
              getWindow={getStartWindow}
              onChange={(time) => start.onChange({ time })}
            />
          )}
        </Section>
      )}
      {isSleep && end.value === null && (
        <Button
          variant="secondary"
          icon="sunny-outline"
          label={t('log.time.addEnd')}
          onPress={addEnd}
        />
      )}
      {isSleep && end.value !== null && (
        <Section title={t('log.time.end')}>
          <TimePicker
            label={t('log.time.end')}
            value={end.value}
            getWindow={(now) => getSleepEndWindow({ occurredAt: start.value.time }, now)}
            onChange={end.onChange}
          />
        </Section>
      )}
    </>
  );
}
