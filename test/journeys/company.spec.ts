import { SERVER_TIME_HEADER } from '@tam/core/contract/action-time';
import sharp from 'sharp';
import { createCompany, createTeam, MILL_STREET } from '../api/company';
import { button, expect, field, seen, test } from './fixtures';

test('a workplace is placed by a pasted link, moved by a tap on the map, and removed', async ({
  server,
  open,
}) => {
  const { admin } = await createCompany(server);
  const page = await open(admin, '/admin/workplaces');
  const tile = await sharp({ create: { width: 256, height: 256, channels: 3, background: 'tan' } })
    .png()
    .toBuffer();
  await page.route('/tiles/**', (route) =>
    route.fulfill({ body: tile, headers: { [SERVER_TIME_HEADER]: server.clock.now() } }),
  );
  await button(page, 'Add a workplace').click();
  const place = field(page, 'Coordinates or map link');
  await field(page, 'Name').fill('Mill Street');
  await place.fill('https://maps.app.goo.gl/a1B2c3');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('This link holds no coordinates');

  const streetTile = page.waitForRequest('/tiles/16/35208/21492');
  await place.fill('https://www.openstreetmap.org/#map=17/52.52/13.405');
  await streetTile;
  const map = page.getByRole('application', { name: 'Map' });
  await expect(map.locator('.leaflet-tile').last()).toHaveCSS('background-image', /^url\("data:image\/png/);
  await map.click({ position: { x: 250, y: 30 } });
  await expect(place).toHaveValue(/^52\.521\d*, 13\.40[67]\d*$/);
  await button(page, 'Save').click();

  await button(page, /^Mill Street/).click();
  expect((await admin.get('/workplaces')).items).toMatchObject([
    { lat: expect.closeTo(52.521, 3), radiusM: 100 },
  ]);
  await button(page, 'Remove workplace').click();
  await button(page, 'Remove').click();
  await expect(seen(page, 'No workplace yet')).toBeVisible();
});

test("an admin's changes to a member and to the rules are saved, and appear in the audit log", async ({
  server,
  open,
}) => {
  const { admin } = await createTeam(server);
  const page = await open(admin, '/me');
  await button(page, 'Admin settings').click();

  await button(page, /^Members and roles/).click();
  await button(page, /^Carl Cook/).click();
  await button(page, 'Manager').click();
  await button(page, /^Reports to/).click();
  await button(page, 'Max Manager').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Carl Cook/)).toContainText('Reports to Max Manager');
  await button(page, 'Back').click();

  await button(page, /^Deadlines and hours/).click();
  await expect(seen(page, 'Changes apply from tomorrow')).toBeVisible();
  await field(page, /^Grace for lateness/).fill('5');
  await field(page, /^Overtime after/).fill('37,5');
  await button(page, 'Save').click();
  await button(page, 'Rewards and penalties').click();
  await field(page, 'Missing report').fill('3');
  await button(page, 'Save').click();
  await expect(button(page, 'Holidays')).toBeVisible();

  await button(page, 'Audit log').click();
  await expect(seen(page, 'Missing report: -2 points → -3 points')).toBeVisible();
  await expect(seen(page, 'Grace for lateness: 10 min → 5 min')).toBeVisible();
  await expect(seen(page, 'Weekly overtime after: Off → 37 h 30')).toBeVisible();
  await expect(seen(page, 'Role: Employee → Manager Manager: Max Manager')).toBeVisible();
});

test('deactivating signs a member out at once, and they can be reactivated', async ({ server, open }) => {
  const { admin, manager } = await createTeam(server);
  const leaver = await open(manager, '/admin/members');
  await expect(seen(leaver, 'Not allowed')).toBeVisible();

  const page = await open(admin, `/admin/members/${manager.id}`);
  await button(page, 'Deactivate').click();
  await expect(seen(page, 'The admins will review the 1 person')).toBeVisible();
  await button(page.getByRole('dialog'), 'Deactivate').click();
  await expect(seen(leaver, 'You were signed out')).toBeVisible();

  await button(page, 'Reactivate').click();
  await expect(button(page, 'Deactivate')).toBeVisible();
});

