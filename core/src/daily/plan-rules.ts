import { refused, type Problem } from '../contract/problem';
import { calendarDateAt } from '../schedule/employment';
import type { Schedule } from '../schedule/schedule';
import { nextWorkingDay, scheduledDay, workDateAt } from '../schedule/scheduled-day';
import type { EditTimes } from '../tasks/edits';
import type { Task } from '../tasks/entities';
import { isOpen } from '../tasks/moves';
import type { LocalDate } from '../time/dates';
import { addMinutes, DAY_MIN, type Instant } from '../time/instants';
import { dateInWords } from '../time/words';
import { localTime } from '../time/zones';
import type { DailyPlan, PlannedTask } from './entities';
import { wasDone } from './planned-tasks';
import { judgedAt, wasQueued, type Sending } from './sending';
import { timeliness } from './timeliness';

/** A task with enough of its past to tell what became of it while a plan was on its way. */
export type Candidate = PlannedTask &
  Pick<Task, 'creatorId' | 'dueDate' | 'updatedAt'> & { formerAssigneeIds: string[]; editedAt: EditTimes };

type Content = Pick<DailyPlan, 'taskIds' | 'excusedTaskIds'>;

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

/** Changes that queued up behind a plan, and arrive as late as it did, are as good as that plan. */
export function assertNotFrozen(sending: Sending, submittedAt: Instant): void {
  const { day, actedAt } = sending;
  const came = (at: Instant): string => timeliness(day, 'plan', at);
  if (came(actedAt) === 'on_time' && ['on_time', came(submittedAt)].includes(came(judgedAt(sending)))) return;
  const deadline = localTime(day.planDueAt, day.rules.timezone);
  throw refused(
    'plan_frozen',
    `The plan for ${dateInWords(day.date)} could be changed only until ${deadline}.`,
  );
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

const wasOwn = (task: Candidate, { memberId }: Sending): boolean =>
  task.assigneeId === memberId || task.formerAssigneeIds.includes(memberId);

/** A phone that was offline may have shown a list up to a day old. */
function changedMeanwhile(task: Candidate, sending: Sending): boolean {
  const lastSeenAt = wasQueued(sending) ? addMinutes(sending.actedAt, -DAY_MIN) : sending.actedAt;
  return wasOwn(task, sending) && task.updatedAt > lastSeenAt;
}

/** What would have excused the task, had the plan arrived first. Only its creator can have done it. */
function excusedMeanwhile(task: Candidate, { memberId, day, actedAt }: Sending): boolean {
  if (task.creatorId === memberId) return false;
  if (task.assigneeId !== memberId) return (task.editedAt.assigneeId ?? task.updatedAt) < day.closesAt;
  if (wasDone(task)) return false;
  if (task.status === 'cancelled') return task.updatedAt < day.closesAt;
  const movedAt = task.editedAt.dueDate ?? actedAt;
  return task.dueDate > day.date && movedAt > actedAt && movedAt < day.closesAt;
}

function whyNot(task: Candidate, memberId: string): Problem {
  const state = task.status === 'done' ? 'was done on another day' : `was ${task.status}`;
  const detail =
    task.assigneeId === memberId
      ? `“${task.title}” ${state}. Take it off the plan.`
      : 'A plan holds only your own tasks.';
  return refused('task_not_plannable', detail, 'taskIds');
}

/** What a plan holds, given the tasks asked for. A queued plan is not refused for a task that changed. */
export function planContent(sending: Sending, asked: Candidate[], earlier: Content | undefined): Content {
  const isGood = (task: Candidate): boolean => isPlannable(task, sending) || changedMeanwhile(task, sending);
  const wasPlanned = (task: Candidate): boolean => earlier?.taskIds.includes(task.id) ?? false;
  const isForgiven = (task: Candidate): boolean =>
    wasPlanned(task) || (wasQueued(sending) && wasOwn(task, sending));

  const bad = asked.filter((task) => !isGood(task));
  const culprit = bad.length === asked.length ? bad[0] : bad.find((task) => !isForgiven(task));
  if (culprit) throw whyNot(culprit, sending.memberId);

  const kept = asked.filter((task) => !bad.includes(task) || wasPlanned(task));
  const excused = kept.filter((task) =>
    wasPlanned(task) ? earlier?.excusedTaskIds.includes(task.id) : excusedMeanwhile(task, sending),
  );
  return { taskIds: kept.map((task) => task.id), excusedTaskIds: excused.map((task) => task.id) };
}
