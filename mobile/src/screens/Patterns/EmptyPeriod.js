import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { isInRange } from '../../domain/days';
import { useLatestEntries } from '../../hooks/useRecords';

function getLatestChartedTime({ lastSleep, lastFeed, lastDiaper } = {}) {
  const times = [lastSleep, lastFeed, lastDiaper].filter(Boolean).map((entry) => entry.occurredAt);
  return times.length > 0 ? Math.max(...times) : null;
}

/** Offers the way to the last days with data, which after an import can be years back. */
export function EmptyPeriod({ childId, period }) {
  const { t } = useTranslation();
  const latestTime = getLatestChartedTime(useLatestEntries(childId).data);
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t('patterns.emptyPeriodTitle')}
      message={t('patterns.emptyPeriodMessage')}
    >
      {latestTime !== null && !isInRange(latestTime, period.range) && (
        <Button
          variant="secondary"
          label={t('patterns.showLatest')}
          onPress={() => period.setLastDay(latestTime)}
        />
      )}
    </EmptyState>
  );
}
