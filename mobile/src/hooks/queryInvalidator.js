const THROTTLE_MS = 100;

/**
 * Turns the sync engine's changes into invalidations. The first change of a key applies at once;
 * a burst, such as a draining queue, applies at most once in THROTTLE_MS. The database runs reads
 * in the order of their invalidation, so a timeline, where the user looks for a new row, is first.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 */
export function createQueryInvalidator(queryClient) {
  const throttlesByKey = new Map();

  async function invalidate(queryKey) {
    // An invalidation does not restart a first read, which may have begun before the change.
    if (queryClient.isFetching({ queryKey })) await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  function invalidateThrottled(queryKey) {
    const key = queryKey.join(':');
    if (throttlesByKey.has(key)) {
      throttlesByKey.get(key).isDirty = true;
      return;
    }
    // The interval counts from the end of the read, so that a slow read always finishes.
    const throttle = { isDirty: false };
    throttlesByKey.set(key, throttle);
    invalidate(queryKey).then(() => {
      if (!throttlesByKey.has(key)) return;
      throttle.timer = setTimeout(() => {
        throttlesByKey.delete(key);
        if (throttle.isDirty) invalidateThrottled(queryKey);
      }, THROTTLE_MS);
    });
  }

  return {
    /** @type {import('../sync/changes').NotifyChange} */
    notifyChange(topic, childId) {
      if (topic === 'records') invalidateThrottled(['recordRange', childId]);
      invalidateThrottled(childId ? [topic, childId] : [topic]);
      // The query of a single entry does not know its child.
      if (topic === 'records') invalidateThrottled(['entry']);
    },

    stop() {
      throttlesByKey.forEach((throttle) => clearTimeout(throttle.timer));
      throttlesByKey.clear();
    },
  };
}
