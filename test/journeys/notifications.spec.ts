import { createTeam } from '../api/company';
import { button, expect, seen, test } from './fixtures';

test('one tap marks all notifications as read', async ({ server, open }) => {
  const { manager, employee } = await createTeam(server);
  for (const title of ['Call supplier', 'Order flour']) {
    await manager.post('/tasks', { title, assigneeId: employee.id });
  }
  const page = await open(employee, '/notifications');
  await expect(seen(page, /^New$/)).toHaveCount(2);

  await button(page, 'Mark all as read').click();
  await expect(seen(page, /^New$/)).toHaveCount(0);
  await expect.poll(async () => (await employee.get('/today')).unread).toBe(0);
});
