import { expect, test } from 'vitest';
import { callerOf } from '../../../../test/api/caller';
import { createCompany, PASSWORD } from '../../../../test/api/company';
import { useServer } from '../../../../test/api/use-server';

const server = useServer({ env: { SESSION_IDLE_DAYS: '30' } });
const login = (email: string, password = PASSWORD) =>
  server.nobody.send('POST', '/auth/login', { email, password });

test('a wrong password and an unknown address get the same answer', async () => {
  const { admin } = await createCompany(server);
  const wrong = await login(admin.email, 'not the password');
  expect(wrong.status).toBe(401);
  expect((await login('nobody@example.com')).body).toEqual(wrong.body);
});

test('only someone who knows the password learns that an account is deactivated', async () => {
  const { join } = await createCompany(server);
  const leaver = await join('Lena Leaver', { active: false });
  expect((await login(leaver.email, 'not the password')).body.code).toBe('wrong_password');
  expect((await login(leaver.email)).body).toMatchObject({ status: 401, code: 'deactivated' });
});

test('a token lasts while it is used, and expires when idle', async () => {
  const { admin, join } = await createCompany(server);
  const idler = await join('Ida Idle');
  server.setClock('2027-02-25 07:00');
  await admin.get('/me');
  server.setClock('2027-03-20 07:00');
  expect((await admin.send('GET', '/me')).status).toBe(200);
  expect((await idler.send('GET', '/me')).status).toBe(401);
});

test('changing the password keeps this token, and ends the others with their sockets', async () => {
  const { admin } = await createCompany(server);
  const elsewhere = callerOf(server.url, (await login(admin.email)).body.token);
  const socket = await elsewhere.listen();

  await admin.post('/me/password', { currentPassword: PASSWORD, password: 'cre\u0300me bru\u0302le\u0301e' });

  expect(await socket.closed).toBe(4401);
  expect((await elsewhere.send('GET', '/me')).status).toBe(401);
  expect((await admin.send('GET', '/me')).status).toBe(200);
  expect((await login(admin.email)).status).toBe(401);
  expect((await login(admin.email, 'crème brûlée')).status).toBe(200);
});

test('a password changes only by the current one, to an uncommon one, within ten tries', async () => {
  const { admin } = await createCompany(server);
  const change = async (currentPassword: string, password = 'spelt and honey at six') =>
    (await admin.send('POST', '/me/password', { currentPassword, password })).body;

  expect((await change(PASSWORD, 'iloveyou')).errors).toHaveProperty('password');
  for (let guess = 0; guess < 10; guess++) {
    expect(await change(`guess ${guess}`)).toMatchObject({
      status: 400,
      errors: { currentPassword: expect.any(String) },
    });
  }
  expect((await change(PASSWORD)).status).toBe(429);
});

test('members change their own name, and nothing else about themselves', async () => {
  const { admin, join } = await createCompany(server);
  const anna = await join('Anna Baker');
  expect(await anna.patch('/me', { name: ' Anna Miller ', role: 'admin' })).toMatchObject({
    name: 'Anna Miller',
    role: 'employee',
  });
  expect((await admin.get('/audit-log')).items).toMatchObject([
    { actorId: anna.id, changes: [{ from: 'Anna Baker', to: 'Anna Miller' }] },
  ]);
});
