import { clock, createOffice, metresAway } from '../api/company';
import { planOneTask, takeLeave } from '../api/settled';
import type { TestServer } from '../api/server';
import { button, countTaps, expect, field, seen, tab, test } from './fixtures';

test('the board follows the team without a refresh, and leads to a person', async ({ server, open }) => {
  const { admin, manager, employee, colleague } = await createOffice(server);
  await takeLeave(colleague, admin, '2027-02-01');
  await clock(manager, 'in');
  await server.goTo('2027-02-01 09:14');
  const page = await open(admin, '/team');
  await expect(seen(page, '1 in · 1 not in yet · 1 off')).toBeVisible();

  await clock(employee, 'in');
  await expect(seen(page, '1 in · 1 late · 1 off')).toBeVisible();
  const submitReport = await planOneTask(employee, '2027-02-01');
  await button(page, /^Anna Baker.*In 09:14, 14 min late.*0 of 1 done/).click();
  await expect(seen(page, 'Bake rye')).toBeVisible();
  await submitReport();
  await expect(button(page, 'Report Sent')).toBeVisible();
  await expect(seen(page, 'No open tasks')).toBeVisible();

  await button(page, 'Attendance history').click();
  await expect(page).toHaveURL(`/app/history?memberId=${employee.id}`);
});

async function withTwoLeaveRequests(server: TestServer) {
  const { manager, employee } = await createOffice(server);
  for (const date of ['2027-02-08', '2027-02-15']) {
    await employee.post('/leave-requests', { type: 'annual', start: date, end: date, reason: 'Rest' });
  }
  return { manager, employee };
}

test('from Today, the first approval takes three taps and the next takes one', async ({ server, open }) => {
  const { manager, employee } = await withTwoLeaveRequests(server);
  const page = await open(manager, '/today');
  await expect(tab(page, 'Team')).toContainText('2');
  const approve = button(page, /^Approve /);
  const taps = await countTaps(page, async () => {
    await tab(page, 'Team').click();
    await button(page, /^Approvals 2\sleave requests/).click();
    await approve.first().click();
    await expect(approve).toHaveCount(1);
    await approve.click();
    await expect(seen(page, 'Nothing waits for you')).toBeVisible();
  });
  expect(taps).toBe(4);
  await expect.poll(() => employee.get('/leave-balance?year=2027')).toMatchObject({ taken: 2 });
});

test('a decided card keeps its place, so a double tap decides nothing else', async ({ server, open }) => {
  const { manager, employee } = await withTwoLeaveRequests(server);
  const page = await open(manager, '/approvals');
  const approve = button(page, /^Approve /);
  await expect(approve).toHaveCount(2);
  const before = await approve.last().boundingBox();

  await approve.first().click();
  await expect(seen(page, 'Approved')).toBeVisible();
  await clock(employee, 'in', metresAway(500));
  await expect(approve).toHaveCount(2);
  expect(await approve.first().boundingBox()).toEqual(before);

  const { items } = await employee.get('/leave-requests?status=pending');
  await employee.post(`/leave-requests/${items[0].id}/cancel`, {});
  await expect(seen(page, 'No longer waiting')).toBeVisible();
  await expect(seen(page, 'Approved')).toBeVisible();
});

test('a decision made offline reads "Not sent yet" until the server has it', async ({ server, open }) => {
  const { manager } = await withTwoLeaveRequests(server);
  const page = await open(manager, '/team');
  await button(page, /^Approvals/).click();
  await expect(button(page, /^Approve /)).toHaveCount(2);

  await page.context().setOffline(true);
  await button(page, /^Approve /)
    .first()
    .click();
  await button(page, 'Back').click();
  await button(page, /^Approvals/).click();
  await expect(seen(page, /^Not sent yet$/)).toBeVisible();
  await expect(button(page, /^Approve /)).toHaveCount(1);

  await page.context().setOffline(false);
  await expect(seen(page, 'Approved')).toBeVisible();
});

test("from the board, a manager voids a person's record, which refunds it", async ({ server, open }) => {
  const { manager } = await createOffice(server);
  await server.goTo('2027-02-01 19:00');
  const page = await open(manager, '/team');
  await button(page, /^Anna Baker/).click();
  await button(page, 'Rewards and discipline').click();
  await expect(page.getByRole('group', { name: 'Points: -4' })).toBeVisible();
  await button(page, /^Void: Missing plan/).click();
  await field(page, 'Reason').fill('She was at the fair for us');
  await button(page, 'Void').click();
  await expect(page.getByRole('group', { name: 'Points: -2' })).toBeVisible();
});
