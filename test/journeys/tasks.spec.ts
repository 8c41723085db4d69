import type { Page } from '@playwright/test';
import { createOffice, createTeam } from '../api/company';
import { takeLeave } from '../api/settled';
import { noticesOf } from '../api/tasks';
import { button, countTaps, expect, field, seen, tab, test } from './fixtures';

const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const row = (page: Page, title: string) => button(page, new RegExp(`^${title}`));

async function quickAdd(page: Page, title: string, ...chips: string[]) {
  await button(page, 'Add task').click();
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.insertText(title);
  for (const name of [...chips, 'Add']) await button(page.getByRole('dialog'), name).click();
}

test('Acceptance 1: a task that is assigned in three taps arrives as pending, with a notification', async ({
  server,
  open,
}) => {
  const { manager, employee } = await createTeam(server);
  const [max, anna] = [await open(manager), await open(employee)];
  await expect(seen(anna, 'Nothing is due today')).toBeVisible();

  expect(await countTaps(max, () => quickAdd(max, 'Call supplier', 'Anna Baker'))).toBe(3);
  await expect(row(anna, 'Call supplier')).toContainText('Pending');
  await expect(row(anna, 'Call supplier')).toContainText('Max Manager');
  await button(anna, 'Notifications, 1 unread').click();
  await expect(seen(anna, 'New task: Call supplier')).toBeVisible();
  await button(anna, 'Back').click();

  expect(await countTaps(anna, () => quickAdd(anna, 'Order flour'))).toBe(2);
  const place = await checkbox(anna, 'Order flour').boundingBox();
  expect(await countTaps(anna, () => button(anna, 'Accept Call supplier').click())).toBe(1);
  await expect.poll(async () => (await employee.get('/today')).tasks[0].status).toBe('accepted');
  await expect(row(anna, 'Call supplier')).not.toContainText('Pending');
  expect(await checkbox(anna, 'Order flour').boundingBox()).toEqual(place);
});

test('Acceptance 2: declining needs a reason, which reaches the creator, who reassigns', async ({
  server,
  open,
}) => {
  const { manager, employee, colleague } = await createTeam(server);
  await manager.post('/tasks', { title: 'Call supplier', assigneeId: employee.id });
  const anna = await open(employee);
  await button(anna, 'Decline Call supplier').click();
  await button(anna, 'Decline').click();
  await expect(seen(anna, 'Give a reason.')).toBeVisible();
  expect((await employee.get('/today')).tasks).toMatchObject([{ status: 'pending' }]);

  await field(anna, 'Reason').fill('On the ovens all day');
  await button(anna, 'Decline').click();
  await expect(seen(anna, 'Nothing is due today')).toBeVisible();
  await expect.poll(() => noticesOf(manager, 'task-declined')).toHaveLength(1);

  const max = await open(manager, '/work');
  await button(max, 'Assigned by me').click();
  await expect(row(max, 'Call supplier')).toContainText('On the ovens all day');
  await button(max, 'Reassign Call supplier').click();
  await button(max, 'Carl Cook').click();
  await expect(seen(max, 'Sent to Carl Cook')).toBeVisible();
  await expect.poll(async () => (await colleague.get('/today')).tasks).toMatchObject([{ status: 'pending' }]);
});

test('Acceptance 10: work done offline shows at once, survives a restart and reaches the server once', async ({
  server,
  open,
}) => {
  const { manager, employee } = await createTeam(server);
  const task = await manager.post('/tasks', { title: 'Call supplier', assigneeId: employee.id });
  const anna = await open(employee, '/today', { serviceWorkers: 'allow' });
  await expect(checkbox(anna, 'Call supplier')).toBeVisible();
  await anna.waitForFunction(() => navigator.serviceWorker.controller);
  async function expectBothOnScreen() {
    await expect(checkbox(anna, 'Call supplier')).toBeChecked();
    await expect(checkbox(anna, 'Order flour')).not.toBeChecked();
  }

  await anna.context().setOffline(true);
  await quickAdd(anna, 'Order flour');
  expect(await countTaps(anna, () => checkbox(anna, 'Call supplier').click())).toBe(1);
  await expectBothOnScreen();
  await anna.reload();
  await expectBothOnScreen();
  await row(anna, 'Order flour').click();
  await expect(seen(anna, 'Anna Baker added it')).toBeVisible();
  await button(anna, 'Back').click();
  expect((await employee.get('/today')).tasks).toMatchObject([{ status: 'pending' }]);

  await anna.context().setOffline(false);
  await expect
    .poll(async () => (await employee.get('/today')).tasks)
    .toMatchObject([{ status: 'done' }, { title: 'Order flour' }]);
  await expectBothOnScreen();
  expect((await employee.get(`/tasks/${task.id}`)).events).toHaveLength(4);
});

