import { expect, test, vi } from 'vitest';
import { createBatchLoader } from './batch';

const firstDb = { name: 'first' };
const secondDb = { name: 'second' };

function createLoaderWithSpy() {
  const loadBatch = vi.fn(async (db, keys) => keys.map((key) => `${db.name}:${key}`));
  return { loadBatch, loadKey: createBatchLoader(loadBatch, {}) };
}

test('concurrent calls share one batch', async () => {
  const { loadBatch, loadKey } = createLoaderWithSpy();
  await Promise.all([loadKey(firstDb, 'a'), loadKey(firstDb, 'b')]);
  expect(loadBatch.mock.calls).toEqual([[firstDb, ['a', 'b']]]);
});

test('each call reads from its own db', async () => {
  const { loadKey } = createLoaderWithSpy();
  expect(await Promise.all([loadKey(firstDb, 'a'), loadKey(secondDb, 'a')])).toEqual(['first:a', 'second:a']);
});

test('a repeated key is loaded again', async () => {
  const { loadBatch, loadKey } = createLoaderWithSpy();
  await loadKey(firstDb, 'a');
  await loadKey(firstDb, 'a');
  expect(loadBatch).toHaveBeenCalledTimes(2);
});
