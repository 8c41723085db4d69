import { expect, test } from 'vitest';
import { waited } from '../../../../test/api/caller';
import { createCompany, createTeam } from '../../../../test/api/company';
import { at } from '../../../../test/api/server';
import { move, noticesOf } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

test('for each field the edit that was made last wins, whichever arrives last', async () => {
  const { admin } = await createCompany(server);
  const path = `/tasks/${(await admin.post('/tasks', { title: 'Order flour' })).id}`;
  server.setClock('2027-02-01 10:00');
  await admin.patch(path, { title: 'Order rye flour' });
  expect(await admin.patch(path, { title: 'Order spelt', priority: 'urgent' }, waited(30))).toMatchObject({
    title: 'Order rye flour',
    priority: 'urgent',
    updatedAt: at('2027-02-01 10:00'),
  });
  await admin.patch(path, { priority: 'low' }, waited(45));
  expect(await admin.get(path)).toMatchObject({ title: 'Order rye flour', priority: 'urgent' });
});

test('reassigning makes a task pending for its new assignee, and takes it from the old one', async () => {
  const { manager, employee, colleague } = await createTeam(server);
  const task = await manager.post('/tasks', { title: 'Call supplier', assigneeId: employee.id });
  await move(employee, task, { to: 'accepted' });
  expect((await employee.send('PATCH', `/tasks/${task.id}`, { assigneeId: colleague.id })).status).toBe(403);
  await manager.patch(`/tasks/${task.id}`, { assigneeId: colleague.id });

  const { status, events } = await colleague.get(`/tasks/${task.id}`);
  expect(status).toBe('pending');
  expect(events.at(-1)).toMatchObject({
    fromStatus: 'accepted',
    toStatus: 'pending',
    assigneeId: colleague.id,
  });
  expect(await noticesOf(colleague, 'task-assigned')).toHaveLength(1);
  expect(await noticesOf(employee, 'task-changed')).toMatchObject([{ title: 'Reassigned: Call supplier' }]);
  expect((await move(employee, task, { to: 'done' })).status).toBe(403);
});

test('a task joins and leaves a source of its own company, unless that is archived', async () => {
  const { admin } = await createCompany(server);
  const foreign = await (await createCompany(server)).admin.post('/projects', { name: 'Theirs' });
  const project = await admin.post('/projects', { name: 'Spring menu' });
  const path = `/tasks/${(await admin.post('/tasks', { title: 'Taste', sourceId: project.id })).id}`;
  expect(await admin.get(path)).toMatchObject({ source: 'project', sourceName: 'Spring menu' });
  expect((await admin.send('PATCH', path, { source: 'project', sourceId: foreign.id })).status).toBe(404);
  expect((await admin.send('PATCH', path, { source: 'meeting', sourceId: project.id })).status).toBe(404);

  await admin.patch(`/projects/${project.id}`, { archived: true });
  await admin.patch(path, { title: 'Taste again', source: 'project', sourceId: project.id });
  expect(await admin.patch(path, { source: 'personal' })).toMatchObject({
    source: 'personal',
    sourceId: null,
  });
  expect((await admin.send('PATCH', path, { sourceId: project.id })).body.code).toBe('project_archived');
});

test("nothing changes a locked month's task figures, and a late completion counts in the next", async () => {
  server.setClock('2027-02-26 09:00');
  const { admin } = await createCompany(server);
  const early = await admin.post('/tasks', { title: 'Count stock' });
  const late = await admin.post('/tasks', { title: 'Send invoices' });
  await move(admin, early, { to: 'done' });
  await server.goTo('2027-03-01 09:00');
  await admin.put('/month-locks/2027-02');

  const tick = await move(admin, late, { to: 'done' }, waited(71 * 60));
  expect(tick.body).toMatchObject({ status: 'done', completedAt: at('2027-02-26 10:00') });
  expect((await admin.send('DELETE', `/tasks/${early.id}`)).body.code).toBe('month_locked');
  expect((await admin.send('PATCH', `/tasks/${early.id}`, { dueDate: '2027-02-01' })).body.code).toBe(
    'month_locked',
  );
  for (const month of ['2027-02', '2027-03']) {
    const { items } = await admin.get(`/reports/tasks?month=${month}`);
    expect(items).toMatchObject([{ tasksCompleted: 1, onTimeRate: 1 }]);
  }
});

test('reassignments that race all go through, each with its event', async () => {
  const { admin, manager, employee, colleague } = await createTeam(server);
  const { id } = await manager.post('/tasks', { title: 'Call supplier' });
  const assignees = Array.from({ length: 10 }, () => [admin, employee, colleague]).flat();
  await Promise.all(assignees.map((assignee) => manager.patch(`/tasks/${id}`, { assigneeId: assignee.id })));
  const { assigneeId, events } = await manager.get(`/tasks/${id}`);
  expect(events.at(-1)).toMatchObject({ assigneeId, toStatus: 'pending' });
});
