import { z } from 'zod';
import * as input from '../contract/input';
import * as output from '../contract/output';
import { routes } from '../contract/route';
import { inOrder, MOST_PERIODS } from './corrections';
import { attendanceDay, correction, dayDetail } from './entities';

const periods = input
  .list(z.object({ in: input.instant, out: input.instant }), MOST_PERIODS)
  .overwrite(inOrder);

const SETTLED = ['attendance', 'rewards', 'reports'] as const;

export const attendanceRoutes = routes({
  listAttendanceDays: {
    method: 'GET',
    path: '/attendance-days',
    summary: "A member's days in a month, up to today",
    role: 'employee',
    topics: ['attendance'],
    query: z.object({ month: input.month, memberId: input.id.optional(), ...input.paging }),
    output: output.page(attendanceDay),
  },
  getAttendanceDay: {
    method: 'GET',
    path: '/attendance-days/:date',
    summary: 'One day, with its shift, check-ins, corrections and records',
    role: 'employee',
    topics: ['attendance', 'check-ins', 'rewards'],
    query: z.object({ memberId: input.id.optional() }),
    output: dayDetail,
  },
  confirmAttendanceDay: {
    method: 'POST',
    path: '/attendance-days/:date/confirmation',
    summary: 'Accept a day that needs review as it stands',
    role: 'manager',
    topics: SETTLED,
    body: z.object({ memberId: input.id, reason: input.optionalReason }),
    output: attendanceDay,
  },
  createCorrection: {
    method: 'POST',
    path: '/corrections',
    summary: "Propose a day's times in and out. One that a reviewer enters is approved at once",
    role: 'employee',
    topics: SETTLED,
    body: z.object({
      id: input.id.optional(),
      date: input.date,
      periods,
      reason: input.reason,
      memberId: input.id.nullish(),
    }),
    output: correction,
    status: 201,
  },
  decideCorrection: {
    method: 'POST',
    path: '/corrections/:id/decision',
    summary: 'Approve or reject a correction',
    role: 'manager',
    topics: SETTLED,
    body: input.decision,
    output: correction,
  },
  cancelCorrection: {
    method: 'POST',
    path: '/corrections/:id/cancel',
    summary: 'Take back an approved correction, so that what lay under it counts again',
    role: 'manager',
    topics: SETTLED,
    body: z.object({ reason: input.reason }),
    output: correction,
  },
});
