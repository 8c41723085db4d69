import { describe, expect, it } from 'vitest';
import { waited } from '../../../../test/api/caller';
import { standingOf, startTuesday, TUESDAY } from '../../../../test/api/daily';
import { penaltiesOn, planOneTask } from '../../../../test/api/settled';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

describe('a report', () => {
  it('needs a plan, and covers each planned task and no other', async () => {
    const { assign, plan, report, rye, flour } = await startTuesday(server);
    expect((await report({ [rye]: true })).body.code).toBe('no_plan');
    await plan([rye, flour]);
    expect((await report({ [rye]: true })).body.detail).toBe('Say whether “Order flour” is done.');
    const other = await assign('Sweep');
    expect((await report({ [rye]: true, [flour]: true, [other]: true })).body.code).toBe('task_not_planned');
  });

  it('cannot come before its work date', async () => {
    const { employee } = await startTuesday(server);
    const reportWednesday = await planOneTask(employee, '2027-02-03');
    await expect(reportWednesday()).rejects.toThrow('day_not_begun');
    server.setClock('2027-02-03 00:00');
    expect((await reportWednesday()).late).toBe(false);
  });

  it('completes the tasks marked done, and can be amended until close', async () => {
    const { employee, plan, report, rye, flour } = await startTuesday(server);
    await plan([rye, flour]);
    server.setClock(`${TUESDAY} 18:00:59`);
    await report({ [rye]: true, [flour]: false });
    expect((await employee.get('/today')).tasks).toMatchObject([{ status: 'done' }, { status: 'accepted' }]);
    expect((await standingOf(employee)).currentStreak).toBe(1);

    server.setClock(`${TUESDAY} 18:59`);
    expect((await report({ [rye]: true, [flour]: true })).body.late).toBe(false);
    expect((await standingOf(employee)).currentStreak).toBe(2);
  });

  it.each([
    { time: '18:01', done: true, penalties: ['late_report'], currentStreak: 2, points: -1 },
    { time: '17:00', done: false, penalties: [], currentStreak: 0, points: 0 },
    { time: '19:00', done: true, penalties: ['missing_report'], currentStreak: 0, points: -2 },
  ])('at $time with done $done leaves streak $currentStreak and $points points', async (row) => {
    const { time, done, penalties, ...standing } = row;
    const { employee, manager, plan, report, rye } = await startTuesday(server);
    await plan([rye]);
    server.setClock(`${TUESDAY} ${time}`);
    const { body } = await report({ [rye]: done });
    await server.goTo(`${TUESDAY} 19:00`);

    expect(await penaltiesOn(employee, TUESDAY)).toEqual(penalties);
    expect(await standingOf(employee)).toMatchObject(standing);
    const [day] = (await manager.get(`/routine-days?month=2027-02&memberId=${employee.id}`)).items;
    expect(day).toMatchObject({ report: body, outcome: standing.currentStreak ? 'completed' : 'missed' });
  });

  it('keeps an amendment after close beside what was judged', async () => {
    const { employee, plan, report, rye } = await startTuesday(server);
    await plan([rye]);
    await report({ [rye]: false });
    await server.goTo(`${TUESDAY} 20:00`);
    expect((await report({ [rye]: true })).body).toMatchObject({
      items: [{ done: false }],
      afterClose: { items: [{ done: true }] },
    });
    expect((await standingOf(employee)).currentStreak).toBe(0);
  });

  it.each([0, 5])(
    'after %i min in a queue does not count a task that the member had cancelled',
    async (wait) => {
      const { employee, plan, report } = await startTuesday(server);
      const { id } = await employee.post('/tasks', { title: 'Tidy up' });
      await plan([id]);
      await employee.delete(`/tasks/${id}`);
      server.setClock(`${TUESDAY} 17:00`);
      expect((await report({ [id]: true }, waited(wait))).body.items).toMatchObject([
        { title: 'Tidy up', done: false },
      ]);
    },
  );

  it('is never refused from a queue because the plan or a task changed', async () => {
    const { employee, manager, assign, plan, report, rye, flour } = await startTuesday(server);
    const oven = await assign('Clean oven');
    server.setClock(`${TUESDAY} 09:20`);
    await plan([rye, oven]);
    await manager.delete(`/tasks/${rye}`);
    const { body } = await report({ [rye]: true, [flour]: true }, waited(5));
    expect(body.items).toMatchObject([
      { title: 'Bake rye', done: true },
      { title: 'Clean oven', done: false },
      { title: 'Order flour', done: true },
    ]);
    expect((await employee.get(`/tasks/${flour}`)).status).toBe('done');
  });

  it('from after close is kept when an earlier one arrives behind it', async () => {
    const { plan, report, rye } = await startTuesday(server);
    await plan([rye]);
    await server.goTo(`${TUESDAY} 19:05`);
    await report({ [rye]: true });
    expect((await report({ [rye]: false }, waited(10))).body).toMatchObject({
      items: [{ done: false }],
      afterClose: { items: [{ done: true }] },
    });
  });

  it('for a locked month is refused, or kept if it waited, and changes no figure', async () => {
    const { admin, employee, manager, plan, report, rye } = await startTuesday(server);
    await plan([rye]);
    await server.goTo('2027-03-01 08:00');
    await admin.put('/month-locks/2027-02');
    const before = await standingOf(employee);

    expect((await report({ [rye]: true })).body.code).toBe('month_locked');
    expect((await report({ [rye]: true }, waited((26 * 24 + 15) * 60))).status).toBe(200);
    const [sync] = (await manager.get('/approvals')).lateSyncs;
    const decision = await manager.send('POST', `/late-syncs/${sync.id}/decision`, { status: 'approved' });
    expect(decision.body.code).toBe('month_locked');
    expect(await standingOf(employee)).toEqual(before);
  });
});

it('shows plans and reports, and hints at them, only to the member and their reviewers', async () => {
  const { employee, manager, colleague, plan, rye } = await startTuesday(server);
  const [reviewer, bystander] = await Promise.all([manager.listen(), colleague.listen()]);
  await plan([rye]);
  await expect.poll(() => reviewer.hints).toContainEqual({ topic: 'daily', id: employee.id });
  expect(bystander.hints).toEqual([]);
  expect((await colleague.send('GET', `/routine-days?month=2027-02&memberId=${employee.id}`)).status).toBe(
    403,
  );
  reviewer.close();
  bystander.close();
});
