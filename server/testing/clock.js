import {setTimeout as waitForTimeout} from 'node:timers/promises';

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const POLL_INTERVAL_MS = 10;
const WAIT_TIMEOUT_MS = MINUTE_MS;

/** Freezes Date.now until the test of `testContext` ends, and returns `advanceClock(durationMs)`. */
export function freezeClock(testContext) {
  let currentTimeMs = Date.now();
  testContext.mock.method(Date, 'now', () => currentTimeMs);
  return durationMs => {
    currentTimeMs += durationMs;
  };
}

export async function waitUntil(checkCondition) {
  const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  while (!(await checkCondition())) {
    if (signal.aborted) {
      throw new Error(`condition was not met within ${WAIT_TIMEOUT_MS} ms: ${checkCondition}`);
    }
    await waitForTimeout(POLL_INTERVAL_MS);
  }
}
