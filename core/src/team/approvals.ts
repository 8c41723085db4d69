import { z } from 'zod';
import { attendanceApprovals } from '../attendance/approvals';
import { checkInApprovals } from '../check-ins/approvals';
import { dailyApprovals } from '../daily/approvals';
import { leaveApprovals } from '../leave/approvals';

export const approvals = z.object({
  ...leaveApprovals,
  ...checkInApprovals,
  ...attendanceApprovals,
  ...dailyApprovals,
});
export type Approvals = z.infer<typeof approvals>;

export type ApprovalKind = keyof Approvals;

/** In the order that a reviewer meets them. What is only worth a look already counts, so it comes last. */
export const APPROVAL_KINDS: ApprovalKind[] = [
  'leaveRequests',
  'checkIns',
  'corrections',
  'days',
  'lateSyncs',
  'disputes',
  'worthALook',
];

export const countApprovals = (all: Approvals): number => Object.values(all).flat().length;
