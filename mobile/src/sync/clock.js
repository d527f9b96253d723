/** @typedef {ReturnType<typeof createClock>} Clock */

/**
 * The device's clock, corrected by its offset from the server's.
 *
 * @param {() => number} getDeviceTime Epoch milliseconds.
 */
export function createClock(getDeviceTime) {
  let offsetMs = 0;

  return {
    getNow: () => getDeviceTime() + offsetMs,
    getOffset: () => offsetMs,
    setOffset(storedOffsetMs) {
      offsetMs = storedOffsetMs;
    },

    /**
     * Call when a request is sent, and pass the reply's server time to the result. The server read
     * its clock between the two calls, which bounds the true offset. The offset moves only as far
     * as those bounds require, so a slow reply never disturbs a clock that is right.
     */
    startMeasurement() {
      const sentAt = getDeviceTime();
      return (serverTime) => {
        const minimumOffsetMs = serverTime - getDeviceTime();
        const maximumOffsetMs = serverTime - sentAt;
        offsetMs = Math.max(minimumOffsetMs, Math.min(offsetMs, maximumOffsetMs));
      };
    },
  };
}

export const appClock = createClock(() => Date.now());

/** The current time in epoch milliseconds, corrected by the offset from the server's clock. */
export const { getNow } = appClock;
