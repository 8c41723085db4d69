import type { ClockState } from '@tam/core/check-ins/clock';
import type { CheckInType } from '@tam/core/check-ins/entities';
import type { Company } from '@tam/core/company/entities';
import type { ScheduledDay } from '@tam/core/schedule/scheduled-day';
import { counted } from '@tam/core/time/words';
import { localTime } from '@tam/core/time/zones';

export const TITLES: Record<CheckInType, string> = { in: 'Clock-in', out: 'Clock-out' };

/** "Early 06:00–14:00", allowing for half a day's leave, or why there is no shift. */
export function dayInWords({ shift, startsAt, endsAt, rules, ...day }: ScheduledDay): string {
  if (day.leaveDays === 1) return 'On leave';
  if (!day.expected) return day.holidayName ?? 'Day off';
  if (!shift || !startsAt || !endsAt) return 'No set hours';
  return `${shift.name} ${localTime(startsAt, rules.timezone)}–${localTime(endsAt, rules.timezone)}`;
}

export function presenceInWords({ last, next, day }: ClockState): string {
  if (!last || last.type === next) return 'Not clocked in';
  return `${last.type === 'in' ? 'In since' : 'Out at'} ${localTime(last.at, day.rules.timezone)}`;
}

export const keptInWords = ({ photoKeepDays }: Company): string =>
  photoKeepDays === null ? 'until an admin erases them' : `for ${counted(photoKeepDays, 'day')}`;
