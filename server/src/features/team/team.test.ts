import { expect, test } from 'vitest';
import { clock, createCompany, createOffice, metresAway } from '../../../../test/api/company';
import { NIGHT } from '../../../../test/api/schedule';
import { planOneTask, takeLeave, work } from '../../../../test/api/settled';
import { move } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

const presences = async (viewer) =>
  (await viewer.get('/team-board')).items.map(({ name, presence }) => `${name}: ${presence}`);

test('the board follows the day, with the exceptions first', async () => {
  const { admin, manager, employee, colleague, join } = await createOffice(server);
  const driver = await join('Dora Driver');
  await takeLeave(await join('Ian Ill'), admin, '2027-02-02');
  await join('Sam Sleeper');
  await join('Walt Washer', { clocksIn: false });
  await join('Lea Leaver', { active: false });

  await work(server, manager, '2027-02-02 08:55');
  expect(await presences(manager)).toEqual(['Anna Baker: expected']);
  await work(server, employee, '2027-02-02 09:00', '2027-02-02 09:05');
  await work(server, colleague, '2027-02-02 09:14');
  await clock(driver, 'in', metresAway(500));
  expect(await presences(admin)).toEqual([
    'Sam Sleeper: not_in',
    'Carl Cook: late',
    'Dora Driver: waiting',
    'Max Manager: in',
    'Anna Baker: out',
    'Walt Washer: untracked',
    'Ian Ill: off',
  ]);

  await server.goTo('2027-02-02 17:00');
  expect((await presences(admin))[0]).toBe('Sam Sleeper: absent');
});

test("it shows a person's plan, progress, overdue tasks and report", async () => {
  const { manager, employee } = await createOffice(server);
  const entry = () => manager.get(`/team-board/${employee.id}`);
  const assign = (title: string, dueDate?: string) =>
    manager.post('/tasks', { title, dueDate, assigneeId: employee.id });
  const tasks = [await assign('Bake rye'), await assign('Order flour', '2027-01-29'), await assign('Sweep')];
  expect(await entry()).toMatchObject({ plan: 'due', report: 'due', plannedTasks: 0, overdueTasks: 1 });

  server.setClock('2027-02-01 09:31');
  expect(await entry()).toMatchObject({ plan: 'overdue' });
  await employee.put('/daily-plans/2027-02-01', { taskIds: tasks.map(({ id }) => id) });
  await move(employee, tasks[0], { to: 'done' });
  await move(manager, tasks[2], { to: 'cancelled' });
  expect(await entry()).toMatchObject({ plan: 'late', plannedTasks: 2, doneTasks: 1 });

  await employee.put('/daily-reports/2027-02-01', {
    items: tasks.slice(0, 2).map(({ id }) => ({ taskId: id, done: true })),
  });
  expect(await entry()).toMatchObject({ report: 'on_time', doneTasks: 2, overdueTasks: 0 });
  server.setClock('2027-02-02 19:00');
  expect(await entry()).toMatchObject({ plan: 'missing', report: 'missing' });
  server.setClock('2027-02-06 12:00');
  expect(await entry()).toMatchObject({ presence: 'off', plan: 'not_owed', report: 'not_owed' });
});

test('after midnight a night worker is still on the day they started', async () => {
  const { admin, employee } = await createOffice(server);
  const night = await admin.post('/shifts', NIGHT);
  await admin.post('/shift-assignments', { memberId: employee.id, shiftId: night.id, from: '2027-02-01' });
  await work(server, employee, '2027-02-02 22:00');
  await planOneTask(employee, '2027-02-02');
  await server.goTo('2027-02-03 03:00');
  expect((await admin.get('/team-board')).items).toMatchObject([
    { name: 'Anna Baker', day: { date: '2027-02-02' }, presence: 'in', plan: 'on_time', report: 'due' },
    { name: 'Carl Cook', day: { date: '2027-02-03' }, presence: 'expected' },
    { name: 'Max Manager' },
  ]);
});

test('only reviewers see how a person stands', async () => {
  const { manager, employee, colleague } = await createOffice(server);
  const { admin: stranger } = await createCompany(server);
  expect((await employee.send('GET', '/team-board')).status).toBe(403);
  expect((await manager.send('GET', `/team-board/${colleague.id}`)).status).toBe(403);
  expect((await stranger.send('GET', `/team-board/${colleague.id}`)).status).toBe(404);
});

test("Approvals gathers what each reviewer is to decide, and never a manager's own", async () => {
  const { admin, manager, employee, colleague } = await createOffice(server);
  for (const member of [employee, manager, colleague]) {
    await member.post('/leave-requests', {
      type: 'annual',
      start: '2027-02-08',
      end: '2027-02-08',
      reason: 'Rest',
    });
    await clock(member, 'in', metresAway(500));
  }
  const of = (...members) => members.map(({ id }) => ({ memberId: id }));
  const everyone = of(employee, manager, colleague);
  expect(await admin.get('/approvals')).toMatchObject({ leaveRequests: everyone, checkIns: everyone });
  expect(await manager.get('/approvals')).toMatchObject({
    leaveRequests: of(employee),
    checkIns: of(employee),
    worthALook: [],
    corrections: [],
    days: [],
    lateSyncs: [],
    disputes: [],
  });
});
