import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { clock, createCompany, createOffice, metresAway, MILL_STREET } from '../api/company';
import { at } from '../api/server';
import { button, countTaps, expect, field, seen, tab, test } from './fixtures';

const standing = (metres: number) => {
  const { lat, lng } = metresAway(metres);
  return { geolocation: { latitude: lat, longitude: lng, accuracy: 20 } };
};

async function clockOn(page: Page, type: 'in' | 'out') {
  await button(page, `Clock ${type}`).click();
  await button(page, `Take photo and clock ${type}`).click();
}

test('Acceptance 7: a check-in inside the radius is accepted, and the day is present', async ({
  server,
  open,
}) => {
  const { employee } = await createOffice(server);
  await server.goTo('2027-02-02 08:58');
  const task = await employee.post('/tasks', { title: 'Bake rye' });
  await employee.put('/daily-plans/2027-02-02', { taskIds: [task.id] });
  const page = await open(employee, '/today');

  expect(await countTaps(page, () => clockOn(page, 'in'))).toBe(2);

  await expect(seen(page, 'Clocked in at 08:58')).toBeVisible();
  await expect(seen(page, 'Mill Street · 40 m away · allowed 100 m')).toBeVisible();
  await expect(seen(page, 'Accepted')).toBeVisible();
  await page.goto('/app/days/2027-02-02');
  await expect(seen(page, /^Present$/)).toBeVisible();

  await server.goTo('2027-02-02 17:02');
  await page.goto('/app/today');
  await clockOn(page, 'out');
  await expect(seen(page, 'Clocked out at 17:02')).toBeVisible();
  await button(page, 'Write daily report').click();
  await expect(page).toHaveURL(/\/report$/);
});

test("Acceptance 8: a check-in out of range waits in the manager's Approvals", async ({ server, open }) => {
  const { employee, manager } = await createOffice(server);
  const page = await open(employee, '/time', standing(500));

  await button(page, 'Clock in').click();
  await expect(seen(page, 'Only your manager and the admins see the photos')).toBeVisible();
  await expect(seen(page, 'Away from the workplace: Max Manager will check it.')).toBeVisible();
  await field(page, 'Note (optional)').fill('At the market stall');
  await button(page, 'Take photo and clock in').click();
  await expect(seen(page, 'Out of range')).toBeVisible();
  await expect(seen(page, 'Waiting for Max Manager')).toBeVisible();

  const desk = await open(manager, '/approvals');
  await expect(seen(desk, '500 m from Mill Street')).toBeVisible();
  await expect(seen(desk, 'At the market stall')).toBeVisible();
  await expect(desk.getByRole('img', { name: 'This photo of Anna Baker' })).toBeAttached();
  await button(desk, "Approve Anna Baker's clock-in").click();
  await expect(seen(page, /^Approved$/)).toBeVisible();
});

for (const [title, permissions, explanation, setting] of [
  ['Acceptance 11: a denied camera', ['geolocation'], 'A check-in needs a live photo', 'Camera'],
  ['a denied location', ['camera'], 'A check-in needs your position', 'Location'],
] as const) {
  test(`${title} is explained with the way to its setting, and blocks the check-in`, async ({
    server,
    open,
  }) => {
    const { employee } = await createOffice(server);
    const page = await open(employee, '/time', { permissions: [...permissions] });

    await button(page, 'Clock in').click();

    await expect(seen(page, explanation)).toBeVisible();
    await expect(seen(page, `Set ${setting} to Allow`)).toBeVisible();
    await expect(button(page, 'Take photo and clock in')).toHaveCount(0);
    expect((await employee.get('/check-ins')).items).toEqual([]);

    await page.context().grantPermissions(['camera', 'geolocation']);
    await button(page, 'Try again').click();
    await expect(button(page, 'Take photo and clock in')).toBeEnabled();
  });
}

