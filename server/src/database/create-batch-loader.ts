import DataLoader from 'dataloader';

/** Bounds the duration of one statement, and the number of rows that it locks. */
export const MAX_BATCH_SIZE = 64;

/**
 * Passes the inputs of one event-loop iteration to one call of `runBatch`, which returns their
 * results in the same order. A single input waits for no other, and no result is cached.
 */
export function createBatchLoader<Input, Result>(runBatch: DataLoader.BatchLoadFn<Input, Result>) {
  return new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
}
