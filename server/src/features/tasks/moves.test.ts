import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { waited } from '../../../../test/api/caller';
import { createCompany, createTeam } from '../../../../test/api/company';
import { at } from '../../../../test/api/server';
import { move, noticesOf } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

test('a title alone makes my own accepted task, due on the day that I wrote it', async () => {
  const { admin } = await createCompany(server, 'Pacific/Auckland');
  server.setClock('2027-02-03 00:10', 'Pacific/Auckland');
  expect(await admin.post('/tasks', { title: ' Order flour ', assigneeId: null }, waited(20))).toMatchObject({
    title: 'Order flour',
    assigneeId: admin.id,
    status: 'accepted',
    priority: 'normal',
    source: 'personal',
    dueDate: '2027-02-02',
    createdAt: at('2027-02-02 23:50', 'Pacific/Auckland'),
  });
  expect(await noticesOf(admin, 'task-assigned')).toEqual([]);
});

test('a quick add that is sent again after a lost reply makes one task and one notification', async () => {
  const { manager, employee } = await createTeam(server);
  const body = { id: randomUUID(), title: 'Call supplier', assigneeId: employee.id };
  const headers = { 'idempotency-key': randomUUID() };
  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => manager.post('/tasks', body, headers)));
  expect(repeats).toEqual([first, first]);
  expect((await manager.send('POST', '/tasks', body)).status).toBe(409);
  expect((await employee.get('/tasks')).items).toMatchObject([{ id: body.id, status: 'pending' }]);
  expect(await noticesOf(employee, 'task-assigned')).toMatchObject([{ refId: body.id }]);
});

test('a task goes only to an active colleague', async () => {
  const { admin, employee, colleague } = await createTeam(server);
  const stranger = (await createCompany(server)).admin;
  await admin.patch(`/members/${colleague.id}`, { active: false });
  const assign = async ({ id }) =>
    (await employee.send('POST', '/tasks', { title: 'Sweep', assigneeId: id })).status;
  expect([await assign(admin), await assign(colleague), await assign(stranger)]).toEqual([201, 409, 404]);
});

test('a tick makes every remaining move once, however many arrive together', async () => {
  const { manager, employee } = await createTeam(server);
  const task = await manager.post('/tasks', { title: 'Call supplier', assigneeId: employee.id });
  server.setClock('2027-02-01 10:00');
  const ticks = await Promise.all([1, 2, 3].map(() => move(employee, task, { to: 'done' }, waited(30))));
  expect(ticks.map((tick) => tick.status)).toEqual([200, 200, 200]);

  const { completedAt, events } = await manager.get(`/tasks/${task.id}`);
  expect(completedAt).toBe(at('2027-02-01 09:30'));
  expect(events).toMatchObject([
    { fromStatus: null, toStatus: 'pending', actorId: manager.id },
    { fromStatus: 'pending', toStatus: 'accepted', actorId: employee.id },
    { fromStatus: 'accepted', toStatus: 'in_progress' },
    { fromStatus: 'in_progress', toStatus: 'done', at: completedAt },
  ]);
});

test('only the assignee moves a task on, and only its creator cancels it', async () => {
  const { admin, manager, employee } = await createTeam(server);
  const task = await manager.post('/tasks', { title: 'Call supplier', assigneeId: employee.id });
  const statusOf = async (member, to) => (await move(member, task, { to })).status;
  expect(await statusOf(manager, 'accepted')).toBe(403);
  expect(await statusOf(admin, 'done')).toBe(403);
  expect(await statusOf(employee, 'cancelled')).toBe(403);
  expect(await statusOf(admin, 'cancelled')).toBe(403);
  expect(await statusOf((await createCompany(server)).admin, 'done')).toBe(404);
  expect(await statusOf(employee, 'in_progress')).toBe(409);
  expect(await statusOf(manager, 'cancelled')).toBe(200);
  expect(await noticesOf(employee, 'task-changed')).toMatchObject([{ title: 'Cancelled: Call supplier' }]);
});

test('declining needs a reason, and tells the creator', async () => {
  const { manager, employee } = await createTeam(server);
  const task = await manager.post('/tasks', { title: 'Call supplier', assigneeId: employee.id });
  const blank = await move(employee, task, { to: 'declined', reason: '   ' });
  expect(blank.body).toMatchObject({ status: 400, errors: { reason: 'Give a reason for declining it.' } });

  const { body } = await move(employee, task, { to: 'declined', reason: 'On the ovens all day' });
  expect(body).toMatchObject({ status: 'declined', declineReason: 'On the ovens all day' });
  expect(await noticesOf(manager, 'task-declined')).toMatchObject([
    { refId: task.id, body: 'Anna Baker: On the ovens all day' },
  ]);
});

test('a deleted task is hidden, and a completion that reaches it is told why it is refused', async () => {
  const { manager, employee } = await createTeam(server);
  const task = await manager.post('/tasks', { title: 'Call supplier', assigneeId: employee.id });
  expect((await employee.send('DELETE', `/tasks/${task.id}`)).status).toBe(403);
  await manager.delete(`/tasks/${task.id}`);
  expect((await manager.send('GET', `/tasks/${task.id}`)).status).toBe(404);
  expect((await manager.get('/tasks')).items).toEqual([]);
  expect((await move(employee, task, { to: 'done' }, waited(5))).body).toMatchObject({
    status: 409,
    code: 'task_cancelled',
  });
});

test("admins take over a deactivated creator's rights", async () => {
  const { admin, manager, employee, colleague } = await createTeam(server);
  const task = await colleague.post('/tasks', { title: 'Call supplier', assigneeId: employee.id });
  await admin.patch(`/members/${colleague.id}`, { active: false });
  await move(employee, task, { to: 'declined', reason: 'Carl has left' });
  expect(await noticesOf(admin, 'task-declined')).toHaveLength(1);
  expect((await manager.send('PATCH', `/tasks/${task.id}`, { title: 'Mine' })).status).toBe(403);
  expect(await admin.patch(`/tasks/${task.id}`, { assigneeId: manager.id })).toMatchObject({
    status: 'pending',
  });
  expect((await admin.send('DELETE', `/tasks/${task.id}`)).status).toBe(204);
});
