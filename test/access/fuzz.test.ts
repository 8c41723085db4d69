import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { LIVE_PATH } from '@tam/core/contract/live';
import { problemDocument } from '@tam/core/contract/problem';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import WebSocket from 'ws';
import { waited } from '../api/caller';
import type { Expectation } from './expectations';
import { fieldsOf, ROUTES, valueAt, withValue, type Input } from './fields';
import { anyValueFor, valuesFor, WRONG_TYPES } from './values';
import { useWorld, withFreshId, type Extras } from './world';

const seed = Number(process.env.FUZZ_SEED ?? 1);
const rounds = Number(process.env.FUZZ_ROUNDS ?? 4);

const world = useWorld();
const isWrite = ({ route }: Expectation) => route.method !== 'GET';
const firstRows = () => ROUTES.flatMap((route) => world.rows.find((row) => row.route === route) ?? []);

async function expectAnswer({ route, actor }: Expectation, input: Input, extras?: Extras) {
  const answer = await world.call(actor, route, input, extras);
  const isSound =
    answer.statusCode < 400 || (answer.statusCode < 500 && problemDocument.safeParse(answer.json()).success);
  const sent = JSON.stringify([input, extras], (_, value) => value?.slice?.(0, 40) ?? value);
  expect.soft(isSound, `${route.name} answered ${answer.statusCode} to ${sent}`).toBe(true);
  return answer;
}

/** Tries one change to a valid request, and leaves no trace of it. */
async function attempt(row: Expectation, change: (valid: Input) => Input, extras?: Extras) {
  const answer = await expectAnswer(row, change(withFreshId(row.route, row.input)), extras);
  // A refusal is rolled back, but for the count of failed sign-ins.
  if (isWrite(row) && (answer.statusCode < 400 || row.route.role === 'public')) await world.restore();
}

test.for(['extreme', 'bad'] as const)('no %s value in any field gets a 500', async (kind) => {
  for (const first of firstRows()) {
    for (const field of fieldsOf(first.route)) {
      const row =
        world.rows.find(({ route, input }) => route === first.route && valueAt(input, field.path)) ?? first;
      const values = valuesFor(field, valueAt(row.input, field.path))[kind];
      for (const value of kind === 'bad' ? [...values, ...WRONG_TYPES] : values) {
        await attempt(row, (valid) => withValue(valid, field.path, value));
      }
    }
  }
});

const BODIES = [
  '',
  '{}',
  'null',
  '[]',
  '"text"',
  '{',
  '{"__proto__":{}}',
  '{"id":1e999}',
  '['.repeat(50_000),
  Buffer.from([0xff, 0]),
];

test('no malformed body gets a 500', async () => {
  for (const row of firstRows().filter(({ route }) => route.body)) {
    for (const payload of BODIES) await attempt(row, (valid) => valid, { payload });
  }
});

const [FIRST, LAST] = ['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'];
const HEADERS = [
  ...['text/plain', 'application/xml', 'multipart/form-data', ';', ''].map((type) => ({
    'content-type': type,
  })),
  ...['Bearer', 'Bearer a.b.c', 'Bearer ÿ', 'Basic YTpi'].map((authorization) => ({ authorization })),
  ...['', 'key'].map((key) => ({ 'idempotency-key': key })),
  ...[FIRST, LAST, '2027-02-30T00:00:00Z', ''].flatMap((acted) =>
    [FIRST, LAST].map((sent) => ({ 'x-acted-at': acted, 'x-sent-at': sent })),
  ),
  { 'x-acted-at': FIRST },
  { 'content-length': '1' },
  { 'content-encoding': 'gzip', 'x-forwarded-for': 'nowhere', accept: '/' },
];

test('no header gets a 500', async () => {
  const writes = firstRows().filter(isWrite);
  for (const row of fc.sample(fc.constantFrom(...writes), { seed, numRuns: 3 * rounds })) {
    for (const headers of HEADERS) await attempt(row, (valid) => valid, { headers });
  }
  // These two get through: a write made yesterday, and one made long before the company existed.
  for (const row of writes) {
    for (const days of [1, 366]) {
      const headers = { ...waited(days * 24 * 60), 'idempotency-key': randomUUID() };
      await attempt(row, (valid) => valid, { headers });
    }
  }
});

test('a socket that greets with nonsense is closed, and the server carries on', async () => {
  for (const greeting of [...BODIES, '{"token":7}', '{"token":"\\u0000"}']) {
    const socket = new WebSocket(world.server.url.replace('http', 'ws') + LIVE_PATH);
    await once(socket, 'open');
    socket.send(greeting);
    await once(socket, 'close');
  }
  expect((await world.server.nobody.send('GET', '/health')).status).toBe(200);
});

/** A row's request with up to four of its fields changed. */
function variantsOf(row: Expectation) {
  const ids = Object.values(world.ours)
    .map((thing) => thing.id ?? thing)
    .filter((id) => id.length === 36);
  const changes = fieldsOf(row.route).map((field) =>
    anyValueFor(field, valueAt(row.input, field.path), ids).map((value) => ({ ...field, value })),
  );
  const some = changes.length > 0 ? fc.array(fc.oneof(...changes), { maxLength: 4 }) : fc.constant([]);
  return some.map((chosen) => ({
    row,
    input: chosen.reduce(
      (input, { path, value }) => withValue(input, path, value),
      withFreshId(row.route, row.input),
    ),
  }));
}

test('whatever a run of odd writes leaves behind, the clock still ticks and every read still answers', async () => {
  const variants = (rows: Expectation[]) => fc.oneof(...rows.map(variantsOf));
  // The writes with no topic are those that sign in and out.
  const writes = variants(world.rows.filter((row) => isWrite(row) && row.route.topics.length > 0));
  const reads = world.rows.filter((row) => !isWrite(row));
  const oddReads = variants(reads);

  for (let round = 0; round < rounds; round++) {
    const draw = { seed: seed + round, numRuns: 60, unbiased: true };
    for (const { row, input } of fc.sample(writes, draw)) await expectAnswer(row, input);
    for (const { row, input } of fc.sample(oddReads, draw)) await expectAnswer(row, input);
    await world.server.goTo('2027-02-09 09:00');
    for (const row of reads) await expectAnswer(row, row.input);
    await world.restore();
  }
}, 0);
