import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createCompany, createTeam } from '../../../../test/api/company';
import { at } from '../../../../test/api/server';
import { move, noticesOf } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

describe.each([
  { path: '/projects', body: { name: 'Spring menu' }, edit: { name: 'Renamed' } },
  { path: '/processes', body: { name: 'Opening', steps: [{ title: 'Unlock' }] }, edit: { name: 'Renamed' } },
  { path: '/meetings', body: { title: 'Huddle', notes: 'Rye is short' }, edit: { title: 'Renamed' } },
])('$path', ({ path, body, edit }) => {
  test('everyone sees and hears of one, and only its creator or an admin changes it', async () => {
    const { admin, manager, colleague, join } = await createTeam(server);
    const otherManager = await join('Mia Manager', { role: 'manager' });
    const { hints } = await colleague.listen();
    const created = await manager.post(path, body);
    const one = `${path}/${created.id}`;
    expect(created).toMatchObject({ ...body, ownerId: manager.id, companyId: manager.company.id });
    expect(await colleague.get(path)).toEqual({ items: [created], nextCursor: null });
    await expect.poll(() => hints).toContainEqual({ topic: 'sources', id: created.id });

    for (const member of [colleague, otherManager]) {
      expect((await member.send('PATCH', one, edit)).status).toBe(403);
      expect((await member.send('DELETE', one)).status).toBe(403);
    }
    expect(await manager.patch(one, {})).toEqual(created);
    expect(await admin.patch(one, edit)).toEqual({ ...created, ...edit });
  });

  test('another company finds nothing, and cannot take its id', async () => {
    const [{ admin }, { admin: stranger }] = [await createCompany(server), await createCompany(server)];
    const id = randomUUID();
    expect(await admin.send('POST', path, { ...body, id })).toMatchObject({ status: 201, body: { id } });
    expect((await stranger.get(path)).items).toEqual([]);
    expect((await stranger.send('GET', `${path}/${id}`)).status).toBe(404);
    expect((await stranger.send('PATCH', `${path}/${id}`, edit)).status).toBe(404);
    expect((await stranger.send('DELETE', `${path}/${id}`)).status).toBe(404);
    expect((await stranger.send('POST', path, { ...body, id })).status).toBe(409);
  });

  test('removing one leaves its tasks with their people, and it takes no more', async () => {
    const { manager, employee } = await createTeam(server);
    const { id } = await manager.post(path, { ...body, ...edit });
    await employee.post('/tasks', { title: 'Taste', sourceId: id });
    expect((await manager.send('DELETE', `${path}/${id}`)).status).toBe(204);
    expect((await manager.get(path)).items).toEqual([]);
    expect((await employee.get('/today')).tasks).toMatchObject([
      { status: 'accepted', sourceName: 'Renamed' },
    ]);
    expect((await employee.send('POST', '/tasks', { title: 'More', sourceId: id })).status).toBe(404);
  });

  test('pages hold each one once, even where their names are the same', async () => {
    const { admin } = await createCompany(server);
    const created = await Promise.all([1, 2, 3].map(() => admin.post(path, body)));
    const first = await admin.get(`${path}?limit=2`);
    const second = await admin.get(`${path}?limit=2&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items]).toEqual(expect.arrayContaining(created));
    expect(second).toMatchObject({ items: [body], nextCursor: null });
  });
});

test("a project's progress counts declined tasks as still to do, and leaves out cancelled ones", async () => {
  const { employee, colleague } = await createTeam(server);
  const { id } = await employee.post('/projects', { name: 'Spring menu' });
  const add = () => employee.post('/tasks', { title: 'Taste', sourceId: id, assigneeId: colleague.id });
  await add();
  await move(colleague, await add(), { to: 'done' });
  await move(colleague, await add(), { to: 'declined', reason: 'No time' });
  await employee.delete(`/tasks/${(await add()).id}`);
  expect((await colleague.get(`/projects/${id}`)).progress).toEqual({ done: 1, total: 3 });
});

test('archived projects come last, can be asked for alone, and can be restored', async () => {
  const { admin } = await createCompany(server);
  const names = async (query = '') => (await admin.get(`/projects${query}`)).items.map(({ name }) => name);
  const { id } = await admin.post('/projects', { name: 'Advent' });
  for (const name of ['Van', 'new oven']) await admin.post('/projects', { name });
  await admin.patch(`/projects/${id}`, { archived: true });
  expect(await names()).toEqual(['new oven', 'Van', 'Advent']);
  expect(await names('?archived=true')).toEqual(['Advent']);
  await admin.patch(`/projects/${id}`, { archived: false });
  expect(await names('?archived=false')).toEqual(['Advent', 'new oven', 'Van']);
});

test("a meeting's action item is a task with its own assignee and due date", async () => {
  const { employee, colleague } = await createTeam(server);
  const meeting = await employee.post('/meetings', { title: 'Huddle', attendeeIds: [employee.id] });
  expect(meeting).toMatchObject({ heldAt: at('2027-02-01 07:00'), notes: '' });
  const item = { title: 'Order rye', assigneeId: colleague.id, dueDate: '2027-02-03' };
  await employee.post('/tasks', { ...item, source: 'meeting', sourceId: meeting.id });

  const { items } = await colleague.get(`/tasks?sourceId=${meeting.id}`);
  expect(items).toMatchObject([{ ...item, source: 'meeting', status: 'pending' }]);
  expect(await noticesOf(colleague, 'task-assigned')).toHaveLength(1);
  expect((await employee.get('/meetings')).items).toMatchObject([{ progress: { done: 0, total: 1 } }]);
});

test("a meeting's attendees are of its own company, and its notes can be emptied", async () => {
  const { admin, employee } = await createTeam(server);
  const attendeeIds = [(await createCompany(server)).admin.id];
  expect((await admin.send('POST', '/meetings', { title: 'Huddle', attendeeIds })).status).toBe(404);
  const path = `/meetings/${(await admin.post('/meetings', { title: 'Huddle', notes: 'Rye' })).id}`;
  expect((await admin.send('PATCH', path, { attendeeIds })).status).toBe(404);

  const edit = { notes: null, heldAt: '2027-02-02T10:00:00+01:00', attendeeIds: [employee.id, employee.id] };
  expect(await admin.patch(path, edit)).toMatchObject({
    notes: '',
    heldAt: '2027-02-02T09:00:00.000Z',
    attendeeIds: [employee.id],
  });
});
