import { contract } from '@tam/core/contract';
import { actionTime } from '@tam/core/contract/action-time';
import { expect, test } from 'vitest';
import { TIMEOUT_MS } from '../../app/src/sync/api';
import { unsentSince } from '../../app/src/sync/outbox-entries';
import { memoryStorage } from './memory-storage';
import { fetch, offline, open, pass, reply, sent, slowly, useScriptedNetwork } from './scripted';

// How the outbox meets each kind of reply.

useScriptedNetwork();

const { getToday } = contract;
const hang = (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));

test.each([
  ['no network', offline],
  ['no answer in 10 s', hang],
  ['429', reply(429)],
  ['503', reply(503)],
  ["a captive portal's page", async () => new Response('<h1>Welcome</h1>')],
  ["a proxy's 404", async () => new Response('Not found', { status: 404 })],
])('after %s, again and again, writes go in order with their first keys', async (_, fault) => {
  for (let times = 0; times < 5; times++) fetch.mockImplementationOnce(fault);
  const { add, outbox, states } = open();
  const outcome = outbox.outcome(add('first'));
  add('second');
  await pass(120_000);
  expect(await outcome).toEqual({ state: 'saved' });
  expect(sent()).toEqual([...Array(6).fill('first'), 'second']);
  expect(new Set(fetch.mock.calls.map(([, { headers }]) => headers['idempotency-key'])).size).toBe(2);
  expect(states()).toEqual(['confirmed', 'confirmed']);
});

test.each([
  [409, 1],
  [413, 1],
  [500, 3],
])('a write that meets %i is set aside after %i tries, and the next goes on', async (status, tries) => {
  for (let times = 0; times < tries; times++) fetch.mockImplementationOnce(reply(status));
  const { add, outbox, entries, states, onRefused } = open();
  const key = add('first');
  add('second');
  await pass(120_000);
  expect(entries.list.getState()).toMatchObject([
    { state: 'refused', refusal: 'Because.', input: { title: 'first' } },
    { state: 'confirmed' },
  ]);
  expect(onRefused).toHaveBeenCalledOnce();
  outbox.retry(key);
  await outbox.flush();
  expect(states()).toEqual(['confirmed', 'confirmed']);
});

test('a retried write goes back to its place, ahead of those that build on it', async () => {
  fetch.mockImplementationOnce(reply(409)).mockImplementation(offline);
  const { add, outbox } = open();
  const key = add('first');
  add('second');
  await pass();
  outbox.retry(key);
  await pass();
  fetch.mockClear().mockImplementation(reply(200, {}));
  await outbox.flush();
  expect(sent()).toEqual(['first', 'second']);
});

test('after a 401 the work waits for its own author, and nobody else sees it', async () => {
  fetch.mockImplementationOnce(reply(401));
  const anna = open();
  anna.add('mine');
  await pass();
  expect(anna.onSignedOut).toHaveBeenCalled();
  anna.close();
  expect(open(anna.storage, 'carl').states()).toEqual([]);
  const again = open(anna.storage);
  await again.outbox.flush();
  expect(again.states()).toEqual(['confirmed']);
});

test('a tick can be undone for 4 seconds, and a later write sends it at once', async () => {
  const { outbox, add, tick } = open();
  const undone = tick('a');
  await pass(3999);
  expect(outbox.discard(undone)).toBe(true);
  const kept = tick('b');
  await pass(4000);
  expect(outbox.discard(kept)).toBe(false);
  tick('c');
  add('later');
  await pass();
  expect(sent()).toEqual(['/tasks/b/moves', '/tasks/c/moves', 'later']);
});

test('a slow upload shows as saved after 10 s, keeps going, and holds nothing up', async () => {
  fetch.mockImplementationOnce(reply(200, {})).mockImplementationOnce(slowly(40_000, reply(201, {})));
  const { outbox, add, clockIn, states, storage } = open();
  const outcome = outbox.outcome(await clockIn());
  await pass();
  add('meanwhile');
  await pass(10_000);
  expect([await outcome, states()]).toEqual([{ state: 'saved' }, ['waiting', 'confirmed']]);
  await pass(30_000);
  expect(sent()).toEqual(['/auth/server', '/check-ins', 'meanwhile']);
  expect([states(), storage.photos.size]).toEqual([['confirmed', 'confirmed'], 0]);
});

test('a check-in keeps its time when the network delays every request for 3 minutes', async () => {
  const capturedAtMs = Date.now();
  const connectionRestored = new Promise((resolve) => setTimeout(resolve, 180_000));
  let recordedAt;
  fetch.mockImplementation(async (url, request) => {
    await Promise.race([connectionRestored, hang(url, request)]);
    if (url.endsWith('/check-ins'))
      recordedAt = actionTime(new Date().toISOString(), request.headers).actedAt;
    return reply(200, {})();
  });

  await open().clockIn();
  await pass(240_000);

  expect(Date.parse(recordedAt) - capturedAtMs).toBeLessThanOrEqual(TIMEOUT_MS);
});

test('a confirmed write is replayed until an answer fetched after it is stored', async () => {
  const { add, outbox, cache, entries, states } = open();
  const read = () =>
    cache.queries.fetchQuery({
      queryKey: [getToday.name, {}],
      queryFn: () => cache.fetch(getToday, {}),
      staleTime: 0,
    });
  const before = await read();
  add('new');
  await outbox.flush();
  await pass(1000);
  expect(unsentSince(entries.list.getState(), before.asOf)).toHaveLength(1);
  await read();
  expect(states()).toEqual([]);
});

test('an outbox in the first stored format opens and is sent', async () => {
  const storage = memoryStorage();
  storage.values.set(
    'v1 http://127.0.0.1 anna outbox k',
    '{"key":"k","order":1,"route":"createTask","input":{"title":"old"},"label":"old","deviceAt":"2027-01-07T08:00:00.000Z","at":"2027-01-07T08:00:00.000Z","state":"waiting"}',
  );
  await open(storage).outbox.flush();
  expect(fetch.mock.calls).toMatchObject([
    [
      'http://127.0.0.1/tasks',
      { body: '{"title":"old"}', headers: { 'x-acted-at': '2027-01-07T08:00:00.000Z' } },
    ],
  ]);
});
