import { useIsFocused } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { buildCharts } from '../../components/charts/metrics';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Typography } from '../../components/Typography';
import { getRecentDaysRange } from '../../domain/days';
import { buildPatternDays } from '../../domain/patterns';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { useOpenChild } from '../../hooks/useSelectedChild';
import { ChartCard } from './ChartCard';
import { EmptyPeriod } from './EmptyPeriod';
import { SleepTimesCard } from './SleepTimesCard';
import { DAY_COUNTS } from './usePeriod';

export function PeriodCharts({ childId, period }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openChild = useOpenChild();
  const now = useNow(millisecondsInMinute);
  // One query serves both lengths, so that switching between them keeps the scroll position.
  const range = getRecentDaysRange(Math.max(...DAY_COUNTS), period.lastDay);
  // A tab stays mounted, and would read and draw a month again for every entry logged elsewhere.
  const records = useRecords(childId, range, { subscribed: useIsFocused() });

  if (records.isError) return <ErrorState error={records.error} onRetry={records.refetch} />;
  if (records.isPending) return <LoadingState />;

  const days = buildPatternDays(records.data.entries, period.range, now);
  const charts = buildCharts(days, { t, format });
  if (charts.every((chart) => chart.isEmpty)) {
    return <EmptyPeriod childId={childId} period={period} />;
  }

  const [sleepChart, ...otherCharts] = charts;
  const renderCard = (chart) => (
    <ChartCard
      key={chart.name}
      chart={chart}
      days={days}
      onOpenDay={(day) => openChild(childId, day)}
    />
  );
  return (
    <>
      {renderCard(sleepChart)}
      {!sleepChart.isEmpty && <SleepTimesCard days={days} />}
      {otherCharts.map(renderCard)}
      <Typography variant="secondary" color="textSecondary" align="center">
        {t('patterns.footnote')}
      </Typography>
    </>
  );
}
