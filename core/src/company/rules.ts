import { z } from 'zod';
import * as input from '../contract/input';

const penalty = input.integer(-100, 0);

/** The settings that a day is judged by. They are kept as dated versions, so a change never rewrites a past day. */
export const rules = z.object({
  timezone: input.timezone,
  planDeadline: input.time,
  reportDeadline: input.time,
  lateGraceMin: input.integer(0, 240),
  streakRewardDays: input.integer(1, 365),
  streakRewardPoints: input.integer(0, 1000),
  missingPlanPoints: penalty,
  latePlanPoints: penalty,
  missingReportPoints: penalty,
  lateReportPoints: penalty,
  lateCheckinPoints: penalty,
  /** Paid minutes in a week, Monday to Sunday, past which time is overtime. Null is off. */
  overtimeWeeklyMin: input.integer(1, 7 * 24 * 60).nullable(),
});
export type Rules = z.infer<typeof rules>;

export const DEFAULT_RULES: Omit<Rules, 'timezone'> = {
  planDeadline: '09:30',
  reportDeadline: '18:30',
  lateGraceMin: 10,
  streakRewardDays: 5,
  streakRewardPoints: 10,
  missingPlanPoints: -2,
  latePlanPoints: -1,
  missingReportPoints: -2,
  lateReportPoints: -1,
  lateCheckinPoints: -1,
  overtimeWeeklyMin: null,
};
