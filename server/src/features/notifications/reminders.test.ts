import { addMinutes } from '@tam/core/time/instants';
import { localDate, localTime } from '@tam/core/time/zones';
import { expect, test } from 'vitest';
import { callerOf } from '../../../../test/api/caller';
import { clock, createCompany, createOffice, PASSWORD } from '../../../../test/api/company';
import { at } from '../../../../test/api/server';
import { planOneTask, takeLeave } from '../../../../test/api/settled';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();
const REMINDERS = ['plan-reminder', 'report-reminder', 'task-due', 'shift-started', 'clock-out-reminder'];

async function remindersOf(member, since = '', zone = 'Europe/Berlin') {
  return (await member.get('/notifications?limit=200')).items
    .filter(({ kind }) => REMINDERS.includes(kind))
    .map((each) => `${localDate(each.at, zone).slice(5)} ${localTime(each.at, zone)} ${each.kind}`)
    .filter((line) => line >= since)
    .sort();
}

/** Ticks every quarter of an hour on the way. */
async function liveUntil(moment, zone?) {
  while (server.clock.now() < at(moment, zone)) await server.goTo(addMinutes(server.clock.now(), 15));
}

test('someone who does nothing gets each reminder once, at its time', async () => {
  const { employee } = await createOffice(server);
  await employee.post('/tasks', { title: 'Bake rye' });
  await liveUntil('2027-02-01 09:30');
  await employee.post('/tasks', { title: 'Added after nine' });
  await clock(employee, 'in');
  await liveUntil('2027-02-01 22:00');
  expect(await remindersOf(employee)).toEqual([
    '02-01 09:00 plan-reminder',
    '02-01 09:00 shift-started',
    '02-01 09:00 task-due',
    '02-01 17:15 clock-out-reminder',
    '02-01 17:30 report-reminder',
  ]);
});

test('someone who does everything in time gets none', async () => {
  const { employee } = await createOffice(server);
  await liveUntil('2027-02-01 08:45');
  await clock(employee, 'in');
  await (
    await planOneTask(employee, '2027-02-01')
  )();
  await liveUntil('2027-02-01 17:00');
  await clock(employee, 'out');
  await liveUntil('2027-02-01 20:00');
  expect(await remindersOf(employee)).toEqual([]);
});

test('a holiday, leave and a day off bring no reminder but for a task that is due', async () => {
  const { admin, manager, employee } = await createOffice(server);
  await admin.post('/holidays', { date: '2027-02-04', name: 'Founders day' });
  await takeLeave(employee, manager, '2027-02-05');
  await employee.post('/tasks', { title: 'Water plants', dueDate: '2027-02-06' });
  for (const day of [4, 5, 6])
    for (const time of ['09:00', '17:30']) await server.goTo(`2027-02-0${day} ${time}`);
  expect(await remindersOf(employee)).toEqual(['02-06 09:00 task-due']);
});

test('a night shift that is assigned at short notice is reminded by its own times', async () => {
  const { admin, employee } = await createOffice(server);
  const night = await admin.post('/shifts', { name: 'Night', start: '22:00', end: '06:00', weekdays: [2] });
  await server.goTo('2027-03-09 18:15');
  await admin.post('/shift-assignments', { memberId: employee.id, shiftId: night.id, from: '2027-03-09' });
  await liveUntil('2027-03-10 10:00');
  expect(await remindersOf(employee)).toEqual([
    '03-09 22:00 plan-reminder',
    '03-09 22:00 shift-started',
    '03-10 06:30 report-reminder',
  ]);
});

test("reminders follow the company's zone", async () => {
  const { employee } = await createOffice(server, 'Asia/Kolkata');
  await server.goTo('2027-04-06 08:00', 'Asia/Kolkata');
  await liveUntil('2027-04-06 10:00', 'Asia/Kolkata');
  expect(await remindersOf(employee, '', 'Asia/Kolkata')).toEqual([
    '04-06 09:00 plan-reminder',
    '04-06 09:00 shift-started',
  ]);
});

test('someone who joins after the morning is not reminded that day, and a leaver never again', async () => {
  const { admin, colleague, join } = await createOffice(server);
  await admin.patch(`/members/${colleague.id}`, { active: false });
  server.setClock('2027-02-01 11:00');
  const joiner = await join('Jo Joiner');
  await liveUntil('2027-02-01 19:00');
  await server.goTo('2027-02-02 09:00');
  expect(await remindersOf(joiner)).toEqual(['02-02 09:00 plan-reminder', '02-02 09:00 shift-started']);
  expect(
    await server.db
      .selectFrom('notifications')
      .select('kind')
      .where('memberId', '=', colleague.id)
      .where('kind', 'in', REMINDERS)
      .execute(),
  ).toEqual([]);
});

test('after an outage, only the reminders whose moment still lasts are sent, by one of two ticks', async () => {
  const { employee } = await createOffice(server);
  await employee.post('/tasks', { title: 'Bake rye', dueDate: '2027-02-09' });
  await server.goTo('2027-02-08 18:00');
  await server.goTo('2027-02-10 08:00');
  expect(await remindersOf(employee, '02-09')).toEqual([]);
  await Promise.all([server.goTo('2027-02-10 09:45'), server.tick()]);
  expect(await remindersOf(employee, '02-09')).toEqual(['02-10 09:45 shift-started']);
});

test('cancelled leave brings the reminders of its day back', async () => {
  const { employee, manager } = await createOffice(server);
  const { id } = await takeLeave(employee, manager, '2027-02-01');
  await server.goTo('2027-02-01 17:05');
  await manager.post(`/leave-requests/${id}/cancel`);
  await server.goTo('2027-02-01 17:30');
  expect(await remindersOf(employee)).toEqual(['02-01 17:30 report-reminder']);
});

test('a day that is excused asks for no plan or report', async () => {
  const { manager, employee } = await createOffice(server);
  await manager.put('/excused-days/2027-02-01', { memberId: employee.id, reason: 'At a funeral' });
  await server.goTo('2027-02-01 17:30');
  expect(await remindersOf(employee)).toEqual([]);
});

test('the tick leaves a leaver alone until they come back', async () => {
  const { admin, employee } = await createOffice(server);
  await admin.patch(`/members/${employee.id}`, { active: false });
  await server.goTo('2027-02-04 08:00');
  const row = await server.db.selectFrom('members').selectAll().where('id', '=', employee.id).execute();
  expect(row).toMatchObject([{ remindAt: null }]);

  await admin.patch(`/members/${employee.id}`, { active: true });
  await server.goTo('2027-02-04 09:00');
  const { token } = await server.nobody.post('/auth/login', { email: employee.email, password: PASSWORD });
  expect(await remindersOf(callerOf(server.url, token))).toContain('02-04 09:00 plan-reminder');
});

test('someone who joins after the plan deadline and then plans is reminded of the report', async () => {
  server.setClock('2027-02-01 11:00');
  const { admin } = await createCompany(server);
  await server.tick();
  await planOneTask(admin, '2027-02-01');
  await server.goTo('2027-02-01 18:00');
  expect(await remindersOf(admin)).toEqual(['02-01 18:00 report-reminder']);
});
