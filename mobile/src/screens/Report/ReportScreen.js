import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { FieldMessage } from '../../components/FieldMessage';
import { HistoryPending } from '../../components/HistoryPending';
import { LoadingState } from '../../components/LoadingState';
import { NoAccessScreen } from '../../components/NoAccessScreen';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import {
  buildReport,
  getRecentReportDates,
  getReportQueryRange,
  getReportRange,
} from '../../domain/report';
import { useChild } from '../../hooks/useCircles';
import { useChildSync, useRecords } from '../../hooks/useRecords';
import { getNow } from '../../sync/clock';
import { ReportContents } from './ReportContents';
import { ReportDates } from './ReportDates';
import { useShareReport } from './useShareReport';

const DEFAULT_DAY_COUNT = 30;

function ChildReport({ child }) {
  const { t } = useTranslation();
  const [dates, setDates] = useState(() => getRecentReportDates(DEFAULT_DAY_COUNT, getNow()));
  const range = useMemo(() => getReportRange(dates), [dates]);
  const childSync = useChildSync(child.id);
  // A report from part of the history would leave out doses without saying so.
  const hasHistory = Boolean(childSync.data?.hasHistory);
  const records = useRecords(hasHistory ? child.id : null, getReportQueryRange(range));
  const report = useMemo(
    () => records.data && buildReport(records.data, range, getNow()),
    [records.data, range],
  );
  const shareReport = useShareReport(child);

  function renderContents() {
    const failedQuery = [childSync, records].find((query) => query.isError);
    if (failedQuery) return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />;
    if (childSync.data && !hasHistory) return <HistoryPending />;
    return report ? <ReportContents child={child} report={report} /> : <LoadingState />;
  }

  const footer = (
    <>
      <FieldMessage error={shareReport.isError ? t('report.shareFailed') : null} />
      <Button
        icon="share-outline"
        label={t('report.share')}
        disabled={!report || records.isError}
        isLoading={shareReport.isPending}
        onPress={() => shareReport.mutate(report)}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeading title={t('report.title')} subtitle={child.name} />}
      footer={footer}
    >
      <ReportDates dates={dates} onChange={setDates} />
      {renderContents()}
    </Screen>
  );
}

export function ReportScreen({ route }) {
  const child = useChild(route.params.childId);
  return child ? <ChildReport child={child} /> : <NoAccessScreen />;
}
