import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createCompany, createTeam, PASSWORD } from '../../../../test/api/company';
import { startSmtp } from '../../../../test/api/smtp';
import { useServer } from '../../../../test/api/use-server';

const NEW_PASSWORD = 'spelt and honey at six';
const smtp = await startSmtp();
const server = useServer({ parts: { mail: smtp.mail }, env: { LOG_LEVEL: 'silent' } });
beforeEach(() => void smtp.inbox.splice(0));
afterAll(smtp.stop);

const ask = (email: string) => server.nobody.send('POST', '/auth/reset-code', { email });
const login = (email: string, password: string) =>
  server.nobody.send('POST', '/auth/login', { email, password });
const reset = (email: string, code: string | undefined, password = NEW_PASSWORD) =>
  server.nobody.send('POST', '/auth/reset-password', { email, code, password });

async function mailedCode(email: string) {
  await ask(email);
  await server.jobs.drain();
  return smtp.inbox.at(-1)?.code;
}

test('a mailed code sets a new password and ends every token', async () => {
  const { admin } = await createCompany(server);
  const socket = await admin.listen();
  const code = await mailedCode(admin.email.toUpperCase());
  expect(smtp.inbox).toMatchObject([{ to: admin.email, from: 'office@example.com' }]);

  expect((await reset(admin.email, code, 'password123')).body.errors).toHaveProperty('password');
  expect((await reset(admin.email, code)).status).toBe(204);

  expect(await socket.closed).toBe(4401);
  expect((await login(admin.email, PASSWORD)).status).toBe(401);
  expect((await login(admin.email, NEW_PASSWORD)).status).toBe(200);
});

test('a code works once, even when it is sent twice at once', async () => {
  const { admin } = await createCompany(server);
  const code = await mailedCode(admin.email);
  const answers = await Promise.all([reset(admin.email, code), reset(admin.email, code)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 400]);
});

test('a code dies after five wrong tries, after 30 minutes and when a new one is sent', async () => {
  const { admin } = await createCompany(server);
  const guessedAt = await mailedCode(admin.email);
  await Promise.all([1, 2, 3, 4, 5].map((guess) => reset(admin.email, String(guess))));
  expect((await reset(admin.email, guessedAt)).status).toBe(400);

  const [replaced, latest] = [await mailedCode(admin.email), await mailedCode(admin.email)];
  expect((await reset(admin.email, replaced)).status).toBe(400);
  server.setClock('2027-02-01 07:30');
  expect((await reset(admin.email, latest)).status).toBe(400);
  server.setClock('2027-02-01 07:29');
  expect((await reset(admin.email, latest)).status).toBe(204);
});

test('no answer tells an account from a leaver or a stranger, and only the account gets mail', async () => {
  const { admin, join } = await createCompany(server);
  const leaver = await join('Lena Leaver', { active: false });
  async function answersFor(email: string) {
    const answers = [];
    for (let round = 0; round < 11; round++)
      answers.push((await ask(email)).status, (await reset(email, '1')).body);
    return answers;
  }
  const expected = await answersFor(admin.email);
  expect(expected.slice(-4)).toMatchObject([204, { status: 400 }, 429, { status: 429 }]);
  expect(await answersFor(leaver.email)).toEqual(expected);
  expect(await answersFor('nobody@example.com')).toEqual(expected);
  await server.jobs.drain();
  expect(smtp.inbox).toMatchObject([{ to: admin.email }]);
});

test('a reset lets in someone who has used up their password tries', async () => {
  const { admin } = await createCompany(server);
  await Promise.all(Array.from({ length: 10 }, () => login(admin.email, 'a guess')));
  await reset(admin.email, await mailedCode(admin.email));
  expect((await login(admin.email, NEW_PASSWORD)).status).toBe(200);
});

test('mail that the SMTP server turns away is sent again from the queue', async () => {
  const { admin } = await createCompany(server);
  smtp.refusing = true;
  expect(await mailedCode(admin.email)).toBeUndefined();
  smtp.refusing = false;
  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
    server.db,
  );
  await server.jobs.drain();
  expect((await reset(admin.email, smtp.inbox[0].code)).status).toBe(204);
});

test('an admin issues a code for one member, which is recorded and never stored', async () => {
  const { admin, manager, employee } = await createTeam(server);
  const { admin: stranger } = await createCompany(server);
  const path = `/members/${employee.id}/reset-code`;
  expect((await manager.send('POST', path)).status).toBe(403);
  expect((await stranger.send('POST', path)).status).toBe(404);
  expect((await admin.send('POST', `/members/${admin.id}/reset-code`)).body.code).toBe('own_account');

  const { code } = await admin.post(path, undefined, { 'idempotency-key': crypto.randomUUID() });
  const stored = (['receipts', 'reset_codes'] as const).map((table) =>
    server.db.selectFrom(table).selectAll().execute(),
  );
  expect(JSON.stringify(await Promise.all(stored))).not.toContain(code);
  expect((await admin.get('/audit-log')).items[0].summary).toBe(
    'Issued a password reset code for Anna Baker',
  );
  expect((await reset(manager.email, code)).status).toBe(400);
  expect((await reset(employee.email, code)).status).toBe(204);
});

test('the command on the server prints a code for a locked-out admin', async () => {
  const { admin } = await createCompany(server);
  const { DATABASE_URL, SESSION_SECRET } = server.runtime.settings;
  const run = (email: string) =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/src/commands/reset-code.ts', email], {
      env: { ...process.env, DATABASE_URL, SESSION_SECRET },
    });
  await expect(run('nobody@example.com')).rejects.toThrow('No active member signs in as nobody@example.com.');

  const { stdout } = await run(admin.email);
  // The command runs on the real clock.
  server.setClock(new Date().toISOString());
  expect((await reset(admin.email, /\d{4} \d{4}/.exec(stdout)?.[0])).status).toBe(204);
});
