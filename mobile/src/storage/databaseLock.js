let lastRelease = Promise.resolve();

/**
 * A database has one connection, and cannot be deleted while it is open. Whoever opens one holds
 * this lock until it is closed. The lock is granted in the order of the calls.
 *
 * @returns {Promise<() => void>} The function that releases the lock.
 */
export function acquireDatabaseLock() {
  const previousRelease = lastRelease;
  let releaseLock;
  lastRelease = new Promise((resolve) => {
    releaseLock = resolve;
  });
  return previousRelease.then(() => releaseLock);
}

/** Resolves once everyone who holds or awaits the lock now has released it. */
export function waitForDatabaseRelease() {
  return lastRelease;
}
