import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCompany, createTeam, MILL_STREET } from '../../../../test/api/company';
import { dayOf } from '../../../../test/api/settled';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

test('an admin adds, changes and removes a workplace, and everyone sees the result', async () => {
  const { admin, employee } = await createTeam(server);
  const id = randomUUID();
  const added = await admin.send('POST', '/workplaces', { id, name: ' Depot ', lat: 0, lng: -180 });
  expect(added).toMatchObject({ status: 201, body: { id, name: 'Depot', lat: 0, lng: -180, radiusM: 100 } });

  expect(await admin.patch(`/workplaces/${id}`, { radiusM: 250 })).toMatchObject({
    name: 'Depot',
    radiusM: 250,
  });
  await admin.patch(`/workplaces/${id}`, { name: 'Yard' });
  expect((await employee.get('/workplaces')).items).toMatchObject([{ name: 'Yard', radiusM: 250 }]);

  await admin.delete(`/workplaces/${id}`);
  expect((await employee.get('/me')).workplaces).toEqual([]);
  expect((await admin.send('PATCH', `/workplaces/${id}`, { name: 'Back' })).status).toBe(404);
  expect((await admin.send('POST', '/workplaces', { ...MILL_STREET, id })).status).toBe(409);
});

test("a manager cannot change workplaces, and another company's admin cannot find them", async () => {
  const { admin, manager } = await createTeam(server);
  const { admin: stranger } = await createCompany(server);
  const { id } = await admin.post('/workplaces', MILL_STREET);
  expect((await manager.send('PATCH', `/workplaces/${id}`, { radiusM: 9000 })).status).toBe(403);
  expect((await stranger.send('PATCH', `/workplaces/${id}`, { radiusM: 9000 })).status).toBe(404);
  expect((await stranger.send('DELETE', `/workplaces/${id}`)).status).toBe(404);
  expect((await stranger.get('/workplaces')).items).toEqual([]);
});

test('nobody is absent until the day after the first workplace, and removing it rewrites no day', async () => {
  const { admin } = await createCompany(server);
  await server.goTo('2027-02-02 08:00');
  const { id } = await admin.post('/workplaces', MILL_STREET);
  await server.goTo('2027-02-03 18:31');
  await admin.delete(`/workplaces/${id}`);
  await server.goTo('2027-02-03 20:00');
  expect((await dayOf(admin, '2027-02-02'))?.status).not.toBe('absent');
  expect((await dayOf(admin, '2027-02-03'))?.status).toBe('absent');
});

test.each([{ lat: 90.1 }, { lng: -180.1 }, { radiusM: 0 }, { radiusM: 1.5 }, { name: ' ' }])(
  'a workplace with %o is refused at that field',
  async (fault) => {
    const { admin } = await createCompany(server);
    const { status, body } = await admin.send('POST', '/workplaces', { ...MILL_STREET, ...fault });
    expect([status, Object.keys(body.errors)]).toEqual([400, Object.keys(fault)]);
  },
);
