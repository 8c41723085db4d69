import { expect, it } from 'vitest';
import { clock, createOffice } from '../../../../test/api/company';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

it("exports a member's own records, and nobody else's", async () => {
  const { employee, colleague } = await createOffice(server);
  for (const member of [employee, colleague]) {
    await clock(member, 'in');
    const task = await member.post('/tasks', { title: `Task of ${member.name}` });
    await member.post(`/tasks/${task.id}/comments`, { body: `Comment by ${member.name}` });
    await member.post('/leave-requests', {
      type: 'sick',
      start: '2027-02-03',
      end: '2027-02-03',
      reason: member.name,
    });
  }

  const { body, headers } = await employee.send('GET', '/me/export');

  expect(headers.get('content-disposition')).toContain('my-records-2027-02-01.json');
  expect(body).toMatchObject({
    member: { name: 'Anna Baker', email: employee.email },
    checkIns: [{ type: 'in', distanceM: 40 }],
    attendanceDays: [{ date: '2027-02-01', status: 'present' }],
    tasks: [{ title: 'Task of Anna Baker' }],
    taskComments: [{ body: 'Comment by Anna Baker' }],
    leaveRequests: [{ type: 'sick' }],
  });
  expect(JSON.stringify(body)).not.toMatch(/Carl|argon2/);
});
