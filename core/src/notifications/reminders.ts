import { dateCheckIns, openClockIn, type Clocking } from '../attendance/check-in-dates';
import type { DailyPlan } from '../daily/entities';
import { couldActAt } from '../schedule/employment';
import type { Schedule } from '../schedule/schedule';
import { scheduledDay, type ScheduledDay } from '../schedule/scheduled-day';
import { isOwed } from '../settlement/routine';
import { addDays, type LocalDate } from '../time/dates';
import { addMinutes, type Instant } from '../time/instants';
import { instantAt, localTime } from '../time/zones';
import type { NotificationKind } from './kinds';
import type { AlertData } from './push';

const BEFORE_DEADLINE_MIN = 30;
const TASKS_DUE_AT = '09:00';
const CLOCK_OUT = { afterEndMin: 15, forMin: 4 * 60 };

/** Minutes after its creation at which an undelivered push expires. Other kinds have no expiry of their own. */
export const PUSH_TTL_MIN: Partial<Record<NotificationKind, number>> = {
  'plan-reminder': BEFORE_DEADLINE_MIN,
  'report-reminder': BEFORE_DEADLINE_MIN,
  'shift-started': 60,
  'clock-out-reminder': CLOCK_OUT.forMin,
  'task-due': 8 * 60,
  encouragement: 60,
};

/** A reminder goes out at `at`. From `until` on its moment is over, and it is dropped. */
export interface Moment {
  at: Instant;
  until: Instant;
}

export interface Reminder extends Moment, AlertData {
  kind: NotificationKind;
  title: string;
  body: string;
}

/** What a member has submitted lately, or was excused from. */
export interface Submitted {
  plans: readonly Pick<DailyPlan, 'date' | 'taskIds' | 'excusedTaskIds'>[];
  reports: readonly { date: LocalDate }[];
  excusedDays: readonly { date: LocalDate }[];
}

const keyed = (date: LocalDate, reminder: Omit<Reminder, 'key'>): Reminder => ({
  ...reminder,
  key: `${reminder.kind}:${date}`,
});

/** For the plan and the report that a date still lacks. The server sends these, and the phone schedules them too. */
export function deadlineReminders(
  schedule: Schedule,
  date: LocalDate,
  { plans, reports, excusedDays }: Submitted,
): Reminder[] {
  if (excusedDays.some((each) => each.date === date)) return [];
  const day = scheduledDay(schedule, date);
  const plan = plans.find((each) => each.date === date) ?? null;
  const submitted = { plan, report: reports.find((each) => each.date === date) };
  return (['plan', 'report'] as const)
    .filter((kind) => !submitted[kind] && isOwed({ schedule, day, plan }, kind))
    .map((kind) => {
      const until = day[`${kind}DueAt`];
      return keyed(date, {
        kind: `${kind}-reminder`,
        at: addMinutes(until, -BEFORE_DEADLINE_MIN),
        until,
        title: kind === 'plan' ? 'Plan your day' : 'Report on your day',
        body: `Your ${kind} is due by ${localTime(until, day.rules.timezone)}.`,
        link: `/${kind}`,
      });
    });
}

export function shiftReminders(
  schedule: Schedule,
  day: ScheduledDay,
  checkIns: readonly Clocking[],
): Reminder[] {
  const { date, startsAt, endsAt } = day;
  if (!day.expected || !day.clocksIn || !startsAt || !endsAt || !schedule.firstWorkplaceAt) return [];
  const time = (instant: Instant): string => localTime(instant, day.rules.timezone);
  const link = '/check-in';

  const ofDay = dateCheckIns(schedule, checkIns).filter(
    (each) => each.date === date && each.status !== 'rejected',
  );
  if (ofDay.length === 0 && couldActAt(schedule, startsAt)) {
    const words = {
      title: 'Your shift has started',
      body: `It began at ${time(startsAt)}. Clock in when you are there.`,
    };
    return [keyed(date, { kind: 'shift-started', at: startsAt, until: endsAt, link, ...words })];
  }
  if (openClockIn(schedule, checkIns, endsAt)?.date !== date) return [];
  const at = addMinutes(endsAt, CLOCK_OUT.afterEndMin);
  const words = { title: 'You have not clocked out', body: `Your shift ended at ${time(endsAt)}.` };
  return [
    keyed(date, { kind: 'clock-out-reminder', at, until: addMinutes(at, CLOCK_OUT.forMin), link, ...words }),
  ];
}

/** Due tasks are mentioned on days off too. */
export const tasksDueMoment = ({ date, rules }: ScheduledDay): Moment => ({
  at: instantAt(date, TASKS_DUE_AT, rules.timezone),
  until: instantAt(addDays(date, 1), '00:00', rules.timezone),
});
