import { refused } from '../contract/problem';
import { latest } from '../time/dates';
import type { Instant } from '../time/instants';
import { OPEN_STATUSES, type Act, type Task, type TaskChange, type TaskStatus } from './entities';

const WAY_TO_DONE: readonly TaskStatus[] = [...OPEN_STATUSES, 'done'];

const NEXT: Record<TaskStatus, readonly TaskStatus[]> = {
  pending: ['accepted', 'declined', 'cancelled'],
  accepted: ['in_progress', 'cancelled'],
  in_progress: ['done', 'cancelled'],
  done: ['cancelled'],
  declined: ['cancelled'],
  cancelled: [],
};

const WHY_NOT: Record<TaskStatus, string> = {
  pending: 'has to be accepted first',
  accepted: 'is already accepted',
  in_progress: 'is already in progress',
  done: 'is already done',
  declined: 'was declined. Its creator can assign it again',
  cancelled: 'was cancelled, so there is nothing left to do on it',
};

export const isOpen = ({ status }: Pick<Task, 'status'>): boolean =>
  OPEN_STATUSES.some((open) => open === status);

/** A write that waited on a device never moves `updatedAt` back. */
export const updatedAfter = (task: Task, { at }: Act): Instant => latest(at, task.updatedAt);

/** The statuses that a move passes through, or none where it is not legal. A tick makes every remaining move. */
export function stepsTo(task: Pick<Task, 'status'>, to: TaskStatus): readonly TaskStatus[] {
  if (to === 'done' && isOpen(task)) return WAY_TO_DONE.slice(WAY_TO_DONE.indexOf(task.status) + 1);
  return NEXT[task.status].includes(to) ? [to] : [];
}

/** A move to the status that the task already has changes nothing. */
export function applyMove<Moved extends Task>(
  task: Moved,
  { to, reason }: { to: TaskStatus; reason?: string | null },
  act: Act,
): TaskChange<Moved> {
  if (task.status === to) return { task, events: [] };
  const steps = stepsTo(task, to);
  if (steps.length === 0) {
    const code = task.status === 'cancelled' ? 'task_cancelled' : 'illegal_move';
    throw refused(code, `“${task.title}” ${WHY_NOT[task.status]}.`);
  }
  const note = reason || null;
  return {
    task: {
      ...task,
      status: to,
      declineReason: to === 'declined' ? note : task.declineReason,
      completedAt: to === 'done' ? act.at : task.completedAt,
      updatedAt: updatedAfter(task, act),
    },
    events: steps.map((toStatus, index) => ({
      ...act,
      taskId: task.id,
      fromStatus: steps[index - 1] ?? task.status,
      toStatus,
      assigneeId: null,
      note: toStatus === to ? note : null,
    })),
  };
}
