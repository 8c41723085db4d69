import { expect, test } from 'vitest';
import { callerOf } from '../../../../test/api/caller';
import { createCompany, PASSWORD } from '../../../../test/api/company';
import { startServer } from '../../../../test/api/server';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();
const person = { name: 'Anna Baker', email: 'anna@example.com', password: PASSWORD };
const bakery = { companyName: 'Bakery', timezone: 'Asia/Kolkata' };
const register = (body: object) => server.nobody.send('POST', '/auth/register', { ...person, ...body });

test('whoever creates a company is its admin, under the default rules', async () => {
  const { status, body } = await register(bakery);
  expect(status).toBe(201);
  expect(body.member).toMatchObject({
    role: 'admin',
    active: true,
    points: 0,
    clocksIn: true,
    plansDaily: true,
  });
  expect(body.company).toMatchObject({
    timezone: 'Asia/Kolkata',
    planDeadline: '09:30',
    reportDeadline: '18:30',
    leaveDaysPerYear: 12,
    lateGraceMin: 10,
    streakRewardDays: 5,
    inviteCode: expect.stringMatching(/^[^01OIL]{8}$/),
  });
  expect((await callerOf(server.url, body.token).get('/me')).member).toEqual(body.member);
  const { passwordHash } = await server.db.selectFrom('accounts').selectAll().executeTakeFirstOrThrow();
  expect(passwordHash).toMatch(/^\$argon2id\$/);
});

test('an invite code in any letter case joins as an employee, and the admins are told', async () => {
  const { admin } = await createCompany(server);
  const { body } = await register({
    inviteCode: ` ${admin.company.inviteCode.toLowerCase()} `,
    role: 'admin',
  });
  expect(body.member).toMatchObject({ role: 'employee', companyId: admin.company.id });
  expect(body.company).not.toHaveProperty('inviteCode');
  expect(await server.db.selectFrom('notifications').selectAll().execute()).toMatchObject([
    { memberId: admin.id, kind: 'member-joined', link: `/admin/members/${body.member.id}` },
  ]);
});

test('an e-mail address is one account, whatever its letter case and spaces', async () => {
  const first = await register({ ...bakery, email: 'A.B@Example.com' });
  const again = await server.nobody.post('/auth/login', { email: ' a.b@example.com', password: PASSWORD });
  expect(again.member.id).toBe(first.body.member.id);
  expect((await register({ ...bakery, email: 'A.B@EXAMPLE.COM' })).body.code).toBe('email_taken');
});

test('registering three times at once makes one account and leaves no empty company', async () => {
  const answers = await Promise.all([register(bakery), register(bakery), register(bakery)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  expect(await server.db.selectFrom('companies').select('id').execute()).toHaveLength(1);
});

test.each([
  [{}, 'companyName'],
  [{ companyName: 'Bakery' }, 'timezone'],
  [{ ...bakery, timezone: 'Mars/Olympus' }, 'timezone'],
  [{ ...bakery, inviteCode: 'ACDEFGHJ' }, 'inviteCode'],
  [{ inviteCode: 'ACDEFGHJ' }, 'inviteCode'],
  ...['short', 'Password123', 'qwertyuiop', '00000000', 'abcdefgh', '87654321', 'xyzxyzxyz', '        '].map(
    (password): [object, string] => [{ ...bakery, password }, 'password'],
  ),
])('registering with %j is refused at %s', async (body, field) => {
  const answer = await register(body);
  expect([answer.status, Object.keys(answer.body.errors)]).toEqual([400, [field]]);
});

test('a server that is closed to new companies still lets people join', async () => {
  const { admin } = await createCompany(server);
  const { DATABASE_URL } = server.runtime.settings;
  const closed = await startServer({ env: { DATABASE_URL, ALLOW_NEW_COMPANIES: 'false' } });
  const send = (body: object) => closed.nobody.send('POST', '/auth/register', { ...person, ...body });
  try {
    expect((await closed.nobody.get('/auth/server')).allowsNewCompanies).toBe(false);
    expect((await send(bakery)).body).toMatchObject({ status: 403, code: 'no_new_companies' });
    expect((await send({ inviteCode: admin.company.inviteCode })).status).toBe(201);
  } finally {
    await closed.stop();
  }
});
