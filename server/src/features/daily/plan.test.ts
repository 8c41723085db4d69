import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { waited } from '../../../../test/api/caller';
import { createCompany } from '../../../../test/api/company';
import { startTuesday, TUESDAY } from '../../../../test/api/daily';
import { at } from '../../../../test/api/server';
import { penaltiesOn, planOneTask } from '../../../../test/api/settled';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

describe('a plan', () => {
  it('accepts its pending tasks, and shows on Today', async () => {
    const { employee, plan, rye, flour } = await startTuesday(server);
    const { status, body } = await plan([flour, rye, flour]);
    expect(status).toBe(200);
    expect(body).toMatchObject({ memberId: employee.id, date: TUESDAY, taskIds: [flour, rye], late: false });
    expect((await employee.get(`/tasks/${rye}`)).status).toBe('accepted');
    expect((await employee.get('/today')).plans).toContainEqual(body);
  });

  it('holds at least one task, each its own, and open or done that day', async () => {
    const { manager, employee, plan, rye, flour } = await startTuesday(server);
    const stranger = (await createCompany(server)).admin;
    const [doneYesterday] = (await employee.get('/tasks?view=done')).items;
    await manager.delete(`/tasks/${flour}`);
    await employee.post(`/tasks/${rye}/moves`, { to: 'done' });

    expect((await plan([])).status).toBe(400);
    expect((await plan([(await stranger.post('/tasks', { title: 'Theirs' })).id])).status).toBe(404);
    const managers = await manager.post('/tasks', { title: 'Private' });
    for (const id of [managers.id, flour, doneYesterday.id]) {
      expect((await plan([rye, id])).body.code).toBe('task_not_plannable');
    }
    expect((await plan([rye, managers.id], waited(5))).body.detail).toBe('A plan holds only your own tasks.');
    expect((await plan([rye])).status).toBe(200);
  });

  it('is for the current work date or the next working day', async () => {
    const { admin, employee, rye } = await startTuesday(server);
    await admin.post('/holidays', { date: '2027-02-08', name: 'Carnival' });
    await server.goTo('2027-02-05 16:00');
    const statusFor = async (day: string) =>
      (await employee.send('PUT', `/daily-plans/2027-02-${day}`, { taskIds: [rye] })).status;
    const statuses = await Promise.all(['04', '05', '06', '08', '09', '10'].map(statusFor));
    expect(statuses).toEqual([409, 200, 409, 409, 200, 409]);
  });

  it('can change through the minute of its deadline, and is then frozen', async () => {
    const { plan, rye, flour } = await startTuesday(server);
    const first = (await plan([rye])).body;
    server.setClock(`${TUESDAY} 09:30:59`);
    expect((await plan([flour])).body).toMatchObject({
      id: first.id,
      taskIds: [flour],
      submittedAt: first.submittedAt,
      late: false,
    });
    server.setClock(`${TUESDAY} 09:31`);
    expect((await plan([rye])).body.code).toBe('plan_frozen');
  });

  it.each(['09:10', '09:40'])(
    'that arrived at %s stays frozen for a change that claims a long wait',
    async (time) => {
      const { assign, plan, rye, flour } = await startTuesday(server);
      server.setClock(`${TUESDAY} ${time}`);
      await plan([rye, flour], waited(30));
      server.setClock(`${TUESDAY} 17:00`);
      expect((await plan([rye], waited(460))).body.taskIds).toEqual([rye, flour]);
      expect((await plan([rye, flour, await assign('Sweep')], waited(455))).body.code).toBe('plan_frozen');
    },
  );

  it('is not undone by an older version from another device', async () => {
    const { plan, rye, flour } = await startTuesday(server);
    server.setClock(`${TUESDAY} 09:32`);
    await plan([rye]);
    expect((await plan([flour], waited(5))).body).toMatchObject({ taskIds: [rye], late: false });
  });

  it('is late after its deadline, and never also missing', async () => {
    const { employee, plan, report, rye } = await startTuesday(server);
    server.setClock(`${TUESDAY} 09:31`);
    expect((await plan([rye])).body.late).toBe(true);
    await report({ [rye]: true });
    await server.goTo(`${TUESDAY} 19:00`);
    expect(await penaltiesOn(employee, TUESDAY)).toEqual(['late_plan']);
  });

  it('is not late for someone who joined after the deadline', async () => {
    const { join } = await startTuesday(server);
    server.setClock(`${TUESDAY} 11:00`);
    const joiner = await join('Jo Joiner');
    await planOneTask(joiner, TUESDAY);
    expect((await joiner.get('/today')).plans).toMatchObject([{ late: false }]);
  });

  it('belongs to the date on which a night shift began', async () => {
    const { admin, employee, plan, report, rye } = await startTuesday(server);
    const night = await admin.post('/shifts', { name: 'Night', start: '22:00', end: '06:00', weekdays: [2] });
    await admin.post('/shift-assignments', { memberId: employee.id, shiftId: night.id, from: TUESDAY });
    await server.goTo('2027-02-03 00:10');
    expect((await plan([rye])).body.late).toBe(true);
    await server.goTo('2027-02-03 06:10');
    expect((await report({ [rye]: true })).body.late).toBe(false);
  });
});

