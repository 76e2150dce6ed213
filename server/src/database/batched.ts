import DataLoader from 'dataloader';

/** Lets requests that arrive together share one query. Nothing is remembered between batches. */
export function batched<Input, Output>(
  runBatch: (inputs: readonly Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: 500,
    batchScheduleFn: setImmediate,
  });
  return (input) => loader.load(input);
}
