import { expect, test } from 'vitest';
import { createCompany, createTeam } from '../../../../test/api/company';
import { move } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

/** Walks a list two tasks at a time. */
async function titles(member, query: string, cursor = '') {
  const { items, nextCursor } = await member.get(`/tasks?${query}&limit=2&cursor=${cursor}`);
  return [...items.map((task) => task.title), ...(nextCursor ? await titles(member, query, nextCursor) : [])];
}

test('each view lists its own tasks in its own order, page after page', async () => {
  const { manager, employee } = await createTeam(server);
  const give = (title, dueDate, priority?) =>
    manager.post('/tasks', { title, dueDate, priority, assigneeId: employee.id });
  await give('Friday', '2027-02-05');
  await give('Tuesday', '2027-02-02');
  await give('Tuesday, urgent', '2027-02-02', 'urgent');
  await give('Monday', '2027-02-01');
  await move(employee, await give('Declined', '2027-03-01'), { to: 'declined', reason: 'Away' });
  const doneLast = await give('Done last', '2027-01-20');
  await move(employee, await give('Done first', '2027-01-21'), { to: 'done' });
  server.setClock('2027-02-01 12:00');
  await move(employee, doneLast, { to: 'done' });
  await manager.post('/tasks', { title: 'My own', dueDate: '2027-02-03' });

  const upcoming = ['Tuesday, urgent', 'Tuesday', 'Friday'];
  expect(await titles(employee, 'view=upcoming')).toEqual(upcoming);
  expect(await titles(employee, 'view=done')).toEqual(['Done last', 'Done first']);
  expect(await titles(manager, `view=open&memberId=${employee.id}`)).toEqual(['Monday', ...upcoming]);
  expect(await titles(manager, 'view=assigned')).toEqual([
    'Declined',
    'Monday',
    ...upcoming,
    'Done last',
    'Done first',
  ]);
  expect(await titles(manager, 'status=declined')).toEqual(['Declined']);
});

test("a source's and a run's tasks are listed for any colleague, and for nobody else", async () => {
  const { manager, colleague } = await createTeam(server);
  const steps = [
    { title: 'Mix', offsetDays: 0, priority: 'normal' },
    { title: 'Bake', offsetDays: 1, priority: 'normal' },
  ];
  const process = await manager.post('/processes', { name: 'Sourdough', steps });
  const run = await manager.post(`/processes/${process.id}/runs`);
  await manager.post(`/processes/${process.id}/runs`);
  expect(await titles(colleague, `sourceId=${process.id}`)).toEqual(['Mix', 'Mix', 'Bake', 'Bake']);
  expect(await titles(colleague, `runId=${run.id}`)).toEqual(['Mix', 'Bake']);

  const stranger = (await createCompany(server)).admin;
  for (const query of [`sourceId=${process.id}`, `runId=${run.id}`, `memberId=${manager.id}`]) {
    expect((await stranger.send('GET', `/tasks?${query}`)).status).toBe(404);
  }
});

test('search ignores case and accents, follows edits, and takes wildcards as text', async () => {
  const { admin } = await createCompany(server);
  await admin.post('/tasks', { title: 'Call Đỗ Hà', description: 'About the Hauptstraße shop' });
  await admin.post('/tasks', { title: '50% off' });
  const renamed = await admin.post('/tasks', { title: 'Sandwiches' });
  await admin.patch(`/tasks/${renamed.id}`, { title: 'Smørrebrød for Işık' });

  const found = (q: string) => titles(admin, `q=${encodeURIComponent(q)}`);
  expect(await found('STRASSE do ha')).toEqual(['Call Đỗ Hà']);
  expect(await found('isik smorre')).toEqual(['Smørrebrød for Işık']);
  expect(await found('sandwich')).toEqual([]);
  expect(await found('%')).toEqual(['50% off']);
  expect(await found('_ \\')).toEqual([]);
});
