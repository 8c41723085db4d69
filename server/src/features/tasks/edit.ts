import { notFound } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { taskRoutes } from '@tam/core/tasks/contract';
import { applyEdit, latestWins, type TaskEdit } from '@tam/core/tasks/edits';
import type { Task } from '@tam/core/tasks/entities';
import { isOpen } from '@tam/core/tasks/moves';
import { dateInWords } from '@tam/core/time/words';
import { assertMonthOpen } from '../../access/month-lock';
import type { Person } from '../../access/people';
import { assertCreatorRights, audienceOf } from '../../access/tasks';
import type { Write } from '../../platform/context';
import { excusePlannedTask } from '../daily/task-hooks';
import { assertAssignable } from './create';
import { assignedNotice, changedNotice, withdrawnNotice } from './notices';
import { resolveSource } from './source';
import { actOf, lockTask, storeChanged } from './store';

/** A source's kind and id are set together, so that two edits can never leave one of each. */
async function withWholeSource(write: Write, task: Task, edit: TaskEdit): Promise<TaskEdit> {
  if (edit.source === undefined && edit.sourceId === undefined) return edit;
  const { source = task.source, sourceId = task.sourceId } = edit;
  const unchanged = source === task.source && sourceId === task.sourceId;
  return { ...edit, ...(unchanged ? { source, sourceId } : await resolveSource(write, edit)) };
}

function tellOfReassignment(write: Write, before: Task, task: Task, assignee: Person): void {
  const { name } = write.actor;
  write.notify(assignedNotice(task, name));
  if (isOpen(before)) {
    write.notify(withdrawnNotice(before, 'Reassigned', `${name} gave this task to ${assignee.name}.`));
  }
}

export async function updateTask(
  write: Write,
  { id, ...fields }: InputOf<typeof taskRoutes.updateTask>,
): Promise<Task> {
  const { task: before, people } = await lockTask(write, id, fields.assigneeId ? [fields.assigneeId] : []);
  if (before.deletedAt) throw notFound('task');
  assertCreatorRights(write.actor, before, people);
  const assignee = people(fields.assigneeId ?? before.assigneeId);

  const wanted = await withWholeSource(write, before, fields);
  const { edit, times } = latestWins(wanted, write.actedAt, before.editedAt);
  const { task, events } = applyEdit({ ...before, editedAt: times }, edit, actOf(write));
  const rescheduled = task.dueDate !== before.dueDate;
  if (rescheduled && before.countedOn) await assertMonthOpen(write, before.countedOn);

  if (events.length > 0) {
    assertAssignable(assignee);
    task.formerAssigneeIds = [...new Set([...before.formerAssigneeIds, before.assigneeId])];
    tellOfReassignment(write, before, task, assignee);
  } else if (rescheduled && isOpen(task)) {
    const body = `${write.actor.name} moved it to ${dateInWords(task.dueDate)}.`;
    write.notify(changedNotice(task, 'New due date', body));
  }
  storeChanged(write, [{ task, events }]);
  if (task.assigneeId !== before.assigneeId) await excusePlannedTask(write, before);
  else if (task.dueDate > before.dueDate) await excusePlannedTask(write, before, task.dueDate);

  write.hint('tasks', id, audienceOf(task, people));
  if (task.assigneeId !== before.assigneeId || task.sourceId !== before.sourceId) {
    write.hint('tasks', id, audienceOf(before, people));
  }
  return task;
}
