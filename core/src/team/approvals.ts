import { z } from 'zod';
import { attendanceApprovals } from '../attendance/approvals';
import { checkInApprovals } from '../check-ins/approvals';
import { leaveApprovals } from '../leave/approvals';

export const approvals = z.object({ ...leaveApprovals, ...checkInApprovals, ...attendanceApprovals });
export type Approvals = z.infer<typeof approvals>;