describe('a queued plan', () => {
  it('is kept when its tasks were cancelled, reassigned or postponed meanwhile, which excuses them', async () => {
    const { manager, colleague, assign, plan, rye, flour } = await startTuesday(server);
    const [oven, tills] = [
      await assign('Clean oven'),
      await assign('Count tills', { dueDate: '2027-02-05' }),
    ];
    server.setClock(`${TUESDAY} 09:35`);
    await manager.delete(`/tasks/${rye}`);
    await manager.patch(`/tasks/${flour}`, { assigneeId: colleague.id });
    await manager.patch(`/tasks/${oven}`, { dueDate: '2027-02-04' });

    expect((await plan([rye, flour, oven, tills], waited(10))).body).toMatchObject({
      taskIds: [rye, flour, oven, tills],
      excusedTaskIds: [rye, flour, oven],
      submittedAt: at(`${TUESDAY} 09:25`),
      late: false,
    });
  });

  it('is kept when its only task was cancelled while the phone was offline for two days', async () => {
    const { manager, employee, rye } = await startTuesday(server);
    await manager.delete(`/tasks/${rye}`);
    server.setClock('2027-02-04 09:10');
    expect(
      (await employee.put('/daily-plans/2027-02-04', { taskIds: [rye] }, waited(5))).excusedTaskIds,
    ).toEqual([rye]);
  });

  it('and its report go on without a task that the server never took', async () => {
    const { plan, report, rye } = await startTuesday(server);
    const refused = randomUUID();
    expect((await plan([rye, refused], waited(5))).body.taskIds).toEqual([rye]);
    expect((await report({ [rye]: true, [refused]: true }, waited(4))).body.items).toHaveLength(1);
  });

  it('cannot count yesterday’s work again', async () => {
    const { employee, plan } = await startTuesday(server);
    const [doneYesterday] = (await employee.get('/tasks?view=done')).items;
    expect((await plan([doneYesterday.id], waited(1))).body.code).toBe('task_not_plannable');
  });

  it('cannot skip a day with a task that was cancelled days ago', async () => {
    const { manager, employee, rye, flour } = await startTuesday(server);
    await manager.delete(`/tasks/${rye}`);
    await server.goTo('2027-02-05 09:10');
    const planFriday = (taskIds: string[]) =>
      employee.send('PUT', '/daily-plans/2027-02-05', { taskIds }, waited(5));
    expect((await planFriday([rye])).status).toBe(409);
    expect((await planFriday([rye, flour])).body).toMatchObject({ taskIds: [flour], excusedTaskIds: [] });
  });
});
