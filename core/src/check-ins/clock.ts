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
import { lateMinOf } from '../settlement/attendance';
import { minutesBetween, type Instant } from '../time/instants';
import type { CheckInType } from './entities';

/** What the clock button shows and does. */
export interface ClockState<CheckIn extends Clocking = Clocking> {
  next: CheckInType;
  /** The day that the next check-in belongs to. */
  day: ScheduledDay;
  /** Whether the shift calls for that check-in now. */
  isDue: boolean;
  /** The latest of `checkIns` that was not rejected. */
  last: CheckIn | undefined;
  /** Those of that day, and of a night shift that has not closed yet. */
  checkIns: Dated<CheckIn>[];
  /** How late a clock-in would be now, where that is past the grace. */
  lateMin: number | null;
}

export function clockStateAt<CheckIn extends Clocking>(
  schedule: Schedule,
  recent: CheckIn[],
  now: Instant,
): ClockState<CheckIn> {
  const open = openClockIn(schedule, recent, now);
  const day = scheduledDay(schedule, open?.date ?? dateOfClockIn(schedule, now));
  const workDate = workDateAt(schedule, now);
  const checkIns = dateCheckIns(schedule, recent).filter(({ date }) => date === day.date || date >= workDate);
  const standing = checkIns.filter(({ status }) => status !== 'rejected');
  const hasCome = standing.some(({ type, date }) => type === 'in' && date === day.date);
  const lateMin = hasCome ? 0 : lateMinOf({ schedule, day }, now);
  const isOver = day.endsAt !== null && now >= day.endsAt;
  const isNear = day.startsAt === null || minutesBetween(now, day.startsAt) <= WINDOW_BEFORE_START_MIN;
  return {
    next: open ? 'out' : 'in',
    day,
    isDue: open ? isOver : day.expected && day.clocksIn && !hasCome && isNear && !isOver,
    last: standing.at(-1),
    checkIns,
    lateMin: lateMin > day.rules.lateGraceMin ? lateMin : null,
  };
}
