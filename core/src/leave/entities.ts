import { z } from 'zod';
import * as output from '../contract/output';
import { leaveSpan, leaveType } from './halves';

const leaveStatus = z.enum(['pending', 'approved', 'rejected', 'cancelled']);
export type LeaveStatus = z.infer<typeof leaveStatus>;

/** A request in one of these holds its dates. */
export const BOOKED: readonly LeaveStatus[] = ['pending', 'approved'];

export const leaveRequest = z.object({
  id: output.id,
  memberId: output.id,
  type: leaveType,
  ...leaveSpan.shape,
  days: z.number(),
  reason: z.string(),
  status: leaveStatus,
  /** The member, or a reviewer who entered it for them. */
  authorId: output.id,
  createdAt: output.instant,
  approverId: output.id.nullable(),
  decidedAt: output.instant.nullable(),
  decisionReason: z.string().nullable(),
  selfApproved: z.boolean(),
  cancelledBy: output.id.nullable(),
  cancelledAt: output.instant.nullable(),
  cancelReason: z.string().nullable(),
});
export type LeaveRequest = z.infer<typeof leaveRequest>;

export const leaveBalance = z.object({
  year: z.number(),
  allowance: z.number(),
  carriedOver: z.number(),
  adjustments: z.number(),
  taken: z.number(),
  /** Reserved by pending requests, and still part of `remaining`. */
  pending: z.number(),
  remaining: z.number(),
});
export type LeaveBalance = z.infer<typeof leaveBalance>;

export const leaveEntitlement = leaveBalance.extend({
  memberId: output.id,
  name: z.string(),
  startDate: output.date,
  /** Null where the company's allowance applies. */
  ownAllowance: z.number().nullable(),
  /** For someone who works only part of the year, their share of the company's allowance. */
  proRata: z.number().nullable(),
});
export type LeaveEntitlement = z.infer<typeof leaveEntitlement>;

export const leaveAdjustment = z.object({
  id: output.id,
  memberId: output.id,
  year: z.number(),
  days: z.number(),
  reason: z.string(),
  authorId: output.id,
  at: output.instant,
});
export type LeaveAdjustment = z.infer<typeof leaveAdjustment>;

export const calendarLeave = z.object({
  memberId: output.id,
  name: z.string(),
  ...leaveSpan.shape,
  /** The member's working days that it takes off in the month. */
  dates: z.array(output.date),
  /** Null for a colleague, who sees that someone is off but never why. */
  request: leaveRequest.pick({ type: true, status: true }).nullable(),
});
export type CalendarLeave = z.infer<typeof calendarLeave>;
