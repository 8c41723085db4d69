import { refused } from '../contract/problem';
import { calendarDateAt } from '../schedule/employment';
import { dateInWords } from '../time/words';
import type { Answer } from './contract';
import type { DailyPlan, DailyReport, PlannedTask, ReportItem } from './entities';
import { isAllDone, isLeftFor, owedTasks, wasDone } from './planned-tasks';
import {
  costOfWait,
  isOutdated,
  judgedAt,
  timesAfter,
  wasQueued,
  type Sending,
  type Submitted,
  type WaitCost,
} from './sending';
import { isDue, isLate } from './timeliness';

export function assertDayBegun({ schedule, day, actedAt }: Sending): void {
  if (calendarDateAt(schedule, actedAt) >= day.date) return;
  throw refused(
    'day_not_begun',
    `${dateInWords(day.date)} has not begun, so there is nothing to report yet.`,
  );
}

function assertCovers(plan: DailyPlan, answers: Answer[]): void {
  if (answers.some(({ taskId }) => !plan.taskIds.includes(taskId))) {
    throw refused('task_not_planned', 'Report only on the tasks in the plan.', 'items');
  }
  const left = owedTasks(plan).find(({ id }) => !answers.some(({ taskId }) => taskId === id));
  if (left) throw refused('report_incomplete', `Say whether “${left.title}” is done.`, 'items');
}

/** A task that was dropped before it was done can no longer be completed. */
export const canBeDone = (task: PlannedTask, memberId: string): boolean =>
  wasDone(task) || isLeftFor(memberId, task);

/**
 * The items that a report stores, in the plan's order. A queued report may answer an older plan: what it
 * leaves out is read from the task, and it is believed about a task that was dropped meanwhile.
 */
export function reportItems(sending: Sending, plan: DailyPlan, answers: Answer[]): ReportItem[] {
  const queued = wasQueued(sending);
  if (!queued) assertCovers(plan, answers);
  return plan.tasks.flatMap((task) => {
    const answer = answers.find(({ taskId }) => taskId === task.id);
    if (!answer && plan.excusedTaskIds.includes(task.id)) return [];
    const done = answer ? answer.done && (queued || canBeDone(task, plan.memberId)) : wasDone(task);
    return { taskId: task.id, title: task.title, done, note: answer?.note ?? '' };
  });
}

type Stored = Pick<DailyReport, 'items' | 'afterClose' | 'late'> & Submitted;

/** A report once these items have come in, and what their wait cost. After close they change nothing that counts. */
export function reportAfter(
  sending: Sending,
  plan: DailyPlan,
  items: ReportItem[],
  earlier: Stored | undefined,
): { report: Stored; wait: WaitCost } {
  const { schedule, day, actedAt } = sending;
  const times = timesAfter(sending, earlier);
  const late = isLate(schedule, day, 'report', times.submittedAt);
  const kept = { ...times, late, items: earlier?.items ?? items, afterClose: earlier?.afterClose ?? null };
  const costWith = (counted: ReportItem[]): WaitCost =>
    costOfWait(sending, 'report', { submittedAt: times.submittedAt, couldCount: isAllDone(plan, counted) });

  if (!earlier) return { report: kept, wait: costWith(items) };
  const supersededInTime = isOutdated(sending, earlier) && earlier.updatedAt < day.closesAt;
  if (supersededInTime) return { report: kept, wait: costWith(kept.items) };
  if (judgedAt(sending) < day.closesAt) return { report: { ...kept, items }, wait: costWith(items) };

  const report = { ...kept, afterClose: { items, at: judgedAt(sending) } };
  if (actedAt >= day.closesAt) return { report, wait: costWith(items) };
  const alreadyCounts = earlier.submittedAt < day.closesAt && isAllDone(plan, earlier.items);
  const costsStreak = isDue(schedule, day, 'report') && isAllDone(plan, items) && !alreadyCounts;
  return { report, wait: { ...costWith(items), costsStreak, heldItems: items } };
}
