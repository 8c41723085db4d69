import { describe, expect, it } from 'vitest';
import type { TestMember } from '../../../../test/api/company';
import { standingOf, startTuesday, TUESDAY } from '../../../../test/api/daily';
import { penaltiesOn } from '../../../../test/api/settled';
import { noticesOf } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

const latestPlanOf = async (member: TestMember) =>
  (await member.get('/routine-days?month=2027-02')).items[0].plan;
const tick = (member: TestMember, id: string) => member.post(`/tasks/${id}/moves`, { to: 'done' });

describe('a planned task', () => {
  it('is excused when someone else cancels, reassigns or postpones it, and keeps its title', async () => {
    const { manager, employee, colleague, assign, plan, report, rye, flour } = await startTuesday(server);
    const [oven, tills] = [await assign('Clean oven'), await assign('Count tills')];
    await plan([rye, flour, oven, tills]);
    server.setClock(`${TUESDAY} 12:00`);
    await manager.delete(`/tasks/${rye}`);
    await manager.patch(`/tasks/${flour}`, { assigneeId: colleague.id });
    await manager.patch(`/tasks/${oven}`, { dueDate: '2027-02-03' });

    const { excusedTaskIds, tasks } = await latestPlanOf(employee);
    expect(excusedTaskIds).toEqual([rye, flour, oven]);
    expect(tasks[0].title).toBe('Bake rye');
    await report({ [tills]: true });
    expect((await standingOf(employee)).currentStreak).toBe(2);
  });

  it('skips the day, with no report due, when it was the only one', async () => {
    const { manager, employee, plan, rye } = await startTuesday(server);
    await plan([rye]);
    await manager.delete(`/tasks/${rye}`);
    await server.goTo(`${TUESDAY} 19:00`);
    expect(await penaltiesOn(employee, TUESDAY)).toEqual([]);
    expect((await standingOf(employee)).currentStreak).toBe(1);
  });

  it('is not excused by its own member, once done, by a move up to the day, or after close', async () => {
    const { manager, employee, assign, plan, rye, flour } = await startTuesday(server);
    const own = (await employee.post('/tasks', { title: 'Tidy up' })).id;
    const overdue = await assign('Clean oven', { dueDate: '2027-02-01' });
    await plan([own, rye, overdue, flour]);

    await employee.patch(`/tasks/${own}`, { dueDate: '2027-02-09' });
    await tick(employee, rye);
    await manager.delete(`/tasks/${rye}`);
    await manager.patch(`/tasks/${overdue}`, { dueDate: TUESDAY });
    server.setClock(`${TUESDAY} 19:00`);
    await manager.delete(`/tasks/${flour}`);
    expect((await latestPlanOf(employee)).excusedTaskIds).toEqual([]);
  });
});

describe('encouragement', () => {
  it('comes once a day, when a completion leaves exactly one planned task', async () => {
    const { employee, assign, plan, rye, flour } = await startTuesday(server);
    const [oven, tills] = [await assign('Clean oven'), await assign('Count tills')];
    await plan([rye, flour, oven]);
    await tick(employee, rye);
    expect(await noticesOf(employee, 'encouragement')).toEqual([]);

    await tick(employee, flour);
    await plan([rye, flour, oven, tills]);
    await tick(employee, oven);
    expect(await noticesOf(employee, 'encouragement')).toMatchObject([{ refId: oven }]);
  });

  it('does not follow a task outside the plan', async () => {
    const { employee, plan, rye, flour } = await startTuesday(server);
    await plan([rye]);
    await tick(employee, flour);
    expect(await noticesOf(employee, 'encouragement')).toEqual([]);
  });
});
