import type { TestMember } from './company';
import { takeLeave } from './settled';

/** The body of a request for annual leave. */
export const leaveFrom = (start: string, end = start, changes?: object) => ({
  type: 'annual',
  start,
  end,
  reason: 'Family visit',
  ...changes,
});

/** Has a member ask for leave and a reviewer approve it. */
export const grantLeave = (member: TestMember, reviewer: TestMember, body: { start: string }) =>
  takeLeave(member, reviewer, body.start, body);

export const balanceOf = (member: TestMember, year = 2027) => member.get(`/leave-balance?year=${year}`);
