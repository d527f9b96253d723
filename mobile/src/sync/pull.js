import { fetchChanges, fetchCircles, fetchRecentRecords } from '../api/pulls';
import {
  listChildSyncs,
  markHistoryPulled,
  markRecentPulled,
  readChildSync,
  saveCursor,
} from '../storage/childSync';
import { saveCircles } from '../storage/circles';
import { finishRecovery } from '../storage/recovery';
import { saveServerRecords } from '../storage/serverRecords';
import { readStateValue, writeStateValue } from '../storage/stateValues';
import { createSerialTask } from './serialTask';

const CONCURRENT_PULL_COUNT = 4;

/** Runs `task` for each of `items`, a few at a time. One failure does not stop the others. */
async function runConcurrently(items, task) {
  const results = [];
  for (let start = 0; start < items.length; start += CONCURRENT_PULL_COUNT) {
    const batch = items.slice(start, start + CONCURRENT_PULL_COUNT);
    results.push(...(await Promise.allSettled(batch.map(task))));
  }
  return results;
}

/**
 * Brings the server's state into the local database.
 *
 * @param {import('./engine').SyncContext} context
 */
export function createPuller({ api, clock, database, notifyChange, userId }) {
  let hasFetchedCircles = false;
  let expectedRemovalCount = 0;

  /** Fetches `GET /circles`. Runs never overlap, so an older reply cannot replace a newer one. */
  const refreshCircles = createSerialTask(async () => {
    const reply = await fetchCircles(api);
    const { hasChanged, removedChildIds } = await database.write(async (connection) => {
      await writeStateValue(connection, 'clockOffset', clock.getOffset());
      const isRemovalExpected = expectedRemovalCount > 0;
      return saveCircles(connection, reply, { fetchedAt: clock.getNow(), isRemovalExpected });
    });
    hasFetchedCircles = true;

    notifyChange('childSync');
    if (hasChanged) ['circles', 'revokedChildren'].forEach((topic) => notifyChange(topic));
    if (removedChildIds.length > 0) {
      notifyChange('writes');
      removedChildIds.forEach((childId) => notifyChange('records', childId));
      await database.truncateLog();
    }
  });

  /** Runs `task`, during which a child that disappears is not reported as revoked. */
  async function expectRemoval(task) {
    expectedRemovalCount += 1;
    try {
      return await task();
    } finally {
      expectedRemovalCount -= 1;
    }
  }

  async function pullRecentRecords({ childId }) {
    const records = await fetchRecentRecords(api, childId);
    await database.writeInBackground(async (connection) => {
      await saveServerRecords(connection, childId, records);
      await markRecentPulled(connection, childId, clock.getNow());
    });
    notifyChange('records', childId);
    notifyChange('childSync', childId);
    return true;
  }

  /** Only this function advances a cursor, in the same transaction as the rows of the page. */
  async function savePage(connection, { childId, cursor }, page) {
    const childSync = await readChildSync(connection, childId);
    // The child's rows may have been deleted since the request was sent; the page then has a gap.
    if (childSync?.cursor !== cursor) return { hasChanged: false, hasRecovered: false };

    const hasChanged = await saveServerRecords(connection, childId, page);
    await saveCursor(connection, childId, page.cursor);
    if (page.hasMore) return { hasChanged, hasRecovered: false };

    if (childSync.isRecovering) await finishRecovery(connection, { childId, userId });
    const pulledAt = clock.getNow();
    await markHistoryPulled(connection, childId, { revision: page.revision, pulledAt });
    return { hasChanged, hasRecovered: childSync.isRecovering };
  }

  async function pullPage(childSync) {
    const { childId, cursor } = childSync;
    const page = await fetchChanges(api, childId, cursor);
    const syncEpoch = await database.read((connection) => readStateValue(connection, 'syncEpoch'));
    if (page.syncEpoch !== syncEpoch) {
      await refreshCircles();
      return true;
    }

    const { hasChanged, hasRecovered } = await database.writeInBackground((connection) =>
      savePage(connection, childSync, page),
    );
    if (hasChanged || hasRecovered) notifyChange('records', childId);
    if (hasRecovered) notifyChange('writes');
    if (!page.hasMore) notifyChange('childSync', childId);
    return page.hasMore;
  }

  /**
   * Takes one step for each child that is behind: its recent records if it lacks them, or else one
   * page of changes. A long history therefore never delays another child's news.
   *
   * @returns {Promise<{hasMore: boolean, error?: Error}>}
   */
  const pullRound = createSerialTask(async () => {
    const behindSyncs = (await database.read(listChildSyncs)).filter((sync) => sync.isBehind);
    const results = await runConcurrently(behindSyncs, (childSync) =>
      childSync.hasRecent ? pullPage(childSync) : pullRecentRecords(childSync),
    );
    const errors = results.map((result) => result.reason).filter(Boolean);
    if (errors.some((error) => error.code === 'no_access')) await refreshCircles();
    return {
      hasMore: results.some((result) => result.value),
      error: errors.find((error) => error.code !== 'no_access'),
    };
  });

  /** Pulls until every child has reached the revision of the last `GET /circles`. */
  async function pullChanges() {
    let round;
    do {
      round = await pullRound();
    } while (round.hasMore);
    if (round.error) throw round.error;
  }

  return {
    refreshCircles,
    pullChanges,
    expectRemoval,
    hasFetchedCircles: () => hasFetchedCircles,
  };
}
