import { isAwayOn } from '../schedule/employment';
import type { Schedule } from '../schedule/schedule';
import { scheduledDay, type ScheduledDay } from '../schedule/scheduled-day';
import { datesIn, yearOf, type LocalDate } from '../time/dates';
import { halvesOn, type LeaveSpan } from './halves';

export interface YearDays {
  year: number;
  days: number;
}

export interface CountedDate {
  date: LocalDate;
  kind: ScheduledDay['kind'];
  days: number;
}

export interface LeaveCount {
  days: number;
  /** Each day is charged to the year that it falls in. */
  charges: YearDays[];
  dates: CountedDate[];
}

export const sumDays = (items: { days: number }[]): number => items.reduce((sum, { days }) => sum + days, 0);

/**
 * The working days in a span, less its half days. Dates after the member left cost nothing. Those from before
 * they joined do count, so that a company that starts in mid-year can enter the leave already taken.
 */
export function countLeave(schedule: Schedule, span: LeaveSpan): LeaveCount {
  const dates = datesIn({ from: span.start, to: span.end }).map((date) => {
    const kind = isAwayOn(schedule, date) ? 'weekend' : scheduledDay(schedule, date).kind;
    const { morning, afternoon } = halvesOn(span, date);
    return { date, kind, days: kind !== 'working' ? 0 : morning && afternoon ? 1 : 0.5 };
  });
  const years = new Set(dates.filter(({ days }) => days > 0).map(({ date }) => yearOf(date)));
  const charges = [...years].map((year) => ({
    year,
    days: sumDays(dates.filter(({ date }) => yearOf(date) === year)),
  }));
  return { days: sumDays(dates), charges, dates };
}
