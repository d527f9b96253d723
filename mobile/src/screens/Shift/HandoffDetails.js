import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SyncNotice } from '../../components/SyncNotice';
import { Typography } from '../../components/Typography';
import { getShiftRange, selectEntries } from '../../domain/totals';
import { useAuthorName } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { openEntryDetail } from '../../hooks/useLogSheet';
import { describeAcknowledgement } from '../../i18n/describeNotes';
import { useBottomClearance } from '../../navigation/useBottomClearance';
import { createUseStyles, getEntryIcon } from '../../theme';
import { TimelineCard } from '../Today/TimelineCard';
import { TimelineRail } from '../Today/TimelineRail';
import { ShiftSummary } from './ShiftSummary';
import { SummaryPending } from './SummaryPending';
import { useShiftEntries } from './useShiftEntries';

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

function ShiftEntryRow({ entry, isLast, now }) {
  const format = useFormat();
  const getAuthorName = useAuthorName();
  const { title, detail, text } = format.describeEntry(entry, now);
  return (
    <TimelineRail record={entry} icon={getEntryIcon(entry)} color={entry.type} isLast={isLast}>
      <TimelineCard
        title={title}
        subtitle={format.joinDetails([detail, getAuthorName(entry)])}
        text={text}
        timeText={format.formatDayTime(entry.occurredAt, now)}
        syncStatus={entry.syncStatus}
        onPress={() => openEntryDetail(entry)}
      />
    </TimelineRail>
  );
}

/**
 * The note, the summary, and every author's entries during the shift. Counts come from the entries
 * as they are now, so late entries appear and deleted ones go.
 */
export function HandoffDetails({ child, handoff, now }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const paddingBottom = useBottomClearance();
  const range = getShiftRange(handoff.summary);
  const { entries, query } = useShiftEntries(child.id, range);
  const shiftEntries = selectEntries(entries ?? [], range, now);

  const { openSleepStartedAt } = handoff.summary;
  const openSleepText =
    openSleepStartedAt &&
    t('care.handoff.wasAsleep', { time: format.formatDayTime(openSleepStartedAt, now) });

  return (
    <FlashList
      data={shiftEntries}
      keyExtractor={(entry) => entry.clientId}
      renderItem={({ item, index }) => (
        <ShiftEntryRow entry={item} isLast={index === shiftEntries.length - 1} now={now} />
      )}
      // The header grows when the summary arrives, and the note above it has to stay in view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncNotice record={handoff} />
          {!!handoff.note && <HandoffNote handoff={handoff} />}
          {entries ? (
            <ShiftSummary
              child={child}
              entries={entries}
              range={range}
              now={now}
              openSleepText={openSleepText}
            />
          ) : (
            <SummaryPending query={query} />
          )}
          {shiftEntries.length > 0 && <Section title={t('care.handoff.entries')} />}
        </View>
      }
    />
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
