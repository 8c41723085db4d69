import { z } from 'zod';
import { recentCheckIn } from '../check-ins/entities';
import * as output from '../contract/output';
import { leaveByHalf } from '../leave/halves';
import { disciplineRecord } from '../rewards/entities';

const dayStatus = z.enum(['present', 'late', 'absent', 'leave', 'holiday', 'weekend']);
export type DayStatus = z.infer<typeof dayStatus>;

const reviewCause = z.enum(['undecided_check_in', 'missing_clock_out', 'stray_clock_out', 'rejected_break']);
export type ReviewCause = z.infer<typeof reviewCause>;
export const REVIEW_CAUSES = reviewCause.options;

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
  status: z.enum(['pending', 'approved', 'rejected', 'cancelled']),
  /** Who gave it its status. */
  reviewerId: output.id.nullable(),
  decidedAt: output.instant.nullable(),
  decisionReason: z.string().nullable(),
  selfApproved: z.boolean(),
  createdAt: output.instant,
});
export type Correction = z.infer<typeof correction>;

/** A day with everything that it was worked out from. */
export const dayDetail = attendanceDay.extend({
  terms: z.object({
    timezone: z.string(),
    shiftName: z.string().nullable(),
    startsAt: output.instant.nullable(),
    endsAt: output.instant.nullable(),
    breakMin: z.number(),
    /** The start that lateness is counted from. Null where nobody can be late. */
    dueInAt: output.instant.nullable(),
    lateGraceMin: z.number(),
    lateCheckinPoints: z.number(),
    overtimeWeeklyMin: z.number().nullable(),
    holidayName: z.string().nullable(),
    leave: leaveByHalf,
  }),
  weekPaidMin: z.number(),
  checkIns: z.array(recentCheckIn.extend({ stray: z.boolean() })),
  corrections: z.array(correction),
  confirmations: z.array(
    z.object({ reviewerId: output.id, reason: z.string().nullable(), at: output.instant }),
  ),
  records: z.array(disciplineRecord.omit({ dispute: true })),
  /** Whether the caller decides for this member, so that their own correction is approved at once. */
  canReview: z.boolean(),
});
export type DayDetail = z.infer<typeof dayDetail>;
