import type { Approvals } from '@tam/core/team/approvals';
import type { Read } from '../../platform/context';
import { attendanceApprovals } from '../attendance/approvals';
import { checkInApprovals } from '../check-ins/approvals';
import { dailyApprovals } from '../daily/approvals';
import { leaveApprovals } from '../leave/approvals';

export async function getApprovals(read: Read): Promise<Approvals> {
  const [leave, checkIns, attendance, daily] = await Promise.all([
    leaveApprovals(read),
    checkInApprovals(read),
    attendanceApprovals(read),
    dailyApprovals(read),
  ]);
  return { ...leave, ...checkIns, ...attendance, ...daily };
}
