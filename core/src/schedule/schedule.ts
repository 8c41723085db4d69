import { z } from 'zod';
import { rules } from '../company/rules';
import * as output from '../contract/output';
import { leaveSpan, leaveType } from '../leave/halves';
import type { LocalDate } from '../time/dates';

export const shiftTerms = z.object({
  name: z.string(),
  start: output.time,
  end: output.time,
  weekdays: z.array(z.number()),
  forEveryone: z.boolean(),
  worksOnHolidays: z.boolean(),
  breakMin: z.number(),
  planDeadline: output.time.nullable(),
  reportDeadline: output.time.nullable(),
});
export type ShiftTerms = z.infer<typeof shiftTerms>;

const validFrom = output.date;

/**
 * Every dated fact that decides when one member works. Versions and assignments are oldest first.
 * Overrides, holidays and approved leave cover only the dates that the schedule was loaded for.
 */
export const schedule = z.object({
  joinedAt: output.instant,
  startDate: output.date,
  endDate: output.date.nullable(),
  away: z.array(z.object({ leftAt: output.instant, backAt: output.instant.nullable() })),
  duties: z.array(z.object({ validFrom, clocksIn: z.boolean(), plansDaily: z.boolean() })),
  assignments: z.array(z.object({ shiftId: output.id, from: output.date, to: output.date.nullable() })),
  overrides: z.array(z.object({ date: output.date, shiftId: output.id.nullable() })),
  leave: z.array(leaveSpan.extend({ type: leaveType })),
  rules: z.array(z.object({ validFrom, rules: rules.extend({ timezone: z.string() }) })),
  shifts: z.array(
    z.object({ id: output.id, versions: z.array(z.object({ validFrom, terms: shiftTerms.nullable() })) }),
  ),
  holidays: z.array(z.object({ date: output.date, name: z.string() })),
  firstWorkplaceAt: output.instant.nullable(),
});
export type Schedule = z.infer<typeof schedule>;

export const versionOn = <Version extends { validFrom: LocalDate }>(
  versions: Version[],
  date: LocalDate,
): Version | undefined => versions.findLast((version) => version.validFrom <= date);
