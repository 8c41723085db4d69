import { beforeEach, describe, expect, test } from 'vitest';
import { createCompany, createOffice, type TestMember } from '../../../../test/api/company';
import { balanceOf, grantLeave, leaveFrom } from '../../../../test/api/leave';
import { dayOf } from '../../../../test/api/settled';
import { noticesOf } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();
let admin: TestMember, manager: TestMember, employee: TestMember, colleague: TestMember;
beforeEach(async () => {
  ({ admin, manager, employee, colleague } = await createOffice(server));
});

const ask = (body: object, member = employee) => member.send('POST', '/leave-requests', body);
const decide = (reviewer: TestMember, id: string, body: object = { status: 'approved' }) =>
  reviewer.send('POST', `/leave-requests/${id}/decision`, body);
const cancel = (member: TestMember, id: string) => member.send('POST', `/leave-requests/${id}/cancel`);
const statusesOf = (answers: { status: number }[]) => answers.map(({ status }) => status).sort();

describe('asking', () => {
  test('leave over New Year is charged to both years', async () => {
    await grantLeave(employee, manager, leaveFrom('2027-03-01', '2027-03-11'));
    expect(await grantLeave(employee, manager, leaveFrom('2027-12-29', '2028-01-04'))).toMatchObject({
      days: 5,
    });
    expect(await balanceOf(employee)).toMatchObject({ taken: 12, remaining: 0 });
    expect(await balanceOf(employee, 2028)).toMatchObject({ taken: 2, remaining: 10 });
  });

  test('a request sent twice and approved twice, all at once, counts once', async () => {
    const week = leaveFrom('2027-10-04', '2027-10-08');
    expect(statusesOf(await Promise.all([ask(week), ask(week)]))).toEqual([201, 409]);
    const { items } = await employee.get('/leave-requests');
    expect(items).toHaveLength(1);

    const decisions = await Promise.all([decide(manager, items[0].id), decide(admin, items[0].id)]);
    expect(statusesOf(decisions)).toEqual([200, 409]);
    expect(await noticesOf(employee, 'leave-decided')).toMatchObject([{ refId: items[0].id }]);
    expect(await balanceOf(employee)).toMatchObject({ taken: 5, pending: 0, remaining: 7 });
  });

  test('four requests at once cannot overdraw three days', async () => {
    await grantLeave(employee, manager, leaveFrom('2027-03-01', '2027-03-11'));
    const answers = await Promise.all([1, 2, 3, 4].map((day) => ask(leaveFrom(`2027-06-0${day}`))));
    expect(statusesOf(answers)).toEqual([201, 201, 201, 409]);
    expect(await balanceOf(employee)).toMatchObject({ pending: 3, remaining: 3 });
  });

  test('sick and unpaid leave need no balance, but hold their dates', async () => {
    await grantLeave(employee, manager, leaveFrom('2027-03-01', '2027-03-31', { type: 'sick' }));
    await ask(leaveFrom('2027-04-01', '2027-04-30', { type: 'unpaid' }));
    expect(await balanceOf(employee)).toMatchObject({ taken: 0, pending: 0, remaining: 12 });
    expect((await ask(leaveFrom('2027-04-30'))).body.code).toBe('leave_overlap');
  });

  test.each([
    ['an end before the start', leaveFrom('2027-03-02', '2027-03-01'), 400],
    ['a date that does not exist', leaveFrom('2027-02-30'), 400],
    ['decades', leaveFrom('2027-03-01', '2099-03-01', { type: 'unpaid' }), 400],
    ['a weekend', leaveFrom('2027-03-06', '2027-03-07'), 409],
  ])('%s is refused beside its field', async (_, body, status) => {
    const answer = await ask(body);
    expect(answer.status).toBe(status);
    expect(answer.body.errors.start ?? answer.body.errors.end).toBeTruthy();
  });

  test('only a reviewer can enter a request for someone else', async () => {
    const body = leaveFrom('2027-02-02', '2027-02-03', { type: 'sick', memberId: employee.id });
    expect((await ask(body, colleague)).status).toBe(403);
    expect((await ask(body, (await createCompany(server)).admin)).status).toBe(404);
    expect((await ask(body, manager)).body).toMatchObject({ memberId: employee.id, status: 'pending' });
    expect(await noticesOf(employee, 'leave-changed')).toHaveLength(1);
  });
});

