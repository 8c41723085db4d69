import type { Task } from '@tam/core/tasks/entities';
import { applyMove, isOpen } from '@tam/core/tasks/moves';
import { assertMonthOpen } from '../../access/month-lock';
import { assertCreatorRights, audienceOf } from '../../access/tasks';
import type { Write } from '../../platform/context';
import { excusePlannedTask } from '../daily/task-hooks';
import { withdrawnNotice } from './notices';
import { actOf, lockTask, storeChanged } from './store';

interface Cancellation {
  id: string;
  reason?: string | null;
  hide?: boolean;
}

export async function cancelTask(write: Write, { id, reason, hide }: Cancellation): Promise<Task> {
  const { task: before, people } = await lockTask(write, id);
  assertCreatorRights(write.actor, before, people);
  if (hide ? before.deletedAt : before.status === 'cancelled') return before;
  if (before.countedOn) await assertMonthOpen(write, before.countedOn);

  const uncounted = { ...before, countedOn: null, deletedAt: hide ? write.actedAt : null };
  const change = applyMove(uncounted, { to: 'cancelled', reason }, actOf(write));
  storeChanged(write, [change]);
  await excusePlannedTask(write, before);
  write.hint('tasks', id, audienceOf(before, people));
  if (isOpen(before)) {
    const body = reason ? `${write.actor.name}: ${reason}` : `${write.actor.name} cancelled this task.`;
    write.notify(withdrawnNotice(before, 'Cancelled', body));
  }
  return change.task;
}

export async function deleteTask(write: Write, { id }: { id: string }): Promise<void> {
  await cancelTask(write, { id, hide: true });
}
