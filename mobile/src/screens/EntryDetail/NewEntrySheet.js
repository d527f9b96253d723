import { useState } from 'react';

import { getLogWindow, getPastSleepStartWindow } from '../../domain/logTime';
import { useEntryLogging } from '../../hooks/useEntryLogging';
import { getNow } from '../../sync/clock';
import { EntryFormSheet } from './EntryFormSheet';
import { INITIAL_SLEEP_LENGTH_MS } from './TimeFields';

/** The form for a note, a medicine that isn't on the list, or a sleep that is already over. */
export function NewEntrySheet({ child, type, timeChoice }) {
  const { logEntries } = useEntryLogging();
  const [openedAt] = useState(getNow);
  const initialTimes =
    type === 'sleep'
      ? { timeChoice: { time: openedAt - INITIAL_SLEEP_LENGTH_MS }, endedAt: openedAt }
      : { timeChoice, endedAt: null };

  const saveEntry = (values) =>
    logEntries(
      [{ childId: child.id, type, data: values.data, endedAt: values.endedAt ?? undefined }],
      values.timeChoice,
    );

  return (
    <EntryFormSheet
      child={child}
      entry={{ type, data: {} }}
      initialTimes={initialTimes}
      getWindow={type === 'sleep' ? getPastSleepStartWindow : getLogWindow}
      onSave={saveEntry}
    />
  );
}
