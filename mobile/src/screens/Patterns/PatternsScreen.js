import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Heading } from '../../components/Heading';
import { HistoryPending } from '../../components/HistoryPending';
import { LoadingState } from '../../components/LoadingState';
import { NoChildState } from '../../components/NoChildState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { MIN_LOGGED_DAY_COUNT } from '../../domain/patterns';
import { canExport } from '../../domain/permissions';
import { useChildSync, useLoggedDayCount } from '../../hooks/useRecords';
import { useSelectedChild } from '../../hooks/useSelectedChild';
import { PatternsHeader } from './PatternsHeader';
import { PeriodCharts } from './PeriodCharts';
import { PeriodStepper } from './PeriodStepper';
import { DAY_COUNTS, usePeriod } from './usePeriod';

/** Explains why there are no charts, given the two queries that decide it. */
function Gate({ childSync, loggedDayCount }) {
  const { t } = useTranslation();
  const failedQuery = [childSync, loggedDayCount].find((query) => query.isError);
  if (failedQuery) return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />;
  if (childSync.isPending || loggedDayCount.isPending) return <LoadingState />;
  if (!childSync.data.hasHistory) return <HistoryPending />;
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t('patterns.gateTitle')}
      message={t('patterns.gateMessage')}
    />
  );
}

function ReportLink({ childId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        icon="document-text-outline"
        title={t('report.title')}
        subtitle={t('report.linkSubtitle')}
        onPress={() => navigation.navigate('Report', { childId })}
      />
    </RowGroup>
  );
}

function ChildPatterns({ child, dayCount, onChangeDayCount }) {
  const period = usePeriod(dayCount);
  const childSync = useChildSync(child.id);
  const loggedDayCount = useLoggedDayCount(child.id);
  const hasCharts =
    Boolean(childSync.data?.hasHistory) && loggedDayCount.data >= MIN_LOGGED_DAY_COUNT;

  return (
    <Screen
      refreshControl={<SyncRefreshControl />}
      header={
        <PatternsHeader
          child={child}
          hasCharts={hasCharts}
          dayCount={dayCount}
          onChangeDayCount={onChangeDayCount}
        />
      }
    >
      {hasCharts ? (
        <>
          <PeriodStepper period={period} />
          <PeriodCharts childId={child.id} period={period} />
          {canExport(child) && <ReportLink childId={child.id} />}
        </>
      ) : (
        <Gate childSync={childSync} loggedDayCount={loggedDayCount} />
      )}
    </Screen>
  );
}

export function PatternsScreen() {
  const { t } = useTranslation();
  const child = useSelectedChild();
  const [dayCount, setDayCount] = useState(DAY_COUNTS[0]);
  if (!child) {
    return (
      <Screen header={<Heading title={t('patterns.title')} />}>
        <NoChildState icon="stats-chart-outline" />
      </Screen>
    );
  }
  return (
    <ChildPatterns
      key={child.id}
      child={child}
      dayCount={dayCount}
      onChangeDayCount={setDayCount}
    />
  );
}
