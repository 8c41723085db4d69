import { SERVER_TIME_HEADER } from '@tam/core/contract/action-time';
import sharp from 'sharp';
import { createCompany, createTeam } from '../api/company';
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
  await field(page, /^Overtime after/).fill('37,5');
  await button(page, 'Save').click();
  await button(page, 'Rewards and penalties').click();
  await field(page, 'Missing report').fill('3');
  await button(page, 'Save').click();
  await expect(button(page, 'Holidays')).toBeVisible();

  await button(page, 'Audit log').click();
  await expect(seen(page, 'Missing report: -2 points → -3 points')).toBeVisible();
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
  for (const name of [/^Their team/, /^People/, 'Anna Baker', 'Carl Cook', 'Jo Joiner', 'Done', 'Save team'])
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
