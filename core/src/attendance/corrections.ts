import { badInput, refused } from '../contract/problem';
import { calendarDateAt } from '../schedule/employment';
import type { Schedule } from '../schedule/schedule';
import { earliest } from '../time/dates';
import { DAY_MIN, minutesBetween, type Instant } from '../time/instants';
import { dateInWords } from '../time/words';
import { dateOfClockIn } from './check-in-dates';
import type { Correction, Period, ReviewCause } from './entities';

type DayPeriods = Pick<Correction, 'date' | 'periods'>;

export const MOST_PERIODS = 10;

/** What confirming a day answers. An undecided check-in needs a decision of its own. */
export const CONFIRMABLE_CAUSES: readonly ReviewCause[] = [
  'missing_clock_out',
  'stray_clock_out',
  'rejected_break',
];

export const confirmable = (causes: ReviewCause[]): ReviewCause[] =>
  causes.filter((cause) => CONFIRMABLE_CAUSES.includes(cause));

const overlap = (a: Period, b: Period): boolean =>
  minutesBetween(a.in, b.out) > 0 && minutesBetween(b.in, a.out) > 0;

export const inOrder = (periods: Period[]): Period[] =>
  [...periods].sort((a, b) => Date.parse(a.in) - Date.parse(b.in));

/** Why these periods, earliest first, cannot have been worked. Null where they can. */
export function faultInPeriods(periods: Period[], now: Instant): string | null {
  const [first, last] = [periods[0], periods.at(-1)];
  if (!first || !last) return 'Add a time in and a time out.';
  if (periods.some((period) => minutesBetween(period.in, period.out) <= 0))
    return 'Each time out must come after its time in.';
  if (periods.some((a, index) => periods.slice(index + 1).some((b) => overlap(a, b))))
    return 'The periods overlap. End one before the next begins.';
  if (minutesBetween(first.in, last.out) > DAY_MIN) return 'One day can cover at most 24 hours.';
  return minutesBetween(now, last.out) > 0
    ? 'That time is still to come. Enter only time already worked.'
    : null;
}

/** `neighbours` are the days before and after, so that no hour is paid twice. */
export function assertCorrectable(
  schedule: Schedule,
  correction: DayPeriods,
  neighbours: DayPeriods[],
  now: Instant,
): void {
  const fault = faultInPeriods(correction.periods, now);
  if (fault) throw badInput('periods', fault);
  const startsAt = correction.periods.map((period) => period.in).reduce(earliest);
  if (![dateOfClockIn(schedule, startsAt), calendarDateAt(schedule, startsAt)].includes(correction.date)) {
    throw badInput('periods', `The first time in must belong to ${dateInWords(correction.date)}.`);
  }
  const taken = neighbours.find(({ periods }) =>
    periods.some((a) => correction.periods.some((b) => overlap(a, b))),
  );
  if (taken) {
    throw refused(
      'time_counted_twice',
      `Some of this time already counts for ${dateInWords(taken.date)}. Fix that day first.`,
      'periods',
    );
  }
}
