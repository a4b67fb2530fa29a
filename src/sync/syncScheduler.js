import { getBackoffDelayMs } from './backoff';

/**
 * Runs one sync at a time, and repeats an incomplete one with backoff. Requests that arrive
 * during a run lead to one further run.
 * @param {() => Promise<{isComplete: boolean, error?: {retryAfterS?: number}}>} runSync
 *   Never rejects.
 */
export function createSyncScheduler(runSync) {
  let timeoutId;
  let failureCount = 0;
  let retryAtMs = 0;
  let isRunning = false;
  let isRerunRequested = false;
  let isStopped = false;

  async function startRun() {
    isRunning = true;
    isRerunRequested = false;
    const { isComplete, error } = await runSync();
    retryAtMs = error?.retryAfterS ? Date.now() + error.retryAfterS * 1000 : 0;
    isRunning = false;
    failureCount = isComplete ? 0 : failureCount + 1;

    if (isRerunRequested) {
      requestSync();
    } else if (!isComplete) {
      requestSync(getBackoffDelayMs(failureCount));
    }
  }

  function requestSync(delayMs = 0) {
    clearTimeout(timeoutId);
    if (isRunning) {
      isRerunRequested = true;
    } else if (!isStopped) {
      timeoutId = setTimeout(startRun, Math.max(delayMs, retryAtMs - Date.now()));
    }
  }

  function stopScheduler() {
    isStopped = true;
    clearTimeout(timeoutId);
  }

  return { requestSync, stopScheduler };
}
