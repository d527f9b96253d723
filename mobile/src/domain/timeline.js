import { isInRange } from './days';
import { selectEntries } from './totals';

function createItem(kind, time, record) {
  return { key: `${kind}:${record.clientId}`, kind, time, record };
}

/**
 * Merges one child's records of `range` into one list, newest first. The `time` of a sleep that
 * began on an earlier day is before `range.start`.
 * @returns {{key: string, kind: 'entry' | 'handoff' | 'homeNote', time: number, record: object}[]}
 */
export function buildTimeline({ entries, handoffs, homeNotes }, range, now) {
  const noteItems = [
    ...handoffs.map((handoff) => createItem('handoff', handoff.summary.endedAt, handoff)),
    ...homeNotes
      .filter((homeNote) => homeNote.deletedAt == null)
      .map((homeNote) => createItem('homeNote', homeNote.loggedAt, homeNote)),
  ].filter((item) => isInRange(item.time, range));
  const entryItems = selectEntries(entries, range, now).map((entry) =>
    createItem('entry', entry.occurredAt, entry),
  );
  return [...noteItems, ...entryItems].sort((first, second) => second.time - first.time);
}
