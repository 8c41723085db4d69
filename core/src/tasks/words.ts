import { daysBetween, type LocalDate } from '../time/dates';
import { counted } from '../time/words';
import type { Priority, Source, Task, TaskEvent, TaskStatus } from './entities';
import { isOpen } from './moves';

export const PRIORITY_NAMES: Record<Priority, string> = {
  urgent: 'Urgent',
  high: 'High',
  normal: 'Normal',
  low: 'Low',
};

export const SOURCE_NAMES: Record<Source, string> = {
  personal: 'Personal',
  project: 'Project',
  process: 'Process',
  meeting: 'Meeting',
};

export const STATUS_NAMES: Record<TaskStatus, string> = {
  pending: 'Pending',
  accepted: 'Accepted',
  in_progress: 'In progress',
  done: 'Done',
  declined: 'Declined',
  cancelled: 'Cancelled',
};

/** "2 days overdue", or null for a task that is not. */
export const overdueInWords = (task: Task, today: LocalDate): string | null =>
  isOpen(task) && task.dueDate < today ? `${counted(daysBetween(task.dueDate, today), 'day')} overdue` : null;

const MOVE_WORDS: Record<TaskStatus, string> = {
  pending: 'assigned it',
  accepted: 'accepted it',
  in_progress: 'started it',
  done: 'completed it',
  declined: 'declined it',
  cancelled: 'cancelled it',
};

/** A line of a task's history: "Max reassigned it to Anna". */
export function eventInWords(event: TaskEvent, nameOf: (memberId: string) => string): string {
  const { actorId, assigneeId, fromStatus, toStatus } = event;
  const actor = nameOf(actorId);
  if (!assigneeId) return `${actor} ${MOVE_WORDS[toStatus]}`;
  if (assigneeId === actorId) return `${actor} ${fromStatus ? 'took it over' : 'added it'}`;
  return `${actor} ${fromStatus ? 'reassigned' : 'assigned'} it to ${nameOf(assigneeId)}`;
}
