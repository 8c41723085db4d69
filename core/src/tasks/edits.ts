import { refused } from '../contract/problem';
import type { Instant } from '../time/instants';
import type { TaskFields } from './contract';
import type { Act, Task, TaskChange, TaskStatus } from './entities';
import { isOpen, updatedAfter } from './moves';

type Optional<Fields> = { [Name in keyof Fields]?: Fields[Name] | null };

/** A task about to be made. What it leaves out defaults as in quick add. */
export type TaskDraft = Pick<Task, 'title' | 'dueDate'> & Optional<TaskFields & Pick<Task, 'id' | 'runId'>>;

export type TaskEdit = Partial<TaskFields>;

/** The action time of the edit that last set each field. */
export type EditTimes = Partial<Record<keyof TaskFields, Instant>>;

/** Nobody has to accept a task that they gave to themselves. */
const statusFor = (assigneeId: string, { actorId }: Act): TaskStatus =>
  assigneeId === actorId ? 'accepted' : 'pending';

function assigned<Given extends Task>(
  task: Given,
  fromStatus: TaskStatus | null,
  act: Act,
): TaskChange<Given> {
  const { id: taskId, status: toStatus, assigneeId } = task;
  return { task, events: [{ ...act, taskId, fromStatus, toStatus, assigneeId, note: null }] };
}

export function newTask(draft: TaskDraft & Pick<Task, 'id' | 'companyId'>, act: Act): TaskChange {
  const assigneeId = draft.assigneeId ?? act.actorId;
  const task: Task = {
    id: draft.id,
    companyId: draft.companyId,
    title: draft.title,
    description: draft.description || null,
    priority: draft.priority ?? 'normal',
    source: draft.source ?? 'personal',
    sourceId: draft.sourceId ?? null,
    runId: draft.runId ?? null,
    creatorId: act.actorId,
    assigneeId,
    dueDate: draft.dueDate,
    status: statusFor(assigneeId, act),
    declineReason: null,
    createdAt: act.at,
    updatedAt: act.at,
    completedAt: null,
  };
  return assigned(task, null, act);
}

/** An edit names only what its author changed, so that it wins no field that they left alone. */
export const changedFields = (before: TaskFields, after: TaskFields): TaskEdit =>
  Object.fromEntries(
    Object.entries(after).filter(([field, value]) => value !== before[field as keyof TaskFields]),
  );

/** Keeps the fields that no later edit has set. Between equal times, the later arrival wins. */
export function latestWins(
  edit: TaskEdit,
  at: Instant,
  times: EditTimes,
): { edit: TaskEdit; times: EditTimes } {
  const fields = (Object.keys(edit) as (keyof TaskFields)[]).filter((field) => at >= (times[field] ?? at));
  return {
    edit: Object.fromEntries(fields.map((field) => [field, edit[field]])),
    times: { ...times, ...Object.fromEntries(fields.map((field) => [field, at])) },
  };
}

export const canBeReassigned = (task: Task): boolean => isOpen(task) || task.status === 'declined';

/** Naming the member who declined a task asks them again. */
export function applyEdit<Edited extends Task>(before: Edited, edit: TaskEdit, act: Act): TaskChange<Edited> {
  const task = { ...before, ...edit, updatedAt: updatedAfter(before, act) };
  task.description ||= null;
  if (task.sourceId !== before.sourceId) delete task.sourceName;
  const declined = before.status === 'declined';
  if (!edit.assigneeId || (edit.assigneeId === before.assigneeId && !declined)) return { task, events: [] };
  if (!canBeReassigned(before)) {
    const detail = `“${before.title}” is ${before.status}, so it cannot be reassigned. Add a new task instead.`;
    throw refused('task_closed', detail, 'assigneeId');
  }
  return assigned(
    { ...task, status: statusFor(edit.assigneeId, act), declineReason: null },
    before.status,
    act,
  );
}
