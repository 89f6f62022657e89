const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Exponential backoff with equal jitter, so that phones do not retry in step after an outage. */
function calculateRetryDelayMs(attemptCount, minDelayMs) {
  const backoffMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  const jitteredDelayMs = (backoffMs * (1 + Math.random())) / 2;
  return Math.min(Math.max(jitteredDelayMs, minDelayMs), MAX_RETRY_DELAY_MS);
}

/**
 * Runs one task, never concurrently with itself. The task resolves to null when it is done, or to `{minDelayMs}`
 * to be run again after a backoff.
 */
export function createRetryScheduler() {
  let runTask = null;
  let currentRun = null;
  let isRunRequested = false;
  let attemptCount = 0;
  let retryTimeoutId;

  async function runWhileRequested() {
    try {
      while (isRunRequested && runTask) {
        isRunRequested = false;
        clearTimeout(retryTimeoutId);
        const retry = await runTask();
        attemptCount = retry ? attemptCount + 1 : 0;
        if (retry && runTask) {
          retryTimeoutId = setTimeout(requestRun, calculateRetryDelayMs(attemptCount, retry.minDelayMs));
        }
      }
    } finally {
      currentRun = null;
    }
  }

  /** Runs the task now, or again after the run in progress. Resolves when that run has ended. */
  async function requestRun() {
    if (runTask) {
      isRunRequested = true;
      currentRun ??= runWhileRequested();
      await currentRun;
    }
  }

  return {
    requestRun,
    setTask(task) {
      runTask = task;
    },
    clearTask() {
      runTask = null;
      clearTimeout(retryTimeoutId);
    },
    hasTask: () => runTask !== null,
  };
}
