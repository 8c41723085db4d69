import { expect, test } from 'vitest';
import { createCompany, createTeam } from '../../../../test/api/company';
import { move } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';
import { transact } from '../../platform/transaction';
import { insertTasks } from '../tasks/create';

const server = useServer();
const titlesOf = (tasks) => tasks.map((task) => task.title);

test('Today lists what is due, overdue or completed today, by priority, date and arrival', async () => {
  const { manager, employee } = await createTeam(server);
  const give = (title, more?) => manager.post('/tasks', { title, assigneeId: employee.id, ...more });
  await move(employee, await give('Done yesterday'), { to: 'done' });
  await give('Overdue');
  server.setClock('2027-02-02 00:00');
  await give('Low', { priority: 'low' });
  await give('First');
  await give('Second');
  await give('Urgent', { priority: 'urgent' });
  await give('Tomorrow', { dueDate: '2027-02-03' });
  await give('Next month', { dueDate: '2027-03-03' });
  await move(employee, await give('Done early', { dueDate: '2027-02-20' }), { to: 'done' });
  await move(employee, await give('Declined'), { to: 'declined', reason: 'No time' });
  await move(manager, await give('Cancelled'), { to: 'cancelled' });

  const { date, tasks, upcoming } = await employee.get('/today');
  expect(date).toBe('2027-02-02');
  expect(titlesOf(tasks)).toEqual(['Urgent', 'Overdue', 'First', 'Second', 'Done early', 'Low']);
  expect(titlesOf(upcoming)).toEqual(['Tomorrow']);
  expect(await employee.get(`/tasks/${tasks[4].id}`)).toMatchObject(tasks[4]);
  expect((await manager.get('/today')).tasks).toEqual([]);
});

test('of more than 500 tasks, Today keeps the 500 that come first', async () => {
  const { admin } = await createCompany(server);
  const drafts = Array.from({ length: 510 }, (_, index) => ({
    title: `Task ${index}`,
    dueDate: '2027-02-01',
  }));
  await transact(server.runtime, { companyId: admin.company.id }, (tx) => insertTasks(tx, admin, drafts));
  await admin.post('/tasks', { title: 'Urgent', priority: 'urgent' });
  expect(titlesOf((await admin.get('/today')).tasks)).toEqual(['Urgent', ...titlesOf(drafts.slice(0, 499))]);
});

test('concurrent requests from several companies each return the tasks of their own member', async () => {
  const teams = [await createTeam(server), await createTeam(server)];
  const members = teams.flatMap(({ admin, manager, employee }) => [admin, manager, employee]);
  for (const member of members) await member.post('/tasks', { title: member.id });

  const responses = await Promise.all(members.map((member) => member.get('/today')));

  expect(responses.map(({ tasks }) => titlesOf(tasks))).toEqual(members.map(({ id }) => [id]));
});

test('a task on Today has the same field values as in GET /tasks/:id', async () => {
  const { manager, employee } = await createTeam(server);
  const { id: processId } = await manager.post('/processes', {
    name: 'Opening',
    steps: [{ title: 'Unlock', offsetDays: 0, priority: 'high' }],
  });
  const run = await manager.post(`/processes/${processId}/runs`, { assigneeId: employee.id });
  const [task] = run.tasks;
  server.setClock('2027-02-01 08:00');
  await move(employee, task, { to: 'done' });
  server.setClock('2027-02-01 09:00');
  await manager.patch(`/tasks/${task.id}`, { description: 'Side door' });

  const { tasks } = await employee.get('/today');

  expect(await employee.get(`/tasks/${task.id}`)).toEqual({
    ...tasks[0],
    events: expect.any(Array),
    comments: [],
  });
});
