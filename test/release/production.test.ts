import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runSql } from '../../dev/server/database';
import { clock, createOffice, metresAway, PASSWORD } from '../api/company';
import { blockTable } from '../faults/database-faults';
import { BUILT_SERVER, newInstall, runNode, startProcess } from '../faults/processes';

// These run what `npm run build` made.

test('with no settings, the server names all that is missing and stops', async () => {
  const run = runNode(BUILT_SERVER, {});
  expect(await run.ended).toBe(1);
  expect(run.output.trim().split('\n')).toEqual([
    expect.stringMatching(/^DATABASE_URL is missing/),
    expect.stringMatching(/^SESSION_SECRET is missing/),
  ]);
});

test('one port serves the API and the compressed app, with security headers and no dev route', async () => {
  const { url } = await startProcess(BUILT_SERVER, await newInstall('template0'));
  expect((await fetch(url)).url).toBe(`${url}/app/`);
  expect((await fetch(`${url}/health`)).status).toBe(200);
  expect((await fetch(`${url}/dev/clock`, { method: 'POST' })).status).toBe(404);

  const page = await fetch(`${url}/app/leave/new`);
  expect(page.status).toBe(200);
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(page.headers.get('x-content-type-options')).toBe('nosniff');
  const script = await fetch(url + /<script [^>]*src="(.+?)"/.exec(await page.text())[1]);
  expect(script.headers.get('content-encoding')).toBe('gzip');
  expect(script.headers.get('cache-control')).toContain('immutable');
});

test('it finishes the write in hand when told to stop, and its JSON log holds nothing private', async () => {
  const env = await newInstall();
  const server = await startProcess(BUILT_SERVER, { ...env, LOG_LEVEL: 'debug' });
  const { employee } = await createOffice(server);
  await runSql(
    env.DATABASE_URL,
    'alter table check_ins add check (lat = 0); alter table leave_requests add check (days = 0)',
  );
  await expect(clock(employee, 'in')).rejects.toThrow('500');
  const year = new Date().getFullYear() + 1;
  const leave = { type: 'sick', start: `${year}-01-10`, end: `${year}-01-16`, reason: 'Knee surgery' };
  expect((await employee.send('POST', '/leave-requests', leave)).status).toBe(500);

  const block = await blockTable(env.DATABASE_URL, 'tasks');
  const inHand = employee.send('POST', '/tasks', { title: 'Sweep' });
  await block.reached();
  const ended = server.end('SIGTERM');
  await expect.poll(server.output).toContain('Shutting down');
  await block.release();
  expect((await inHand).status).toBe(201);
  expect(await ended).toBe(0);

  const lines = server
    .output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines.filter(({ msg }) => msg === 'Request failed')).toHaveLength(2);
  for (const secret of [employee.token, PASSWORD, String(metresAway(40).lat).slice(0, 7), leave.reason]) {
    expect(server.output()).not.toContain(secret);
  }
});

test('a backup restores into an empty database with every row and photo, and into no other', async () => {
  const [old, fresh] = [await newInstall(), await newInstall('template0')];
  const server = await startProcess(BUILT_SERVER, { ...old, RUN_JOBS: 'false' });
  const { manager, employee } = await createOffice(server);
  await manager.post('/tasks', { title: 'Gọi nhà cung cấp', assigneeId: employee.id });
  const photo = `/check-ins/${(await clock(employee, 'in')).id}/photo`;

  const folder = join(old.DATA_DIR, 'backup');
  expect(await runNode(['server/dist/backup.js', folder], old).ended).toBe(0);
  expect(await runNode(['server/dist/restore.js', folder], fresh).ended).toBe(0);

  const everyRow = `select tablename, query_to_xml(format('select * from %I as t order by t::text', tablename), true, false, '')
    from pg_tables where schemaname = 'public' order by 1`;
  expect(await runSql(fresh.DATABASE_URL, everyRow)).toEqual(await runSql(old.DATABASE_URL, everyRow));
  const restored = await startProcess(BUILT_SERVER, fresh);
  expect(await restored.as(manager).get(photo)).toEqual(await manager.get(photo));

  const again = runNode(['server/dist/restore.js', folder], fresh);
  expect(await again.ended).toBe(1);
  expect(again.output).toContain('is not empty');
});
