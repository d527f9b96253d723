/** A clock and timers that move only when a test moves them. */
export function createManualTimers(startTime) {
  const timers = new Set();
  let time = startTime;

  return {
    getTime: () => time,

    setTimeout(callback, delayMs) {
      const timer = { callback, dueAt: time + delayMs };
      timers.add(timer);
      return timer;
    },

    clearTimeout: (timer) => timers.delete(timer),

    /** Moves time on without running a timer, as when a phone sleeps. */
    skipTime(durationMs) {
      time += durationMs;
    },

    /** Runs the first timer that is due by `endTime`. Without one, moves there and returns false. */
    runNextTimer(endTime) {
      const [timer] = [...timers].sort((first, second) => first.dueAt - second.dueAt);
      if (!timer || timer.dueAt > endTime) {
        time = endTime;
        return false;
      }
      timers.delete(timer);
      time = Math.max(time, timer.dueAt);
      timer.callback();
      return true;
    },
  };
}