test("an admin picks a manager's whole team at once", async ({ server, open }) => {
  const { admin, manager, employee, colleague, join } = await createTeam(server);
  const joiner = await join('Jo Joiner');
  const page = await open(admin, `/admin/members/${manager.id}`);
  for (const name of [/^Their team/, 'Anna Baker', 'Carl Cook', 'Jo Joiner', 'Save · 2 of 4'])
    await button(page, name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await expect(button(page, /^Their team/)).toContainText('2');
  const managerOf = async ({ id }) => (await admin.get(`/members/${id}`)).managerId;
  expect(await Promise.all([employee, colleague, joiner].map(managerOf))).toEqual([
    null,
    manager.id,
    manager.id,
  ]);
});

test("a manager's team cannot include anyone above that manager", async ({ server, open }) => {
  const { admin, manager, join } = await createTeam(server);
  const director = await join('Dora Director', { role: 'manager', managerId: admin.id });
  await admin.patch(`/members/${manager.id}`, { managerId: director.id });
  const page = await open(admin, `/admin/members/${manager.id}`);
  await button(page, /^Their team/).click();

  await expect(page.getByRole('dialog').locator('[aria-pressed]')).toHaveText(['Anna Baker', 'Carl Cook']);
});

test('an admin limits daily planning to one member in one save', async ({ server, open }) => {
  const { admin } = await createTeam(server);
  const page = await open(admin, '/admin');
  for (const name of ['Who plans and reports daily', 'Untick everyone', 'Max Manager', 'Save · 1 of 4'])
    await button(page, name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await expect
    .poll(async () => (await admin.get('/members')).items.filter(({ plansDaily }) => plansDaily))
    .toMatchObject([{ name: 'Max Manager' }]);
});

test('an `endDate` in the past is saved after a warning', async ({ server, open }) => {
  const { admin, employee } = await createTeam(server);
  server.setClock('2027-02-10 09:00');
  const page = await open(admin, `/admin/members/${employee.id}`);
  await button(page, 'Last day: None').click();
  await button(page, 'Friday 5 February').click();
  await expect(seen(page, 'Their days from Sat 6 Feb on are counted again')).toBeVisible();
  await button(page, 'Save').click();

  await expect.poll(() => admin.get(`/members/${employee.id}`)).toMatchObject({ endDate: '2027-02-05' });
});

test('the date picker steps by year to an earlier first day', async ({ server, open }) => {
  const { admin } = await createCompany(server);
  const page = await open(admin, `/admin/members/${admin.id}`);
  for (const name of [/^First day/, 'Previous year', 'Monday 2 February', 'Save'])
    await button(page, name).click();

  await expect.poll(() => admin.get(`/members/${admin.id}`)).toMatchObject({ startDate: '2026-02-02' });
});

test('saving a workplace keeps a concurrent edit of another field', async ({ server, open }) => {
  const { admin } = await createCompany(server);
  const { id } = await admin.post('/workplaces', MILL_STREET);
  const page = await open(admin, `/admin/workplaces/${id}`);
  await field(page, 'Name').fill('Old Mill');
  await admin.patch(`/workplaces/${id}`, { radiusM: 250 });
  await button(page, 'Save').click();

  await expect
    .poll(() => admin.get('/workplaces'))
    .toMatchObject({ items: [{ name: 'Old Mill', radiusM: 250 }] });
});

test('replacing the invite code shows a new link', async ({ server, open }) => {
  const { admin } = await createCompany(server);
  const { inviteCode: initialCode } = await admin.get('/company');
  const page = await open(admin, '/admin/invite');
  await button(page, 'Replace the code').click();
  await button(page, 'Replace').click();

  const fetchInviteCode = async () => (await admin.get('/company')).inviteCode;
  await expect.poll(fetchInviteCode).not.toBe(initialCode);
  await expect(seen(page, `code=${await fetchInviteCode()}`)).toBeVisible();
  await expect(seen(page, `code=${initialCode}`)).toHaveCount(0);
});

test('hiding the set-up checklist can be undone', async ({ server, open }) => {
  const { admin } = await createCompany(server);
  const page = await open(admin);
  await expect(button(page, 'Add your workplace')).toBeVisible();
  // Pausing the clock keeps the toast from timing out.
  await page.clock.pauseAt(server.clock.now());
  await button(page, 'Hide the set-up steps').click();
  await button(page, 'Undo').click();

  await expect(button(page, 'Add your workplace')).toBeVisible();
});

test('a member form with edits keeps them when the member changes on the server', async ({
  server,
  open,
}) => {
  const { admin } = await createCompany(server);
  const page = await open(admin, `/admin/members/${admin.id}`);
  await field(page, 'Name').fill('Olga Miller');
  await admin.patch(`/members/${admin.id}`, { name: 'Olga Smith' });
  await expect(page.getByRole('heading', { name: 'Olga Smith' })).toBeVisible();

  await expect(field(page, 'Name')).toHaveValue('Olga Miller');
});

test("an admin changes the company's time zone", async ({ server, open }) => {
  const { admin } = await createCompany(server);
  const page = await open(admin, '/admin/company');
  for (const name of ['Time zone: Berlin', /^Auckland/, 'Save']) await button(page, name).click();

  await expect.poll(() => admin.get('/company')).toMatchObject({ timezone: 'Pacific/Auckland' });
});

test('a member form without edits updates when the member changes on the server', async ({
  server,
  open,
}) => {
  const { admin } = await createCompany(server);
  const page = await open(admin, `/admin/members/${admin.id}`);
  await expect(field(page, 'Name')).toHaveValue('Olga Owner');
  await admin.patch(`/members/${admin.id}`, { name: 'Olga Smith' });

  await expect(field(page, 'Name')).toHaveValue('Olga Smith');
});
