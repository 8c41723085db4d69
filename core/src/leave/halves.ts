import { z } from 'zod';
import * as output from '../contract/output';
import type { LocalDate } from '../time/dates';

export const leaveType = z.enum(['annual', 'sick', 'unpaid']);
export type LeaveType = z.infer<typeof leaveType>;

export const leaveByHalf = z.object({ morning: leaveType.nullable(), afternoon: leaveType.nullable() });

export const leaveSpan = z.object({
  start: output.date,
  end: output.date,
  halfStart: z.boolean(),
  halfEnd: z.boolean(),
});
export type LeaveSpan = z.infer<typeof leaveSpan>;

/** Which halves of a date a span takes off. Both flags on a single day mean the morning. */
export function halvesOn(span: LeaveSpan, date: LocalDate): { morning: boolean; afternoon: boolean } {
  if (date < span.start || date > span.end) return { morning: false, afternoon: false };
  const afternoon = !(span.halfEnd && date === span.end);
  return { morning: !afternoon || !(span.halfStart && date === span.start), afternoon };
}

/** The span of a request, whose half-day flags may be left out. */
export const spanOf = (request: {
  start: LocalDate;
  end: LocalDate;
  halfStart?: boolean | null;
  halfEnd?: boolean | null;
}): LeaveSpan => ({
  start: request.start,
  end: request.end,
  halfStart: request.halfStart ?? false,
  halfEnd: request.halfEnd ?? false,
});
