import type { Page } from '@playwright/test';
import { clock, createOffice } from '../api/company';
import { completeDays, standingOf, startTuesday, TUESDAY } from '../api/daily';
import type { TestServer } from '../api/server';
import { button, countTaps, expect, field, seen, test } from './fixtures';

const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const tile = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

const tapThrough = (page: Page, ...names: string[]) =>
  countTaps(page, async () => {
    for (const name of names) await button(page, name).click();
  });

async function passTime(server: TestServer, page: Page, moment: string) {
  await server.goTo(moment);
  await page.clock.setFixedTime(server.clock.now());
}

async function submitReason(page: Page, buttonName: string | RegExp, reason: string, submitName: string) {
  await button(page, buttonName).click();
  await field(page, 'Reason').fill(reason);
  await button(page, submitName).click();
}

test('Acceptance 5: the fifth completed day earns a badge and 10 points', async ({ server, open }) => {
  const { employee } = await createOffice(server);
  await completeDays(server, employee, '2027-02-01', '2027-02-04');
  await server.goTo('2027-02-05 09:00');
  const page = await open(employee, '/today');
  await expect(button(page, 'Streak: 4 days')).toBeVisible();

  await button(page, 'Plan: Due by 09:30').click();
  await field(page, 'New task').fill('Bake brioche');
  await button(page, 'Submit plan · 1 task').click();
  await button(page, 'Report: Due by 18:00').click();
  await expect(seen(page, 'An unfinished task ends your 4-day streak')).toBeVisible();
  await checkbox(page, 'Bake brioche').click();
  await expect(seen(page, 'earns a badge and 10 points')).toBeVisible();
  await button(page, 'Submit report').click();

  await expect(seen(page, 'You earned 10 points')).toBeVisible();
  await button(page, 'Streak: 5 days').click();
  await expect(seen(page, '5-day streak badge')).toBeVisible();
  await expect(tile(page, 'Points: 10')).toBeVisible();
});

test('Acceptance 6: a missing report costs 2 points and resets the streak', async ({ server, open }) => {
  const { employee, plan, rye } = await startTuesday(server);
  await plan([rye]);
  const page = await open(employee, '/today');
  await expect(button(page, 'Streak: 1 day')).toBeVisible();

  await passTime(server, page, `${TUESDAY} 19:00`);

  await expect(button(page, 'Report: Missed')).toBeVisible();
  await button(page, 'Streak: 0 days').click();
  await expect(seen(page, 'Missing report · Today')).toBeVisible();
  await expect(seen(page, 'The report was due by 18:00')).toBeVisible();
  await expect(tile(page, 'Points: -2')).toBeVisible();
});

test('the report of a closed day without a plan shows the closing time', async ({ server, open }) => {
  const { employee } = await createOffice(server);
  await server.goTo('2027-02-01 19:00');

  const page = await open(employee, '/report');

  await expect(seen(page, 'This day closed at 19:00')).toBeVisible();
});

test('clocking in, planning, reporting and clocking out take 8 taps', async ({ server, open }) => {
  const { employee } = await startTuesday(server);
  await employee.post('/tasks', { title: 'Feed the starter' });
  const page = await open(employee, '/today');

  const morning = ['Clock in', 'Take photo and clock in', 'Plan the day', 'Submit plan · 1 task'];
  let taps = await tapThrough(page, ...morning);
  await expect(button(page, 'Plan: Sent')).toBeVisible();
  await checkbox(page, 'Feed the starter').click();
  await expect(button(page, 'Plan: 1 of 1 done')).toBeVisible();
  await passTime(server, page, `${TUESDAY} 17:00`);
  const evening = ['Clock out', 'Take photo and clock out', 'Write daily report', 'Submit report'];
  taps += await tapThrough(page, ...evening);
  await expect(button(page, 'Report: Sent')).toBeVisible();

  expect(taps).toBe(8);
  expect((await standingOf(employee)).currentStreak).toBe(2);
});

test('the suggested plan and an all-done report each take 2 taps from Today', async ({ server, open }) => {
  const { employee } = await startTuesday(server);
  await employee.post('/tasks', { title: 'Feed the starter' });
  const page = await open(employee, '/today');

  expect(await tapThrough(page, 'Plan: Due by 09:30', 'Submit plan · 1 task')).toBe(2);
  await expect(button(page, 'Plan: Sent')).toBeVisible();
  await checkbox(page, 'Feed the starter').click();
  expect(await tapThrough(page, 'Report: Due by 18:00', 'Submit report')).toBe(2);
  await expect(button(page, 'Report: Sent')).toBeVisible();
});