test('a tick can be undone, four tasks fit a small phone, and midnight needs no network', async ({
  server,
  open,
}) => {
  const { employee } = await createOffice(server);
  for (const priority of ['urgent', 'high', 'normal', 'low']) {
    await employee.post('/tasks', { title: `Bake, ${priority}`, priority });
  }
  await employee.post('/tasks', { title: 'Order flour', dueDate: '2027-02-02', priority: 'urgent' });
  const anna = await open(employee);
  await expect(row(anna, 'Bake, low')).toBeVisible();
  const [last, tabs] = [await row(anna, 'Bake, low').boundingBox(), await tab(anna, 'Work').boundingBox()];
  expect(last.y + last.height).toBeLessThanOrEqual(tabs.y);

  // The time for Undo stands still, however slow the machine is.
  await anna.clock.pauseAt(server.clock.now());
  await checkbox(anna, 'Bake, urgent').click();
  await button(anna, 'Undo').click();
  await anna.clock.resume();
  await expect(checkbox(anna, 'Bake, urgent')).not.toBeChecked();
  await checkbox(anna, 'Bake, high').click();
  await expect
    .poll(async () => (await employee.get('/tasks?view=done')).items)
    .toMatchObject([{ priority: 'high' }]);

  await anna.context().setOffline(true);
  server.setClock('2027-02-02 00:01');
  await anna.clock.setFixedTime(server.clock.now());
  await expect(checkbox(anna, 'Order flour')).toBeVisible();
  await expect(row(anna, 'Bake, urgent')).toContainText('1 day overdue');
  await expect(checkbox(anna, 'Bake, high')).toBeHidden();
});

test('a task is found, edited, discussed, worked through and deleted', async ({ server, open }) => {
  const { manager, employee } = await createTeam(server);
  const task = await manager.post('/tasks', {
    title: 'Call Søren',
    assigneeId: employee.id,
    dueDate: '2027-02-06',
  });
  const [max, anna] = [await open(manager, '/work'), await open(employee, `/tasks/${task.id}`)];

  await field(max, 'Search tasks').fill('SOREN');
  await row(max, 'Call Søren').click();
  await button(max, 'Edit').click();
  await expect(seen(max, 'Anna Baker is off on Sat 6 Feb.')).toBeVisible();
  await button(max, 'Tomorrow').click();
  await field(max, 'Description').fill('Ask about rye');
  await button(max, 'Save').click();

  await expect(seen(anna, 'Ask about rye')).toBeVisible();
  await field(anna, 'Comment').fill('He has plenty');
  for (const name of ['Send comment', 'Accept', 'Start', 'Complete']) await button(anna, name).click();
  await expect(seen(max, 'He has plenty')).toBeVisible();
  await expect(seen(max, 'Anna Baker completed it')).toBeVisible();

  await button(max, 'Delete').click();
  await button(max.getByRole('dialog'), 'Delete').click();
  await expect(seen(max, 'No task matches')).toBeVisible();
  await expect(seen(anna, 'That task does not exist, or was removed.')).toBeVisible();
});

test('the chips of quick add set the due date and the priority', async ({ server, open }) => {
  const { employee } = await createTeam(server);
  const page = await open(employee);
  await quickAdd(page, 'Order flour', 'Tomorrow', 'Urgent');
  await quickAdd(page, 'Order rye', 'Pick a date', 'Wednesday 10 February');

  await tab(page, 'Work').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Tomorrow', 'Wed 10 Feb']);
  await expect(row(page, 'Order flour')).toContainText('Urgent');
});

