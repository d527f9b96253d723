import { isFirstOfSequence } from '../storage/pendingWrites';

/**
 * Orders `writes` by `occurredAt`, except that no write overtakes an earlier one of its sequence.
 *
 * @param {import('../storage/pendingWrites').PendingWrite[]} writes In the order they were made.
 */
export function sortWritesForSending(writes) {
  // After a restored backup, a creation is queued behind the edits that depend on it.
  const orderedWrites = [
    ...writes.filter(isFirstOfSequence),
    ...writes.filter((write) => !isFirstOfSequence(write)),
  ];
  const timesBySequenceId = new Map();
  return orderedWrites
    .map((write) => {
      const time = Math.max(write.occurredAt, timesBySequenceId.get(write.sequenceId) ?? -Infinity);
      timesBySequenceId.set(write.sequenceId, time);
      return { write, time };
    })
    .sort((first, second) => first.time - second.time)
    .map(({ write }) => write);
}
