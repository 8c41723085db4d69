import DataLoader from 'dataloader';
import type { Db } from './connect';

/**
 * Returns a function that loads one key. Concurrent calls on the same `db` share one call of `loadBatch`,
 * which must return one value per key, in key order. Nothing is cached, so a result is never stale.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: (db: Db, keys: readonly Key[]) => Promise<Value[]>,
  options: Pick<DataLoader.Options<Key, Value>, 'maxBatchSize' | 'batchScheduleFn'>,
): (db: Db, key: Key) => Promise<Value> {
  const loaders = new WeakMap<Db, DataLoader<Key, Value>>();
  return (db, key) => {
    let loader = loaders.get(db);
    if (!loader) {
      loader = new DataLoader((keys) => loadBatch(db, keys), { ...options, cache: false });
      loaders.set(db, loader);
    }
    return loader.load(key);
  };
}
