import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { NoAccessScreen } from '../../components/NoAccessScreen';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import { getDayRange } from '../../domain/days';
import { useAuthorName, useChild } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { HandoffDetails } from './HandoffDetails';

function MissingHandoff({ query }) {
  const { t } = useTranslation();
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.isPending) return <LoadingState />;
  return <EmptyState icon="swap-horizontal" title={t('care.handoff.missing')} />;
}

export function HandoffScreen({ route }) {
  const { childId, clientId, time } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const child = useChild(childId);
  const getAuthorName = useAuthorName();
  const query = useRecords(childId, getDayRange(time));
  const handoff = query.data?.handoffs.find((record) => record.clientId === clientId);

  if (!child) return <NoAccessScreen />;
  const subtitle =
    handoff &&
    format.joinDetails([
      getAuthorName(handoff),
      format.formatTimeRange(handoff.summary.startedAt, handoff.summary.endedAt, now),
    ]);
  return (
    <Screen
      isScrollable={false}
      header={<StackHeading title={t('care.handoff.title')} subtitle={subtitle} />}
    >
      {handoff ? (
        <HandoffDetails child={child} handoff={handoff} now={now} />
      ) : (
        <MissingHandoff query={query} />
      )}
    </Screen>
  );
}
