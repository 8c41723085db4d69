import { refused } from '../contract/problem';
import { calendarDateAt } from '../schedule/employment';
import { dateInWords } from '../time/words';
import type { Answer } from './contract';
import type { Claim, DailyPlan, DailyReport, PlannedTask, ReportItem } from './entities';
import { wasOwn, type Candidate } from './plan-rules';
import { isLeftFor, owedTasks, wasDone } from './planned-tasks';
import {
  claimAfter,
  isOutdated,
  judgedAt,
  timesAfter,
  wasQueued,
  type Sending,
  type Submitted,
} from './sending';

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
 * The items that a report stores, in the plan's order. A queued report may answer another version of the plan:
 * what it leaves out is read from the task, what it adds is kept, and it is believed about a task that was
 * dropped by someone else or after it was made.
 */
export function reportItems(
  sending: Sending,
  plan: DailyPlan,
  answers: Answer[],
  answered: Candidate[],
): ReportItem[] {
  const queued = wasQueued(sending);
  if (!queued) assertCovers(plan, answers);
  const added = answered.filter((task) => !plan.taskIds.includes(task.id) && wasOwn(task, sending));
  const believed = answered.filter(
    (task) => queued && (plan.excusedTaskIds.includes(task.id) || task.updatedAt > sending.actedAt),
  );
  return [...plan.tasks, ...added].flatMap((task) => {
    const answer = answers.find(({ taskId }) => taskId === task.id);
    if (!answer && plan.excusedTaskIds.includes(task.id)) return [];
    const counts = canBeDone(task, plan.memberId) || believed.some(({ id }) => id === task.id);
    const done = answer ? answer.done && counts : wasDone(task);
    return { taskId: task.id, title: task.title, done, note: answer?.note ?? '' };
  });
}

interface Outcome {
  report: Pick<DailyReport, 'items' | 'afterClose'> & Submitted;
  claim: Claim<ReportItem[]> | null;
}

/** A report once these items have come in, and what is left for a reviewer to accept. After close they change nothing that counts. */
export function reportAfter(
  sending: Sending,
  items: ReportItem[],
  earlier: Outcome['report'] | undefined,
  claim: Outcome['claim'],
): Outcome {
  const { day, actedAt } = sending;
  const times = timesAfter(sending, 'report', earlier);
  const outcome = (change: Partial<Outcome['report']>, held: ReportItem[] | null = null): Outcome => ({
    report: { ...times, items: earlier?.items ?? items, afterClose: earlier?.afterClose ?? null, ...change },
    claim: claimAfter(sending, 'report', { ...times, held }, claim),
  });
  if (!earlier) return outcome({});

  const outdated = isOutdated(sending, earlier);
  if (outdated && earlier.updatedAt < day.closesAt) return outcome({}, claim?.held);
  // One made after close may have overtaken this. It makes room, and stays for the manager.
  const overtaker = earlier.afterClose ?? { items: earlier.items, at: earlier.updatedAt };
  if (judgedAt(sending) < day.closesAt)
    return outcome(outdated ? { items, afterClose: overtaker } : { items });
  return outcome(
    { afterClose: outdated ? overtaker : { items, at: actedAt } },
    actedAt < day.closesAt ? items : claim?.held,
  );
}
