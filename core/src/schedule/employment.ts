import type { Rules } from '../company/rules';
import { addDays, latest, type LocalDate } from '../time/dates';
import type { Instant } from '../time/instants';
import { localDate } from '../time/zones';
import type { DayTimes } from './day-times';
import { versionOn, type Schedule } from './schedule';

export function rulesOn(schedule: Schedule, date: LocalDate): Rules {
  const version = versionOn(schedule.rules, date) ?? schedule.rules[0];
  if (!version) throw new Error('A company always has rules.');
  return version.rules;
}

/** The calendar date of a moment, in the zone that the company had then. */
export function calendarDateAt(schedule: Schedule, instant: Instant): LocalDate {
  const version = schedule.rules.findLast(
    (each) => each.validFrom <= localDate(instant, each.rules.timezone),
  );
  return localDate(instant, (version?.rules ?? rulesOn(schedule, '')).timezone);
}

export const firstDayOf = (schedule: Schedule): LocalDate =>
  latest(schedule.startDate, calendarDateAt(schedule, schedule.joinedAt));

/** An edit is valid from the next day, except on a member's first day, when it applies at once. */
export const termsDateOf = (schedule: Schedule, date: LocalDate): LocalDate =>
  date === firstDayOf(schedule) ? addDays(date, 1) : date;

/** After the member's last day, or between the day they were deactivated and the day they came back. */
export function isAwayOn(schedule: Schedule, date: LocalDate): boolean {
  if (schedule.endDate && date > schedule.endDate) return true;
  return schedule.away.some(
    ({ leftAt, backAt }) =>
      calendarDateAt(schedule, leftAt) < date && (!backAt || date < calendarDateAt(schedule, backAt)),
  );
}

/** A member has days from the one they joined on to the one they left on, and none for any time away. */
export const isEmployedOn = (schedule: Schedule, date: LocalDate): boolean =>
  date >= firstDayOf(schedule) && !isAwayOn(schedule, date);

/** Nothing that fell due before a member joined, or while they were deactivated, is held against them. */
export const couldActAt = (schedule: Schedule, instant: Instant): boolean =>
  instant >= schedule.joinedAt &&
  !schedule.away.some(({ leftAt, backAt }) => leftAt <= instant && (!backAt || instant < backAt));

/** With no set hours, the plan deadline stands for the start that a joiner may have missed. */
export const couldStartOn = (schedule: Schedule, { startsAt, planDueAt }: DayTimes): boolean =>
  couldActAt(schedule, startsAt ?? planDueAt);
