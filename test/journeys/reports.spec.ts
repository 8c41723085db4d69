import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createOffice } from '../api/company';
import { grantLeave, leaveFrom } from '../api/leave';
import type { TestServer } from '../api/server';
import { daysOf, weekdaysIn, work } from '../api/settled';
import { readCsv, readWorkbook } from '../api/sheets';
import { button, expect, field, seen, test } from './fixtures';

async function download(page: Page, label: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** Anna is late on the 2nd and the 12th, on leave on the 24th and the 25th, and absent on the 26th. */
async function liveThroughFebruary(server: TestServer) {
  const office = await createOffice(server);
  await grantLeave(office.employee, office.manager, leaveFrom('2027-02-24', '2027-02-25'));
  for (const date of weekdaysIn('2027-02-01', '2027-02-23')) {
    const arrival = ['2027-02-02', '2027-02-12'].includes(date) ? '09:25' : '09:00';
    await work(server, office.employee, `${date} ${arrival}`, `${date} 17:00`);
  }
  await server.goTo('2027-03-01 08:00');
  return office;
}

test('Acceptance 12: the exported month matches the attendance days', async ({ server, open }) => {
  const { manager, employee } = await liveThroughFebruary(server);
  const page = await open(manager, '/reports');
  await button(page, 'Previous month').click();
  await button(page, 'Team member: Everyone').click();
  await button(page.getByRole('dialog'), 'Anna Baker').click();
  await expect(page.getByRole('group', { name: 'Days absent: 1', exact: true })).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Minutes late by day. Most on Tue 2 Feb: 25 min' }),
  ).toBeVisible();

  const file = await download(page, 'Export CSV');
  const days = await daysOf(employee, '2027-02');
  const daysThatAre = (status: string) => String(days.filter((day) => day.status === status).length);
  expect(['present', 'late', 'absent', 'leave'].map(daysThatAre)).toEqual(['15', '2', '1', '2']);
  expect(file.name).toBe('attendance-2027-02.csv');
  expect(readCsv(file.bytes)).toEqual([
    {
      memberId: employee.id,
      name: 'Anna Baker',
      daysPresent: daysThatAre('present'),
      daysLate: daysThatAre('late'),
      daysAbsent: daysThatAre('absent'),
      leaveDays: daysThatAre('leave'),
      workedHours: (days.reduce((minutes, day) => minutes + day.workedMin, 0) / 60).toFixed(2),
    },
  ]);

  await button(page, 'Tasks').click();
  expect(readCsv((await download(page, 'Export CSV')).bytes)).toMatchObject([{ reportsMissed: '18' }]);

  await page.context().setOffline(true);
  await expect(seen(page, 'This needs the network')).toBeVisible();
});

test('an admin resolves what is open, locks the month, exports it and reopens it', async ({
  server,
  open,
}) => {
  const { admin, employee } = await liveThroughFebruary(server);
  await employee.post('/leave-requests', leaveFrom('2027-02-26', '2027-02-26', { type: 'sick' }));
  const page = await open(admin, '/admin/close-month');

  await seen(page, 'Leave to decide · Fri 26 Feb').click();
  await button(page, "Approve Anna Baker's leave").click();
  await button(page, 'Back').click();
  await expect(seen(page, 'Nothing is unresolved')).toBeVisible();
  await button(page, 'Lock February 2027').click();
  await button(page, 'Lock').click();
  await expect(seen(page, 'Its figures no longer change.')).toBeVisible();

  const file = await download(page, 'Excel workbook');
  const { Summary, Daily } = await readWorkbook(file.bytes);
  expect(file.name).toBe('payroll-2027-02.xlsx');
  expect(Summary?.[0]).toMatchObject({
    Name: 'Anna Baker',
    'Paid hours': 135.17,
    'Annual leave days': 2,
    'Sick leave days': 1,
  });
  expect(Daily).toHaveLength(4 * 28);

  await button(page, 'Reopen').click();
  await field(page, 'Reason').fill('A shift was missed');
  await button(page.getByRole('dialog'), 'Reopen').click();
  await expect(button(page, 'Lock February 2027')).toBeVisible();
  expect((await download(page, 'Summary CSV')).name).toBe('payroll-2027-02-draft.csv');
});

test('a column header sorts the report, highest first', async ({ server, open }) => {
  const { admin, manager, colleague } = await createOffice(server);
  await work(server, colleague, '2027-02-01 09:00', '2027-02-01 13:00');
  await work(server, manager, '2027-02-02 09:00', '2027-02-02 17:00');
  const page = await open(admin, '/reports', { viewport: { width: 1280, height: 800 } });
  await button(page, 'Sort by Hours').click();

  await expect(page.getByRole('cell').getByRole('button')).toHaveText([
    'Max Manager',
    'Carl Cook',
    'Anna Baker',
    'Olga Owner',
  ]);
});
