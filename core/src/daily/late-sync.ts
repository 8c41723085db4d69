import { isOwed, streakOutcome, timelinessOf } from '../settlement/routine';
import { earliest } from '../time/dates';
import type { DailyPlan, DailyReport, LateSync } from './entities';
import { excusedAmong, type Candidate } from './plan-rules';
import type { Planned } from './planned-tasks';
import type { Sending } from './sending';
import { penaltyFor } from './timeliness';

export type Claims = Pick<LateSync, 'plan' | 'report'>;

interface Submissions {
  plan: Planned & Pick<DailyPlan, 'submittedAt'>;
  report?: Pick<DailyReport, 'submittedAt' | 'items' | 'afterClose'>;
}

/** A day as it was judged by arrival, with what its device claims. */
export interface ClaimedDay extends Submissions, Pick<Sending, 'memberId' | 'schedule' | 'day'> {
  claims: Claims;
  /** The tasks of a change to the plan that is held. */
  heldTasks: Candidate[];
}

const WORTH = { missed: 0, skipped: 1, completed: 2 };

function ownPlan({ plan, claims, heldTasks, memberId, day }: ClaimedDay): Submissions['plan'] {
  const { actedAt = plan.submittedAt, held } = claims.plan ?? {};
  return {
    submittedAt: earliest(plan.submittedAt, actedAt),
    taskIds: held?.taskIds ?? plan.taskIds,
    excusedTaskIds: held ? excusedAmong(heldTasks, { memberId, day, actedAt }, plan) : plan.excusedTaskIds,
  };
}

/** A report on the frozen plan says nothing of the tasks that the held change adds, so those speak for themselves. */
function ownReport({ report, claims, heldTasks, day }: ClaimedDay): Submissions['report'] {
  if (!report) return undefined;
  const { actedAt = report.submittedAt, held } = claims.report ?? {};
  const answered = held ?? report.items;
  const unanswered = heldTasks
    .filter(({ id }) => !answered.some(({ taskId }) => taskId === id))
    .map(({ id, title, completedAt }) => ({
      taskId: id,
      title,
      done: completedAt !== null && completedAt < day.closesAt,
      note: '',
    }));
  return {
    submittedAt: earliest(report.submittedAt, actedAt),
    items: [...answered, ...unanswered],
    // An amendment that was really made after close stays where it is.
    afterClose: report.afterClose && report.afterClose.at >= day.closesAt ? report.afterClose : null,
  };
}

/** The plan and report as they would be, had each arrived when it was made. */
export const atOwnTimes = (claimed: ClaimedDay): Submissions => ({
  plan: ownPlan(claimed),
  report: ownReport(claimed),
});

/** What being judged by arrival costs at close. A report that is still to come is taken to be on time and all done. */
export function costOfWait(claimed: ClaimedDay): Pick<LateSync, 'points' | 'costsStreak'> {
  const { schedule, day } = claimed;
  const own = atOwnTimes(claimed);
  const hopedFor = {
    submittedAt: day.reportDueAt,
    items: own.plan.taskIds.map((taskId) => ({ taskId, title: '', done: true, note: '' })),
  };
  function judge({ plan, report }: Submissions): { points: number; worth: number } {
    const facts = { schedule, day, now: day.closesAt, plan, report: report ?? hopedFor };
    const points = (['plan', 'report'] as const)
      .filter((kind) => isOwed(facts, kind))
      .reduce((sum, kind) => sum + penaltyFor(day, kind, timelinessOf(facts, kind)), 0);
    return { points, worth: WORTH[streakOutcome(facts)] };
  }
  const [byOwnTime, byArrival] = [judge(own), judge(claimed)];
  return { points: byOwnTime.points - byArrival.points, costsStreak: byOwnTime.worth > byArrival.worth };
}
