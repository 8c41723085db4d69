import { z } from 'zod';
import * as input from '../contract/input';
import { badInput } from '../contract/problem';
import { addDays, latest, type LocalDate } from '../time/dates';
import type { Instant } from '../time/instants';
import { localDate } from '../time/zones';
import { company } from './entities';
import { rules, type Rules } from './rules';

const leaveDays = input.number(0, 366).multipleOf(0.5, 'Use whole or half days.');

/** Everything that an admin can set. The rules among them apply from tomorrow, and the rest at once. */
export const companySettings = z.object({
  name: input.name,
  ...rules.shape,
  leaveDaysPerYear: leaveDays,
  carryOverMaxDays: leaveDays,
  warningsFlag: z.boolean(),
  browserCheckIns: company.shape.browserCheckIns,
  /** Null keeps photos for ever. */
  photoKeepDays: input.integer(1, 3650).nullable(),
});
export type CompanySettings = z.infer<typeof companySettings>;

export function assertDeadlinesInOrder(
  { planDeadline, reportDeadline }: Pick<Rules, 'planDeadline' | 'reportDeadline'>,
  changedField: 'planDeadline' | 'reportDeadline',
): void {
  if (planDeadline < reportDeadline) return;
  throw badInput(
    changedField,
    `The plan deadline (${planDeadline}) must come before the report deadline (${reportDeadline}).`,
  );
}

/**
 * The date from which changed rules hold: tomorrow. Around a change of zone it is the first date that has
 * begun in neither zone, so that no deadline passes at the moment of the change.
 */
export function rulesValidFrom(
  now: Instant,
  lastVersion: { validFrom: LocalDate; rules: Rules },
  timezone: string,
): LocalDate {
  const tomorrows = [lastVersion.rules.timezone, timezone].map((zone) => addDays(localDate(now, zone), 1));
  return tomorrows.reduce(latest, lastVersion.validFrom);
}
