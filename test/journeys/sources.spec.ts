import type { Page } from '@playwright/test';
import { createTeam } from '../api/company';
import { button, expect, field, seen, test } from './fixtures';

const row = (page: Page, title: string) => button(page, new RegExp(`^${title}`));

async function tap(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).last().click();
}

test('Acceptance 3: tasks of a project, a meeting and a personal list share Today, by priority', async ({
  server,
  open,
}) => {
  const { manager, employee } = await createTeam(server);
  const project = await manager.post('/projects', { name: 'Spring menu' });
  const meeting = await manager.post('/meetings', { title: 'Huddle' });
  const assigneeId = employee.id;
  await manager.post('/tasks', { title: 'Buy rhubarb', priority: 'low', sourceId: project.id, assigneeId });
  await employee.post('/tasks', { title: 'Buy gloves', priority: 'high' });
  await manager.post('/tasks', { title: 'Buy rye', priority: 'urgent', sourceId: meeting.id, assigneeId });

  const anna = await open(employee);
  await expect(row(anna, 'Buy')).toHaveText([/rye.*Meeting/, /gloves.*Personal/, /rhubarb.*Project/]);
});

test('Acceptance 4: a process of three steps makes three tasks, dated by their offsets', async ({
  server,
  open,
}) => {
  const { manager, employee, colleague } = await createTeam(server);
  const max = await open(manager, '/work');
  async function addStep(title: string, offsetDays: number, ...choices: (string | RegExp)[]) {
    await tap(max, 'Add a step');
    await field(max, 'Title').fill(title);
    await field(max, 'Days after the start').fill(String(offsetDays));
    await tap(max, ...choices, 'Done');
  }

  await tap(max, 'Processes', 'New process');
  await field(max, 'Name').fill('Onboarding');
  await tap(max, 'Save process');
  await expect(seen(max, 'Add at least one step.')).toBeVisible();
  await addStep('Sign the contract', 0, 'Urgent');
  await addStep('First review', 7);
  await addStep('Show the ovens', 2, /^Assignee/, 'Carl Cook');
  await tap(max, 'Move up: Show the ovens', 'Save process', 'Run process', /^Assignee/, 'Anna Baker');
  await expect(seen(max.getByRole('dialog'), ' · ')).toHaveText([
    'Today · Anna Baker',
    'Wed 3 Feb · Carl Cook',
    'Mon 8 Feb · Anna Baker',
  ]);

  await tap(max, 'Create 3 tasks');
  await expect(row(max, 'First review')).toBeVisible();
  const tasks = (await manager.get('/tasks')).items.reverse();
  expect(tasks).toMatchObject([
    { title: 'Sign the contract', dueDate: '2027-02-01', assigneeId: employee.id, priority: 'urgent' },
    { title: 'Show the ovens', dueDate: '2027-02-03', assigneeId: colleague.id },
    { title: 'First review', dueDate: '2027-02-08', assigneeId: employee.id },
  ]);
  await employee.post(`/tasks/${tasks[0].id}/moves`, { to: 'done' });
  await expect(seen(max, '1 of 3 done')).toBeVisible();
  await tap(max, 'Back', 'Runs');
  await expect(row(max, 'Today')).toContainText('1 of 3 done');
  await tap(max, 'Tasks');
  await expect(row(max, 'Show the ovens')).toContainText('Carl Cook');
});

test("a meeting keeps its notes, and its action item reaches the assignee's Today", async ({
  server,
  open,
}) => {
  const { manager, employee } = await createTeam(server);
  const [max, anna] = [await open(manager, '/meetings'), await open(employee)];
  await tap(max, 'New meeting');
  await field(max, 'Title').fill('Monday huddle');
  await field(max, 'Notes').fill('Rye is running short.');
  await tap(max, /^Attendees/, 'Anna Baker', 'Done', 'Save meeting', 'Add action item');
  await field(max, 'Title').fill('Order rye');
  await tap(max, 'Anna Baker', 'Add');
  await expect(row(anna, 'Order rye')).toContainText('From Max Manager · Monday huddle');

  await tap(anna, /^Order rye/, /^Meeting/);
  await expect(seen(anna, 'Rye is running short.')).toBeVisible();
  await expect(seen(anna, 'Max Manager, Anna Baker')).toBeVisible();
  await expect(button(anna, 'Edit meeting')).toBeHidden();

  await tap(max, 'Edit meeting', 'Remove meeting', 'Remove');
  await expect(seen(max, 'Add your first meeting')).toBeVisible();
  await expect(seen(anna, 'That meeting does not exist, or was removed.')).toBeVisible();
});