test('clocking in is disabled until a workplace exists', async ({ server, open }) => {
  const { admin } = await createCompany(server);
  const page = await open(admin, '/time');
  await expect(button(page, 'Add a workplace')).toBeVisible();
  await expect(button(page, 'Clock in')).toBeDisabled();

  await admin.post('/workplaces', MILL_STREET);
  await expect(button(page, 'Clock in')).toBeEnabled();
});

test('a check-in made offline survives a reload, and arrives with its photo and its own time', async ({
  server,
  open,
}) => {
  const { employee, manager } = await createOffice(server);
  await server.goTo('2027-02-02 08:55');
  const page = await open(employee, '/time', { serviceWorkers: 'allow' });
  await expect(button(page, 'Clock in')).toBeEnabled();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await clockOn(page, 'in');
  await expect(seen(page, /^Not sent yet$/)).toBeVisible();
  await page.goto('/app/time');
  await expect(seen(page, 'Saved on this device')).toBeVisible();
  await expect(button(page, 'Clock out')).toBeVisible();

  await server.goTo('2027-02-02 09:25');
  await page.clock.setFixedTime(server.clock.now());
  await page.context().setOffline(false);

  await expect(seen(page, 'Flagged')).toBeVisible();
  const { items } = await employee.get('/check-ins');
  expect(items).toMatchObject([{ at: at('2027-02-02 08:55'), reasons: ['delayed'], client: 'browser' }]);
  expect((await manager.send('GET', `/check-ins/${items[0].id}/photo`)).status).toBe(200);
});

test('a reviewer dismisses a warning, approves several, and rejects from the contact sheet', async ({
  server,
  open,
}) => {
  const { admin, employee, colleague } = await createOffice(server);
  await server.goTo('2027-02-02 09:00');
  const made = [
    await clock(employee, 'in', { deviceId: 'one phone' }),
    await clock(colleague, 'in', { deviceId: 'one phone' }),
  ];
  await server.goTo('2027-02-02 16:00');
  made.push(await clock(employee, 'out', metresAway(900)), await clock(colleague, 'out', metresAway(900)));
  const page = await open(admin, '/approvals');

  await expect(seen(page, 'Device also used by a colleague')).toBeVisible();
  await button(page, "Dismiss Carl Cook's clock-in").click();
  await expect(seen(page, 'Dismissed')).toBeVisible();
  await button(page, 'Approve several').click();
  await button(page, 'Approve 2 check-ins').click();
  await expect(seen(page, 'Approved')).toHaveCount(2);

  await page.goto('/app/photos');
  await button(page, "Anna Baker's clock-in at 09:00").click();
  await button(page, "Reject Anna Baker's clock-in").click();
  await field(page, 'Reason').fill('This is Carl');
  await button(page, 'Reject').click();
  await expect(seen(page, 'Rejected by Olga Owner')).toBeVisible();

  const after = await Promise.all(made.map(({ id }) => admin.get(`/check-ins/${id}`)));
  expect(after.map(({ status }) => status)).toEqual(['rejected', 'accepted', 'approved', 'approved']);
});

test("an admin erases a leaver's photos, turns browsers off and exports their own records", async ({
  server,
  open,
}) => {
  const { admin, employee } = await createOffice(server);
  await clock(employee, 'in');
  await admin.patch(`/members/${employee.id}`, { active: false });
  const page = await open(admin, '/admin/check-ins');

  await button(page, "Erase Anna Baker's photos").click();
  await button(page, 'Erase').click();
  await expect(seen(page, 'None are kept.')).toBeVisible();
  await button(page, 'Turn off').click();
  await field(page, 'Days to keep a photo').fill('90');
  await button(page, 'Save').click();
  await tab(page, 'Today').click();
  await button(page, 'Clock in').click();
  await expect(seen(page, 'from the phone app only')).toBeVisible();

  await page.goto('/app/privacy');
  await expect(seen(page, 'Photos are kept for 90 days.')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export my records').click(),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).member.name).toBe('Olga Owner');
});