test("quick add shows the assignee's day off in a viewport 360 px high", async ({ server, open }) => {
  const { manager, employee } = await createTeam(server);
  await takeLeave(employee, manager, '2027-02-01');
  const page = await open(manager, '/today', { viewport: { width: 360, height: 360 } });
  await button(page, 'Add task').click();
  await button(page, 'Anna Baker').click();

  await expect(seen(page, 'Anna Baker is off on Mon 1 Feb.')).toBeInViewport({ ratio: 1 });
});

test('quick add keeps the assignee selected in the dialog within the viewport', async ({ server, open }) => {
  const { manager, join } = await createTeam(server);
  await join('Zoe Zimmer');
  const page = await open(manager);
  await button(page, 'Add task').click();
  await button(page, 'Someone else').click();
  await button(page.getByRole('dialog', { name: 'Assign to' }), 'Zoe Zimmer').click();

  await expect(page.getByRole('button', { name: 'Zoe Zimmer', pressed: true })).toBeInViewport({ ratio: 1 });
});

test('reassigning an overdue task warns of who is off today', async ({ server, open }) => {
  const { admin, manager, employee, colleague } = await createTeam(server);
  const task = await manager.post('/tasks', { title: 'Call supplier', assigneeId: employee.id });
  await employee.post(`/tasks/${task.id}/moves`, { to: 'declined', reason: 'On the ovens all day' });
  await takeLeave(colleague, admin, '2027-02-03');
  server.setClock('2027-02-03 07:00');
  const page = await open(manager, `/tasks/${task.id}`);
  await button(page, 'Reassign').click();

  await expect(seen(page, 'Carl Cook is off on Wed 3 Feb.')).toBeVisible();
});

test('a task row resets its minimum height when the window width changes', async ({ server, open }) => {
  const { employee } = await createTeam(server);
  await employee.post('/tasks', { title: 'Order flour' });
  await employee.post('/tasks', {
    title: 'Call the supplier about the delivery of rye that was late on Friday',
  });
  const page = await open(employee);
  const getRowHeight = async (title: string) => (await row(page, title).locator('..').boundingBox()).height;
  const singleLineHeight = await getRowHeight('Order flour');
  await checkbox(page, 'Call the supplier about the delivery of rye that was late on Friday').click();
  expect(await getRowHeight('Call the supplier')).toBeGreaterThan(singleLineHeight);

  await page.setViewportSize({ width: 800, height: 640 });
  await expect.poll(() => getRowHeight('Call the supplier')).toBe(singleLineHeight);
});

/** Creates one full page of upcoming tasks, and "Order flour" as the only task of the second page. */
async function createTwoTaskPages(member) {
  const firstPage = Array.from({ length: 100 }, () => ({ title: 'Bake rye', dueDate: '2027-02-10' }));
  await Promise.all(firstPage.map((fields) => member.post('/tasks', fields)));
  await member.post('/tasks', { title: 'Order flour', dueDate: '2027-02-11' });
}

async function scrollUntil(page: Page, isDone: () => boolean | Promise<boolean>) {
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 10_000);
      return isDone();
    })
    .toBe(true);
}

test('a long list fetches its next page as it scrolls', async ({ server, open }) => {
  const { employee } = await createTeam(server);
  await createTwoTaskPages(employee);
  const page = await open(employee, '/work');
  await row(page, 'Bake rye').first().hover();

  await scrollUntil(page, () => row(page, 'Order flour').isVisible());
});

test('a list fetches its next page again after a live hint cancels that request', async ({
  server,
  open,
}) => {
  const { employee } = await createTeam(server);
  await createTwoTaskPages(employee);
  const page = await open(employee, '/work');
  let isRequestStalled = false;
  // The first request for page 2 is never continued, so it is still pending when the hint arrives.
  await page.route(/cursor=/, async (route) => {
    if (isRequestStalled) await route.continue();
    isRequestStalled = true;
  });
  await row(page, 'Bake rye').first().hover();
  await scrollUntil(page, () => isRequestStalled);

  await employee.post('/tasks', { title: 'Due today' });

  await scrollUntil(page, () => row(page, 'Order flour').isVisible());
});
