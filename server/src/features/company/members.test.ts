import { expect, test } from 'vitest';
import { createCompany, createTeam, PASSWORD, type TestMember } from '../../../../test/api/company';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();
const edit = (actor: TestMember, member: TestMember, changes: object) =>
  actor.send('PATCH', `/members/${member.id}`, changes);

test("colleagues see a name and a role, and only a member's reviewers see the rest", async () => {
  const { admin, manager, employee, colleague } = await createTeam(server);
  const seenInFull = async (viewer: TestMember) =>
    (await viewer.get('/members')).items.flatMap((member) => ('points' in member ? member.name : []));

  expect(await seenInFull(employee)).toEqual(['Anna Baker']);
  expect(await seenInFull(manager)).toEqual(['Anna Baker', 'Max Manager']);
  expect(await seenInFull(admin)).toHaveLength(4);
  expect(await colleague.get(`/members/${employee.id}`)).toEqual({
    id: employee.id,
    name: 'Anna Baker',
    role: 'employee',
    managerId: manager.id,
    active: true,
  });
  expect((await manager.get(`/members/${employee.id}`)).email).toBe(employee.email);
  expect(await manager.get('/company')).not.toHaveProperty('inviteCode');
});

test('members of the same name are paged without loss', async () => {
  const { admin, join } = await createCompany(server);
  for (let count = 0; count < 3; count++) await join('Kim Lee');
  const first = await admin.get('/members?limit=2');
  const second = await admin.get(`/members?limit=2&cursor=${first.nextCursor}`);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(4);
  expect(second.nextCursor).toBeNull();
});

test('a manager is an active manager or admin of this company, in no circle', async () => {
  const { admin, manager, employee, colleague, join } = await createTeam(server);
  const { admin: stranger } = await createCompany(server);
  const deputy = await join('Dora Deputy', { role: 'manager', managerId: manager.id });
  const leaver = await join('Lena Leaver', { role: 'manager', active: false });
  await admin.patch(`/members/${manager.id}`, { managerId: admin.id });
  const refusal = async (member: TestMember, { id }: TestMember) =>
    (await edit(admin, member, { managerId: id })).body.code;

  expect(await refusal(employee, colleague)).toBe('not_a_manager');
  expect(await refusal(employee, leaver)).toBe('not_a_manager');
  expect(await refusal(employee, stranger)).toBe('not_found');
  expect(await refusal(manager, manager)).toBe('manager_cycle');
  expect(await refusal(admin, deputy)).toBe('manager_cycle');
  expect((await edit(stranger, employee, { role: 'admin' })).status).toBe(404);
  expect((await edit(manager, employee, { role: 'manager' })).status).toBe(403);
});

test('a member can move between two managers of the same name', async () => {
  const { admin, employee, join } = await createTeam(server);
  const namesake = await join('Max Manager', { role: 'manager' });
  expect((await edit(admin, employee, { managerId: namesake.id })).body.managerId).toBe(namesake.id);
});

test.each([{ role: 'employee' }, { active: false }])('the last admin cannot become %o', async (changes) => {
  const { admin, join } = await createCompany(server);
  expect((await edit(admin, admin, changes)).body).toMatchObject({ status: 409, code: 'last_admin' });

  const partner = await join('Paul Partner', { role: 'admin' });
  const answers = await Promise.all([edit(admin, partner, changes), edit(partner, admin, changes)]);
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
});

test.each([{ role: 'employee' }, { active: false }])(
  'a manager who becomes %o hands their people to the admins',
  async (changes) => {
    const { admin, manager, employee } = await createTeam(server);
    await edit(admin, manager, changes);
    expect((await employee.get('/me')).member.managerId).toBeNull();
    expect((await manager.send('GET', `/members/${employee.id}`)).body).not.toHaveProperty('points');
  },
);

test('a new role holds from the next request, and the open app hears of it', async () => {
  const { admin, employee } = await createTeam(server);
  const socket = await employee.listen();
  await edit(admin, employee, { role: 'admin' });
  expect((await employee.send('GET', '/audit-log')).status).toBe(200);
  await expect.poll(() => socket.hints).toContainEqual({ topic: 'company', id: employee.id });
  await edit(admin, employee, { role: 'employee' });
  expect((await employee.send('GET', '/audit-log')).status).toBe(403);
});

test('deactivating ends tokens for good, closes sockets and replaces the invite code', async () => {
  const { admin, employee } = await createTeam(server);
  const socket = await employee.listen();
  await edit(admin, employee, { active: false });

  expect(await socket.closed).toBe(4401);
  const { inviteCode } = admin.company;
  const rejoin = { name: 'Anna Again', email: 'again@example.com', password: PASSWORD, inviteCode };
  expect((await server.nobody.send('POST', '/auth/register', rejoin)).status).toBe(400);

  await edit(admin, employee, { active: true });
  expect((await employee.send('GET', '/me')).status).toBe(401);
  const back = await server.nobody.post('/auth/login', { email: employee.email, password: PASSWORD });
  expect(back.member.active).toBe(true);
});

test('the audit log says who changed what, from what to what, newest first', async () => {
  const { admin, manager, colleague } = await createTeam(server);
  await edit(admin, colleague, { role: 'manager', managerId: manager.id, clocksIn: true });
  await edit(admin, colleague, { role: 'manager' });
  await admin.patch('/company', { lateGraceMin: 5, latePlanPoints: 0 });
  expect((await admin.post('/company/invite-code')).inviteCode).not.toBe(admin.company.inviteCode);

  expect((await admin.get('/audit-log?limit=1')).items).toMatchObject([
    { summary: 'Replaced the invite code', actorId: admin.id, at: server.clock.now() },
  ]);
  expect((await admin.get('/audit-log?kind=rule')).items.flatMap(({ changes }) => changes)).toEqual([
    { label: 'Grace for lateness', from: '10 min', to: '5 min' },
    { label: 'Late plan', from: '-1 point', to: 'Off' },
  ]);
  expect(
    (await admin.get(`/audit-log?memberId=${colleague.id}`)).items.map(({ changes }) => changes),
  ).toEqual([
    [
      { label: 'Role', from: 'Employee', to: 'Manager' },
      { label: 'Manager', from: null, to: 'Max Manager' },
    ],
  ]);
});

test('members are listed alphabetically, whatever the case and accents of their names', async () => {
  const { admin, join } = await createCompany(server);
  for (const name of ['Zoe', 'Đỗ Hà', 'anna']) await join(name);
  const first = await admin.get('/members?limit=2');
  const rest = await admin.get(`/members?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map(({ name }) => name)).toEqual([
    'anna',
    'Đỗ Hà',
    'Olga Owner',
    'Zoe',
  ]);
});
