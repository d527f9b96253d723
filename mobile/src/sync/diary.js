import { openLocalDatabase } from '../storage/database';
import {
  deleteRejectedWrites,
  listRecordWrites,
  requeueRejectedWrites,
} from '../storage/pendingWrites';
import { readStateValue } from '../storage/stateValues';
import { createCareActions } from './careActions';
import { createSyncEngine } from './engine';
import { createEntryActions } from './entryActions';
import { createQueueChanger } from './localWrites';

/**
 * Opens one user's diary: the local database, the actions that write to it, and the engine that
 * keeps it in step with the server once `engine.start()` is called.
 *
 * @param {import('../storage/database').Connection} connection
 * @param {Omit<import('./engine').SyncContext, 'database'>} dependencies
 */
export async function openDiary(connection, dependencies) {
  const database = await openLocalDatabase(connection);
  const clockOffset = await database.read(() => readStateValue(connection, 'clockOffset'));
  if (clockOffset !== null) dependencies.clock.setOffset(clockOffset);

  const context = { ...dependencies, database };
  const engine = createSyncEngine(context);
  const changeQueue = createQueueChanger(context, engine.sendWrites);

  function changeRecordWrites(recordId, change) {
    return changeQueue(async () => {
      const writes = await listRecordWrites(connection, recordId);
      await change(connection, recordId);
      return writes;
    });
  }

  return {
    userId: dependencies.userId,
    database,
    engine,
    entryActions: createEntryActions(context, changeQueue),
    careActions: createCareActions(context, changeQueue),
    queueActions: {
      retryWrite: ({ recordId }) => changeRecordWrites(recordId, requeueRejectedWrites),
      discardWrite: ({ recordId }) => changeRecordWrites(recordId, deleteRejectedWrites),
    },

    async close() {
      engine.stop();
      await database.close();
    },
  };
}
