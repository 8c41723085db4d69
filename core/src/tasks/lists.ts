import type { RequestOf } from '../contract/route';
import { compareText } from '../text/compare';
import { searchWords } from '../text/search';
import type { LocalDate } from '../time/dates';
import { localDate } from '../time/zones';
import type { taskRoutes } from './contract';
import { PRIORITIES, type Task, type TaskStatus } from './entities';
import { isOpen } from './moves';
import { searchTextOf } from './search';

export type TaskFilter = Omit<RequestOf<typeof taskRoutes.listTasks>, 'cursor' | 'limit'>;

/** Who looks at a list, and on which of the company's dates. */
export interface Viewpoint {
  memberId: string;
  today: LocalDate;
  timezone: string;
}

type Comparison = (a: Task, b: Task) => number;

/** A declined task needs someone new, so it comes before the open ones. */
export const STATUS_RANK: Record<TaskStatus, number> = {
  declined: 0,
  pending: 1,
  accepted: 1,
  in_progress: 1,
  done: 2,
  cancelled: 3,
};

const byPriority: Comparison = (a, b) => PRIORITIES.indexOf(a.priority) - PRIORITIES.indexOf(b.priority);

const ORDERS = {
  completion: (a, b) => compareText(b.completedAt ?? '', a.completedAt ?? ''),
  attention: (a, b) =>
    STATUS_RANK[a.status] - STATUS_RANK[b.status] || compareText(a.dueDate, b.dueDate) || byPriority(a, b),
  newest: (a, b) => compareText(b.createdAt, a.createdAt),
} satisfies Record<string, Comparison>;

export function orderOf({ view, sourceId, runId }: TaskFilter): keyof typeof ORDERS {
  if (view === 'done') return 'completion';
  return (view ?? sourceId ?? runId) ? 'attention' : 'newest';
}

function isInView(task: Task, { view, memberId }: TaskFilter, viewpoint: Viewpoint): boolean {
  const whose = memberId ?? viewpoint.memberId;
  if (!view) return !memberId || task.assigneeId === memberId;
  if (view === 'assigned') return task.creatorId === whose && task.assigneeId !== whose;
  if (task.assigneeId !== whose) return false;
  if (view === 'done') return task.status === 'done';
  return isOpen(task) && (view === 'open' || task.dueDate > viewpoint.today);
}

/** Those of these tasks that `GET /tasks` lists for a filter, in its order. */
export function listed(tasks: readonly Task[], filter: TaskFilter, viewpoint: Viewpoint): Task[] {
  const fields = (['status', 'source', 'sourceId', 'runId'] as const).filter((field) => filter[field]);
  const words = searchWords(filter.q ?? '');
  return tasks
    .filter(
      (task) =>
        isInView(task, filter, viewpoint) &&
        fields.every((field) => task[field] === filter[field]) &&
        words.every((word) => searchTextOf(task).includes(word)),
    )
    .sort(ORDERS[orderOf(filter)]);
}

function isOnToday(task: Task, { memberId, today, timezone }: Viewpoint): boolean {
  if (task.assigneeId !== memberId) return false;
  if (task.status === 'done' && task.completedAt) return localDate(task.completedAt, timezone) === today;
  return isOpen(task) && task.dueDate <= today;
}

/** A member's open tasks that are due or overdue, and those they completed today. Ties keep the order given. */
export const todaysList = (tasks: readonly Task[], viewpoint: Viewpoint): Task[] =>
  tasks
    .filter((task) => isOnToday(task, viewpoint))
    .sort(
      (a, b) =>
        byPriority(a, b) || compareText(a.dueDate, b.dueDate) || compareText(a.createdAt, b.createdAt),
    );
