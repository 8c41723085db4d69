import { z } from 'zod';
import { daysBetween, earliest, latest, type LocalDate } from '../time/dates';
import { sumDays, type YearDays } from './count';
import type { LeaveBalance } from './entities';

const leaveTerms = z.object({ leaveDaysPerYear: z.number(), carryOverMaxDays: z.number() });
export type LeaveTerms = z.infer<typeof leaveTerms>;

const daysByYear = z.array(z.object({ year: z.number(), days: z.number() }));

/** Every fact that one member's annual leave balances follow from. Versions are oldest first. */
export const leaveLedger = z.object({
  /** Nothing is carried into the year in which the member joined. */
  firstYear: z.number(),
  terms: leaveTerms,
  pastTerms: z.array(leaveTerms.extend({ throughYear: z.number() })),
  ownAllowances: z.array(z.object({ fromYear: z.number(), days: z.number().nullable() })),
  adjustments: daysByYear,
  taken: daysByYear,
  pending: daysByYear,
});
export type LeaveLedger = z.infer<typeof leaveLedger>;

const daysIn = (entries: YearDays[], year: number): number =>
  sumDays(entries.filter((entry) => entry.year === year));

/** An allowance may be any decimal, and sums of those are not exact in binary. */
const toHundredths = (days: number): number => Math.round(days * 100) / 100;

export const termsIn = (ledger: LeaveLedger, year: number): LeaveTerms =>
  ledger.pastTerms.find(({ throughYear }) => year <= throughYear) ?? ledger.terms;

export const ownAllowanceIn = (ledger: LeaveLedger, year: number): number | null =>
  ledger.ownAllowances.findLast(({ fromYear }) => fromYear <= year)?.days ?? null;

export function balanceIn(ledger: LeaveLedger, year: number): LeaveBalance {
  const { leaveDaysPerYear, carryOverMaxDays } = termsIn(ledger, year);
  const allowance = ownAllowanceIn(ledger, year) ?? leaveDaysPerYear;
  const unused = year > ledger.firstYear && carryOverMaxDays > 0 ? balanceIn(ledger, year - 1).remaining : 0;
  const carriedOver = Math.min(carryOverMaxDays, Math.max(0, unused));
  const adjustments = toHundredths(daysIn(ledger.adjustments, year));
  const taken = daysIn(ledger.taken, year);
  const remaining = toHundredths(allowance + carriedOver + adjustments - taken);
  return {
    year,
    allowance,
    carriedOver,
    adjustments,
    taken,
    pending: daysIn(ledger.pending, year),
    remaining,
  };
}

/** The ledger as it would be with these days approved. */
export const afterTaking = (ledger: LeaveLedger, charges: YearDays[]): LeaveLedger => ({
  ...ledger,
  taken: [...ledger.taken, ...charges],
});

/** What would remain, in each year that they fall in, with these days approved. */
export const remainingAfter = (ledger: LeaveLedger, charges: YearDays[]): YearDays[] =>
  charges.map(({ year }) => ({ year, days: balanceIn(afterTaking(ledger, charges), year).remaining }));

/** The share of an allowance for the part of a year worked, rounded up to half a day. Null for all or none of it. */
export function proRata(
  allowance: number,
  year: number,
  { startDate, endDate }: { startDate: LocalDate; endDate: LocalDate | null },
): number | null {
  const [first, last] = [`${year}-01-01`, `${year}-12-31`];
  const worked = daysBetween(latest(startDate, first), earliest(endDate ?? last, last)) + 1;
  const whole = daysBetween(first, last) + 1;
  const share = Math.ceil((2 * allowance * worked) / whole) / 2;
  return share > 0 && share < allowance ? share : null;
}
