import { parseInstants } from '../api/instants';
import { saveServerRecords } from '../storage/serverRecords';
import { createSerialTask } from './serialTask';

/** The socket events that carry a record, and the list that the record belongs to. */
export const RECORD_EVENTS = {
  'entry:created': 'entries',
  'entry:updated': 'entries',
  'entry:deleted': 'entries',
  'handoff:created': 'handoffs',
  'handoff:updated': 'handoffs',
  'homeNote:created': 'homeNotes',
  'homeNote:updated': 'homeNotes',
  'homeNote:deleted': 'homeNotes',
};

/**
 * Returns a function that stores the record of a socket event. A burst of events, as when another
 * phone drains its queue, shares a transaction.
 *
 * @param {import('./engine').SyncContext} context
 */
export function createLiveRecordSaver({ database, notifyChange }) {
  const receivedEvents = [];

  const saveReceivedEvents = createSerialTask(async () => {
    const events = receivedEvents.splice(0);
    const changedChildIds = new Set();
    await database.write(async (connection) => {
      for (const { listName, record } of events) {
        if (await saveServerRecords(connection, record.childId, { [listName]: [record] })) {
          changedChildIds.add(record.childId);
        }
      }
    });
    changedChildIds.forEach((childId) => notifyChange('records', childId));
  });

  return function saveLiveRecord(eventName, record) {
    receivedEvents.push({ listName: RECORD_EVENTS[eventName], record: parseInstants(record) });
    return saveReceivedEvents();
  };
}
