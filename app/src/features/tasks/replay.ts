import { Problem } from '@tam/core/contract/problem';
import { applyEdit, newTask } from '@tam/core/tasks/edits';
import type { Task, TaskChange, TaskDetail, TaskStatus } from '@tam/core/tasks/entities';
import { applyMove } from '@tam/core/tasks/moves';
import { localDate } from '@tam/core/time/zones';
import type { Unsent } from '../../sync/outbox-entries';

/** Whose writes are replayed. */
interface Author {
  member: { id: string };
  company: { id: string; timezone: string };
}

/** The task that a write creates or changes. */
export function taskIdOf(write: Unsent): string | null {
  switch (write.route) {
    case 'createTask':
    case 'updateTask':
    case 'moveTask':
    case 'deleteTask':
      return write.input.id ?? null;
    default:
      return null;
  }
}

/** As `taskIdOf`, with comments too. */
export const taskBehind = (write: Unsent): string | null =>
  write.route === 'commentOnTask' ? write.input.taskId : taskIdOf(write);

/** A plan accepts its tasks, and a report completes those that it marks done. */
function asTaskWrites(write: Unsent): Unsent[] {
  const move = (id: string, to: TaskStatus): Unsent => ({
    ...write,
    route: 'moveTask',
    input: { id, to },
    answer: undefined,
  });
  if (write.route === 'submitPlan') return write.input.taskIds.map((id) => move(id, 'accepted'));
  if (write.route !== 'submitReport') return [write];
  return write.input.items.filter((item) => item.done).map((item) => move(item.taskId, 'done'));
}

/** What a write makes of its task, which is gone if it gives nothing. Applying a write twice is harmless. */
function changeBy(
  write: Unsent,
  task: Task | undefined,
  { member, company }: Author,
): TaskChange | undefined {
  const act = { actorId: member.id, at: write.at };
  if (!task && write.route === 'createTask' && write.input.id) {
    const dueDate = write.input.dueDate ?? localDate(write.at, company.timezone);
    return newTask({ ...write.input, id: write.input.id, companyId: company.id, dueDate }, act);
  }
  if (!task || write.route === 'deleteTask') return undefined;
  try {
    const isMine = task.assigneeId === member.id;
    if (write.route === 'moveTask' && (isMine || write.input.to === 'cancelled')) {
      return applyMove(task, write.input, act);
    }
    if (write.route === 'updateTask') return applyEdit(task, write.input, act);
  } catch (error) {
    // Either the answer already shows this write and later ones, or the server will refuse it and say why.
    if (!(error instanceof Problem)) throw error;
  }
  return { task, events: [] };
}

/** The tasks as they will be once these writes are sent. `lookUp` finds one that a write may bring into the list. */
export function replayTasks(
  tasks: readonly Task[],
  unsent: readonly Unsent[],
  author: Author,
  lookUp?: (id: string) => Task | undefined,
): Task[] {
  const byId = new Map<string, Task | undefined>(tasks.map((task) => [task.id, task]));
  for (const write of unsent.flatMap(asTaskWrites)) {
    const id = taskIdOf(write);
    if (id) byId.set(id, changeBy(write, byId.has(id) ? byId.get(id) : lookUp?.(id), author)?.task);
  }
  return [...byId.values()].filter((task) => task !== undefined);
}

/** The same for one task, with its history and comments. */
export function replayDetail(
  id: string,
  answer: TaskDetail | undefined,
  unsent: readonly Unsent[],
  author: Author,
): TaskDetail | undefined {
  let task: Task | undefined = answer;
  const events = [...(answer?.events ?? [])];
  const comments = [...(answer?.comments ?? [])];
  for (const write of unsent.flatMap(asTaskWrites)) {
    if (taskIdOf(write) === id) {
      const change = changeBy(write, task, author);
      task = change?.task;
      for (const event of change?.events ?? []) events.push({ ...event, id: write.key + event.toStatus });
    } else if (write.route === 'commentOnTask' && write.input.taskId === id) {
      const comment = {
        ...write.input,
        id: write.input.id ?? write.key,
        authorId: author.member.id,
        at: write.at,
      };
      if (!comments.some((each) => each.id === comment.id)) comments.push(comment);
    }
  }
  return task && { ...task, events, comments };
}
