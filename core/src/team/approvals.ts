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

export const countApprovals = (all: Approvals): number => Object.values(all).flat().length;
