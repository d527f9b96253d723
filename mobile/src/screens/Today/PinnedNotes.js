import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TapGuard } from '../../components/TapGuard';
import { Typography } from '../../components/Typography';
import { announceDone } from '../../hooks/useAnnouncement';
import { useCareActions } from '../../hooks/useCareActions';
import { useAuthorName } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useLocalSave } from '../../hooks/useLocalSave';
import { useToday } from '../../hooks/useNow';
import { usePinnedNotes } from '../../hooks/useRecords';
import { describeHomeDose } from '../../i18n/describeNotes';
import { createUseStyles } from '../../theme';

// Only a second caregiver acknowledges, so a sole nanny's notes pile up for whoever joins next.
const INITIAL_NOTE_COUNT = 3;

function PinnedNote({ index, label, text, doseText, onAcknowledge }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const save = useLocalSave({ isSingleUse: true });
  return (
    <Animated.View entering={FadeIn}>
      <Card role="region" aria-label={label} style={[styles.card, !isCompact && styles.wideCard]}>
        <View style={[styles.text, !isCompact && styles.wideText]}>
          <Typography variant="label" color="accent">
            {label}
          </Typography>
          {!!text && <Typography variant="rowTitle">{text}</Typography>}
          {!!doseText && (
            <Typography variant="secondaryStrong" color="med">
              {doseText}
            </Typography>
          )}
        </View>
        <Button
          isCompact
          variant="secondary"
          icon="checkmark"
          label={t('care.gotIt')}
          onPress={() => save(() => onAcknowledge().then(() => announceDone(t)))}
        />
      </Card>
      {/* Acknowledging the note above moves this one under the finger, still unread. */}
      <TapGuard resetKey={index} />
    </Animated.View>
  );
}

/** Handoff and home notes that no caregiver has acknowledged yet, newest first. */
export function PinnedNotes({ child }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const getAuthorName = useAuthorName();
  const { acknowledgeHandoff, acknowledgeHomeNote } = useCareActions();
  const [shownCount, setShownCount] = useState(INITIAL_NOTE_COUNT);
  const { handoffs = [], homeNotes = [] } = usePinnedNotes(child.id).data ?? {};

  const notes = [
    ...handoffs.map((handoff) => ({
      record: handoff,
      time: handoff.summary.endedAt,
      labelKey: 'care.pinnedHandoff',
      text: handoff.note,
      onAcknowledge: () => acknowledgeHandoff(handoff),
    })),
    ...homeNotes.map((homeNote) => ({
      record: homeNote,
      time: homeNote.loggedAt,
      labelKey: 'care.pinnedHomeNote',
      text: homeNote.text,
      doseText: describeHomeDose(homeNote, { t, format, now: today.start }),
      onAcknowledge: () => acknowledgeHomeNote(homeNote),
    })),
  ].sort((first, second) => second.time - first.time);
  const hiddenCount = notes.length - shownCount;

  return (
    <>
      {notes.slice(0, shownCount).map(({ record, time, labelKey, ...noteProps }, index) => (
        <PinnedNote
          key={record.clientId}
          index={index}
          label={t(labelKey, {
            name: getAuthorName(record),
            time: format.formatDayTime(time, today.start),
          })}
          {...noteProps}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          isCompact
          variant="text"
          label={t('care.showEarlierNotes', { count: hiddenCount })}
          onPress={() => setShownCount(Infinity)}
        />
      )}
    </>
  );
}

const useStyles = createUseStyles(({ colors, spacing }) => ({
  card: { borderColor: colors.accent, padding: spacing.md },
  wideCard: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: spacing.xs },
  wideText: { flex: 1 },
}));
