/**
 * Wraps `run` so that its runs never overlap. The returned function requests a run that starts
 * after the call and returns its result; requests made while one is waiting share it.
 *
 * @template T
 * @param {() => Promise<T>} run
 * @returns {() => Promise<T>}
 */
export function createSerialTask(run) {
  let lastRun = Promise.resolve();
  let waitingRun = null;

  function startRun() {
    waitingRun = null;
    return run();
  }

  return function requestRun() {
    if (!waitingRun) {
      waitingRun = lastRun.then(startRun, startRun);
      lastRun = waitingRun;
    }
    return waitingRun;
  };
}
