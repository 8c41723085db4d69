import { randomUUID } from 'node:crypto';
import { waited } from '../api/caller';
import { clock, createOffice, metresAway, newPhoto, type TestMember } from '../api/company';
import { leaveFrom } from '../api/leave';
import { at, type TestServer } from '../api/server';
import { planOneTask, recordsOf, takeLeave } from '../api/settled';

export const [YESTERDAY, TODAY, TOMORROW] = ['2027-02-01', '2027-02-02', '2027-02-03'];
export const periodsOn = (date: string) => [{ in: at(`${date} 09:00`), out: at(`${date} 09:45`) }];

const add = async (member: TestMember, path: string, body: object): Promise<string> =>
  (await member.post(path, body)).id;

/** What the colleague does beside the owner, so that the other manager's screens have cause to mention the owner. */
async function overlapWithOwner(colleague: TestMember, deviceId: string) {
  await clock(colleague, 'in', { deviceId });
  await colleague.post('/leave-requests', leaveFrom('2027-02-05', '2027-02-10'));
  await planOneTask(colleague, TODAY);
}

/** A company at 10:00 on its second day, with one of everything. What is personal in it is the owner's. */
export async function furnishCompany(server: TestServer) {
  server.resetClock();
  const { admin, manager, employee: owner, colleague, join, workplace, shift } = await createOffice(server);
  // As near to the owner as a manager gets without reviewing them: their manager's manager.
  const otherManager = await join('Mona Manager', { role: 'manager' });
  for (const { id } of [manager, colleague])
    await admin.patch(`/members/${id}`, { managerId: otherManager.id });
  const deactivated = await join('Dora Gone', { role: 'admin' });

  /** Stands in every text that is for the owner and their reviewers only. */
  const secret = `Private ${randomUUID()}`;
  const ownerName = `Anna ${randomUUID()}`;
  await owner.patch('/me', { name: ownerName });

  server.setClock(`${YESTERDAY} 09:30`);
  await clock(owner, 'in', { note: secret, deviceId: 'old phone' });
  await clock(deactivated, 'in');
  await admin.patch(`/members/${deactivated.id}`, { active: false });
  await server.goTo(`${TODAY} 10:00`);

  const task = await add(owner, '/tasks', { title: secret });
  await owner.post(`/tasks/${await add(owner, '/tasks', { title: secret })}/moves`, { to: 'done' });
  await owner.put(`/daily-plans/${TODAY}`, { taskIds: [task] }, waited(60));
  await manager.put(`/day-overrides/${owner.id}/2027-02-06`, { shiftId: shift.id });
  const [record, disputed] = await recordsOf(owner);
  const forOwner = { memberId: owner.id, reason: secret };
  const project = await add(owner, '/projects', { name: 'Summer menu' });
  const process = await add(manager, '/processes', { name: 'Open up', steps: [{ title: 'Heat the oven' }] });
  await overlapWithOwner(colleague, 'shared phone');
  const away = { ...metresAway(500), note: secret };

  return {
    ...{
      owner,
      colleague,
      manager,
      otherManager,
      admin,
      deactivated,
      secret,
      ownerName,
      task,
      project,
      process,
    },
    id: admin.company.id as string,
    inviteCode: (await admin.get('/company')).inviteCode as string,
    resetCode: (await admin.post(`/members/${colleague.id}/reset-code`)).code as string,
    photo: await newPhoto(),
    workplace: workplace.id as string,
    shift: shift.id as string,
    assignment: await add(admin, '/shift-assignments', {
      memberId: owner.id,
      shiftId: shift.id,
      from: TODAY,
    }),
    holiday: await add(admin, '/holidays', { date: '2027-02-24', name: 'Founding Day' }),
    assignedTask: await add(manager, '/tasks', { title: secret, assigneeId: owner.id }),
    delegatedTask: await add(owner, '/tasks', { title: 'Sweep up', assigneeId: colleague.id }),
    projectTask: await add(owner, '/tasks', { title: 'Try a recipe', sourceId: project }),
    run: await add(owner, `/processes/${process}/runs`, {}),
    meeting: await add(owner, '/meetings', { title: 'Weekly' }),
    repeat: (await owner.put(`/tasks/${task}/repeat`, { every: 'day' })).id as string,
    comment: await add(owner, `/tasks/${task}/comments`, { body: secret }),
    oddCheckIn: (await clock(owner, 'in', { deviceId: 'shared phone' })).id as string,
    checkIn: (await clock(owner, 'out', away)).id as string,
    correction: await add(owner, '/corrections', {
      date: YESTERDAY,
      periods: periodsOn(YESTERDAY),
      reason: secret,
    }),
    approvedCorrection: await add(manager, '/corrections', {
      ...forOwner,
      date: TODAY,
      periods: periodsOn(TODAY),
    }),
    leave: await add(owner, '/leave-requests', leaveFrom('2027-02-10', '2027-02-11', forOwner)),
    approvedLeave: (await takeLeave(owner, manager, '2027-02-05', forOwner)).id as string,
    adjustment: await add(admin, '/leave-adjustments', { ...forOwner, days: 2 }),
    bonus: await add(manager, '/rewards', { ...forOwner, points: 70 }),
    record: record.id,
    dispute: await add(owner, '/disputes', { recordId: disputed.id, reason: secret }),
    lateSync: (await manager.get('/approvals')).lateSyncs[0].id as string,
    notification: (await owner.get('/notifications')).items[0].id as string,
  };
}

export type Company = Awaited<ReturnType<typeof furnishCompany>>;
