import type { InputOf } from '@tam/core/contract/route';
import type { taskRoutes } from '@tam/core/tasks/contract';
import type { Task, TaskChange, TaskStatus } from '@tam/core/tasks/entities';
import { applyMove, stepsTo } from '@tam/core/tasks/moves';
import { addDays } from '@tam/core/time/dates';
import { localDate } from '@tam/core/time/zones';
import { lockPeople, type People } from '../../access/people';
import { assertAssignee, audienceOf, holdersOfCreatorRights } from '../../access/tasks';
import type { Write } from '../../platform/context';
import { encourageIfOneLeft, recentPlansWith } from '../daily/task-hooks';
import { cancelTask } from './cancel';
import { noticeAbout } from './notices';
import { actOf, findTask, findTasks, storeChanged, type TaskRow } from './store';

type Move = InputOf<typeof taskRoutes.moveTask>;

/** A completion keeps its own time. If that lies in a locked month, it counts in the first open one. */
function moved(write: Write, task: TaskRow, move: Omit<Move, 'id'>): TaskChange<TaskRow> {
  if (move.to !== 'done') return applyMove(task, move, actOf(write));
  const { lockedThrough } = task;
  const completedOn = localDate(write.actedAt, write.actor.timezone);
  const countedOn = lockedThrough && completedOn <= lockedThrough ? addDays(lockedThrough, 1) : completedOn;
  return applyMove({ ...task, completedOn, countedOn }, move, actOf(write));
}

function storeMoves(write: Write, changes: TaskChange<TaskRow>[], people: People): void {
  for (const { task } of changes) write.hint('tasks', task.id, audienceOf(task, people));
  storeChanged(write, changes);
}

/** Whoever holds the creator's rights has to find someone else. */
async function tellOfDecline(write: Write, task: Task): Promise<void> {
  const body = `${write.actor.name}: ${task.declineReason}`;
  for (const memberId of await holdersOfCreatorRights(write, task.creatorId)) {
    write.notify(noticeAbout(task, { memberId, kind: 'task-declined', heading: 'Declined', body }));
  }
}

/** Moves those of these tasks that are the actor's and can still make the move. */
export async function moveOwnTasks(
  write: Write,
  taskIds: readonly string[],
  to: Extract<TaskStatus, 'accepted' | 'done'>,
): Promise<void> {
  if (taskIds.length === 0) return;
  const [people, tasks] = await Promise.all([lockPeople(write, [write.actor.id]), findTasks(write, taskIds)]);
  const changes = tasks
    .filter((task) => task.assigneeId === write.actor.id && stepsTo(task, to).length > 0)
    .map((task) => moved(write, task, { to }));
  storeMoves(write, changes, people);
}

export async function moveTask(write: Write, move: Move): Promise<Task> {
  if (move.to === 'cancelled') return cancelTask(write, move);
  const { actor } = write;
  const [people, before, plans] = await Promise.all([
    lockPeople(write, [actor.id]),
    findTask(write, move.id),
    move.to === 'done' ? recentPlansWith(write, actor.id, move.id) : [],
  ]);
  assertAssignee(actor, before);
  if (before.status === move.to) return before;

  const change = moved(write, before, move);
  storeMoves(write, [change], people);
  if (move.to === 'done') await encourageIfOneLeft(write, move.id, plans);
  if (move.to === 'declined') await tellOfDecline(write, change.task);
  return change.task;
}
