import {createRetryScheduler} from './createRetryScheduler';

beforeEach(() => {
  jest.useFakeTimers({now: 0});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function createScheduler(task) {
  const scheduler = createRetryScheduler();
  scheduler.setTask(task);
  return scheduler;
}

/** Returns the first `count` delays, in seconds, of a task that always fails. */
async function listRetryDelays({count, randomValue, minDelayMs = 0}) {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const runTimesMs = [];
  const scheduler = createScheduler(async () => {
    runTimesMs.push(Date.now());
    return runTimesMs.length > count ? null : {minDelayMs};
  });
  await scheduler.requestRun();
  await jest.runAllTimersAsync();
  return runTimesMs.slice(1).map((timeMs, index) => (timeMs - runTimesMs[index]) / 1000);
}

it('the delay doubles up to five minutes', async () => {
  expect(await listRetryDelays({count: 10, randomValue: 1})).toEqual([
    2, 4, 8, 16, 32, 64, 128, 256, 300, 300,
  ]);
});

it('jitter shortens a delay by at most half', async () => {
  expect(await listRetryDelays({count: 3, randomValue: 0})).toEqual([1, 2, 4]);
});

it('minDelayMs lengthens a delay', async () => {
  expect(await listRetryDelays({count: 1, randomValue: 1, minDelayMs: 60000})).toEqual([60]);
});

it('requests made during a run cause exactly one more run', async () => {
  const task = jest.fn(async () => null);
  const scheduler = createScheduler(task);

  await Promise.all([scheduler.requestRun(), scheduler.requestRun(), scheduler.requestRun()]);

  expect(task).toHaveBeenCalledTimes(2);
});

it('clearTask cancels the retry', async () => {
  const scheduler = createScheduler(async () => ({minDelayMs: 0}));
  await scheduler.requestRun();

  scheduler.clearTask();

  expect(jest.getTimerCount()).toBe(0);
});
