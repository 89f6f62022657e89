import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 32;

/**
 * Returns a function of one argument whose calls during one event loop iteration become a single call of
 * `runBatch(arguments)`, which resolves to one result per argument. Nothing is cached. Under load this saves most
 * round trips and commits, and an idle server waits for nothing.
 */
export function batchCalls(runBatch) {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return argument => loader.load(argument);
}
