import { z } from 'zod';
import { refused, type Problem } from '../contract/problem';
import { schedule } from '../schedule/schedule';
import { datesIn } from '../time/dates';
import { counted, dateInWords } from '../time/words';
import { afterTaking, balanceIn, leaveLedger, type LeaveLedger } from './balance';
import type { LeaveCount, YearDays } from './count';
import { halvesOn, leaveSpan, type LeaveSpan } from './halves';
import { spanInWords } from './words';

/** What a new request is counted and checked against, by the form and by the server. */
export const leaveFacts = z.object({
  schedule,
  ledger: leaveLedger,
  booked: z.array(leaveSpan.extend({ status: z.enum(['pending', 'approved']) })),
});
export type LeaveFacts = z.infer<typeof leaveFacts>;

/** Overlap is by half days, so a morning and an afternoon can share a date. */
function overlaps(one: LeaveSpan, other: LeaveSpan): boolean {
  if (one.end < other.start || other.end < one.start) return false;
  return datesIn({ from: one.start, to: one.end }).some((date) => {
    const [mine, theirs] = [halvesOn(one, date), halvesOn(other, date)];
    return (mine.morning && theirs.morning) || (mine.afternoon && theirs.afternoon);
  });
}

export function overlapProblem(span: LeaveSpan, booked: LeaveSpan[]): Problem | null {
  const clash = booked.find((other) => overlaps(span, other));
  if (!clash) return null;
  return refused('leave_overlap', `This overlaps the leave requested for ${spanInWords(clash)}.`, 'start');
}

/** Later years are looked at too, since days taken in one year are no longer carried into the next. */
export function balanceProblem(ledger: LeaveLedger, charges: YearDays[]): Problem | null {
  const charged = afterTaking(ledger, charges);
  for (const year of new Set([...charges, ...ledger.taken].map((charge) => charge.year))) {
    const after = balanceIn(charged, year).remaining;
    if (after >= 0) continue;
    const before = balanceIn(ledger, year).remaining;
    if (after === before) continue;
    const detail = charges.some((charge) => charge.year === year)
      ? `Not enough annual leave: ${counted(Math.max(0, before), 'day')} free in ${year}.`
      : `Not enough annual leave: these days are carried over and already booked in ${year}.`;
    return refused('leave_balance', detail, 'end');
  }
  return null;
}

function datesProblem(span: LeaveSpan, count: LeaveCount): Problem | null {
  if (count.days === 0) return refused('no_working_day', 'There is no working day in these dates.', 'start');
  const idle = count.dates.find(
    ({ date, days }) =>
      days === 0 && ((span.halfStart && date === span.start) || (span.halfEnd && date === span.end)),
  );
  if (!idle) return null;
  return refused(
    'half_on_day_off',
    `${dateInWords(idle.date)} is not a working day, so it cannot be a half day.`,
    idle.date === span.start ? 'halfStart' : 'halfEnd',
  );
}

/** Pending requests reserve their days, so a new one must fit beside them. */
export const withPendingReserved = (ledger: LeaveLedger): LeaveLedger => afterTaking(ledger, ledger.pending);

/** Why a new request cannot be made, if it cannot. Sick and unpaid leave have no ledger to fit. */
export const requestProblem = (
  span: LeaveSpan,
  count: LeaveCount,
  booked: LeaveSpan[],
  ledger: LeaveLedger | null,
): Problem | null =>
  datesProblem(span, count) ??
  overlapProblem(span, booked) ??
  (ledger && balanceProblem(withPendingReserved(ledger), count.charges));
