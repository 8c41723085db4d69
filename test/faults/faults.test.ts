import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runSql } from '../../dev/server/database';
import { callerOf } from '../api/caller';
import { createOffice, metresAway, newPhoto, PASSWORD } from '../api/company';
import { blockTable, cableTo } from './database-faults';
import { DEV_SERVER, newInstall, startProcess } from './processes';

async function start(env, moment = '2027-02-01 07:00') {
  const server = await startProcess(DEV_SERVER, { SESSION_IDLE_DAYS: '3650', ...env });
  await server.goTo(moment);
  return server;
}

const assignment = (title, assignee) => [
  'POST',
  '/tasks',
  { title, assigneeId: assignee.id },
  { 'idempotency-key': randomUUID() },
];
const titlesOf = async (member) => (await member.get('/today')).tasks.map(({ title }) => title).sort();

/** Queues the job that the queue's own timetable adds each minute, and waits for a worker to finish it. */
async function runQueuedTick(url) {
  const [{ id }] = await runSql(url, "select id from graphile_worker.add_job('tick')");
  await expect.poll(() => runSql(url, `select from graphile_worker.jobs where id = ${id}`)).toEqual([]);
}

test('killed in mid-write: what was acknowledged stays, and the rest takes effect once when sent again', async () => {
  const env = await newInstall();
  const first = await start(env);
  const { manager, employee } = await createOffice(first);
  const writes = ['A', 'B', 'C'].map((title) => assignment(title, employee));
  expect((await manager.send(...writes[0])).status).toBe(201);

  const block = await blockTable(env.DATABASE_URL, 'receipts');
  const cutOff = Promise.allSettled(writes.slice(1).map((write) => manager.send(...write)));
  await block.reached();
  await first.end('SIGKILL');
  await block.release();
  expect((await cutOff).map(({ status }) => status)).toEqual(['rejected', 'rejected']);

  const second = await start(env);
  expect(await titlesOf(second.as(employee))).toEqual(['A']);
  for (const write of writes) expect((await second.as(manager).send(...write)).status).toBe(201);
  expect(await titlesOf(second.as(employee))).toEqual(['A', 'B', 'C']);
});

test('killed in mid-job: the next tick judges the day once, and the mail that was cut off is sent', async () => {
  const silentSmtp = createServer((socket) => socket.on('error', () => undefined)).listen(0, '127.0.0.1');
  onTestFinished(() => void silentSmtp.close());
  await once(silentSmtp, 'listening');
  const env = await newInstall();
  const first = await start({
    ...env,
    SMTP_URL: `smtp://127.0.0.1:${silentSmtp.address().port}`,
    MAIL_FROM: 'work@example.com',
  });
  const { employee } = await createOffice(first);

  await Promise.all([
    once(silentSmtp, 'connection'),
    employee.post('/auth/reset-code', { email: employee.email }),
  ]);
  const block = await blockTable(env.DATABASE_URL, 'discipline_records');
  const tick = first.goTo('2027-02-01 20:00').catch(() => 'cut off');
  await block.reached();
  await first.end('SIGKILL');
  await block.release();
  expect(await tick).toBe('cut off');

  // The queue keeps real time, so its lock is aged rather than waited for.
  await runSql(
    env.DATABASE_URL,
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '6 minutes'",
  );
  const second = await start(env, '2027-02-01 07:06');
  await expect.poll(second.output).toContain(`Mail to ${employee.email}`);
  await second.goTo('2027-02-01 20:01');
  await runQueuedTick(env.DATABASE_URL);
  const records = (await second.as(employee).get('/discipline-records')).items;
  expect(records.map(({ kind }) => kind).sort()).toEqual(['missing_plan', 'missing_report']);
});

test('the database is cut off and comes back: 503 meanwhile, then writes, hints and jobs work again', async () => {
  const env = await newInstall();
  const cable = await cableTo(env.DATABASE_URL);
  const server = await start({ ...env, DATABASE_URL: cable.url });
  const { manager, employee } = await createOffice(server);
  const write = assignment('Call supplier', employee);
  const before = await employee.listen();

  const block = await blockTable(env.DATABASE_URL, 'receipts');
  const cutOff = manager.send(...write);
  await block.reached();
  cable.cut();
  await block.release();
  expect((await cutOff).body).toMatchObject({ status: 503, code: 'unavailable' });
  expect((await manager.send(...write)).status).toBe(503);
  expect((await manager.send('GET', '/health')).status).toBe(503);

  cable.mend();
  await before.closed;
  const after = await employee.listen();
  expect((await manager.send(...write)).status).toBe(201);
  expect(await titlesOf(employee)).toEqual(['Call supplier']);
  await expect.poll(() => after.hints.map(({ topic }) => topic)).toContain('tasks');
  await runQueuedTick(env.DATABASE_URL);
});

test('the database goes silent in mid-write: both ends give up, and the write takes effect once when sent again', async () => {
  const env = await newInstall();
  const cable = await cableTo(env.DATABASE_URL);
  const server = await start({
    ...env,
    DATABASE_URL: cable.url,
    DATABASE_TIMEOUT_S: '4',
    DATABASE_POOL_SIZE: '2',
  });
  const { manager, employee } = await createOffice(server);
  const write = assignment('Call supplier', employee);

  const block = await blockTable(env.DATABASE_URL, 'receipts');
  const unanswered = manager.send(...write);
  await block.reached();
  cable.silence();
  await block.release();
  expect((await unanswered).body).toMatchObject({ status: 503, code: 'unavailable' });

  await expect.poll(async () => (await manager.send(...write)).status).toBe(201);
  expect(await titlesOf(employee)).toEqual(['Call supplier']);
});

test('the photo folder cannot be written: no check-in is stored until its photo is', async () => {
  const env = await newInstall();
  const { manager, employee } = await createOffice(await start(env));
  const body = { type: 'in', ...metresAway(40), accuracyM: 20, mockLocation: false, photo: await newPhoto() };
  const clockIn = ['POST', '/check-ins', body, { 'idempotency-key': randomUUID() }];

  // A file in the folder's place stops even root, whom permissions do not.
  await writeFile(join(env.DATA_DIR, 'checkins'), '');
  expect((await employee.send(...clockIn)).status).toBe(503);
  expect((await employee.get('/check-ins')).items).toEqual([]);

  await rm(join(env.DATA_DIR, 'checkins'));
  const { body: checkIn } = await employee.send(...clockIn);
  expect((await employee.get('/check-ins')).items).toHaveLength(1);
  expect((await manager.send('GET', `/check-ins/${checkIn.id}/photo`)).status).toBe(200);
});

test('two processes on one database share live hints, jobs and sign-in limits', async () => {
  const env = await newInstall('template0');
  const [web, worker] = await Promise.all([start({ ...env, RUN_JOBS: 'false' }), start(env)]);
  const { manager, employee } = await createOffice(web);

  const live = await worker.as(employee).listen();
  const { body: task } = await manager.send(...assignment('Call supplier', employee));
  await expect.poll(() => live.hints).toContainEqual({ topic: 'tasks', id: task.id });

  await manager.post('/auth/reset-code', { email: manager.email });
  await expect.poll(worker.output).toContain(`Mail to ${manager.email}`);

  const signIn = (server, password) =>
    callerOf(server.url).send('POST', '/auth/login', { email: employee.email, password });
  for (let round = 0; round < 6; round++)
    for (const server of [web, worker]) await signIn(server, 'not the password');
  expect((await signIn(worker, PASSWORD)).status).toBe(429);

  await employee.post('/auth/logout');
  expect(await live.closed).toBe(4401);
});
