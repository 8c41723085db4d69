import type { Rules } from '../company/rules';
import { minutesBetween, type Instant } from '../time/instants';
import { durationInWords } from '../time/words';
import { localTime } from '../time/zones';
import type { AttendanceDay, DayStatus, Period, ReviewCause } from './entities';

export const DAY_STATUS_NAMES: Record<DayStatus, string> = {
  present: 'Present',
  late: 'Late',
  absent: 'Absent',
  leave: 'Leave',
  holiday: 'Holiday',
  weekend: 'Day off',
};

const REVIEW_CAUSE_WORDS: Record<ReviewCause, string> = {
  undecided_check_in: 'A check-in is waiting for a decision',
  missing_clock_out: 'No clock-out',
  stray_clock_out: 'A clock-out has no clock-in',
  rejected_break: 'A break counts as work, since a check-in was rejected',
};

/** "09:00–12:00, 12:30–17:00". */
export const periodsInWords = (periods: readonly Period[], zone: string): string =>
  periods.map((period) => `${localTime(period.in, zone)}–${localTime(period.out, zone)}`).join(', ');

/** "Shift 09:00. In 09:14. 14 min late, grace 10." */
export function latenessInWords(
  startsAt: Instant,
  firstIn: Instant,
  { timezone, lateGraceMin }: Pick<Rules, 'timezone' | 'lateGraceMin'>,
): string {
  const late = durationInWords(minutesBetween(startsAt, firstIn));
  return `Shift ${localTime(startsAt, timezone)}. In ${localTime(firstIn, timezone)}. ${late} late, grace ${lateGraceMin}.`;
}

export const reviewCausesInWords = (causes: readonly ReviewCause[]): string =>
  causes.map((cause) => REVIEW_CAUSE_WORDS[cause]).join(' · ');

/** "09:14–17:00 · 14 min late", or "In since 09:00" while the day goes on. */
export function timesInWords(
  { firstIn, lastOut, periods, status, lateMin }: AttendanceDay,
  zone: string,
): string {
  const times = firstIn && !lastOut ? `In since ${localTime(firstIn, zone)}` : periodsInWords(periods, zone);
  return status === 'late' ? `${times} · ${durationInWords(lateMin)} late` : times;
}
