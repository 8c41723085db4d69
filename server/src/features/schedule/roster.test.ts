import { expect, test } from 'vitest';
import { createCompany, createOffice } from '../../../../test/api/company';
import { EARLY, NIGHT, rosterOf } from '../../../../test/api/schedule';
import { noticesOf } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

const override = (member, day: string) => `/day-overrides/${member.id}/2027-02-${day}`;

test("a manager sets and clears a report's days, and the report is told of each real change", async () => {
  const { admin, manager, employee, shift } = await createOffice(server);
  const early = await admin.post('/shifts', EARLY);
  const live = await employee.listen();
  await manager.put(override(employee, '13'), { shiftId: early.id });
  await manager.put(override(employee, '08'), { shiftId: null });
  await manager.put(override(employee, '08'), { shiftId: null });
  await manager.put(override(employee, '09'), { shiftId: shift.id });
  expect(await rosterOf(manager, employee, '2027-02-10')).toBe('off 09:00 09:00 09:00 09:00 06:00 off');
  expect((await noticesOf(employee, 'schedule-changed')).slice(0, 2)).toMatchObject([
    { title: 'Max Manager changed your shifts', body: 'Mon 8 Feb: Day off' },
    { body: 'Sat 13 Feb: Early 06:00–14:00' },
  ]);
  await expect.poll(() => live.hints.map(({ topic }) => topic)).toContain('schedule');

  await manager.delete(override(employee, '08'));
  expect(await rosterOf(manager, employee, '2027-02-10')).toBe('09:00 09:00 09:00 09:00 09:00 06:00 off');
  expect((await admin.get('/audit-log')).items[0]).toMatchObject({
    actorId: manager.id,
    memberId: employee.id,
    changes: [{ label: 'Mon 8 Feb', from: 'Day off', to: 'Day 09:00–17:00' }],
  });
});

test('a manager rosters only their reports, and sees only them and themselves', async () => {
  const { admin, manager, employee, colleague } = await createOffice(server);
  const { admin: stranger } = await createCompany(server);
  const giveDayOff = async (actor, member) =>
    (await actor.send('PUT', override(member, '08'), { shiftId: null })).status;
  expect(await giveDayOff(manager, manager)).toBe(403);
  expect(await giveDayOff(manager, colleague)).toBe(403);
  expect(await giveDayOff(employee, employee)).toBe(403);
  expect(await giveDayOff(stranger, employee)).toBe(404);
  expect(await giveDayOff(admin, admin)).toBe(200);
  expect((await manager.get('/roster?week=2027-02-08')).items.map((row) => row.name)).toEqual([
    'Anna Baker',
    'Max Manager',
  ]);
});

test('a day off given afterwards takes back the absence and its penalties', async () => {
  const { manager, employee } = await createOffice(server);
  await server.goTo('2027-02-02 08:00');
  expect((await employee.get('/me')).member.points).toBe(-4);
  await manager.put(override(employee, '01'), { shiftId: null });
  expect((await employee.get('/attendance-days?month=2027-02')).items[0].status).toBe('weekend');
  expect((await employee.get('/me')).member.points).toBe(0);
});

test('copying last week repeats its shifts and days off, but not its holiday', async () => {
  const { admin, manager, employee, colleague } = await createOffice(server);
  const night = await admin.post('/shifts', NIGHT);
  await admin.post('/holidays', { date: '2027-02-05', name: 'Carnival' });
  await admin.put(override(colleague, '02'), { shiftId: null });
  await manager.put(override(employee, '02'), { shiftId: night.id });
  await manager.put(override(employee, '03'), { shiftId: null });
  await manager.put(override(employee, '11'), { shiftId: null });

  const copy = () => manager.post('/roster/copy', { week: '2027-02-08' });
  expect(await copy()).toEqual({ peopleChanged: 1, daysChanged: 3 });
  expect(await copy()).toEqual({ peopleChanged: 0, daysChanged: 0 });
  expect(await rosterOf(admin, employee, '2027-02-08')).toBe('09:00 22:00 off 09:00 09:00 off off');
  expect(await rosterOf(admin, colleague, '2027-02-08')).toBe('09:00 09:00 09:00 09:00 09:00 off off');
  const [{ days }] = (await manager.get('/roster?week=2027-02-08')).items;
  expect(days.filter((day) => day.overridden).map((day) => day.date)).toEqual(['2027-02-09', '2027-02-10']);
});

test('copying last week leaves past days and removed shifts alone', async () => {
  const { admin, employee } = await createOffice(server);
  const night = await admin.post('/shifts', NIGHT);
  for (const day of ['02', '04']) await admin.put(override(employee, day), { shiftId: null });
  await admin.put(override(employee, '05'), { shiftId: night.id });
  server.setClock('2027-02-10 08:00');
  await admin.delete(`/shifts/${night.id}`);

  await admin.post('/roster/copy', { week: '2027-02-08' });
  expect(await rosterOf(admin, employee, '2027-02-08')).toBe('09:00 09:00 09:00 off 09:00 off off');
  expect((await admin.send('POST', '/roster/copy', { week: '2027-02-01' })).status).toBe(409);
});

test('a colleague learns when someone is off, never why', async () => {
  const { manager, employee, colleague } = await createOffice(server);
  const leave = { type: 'sick', start: '2027-02-11', end: '2027-02-12', halfStart: true, reason: 'Surgery' };
  const { id } = await employee.post('/leave-requests', leave);
  await manager.post(`/leave-requests/${id}/decision`, { status: 'approved' });

  const off = (day: string, part: string) => ({ memberId: employee.id, date: `2027-02-${day}`, part });
  const daysOff = async (query: string) => (await colleague.get(`/days-off?from=2027-02-10&${query}`)).items;
  expect(await daysOff('to=2027-02-11')).toEqual([off('11', 'afternoon')]);
  expect(await daysOff(`to=2027-02-13&memberId=${employee.id}`)).toEqual([
    off('11', 'afternoon'),
    off('12', 'day'),
    off('13', 'day'),
  ]);
  for (const to of ['2027-02-09', '2027-12-31', '2027-02-30']) {
    expect((await colleague.send('GET', `/days-off?from=2027-02-10&to=${to}`)).status).toBe(400);
  }
});

test('a leaver stays on the roster of the weeks that they worked', async () => {
  const { admin, employee } = await createOffice(server);
  server.setClock('2027-02-10 18:00');
  await admin.patch(`/members/${employee.id}`, { active: false });
  const daysEmployed = async (week: string) =>
    (await admin.get(`/roster?week=${week}`)).items
      .find((row) => row.memberId === employee.id)
      ?.days.filter((day) => day.employed).length;
  const weeks = ['2027-01-25', '2027-02-01', '2027-02-08', '2027-02-15'];
  expect(await Promise.all(weeks.map(daysEmployed))).toEqual([undefined, 7, 3, undefined]);
});
