import type { Rules } from '../company/rules';
import { halvesOn, type LeaveType } from '../leave/halves';
import { addDays, type LocalDate } from '../time/dates';
import type { Instant } from '../time/instants';
import { dayTimes, type DayTimes } from './day-times';
import { calendarDateAt, isEmployedOn, rulesOn, termsDateOf } from './employment';
import { versionOn, type Schedule } from './schedule';
import { shiftOn, type DatedShift } from './shift-on';

/** How far ahead the next working day is looked for, and so how far a schedule must reach to find it. */
export const LOOK_AHEAD_DAYS = 35;

export interface ScheduledDay extends DayTimes {
  date: LocalDate;
  /** False before the member joined, after they left and while they were away: then the day does not exist. */
  employed: boolean;
  /** Leave does not change this: it is taken on working days. */
  kind: 'working' | 'holiday' | 'weekend';
  /** Also set where the member's shift works on holidays. */
  holidayName: string | null;
  /** Null on a day off, and on a working day with no set hours. */
  shift: DatedShift | null;
  /** What any work on this date is measured by. A holiday frees a member from their shift, but leaves these. */
  hours: { startsAt: Instant; endsAt: Instant; breakMin: number } | null;
  /** The approved leave on each half of a working day. */
  leave: { morning: LeaveType | null; afternoon: LeaveType | null };
  leaveDays: number;
  /** An existing working day that is not wholly on leave. */
  expected: boolean;
  rules: Rules;
  clocksIn: boolean;
  plansDaily: boolean;
}

function workOutDay(schedule: Schedule, date: LocalDate): ScheduledDay {
  const termsDate = termsDateOf(schedule, date);
  const rules = rulesOn(schedule, termsDate);
  const { clocksIn = true, plansDaily = true } = versionOn(schedule.duties, termsDate) ?? {};

  const planned = shiftOn(schedule, date, termsDate);
  const timed = typeof planned === 'string' ? null : planned;
  const holidayName = schedule.holidays.find((holiday) => holiday.date === date)?.name ?? null;
  const working = planned !== 'off' && (holidayName === null || timed?.worksOnHolidays === true);
  const shift = working ? timed : null;

  const leaveOn = (half: 'morning' | 'afternoon'): LeaveType | null =>
    schedule.leave.find((span) => working && halvesOn(span, date)[half])?.type ?? null;
  const leave = { morning: leaveOn('morning'), afternoon: leaveOn('afternoon') };
  const leaveDays = (leave.morning ? 0.5 : 0) + (leave.afternoon ? 0.5 : 0);
  const halfOff = leaveDays !== 0.5 ? null : leave.morning ? 'morning' : 'afternoon';
  const employed = isEmployedOn(schedule, date);
  const times = dayTimes(date, shift, rules, halfOff);
  const { startsAt, endsAt } = shift === timed ? times : dayTimes(date, timed, rules, null);

  return {
    date,
    employed,
    kind: working ? 'working' : holidayName === null ? 'weekend' : 'holiday',
    holidayName,
    shift,
    hours: timed && startsAt && endsAt ? { startsAt, endsAt, breakMin: timed.breakMin } : null,
    leave,
    leaveDays,
    expected: employed && working && leaveDays < 1,
    rules,
    clocksIn,
    plansDaily,
    ...times,
  };
}

/** Kept for as long as their schedule lives, since each check-in asks about its neighbours too. */
const knownDays = new WeakMap<Schedule, Map<LocalDate, ScheduledDay>>();

/** What a date asks of a member. Leave, absence, streaks and reminders all ask this one function. */
export function scheduledDay(schedule: Schedule, date: LocalDate): ScheduledDay {
  const days = knownDays.get(schedule) ?? new Map<LocalDate, ScheduledDay>();
  const day = days.get(date) ?? workOutDay(schedule, date);
  knownDays.set(schedule, days.set(date, day));
  return day;
}

/** The calendar date, unless the working day before it has not closed yet. */
export function workDateAt(schedule: Schedule, now: Instant): LocalDate {
  const today = calendarDateAt(schedule, now);
  const yesterday = scheduledDay(schedule, addDays(today, -1));
  return yesterday.expected && now < yesterday.closesAt ? yesterday.date : today;
}

/** The first date after this one on which the member is expected at work. */
export function nextWorkingDay(schedule: Schedule, after: LocalDate): LocalDate | null {
  for (let days = 1; days <= LOOK_AHEAD_DAYS; days++) {
    const date = addDays(after, days);
    if (scheduledDay(schedule, date).expected) return date;
  }
  return null;
}
