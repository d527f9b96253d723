import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../adapters/AdaptersContext';
import { getDayRange } from '../domain/days';
import { applyDay, applyTimeOfDay, clampTime, listWindowDays } from '../domain/logTime';
import { useFormat } from '../hooks/useFormat';
import { useNow } from '../hooks/useNow';
import { getNow } from '../sync/clock';
import { createUseStyles } from '../theme';
import { FieldMessage } from './FieldMessage';
import { PillGroup } from './Pill';

const MAX_DAY_PILL_COUNT = 3;

/**
 * A day and a time of day. A choice outside the window snaps to its edge, with the reason.
 * @param {{ getWindow: (now: number) => import('../domain/logTime').TimeWindow }} props
 */
export function TimePicker({ label, value, getWindow, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { DateTimePicker } = useAdapters();
  const now = useNow();
  const [refusal, setRefusal] = useState(null);

  const timeWindow = getWindow(Math.max(now, value));
  const days = listWindowDays(timeWindow);
  // The native picker displays a bound in place of a `value` beyond it, such as an imported time.
  const bounds = {
    minimumDate: new Date(Math.min(timeWindow.min, value)),
    maximumDate: new Date(Math.max(timeWindow.max, value)),
  };
  const dayLabel = t('log.time.dayOf', { label });

  const requestTime = (requestedTime) => {
    const { time, reason } = clampTime(requestedTime, getWindow(getNow()));
    setRefusal(reason && { reason, requestedTime });
    onChange(time);
  };
  // A refused time of day carries over, so that "23:50" then "Yesterday" works in either order.
  const requestDay = (day) => requestTime(applyDay(refusal?.requestedTime ?? value, day));

  return (
    <View style={styles.field}>
      <View style={styles.controls}>
        {days.length <= MAX_DAY_PILL_COUNT ? (
          <PillGroup
            label={dayLabel}
            options={days.map((day) => ({ value: day, label: format.formatDay(day, now) }))}
            value={getDayRange(value).start}
            onChange={requestDay}
            isStretched={false}
            style={styles.days}
          />
        ) : (
          <DateTimePicker
            mode="date"
            value={new Date(value)}
            label={format.formatDay(value, now)}
            accessibilityLabel={dayLabel}
            onChange={(date) => requestDay(date.getTime())}
            {...bounds}
          />
        )}
        <DateTimePicker
          mode="time"
          value={new Date(value)}
          label={format.formatTime(value)}
          accessibilityLabel={label}
          onChange={(date) => requestTime(applyTimeOfDay(value, date))}
          {...bounds}
        />
      </View>
      <FieldMessage error={refusal && format.formatClampReason(refusal.reason)} />
    </View>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  field: { gap: spacing.sm },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  days: { flexShrink: 1 },
}));
