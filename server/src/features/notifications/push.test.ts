import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createTeam } from '../../../../test/api/company';
import { noticesOf } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';
import { expoPush } from '../../platform/push';

// The SDK reads its address once, when it is imported.
const expo = await vi.hoisted(async () => {
  const fake = await (await import('../../../../test/api/fake-expo')).startFakeExpo();
  process.env.EXPO_BASE_URL = fake.url;
  return fake;
});
const server = useServer({ env: { LOG_LEVEL: 'silent' } });
afterAll(expo.stop);
beforeEach(() => {
  Object.assign(expo, { delivered: [], chunkSizes: [], faults: [] });
  server.runtime.push = expoPush({});
});

const tokenOf = (name) => `ExponentPushToken[${name}]`;
const tokens = async () =>
  (await server.db.selectFrom('push_tokens').select('token').execute()).map(({ token }) => token);

/** Runs the jobs that would otherwise wait for a retry, or for their receipts. */
async function runWaitingJobs() {
  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
    server.db,
  );
  await server.jobs.drain();
}

async function phoneOwner(name = 'anna') {
  const { manager, employee } = await createTeam(server);
  await employee.put('/push-token', { token: tokenOf(name) });
  return {
    manager,
    employee,
    assign: (title = 'Call supplier') => manager.post('/tasks', { title, assigneeId: employee.id }),
  };
}

test('an assigned task is pushed with its id, title and link, within the size limit', async () => {
  const task = await (await phoneOwner()).assign('界'.repeat(200));
  await server.jobs.drain();
  expect(expo.delivered).toMatchObject([
    {
      to: tokenOf('anna'),
      data: { kind: 'task-assigned', taskId: task.id, title: expect.any(String), link: `/tasks/${task.id}` },
    },
  ]);
  expect(Buffer.byteLength(JSON.stringify(expo.delivered[0]))).toBeLessThan(4096);
});

test("several due tasks share one push, and a reminder carries its local twin's key", async () => {
  const { employee } = await phoneOwner();
  for (const title of ['A', 'B', 'C']) await employee.post('/tasks', { title });
  await server.goTo('2027-02-01 09:00');
  await server.jobs.drain();
  expect(await noticesOf(employee, 'task-due')).toHaveLength(3);
  expect(expo.delivered).toMatchObject([
    { data: { key: 'plan-reminder:2027-02-01' } },
    { title: 'A', body: 'Due today, with 2 other tasks.' },
  ]);
});

test.each([429, 500, 503, 'hang', 'MessageRateExceeded'])(
  'after %s the row is there at once, and the push comes once',
  async (fault) => {
    const { employee, assign } = await phoneOwner();
    if (fault === 'hang') server.runtime.push = expoPush({}, 100);
    expo.faults.push(fault);
    await assign();
    await server.jobs.drain();
    expect(await noticesOf(employee, 'task-assigned')).toHaveLength(1);
    await expect.poll(() => expo.faults).toEqual([]);
    server.runtime.push = expoPush({});
    await runWaitingJobs();
    expect(expo.delivered).toHaveLength(1);
  },
);

test('the push of a plan reminder expires at the plan deadline', async () => {
  await phoneOwner();
  await server.goTo('2027-02-01 09:00');
  await server.jobs.drain();
  expect(expo.delivered).toMatchObject([{ expiration: Date.parse('2027-02-01T09:30:00+01:00') / 1000 }]);
});

test('a retry after the plan deadline drops the reminder and still sends the assignment', async () => {
  const { assign } = await phoneOwner();
  expo.faults.push(500, 500);
  await server.goTo('2027-02-01 09:00');
  await assign();
  await server.jobs.drain();
  expect(expo.delivered).toEqual([]);

  server.setClock('2027-02-01 09:30');
  await runWaitingJobs();
  expect(expo.delivered).toMatchObject([{ data: { kind: 'task-assigned' } }]);
});

test('messages go in chunks of 100, and only the chunk that failed is sent again', async () => {
  const { assign } = await phoneOwner();
  await sql`insert into push_tokens select token || copy, "memberId", "sessionId" from push_tokens, generate_series(1, 129) as copy`.execute(
    server.db,
  );
  expo.faults.push(500);
  await assign();
  await server.jobs.drain();
  await runWaitingJobs();
  expect(expo.chunkSizes.sort()).toEqual([100, 30]);
  expect(new Set(expo.delivered.map(({ to }) => to)).size).toBe(130);
});

test.each([
  ['anna', 1, 1],
  ['gone', 0, 0],
  ['stale', 1, 0],
])(
  'of the token "%s", %i is left after its ticket and %i after its receipt',
  async (name, afterTicket, afterReceipt) => {
    await (await phoneOwner(name)).assign();
    await server.jobs.drain();
    expect(await tokens()).toHaveLength(afterTicket);
    await runWaitingJobs();
    expect(await tokens()).toHaveLength(afterReceipt);
  },
);

test('a token follows whoever signed in on the phone last, and goes at sign-out', async () => {
  const { manager, assign } = await phoneOwner();
  await manager.put('/push-token', { token: tokenOf('anna') });
  await assign();
  await server.jobs.drain();
  expect(expo.delivered).toEqual([]);
  await manager.post('/auth/logout');
  expect(await tokens()).toEqual([]);
});
