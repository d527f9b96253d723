import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncNotice } from '../../components/SyncNotice';
import { showToast } from '../../components/Toast';
import { getEditWindow } from '../../domain/logTime';
import { canChangeSleepEnd, canEditEntry } from '../../domain/permissions';
import { useAuthorName, useCurrentUser } from '../../hooks/useCircles';
import { useEntryActions } from '../../hooks/useEntryActions';
import { useEntryDeletion } from '../../hooks/useEntryDeletion';
import { useFormat } from '../../hooks/useFormat';
import { closeLogSheet } from '../../hooks/useLogSheet';
import { useEntry, useLatestEntries } from '../../hooks/useRecords';
import { getNow } from '../../sync/clock';
import { getEntryChanges, getInitialTimeChoice } from './entryChanges';
import { EntryFormSheet } from './EntryFormSheet';
import { EntryViewSheet } from './EntryViewSheet';

/** `entry` is the entry as it was when the sheet opened; the form's changes are relative to it. */
export function EntryDetailSheet({ child, entry, isEnding }) {
  const { t } = useTranslation();
  const format = useFormat();
  const userId = useCurrentUser().id;
  const author = useAuthorName()(entry);
  const { updateEntry, endSleep } = useEntryActions();
  const requestDeletion = useEntryDeletion();
  const lastSleep = useLatestEntries(child.id).data?.lastSleep;
  const storedEntry = useEntry(entry.clientId).data;
  const currentEntry = storedEntry ?? entry;
  const [openedAt] = useState(getNow);

  const canEdit = canEditEntry(entry, child, userId);
  if (!canEdit && !(entry.type === 'sleep' && canChangeSleepEnd(entry, child, userId))) {
    return <EntryViewSheet child={child} entry={currentEntry} />;
  }

  const saveChanges = async (values) => {
    const { endedAt, ...otherChanges } = getEntryChanges(entry, values);
    // Every caregiver may send an End, even if another ended the sleep after the form opened.
    const isEndTap =
      endedAt !== undefined &&
      (currentEntry.endedAt == null || !canChangeSleepEnd(currentEntry, child, userId));
    const edits = isEndTap || endedAt === undefined ? otherChanges : { ...otherChanges, endedAt };
    const isEdited = Object.keys(edits).length > 0 || currentEntry.syncStatus === 'rejected';
    if (isEdited) await updateEntry(currentEntry, edits);
    if (isEndTap) await endSleep({ ...currentEntry, ...edits }, endedAt);
    if (isEdited || isEndTap) showToast({ message: t('log.toast.updated') });
  };

  const subtitle = entry.importId
    ? t('log.form.imported', { author })
    : t('log.form.savedBy', { author, time: format.formatDayTime(entry.loggedAt, openedAt) });
  return (
    <EntryFormSheet
      child={child}
      entry={entry}
      subtitle={subtitle}
      notice={<SyncNotice record={currentEntry} />}
      initialTimes={{
        timeChoice: getInitialTimeChoice(entry, openedAt),
        endedAt: entry.endedAt ?? (isEnding ? openedAt : null),
      }}
      getWindow={(_now, endedAt) => getEditWindow({ ...entry, endedAt }, lastSleep)}
      isEndOnly={!canEdit}
      isDeleted={storedEntry === null}
      onSave={saveChanges}
      onDelete={canEdit && (() => requestDeletion(currentEntry, closeLogSheet))}
    />
  );
}
