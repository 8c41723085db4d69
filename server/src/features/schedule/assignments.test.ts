import { expect, test } from 'vitest';
import { clock, createCompany, createOffice } from '../../../../test/api/company';
import { EARLY, NIGHT, rosterOf } from '../../../../test/api/schedule';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

test('a new shift can be assigned to past days, which are judged again each time that changes', async () => {
  const { admin, employee } = await createOffice(server);
  const tuesday = async () =>
    (await employee.get('/attendance-days?month=2027-02')).items.find((day) => day.date === '2027-02-02');
  server.setClock('2027-02-02 14:00');
  await clock(employee, 'in');
  await server.goTo('2027-02-03 08:00');
  expect(await tuesday()).toMatchObject({ status: 'late', lateMin: 300 });

  const late = await admin.post('/shifts', { ...EARLY, name: 'Late', start: '14:00', end: '22:00' });
  const { id } = await admin.post('/shift-assignments', {
    memberId: employee.id,
    shiftId: late.id,
    from: '2027-02-02',
  });
  expect(await tuesday()).toMatchObject({ status: 'present', lateMin: 0 });
  await admin.delete(`/shift-assignments/${id}`);
  expect(await tuesday()).toMatchObject({ status: 'late', lateMin: 300 });
});

test("going part time counts the member's leave again", async () => {
  const { admin, employee } = await createOffice(server);
  await employee.post('/leave-requests', {
    type: 'annual',
    start: '2027-02-08',
    end: '2027-02-12',
    reason: 'Skiing',
  });
  const shift = await admin.post('/shifts', { ...EARLY, weekdays: [1, 3] });
  await admin.post('/shift-assignments', { memberId: employee.id, shiftId: shift.id, from: '2027-02-08' });
  expect((await employee.get('/leave-requests')).items).toMatchObject([{ days: 2 }]);
});

test('an assignment that began in a locked month can be ended, but not moved or removed', async () => {
  const { admin } = await createCompany(server);
  const night = await admin.post('/shifts', { ...NIGHT, forEveryone: false });
  const assignment = { memberId: admin.id, shiftId: night.id, from: '2027-02-08' };
  const path = `/shift-assignments/${(await admin.post('/shift-assignments', assignment)).id}`;
  await server.goTo('2027-03-01 12:00');
  await admin.put('/month-locks/2027-02');

  const locked = { status: 409, body: { code: 'month_locked' } };
  expect(await admin.send('POST', '/shift-assignments', assignment)).toMatchObject(locked);
  expect(await admin.send('PATCH', path, { to: '2027-02-26' })).toMatchObject(locked);
  expect(await admin.send('PATCH', path, { from: '2027-03-01' })).toMatchObject(locked);
  expect(await admin.send('DELETE', path)).toMatchObject(locked);
  expect(await admin.send('PUT', `/day-overrides/${admin.id}/2027-02-26`, { shiftId: null })).toMatchObject(
    locked,
  );
  await admin.patch(path, { to: '2027-03-02' });
  expect(await rosterOf(admin, admin, '2027-03-01')).toBe('22:00 22:00 working working working off off');
});

test('an assignment needs dates in order, and an active member and a shift of this company', async () => {
  const { admin, employee, colleague, shift } = await createOffice(server);
  const { admin: stranger } = await createCompany(server);
  const foreign = await stranger.post('/shifts', EARLY);
  await admin.patch(`/members/${colleague.id}`, { active: false });
  const good = { memberId: employee.id, shiftId: shift.id, from: '2027-02-08' };
  const statusOf = async (changes) =>
    (await admin.send('POST', '/shift-assignments', { ...good, ...changes })).status;

  expect(await statusOf({ to: '2027-02-07' })).toBe(400);
  expect(await statusOf({ memberId: stranger.id })).toBe(404);
  expect(await statusOf({ shiftId: foreign.id })).toBe(404);
  expect(await statusOf({ memberId: colleague.id })).toBe(409);
  expect(await statusOf({ to: '2027-02-08' })).toBe(201);
});

test('assignments are seen by the member and their reviewers only', async () => {
  const { admin, manager, employee, colleague, shift } = await createOffice(server);
  for (const { id } of [employee, colleague]) {
    await admin.post('/shift-assignments', { memberId: id, shiftId: shift.id, from: '2027-02-08' });
  }
  expect((await admin.get(`/shift-assignments?shiftId=${shift.id}`)).items).toHaveLength(2);
  expect((await manager.get(`/shift-assignments?shiftId=${shift.id}`)).items).toMatchObject([
    { memberId: employee.id },
  ]);
  expect((await colleague.send('GET', `/shift-assignments?memberId=${employee.id}`)).status).toBe(403);
});

test('a move to another shift ends the old assignments, and drops those that had not begun', async () => {
  const { admin, employee, colleague, shift } = await createOffice(server);
  const early = await admin.post('/shifts', EARLY);
  const weekend = await admin.post('/shifts', { ...NIGHT, weekdays: [6, 7] });
  const put = ({ id }, terms: object) => admin.post('/shift-assignments', { memberId: id, ...terms });
  await put(colleague, { shiftId: early.id, from: '2027-02-02' });
  await put(employee, { shiftId: early.id, from: '2027-02-02' });
  await put(employee, { shiftId: shift.id, from: '2027-02-10' });
  await put(employee, { shiftId: weekend.id, from: '2027-02-10', endsOthers: true });
  expect(await rosterOf(admin, employee, '2027-02-08')).toBe('06:00 06:00 off off off 22:00 22:00');
  expect(await rosterOf(admin, colleague, '2027-02-08')).toBe('06:00 06:00 06:00 06:00 06:00 off off');
  expect((await employee.get('/shift-assignments')).items).toMatchObject([
    { shiftName: 'Night', to: null },
    { shiftName: 'Early', to: '2027-02-09' },
  ]);
});
