import { createOffice } from '../api/company';
import { at } from '../api/server';
import { dayOf, work } from '../api/settled';
import { button, expect, seen, test } from './fixtures';

test('a member fixes a day, and it changes once their manager approves', async ({ server, open }) => {
  const { manager, employee } = await createOffice(server);
  await work(server, employee, '2027-02-02 09:14');
  await server.goTo('2027-02-04 08:00');

  const page = await open(employee, '/history');
  await button(page, 'Tuesday 2 February, Late, Needs review').click();
  await expect(seen(page, 'Shift 09:00. In 09:14. 14 min late, grace 10. -1 point')).toBeVisible();
  await button(page, 'Fix this day').click();
  await button(page, 'In: 09:14').click();
  await button(page, 'Minute 00').click();
  await button(page, 'Set 09:00').click();
  await button(page, 'Send to Max Manager').click();
  await expect(seen(page, 'Give a reason.')).toBeVisible();
  await button(page, 'Phone was flat').click();
  await button(page, 'Send to Max Manager').click();
  await expect(seen(page, /^Waiting for Max Manager$/)).toBeVisible();

  const desk = await open(manager, '/approvals');
  await expect(seen(desk, 'Asks for 09:00–17:00 · 8 h')).toBeVisible();
  await button(desk, "Approve Anna Baker's correction").click();

  await expect(seen(page, 'Approved by Max Manager')).toBeVisible();
  await expect(seen(page, 'Shift 09:00. In 09:00. Not late.')).toBeVisible();
  await expect(button(page, /09:14.*Accepted/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Tuesday 2 February, Present')).toBeVisible();
});

test('Today offers Clock in again once a correction closes the open clock-in', async ({ server, open }) => {
  const { manager, employee } = await createOffice(server);
  await work(server, employee, '2027-02-02 09:00');
  await server.goTo('2027-02-02 20:00');
  const page = await open(employee);
  await expect(button(page, 'Clock out')).toBeVisible();

  const periods = [{ in: at('2027-02-02 09:00'), out: at('2027-02-02 17:00') }];
  await manager.post('/corrections', {
    memberId: employee.id,
    date: '2027-02-02',
    periods,
    reason: 'Forgot',
  });

  await expect(button(page, 'Clock in')).toBeVisible();
});

test('a manager takes back a correction that was entered by mistake', async ({ server, open }) => {
  const { manager, employee } = await createOffice(server);
  await server.goTo('2027-02-04 08:00');
  const periods = [{ in: at('2027-02-02 09:00'), out: at('2027-02-02 17:00') }];
  await manager.post('/corrections', {
    memberId: employee.id,
    date: '2027-02-02',
    periods,
    reason: 'Flat phone',
  });

  const page = await open(manager, `/days/2027-02-02?memberId=${employee.id}`);
  await button(page, 'Take back').click();
  await page.getByLabel('Reason').fill('Meant for Carl');
  await page.getByRole('dialog').getByRole('button', { name: 'Take back', exact: true }).click();

  await expect(seen(page, 'Cancelled by Max Manager')).toBeVisible();
  expect(await dayOf(employee, '2027-02-02')).toMatchObject({ status: 'absent', paidMin: 0 });
});

test('a manager confirms one day with no clock-out, and fixes another', async ({ server, open }) => {
  const { manager, employee } = await createOffice(server);
  await work(server, employee, '2027-02-01 09:00');
  await work(server, employee, '2027-02-02 09:00');
  await server.goTo('2027-02-04 08:00');

  const page = await open(manager, '/approvals');
  await button(page, "Confirm Anna Baker's Mon 1 Feb").click();
  await button(page, "Fix Anna Baker's Tue 2 Feb").click();
  await button(page, 'Out: 17:00').click();
  await button(page, 'Hour 01').click();
  await button(page, 'Set 01:00').click();
  await expect(button(page, 'Out, Wed 3 Feb: 01:00')).toBeVisible();
  await button(page, 'Forgot to clock out').click();
  await button(page, 'Save correction').click();

  await expect
    .poll(() => dayOf(employee, '2027-02-02'))
    .toMatchObject({ workedMin: 960, needsReview: false });
  expect(await dayOf(employee, '2027-02-01')).toMatchObject({ workedMin: 480, needsReview: false });
});
