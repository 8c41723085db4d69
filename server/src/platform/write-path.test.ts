import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { waited } from '../../../test/api/caller';
import { clock, createOffice, createTeam, newPhoto } from '../../../test/api/company';
import { at } from '../../../test/api/server';
import { useServer } from '../../../test/api/use-server';

const server = useServer({ env: { SESSION_IDLE_DAYS: '90' } });
const newKey = () => ({ 'idempotency-key': randomUUID() });
const count = async (table) => (await server.db.selectFrom(table).selectAll().execute()).length;

test('repeats of a write, even at once, all get the first answer and have one effect', async () => {
  const { manager, employee } = await createTeam(server);
  const key = newKey();
  const send = () => manager.send('POST', '/tasks', { title: 'Call supplier', assigneeId: employee.id }, key);
  const answers = [...(await Promise.all([send(), send(), send()])), await send()];
  for (const answer of answers) expect(answer).toMatchObject({ status: 201, body: answers[0].body });
  expect(await count('tasks')).toBe(1);
  expect((await employee.get('/notifications')).items).toHaveLength(1);
});

test("a key is its member's own, and does not serve for another body", async () => {
  const { manager, employee } = await createTeam(server);
  const key = newKey();
  await manager.post('/tasks', { title: 'One' }, key);
  expect((await manager.send('POST', '/tasks', { title: 'Two' }, key)).status).toBe(422);
  expect(await employee.post('/tasks', { title: 'One' }, key)).toMatchObject({ creatorId: employee.id });
});

test('a refused write leaves no receipt, so it can succeed later', async () => {
  const { employee } = await createTeam(server);
  const [id, key] = [randomUUID(), newKey()];
  expect((await employee.send('POST', `/tasks/${id}/moves`, { to: 'done' }, key)).status).toBe(404);
  await employee.post('/tasks', { id, title: 'Sweep' });
  expect(await employee.post(`/tasks/${id}/moves`, { to: 'done' }, key)).toMatchObject({ status: 'done' });
});

test.each([
  [20, '2027-02-01 06:40'],
  [-20, '2027-02-01 07:00'],
])('a write that waited %i minutes by the device was made at %s', async (minutes, moment) => {
  const { employee } = await createTeam(server);
  expect((await employee.post('/tasks', { title: 'Sweep' }, waited(minutes))).createdAt).toBe(at(moment));
});

test('the token is checked before the input', async () => {
  expect((await server.nobody.send('POST', '/tasks', { title: '' })).status).toBe(401);
});

test('old receipts, sessions and notifications are cleared out, and recent ones stay', async () => {
  const { manager, employee } = await createTeam(server);
  await manager.post('/tasks', { title: 'Call supplier', assigneeId: employee.id }, newKey());
  const assigned = () =>
    server.db.selectFrom('notifications').select('id').where('kind', '=', 'task-assigned').execute();
  await server.goTo('2027-02-03 07:00');
  expect([await count('receipts'), await count('sessions'), (await assigned()).length]).toEqual([1, 4, 1]);
  await server.goTo('2028-02-03 07:00');
  expect([await count('receipts'), await count('sessions'), (await assigned()).length]).toEqual([0, 0, 0]);
});

test('a repeated check-in stores no second photo, and its key does not serve for another photo', async () => {
  const { employee } = await createOffice(server);
  const key = { 'idempotency-key': crypto.randomUUID() };
  const large = async () => ({
    photo: Buffer.concat([Buffer.from(await newPhoto(), 'base64')], 20_000).toString('base64'),
  });
  const first = await large();

  expect(await clock(employee, 'in', first, key)).toEqual(await clock(employee, 'in', first, key));
  await expect(clock(employee, 'in', await large(), key)).rejects.toThrow('key_reused');
  expect(await readdir(`${server.runtime.settings.DATA_DIR}/checkins/${employee.company.id}`)).toHaveLength(
    1,
  );
});
