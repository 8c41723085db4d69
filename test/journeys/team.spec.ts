import { clock, createOffice } from '../api/company';
import { planOneTask, takeLeave } from '../api/settled';
import { button, countTaps, expect, seen, tab, test } from './fixtures';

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

test('from Today, the first approval takes three taps and the next takes one', async ({ server, open }) => {
  const { manager, employee } = await createOffice(server);
  for (const date of ['2027-02-08', '2027-02-15']) {
    await employee.post('/leave-requests', { type: 'annual', start: date, end: date, reason: 'Rest' });
  }
  const page = await open(manager, '/today');
  const approve = button(page, /^Approve /);
  const taps = await countTaps(page, async () => {
    await tab(page, 'Team').click();
    await button(page, /^Approvals 2 leave requests/).click();
    await approve.first().click();
    await expect(approve).toHaveCount(1);
    await approve.click();
    await expect(seen(page, 'Nothing waits for you')).toBeVisible();
  });
  expect(taps).toBe(4);
  expect(await employee.get('/leave-balance?year=2027')).toMatchObject({ taken: 2 });
});
