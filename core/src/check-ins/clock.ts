import {
  dateCheckIns,
  dateOfClockIn,
  openClockIn,
  WINDOW_BEFORE_START_MIN,
  type Clocking,
  type Dated,
} from '../attendance/check-in-dates';
import type { Schedule } from '../schedule/schedule';
import { scheduledDay, workDateAt, type ScheduledDay } from '../schedule/scheduled-day';
import { applyCorrection, lateMinOf } from '../settlement/attendance';
import { minutesBetween, type Instant } from '../time/instants';
import type { CheckInType } from './entities';
import type { RecentCorrection } from './today';

export interface RecentAttendance<CheckIn extends Clocking> {
  checkIns: CheckIn[];
  corrections: RecentCorrection[];
}

/** What the clock button shows and does. */
export interface ClockState<CheckIn extends Clocking = Clocking> {
  next: CheckInType;
  /** The day that the next check-in belongs to. */
  day: ScheduledDay;
  /** Whether the shift calls for that check-in now. */
  isDue: boolean;
  /** The latest of `correctedCheckIns` that was not rejected. */
  last: Clocking | undefined;
  /** Those of that day, and of a night shift that has not closed yet. */
  checkIns: Dated<CheckIn>[];
  /** `checkIns` with the approved corrections applied. */
  correctedCheckIns: Dated[];
  /** How late a clock-in would be now, where that is past the grace. */
  lateMin: number | null;
}

/** Returns the dated check-ins, earliest first, with the last approved correction of each date applied. */
export function getCorrectedCheckIns(
  schedule: Schedule,
  { checkIns, corrections }: RecentAttendance<Clocking>,
): Dated[] {
  const datedCheckIns = dateCheckIns(schedule, checkIns);
  const dates = new Set([...datedCheckIns, ...corrections].map(({ date }) => date));
  return [...dates].sort().flatMap((date) => {
    const dayCheckIns = datedCheckIns.filter((checkIn) => checkIn.date === date);
    const correction = corrections.findLast((candidate) => candidate.date === date);
    return applyCorrection({ day: scheduledDay(schedule, date), checkIns: dayCheckIns, correction });
  });
}

export function getClockState<CheckIn extends Clocking>(
  schedule: Schedule,
  recent: RecentAttendance<CheckIn>,
  now: Instant,
): ClockState<CheckIn> {
  const allCorrected = getCorrectedCheckIns(schedule, recent);
  const open = openClockIn(schedule, allCorrected, now);
  const day = scheduledDay(schedule, open?.date ?? dateOfClockIn(schedule, now));
  const workDate = workDateAt(schedule, now);
  const isCurrent = ({ date }: Dated): boolean => date === day.date || date >= workDate;
  const correctedCheckIns = allCorrected.filter(isCurrent);
  const unrejected = correctedCheckIns.filter(({ status }) => status !== 'rejected');
  const hasCome = unrejected.some(({ type, date }) => type === 'in' && date === day.date);
  const lateMin = hasCome ? 0 : lateMinOf({ schedule, day }, now);
  const isOver = day.endsAt !== null && now >= day.endsAt;
  const isNear = day.startsAt === null || minutesBetween(now, day.startsAt) <= WINDOW_BEFORE_START_MIN;
  return {
    next: open ? 'out' : 'in',
    day,
    isDue: open ? isOver : day.expected && day.clocksIn && !hasCome && isNear && !isOver,
    last: unrejected.at(-1),
    checkIns: dateCheckIns(schedule, recent.checkIns).filter(isCurrent),
    correctedCheckIns,
    lateMin: lateMin > day.rules.lateGraceMin ? lateMin : null,
  };
}
