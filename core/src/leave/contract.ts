import { z } from 'zod';
import * as input from '../contract/input';
import { page } from '../contract/output';
import { routes } from '../contract/route';
import { daysBetween } from '../time/dates';
import { leaveFacts } from './checks';
import { calendarLeave, leaveAdjustment, leaveBalance, leaveEntitlement, leaveRequest } from './entities';
import { leaveType } from './halves';

const LONGEST_LEAVE_DAYS = 366;

const memberId = input.id.optional();
/** This year, unless another is named. */
const year = input.year.optional();
const half = z.boolean().nullish();

const newLeave = z
  .object({
    id: input.id.optional(),
    memberId: input.id.nullish(),
    type: leaveType,
    start: input.date,
    end: input.date,
    halfStart: half,
    halfEnd: half,
    reason: input.optionalReason,
  })
  .refine(({ start, end }) => start <= end, {
    path: ['end'],
    error: 'The last day must be on or after the first.',
  })
  .refine(({ start, end }) => !(daysBetween(start, end) >= LONGEST_LEAVE_DAYS), {
    path: ['end'],
    error: 'Ask for at most a year at a time.',
  });

export const leaveRoutes = routes({
  listLeaveRequests: {
    method: 'GET',
    path: '/leave-requests',
    summary: "A member's leave requests, latest dates first",
    role: 'employee',
    topics: ['leave'],
    query: z.object({ memberId, ...input.paging }),
    output: page(leaveRequest),
  },
  requestLeave: {
    method: 'POST',
    path: '/leave-requests',
    summary: 'Ask for leave',
    role: 'employee',
    topics: ['leave'],
    body: newLeave,
    output: leaveRequest,
    status: 201,
  },
  decideLeave: {
    method: 'POST',
    path: '/leave-requests/:id/decision',
    summary: 'Approve or reject a leave request',
    role: 'manager',
    topics: ['leave', 'schedule', 'attendance', 'reports'],
    body: input.decision,
    output: leaveRequest,
  },
  cancelLeave: {
    method: 'POST',
    path: '/leave-requests/:id/cancel',
    summary: 'Cancel your own pending request, or approved leave as its reviewer',
    role: 'employee',
    topics: ['leave', 'schedule', 'attendance', 'reports'],
    body: z.object({ reason: input.optionalReason }),
    output: leaveRequest,
  },
  getLeaveBalance: {
    method: 'GET',
    path: '/leave-balance',
    summary: "A member's annual leave in one year",
    role: 'employee',
    topics: ['leave', 'company'],
    query: z.object({ year, memberId }),
    output: leaveBalance,
  },
  getLeaveFacts: {
    method: 'GET',
    path: '/leave-facts',
    summary: 'What a form needs to count and check a request that starts in a year',
    role: 'employee',
    topics: ['leave', 'schedule', 'company'],
    query: z.object({ year, memberId }),
    output: leaveFacts,
  },
  getLeaveCalendar: {
    method: 'GET',
    path: '/leave-calendar',
    summary: 'Who is away in a month. Types and pending requests show to the member and their reviewers only',
    role: 'employee',
    topics: ['leave', 'company'],
    query: z.object({ month: input.month }),
    output: z.object({ items: z.array(calendarLeave) }),
  },
  listLeaveEntitlements: {
    method: 'GET',
    path: '/leave-entitlements',
    summary: 'The allowance and balance in one year of every active member, or of the one named',
    role: 'admin',
    topics: ['leave', 'company'],
    query: z.object({ year, memberId, ...input.paging }),
    output: page(leaveEntitlement),
  },
  setLeaveAllowance: {
    method: 'PUT',
    path: '/members/:id/leave-allowance',
    summary: "Give a member their own allowance from a year on, or with null days the company's again",
    role: 'admin',
    topics: ['leave'],
    body: z.object({
      days: input.number(0, LONGEST_LEAVE_DAYS).nullable(),
      year: input.integer(2000, 2099).optional(),
      thatYearOnly: z.boolean().optional(),
    }),
    output: leaveBalance,
  },
  listLeaveAdjustments: {
    method: 'GET',
    path: '/leave-adjustments',
    summary: "The adjustments to a member's balance in one year",
    role: 'employee',
    topics: ['leave'],
    query: z.object({ year, memberId, ...input.paging }),
    output: page(leaveAdjustment),
  },
  adjustLeave: {
    method: 'POST',
    path: '/leave-adjustments',
    summary: "Add days to a member's balance, or take some away",
    role: 'admin',
    topics: ['leave'],
    body: z.object({
      id: input.id.optional(),
      memberId: input.id,
      year: input.integer(2000, 2099).optional(),
      days: input
        .number(-LONGEST_LEAVE_DAYS, LONGEST_LEAVE_DAYS)
        .refine((days) => days !== 0, 'Enter the days to add or take away.'),
      reason: input.reason,
    }),
    output: leaveAdjustment,
    status: 201,
  },
});

export type LeaveRoutes = typeof leaveRoutes;
