import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditEntry } from '../../domain/permissions';
import { isOpenSleep } from '../../domain/sleep';
import { useAuthorName, useCurrentUser } from '../../hooks/useCircles';
import { useEntryDeletion } from '../../hooks/useEntryDeletion';
import { useFormat } from '../../hooks/useFormat';
import { openEntryDetail } from '../../hooks/useLogSheet';
import { useNow } from '../../hooks/useNow';
import { getNow } from '../../sync/clock';
import { getEntryIcon } from '../../theme';
import { SwipeActions } from './SwipeActions';
import { TimelineCard } from './TimelineCard';
import { TimelineRail } from './TimelineRail';

/** Only this text follows the clock, so that a tick renders no row. */
function OpenSleepDetail({ sleep, otherDetails }) {
  const format = useFormat();
  return format.joinDetails([format.describeEntry(sleep, useNow()).detail, ...otherDetails]);
}

export const EntryRow = memo(function EntryRow({ child, record: entry, isFromEarlierDay, isLast }) {
  const { t } = useTranslation();
  const format = useFormat();
  const getAuthorName = useAuthorName();
  const requestDeletion = useEntryDeletion();
  const canEdit = canEditEntry(entry, child, useCurrentUser().id);

  const { title, detail, text } = format.describeEntry(entry, getNow());
  const otherDetails = [getAuthorName(entry), entry.importId && t('today.imported')];
  const time = format.formatTime(entry.occurredAt);
  const actions = { edit: () => openEntryDetail(entry), delete: () => requestDeletion(entry) };

  const accessibilityActions = [
    { name: 'edit', label: t('common.edit') },
    { name: 'delete', label: t('common.delete') },
  ];
  const card = (
    <TimelineCard
      title={title}
      subtitle={
        isOpenSleep(entry) ? (
          <OpenSleepDetail sleep={entry} otherDetails={otherDetails} />
        ) : (
          format.joinDetails([detail, ...otherDetails])
        )
      }
      text={text}
      timeText={isFromEarlierDay ? `${format.formatWeekday(entry.occurredAt)} ${time}` : time}
      syncStatus={entry.syncStatus}
      onPress={actions.edit}
      accessibilityActions={canEdit ? accessibilityActions : []}
      onAccessibilityAction={(event) => actions[event.nativeEvent.actionName]?.()}
    />
  );
  return (
    <TimelineRail record={entry} icon={getEntryIcon(entry)} color={entry.type} isLast={isLast}>
      {canEdit ? (
        <SwipeActions recordKey={entry.clientId} onEdit={actions.edit} onDelete={actions.delete}>
          {card}
        </SwipeActions>
      ) : (
        card
      )}
    </TimelineRail>
  );
});
