import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuthorName } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { openHomeNote } from '../../hooks/useLogSheet';
import { useToday } from '../../hooks/useNow';
import { describeAcknowledgement, describeHomeDose } from '../../i18n/describeNotes';
import { TimelineCard } from './TimelineCard';
import { TimelineRail } from './TimelineRail';

function NoteRow({ record, icon, time, isLast, ...cardProps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const getAuthorName = useAuthorName();
  return (
    <TimelineRail record={record} icon={icon} color="accent" isLast={isLast}>
      <TimelineCard
        subtitle={format.joinDetails([
          getAuthorName(record),
          describeAcknowledgement(record, { t, getAuthorName }),
        ])}
        timeText={format.formatTime(time)}
        syncStatus={record.syncStatus}
        {...cardProps}
      />
    </TimelineRail>
  );
}

export const HandoffRow = memo(function HandoffRow({ record: handoff, isLast }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { childId, clientId, summary } = handoff;
  return (
    <NoteRow
      record={handoff}
      icon="swap-horizontal"
      time={summary.endedAt}
      isLast={isLast}
      title={t('care.handoff.title')}
      text={handoff.note}
      onPress={() => navigation.navigate('Handoff', { childId, clientId, time: summary.endedAt })}
    />
  );
});

export const HomeNoteRow = memo(function HomeNoteRow({ record: homeNote, isLast }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dose = describeHomeDose(homeNote, { t, format, now: useToday().start });
  return (
    <NoteRow
      record={homeNote}
      icon="home-outline"
      time={homeNote.loggedAt}
      isLast={isLast}
      title={t('care.homeNote.title')}
      text={[dose, homeNote.text].filter(Boolean).join('\n')}
      onPress={() => openHomeNote(homeNote)}
    />
  );
});
