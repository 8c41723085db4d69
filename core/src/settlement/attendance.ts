import type { Dated } from '../attendance/check-in-dates';
import { REVIEW_CAUSES, type AttendanceDay, type DayStatus, type ReviewCause } from '../attendance/entities';
import { awaitsDecision } from '../check-ins/verdict';
import type { LeaveType } from '../leave/halves';
import { calendarDateAt, couldActAt, couldStartOn } from '../schedule/employment';
import type { ScheduledDay } from '../schedule/scheduled-day';
import { minutesBetween, type Instant } from '../time/instants';
import type { DayFacts } from './facts';
import { minutesOf, pairUp, spansRejectedBreak } from './periods';

export type Attendance = Omit<AttendanceDay, 'memberId' | 'overtimeMin'> &
  Record<`${LeaveType}LeaveDays`, number>;

/** When absence and a missing clock-out are decided. */
export const workEndsAt = (day: ScheduledDay): Instant => day.hours?.endsAt ?? day.reportDueAt;

const counts = ({ status, stray }: Dated): boolean =>
  !stray && (status === 'accepted' || status === 'approved');

/**
 * A correction replaces the check-ins that were made before it. The rest of a day that goes on still counts,
 * and so does a later stay that the member was in the middle of.
 */
export function applyCorrection({
  day,
  checkIns,
  correction,
}: Pick<DayFacts, 'day' | 'checkIns' | 'correction'>): Dated[] {
  if (!correction) return checkIns;
  const { periods, createdAt } = correction;
  const { openSince } = pairUp(checkIns.filter(({ at, status }) => at <= createdAt && status !== 'rejected'));
  const goesOn = ({ type, at }: Dated): boolean =>
    at > createdAt || (type === 'in' && at === openSince && createdAt < workEndsAt(day));
  const common = { date: day.date, status: 'approved', stray: false } as const;
  return [
    ...periods.flatMap((period): Dated[] => [
      { ...common, type: 'in', at: period.in },
      { ...common, type: 'out', at: period.out },
    ]),
    ...checkIns.filter((checkIn) => goesOn(checkIn) && periods.every(({ out }) => checkIn.at >= out)),
  ];
}

/** Nobody is late on a day off, with no set hours, or for a start that passed before they joined. */
export const dueInAt = ({ schedule, day }: Pick<DayFacts, 'schedule' | 'day'>): Instant | null =>
  day.expected && day.clocksIn && day.startsAt && couldActAt(schedule, day.startsAt) ? day.startsAt : null;

export function lateMinOf(facts: Pick<DayFacts, 'schedule' | 'day'>, firstIn: Instant): number {
  const due = dueInAt(facts);
  return due ? Math.max(0, minutesBetween(due, firstIn)) : 0;
}

function hadToClockIn({ schedule, day }: DayFacts): boolean {
  const { firstWorkplaceAt } = schedule;
  if (!firstWorkplaceAt || day.date <= calendarDateAt(schedule, firstWorkplaceAt)) return false;
  return day.clocksIn && couldStartOn(schedule, day);
}

function statusWithoutClockIn(facts: DayFacts, checkIns: Dated[]): DayStatus | null {
  const { day, now } = facts;
  if (checkIns.some((checkIn) => checkIn.type === 'in' && awaitsDecision(checkIn))) return null;
  if (day.kind !== 'working') return day.kind;
  if (day.leaveDays === 1) return 'leave';
  return now >= workEndsAt(day) && hadToClockIn(facts) ? 'absent' : null;
}

export function attendanceOf(facts: DayFacts): Attendance {
  const { day, now, confirmed } = facts;
  const checkIns = applyCorrection(facts);
  const { pairs, openSince } = pairUp(checkIns.filter(counts));
  const endsAt = workEndsAt(day);
  const leftOpen = openSince !== null && now >= endsAt;
  const periods = leftOpen && openSince < endsAt ? [...pairs, { in: openSince, out: endsAt }] : pairs;
  const { workedMin, paidMin } = minutesOf(periods, day.hours?.breakMin ?? 0);

  const firstIn = pairs[0]?.in ?? openSince;
  const lateMin = firstIn ? lateMinOf(facts, firstIn) : 0;
  const punctuality = lateMin > day.rules.lateGraceMin ? 'late' : 'present';

  const undecided = checkIns.filter(awaitsDecision);
  const holds: Record<ReviewCause, boolean> = {
    undecided_check_in: undecided.length > 0,
    missing_clock_out: leftOpen && !undecided.some(({ type, at }) => type === 'out' && at >= openSince),
    stray_clock_out: checkIns.some(({ stray, status }) => stray && status !== 'rejected'),
    rejected_break: spansRejectedBreak(periods, checkIns),
  };
  const reviewCauses = REVIEW_CAUSES.filter((cause) => holds[cause] && !confirmed.includes(cause));
  const daysOf = (type: LeaveType): number =>
    Object.values(day.leave).filter((half) => half === type).length / 2;

  return {
    date: day.date,
    status: firstIn ? punctuality : statusWithoutClockIn(facts, checkIns),
    firstIn,
    lastOut: openSince ? null : (pairs.at(-1)?.out ?? null),
    periods,
    workedMin,
    lateMin,
    paidMin,
    holidayMin: day.holidayName === null ? 0 : paidMin,
    leaveDays: day.leaveDays,
    annualLeaveDays: daysOf('annual'),
    sickLeaveDays: daysOf('sick'),
    unpaidLeaveDays: daysOf('unpaid'),
    needsReview: reviewCauses.length > 0,
    reviewCauses,
    corrected: facts.correction !== undefined,
  };
}
