import { z } from 'zod';
import * as output from '../contract/output';

const dayStatus = z.enum(['present', 'late', 'absent', 'leave', 'holiday', 'weekend']);
export type DayStatus = z.infer<typeof dayStatus>;

const reviewCause = z.enum(['undecided_check_in', 'missing_clock_out', 'stray_clock_out']);
export type ReviewCause = z.infer<typeof reviewCause>;

const period = z.object({ in: output.instant, out: output.instant });
export type Period = z.infer<typeof period>;

export const attendanceDay = z.object({
  memberId: output.id,
  date: output.date,
  /** Null while the day is undecided, and on a working day that asked for no clock-in. */
  status: dayStatus.nullable(),
  firstIn: output.instant.nullable(),
  lastOut: output.instant.nullable(),
  /** The time that counts. Where the clock-out is missing, the last one runs to the end of the shift. */
  periods: z.array(period),
  workedMin: z.number(),
  lateMin: z.number(),
  paidMin: z.number(),
  overtimeMin: z.number(),
  holidayMin: z.number(),
  leaveDays: z.number(),
  needsReview: z.boolean(),
  reviewCauses: z.array(reviewCause),
  /** An approved correction lies on top of the check-ins. */
  corrected: z.boolean(),
});
export type AttendanceDay = z.infer<typeof attendanceDay>;

export const correction = z.object({
  id: output.id,
  memberId: output.id,
  authorId: output.id,
  date: output.date,
  periods: z.array(period),
  reason: z.string(),
  status: z.enum(['pending', 'approved', 'rejected']),
  reviewerId: output.id.nullable(),
  decidedAt: output.instant.nullable(),
  decisionReason: z.string().nullable(),
  selfApproved: z.boolean(),
  createdAt: output.instant,
});
export type Correction = z.infer<typeof correction>;
