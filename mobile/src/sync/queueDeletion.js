import { OPERATIONS } from '../storage/operations';
import {
  deleteRejectedWrites,
  insertWrite,
  isFirstOfSequence,
  listRecordWrites,
} from '../storage/pendingWrites';
import { readServerRecord } from '../storage/serverRecords';

/** Queues the deletion `write`. A record that the server has refused to create is only discarded. */
export async function queueDeletion(connection, write) {
  const { recordId, childId } = write;
  const { kind } = OPERATIONS[write.operation];
  const isCreationRejected = (await listRecordWrites(connection, recordId)).some(
    (earlierWrite) => isFirstOfSequence(earlierWrite) && earlierWrite.status === 'rejected',
  );
  await deleteRejectedWrites(connection, recordId);
  if (!isCreationRejected || (await readServerRecord(connection, { kind, recordId, childId }))) {
    await insertWrite(connection, write);
  }
}
