import { expect, test } from 'vitest';
import { createTeam, type TestMember } from '../../../../test/api/company';
import { balanceOf, grantLeave, leaveFrom } from '../../../../test/api/leave';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

/** From 2027 to 2030. */
const allowancesOf = (member: TestMember) =>
  Promise.all([2027, 2028, 2029, 2030].map(async (year) => (await balanceOf(member, year)).allowance));

test("changing the company's allowance leaves past years alone", async () => {
  const { admin, employee } = await createTeam(server);
  server.setClock('2028-01-01 00:30');
  await admin.patch('/company', { leaveDaysPerYear: 15 });
  await admin.patch('/company', { leaveDaysPerYear: 20 });
  server.setClock('2029-06-01 12:00');
  await admin.patch('/company', { leaveDaysPerYear: 25 });
  expect(await allowancesOf(employee)).toEqual([12, 20, 25, 25]);
});

test("a member's own allowance holds from its year on, and a past year's cannot be set", async () => {
  const { admin, manager, employee } = await createTeam(server);
  const path = `/members/${employee.id}/leave-allowance`;
  server.setClock('2028-03-01 12:00');
  await admin.put(path, { days: 30 });
  await admin.put(path, { days: 10, year: 2029, thatYearOnly: true });
  expect(await allowancesOf(employee)).toEqual([12, 30, 10, 30]);
  expect(await allowancesOf(manager)).toEqual([12, 12, 12, 12]);

  await admin.put(path, { days: null, year: 2029 });
  expect(await allowancesOf(employee)).toEqual([12, 30, 12, 12]);
  expect((await admin.send('PUT', path, { days: 5, year: 2027 })).body.code).toBe('year_over');
  expect((await manager.send('PUT', path, { days: 5 })).status).toBe(403);
});

test('a joiner comes with a pro-rata suggestion, which changes nothing until it is taken', async () => {
  const { admin, join } = await createTeam(server);
  server.setClock('2027-07-05 08:00');
  const joiner = await join('Aaron New');
  const { items } = await admin.get('/leave-entitlements?limit=1');
  expect(items).toMatchObject([{ memberId: joiner.id, allowance: 12, ownAllowance: null, proRata: 6 }]);

  await admin.put(`/members/${joiner.id}/leave-allowance`, { days: 6, thatYearOnly: true });
  expect(await allowancesOf(joiner)).toEqual([6, 12, 12, 12]);
});

test('an adjustment needs a reason, changes one year, and is on record', async () => {
  const { admin, employee } = await createTeam(server);
  const adjustment = { memberId: employee.id, days: 1.5 };
  expect((await admin.send('POST', '/leave-adjustments', adjustment)).status).toBe(400);
  await admin.post('/leave-adjustments', { ...adjustment, reason: 'Worked the fair' });

  expect(await balanceOf(employee)).toMatchObject({ allowance: 12, adjustments: 1.5, remaining: 13.5 });
  expect(await balanceOf(employee, 2028)).toMatchObject({ remaining: 12 });
  expect((await employee.get('/leave-adjustments')).items).toMatchObject([{ authorId: admin.id, days: 1.5 }]);
  expect((await admin.get('/audit-log')).items[0]).toMatchObject({
    summary: '1.5 days added to the leave for 2027',
    reason: 'Worked the fair',
  });
});

test('unused days carry over up to the cap that their new year had', async () => {
  const { admin, manager, employee } = await createTeam(server);
  await admin.patch('/company', { carryOverMaxDays: 5 });
  await grantLeave(employee, manager, leaveFrom('2027-03-01', '2027-03-11'));
  server.setClock('2028-01-10 08:00');
  await grantLeave(employee, manager, leaveFrom('2028-02-07', '2028-02-24'));
  expect(await balanceOf(manager, 2028)).toMatchObject({ carriedOver: 5, remaining: 17 });

  server.setClock('2029-01-10 08:00');
  await admin.patch('/company', { carryOverMaxDays: 0 });
  expect(await balanceOf(employee, 2028)).toMatchObject({ carriedOver: 3, taken: 14, remaining: 1 });
  expect(await balanceOf(employee, 2029)).toMatchObject({ carriedOver: 0, remaining: 12 });
});
