import type { Page } from '@playwright/test';
import { createCompany, createOffice } from '../api/company';
import { EARLY, NIGHT } from '../api/schedule';
import { takeLeave } from '../api/settled';
import { button, expect, field, seen, test } from './fixtures';

async function pickHour(page: Page, picker: string, hour: string) {
  await button(page, picker).click();
  await button(page, `Hour ${hour}`).click();
  await button(page, `Set ${hour}:00`).click();
}

test('a manager changes the roster and copies the week, and the employee sees it at once', async ({
  server,
  open,
}) => {
  const { admin, manager, employee } = await createOffice(server);
  await admin.post('/shifts', EARLY);
  await admin.post('/holidays', { date: '2027-02-05', name: 'Carnival' });
  await takeLeave(employee, manager, '2027-02-04');
  const [roster, shifts] = [await open(manager, '/roster'), await open(employee, '/shifts')];
  const cell = (text: string) => button(roster, new RegExp(`^Anna Baker, ${text}`));
  await expect(cell('Thu 4 Feb: Sick leave')).toBeVisible();
  await expect(cell('Fri 5 Feb: Holiday: Carnival')).toBeVisible();
  await expect(button(roster, /^Max Manager/)).toHaveCount(0);

  await cell('Tue 2 Feb: Day 09:00–17:00').click();
  await button(roster, 'Early 06:00–14:00').click();
  await expect(cell('Tue 2 Feb: Early')).toBeVisible();
  await expect(seen(shifts, '06:00–14:00')).toHaveCount(1);

  await button(roster, 'Next week').click();
  await button(roster, 'Copy last week').click();
  await button(roster, 'Copy').click();
  await expect(seen(shifts, '06:00–14:00')).toHaveCount(2);
  await cell('Tue 9 Feb: Early').click();
  await button(roster, 'Back to the usual schedule').click();
  await expect(cell('Tue 9 Feb: Day 09:00–17:00$')).toBeVisible();
});

test('an admin adds a night shift, sees its deadlines, and puts a crew on it', async ({ server, open }) => {
  const { admin, employee } = await createOffice(server);
  const page = await open(admin, '/admin/shifts');
  await button(page, 'Add a shift').click();
  await field(page, 'Name').fill('Night');
  await pickHour(page, 'Start: 09:00', '22');
  await pickHour(page, 'End: 17:00', '06');
  await expect(button(page, 'Plan by: 22:30')).toBeVisible();
  await expect(button(page, 'Report by: 07:00')).toBeVisible();
  await button(page, 'Save shift').click();

  await button(page, /^Night/).click();
  await expect(seen(page, 'Changes apply from tomorrow')).toBeVisible();
  await button(page, 'Assign people').click();
  await button(page, 'Assign').click();
  await expect(seen(page, 'Pick at least one person.')).toBeVisible();
  for (const name of ['People: Choose', 'Anna Baker', 'Carl Cook', 'Done', 'Assign'])
    await button(page, name).click();
  await expect(seen(page, 'Tomorrow onwards')).toHaveCount(2);
  expect((await employee.get('/shift-assignments')).items).toMatchObject([
    { shiftName: 'Night', from: '2027-02-02', to: null },
  ]);

  await page.goto('/app/roster');
  await button(page, 'Night').click();
  await expect(page.getByRole('rowheader')).toHaveCount(2);
  await expect(page.getByRole('columnheader', { name: 'Tue 2' })).toContainText('2 on');
});

test("an admin previews a region's holidays, edits them and adds them", async ({ server, open }) => {
  const { admin } = await createCompany(server);
  await admin.post('/holidays', { date: '2027-01-01', name: 'New Year' });
  const page = await open(admin, '/admin/holidays');
  await button(page, 'Add by country').click();
  await button(page, 'Country: Choose').click();
  await field(page, 'Search').fill('germ');
  await button(page, 'Germany').click();
  await button(page, /^State or province/).click();
  await button(page, 'Nordrhein-Westfalen').click();
  await button(page, /^Edit All Saints/).click();
  await field(page, 'Name').fill('Allerheiligen');
  await button(page, 'Save holiday').click();
  await page.getByRole('checkbox', { name: 'Corpus Christi' }).click();
  await expect(seen(page, 'Already a holiday')).toBeVisible();
  await expect(seen(page, 'CC BY-SA 4.0')).toBeVisible();
  await button(page, 'Add 9 holidays').click();

  await expect(button(page, /^Good Friday/)).toBeVisible();
  const names = (await admin.get('/holidays')).items.map(({ name }: { name: string }) => name);
  expect(names).toHaveLength(10);
  expect(names).toContain('Allerheiligen');
});

test('saving a shift keeps a concurrent edit of another field', async ({ server, open }) => {
  const { admin } = await createCompany(server);
  const { id } = await admin.post('/shifts', EARLY);
  const page = await open(admin, `/admin/shifts/${id}`);
  await field(page, /^Unpaid break/).fill('30');
  await admin.patch(`/shifts/${id}`, { weekdays: [6, 7] });
  await button(page, 'Save shift').click();

  await expect
    .poll(() => admin.get('/shifts'))
    .toMatchObject({ items: [{ breakMin: 30, weekdays: [6, 7] }] });
});

test('on a holiday, the roster enables only the shifts that work on holidays', async ({ server, open }) => {
  const { admin } = await createCompany(server);
  await admin.post('/shifts', EARLY);
  await admin.post('/shifts', { ...NIGHT, worksOnHolidays: true });
  await admin.post('/holidays', { date: '2027-02-05', name: 'Carnival' });
  const page = await open(admin, '/roster');
  await button(page, /^Olga Owner, Fri 5 Feb/).click();

  await expect(button(page.getByRole('dialog'), /^Early/)).toBeDisabled();
  await expect(button(page.getByRole('dialog'), /^Night/)).toBeEnabled();
});

test('a long roster is searched by name', async ({ server, open }) => {
  const { admin, join } = await createCompany(server);
  for (const name of ['Ada', 'Ben', 'Chloé', 'Dan', 'Eva', 'Finn', 'Gus', 'Hana']) await join(name);
  const page = await open(admin, '/roster');
  await field(page, 'Find a person').fill('chloe');

  await expect(page.getByRole('rowheader')).toHaveText(['Chloé']);
});

test('removing a shift returns to the list, also with unsaved edits', async ({ server, open }) => {
  const { admin } = await createCompany(server);
  await admin.post('/shifts', EARLY);
  const page = await open(admin, '/admin/shifts');
  await button(page, /^Early/).click();
  await field(page, 'Name').fill('Dawn');
  for (const name of ['Remove shift', 'Remove']) await button(page, name).click();

  await expect(seen(page, 'No shift yet')).toBeVisible();
});

test('a manually added holiday appears in the list', async ({ server, open }) => {
  const { admin } = await createCompany(server);
  const page = await open(admin, '/admin/holidays');
  await button(page, 'Add one').click();
  await field(page, 'Name').fill('Carnival');
  for (const name of ['Date: Choose', 'Friday 5 February', 'Save holiday']) await button(page, name).click();

  await expect(button(page, 'Carnival Fri 5 Feb')).toBeVisible();
});
