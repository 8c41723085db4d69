import type { Schedule } from '../schedule/schedule';
import { scheduledDay, type ScheduledDay } from '../schedule/scheduled-day';
import type { LocalDate } from '../time/dates';

const known = new WeakMap<Schedule, Map<LocalDate, ScheduledDay>>();

/** `scheduledDay`, remembered for as long as the schedule lives: each check-in asks about its neighbours too. */
export function dayOf(schedule: Schedule, date: LocalDate): ScheduledDay {
  const days = known.get(schedule) ?? new Map<LocalDate, ScheduledDay>();
  const day = days.get(date) ?? scheduledDay(schedule, date);
  known.set(schedule, days.set(date, day));
  return day;
}
