import type { Page } from '@playwright/test';
import { createCompany, createTeam, PASSWORD } from '../api/company';
import { startSmtp } from '../api/smtp';
import { button, expect, field, seen, tab, test } from './fixtures';

const NEW_PASSWORD = 'spelt and honey at six';

async function submit(page: Page, values: Record<string, string>, label: string) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
  await button(page, label).click();
}

const signIn = (page: Page, email: string, password = PASSWORD) =>
  submit(page, { 'E-mail address': email, Password: password }, 'Sign in');

test('a newcomer creates a company and adds a workplace, and a second person joins by the link', async ({
  server,
  open,
}) => {
  const owner = await open(null);
  await button(owner, 'Create a company').click();
  await button(owner, 'Time zone: Auckland').click();
  await field(owner, 'Search').fill('germany');
  await button(owner, /^Berlin/).click();
  const olga = { 'Your name': 'Olga Owner', 'E-mail address': 'Olga@Example.com' };
  await submit(
    owner,
    { 'Company name': 'Mill Street Bakery', ...olga, Password: 'password123' },
    'Create company',
  );
  await expect(seen(owner, 'That password is too common')).toBeVisible();
  await submit(owner, { Password: PASSWORD }, 'Create company');

  await button(owner, 'Add your workplace').click();
  await expect(seen(owner, 'The map is not loading')).toBeVisible();
  await button(owner, 'Use my location').click();
  await expect(field(owner, 'Coordinates or map link')).toHaveValue('52.52036, 13.405');
  await submit(owner, { Name: 'Mill Street' }, 'Save');
  await expect(seen(owner, '1 of 4 done')).toBeVisible();

  await button(owner, 'Choose whether to track yourself').click();
  await owner.getByRole('switch', { name: 'I clock in' }).click();
  await button(owner, 'Save').click();
  await expect(seen(owner, '2 of 4 done')).toBeVisible();

  await button(owner, 'Invite your team').click();
  const link = await seen(owner, `${server.url}/app/`).innerText();
  const joiner = await open(null, link.replace(`${server.url}/app`, ''));
  await submit(
    joiner,
    { 'Your name': 'Anna Baker', 'E-mail address': 'anna@example.com', Password: PASSWORD },
    'Join',
  );
  await tab(joiner, 'Me').click();
  await expect(seen(joiner, 'Employee at Mill Street Bakery')).toBeVisible();
  await expect(button(joiner, 'Admin settings')).toHaveCount(0);

  await button(owner, 'Back').click();
  await expect(seen(owner, '3 of 4 done')).toBeVisible();
  const { member } = await server.nobody.post('/auth/login', {
    email: 'olga@example.com',
    password: PASSWORD,
  });
  expect(member).toMatchObject({ role: 'admin', clocksIn: false, plansDaily: true });
});

test('a wrong password shows inline, and an unreachable server says so', async ({ server, open }) => {
  const { admin } = await createCompany(server);
  const page = await open(null);
  await signIn(page, admin.email, 'not the password');
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail address or password.');

  await page.context().setOffline(true);
  await signIn(page, admin.email);
  await expect(page.getByRole('alert')).toHaveText("Can't sign in, check connection");

  await page.context().setOffline(false);
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Today')).toBeVisible();
});

test('a sign-in outlasts an unreachable server, and signing out warns of unsent work and hides it', async ({
  server,
  open,
}) => {
  const { employee, colleague } = await createTeam(server);
  const page = await open(null);
  await signIn(page, employee.email);
  await tab(page, 'Me').click();
  await button(page, 'Account').click();
  await expect(page).toHaveURL('/app/account');
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();

  await button(page, /^Name/).click();
  await submit(page, { 'Your name': 'Anna Miller' }, 'Save');
  await button(page, 'Back').click();
  await tab(page, 'Me').click();
  await button(page, 'Sign out').click();
  await expect(seen(page, 'Sign out with 1 change not sent?')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await page.unrouteAll();

  await signIn(page, colleague.email);
  await tab(page, 'Me').click();
  await expect(button(page, /^Outbox/)).toContainText('All sent');
  await button(page, 'Sign out').click();

  await signIn(page, employee.email);
  await expect.poll(async () => (await employee.get('/me')).member.name).toBe('Anna Miller');
  expect((await colleague.get('/me')).member.name).toBe('Carl Cook');
});

test('a forgotten password is reset by a mailed code, which signs other devices out', async ({
  server,
  open,
}) => {
  const smtp = await startSmtp();
  server.runtime.mail = smtp.mail;
  const { admin } = await createCompany(server);
  const otherDevice = await open(admin);
  const page = await open(null);

  await button(page, 'Forgot password?').click();
  await expect(button(page, 'Send me a code')).toBeVisible();
  await submit(page, { 'E-mail address': admin.email }, 'Send me a code');
  await expect(seen(page, 'a code is on its way')).toBeVisible();
  await server.jobs.drain();
  await smtp.stop();
  await submit(
    page,
    { 'Reset code': smtp.inbox[0].code ?? '', 'New password': NEW_PASSWORD },
    'Set password',
  );

  await expect(tab(page, 'Today')).toBeVisible();
  await expect(seen(otherDevice, 'You were signed out')).toBeVisible();
});

test('with no mail, an admin hands over a reset code, and the member changes the password later', async ({
  server,
  open,
}) => {
  const { admin, employee } = await createTeam(server);
  const desk = await open(admin, `/admin/members/${employee.id}`);
  await button(desk, 'Issue a password reset code').click();
  const code = await seen(desk, /^\d{4} \d{4}$/).innerText();

  const page = await open(null, '/reset-password');
  await expect(seen(page, 'Ask an admin for a reset code')).toBeVisible();
  await submit(
    page,
    { 'E-mail address': employee.email, 'Reset code': code, 'New password': NEW_PASSWORD },
    'Set password',
  );

  await tab(page, 'Me').click();
  await button(page, 'Account').click();
  await button(page, /^Password/).click();
  await submit(
    page,
    { 'Current password': PASSWORD, 'New password': 'oats and figs at seven' },
    'Change password',
  );
  await expect(page.getByRole('alert')).toHaveText('That is not your current password.');
  await submit(page, { 'Current password': NEW_PASSWORD }, 'Change password');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const login = await server.nobody.send('POST', '/auth/login', {
    email: employee.email,
    password: 'oats and figs at seven',
  });
  expect(login.status).toBe(200);
});

test('the return key moves from the e-mail address to the password', async ({ open }) => {
  const page = await open(null);
  await field(page, 'E-mail address').press('Enter');

  await expect(field(page, 'Password')).toBeFocused();
});
