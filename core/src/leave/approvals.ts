import { z } from 'zod';
import { leaveRequest } from './entities';

const leaveToDecide = leaveRequest.extend({
  memberName: z.string(),
  /** What would remain in each year that it is charged to. Empty for sick and unpaid leave. */
  balanceAfter: z.array(z.object({ year: z.number(), days: z.number() })),
  /** Who else has approved leave on any of its dates: the first few names, teammates first. */
  othersOff: z.object({ names: z.array(z.string()), count: z.number() }),
});
export type LeaveToDecide = z.infer<typeof leaveToDecide>;

/** Leave's part of Approvals. */
export const leaveApprovals = { leaveRequests: z.array(leaveToDecide) };
export type LeaveApprovals = z.infer<z.ZodObject<typeof leaveApprovals>>;
