import { expect, test } from 'vitest';
import { createCompany, createOffice, createTeam, type TestMember } from '../../../../test/api/company';
import { noticesOf } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();
const DAILY = { every: 'day' };

async function addRepeating(member: TestMember, rule: object, fields?: object) {
  const task = await member.post('/tasks', { title: 'Clean the ovens', ...fields });
  return { task, repeat: await member.put(`/tasks/${task.id}/repeat`, rule) };
}

const tasksOf = async (member: TestMember) => (await member.get('/tasks')).items.reverse();
const dueDates = async (member: TestMember) => (await tasksOf(member)).map((task) => task.dueDate.slice(5));

test('a monthly task first due on 31 January comes on the last day of shorter months, also once edited', async () => {
  server.setClock('2027-01-31 08:00');
  const { admin } = await createCompany(server);
  await addRepeating(admin, { every: 'month' });
  await server.goTo('2027-02-28 08:00');
  await admin.put(`/tasks/${(await tasksOf(admin))[1].id}/repeat`, { every: 'month' });
  await server.goTo('2027-03-31 08:00');
  await server.goTo('2027-04-30 08:00');
  expect(await dueDates(admin)).toEqual(['01-31', '02-28', '03-31', '04-30']);
});

test("an instance is a copy of the task, made as its date begins in the company's zone", async () => {
  const zone = 'Pacific/Auckland';
  const { manager, employee } = await createTeam(server, zone);
  const project = await manager.post('/projects', { name: 'Hygiene' });
  const fields = { description: 'Both', priority: 'high', assigneeId: employee.id, sourceId: project.id };
  await addRepeating(manager, DAILY, fields);
  await server.goTo('2027-02-01 23:59', zone);
  expect(await dueDates(employee)).toEqual(['02-01']);

  await server.goTo('2027-02-02 00:00', zone);
  const copy = {
    ...fields,
    source: 'project',
    dueDate: '2027-02-02',
    status: 'pending',
    creatorId: manager.id,
  };
  expect((await tasksOf(employee))[1]).toMatchObject(copy);
  expect(await noticesOf(employee, 'task-assigned')).toHaveLength(2);
});

test('a changed time zone moves the moment, and not the dates', async () => {
  const { admin } = await createCompany(server);
  await addRepeating(admin, DAILY);
  await admin.patch('/company', { timezone: 'Asia/Tokyo' });
  await server.goTo('2027-02-01 23:59', 'Asia/Tokyo');
  expect(await dueDates(admin)).toEqual(['02-01']);
  await server.goTo('2027-02-02 00:00', 'Asia/Tokyo');
  expect(await dueDates(admin)).toEqual(['02-01', '02-02']);
});

test('each date has one instance, after an outage, ticks at once, a deletion and a clock set back', async () => {
  const { admin } = await createCompany(server);
  await addRepeating(admin, { every: 'week', weekdays: [1, 3, 5] });
  server.setClock('2027-02-08 08:00');
  await Promise.all([server.tick(), server.tick(), server.tick()]);
  expect(await dueDates(admin)).toEqual(['02-01', '02-03', '02-05', '02-08']);

  await admin.delete(`/tasks/${(await tasksOf(admin))[3].id}`);
  await server.goTo('2027-02-04 08:00');
  await server.goTo('2027-02-10 08:00');
  expect(await dueDates(admin)).toEqual(['02-01', '02-03', '02-05', '02-10']);
});

test("the assignee's weekend and holidays are skipped on request", async () => {
  server.setClock('2027-02-05 07:00');
  const { admin, employee } = await createOffice(server);
  await admin.post('/holidays', { date: '2027-02-08', name: 'Carnival' });
  const { repeat } = await addRepeating(admin, { ...DAILY, skipDaysOff: true }, { assigneeId: employee.id });
  expect(repeat.nextDate).toBe('2027-02-09');
  await server.goTo('2027-02-10 07:00');
  expect(await dueDates(employee)).toEqual(['02-05', '02-09', '02-10']);
});

test('an edit reaches later instances only once the task is repeated again, which doubles no date', async () => {
  const { admin } = await createCompany(server);
  const { task, repeat } = await addRepeating(admin, DAILY);
  await admin.patch(`/tasks/${task.id}`, { title: 'Scrub' });
  await server.goTo('2027-02-02 07:00');
  await Promise.all([1, 2].map(() => admin.put(`/tasks/${task.id}/repeat`, DAILY)));
  expect((await admin.get('/repeats')).items).toMatchObject([{ id: repeat.id, nextDate: '2027-02-03' }]);
  await server.goTo('2027-02-03 07:00');
  expect((await tasksOf(admin)).map(({ title }) => title)).toEqual(['Scrub', 'Clean the ovens', 'Scrub']);
});

