import type { Rules } from '../company/rules';
import { addDays, latest, type LocalDate } from '../time/dates';
import { addMinutes, minutesBetween, type Instant } from '../time/instants';
import { instantAt, type LocalTime } from '../time/zones';
import type { ShiftTerms } from './schedule';
import { deadlinesOf, isOvernight, PLAN_AFTER_START_MIN } from './shift-rules';

const CLOSE_AFTER_REPORT_MIN = 60;

export interface DayTimes {
  /** When work starts and ends, allowing for half a day's leave. Null with no set hours. */
  startsAt: Instant | null;
  endsAt: Instant | null;
  planDueAt: Instant;
  reportDueAt: Instant;
  /** From this moment on the day is closed, and is judged. */
  closesAt: Instant;
}

const midpoint = (from: Instant, to: Instant): Instant =>
  addMinutes(from, Math.floor(minutesBetween(from, to) / 2));

export function dayTimes(
  date: LocalDate,
  shift: ShiftTerms | null,
  rules: Rules,
  halfOff: 'morning' | 'afternoon' | null,
): DayTimes {
  const at = (time: LocalTime, nextDay = false): Instant =>
    instantAt(nextDay ? addDays(date, 1) : date, time, rules.timezone);
  const { plan, report } = deadlinesOf(shift, rules);
  const reportDueAt = at(report.time, report.nextDay);
  const times: DayTimes = {
    startsAt: shift && at(shift.start),
    endsAt: shift && at(shift.end, isOvernight(shift)),
    planDueAt: at(plan.time, plan.nextDay),
    reportDueAt,
    closesAt: addMinutes(reportDueAt, CLOSE_AFTER_REPORT_MIN),
  };
  if (!halfOff) return times;

  const middle = midpoint(times.startsAt ?? times.planDueAt, times.endsAt ?? reportDueAt);
  if (halfOff === 'afternoon') return { ...times, endsAt: shift && middle };
  return {
    ...times,
    startsAt: shift && middle,
    planDueAt: latest(times.planDueAt, addMinutes(middle, PLAN_AFTER_START_MIN)),
  };
}
