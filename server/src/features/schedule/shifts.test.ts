import { expect, test } from 'vitest';
import { clock, createCompany, createOffice, createTeam } from '../../../../test/api/company';
import { EARLY, NIGHT, rosterOf } from '../../../../test/api/schedule';
import { noticesOf } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

test('only the first shift is for everyone, and a night gets deadlines of its own', async () => {
  const { admin } = await createCompany(server);
  const early = await admin.post('/shifts', EARLY);
  const night = await admin.post('/shifts', NIGHT);
  expect(early).toMatchObject({ forEveryone: true, breakMin: 0, planDeadline: null, reportDeadline: null });
  expect(night).toMatchObject({ forEveryone: false, planDeadline: '22:30', reportDeadline: '07:00' });
  expect(await admin.get('/shifts')).toEqual({ items: [early, night], nextCursor: null });
});

test('deadlines follow a change of hours, unless they were set by hand', async () => {
  const { admin } = await createCompany(server);
  const { id } = await admin.post('/shifts', EARLY);
  const deadlinesAfter = async (changes: object) => {
    const { planDeadline, reportDeadline } = await admin.patch(`/shifts/${id}`, changes);
    return [planDeadline, reportDeadline];
  };
  expect(await deadlinesAfter({ start: '22:00', end: '06:00' })).toEqual(['22:30', '07:00']);
  expect(await deadlinesAfter({ reportDeadline: '08:00' })).toEqual(['22:30', '08:00']);
  expect(await deadlinesAfter({ start: '21:00', end: '05:00' })).toEqual(['21:30', '08:00']);
});

test('a shift for everyone is added, changed and removed from tomorrow', async () => {
  const { admin, employee } = await createTeam(server);
  server.setClock('2027-02-08 07:00');
  const { id } = await admin.post('/shifts', EARLY);
  server.setClock('2027-02-09 05:00');
  await admin.patch(`/shifts/${id}`, { start: '07:00' });
  await admin.patch(`/shifts/${id}`, { start: '08:00' });
  server.setClock('2027-02-11 05:00');
  await admin.delete(`/shifts/${id}`);

  expect(await rosterOf(admin, employee, '2027-02-08')).toBe('working 06:00 08:00 08:00 working off off');
  expect((await admin.get('/shifts')).items).toEqual([]);
  expect((await admin.send('PATCH', `/shifts/${id}`, { name: 'Back' })).status).toBe(404);
});

test("on a member's first day an edit applies at once", async () => {
  const { admin, employee, shift } = await createOffice(server);
  server.setClock('2027-02-01 09:00');
  await clock(employee, 'in');
  await admin.patch(`/shifts/${shift.id}`, { start: '08:00' });
  expect((await employee.get('/attendance-days?month=2027-02')).items).toMatchObject([{ lateMin: 60 }]);
});

test('an edit just after a move to a zone where it is still yesterday leaves today alone', async () => {
  const { admin, employee, shift } = await createOffice(server);
  server.setClock('2027-02-09 08:00');
  await admin.patch('/company', { timezone: 'America/Los_Angeles' });
  await admin.patch(`/shifts/${shift.id}`, { start: '07:00' });
  expect(await rosterOf(admin, employee, '2027-02-08')).toBe('09:00 09:00 07:00 07:00 07:00 off off');
});

test('a change is logged, and only those who work the shift are told', async () => {
  const { admin, employee, colleague } = await createTeam(server);
  const night = await admin.post('/shifts', { ...NIGHT, forEveryone: false });
  await admin.post('/shift-assignments', { memberId: employee.id, shiftId: night.id, from: '2027-02-08' });
  await admin.patch(`/shifts/${night.id}`, { end: '05:00', reportDeadline: '07:00' });
  await admin.patch(`/shifts/${night.id}`, {});

  expect(await noticesOf(employee, 'schedule-changed')).toMatchObject([
    { title: 'The Night shift changes on Tue 2 Feb', body: 'End: 05:00' },
    { title: 'You are on the Night shift', body: 'Mon 8 Feb onwards' },
  ]);
  expect(await noticesOf(colleague, 'schedule-changed')).toEqual([]);
  expect((await admin.get('/audit-log')).items[0]).toMatchObject({
    summary: 'Changed the shift Night',
    changes: [{ label: 'End', from: '06:00', to: '05:00' }],
  });
});

test('removing a shift ends its assignments today', async () => {
  const { admin, employee } = await createOffice(server);
  const night = await admin.post('/shifts', NIGHT);
  for (const from of ['2027-02-08', '2027-03-01']) {
    await admin.post('/shift-assignments', { memberId: employee.id, shiftId: night.id, from });
  }
  server.setClock('2027-02-09 12:00');
  await admin.delete(`/shifts/${night.id}`);
  expect((await employee.get('/shift-assignments')).items).toMatchObject([
    { shiftName: 'Night', to: '2027-02-09' },
  ]);
  expect(await rosterOf(admin, employee, '2027-02-08')).toBe('22:00 22:00 09:00 09:00 09:00 off off');
});

test.each([
  ['end', { end: '06:00' }],
  ['start', { start: '24:00' }],
  ['weekdays', { weekdays: [] }],
  ['breakMin', { breakMin: 480 }],
  ['planDeadline', { planDeadline: '15:00', reportDeadline: '14:30' }],
  ['reportDeadline', { reportDeadline: '09:00' }],
])('a bad %s is refused by name', async (field, terms) => {
  const { admin } = await createCompany(server);
  const { id } = await admin.post('/shifts', EARLY);
  const refusal = { status: 400, body: { errors: { [field]: expect.any(String) } } };
  expect(await admin.send('POST', '/shifts', { ...EARLY, ...terms })).toMatchObject(refusal);
  expect(await admin.send('PATCH', `/shifts/${id}`, terms)).toMatchObject(refusal);
});
