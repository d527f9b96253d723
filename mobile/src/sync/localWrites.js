import { notifyWritesChanged } from './changes';

/** The phone could not store what the user did, most likely because its disk is full. */
class LocalWriteError extends Error {
  constructor(cause) {
    super(`The local transaction failed: ${cause.message}`, { cause });
    this.name = 'LocalWriteError';
    this.code = 'local_write_failed';
  }
}

/**
 * Returns `changeQueue(task)`, which runs `task(connection)` in one transaction. `task` returns the
 * writes that it touched. The promise resolves after the commit and never waits for the network.
 *
 * @param {import('./engine').SyncContext} context
 * @param {() => void} sendWrites
 */
export function createQueueChanger({ database, notifyChange }, sendWrites) {
  return async function changeQueue(task) {
    const writes = await database.write(task).catch((error) => {
      throw new LocalWriteError(error);
    });
    notifyWritesChanged(notifyChange, writes);
    sendWrites();
  };
}