test('a project gathers tasks from its own screen and from the editor, and is archived and removed', async ({
  server,
  open,
}) => {
  const { employee } = await createTeam(server);
  const task = await employee.post('/tasks', { title: 'Price the tarts' });
  const anna = await open(employee, '/projects');
  await tap(anna, 'New project');
  await field(anna, 'Name').fill('Spring menu');
  await tap(anna, 'Add project', 'Add a task', 'More options');
  await expect(button(anna, 'Project: Spring menu')).toBeVisible();
  await field(anna, 'Title').fill('Buy rhubarb');
  await tap(anna, 'Save');
  await expect(seen(anna, '0 of 1 done')).toBeVisible();

  await anna.goto(`/app/tasks/${task.id}`);
  await tap(anna, 'Edit', 'Project', /^Project: /, 'Spring menu', 'Save', 'Start', 'Complete', /^Project/);
  await expect(seen(anna, '1 of 2 done')).toBeVisible();

  await tap(anna, 'Edit project', 'Archive');
  await expect(seen(anna, 'This project is archived')).toBeVisible();
  await expect(button(anna, 'Add task')).toBeHidden();
  await expect(anna.getByRole('dialog')).toBeHidden();
  await tap(anna, 'Edit project', 'Remove project', 'Remove', 'Archived');
  await expect(seen(anna, 'Nothing is archived')).toBeVisible();
});

test('a task repeats on chosen weekdays, takes an edit along, and is stopped', async ({ server, open }) => {
  const { employee } = await createTeam(server);
  const anna = await open(employee, '/repeats');
  await tap(anna, 'New repeating task');
  await field(anna, 'Title').fill('Clean the ovens');
  await tap(anna, 'Weekly', 'Mon', 'Save');
  await expect(seen(anna, 'Pick at least one weekday.')).toBeVisible();
  await tap(anna, 'Tue', 'Thu', 'Save');
  await expect(seen(anna, 'Every Tue, Thu')).toBeVisible();

  await tap(anna, /^Clean the ovens/, 'Edit');
  await field(anna, 'Title').fill('Scrub the ovens');
  await anna.getByRole('switch', { name: 'Change later ones too' }).click();
  await tap(anna, 'Fri', 'Save');
  await expect(row(anna, 'Repeats')).toContainText('Every Tue, Thu, Fri');

  await server.goTo('2027-02-04 07:00');
  await anna.clock.setFixedTime(server.clock.now());
  await tap(anna, /^Repeats/, 'Stop Scrub the ovens', 'Stop repeating');
  await expect(seen(anna, 'Nothing repeats')).toBeVisible();
  await server.goTo('2027-02-05 07:00');
  expect((await employee.get('/today')).tasks).toMatchObject(
    ['2027-02-01', '2027-02-02', '2027-02-04'].map((dueDate) => ({ title: 'Scrub the ovens', dueDate })),
  );
});

test('the run dialog saves its repeat settings', async ({ server, open }) => {
  const { manager } = await createTeam(server);
  const steps = [{ title: 'Count the tills', offsetDays: 0, priority: 'normal' }];
  const { id } = await manager.post('/processes', { name: 'Closing up', steps });
  const page = await open(manager, `/processes/${id}`);
  await tap(page, 'Run process', 'Monthly');
  await page.getByRole('switch', { name: 'Skip days off' }).click();
  await tap(page, 'Create 1 task');

  await expect
    .poll(async () => (await manager.get('/repeats')).items)
    .toMatchObject([{ isRun: true, every: 'month', skipDaysOff: true, nextDate: '2027-03-01' }]);
});

test('a toast that is raised from a dialog renders in that dialog', async ({ server, open }) => {
  const { employee } = await createTeam(server);
  const project = await employee.post('/projects', { name: 'Spring menu' });
  const page = await open(employee, `/projects/${project.id}`);
  await tap(page, 'Edit project');
  await field(page, 'Name').fill('Summer menu');
  await page.context().setOffline(true);

  await tap(page, 'Archive');
  await expect(page.getByRole('dialog').getByRole('status')).toHaveText(
    'Not sent yet. Saved on this device.',
  );
});