test('a repeat is seen as its task is, and is stopped by its creator or an admin', async () => {
  const { admin, manager, employee, colleague } = await createTeam(server);
  const stranger = (await createCompany(server)).admin;
  const { task, repeat } = await addRepeating(manager, DAILY, { assigneeId: employee.id });
  expect((await employee.get(`/repeats?instanceId=${task.id}`)).items).toEqual([repeat]);
  expect((await colleague.get('/repeats')).items).toEqual([]);
  expect((await stranger.send('GET', `/repeats?instanceId=${task.id}`)).status).toBe(404);
  expect((await manager.send('PUT', `/tasks/${task.id}/repeat`, { every: 'week' })).status).toBe(400);
  for (const [member, status] of [
    [employee, 403],
    [stranger, 404],
  ] as const) {
    expect((await member.send('PUT', `/tasks/${task.id}/repeat`, DAILY)).status).toBe(status);
    expect((await member.send('DELETE', `/repeats/${repeat.id}`)).status).toBe(status);
  }

  await admin.delete(`/repeats/${repeat.id}`);
  await server.goTo('2027-02-02 07:00');
  expect(await dueDates(employee)).toEqual(['02-01']);
  expect((await manager.get('/repeats')).items).toEqual([]);
});

test('a repeat pauses while its project is archived, and its creator is told once', async () => {
  const { admin } = await createCompany(server);
  const project = await admin.post('/projects', { name: 'Hygiene' });
  await addRepeating(admin, DAILY, { sourceId: project.id });
  await admin.patch(`/projects/${project.id}`, { archived: true });
  await server.goTo('2027-02-02 07:00');
  await server.goTo('2027-02-03 07:00');
  expect((await admin.get('/repeats')).items[0].heldUpBy).toContain('archived');
  expect(await noticesOf(admin, 'task-changed')).toHaveLength(1);

  await admin.patch(`/projects/${project.id}`, { archived: false });
  await server.goTo('2027-02-04 07:00');
  expect(await dueDates(admin)).toEqual(['02-01', '02-04']);
  expect((await admin.get('/repeats')).items[0].heldUpBy).toBeNull();
});

test('a repeating run follows its process, is all or nothing, and ends when the process is removed', async () => {
  const { admin, employee, colleague } = await createTeam(server);
  const { id } = await admin.post('/processes', { name: 'Opening', steps: [{ title: 'Unlock' }] });
  await employee.post(`/processes/${id}/runs`, { repeat: DAILY });
  const steps = [{ title: 'Unlock' }, { title: 'Order', offsetDays: 5, assigneeId: colleague.id }];
  await admin.patch(`/processes/${id}`, { name: 'Mornings', steps });
  server.setClock('2027-02-02 07:00');
  await Promise.all([server.tick(), server.tick()]);

  await admin.patch(`/members/${colleague.id}`, { active: false });
  await server.goTo('2027-02-03 07:00');
  expect(await dueDates(employee)).toEqual(['02-01', '02-02', '02-07']);
  expect((await admin.get(`/processes/${id}/runs`)).items).toHaveLength(2);
  expect((await employee.get('/repeats')).items).toMatchObject([
    { title: 'Mornings', heldUpBy: expect.stringContaining('Carl Cook is deactivated') },
  ]);

  await admin.delete(`/processes/${id}`);
  expect((await employee.get('/repeats')).items).toEqual([]);
});

test('a repeat outlives its creator, and gives nothing to an assignee who has left', async () => {
  const { admin, manager, employee, colleague } = await createTeam(server);
  for (const { id } of [colleague, employee]) await addRepeating(manager, DAILY, { assigneeId: id });
  await admin.patch(`/members/${employee.id}`, { managerId: null });
  for (const { id } of [colleague, manager]) await admin.patch(`/members/${id}`, { active: false });
  await server.goTo('2027-02-02 07:00');
  expect((await tasksOf(admin)).slice(2)).toMatchObject([{ assigneeId: employee.id, dueDate: '2027-02-02' }]);
  expect(await noticesOf(admin, 'task-changed')).toMatchObject([
    { title: 'Could not repeat: Clean the ovens' },
  ]);
});
