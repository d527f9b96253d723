import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { HistoryPending } from '../../components/HistoryPending';
import { LoadingState } from '../../components/LoadingState';
import { NoAccessScreen } from '../../components/NoAccessScreen';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StackHeading } from '../../components/StackHeading';
import { SyncNotice } from '../../components/SyncNotice';
import { Typography } from '../../components/Typography';
import { getDayOffset, getDayRange } from '../../domain/days';
import { getShiftRange } from '../../domain/totals';
import { useAuthorName, useChild } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useChildSync, useRecords } from '../../hooks/useRecords';
import { describeAcknowledgement } from '../../i18n/describeNotes';
import { ShiftEntries } from './ShiftEntries';
import { ShiftSummary } from './ShiftSummary';

function HandoffNote({ handoff }) {
  const { t } = useTranslation();
  const getAuthorName = useAuthorName();
  return (
    <Section title={t('care.handoff.note')}>
      <Card>
        <Typography selectable>{handoff.note}</Typography>
        <Typography variant="secondary" color="textSecondary">
          {describeAcknowledgement(handoff, { t, getAuthorName }) ?? t('care.notSeen')}
        </Typography>
      </Card>
    </Section>
  );
}

/** Counts come from the entries as they are now, so late entries appear and deleted ones go. */
function HandoffEntries({ child, summary, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const range = getShiftRange(summary);
  const entries = useRecords(child.id, range).data?.entries;
  const childSync = useChildSync(child.id).data;
  if (!entries || !childSync) return null;
  const isRecent = childSync.hasRecent && getDayOffset(summary.startedAt, now) <= 1;
  if (!isRecent && !childSync.hasHistory) return <HistoryPending />;

  const openSleepText =
    summary.openSleepStartedAt &&
    t('care.handoff.wasAsleep', { time: format.formatDayTime(summary.openSleepStartedAt, now) });
  const sharedProps = { entries, range, now };
  return (
    <>
      <ShiftSummary child={child} openSleepText={openSleepText} {...sharedProps} />
      <ShiftEntries {...sharedProps} />
    </>
  );
}

export function HandoffScreen({ route }) {
  const { childId, clientId, time } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const child = useChild(childId);
  const getAuthorName = useAuthorName();
  const handoffs = useRecords(childId, getDayRange(time)).data?.handoffs;
  const handoff = handoffs?.find((record) => record.clientId === clientId);

  if (!child) return <NoAccessScreen />;
  if (!handoff) {
    return (
      <Screen header={<StackHeading title={t('care.handoff.title')} />}>
        <LoadingState />
      </Screen>
    );
  }
  const { summary } = handoff;
  const subtitle = format.joinDetails([
    getAuthorName(handoff),
    format.formatTimeRange(summary.startedAt, summary.endedAt, now),
  ]);
  return (
    <Screen header={<StackHeading title={t('care.handoff.title')} subtitle={subtitle} />}>
      <SyncNotice record={handoff} />
      {!!handoff.note && <HandoffNote handoff={handoff} />}
      <HandoffEntries child={child} summary={summary} now={now} />
    </Screen>
  );
}
