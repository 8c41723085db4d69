import { expect, test } from 'vitest';
import { batched } from './batch';

test('look-ups made together share a load, and a later one never joins a load that has begun', async () => {
  let later;
  const load = batched(async (keys: string[]) => {
    later ??= load('c');
    return keys;
  });

  expect(await Promise.all([load('a'), load('b')])).toEqual([
    ['a', 'b'],
    ['a', 'b'],
  ]);
  expect(await later).toEqual(['c']);
});

test('a failed load fails its own callers only', async () => {
  const load = batched(async ([key]: string[]) => (key === 'bad' ? Promise.reject(new Error('down')) : key));

  await expect(load('bad')).rejects.toThrow('down');
  expect(await load('good')).toBe('good');
});
