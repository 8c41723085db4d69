import type { Clocking } from '@tam/core/attendance/check-in-dates';
import type { ClockState } from '@tam/core/check-ins/clock';
import type { CheckInType } from '@tam/core/check-ins/entities';
import type { Company } from '@tam/core/company/entities';
import type { ScheduledDay } from '@tam/core/schedule/scheduled-day';
import { minutesOf, pairUp } from '@tam/core/settlement/periods';
import { minutesBetween, type Instant } from '@tam/core/time/instants';
import { counted, durationInWords } from '@tam/core/time/words';
import { localTime } from '@tam/core/time/zones';

export const TITLES: Record<CheckInType, string> = { in: 'Clock-in', out: 'Clock-out' };

/** "Early 06:00–14:00", allowing for half a day's leave, or why there is no shift. */
export function dayInWords({ shift, startsAt, endsAt, rules, ...day }: ScheduledDay): string {
  if (day.leaveDays === 1) return 'On leave';
  if (!day.expected) return day.holidayName ?? 'Day off';
  if (!shift || !startsAt || !endsAt) return 'No set hours';
  return `${shift.name} ${localTime(startsAt, rules.timezone)}–${localTime(endsAt, rules.timezone)}`;
}

/** "In since 08:58 · 3 h 10", "Out at 17:02" or "Not clocked in". */
export function presenceInWords({ last, next, day }: ClockState, now: Instant): string {
  if (!last || last.type === next) return 'Not clocked in';
  const time = localTime(last.at, day.rules.timezone);
  if (last.type === 'out') return `Out at ${time}`;
  const minutes = minutesBetween(last.at, now);
  return minutes > 0 ? `In since ${time} · ${durationInWords(minutes)}` : `In since ${time}`;
}

/** Sums the completed in-out pairs in `checkIns`: "8 h 08 on the clock". Undefined if the sum is 0. */
export function formatClockedTime(checkIns: Clocking[]): string | undefined {
  const { pairs } = pairUp(checkIns.filter(({ status }) => status !== 'rejected'));
  const { clockedMin } = minutesOf(pairs, 0);
  return clockedMin > 0 ? `${durationInWords(clockedMin)} on the clock` : undefined;
}

export const keptInWords = ({ photoKeepDays }: Company): string =>
  photoKeepDays === null ? 'until an admin erases them' : `for ${counted(photoKeepDays, 'day')}`;