describe('deciding', () => {
  test('nobody approves their own leave while someone else could', async () => {
    await admin.patch(`/members/${colleague.id}`, { role: 'admin' });
    for (const member of [employee, manager, admin]) {
      const { body } = await ask(leaveFrom('2027-03-01'), member);
      expect((await decide(member, body.id)).status).toBe(403);
      expect((await member.get('/leave-requests')).items).toMatchObject([{ status: 'pending' }]);
    }
  });

  test('the only admin approves their own, and it is marked', async () => {
    expect(await grantLeave(admin, admin, leaveFrom('2027-03-01'))).toMatchObject({ selfApproved: true });
  });

  test('rejecting needs a reason, which the member is told, and frees the dates', async () => {
    const { body } = await ask(leaveFrom('2027-03-01'));
    expect((await decide(manager, body.id, { status: 'rejected', reason: ' ' })).status).toBe(400);
    await decide(manager, body.id, { status: 'rejected', reason: 'Stocktaking' });
    expect(await noticesOf(employee, 'leave-decided')).toMatchObject([{ body: 'Mon 1 Mar: Stocktaking' }]);
    expect((await ask(leaveFrom('2027-03-01'))).status).toBe(201);
  });

  test('the balance is checked again on approval', async () => {
    const first = await ask(leaveFrom('2027-03-01', '2027-03-05'));
    const second = await ask(leaveFrom('2027-03-08', '2027-03-12'));
    await admin.patch('/company', { leaveDaysPerYear: 6 });
    const decisions = await Promise.all([decide(manager, first.body.id), decide(admin, second.body.id)]);
    expect(statusesOf(decisions)).toEqual([200, 409]);
    expect(await balanceOf(employee)).toMatchObject({ remaining: 1 });
  });

  test('Approvals shows the balance after and who else is off', async () => {
    await grantLeave(colleague, admin, leaveFrom('2027-03-03', '2027-03-09'));
    await ask(leaveFrom('2027-03-01', '2027-03-03', { halfEnd: true }));
    await ask(leaveFrom('2027-03-01'), colleague);
    expect((await manager.get('/approvals')).leaveRequests).toMatchObject([
      {
        memberName: 'Anna Baker',
        balanceAfter: [{ year: 2027, days: 9.5 }],
        othersOff: { names: ['Carl Cook'], count: 1 },
      },
    ]);
    expect(await noticesOf(manager, 'approval-needed')).toHaveLength(1);
  });
});

describe('cancelling', () => {
  test('a pending request is withdrawn by its member alone', async () => {
    const { body } = await ask(leaveFrom('2027-03-01'));
    expect((await cancel(colleague, body.id)).status).toBe(403);
    expect((await cancel(manager, body.id)).status).toBe(409);
    expect((await cancel(employee, body.id)).body.status).toBe('cancelled');
    expect((await decide(manager, body.id)).status).toBe(409);
  });

  test('backdated leave repairs an absence, and a reviewer who cancels it refunds it', async () => {
    await server.goTo('2027-02-03 07:00');
    const tuesday = () => dayOf(employee, '2027-02-02');
    const { id } = await grantLeave(employee, manager, leaveFrom('2027-02-02'));
    expect(await tuesday()).toMatchObject({ status: 'leave', leaveDays: 1 });

    expect((await cancel(employee, id)).status).toBe(409);
    await cancel(manager, id);
    expect(await tuesday()).toMatchObject({ status: 'absent', leaveDays: 0 });
    expect(await balanceOf(employee)).toMatchObject({ remaining: 12 });
  });
});

describe('counting again', () => {
  test('a holiday gives a day back, removing it takes the day again, and the member is told', async () => {
    await grantLeave(employee, manager, leaveFrom('2027-03-01', '2027-03-05'));
    await ask(leaveFrom('2027-03-03'), colleague);
    const holiday = await admin.post('/holidays', { date: '2027-03-03', name: 'Founders Day' });
    expect(await balanceOf(employee)).toMatchObject({ taken: 4 });
    expect(await balanceOf(colleague)).toMatchObject({ pending: 0 });
    expect(await noticesOf(employee, 'leave-changed')).toMatchObject([
      { title: 'Your leave now counts as 4 days' },
    ]);

    await admin.delete(`/holidays/${holiday.id}`);
    expect(await balanceOf(employee)).toMatchObject({ taken: 5 });
    expect(await balanceOf(colleague)).toMatchObject({ pending: 1 });
  });

  test('going part-time charges only the days still worked', async () => {
    await grantLeave(employee, manager, leaveFrom('2027-03-01', '2027-03-12'));
    const shift = await admin.post('/shifts', {
      name: 'Short',
      start: '09:00',
      end: '13:00',
      weekdays: [1, 6],
    });
    await admin.post('/shift-assignments', { memberId: employee.id, shiftId: shift.id, from: '2027-03-06' });
    expect((await employee.get('/leave-requests')).items).toMatchObject([{ days: 7 }]);
  });
});

test('colleagues see that someone is off, never why', async () => {
  await grantLeave(employee, manager, leaveFrom('2027-02-26', '2027-03-02', { type: 'sick' }));
  await ask(leaveFrom('2027-03-08'));
  const calendarOf = async (member: TestMember) => (await member.get('/leave-calendar?month=2027-03')).items;

  const span = { start: '2027-02-26', end: '2027-03-02', halfStart: false, halfEnd: false };
  expect(await calendarOf(colleague)).toEqual([
    {
      memberId: employee.id,
      name: 'Anna Baker',
      ...span,
      dates: ['2027-03-01', '2027-03-02'],
      request: null,
    },
  ]);
  expect(await calendarOf(manager)).toMatchObject([
    { request: { type: 'sick' } },
    { request: { status: 'pending' } },
  ]);
  for (const path of ['/leave-requests', '/leave-balance', '/leave-adjustments']) {
    expect((await colleague.send('GET', `${path}?memberId=${employee.id}`)).status).toBe(403);
  }
});
