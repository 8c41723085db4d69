import type { DailyPlan, Submission } from '../daily/entities';
import { isAllDone, owedTaskIds } from '../daily/planned-tasks';
import { isDue, timeliness, type Timeliness } from '../daily/timeliness';
import { couldStartOn } from '../schedule/employment';
import type { DayFacts } from './facts';

/** What a day does to the streak. A day that is still open, and not yet completed, is skipped for now. */
export type StreakOutcome = 'completed' | 'missed' | 'skipped';

type RoutineFacts = Pick<DayFacts, 'schedule' | 'day' | 'now' | 'plan' | 'report' | 'excused'>;

export const isClosed = ({ day, now }: RoutineFacts): boolean => now >= day.closesAt;

export function timelinessOf(facts: RoutineFacts, kind: Submission): Timeliness {
  const submitted = facts[kind];
  return submitted ? timeliness(facts.day, kind, submitted.submittedAt) : 'missing';
}

/** No report is owed when every planned task is excused, or by someone who joined once the day was under way and made no plan. */
export function isOwed(
  facts: Pick<DayFacts, 'schedule' | 'day'> & { plan?: Pick<DailyPlan, 'taskIds' | 'excusedTaskIds'> | null },
  kind: Submission,
): boolean {
  const { schedule, day, plan } = facts;
  if (!isDue(schedule, day, kind)) return false;
  if (kind === 'plan') return true;
  return plan ? owedTaskIds(plan).length > 0 : isOwed(facts, 'plan') && couldStartOn(schedule, day);
}

function reportedAllDone(facts: RoutineFacts): boolean {
  const { plan, report } = facts;
  if (!plan || !report) return false;
  if (timelinessOf(facts, 'plan') === 'missing' || timelinessOf(facts, 'report') === 'missing') return false;
  return isAllDone(plan, report.items);
}

/** The streak rises when the report is submitted, and resets only at close. Attendance plays no part. */
export function streakOutcome(facts: RoutineFacts): StreakOutcome {
  const { day, excused } = facts;
  if (!day.expected || !day.plansDaily || excused) return 'skipped';
  if (reportedAllDone(facts)) return 'completed';
  return isClosed(facts) && isOwed(facts, 'report') ? 'missed' : 'skipped';
}
