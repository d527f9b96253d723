import { useTranslation } from 'react-i18next';

import { TIME_CHIP_MINUTES } from '../domain/logTime';
import { resolveTimeChoice } from '../domain/timeChoice';
import { useIsCompact } from '../hooks/useIsCompact';
import { getNow } from '../sync/clock';
import { PillGroup } from './Pill';
import { TimePicker } from './TimePicker';

const PICKER_OPTION = 'picker';

/**
 * "Now", a few minutes ago, or an exact time. The chips count back from `loggedAt`, or from now
 * for an entry that isn't saved yet.
 * @param {{ choice: import('../domain/timeChoice').TimeChoice }} props
 */
export function TimeChips({ choice, loggedAt, getWindow, onChange }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  const createChipOption = (minutes, index) => {
    if (minutes === 0) return { value: minutes, label: t('log.time.now') };
    // The first offset carries the unit for the rest.
    const hasUnit = index === 1 && !isCompact;
    return {
      value: minutes,
      label: t(hasUnit ? 'log.time.offsetWithUnit' : 'log.time.offset', { minutes }),
      accessibilityLabel: t('log.time.minutesAgo', { count: minutes }),
    };
  };
  const options = [
    ...TIME_CHIP_MINUTES.map(createChipOption),
    { value: PICKER_OPTION, icon: 'time-outline', accessibilityLabel: t('log.time.pick') },
  ];
  const selectOption = (option) =>
    onChange(
      option === PICKER_OPTION
        ? { time: resolveTimeChoice(choice, loggedAt ?? getNow()) }
        : { minutesAgo: option },
    );

  return (
    <>
      <PillGroup
        label={t('log.time.when')}
        options={options}
        value={choice.minutesAgo ?? PICKER_OPTION}
        onChange={selectOption}
      />
      {choice.time !== undefined && (
        <TimePicker
          label={t('log.time.label')}
          value={choice.time}
          getWindow={getWindow}
          onChange={(time) => onChange({ time })}
        />
      )}
    </>
  );
}
