import { expect, test } from 'vitest';
import { createCompany, createTeam } from '../../../../test/api/company';
import { noticesOf } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

async function accessOf(member, task) {
  return {
    detail: (await member.send('GET', `/tasks/${task.id}`)).status,
    comment: (await member.send('POST', `/tasks/${task.id}/comments`, { body: 'Seen' })).status,
    listed: (await member.get('/tasks')).items.some(({ id }) => id === task.id),
  };
}
const FULL = { detail: 200, comment: 201, listed: true };

test("a personal task is for its creator, its assignee, the assignee's manager and admins", async () => {
  const { admin, manager, employee, colleague, join } = await createTeam(server);
  const task = await colleague.post('/tasks', { title: 'Call supplier', assigneeId: employee.id });
  for (const member of [colleague, employee, manager, admin])
    expect(await accessOf(member, task)).toEqual(FULL);
  expect(await accessOf(await join('Nora New'), task)).toEqual({ detail: 403, comment: 403, listed: false });
  const stranger = (await createCompany(server)).admin;
  expect(await accessOf(stranger, task)).toEqual({ detail: 404, comment: 404, listed: false });
});

test("a creator's manager does not see what they gave to someone else", async () => {
  const { manager, employee, colleague } = await createTeam(server);
  await employee.post('/tasks', { title: 'Swap Friday', assigneeId: colleague.id });
  expect((await manager.get(`/tasks?view=assigned&memberId=${employee.id}`)).items).toEqual([]);
  expect((await manager.send('GET', `/tasks?memberId=${colleague.id}`)).status).toBe(403);
});

test("everyone sees and hears of a project's task, and only its circle of a personal one", async () => {
  const { manager, employee, colleague } = await createTeam(server);
  const project = await manager.post('/projects', { name: 'Spring menu' });
  const [inside, outside] = await Promise.all([manager.listen(), colleague.listen()]);
  const personal = await employee.post('/tasks', { title: 'Dentist' });
  const shared = await employee.post('/tasks', { title: 'Taste', source: 'project', sourceId: project.id });

  const heard = ({ hints }) => hints.filter((hint) => hint.topic === 'tasks').map((hint) => hint.id);
  await expect.poll(() => [heard(inside), heard(outside)]).toEqual([[personal.id, shared.id], [shared.id]]);
  expect(await accessOf(colleague, shared)).toEqual(FULL);
});

test('a comment reaches the creator, the assignee and earlier writers, never its author', async () => {
  const { admin, manager, employee } = await createTeam(server);
  const task = await manager.post('/tasks', { title: 'Call supplier', assigneeId: employee.id });
  await admin.post(`/tasks/${task.id}/comments`, { body: 'Ask about rye' });
  await employee.post(`/tasks/${task.id}/comments`, { body: 'Will do' });
  expect((await employee.send('POST', `/tasks/${task.id}/comments`, { body: ' ' })).status).toBe(400);

  const told = async (member) => (await noticesOf(member, 'task-comment')).map((notice) => notice.body);
  expect(await told(employee)).toEqual(['Olga Owner: Ask about rye']);
  expect(await told(admin)).toEqual(['Anna Baker: Will do']);
  expect(await told(manager)).toHaveLength(2);
  expect((await manager.get(`/tasks/${task.id}`)).comments).toMatchObject([
    { authorId: admin.id, body: 'Ask about rye' },
    { authorId: employee.id, body: 'Will do' },
  ]);
});
