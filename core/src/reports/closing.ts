import type { Schedule } from '../schedule/schedule';
import { scheduledDay } from '../schedule/scheduled-day';
import { workEndsAt } from '../settlement/attendance';
import { latest, monthRange, type Month } from '../time/dates';
import type { Instant } from '../time/instants';

/** When the month's last day has closed, and its shift ended, for everyone who has one: after a night, the next morning. */
export function monthClosesAt(schedules: Schedule[], month: Month): Instant {
  const lastDate = monthRange(month).to;
  const lastDays = schedules.map((schedule) => scheduledDay(schedule, lastDate));
  const existing = lastDays.filter((day) => day.employed);
  return (existing.length > 0 ? existing : lastDays)
    .flatMap((day) => (day.expected ? [day.closesAt, workEndsAt(day)] : day.closesAt))
    .reduce(latest);
}