test('a night shift stays one day past midnight, through a restart with no network', async ({
  server,
  open,
}) => {
  const { admin, employee } = await createOffice(server);
  const night = await admin.post('/shifts', {
    name: 'Night',
    start: '22:00',
    end: '06:00',
    weekdays: [2, 3],
  });
  await admin.post('/shift-assignments', { memberId: employee.id, shiftId: night.id, from: TUESDAY });
  await server.goTo(`${TUESDAY} 21:50`);
  await clock(employee, 'in');
  await employee.post('/tasks', { title: 'Bake rye' });
  const page = await open(employee, '/today', { serviceWorkers: 'allow' });
  expect(await tapThrough(page, 'Plan: Due by 22:30', 'Submit plan · 1 task')).toBe(2);
  await expect(button(page, 'Plan: Sent')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await passTime(server, page, '2027-02-03 06:02');
  await page.reload();
  await expect(seen(page, 'In since 21:50 · 8 h 12')).toBeVisible();
  await expect(button(page, /^Bake rye/)).toContainText('Planned');
  await expect(button(page, /^Bake rye/)).not.toContainText('overdue');
  await checkbox(page, 'Bake rye').click();
  await tapThrough(page, 'Clock out', 'Take photo and clock out', 'Done');
  expect(await tapThrough(page, 'Report: Due by 07:00', 'Submit report')).toBe(2);
  await expect(seen(page, 'Out at 06:02')).toBeVisible();

  await page.context().setOffline(false);
  await expect(button(page, 'Streak: 1 day')).toBeVisible();
});

test('drafts survive a restart, and a penalty is stated before the tap', async ({ server, open }) => {
  const { employee, manager } = await startTuesday(server);
  await server.goTo(`${TUESDAY} 09:45`);
  const page = await open(employee, '/plan');
  await checkbox(page, 'Bake rye').click();
  await field(page, 'New task').fill('Sweep');
  await page.reload();
  await expect(seen(page, 'A late plan costs 1 point')).toBeVisible();
  await button(page, 'Submit plan · 2 tasks').click();
  await expect(button(page, 'Plan: Sent late')).toBeVisible();

  await button(page, 'Report: Due by 18:00').click();
  await checkbox(page, 'Sweep').click();
  await button(page, 'Blocked').click();
  await page.reload();
  await expect(checkbox(page, 'Sweep')).toBeChecked();
  await button(page, 'Submit report').click();
  await expect(button(page, 'Report: Sent')).toBeVisible();

  const desk = await open(manager, `/plans?memberId=${employee.id}`);
  await expect(seen(desk, 'Plan 09:45, late · Report 09:45')).toBeVisible();
  await expect(seen(desk, 'Blocked')).toBeVisible();
});

test('a day done offline is sent by itself, and one tap repairs its late plan', async ({ server, open }) => {
  const { employee, manager } = await startTuesday(server);
  const page = await open(employee, '/today');
  await expect(button(page, 'Plan: Due by 09:30')).toBeVisible();
  await page.context().setOffline(true);

  await button(page, 'Plan: Due by 09:30').click();
  await checkbox(page, 'Bake rye').click();
  await button(page, 'Submit plan · 1 task').click();
  await expect(button(page, 'Plan: Saved on this device')).toBeVisible();
  await button(page, 'Report: Due by 18:00').click();
  await button(page, 'Mark all done').click();
  await button(page, 'Submit report').click();
  await expect(button(page, 'Report: Saved on this device')).toBeVisible();
  await expect(button(page, 'Streak: 1 day')).toBeVisible();

  await passTime(server, page, `${TUESDAY} 12:00`);
  await page.context().setOffline(false);
  await expect(button(page, 'Streak: 2 days')).toBeVisible();

  await server.goTo(`${TUESDAY} 19:00`);
  expect((await standingOf(employee)).points).toBe(-1);
  const desk = await open(manager, '/approvals');
  await expect(seen(desk, 'Today, 09:00')).toBeVisible();
  await expect(seen(desk, 'Today, 12:00')).toBeVisible();
  await button(desk, "Accept Anna Baker's plan time").click();
  await expect.poll(() => standingOf(employee)).toMatchObject({ points: 0 });
});

test('a dispute gets an answer, and a reviewer excuses the day and gives a bonus', async ({
  server,
  open,
}) => {
  const { employee, manager, plan, rye } = await startTuesday(server);
  await plan([rye]);
  await server.goTo(`${TUESDAY} 19:00`);

  const page = await open(employee, '/rewards');
  await submitReason(page, /^This is wrong: /, 'My phone was flat', 'This is wrong');
  await expect(seen(page, 'Waiting for Max Manager')).toBeVisible();

  const desk = await open(manager, '/approvals');
  await submitReason(desk, 'Keep record of Anna Baker', 'The shop has a tablet', 'Keep record');
  await expect(seen(page, 'Max Manager kept it: “The shop has a tablet”')).toBeVisible();

  await desk.goto(`/app/rewards?memberId=${employee.id}`);
  await submitReason(desk, /^Excuse the day/, 'The tablet was away', 'Excuse');
  await submitReason(desk, 'Give a bonus', 'Stayed late', 'Give points');
  await expect(seen(page, /Voided by Max Manager.*The tablet was away/)).toBeVisible();
  await expect(tile(page, 'Streak: 1')).toBeVisible();
  await expect(tile(page, 'Points: 5')).toBeVisible();
});

test('a record cannot be disputed again while its dispute is queued', async ({ server, open }) => {
  const { employee, plan, rye } = await startTuesday(server);
  await plan([rye]);
  await server.goTo(`${TUESDAY} 19:00`);
  const page = await open(employee, '/rewards');
  await expect(button(page, /^This is wrong: /)).toBeEnabled();
  await page.context().setOffline(true);

  await submitReason(page, /^This is wrong: /, 'My phone was flat', 'This is wrong');

  await expect(button(page, /^This is wrong: /)).toBeDisabled();
});
