import { z } from 'zod';
import * as output from '../contract/output';

const person = { memberId: output.id, name: z.string() };

export const attendanceRow = z.object({
  ...person,
  /** Leaves out the days that were late. */
  daysPresent: z.number(),
  daysLate: z.number(),
  daysAbsent: z.number(),
  leaveDays: z.number(),
  workedHours: z.number(),
});
export type AttendanceRow = z.infer<typeof attendanceRow>;

export const taskRow = z.object({
  ...person,
  tasksCompleted: z.number(),
  /** From 0 to 1, and null where no task was completed. */
  onTimeRate: z.number().nullable(),
  reportsMissed: z.number(),
});
export type TaskRow = z.infer<typeof taskRow>;

export const attendanceOnDate = z.object({
  date: output.date,
  workedMin: z.number(),
  /** Of the days that were late, so lateness within the grace is left out. */
  lateMin: z.number(),
  daysLate: z.number(),
});
export type AttendanceOnDate = z.infer<typeof attendanceOnDate>;

export const tasksOnDate = z.object({ date: output.date, completed: z.number(), onTime: z.number() });
export type TasksOnDate = z.infer<typeof tasksOnDate>;

export const payrollRow = attendanceRow.extend({
  paidHours: z.number(),
  /** Part of the paid hours, as are the holiday hours. */
  overtimeHours: z.number(),
  holidayHours: z.number(),
  annualLeaveDays: z.number(),
  sickLeaveDays: z.number(),
  unpaidLeaveDays: z.number(),
});
export type PayrollRow = z.infer<typeof payrollRow>;

const unresolvedItem = z.object({
  ...person,
  kind: z.enum(['check-in', 'day', 'correction', 'leave', 'late-sync', 'dispute']),
  date: output.date,
});
export type UnresolvedItem = z.infer<typeof unresolvedItem>;

export const monthLock = z.object({
  month: z.string(),
  locked: z.boolean(),
  lockedThrough: output.date.nullable(),
});
export type MonthLock = z.infer<typeof monthLock>;

export const monthClosing = monthLock.extend({
  /** When the last member's last day closes. The month can be locked from then on. */
  closesAt: output.instant,
  /** In this month and the open ones before it, which are locked with it. Oldest first, at most 200. */
  unresolved: z.array(unresolvedItem),
  unresolvedCount: z.number(),
});
export type MonthClosing = z.infer<typeof monthClosing>;
