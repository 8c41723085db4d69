import { randomUUID } from 'node:crypto';
import { refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { taskRoutes } from '@tam/core/tasks/contract';
import { newTask, type TaskDraft } from '@tam/core/tasks/edits';
import type { Act, Task, TaskChange } from '@tam/core/tasks/entities';
import { localDate } from '@tam/core/time/zones';
import { loadPeople, type Person } from '../../access/people';
import { audienceOf } from '../../access/tasks';
import type { Tx, Write } from '../../platform/context';
import { assignedNotice } from './notices';
import { resolveSource } from './source';
import { actOf, storeNew } from './store';

export function assertAssignable({ active, name }: Person): void {
  if (!active) throw refused('member_inactive', `${name} is deactivated. Pick someone else.`, 'assigneeId');
}

const drafted = ({ companyId }: Tx, draft: TaskDraft, act: Act): TaskChange =>
  newTask({ ...draft, id: draft.id ?? randomUUID(), companyId }, act);

async function handOut(tx: Tx, creatorId: string, changes: TaskChange[]): Promise<void> {
  const assigneeIds = new Set(changes.map(({ task }) => task.assigneeId));
  const people = await loadPeople(tx, [creatorId, ...assigneeIds]);
  for (const id of assigneeIds) assertAssignable(people(id));
  storeNew(tx, changes);

  const pushed = new Set<string>();
  for (const { task } of changes) {
    tx.hint('tasks', task.id, audienceOf(task, people));
    if (task.assigneeId === creatorId) continue;
    // Several tasks that reach a member together ring their phone once.
    tx.notify({ ...assignedNotice(task, people(creatorId).name), silent: pushed.has(task.assigneeId) });
    pushed.add(task.assigneeId);
  }
}

/** Makes tasks with their events, notices and hints. It needs no lock, and the caller vouches for their sources. */
export async function insertTasks(
  tx: Tx | Write,
  creator: { id: string },
  drafts: TaskDraft[],
): Promise<Task[]> {
  const act = { actorId: creator.id, at: 'actedAt' in tx ? tx.actedAt : tx.now };
  const changes = drafts.map((draft) => drafted(tx, draft, act));
  await handOut(tx, creator.id, changes);
  return changes.map(({ task }) => task);
}

export async function createTask(write: Write, input: InputOf<typeof taskRoutes.createTask>): Promise<Task> {
  const dueDate = input.dueDate ?? localDate(write.actedAt, write.actor.timezone);
  const change = drafted(write, { ...input, ...(await resolveSource(write, input)), dueDate }, actOf(write));
  await handOut(write, write.actor.id, [change]);
  return change.task;
}
