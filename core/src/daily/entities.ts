import { z } from 'zod';
import * as output from '../contract/output';
import { excusedDay } from '../rewards/entities';
import { task } from '../tasks/entities';

/** A task as a plan shows it, also after it was deleted or given to someone else. */
const plannedTask = task.pick({ id: true, title: true, status: true, assigneeId: true, completedAt: true });
export type PlannedTask = z.infer<typeof plannedTask>;

export const dailyPlan = z.object({
  id: output.id,
  memberId: output.id,
  date: output.date,
  taskIds: z.array(output.id),
  /** Those of `taskIds` that someone else cancelled, reassigned or moved to a later date. */
  excusedTaskIds: z.array(output.id),
  tasks: z.array(plannedTask),
  submittedAt: output.instant,
  late: z.boolean(),
});
export type DailyPlan = z.infer<typeof dailyPlan>;

const reportItem = z.object({ taskId: output.id, title: z.string(), done: z.boolean(), note: z.string() });
export type ReportItem = z.infer<typeof reportItem>;

export const dailyReport = z.object({
  id: output.id,
  memberId: output.id,
  date: output.date,
  items: z.array(reportItem),
  submittedAt: output.instant,
  late: z.boolean(),
  /** The latest amendment that arrived after close, and when it was made. It is kept for the manager and counts for nothing. */
  afterClose: z.object({ items: z.array(reportItem), at: output.instant }).nullable(),
});
export type DailyReport = z.infer<typeof dailyReport>;

/** One date of a member's routine. `outcome` is what it does to the streak. */
export const routineDay = z.object({
  date: output.date,
  outcome: z.enum(['open', 'completed', 'missed', 'skipped']),
  plan: dailyPlan.nullable(),
  report: dailyReport.nullable(),
  excused: excusedDay.nullable(),
  closesAt: output.instant,
});
export type RoutineDay = z.infer<typeof routineDay>;

export type Submission = 'plan' | 'report';

const planChange = z.object({ taskIds: z.array(output.id), droppedTitles: z.array(z.string()) });
export type PlanChange = z.infer<typeof planChange>;

const claimedTimes = z.object({ dueAt: output.instant, actedAt: output.instant, arrivedAt: output.instant });
/** What a device says of a plan or report that waited long. `held` is a change that counts only once accepted. */
export type Claim<Change> = z.infer<typeof claimedTimes> & { held: Change | null };

/** A day whose plan, report or both were judged by arrival, at a cost that their own times would have spared. */
export const lateSync = z.object({
  id: output.id,
  memberId: output.id,
  date: output.date,
  plan: claimedTimes.extend({ held: planChange.nullable() }).nullable(),
  report: claimedTimes.extend({ held: z.array(reportItem).nullable() }).nullable(),
  /** The points that accepting it gives back. */
  points: z.number(),
  /** Whether the day is lost to the streak unless it is accepted. */
  costsStreak: z.boolean(),
  status: z.enum(['pending', 'approved', 'rejected']),
  reviewerId: output.id.nullable(),
  decidedAt: output.instant.nullable(),
  decisionReason: z.string().nullable(),
});
export type LateSync = z.infer<typeof lateSync>;
