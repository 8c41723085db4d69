import { expect, it } from 'vitest';
import { waited } from '../../../../test/api/caller';
import type { TestMember } from '../../../../test/api/company';
import { standingOf, startTuesday, TUESDAY } from '../../../../test/api/daily';
import { at } from '../../../../test/api/server';
import { penaltiesOn } from '../../../../test/api/settled';
import { noticesOf } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

const lateSyncsFor = async (reviewer: TestMember) => (await reviewer.get('/approvals')).lateSyncs;
const decide = (reviewer: TestMember, { id }: { id: string }, decision: object = { status: 'approved' }) =>
  reviewer.send('POST', `/late-syncs/${id}/decision`, decision);

it('judges a report that waited 15 min by its own time, even once the day has closed', async () => {
  const { employee, manager, plan, report, rye } = await startTuesday(server);
  await plan([rye]);
  await server.goTo(`${TUESDAY} 19:10`);
  await report({ [rye]: true }, waited(15.9));
  expect(await penaltiesOn(employee, TUESDAY)).toEqual(['late_report']);
  expect(await lateSyncsFor(manager)).toEqual([]);
});

it('judges a plan that waited 16 min by arrival, and shows a reviewer both times', async () => {
  const { manager, plan, rye } = await startTuesday(server);
  server.setClock(`${TUESDAY} 09:40`);
  expect((await plan([rye], waited(16))).body).toMatchObject({
    late: true,
    submittedAt: at(`${TUESDAY} 09:40`),
  });
  expect(await lateSyncsFor(manager)).toMatchObject([
    { plan: { actedAt: at(`${TUESDAY} 09:24`), arrivedAt: at(`${TUESDAY} 09:40`) }, points: 1 },
  ]);
  expect(await noticesOf(manager, 'approval-needed')).toHaveLength(1);
});

it('notifies the member that the time of a delayed plan awaits approval', async () => {
  const { employee, plan, rye } = await startTuesday(server);
  server.setClock(`${TUESDAY} 09:40`);
  await plan([rye], waited(16));
  expect(await noticesOf(employee, 'approval-needed')).toMatchObject([
    { title: 'The time of your plan for Tue 2 Feb awaits approval' },
  ]);
});

it('asks nobody about a long wait that cost nothing', async () => {
  const { manager, plan, report, rye } = await startTuesday(server);
  await plan([rye]);
  server.setClock(`${TUESDAY} 17:00`);
  await report({ [rye]: true }, waited(120));
  expect(await lateSyncsFor(manager)).toEqual([]);
});

it('repairs a whole day spent offline, with its amendments, by one decision', async () => {
  const { employee, manager, plan, report, rye, flour } = await startTuesday(server);
  await server.goTo('2027-02-03 09:00');
  await plan([rye], waited(24 * 60));
  await plan([rye, flour], waited(24 * 60 - 10));
  await report({ [rye]: true, [flour]: false }, waited(16 * 60));
  await report({ [rye]: true, [flour]: true }, waited(14.5 * 60));
  expect(await standingOf(employee)).toMatchObject({ points: -4, currentStreak: 0 });

  const syncs = await lateSyncsFor(manager);
  expect(syncs).toMatchObject([{ points: 4, costsStreak: true }]);
  expect(await noticesOf(manager, 'approval-needed')).toHaveLength(1);
  await decide(manager, syncs[0]);
  expect(await standingOf(employee)).toMatchObject({ points: 0, currentStreak: 2 });
  expect(await noticesOf(employee, 'late-sync-decided')).toHaveLength(1);
  expect(await lateSyncsFor(manager)).toEqual([]);
});

it('holds an amendment that was made before close and arrived after it', async () => {
  const { admin, employee, manager, plan, report, rye } = await startTuesday(server);
  await plan([rye]);
  await report({ [rye]: false });
  await server.goTo(`${TUESDAY} 21:00`);
  await report({ [rye]: true }, waited(150));
  expect((await standingOf(employee)).currentStreak).toBe(0);

  await decide(manager, (await lateSyncsFor(manager))[0]);
  expect(await standingOf(employee)).toMatchObject({ points: 0, currentStreak: 2 });
  expect((await employee.get('/today')).reports).toContainEqual(
    expect.objectContaining({ date: TUESDAY, afterClose: null }),
  );
  expect((await admin.get('/audit-log')).items[0]).toMatchObject({ kind: 'discipline', actorId: manager.id });
});

it.each([
  { how: 'from the same queue', wait: 30 },
  { how: 'online, on the frozen plan', wait: 0 },
])('holds a change to a plan that arrived after the deadline, with the report $how', async ({ wait }) => {
  const { employee, manager, plan, report, rye, flour } = await startTuesday(server);
  await plan([rye]);
  server.setClock(`${TUESDAY} 17:00`);
  expect((await plan([flour], waited(460))).body.taskIds).toEqual([rye]);
  expect(await noticesOf(employee, 'plan-change-held')).toHaveLength(1);
  await employee.post(`/tasks/${flour}/moves`, { to: 'done' });
  await report(wait ? { [flour]: true } : { [rye]: false }, waited(wait));
  await server.goTo(`${TUESDAY} 19:00`);
  expect((await standingOf(employee)).currentStreak).toBe(0);

  const [sync] = await lateSyncsFor(manager);
  expect(sync).toMatchObject({ costsStreak: true, plan: { held: { droppedTitles: ['Bake rye'] } } });
  await decide(manager, sync);
  expect(await standingOf(employee)).toMatchObject({ points: 0, currentStreak: 2 });
});

it('withdraws its question when a later version is on time by itself', async () => {
  const { manager, plan, rye, flour } = await startTuesday(server);
  server.setClock(`${TUESDAY} 09:35`);
  await plan([rye], waited(25));
  expect((await plan([rye, flour], waited(10))).body.late).toBe(false);
  expect(await lateSyncsFor(manager)).toEqual([]);
});

it('is decided once, by a reviewer, and rejected only with a reason', async () => {
  const { employee, manager, join, plan, rye } = await startTuesday(server);
  const otherManager = await join('Otto Other', { role: 'manager' });
  server.setClock(`${TUESDAY} 10:00`);
  await plan([rye], waited(45));
  const [sync] = await lateSyncsFor(manager);

  expect(await lateSyncsFor(otherManager)).toEqual([]);
  expect((await decide(otherManager, sync)).status).toBe(403);
  expect((await decide(manager, sync, { status: 'rejected' })).status).toBe(400);
  expect((await decide(manager, sync, { status: 'rejected', reason: 'You were online' })).status).toBe(200);
  expect((await decide(manager, sync)).status).toBe(409);
  await server.goTo(`${TUESDAY} 19:00`);
  expect(await penaltiesOn(employee, TUESDAY)).toContain('late_plan');
});
