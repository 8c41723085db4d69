import { expect, onTestFinished, test } from 'vitest';
import { createCompany, PASSWORD } from '../../../../test/api/company';
import { startServer } from '../../../../test/api/server';
import { useServer } from '../../../../test/api/use-server';
import { networkOf } from './networks';

// The tests stand in for the proxy, so the header names the network. Companies register with none: the office.
const server = useServer({ env: { TRUST_PROXY: '127.0.0.1' } });
const ELSEWHERE = { 'x-forwarded-for': '203.0.113.9' };

const login = async (email: string, password: string, headers = {}, { nobody } = server) =>
  (await nobody.send('POST', '/auth/login', { email, password }, headers)).status;

const joinBy = async (inviteCode: string, email: string, headers = {}, { nobody } = server) =>
  (
    await nobody.send(
      'POST',
      '/auth/register',
      { name: 'Nina', email, password: PASSWORD, inviteCode },
      headers,
    )
  ).status;

/** How often each status answered these requests, sent side by side. */
async function tally(times: number, request: (index: number) => Promise<number>) {
  const counts: Record<number, number> = {};
  for (const status of await Promise.all(Array.from({ length: times }, (_, index) => request(index)))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

async function serverWithoutProxy() {
  const second = await startServer({ env: { DATABASE_URL: server.runtime.settings.DATABASE_URL } });
  onTestFinished(second.stop);
  return second;
}

test('an address gets ten tries in a quarter of an hour, with or without an account, even all at once', async () => {
  const { admin, join } = await createCompany(server);
  const colleague = await join('Carl Cook');
  for (const email of [admin.email, 'nobody@example.com']) {
    expect(await tally(25, (index) => login(email, `guess ${index}`))).toEqual({ 401: 10, 429: 15 });
  }
  expect(await login(admin.email.toUpperCase(), PASSWORD, ELSEWHERE)).toBe(429);
  expect(await login(colleague.email, PASSWORD)).toBe(200);

  await server.goTo('2027-02-01 07:14');
  expect(await login(admin.email, PASSWORD)).toBe(429);
  server.setClock('2027-02-01 07:15');
  expect(await login('nobody@example.com', PASSWORD)).toBe(401);
  expect(await login(admin.email, PASSWORD)).toBe(200);
});

test('successes never count, and one wipes the slate', async () => {
  const { admin } = await createCompany(server);
  await tally(9, () => login(admin.email, 'a slip'));
  expect(await tally(15, () => login(admin.email, PASSWORD))).toEqual({ 200: 15 });
  expect(await tally(9, () => login(admin.email, 'a slip'))).toEqual({ 401: 9 });
});

test('two processes share the count', async () => {
  const second = await serverWithoutProxy();
  const guess = (index: number) => login('anna@example.com', 'a guess', {}, index % 2 ? server : second);
  expect(await tally(14, guess)).toEqual({ 401: 10, 429: 4 });
});

test('a network that sprays passwords is stopped, but an office still signs in and joins', async () => {
  const { admin } = await createCompany(server);
  expect(await tally(105, (index) => login(`${index}@example.com`, 'a guess'))).toEqual({ 401: 100, 429: 5 });
  expect(await login(admin.email, PASSWORD)).toBe(200);
  expect(await joinBy(admin.company.inviteCode, 'nina@example.com')).toBe(201);
});

test('a strange network that guesses invite codes is refused even the right one', async () => {
  const { admin } = await createCompany(server);
  const own = {
    name: 'Gus',
    email: 'gus@example.com',
    password: PASSWORD,
    companyName: 'Gus',
    timezone: 'UTC',
  };
  await server.nobody.post('/auth/register', own, ELSEWHERE);

  const guess = (index: number) => joinBy('ACDEFGHJ', `${index}@example.com`, ELSEWHERE);
  expect(await tally(105, guess)).toEqual({ 400: 100, 429: 5 });
  expect(await joinBy(admin.company.inviteCode, 'nina@example.com', ELSEWHERE)).toBe(429);
  expect(await joinBy(admin.company.inviteCode, 'nina@example.com')).toBe(201);
});

test('invite codes are throttled by e-mail address too', async () => {
  expect(await tally(12, () => joinBy('ACDEFGHJ', 'nina@example.com'))).toEqual({ 400: 10, 429: 2 });
});

test.each([
  ['with no proxy', serverWithoutProxy, ''],
  ['behind a proxy', () => server, ', 203.0.113.9'],
])('a made-up forwarded-for header gains nothing %s', async (_, pick, addedByProxy) => {
  const target = await pick();
  const guess = (index: number) =>
    joinBy(
      'ACDEFGHJ',
      `${index}@example.com`,
      { 'x-forwarded-for': `198.51.100.${index}${addedByProxy}` },
      target,
    );
  expect(await tally(105, guess)).toEqual({ 400: 100, 429: 5 });
});

test.each([
  ['203.0.113.9', '203.0.113.9'],
  ['::ffff:203.0.113.9', '203.0.113.9'],
  ['2001:db8:0:7:1:2:3:4', '2001:db8:0:7'],
  ['2001:0DB8::7:a:b:c:d', '2001:db8:0:7'],
  ['::1', '0:0:0:0'],
])('%s is on the network %s', (ip, network) => {
  expect(networkOf(ip)).toBe(network);
});
