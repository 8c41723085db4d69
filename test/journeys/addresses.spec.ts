import type { Page } from '@playwright/test';
import { createTeam, PASSWORD } from '../api/company';
import { button, expect, field, seen, tab, test } from './fixtures';

const DESK = { viewport: { width: 1280, height: 800 } };
const selectedTab = (page: Page) => page.getByRole('tab', { selected: true });

async function signIn(page: Page, { email }: { email: string }) {
  await field(page, 'E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
}

test('Back from a screen opened by its address leads to the tab that it belongs to', async ({
  server,
  open,
}) => {
  const { admin, employee } = await createTeam(server);
  const page = await open(admin, '/', DESK);
  const journeys = [
    { address: '/approvals', marked: 'Approvals', home: 'Team' },
    { address: '/meetings', marked: 'Meetings', home: 'Work' },
    { address: '/shifts', marked: 'Time', home: 'Time' },
    { address: `/history?memberId=${employee.id}`, marked: 'Team', home: 'Team' },
    { address: '/admin/holidays', marked: 'Admin', home: 'Me' },
  ];
  for (const { address, marked, home } of journeys) {
    await page.goto(`/app${address}`);
    await expect(selectedTab(page)).toHaveAccessibleName(marked);
    await button(page, 'Back').click();
    await expect(page).toHaveURL(`/app/${home.toLowerCase()}`);
    await expect(selectedTab(page)).toHaveAccessibleName(home);
  }

  await tab(page, 'Roster').click();
  await tab(page, 'Approvals').click();
  await expect(page).toHaveURL('/app/approvals');
  await page.goBack();
  await expect(selectedTab(page)).toHaveAccessibleName('Roster');
});

test('a link opened while signed out opens after signing in, for that person only', async ({
  server,
  open,
}) => {
  const { manager, employee } = await createTeam(server);
  const task = await manager.post('/tasks', { title: 'Call supplier', assigneeId: employee.id });
  const page = await open(null, `/tasks/${task.id}`);
  await signIn(page, employee);
  await expect(page).toHaveURL(`/app/tasks/${task.id}`);
  await expect(seen(page, 'Call supplier')).toBeVisible();

  await button(page, 'Back').click();
  await tab(page, 'Me').click();
  await button(page, 'Sign out').click();
  await signIn(page, manager);
  await expect(page).toHaveURL('/app/today');
});

test('an unknown or forbidden address says so, and leads to Today', async ({ server, open }) => {
  const { employee } = await createTeam(server);
  const page = await open(employee, '/no/such/place');
  await expect(seen(page, 'Nothing is at this address')).toBeVisible();
  await button(page, 'Go to Today').click();
  await expect(page).toHaveURL('/app/today');

  await page.goto('/app/approvals');
  await expect(seen(page, 'Not allowed')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/today');
});
