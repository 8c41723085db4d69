import { z } from 'zod';
import * as input from '../contract/input';
import type { Schedule } from '../schedule/schedule';
import { scheduledDay } from '../schedule/scheduled-day';
import {
  addDays,
  datesIn,
  earliest,
  latest,
  monthOf,
  monthRange,
  weekdayOf,
  type DateRange,
  type LocalDate,
} from '../time/dates';
import { every, type Repeat } from './entities';

/** How often work repeats, as it is asked for. */
export const repeatRule = z
  .object({
    every,
    weekdays: input.list(input.weekdays.element, 7).default([]).describe('For `week` only'),
    skipDaysOff: z
      .boolean()
      .default(false)
      .describe("Makes none on the assignee's days off, holidays and leave"),
  })
  .refine((rule) => rule.every !== 'week' || rule.weekdays.length > 0, {
    path: ['weekdays'],
    error: 'Pick at least one weekday.',
  });
export type RepeatRule = z.infer<typeof repeatRule>;

export type Rhythm = RepeatRule & Pick<Repeat, 'startDate'>;

/** Every month goes by the start's day, so the 31st comes back after a February that had none. */
function fallsOn({ every, weekdays, startDate }: Rhythm, date: LocalDate): boolean {
  if (every === 'day') return true;
  if (every === 'week') return weekdays.includes(weekdayOf(date));
  return date === earliest(`${monthOf(date)}-${startDate.slice(8)}`, monthRange(monthOf(date)).to);
}

/** Where a repeat counts from, once it is set on a task. Editing February's must not turn the 31st into the 28th. */
export const startDateFor = (dueDate: LocalDate, before?: Rhythm | null): LocalDate =>
  before?.every === 'month' && fallsOn(before, dueDate) ? before.startDate : dueDate;

export function nextDateAfter(rhythm: Rhythm, after: LocalDate): LocalDate {
  const date = addDays(after, 1);
  return fallsOn(rhythm, date) ? date : nextDateAfter(rhythm, date);
}

/** The date that follows the task or run which a repeat starts from. One that began in the past makes up nothing. */
export const firstRepeatDate = (rhythm: Rhythm, original: LocalDate, today: LocalDate): LocalDate =>
  nextDateAfter(rhythm, latest(original, addDays(today, -1)));

/** The dates that get an instance, given the assignee's schedule. Half a day's leave is no day off. */
export const instanceDates = (rhythm: Rhythm, range: DateRange, schedule: Schedule): LocalDate[] =>
  datesIn(range).filter(
    (date) => fallsOn(rhythm, date) && (!rhythm.skipDaysOff || scheduledDay(schedule, date).expected),
  );
