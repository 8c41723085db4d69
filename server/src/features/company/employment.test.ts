import { scheduledDay } from '@tam/core/schedule/scheduled-day';
import { expect, test } from 'vitest';
import { createOffice, type TestMember } from '../../../../test/api/company';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

/** The days of February that exist for a member. */
async function daysOf(admin: TestMember, member: TestMember) {
  const { items } = await admin.get(`/attendance-days?month=2027-02&memberId=${member.id}`);
  return items.map(({ date }) => Number(date.slice(8)));
}

test('a last day in the past takes away the days after it, and their penalties', async () => {
  const { admin, employee } = await createOffice(server);
  await server.goTo('2027-02-04 20:00');
  expect(await admin.patch(`/members/${employee.id}`, { endDate: '2027-02-02' })).toMatchObject({
    points: -8,
  });
  expect(await daysOf(admin, employee)).toEqual([1, 2]);

  expect(await admin.patch(`/members/${employee.id}`, { endDate: null })).toMatchObject({ points: -16 });
  await server.goTo('2027-02-05 20:00');
  expect(await daysOf(admin, employee)).toEqual([1, 2, 3, 4, 5]);
});

test('someone who joins ahead of their first day has no days until then', async () => {
  const { admin, employee } = await createOffice(server);
  await admin.patch(`/members/${employee.id}`, { startDate: '2027-02-04' });
  await server.goTo('2027-02-02 20:00');
  await server.goTo('2027-02-05 20:00');
  expect(await daysOf(admin, employee)).toEqual([4, 5]);

  const answer = await admin.send('PATCH', `/members/${employee.id}`, { endDate: '2027-02-03' });
  expect(answer.body).toMatchObject({ status: 400, errors: { endDate: expect.any(String) } });
});

test.each([
  [null, [1, 2, 3, 4, 9, 10]],
  ['2027-02-02', [1, 2, 9, 10]],
])('a leaver whose last day was %s returns with no days for the time away', async (endDate, days) => {
  const { admin, employee } = await createOffice(server);
  await server.goTo('2027-02-04 12:00');
  await admin.patch(`/members/${employee.id}`, { active: false, endDate });
  await server.goTo('2027-02-09 12:00');
  expect(await admin.patch(`/members/${employee.id}`, { active: true })).toMatchObject({ endDate: null });
  await server.goTo('2027-02-10 20:00');
  // A backdated holiday settles the time away again.
  await admin.post('/holidays', { date: '2027-02-03', name: 'Founding day' });
  expect(await daysOf(admin, employee)).toEqual(days);
});

test('dates in a locked month are refused, unless they change none of its days', async () => {
  server.setClock('2027-01-28 07:00');
  const { admin, employee } = await createOffice(server);
  await server.goTo('2027-02-02 12:00');
  await admin.put('/month-locks/2027-01');
  const edit = (changes: object) => admin.send('PATCH', `/members/${employee.id}`, changes);

  expect((await edit({ endDate: '2027-01-29' })).body.code).toBe('month_locked');
  expect((await edit({ startDate: '2027-02-01' })).body.code).toBe('month_locked');
  expect((await edit({ startDate: '2019-05-01', endDate: '2027-01-31' })).status).toBe(200);
});

test("rules and duties change from tomorrow, and at once on a member's first day", async () => {
  const { admin, employee, join } = await createOffice(server);
  await server.goTo('2027-02-03 08:00');
  const newcomer = await join('Nina New', { clocksIn: false });
  await admin.patch(`/members/${employee.id}`, { clocksIn: false });
  await admin.patch('/company', { lateGraceMin: 0 });
  const termsOf = async (member: TestMember, date: string) => {
    const { rules, clocksIn, plansDaily } = scheduledDay((await member.get('/me')).schedule, date);
    return [rules.lateGraceMin, clocksIn, plansDaily];
  };

  expect(await termsOf(employee, '2027-02-03')).toEqual([10, true, true]);
  expect(await termsOf(employee, '2027-02-04')).toEqual([0, false, true]);
  expect(await termsOf(newcomer, '2027-02-03')).toEqual([0, false, true]);
});
