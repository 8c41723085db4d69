import { refused, type Problem } from '../contract/problem';
import { calendarDateAt } from '../schedule/employment';
import type { Schedule } from '../schedule/schedule';
import { nextWorkingDay, scheduledDay, workDateAt } from '../schedule/scheduled-day';
import type { EditTimes } from '../tasks/edits';
import type { Task } from '../tasks/entities';
import { isOpen } from '../tasks/moves';
import { UPCOMING_DAYS } from '../tasks/today';
import type { LocalDate } from '../time/dates';
import { addMinutes, DAY_MIN, type Instant } from '../time/instants';
import { dateInWords } from '../time/words';
import type { PlannedTask } from './entities';
import { wasDone, type Planned } from './planned-tasks';
import { wasQueued, type Sending } from './sending';

/** A task with enough of its past to tell what became of it while a plan was on its way. */
export type Candidate = PlannedTask &
  Pick<Task, 'creatorId' | 'dueDate' | 'updatedAt'> & { formerAssigneeIds: string[]; editedAt: EditTimes };

/** The current work date, then the next working day if there is one. */
export function plannableDates(schedule: Schedule, at: Instant): LocalDate[] {
  const current = workDateAt(schedule, at);
  const next = nextWorkingDay(schedule, current);
  return next ? [current, next] : [current];
}

/** The date to plan unless the member picks another: the next working day once this one is over, or is off. */
export function dateToPlan(schedule: Schedule, at: Instant): LocalDate {
  const day = scheduledDay(schedule, workDateAt(schedule, at));
  return day.expected && at < day.closesAt ? day.date : (nextWorkingDay(schedule, day.date) ?? day.date);
}

export function assertPlannableDate({ schedule, day, actedAt, arrivedAt }: Sending): void {
  const dates = plannableDates(schedule, arrivedAt);
  if (dates.includes(day.date) || plannableDates(schedule, actedAt).includes(day.date)) return;
  const choices = dates.map((date) => dateInWords(date)).join(' or ');
  throw refused('wrong_plan_date', `You can plan only for ${choices}.`);
}

/** One of the member's own tasks that is open, or was done that day. */
export function isPlannable(
  task: PlannedTask,
  { memberId, schedule, day }: Pick<Sending, 'memberId' | 'schedule' | 'day'>,
): boolean {
  if (task.assigneeId !== memberId) return false;
  if (task.status !== 'done' || !task.completedAt) return isOpen(task);
  return [calendarDateAt(schedule, task.completedAt), workDateAt(schedule, task.completedAt)].includes(
    day.date,
  );
}

/** A plan starts with the tasks due that day which the member has taken on. */
export const isSuggested = (task: Pick<Task, 'status' | 'dueDate'>, date: LocalDate): boolean =>
  task.dueDate === date && task.status !== 'pending';

export const wasOwn = (task: Candidate, { memberId }: Sending): boolean =>
  task.assigneeId === memberId || task.formerAssigneeIds.includes(memberId);

/** An offline phone shows its list for some days, blind to what others do. What the member did, they know. */
function changedMeanwhile(task: Candidate, sending: Sending): boolean {
  const { memberId, actedAt } = sending;
  const byOthers =
    task.creatorId !== memberId && (task.assigneeId !== memberId || task.status === 'cancelled');
  const lastSeenAt = byOthers && wasQueued(sending) ? addMinutes(actedAt, -UPCOMING_DAYS * DAY_MIN) : actedAt;
  return wasOwn(task, sending) && task.updatedAt > lastSeenAt;
}

type Planning = Pick<Sending, 'memberId' | 'day' | 'actedAt'>;

/** What would have excused the task, had the plan arrived first. Only its creator can have done it. */
function excusedMeanwhile(task: Candidate, { memberId, day, actedAt }: Planning): boolean {
  if (task.creatorId === memberId) return false;
  if (task.assigneeId !== memberId) return (task.editedAt.assigneeId ?? task.updatedAt) < day.closesAt;
  if (wasDone(task)) return false;
  if (task.status === 'cancelled') return task.updatedAt < day.closesAt;
  const movedAt = task.editedAt.dueDate ?? actedAt;
  return task.dueDate > day.date && movedAt > actedAt && movedAt < day.closesAt;
}

export const excusedAmong = (
  tasks: Candidate[],
  planning: Planning,
  earlier: Planned | undefined,
): string[] =>
  tasks
    .filter((task) =>
      earlier?.taskIds.includes(task.id)
        ? earlier.excusedTaskIds.includes(task.id)
        : excusedMeanwhile(task, planning),
    )
    .map((task) => task.id);

function whyNot(task: Candidate, memberId: string): Problem {
  const state = task.status === 'done' ? 'was done on another day' : `was ${task.status}`;
  const detail =
    task.assigneeId === memberId
      ? `“${task.title}” ${state}. Take it off the plan.`
      : 'A plan holds only your own tasks.';
  return refused('task_not_plannable', detail, 'taskIds');
}

/** What a plan holds, given the tasks asked for. A queued plan is not refused for a task that changed. */
export function planContent(sending: Sending, asked: Candidate[], earlier: Planned | undefined): Planned {
  const isGood = (task: Candidate): boolean => isPlannable(task, sending) || changedMeanwhile(task, sending);
  const wasPlanned = (task: Candidate): boolean => earlier?.taskIds.includes(task.id) ?? false;
  const isForgiven = (task: Candidate): boolean =>
    wasPlanned(task) || (wasQueued(sending) && wasOwn(task, sending));

  const bad = asked.filter((task) => !isGood(task));
  const culprit = bad.length === asked.length ? bad[0] : bad.find((task) => !isForgiven(task));
  if (culprit) throw whyNot(culprit, sending.memberId);

  const kept = asked.filter((task) => !bad.includes(task) || wasPlanned(task));
  return { taskIds: kept.map((task) => task.id), excusedTaskIds: excusedAmong(kept, sending, earlier) };
}
