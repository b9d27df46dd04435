import DataLoader from 'dataloader';

const LARGEST_BATCH = 100;

/**
 * Lets the requests that arrive in one turn of the event loop share a round trip to PostgreSQL.
 * Nothing is cached, and a lone request waits for nothing.
 */
export function batched<Key, Value>(
  run: (keys: readonly Key[]) => Promise<(Value | Error)[]>,
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(run, {
    cache: false,
    maxBatchSize: LARGEST_BATCH,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
  return (key) => loader.load(key);
}
