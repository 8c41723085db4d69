import { couldActAt } from '../schedule/employment';
import type { Schedule } from '../schedule/schedule';
import type { ScheduledDay } from '../schedule/scheduled-day';
import { minutesBetween, type Instant } from '../time/instants';
import type { Submission } from './entities';

export type Timeliness = 'on_time' | 'late' | 'missing';

export const dueAt = (day: ScheduledDay, kind: Submission): Instant =>
  kind === 'plan' ? day.planDueAt : day.reportDueAt;

/** On time up to the deadline, late until close, missing from then on. */
export function timeliness(day: ScheduledDay, kind: Submission, at: Instant): Timeliness {
  if (at >= day.closesAt) return 'missing';
  return minutesBetween(dueAt(day, kind), at) > 0 ? 'late' : 'on_time';
}

/** Whether this deadline binds the member: not on a day off, nor if it passed before they joined. */
export const isDue = (schedule: Schedule, day: ScheduledDay, kind: Submission): boolean =>
  day.expected && day.plansDaily && couldActAt(schedule, dueAt(day, kind));

export const isLate = (schedule: Schedule, day: ScheduledDay, kind: Submission, at: Instant): boolean =>
  isDue(schedule, day, kind) && timeliness(day, kind, at) !== 'on_time';

/** The points, 0 or fewer, that a plan or report which is due costs. */
export function penaltyFor({ rules }: ScheduledDay, kind: Submission, came: Timeliness): number {
  if (came === 'on_time') return 0;
  if (kind === 'plan') return came === 'late' ? rules.latePlanPoints : rules.missingPlanPoints;
  return came === 'late' ? rules.lateReportPoints : rules.missingReportPoints;
}
