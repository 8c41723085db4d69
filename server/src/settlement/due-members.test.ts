import { expect, test } from 'vitest';
import { createTeam } from '../../../test/api/company';
import { useServer } from '../../../test/api/use-server';
import { forDueMembers } from './due-members';
import { settle } from './settle';

const server = useServer();

test('a member who cannot be settled holds up no colleague, and the failure is reported', async () => {
  const { employee, colleague } = await createTeam(server);
  server.setClock('2027-02-01 20:00');
  const tick = forDueMembers(server.runtime, 'settleAt', async (tx, memberIds) => {
    await settle(tx, memberIds);
    if (memberIds.includes(employee.id)) throw new Error('A damaged row');
  });

  await expect(tick).rejects.toThrow('A damaged row');
  expect((await colleague.get('/me')).member.points).toBe(-4);
  expect((await employee.get('/me')).member.points).toBe(0);
});
