import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCompany } from '../../../../test/api/company';
import { completeDays, standingOf, startTuesday, TUESDAY } from '../../../../test/api/daily';
import { penaltiesOn, recordsOf } from '../../../../test/api/settled';
import { noticesOf } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();
const reason = 'The oven broke down';

/** The employee completed Monday, and planned Tuesday without reporting. */
async function missReport() {
  const office = await startTuesday(server);
  await office.plan([office.rye]);
  await server.goTo(`${TUESDAY} 19:00`);
  const [record] = (await office.employee.get('/discipline-records')).items;
  return { ...office, record, voidPath: `/discipline-records/${record.id}/void` };
}

describe('voiding a record', () => {
  it('needs a reason, refunds once, is recorded, and lasts', async () => {
    const { admin, manager, employee, report, rye, voidPath } = await missReport();
    expect((await manager.send('POST', voidPath, { reason: ' ' })).status).toBe(400);
    await Promise.all([manager.post(voidPath, { reason }), manager.post(voidPath, { reason })]);
    await report({ [rye]: true });
    await server.goTo('2027-02-03 08:00');

    expect(await recordsOf(employee)).toMatchObject([
      {
        kind: 'missing_report',
        points: -2,
        voidedAt: expect.any(String),
        voidedBy: manager.id,
        voidReason: reason,
      },
    ]);
    expect(await standingOf(employee)).toMatchObject({ points: 0, currentStreak: 0 });
    expect(await noticesOf(employee, 'penalty-voided')).toHaveLength(1);
    expect((await admin.get('/audit-log')).items[0]).toMatchObject({
      summary: 'Voided: Missing report on Tue 2 Feb',
      reason,
    });
  });

  it('is for the member’s reviewers only', async () => {
    const { manager, employee, join, voidPath } = await missReport();
    const [managersOwn] = await recordsOf(manager);
    const callers = [
      employee,
      await join('Otto Other', { role: 'manager' }),
      (await createCompany(server)).admin,
    ];
    const answers = await Promise.all(callers.map((caller) => caller.send('POST', voidPath, { reason })));
    expect(answers.map(({ status }) => status)).toEqual([403, 403, 404]);
    expect(
      (await manager.send('POST', `/discipline-records/${managersOwn?.id}/void`, { reason })).status,
    ).toBe(403);
  });

  it('is refused in a locked month, as are excusing and disputing', async () => {
    const { admin, manager, employee, record, voidPath } = await missReport();
    await server.goTo('2027-03-01 08:00');
    await admin.put('/month-locks/2027-02');
    const answers = await Promise.all([
      manager.send('POST', voidPath, { reason }),
      manager.send('PUT', `/excused-days/${TUESDAY}`, { memberId: employee.id, reason }),
      employee.send('POST', '/disputes', { recordId: record.id, reason }),
    ]);
    expect(answers.map(({ body }) => body.code)).toEqual(['month_locked', 'month_locked', 'month_locked']);
  });
});

describe('excusing a day', () => {
  it('voids its records and joins the streak across it, paying the badge once', async () => {
    const { manager, employee } = await missReport();
    await completeDays(server, employee, '2027-02-03', '2027-02-08');
    const excuse = () => manager.put(`/excused-days/${TUESDAY}`, { memberId: employee.id, reason });
    await Promise.all([excuse(), excuse()]);

    expect(await penaltiesOn(employee, TUESDAY)).toEqual([]);
    expect(await standingOf(employee)).toMatchObject({ points: 10, currentStreak: 5 });
    expect((await employee.get('/rewards')).items).toMatchObject([{ kind: 'streak_badge', streakLength: 5 }]);
  });

  it('spares a day that is still open, and refuses one that does not exist', async () => {
    const { manager, employee } = await startTuesday(server);
    const excuse = async (date: string) =>
      (await manager.send('PUT', `/excused-days/${date}`, { memberId: employee.id, reason })).status;
    expect(await Promise.all(['2027-01-29', TUESDAY, '2027-02-03'].map(excuse))).toEqual([409, 200, 409]);
    expect((await employee.get('/today')).excusedDays).toEqual([{ date: TUESDAY, reason }]);
    await server.goTo(`${TUESDAY} 19:00`);
    expect(await standingOf(employee)).toMatchObject({ points: 0, currentStreak: 1 });
  });
});

describe('a bonus', () => {
  it('adds to the points, is told to the member, and is seen by their circle only', async () => {
    const { manager, employee, colleague } = await missReport();
    const bonus = { id: randomUUID(), memberId: employee.id, points: 5, reason: 'Stayed late' };
    expect(await manager.post('/rewards', bonus)).toMatchObject({
      ...bonus,
      kind: 'points',
      giverId: manager.id,
    });
    expect((await manager.send('POST', '/rewards', bonus)).status).toBe(409);
    expect((await standingOf(employee)).points).toBe(3);
    expect(await noticesOf(employee, 'reward')).toMatchObject([{ title: 'You got 5 bonus points' }]);
    for (const path of ['/rewards', '/discipline-records', '/standing']) {
      expect((await colleague.send('GET', `${path}?memberId=${employee.id}`)).status).toBe(403);
    }
  });

  it('cannot be given to oneself or to someone else’s report', async () => {
    const { manager, colleague } = await startTuesday(server);
    for (const { id: memberId } of [manager, colleague]) {
      expect((await manager.send('POST', '/rewards', { memberId, points: 5, reason })).status).toBe(403);
    }
  });
});

describe('a dispute', () => {
  it.each([
    { status: 'approved', points: 0 },
    { status: 'rejected', points: -2 },
  ])('that is $status gets a written answer and leaves $points points', async ({ status, points }) => {
    const { manager, employee, record } = await missReport();
    const { id } = await employee.post('/disputes', { recordId: record.id, reason });
    expect((await manager.get('/approvals')).disputes).toMatchObject([
      { id, reason, evidence: record.evidence },
    ]);

    const answer = async (text?: string) =>
      (await manager.send('POST', `/disputes/${id}/decision`, { status, reason: text })).status;
    expect([await answer(), await answer('I asked Carl'), await answer('Again')]).toEqual([400, 200, 409]);
    expect(await recordsOf(employee)).toMatchObject([{ dispute: { status, answer: 'I asked Carl' } }]);
    expect((await standingOf(employee)).points).toBe(points);
    expect(await noticesOf(employee, 'dispute-decided')).toHaveLength(1);
    expect((await manager.get('/approvals')).disputes).toEqual([]);
  });

  it('is raised once, by the member, and a void answers it', async () => {
    const { manager, employee, record, voidPath } = await missReport();
    const dispute = { recordId: record.id, reason: 'I was on a delivery' };
    expect((await manager.send('POST', '/disputes', dispute)).status).toBe(403);
    await employee.post('/disputes', dispute);
    expect((await employee.send('POST', '/disputes', dispute)).body.code).toBe('already_disputed');
    expect((await manager.post(voidPath, { reason })).dispute).toMatchObject({
      status: 'approved',
      answer: reason,
    });
  });
});
