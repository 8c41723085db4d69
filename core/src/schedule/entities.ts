import { z } from 'zod';
import * as output from '../contract/output';
import { leaveByHalf } from '../leave/halves';
import { shiftTerms } from './schedule';

export const shift = z.object({ id: output.id, companyId: output.id, ...shiftTerms.shape });
export type Shift = z.infer<typeof shift>;

export const shiftAssignment = z.object({
  id: output.id,
  memberId: output.id,
  shiftId: output.id,
  shiftName: z.string(),
  from: output.date,
  /** The last date, or null where it has no end. */
  to: output.date.nullable(),
});
export type ShiftAssignment = z.infer<typeof shiftAssignment>;

export const holiday = z.object({ id: output.id, companyId: output.id, date: output.date, name: z.string() });
export type Holiday = z.infer<typeof holiday>;

export const holidaySuggestion = holiday.pick({ date: true, name: true }).extend({
  /** False where most businesses stay open: a bank or optional holiday, or one for part of the day. */
  usual: z.boolean(),
});
export type HolidaySuggestion = z.infer<typeof holidaySuggestion>;

/** That someone is off, never why. */
export const dayOff = z.object({
  memberId: output.id,
  date: output.date,
  part: z.enum(['day', 'morning', 'afternoon']),
});
export type DayOff = z.infer<typeof dayOff>;

/** With no shift, the member is off that day. */
export const dayOverride = z.object({
  memberId: output.id,
  date: output.date,
  shiftId: output.id.nullable(),
});
export type DayOverride = z.infer<typeof dayOverride>;

/** As much of a scheduled day as it takes to say who works when. */
export const dayOutline = z.object({
  date: output.date,
  employed: z.boolean(),
  kind: z.enum(['working', 'holiday', 'weekend']),
  holidayName: z.string().nullable(),
  shift: shift.pick({ id: true, name: true, start: true, end: true }).nullable(),
  leave: leaveByHalf,
});
export type DayOutline = z.infer<typeof dayOutline>;

const rosterDay = dayOutline.extend({
  overridden: z.boolean(),
  /** From start to end, breaks included, less any leave. */
  plannedMin: z.number(),
});
export type RosterDay = z.infer<typeof rosterDay>;

export const rosterRow = z.object({ memberId: output.id, name: z.string(), days: z.array(rosterDay) });
export type RosterRow = z.infer<typeof rosterRow>;
