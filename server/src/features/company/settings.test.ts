import { scheduledDay } from '@tam/core/schedule/scheduled-day';
import { expect, test } from 'vitest';
import { waited } from '../../../../test/api/caller';
import { createCompany } from '../../../../test/api/company';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

test('changes made at once each keep the settings that they do not name', async () => {
  const { admin } = await createCompany(server);
  const edits = [
    { name: 'Mill' },
    { lateGraceMin: 5 },
    { overtimeWeeklyMin: 2400 },
    { photoKeepDays: 90 },
    {},
  ];
  await Promise.all(edits.map((edit) => admin.patch('/company', edit)));

  const { company, schedule } = await admin.get('/me');
  expect(company).toEqual(Object.assign({}, admin.company, ...edits));
  expect(scheduledDay(schedule, '2027-02-02').rules).toMatchObject({
    lateGraceMin: 5,
    overtimeWeeklyMin: 2400,
  });
});

test('the invite code and the month lock cannot be set as settings', async () => {
  const { admin } = await createCompany(server);
  expect(await admin.patch('/company', { inviteCode: 'AAAAAAAA', lockedThrough: '2027-01-31' })).toEqual(
    admin.company,
  );
});

test('a change that waited on the device overnight leaves today alone', async () => {
  const { admin } = await createCompany(server);
  server.setClock('2027-02-03 08:00');
  await admin.patch('/company', { timezone: 'Europe/London' }, waited(12 * 60));

  const { schedule } = await admin.get('/me');
  expect(scheduledDay(schedule, '2027-02-03').planDueAt).toBe('2027-02-03T08:30:00.000Z');
  expect(scheduledDay(schedule, '2027-02-04').planDueAt).toBe('2027-02-04T09:30:00.000Z');
});

test('a new leave allowance holds at once, and leaves last year alone', async () => {
  server.setClock('2026-12-30 08:00');
  const { admin } = await createCompany(server);
  server.setClock('2027-01-04 08:00');
  await admin.patch('/company', { leaveDaysPerYear: 20.5 });
  expect((await admin.get('/leave-balance?year=2027')).allowance).toBe(20.5);
  expect((await admin.get('/leave-balance?year=2026')).allowance).toBe(12);
});

test.each([
  { planDeadline: '18:30' },
  { reportDeadline: '09:00' },
  { reportDeadline: '24:00' },
  { streakRewardDays: 0 },
  { latePlanPoints: 1 },
  { leaveDaysPerYear: -1 },
  { timezone: 'Berlin' },
])('%o is refused at that field', async (edit) => {
  const { admin } = await createCompany(server);
  const { status, body } = await admin.send('PATCH', '/company', edit);
  expect([status, Object.keys(body.errors)]).toEqual([400, Object.keys(edit)]);
});
