import { expect, test } from 'vitest';
import { waited } from '../../../../test/api/caller';
import { createTeam } from '../../../../test/api/company';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

test('the list is newest first, pages, and counts what is unread', async () => {
  const { manager, employee } = await createTeam(server);
  for (const title of ['A', 'B', 'C']) await manager.post('/tasks', { title, assigneeId: employee.id });
  const first = await employee.get('/notifications?limit=2');
  const second = await employee.get(`/notifications?limit=2&cursor=${first.nextCursor}`);
  const { tasks, unread } = await employee.get('/today');
  expect([...first.items, ...second.items].map(({ refId }) => refId)).toEqual(
    tasks.map(({ id }) => id).reverse(),
  );
  expect([second.nextCursor, unread]).toEqual([null, 3]);

  await employee.patch(`/notifications/${first.items[0].id}`, { read: true });
  expect((await employee.get('/today')).unread).toBe(2);
  expect((await manager.send('PATCH', `/notifications/${first.items[1].id}`, { read: true })).status).toBe(
    403,
  );
});

test('marking all as read offline leaves alone what arrived meanwhile', async () => {
  const { manager, employee } = await createTeam(server);
  await manager.post('/tasks', { title: 'Seen', assigneeId: employee.id });
  server.setClock('2027-02-01 08:00');
  await manager.post('/tasks', { title: 'Not seen', assigneeId: employee.id });
  await employee.post('/notifications/read', {}, waited(30));
  expect((await employee.get('/notifications')).items.map(({ read }) => read)).toEqual([false, true]);
});
