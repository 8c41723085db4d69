import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { SERVER_TIME_HEADER } from '@tam/core/contract/action-time';
import { clock, createCompany, createOffice, metresAway, MILL_STREET } from '../api/company';
import { at } from '../api/server';
import { button, countTaps, expect, field, seen, tab, test } from './fixtures';

const SERVER_ERROR = {
  type: 'about:blank',
  status: 500,
  code: 'internal',
  title: 'Server error',
  detail: 'The server failed.',
};

function mockPosition(distanceM: number, accuracy = 20) {
  const { lat, lng } = metresAway(distanceM);
  return { geolocation: { latitude: lat, longitude: lng, accuracy } };
}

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
  await expect(seen(page, '8 h 04 on the clock')).toBeVisible();
  await button(page, 'Write daily report').click();
  await expect(page).toHaveURL(/\/report$/);
});

test("Acceptance 8: a check-in out of range waits in the manager's Approvals", async ({ server, open }) => {
  const { employee, manager } = await createOffice(server);
  const page = await open(employee, '/time', mockPosition(500));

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

test('the capture screen shows every warning that applies', async ({ server, open }) => {
  const { employee } = await createOffice(server);
  await server.goTo('2027-02-02 09:14');

  const page = await open(employee, '/check-in', mockPosition(40, 180));

  await expect(seen(page, '14 min late, grace 10 min. This costs 1 point.')).toBeVisible();
  await expect(seen(page, 'Weak GPS: Max Manager will check it.')).toBeVisible();
});

test('a clock-out 2 hours after the shift offers a correction instead', async ({ server, open }) => {
  const { employee } = await createOffice(server);
  await server.goTo('2027-02-02 09:00');
  await clock(employee, 'in');
  await server.goTo('2027-02-02 19:00');
  const page = await open(employee, '/check-in');

  await expect(seen(page, 'Your shift ended 2 h ago')).toBeVisible();
  await button(page, 'I left earlier').click();

  await expect(button(page, 'Out: 17:00')).toBeVisible();
});

test('a check-in that fails with status 500 keeps its time for a retry', async ({ server, open }) => {
  const { employee } = await createOffice(server);
  await server.goTo('2027-02-02 08:55');
  const page = await open(employee, '/today');
  await page.route('/check-ins', (route) =>
    route.fulfill({ status: 500, headers: { [SERVER_TIME_HEADER]: server.clock.now() }, json: SERVER_ERROR }),
  );
  await clockOn(page, 'in');
  await expect(seen(page, 'Not saved: Clock-in')).toBeVisible();

  await page.unroute('/check-ins');
  await server.goTo('2027-02-02 09:05');
  await page.clock.setFixedTime(server.clock.now());
  await button(page, 'Retry').click();

  await expect(seen(page, 'Accepted')).toBeVisible();
  await expect(seen(page, 'Clocked in at 08:55')).toBeVisible();
});

test('a rejected check-in is shown on Today and links to the history', async ({ server, open }) => {
  const { employee, manager } = await createOffice(server);
  const { id } = await clock(employee, 'in');
  await manager.post(`/check-ins/${id}/decision`, { status: 'rejected', reason: 'No face' });
  const page = await open(employee, '/today');
  await expect(seen(page, 'Your last check-in was rejected')).toBeVisible();

  await tab(page, 'Time').click();
  await button(page, /Clock-in 07:00/).click();
  await button(page, 'Open attendance history').click();

  await expect(page).toHaveURL('/app/history?month=2027-02');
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
  await button(page, "Dismiss warning Carl Cook's clock-in").click();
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

test('a reviewer picks another reference photo', async ({ server, open }) => {
  const { employee, manager } = await createOffice(server);
  await clock(employee, 'in');
  const { id } = await clock(employee, 'out');
  const page = await open(manager, `/check-ins/${id}`);

  await button(page, 'Use as reference photo').click();

  await expect.poll(() => manager.get(`/check-ins/${id}`)).toMatchObject({ referenceId: id });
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

test('saving the check-in settings keeps a concurrent change to another field', async ({ server, open }) => {
  const { admin } = await createCompany(server);
  const page = await open(admin, '/admin/check-ins');
  await page.getByRole('switch', { name: 'Warnings need approval' }).click();
  await admin.patch('/company', { photoKeepDays: 30 });

  await button(page, 'Save').click();

  await expect
    .poll(() => admin.get('/me'))
    .toMatchObject({ company: { warningsFlag: true, photoKeepDays: 30 } });
});
