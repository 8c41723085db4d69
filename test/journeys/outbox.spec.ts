import type { Page } from '@playwright/test';
import { createTeam } from '../api/company';
import { button, expect, field, seen, tab, test } from './fixtures';

const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

test('a refused write is set aside with its reason while the rest go on, and can be retried or discarded', async ({
  server,
  open,
}) => {
  const { manager, employee } = await createTeam(server);
  const cancelled = await manager.post('/tasks', { title: 'Call supplier', assigneeId: employee.id });
  const kept = await manager.post('/tasks', { title: 'Order flour', assigneeId: employee.id });
  const page = await open(employee);
  await expect(checkbox(page, 'Order flour')).toBeVisible();

  await page.context().setOffline(true);
  await checkbox(page, 'Call supplier').click();
  await checkbox(page, 'Order flour').click();
  await button(page, 'Outbox, 2 not sent').click();
  await expect(seen(page, 'Saved on this device')).toBeVisible();
  await button(page, 'Send now').click();
  await expect(seen(page, "Still can't reach the server")).toBeVisible();
  await manager.post(`/tasks/${cancelled.id}/moves`, { to: 'cancelled' });

  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toContainText('cancelled');
  await expect.poll(async () => (await employee.get(`/tasks/${kept.id}`)).status).toBe('done');

  await page.goto('/app/today');
  await expect(page.getByRole('alert')).toContainText('Not saved: Complete “Call supplier”');
  await button(page, 'Outbox, 1 not sent').click();
  await Promise.all([page.waitForResponse(`**/tasks/${cancelled.id}/moves`), button(page, 'Retry').click()]);
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(seen(page, 'Everything is sent')).toBeVisible();
});

test('two tabs share one outbox and one sign-in', async ({ server, open }) => {
  const { employee } = await createTeam(server);
  const first = await open(employee);
  const second = await first.context().newPage();
  await second.goto('/app/today');
  const tabs = { Sweep: first, Mop: second };
  for (const page of [first, second]) await expect(seen(page, 'Nothing is due today')).toBeVisible();

  await first.context().setOffline(true);
  for (const [title, page] of Object.entries(tabs)) {
    await button(page, 'Add task').click();
    await field(page, 'Title').fill(title);
    await button(page, 'Add').click();
    for (const each of [first, second]) await expect(checkbox(each, title)).toBeVisible();
  }
  await first.context().setOffline(false);
  await expect
    .poll(async () => (await employee.get('/today')).tasks.map(({ title }) => title))
    .toEqual(['Sweep', 'Mop']);
  await expect(button(first, /^Outbox, /)).toBeHidden();

  await tab(first, 'Me').click();
  await button(first, 'Sign out').click();
  await expect(button(second, 'Sign in')).toBeVisible();
});

test('a reload requires confirmation while a form has unsaved input', async ({ server, open }) => {
  const { employee } = await createTeam(server);
  const page = await open(employee);
  await button(page, 'Add task').click();
  await field(page, 'Title').fill('Sweep');

  const unloadDialog = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await unloadDialog).dismiss();

  await expect(field(page, 'Title')).toHaveValue('Sweep');
});

test('a double tap on a submit button queues one write', async ({ server, open }) => {
  const { employee } = await createTeam(server);
  const page = await open(employee);
  await button(page, 'Add task').click();
  await field(page, 'Title').fill('Sweep');
  await page.context().setOffline(true);

  // Both clicks are dispatched before React re-renders, as on a slow phone.
  await button(page, 'Add').evaluate((addButton: HTMLElement) => {
    addButton.click();
    addButton.click();
  });

  await expect(button(page, 'Outbox, 1 not sent')).toBeVisible();
  await expect(checkbox(page, 'Sweep')).toHaveCount(1);
});

test('the app has a manifest, and opens a screen that it never showed before with no network', async ({
  server,
  open,
}) => {
  const { manager } = await createTeam(server);
  const page = await open(manager, '/today', { serviceWorkers: 'allow' });
  await expect(seen(page, 'Nothing is due today')).toBeVisible();
  const { errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  expect([errors, JSON.parse(data)]).toMatchObject([[], { display: 'standalone', start_url: '/app/' }]);

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.goto('/app/reports');
  await expect(seen(page, /needs? the network/)).toBeVisible();
});

test('a notification arrives live, leads to its item, and is then read', async ({ server, open }) => {
  const { manager, employee } = await createTeam(server);
  const page = await open(employee);
  await expect(button(page, 'Notifications')).toBeVisible();
  const task = await manager.post('/tasks', { title: 'Call supplier', assigneeId: employee.id });
  await button(page, 'Notifications, 1 unread').click();
  await button(page, /Call supplier.*New/s).click();
  await expect(page).toHaveURL(`/app/tasks/${task.id}`);
  await expect.poll(async () => (await employee.get('/today')).unread).toBe(0);
});

test("a screen above the member's role, and another's records, say Not allowed", async ({ server, open }) => {
  const { employee, colleague } = await createTeam(server);
  const page = await open(employee, '/admin');
  await expect(seen(page, 'Not allowed')).toBeVisible();
  await page.goto(`/app/history?memberId=${colleague.id}`);
  await expect(seen(page, 'Not allowed')).toBeVisible();
});
