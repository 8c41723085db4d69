import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { waited } from '../../../../test/api/caller';
import { createCompany, createTeam } from '../../../../test/api/company';
import { move, noticesOf } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

async function createOnboarding() {
  const team = await createTeam(server);
  const steps = [
    { title: 'Sign the contract', offsetDays: 0, priority: 'urgent' },
    { title: 'Show the ovens', offsetDays: 1, priority: 'normal', assigneeId: team.colleague.id },
    { title: 'First review', offsetDays: 30, priority: 'low' },
  ];
  const { id } = await team.manager.post('/processes', { name: 'Onboarding', steps });
  return { ...team, id, runs: `/processes/${id}/runs` };
}

test('only managers and admins create a process, which needs sound steps', async () => {
  const { manager, employee } = await createTeam(server);
  const stranger = (await createCompany(server)).admin;
  const create = async (member, steps) =>
    (await member.send('POST', '/processes', { name: 'P', steps })).status;
  expect(await create(employee, [{ title: 'Unlock' }])).toBe(403);
  expect(await create(manager, [])).toBe(400);
  expect(await create(manager, [{ title: ' ' }])).toBe(400);
  expect(await create(manager, [{ title: 'Unlock', offsetDays: 0.5 }])).toBe(400);
  expect(await create(manager, [{ title: 'Unlock', assigneeId: stranger.id }])).toBe(404);
});

test("anyone's run starts on the company's today, and its steps go to them unless they name someone", async () => {
  const { employee, colleague, id, runs } = await createOnboarding();
  server.setClock('2027-02-02 00:10');
  const { status, body } = await employee.send('POST', runs);
  const origin = { source: 'process', sourceId: id, runId: body.id, creatorId: employee.id };
  expect(status).toBe(201);
  expect(body.tasks).toMatchObject([
    { ...origin, dueDate: '2027-02-02', priority: 'urgent', assigneeId: employee.id, status: 'accepted' },
    { ...origin, dueDate: '2027-02-03', priority: 'normal', assigneeId: colleague.id, status: 'pending' },
    { ...origin, dueDate: '2027-03-04', priority: 'low', assigneeId: employee.id, status: 'accepted' },
  ]);
  expect(await noticesOf(colleague, 'task-assigned')).toHaveLength(1);
  expect((await employee.post(runs, {}, waited(20))).startDate).toBe('2027-02-01');
});

test('offsets are calendar days from the given start, over a weekend and a clock change', async () => {
  const { manager, employee, colleague, runs } = await createOnboarding();
  const { tasks } = await manager.post(runs, { startDate: '2027-03-27', assigneeId: employee.id });
  expect(tasks.map((task) => [task.dueDate, task.assigneeId])).toEqual([
    ['2027-03-27', employee.id],
    ['2027-03-28', colleague.id],
    ['2027-04-26', employee.id],
  ]);
});

test('a run that cannot make one of its tasks makes none', async () => {
  const { admin, employee, colleague, runs } = await createOnboarding();
  const stranger = (await createCompany(server)).admin;
  expect((await stranger.send('POST', runs)).status).toBe(404);
  expect((await admin.send('POST', runs, { assigneeId: stranger.id })).status).toBe(404);
  expect((await admin.send('POST', runs, { startDate: '2099-12-31' })).status).toBe(400);
  await admin.patch(`/members/${colleague.id}`, { active: false });
  expect((await admin.send('POST', runs, { assigneeId: employee.id })).body).toMatchObject({
    status: 409,
    detail: 'Carl Cook is deactivated. Give the step “Show the ovens” to someone else.',
  });
  expect((await admin.get(runs)).items).toEqual([]);
  expect((await admin.get('/tasks')).items).toEqual([]);
  expect(await noticesOf(employee, 'task-assigned')).toEqual([]);
});

test('a run that is sent twice happens once', async () => {
  const { admin, runs } = await createOnboarding();
  const [id, headers] = [randomUUID(), { 'idempotency-key': randomUUID() }];
  const [first, second] = await Promise.all([1, 2].map(() => admin.post(runs, { id }, headers)));
  expect(second).toEqual(first);
  expect((await admin.send('POST', runs, { id })).status).toBe(409);
  expect((await admin.get('/tasks')).items).toHaveLength(3);
});

test('each run has its own progress, and keeps its steps when the process changes', async () => {
  const { manager, id, runs } = await createOnboarding();
  const earlier = await manager.post(runs);
  await move(manager, earlier.tasks[0], { to: 'done' });
  await manager.patch(`/processes/${id}`, { steps: [{ title: 'Say hello' }] });
  const later = await manager.post(runs);

  expect((await manager.get(runs)).items).toMatchObject([
    { id: later.id, progress: { done: 0, total: 1 } },
    { id: earlier.id, progress: { done: 1, total: 3 } },
  ]);
  expect(await manager.get(`/runs/${earlier.id}`)).toMatchObject({ processName: 'Onboarding' });
  const stranger = (await createCompany(server)).admin;
  for (const path of [runs, `/runs/${earlier.id}`])
    expect((await stranger.send('GET', path)).status).toBe(404);
});
