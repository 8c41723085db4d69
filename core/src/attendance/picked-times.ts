import { addDays, earliest } from '../time/dates';
import { addMinutes, type Instant } from '../time/instants';
import { instantAt, localDate, localTime, type LocalTime } from '../time/zones';
import { WINDOW_BEFORE_START_MIN } from './check-in-dates';
import type { DayDetail, Period } from './entities';

type Day = Pick<DayDetail, 'date'> & { terms: Pick<DayDetail['terms'], 'timezone' | 'startsAt' | 'endsAt'> };

/** A period as people pick it: two times of day, with no date. */
export interface PickedTimes {
  in: LocalTime;
  out: LocalTime;
}

/** What a correction starts from: the time that counts now, or else the shift so far. */
export function suggestTimes(day: Day & Pick<DayDetail, 'periods' | 'firstIn'>, now: Instant): PickedTimes[] {
  const { timezone, startsAt, endsAt } = day.terms;
  const timeOf = (at: Instant | null): LocalTime => (at ? localTime(at, timezone) : '');
  const shift = { in: day.firstIn ?? startsAt, out: endsAt && earliest(endsAt, now) };
  return (day.periods.length > 0 ? day.periods : [shift]).map((period) => ({
    in: timeOf(period.in),
    out: timeOf(period.out),
  }));
}

/** The first time falls in the shift's window if it can. Each later one is the next that the clock shows. */
export function periodsAt(
  { date, terms: { timezone, startsAt, endsAt } }: Day,
  picked: PickedTimes[],
): Period[] {
  const inWindow = (at: Instant): boolean =>
    startsAt !== null &&
    endsAt !== null &&
    at >= addMinutes(startsAt, -WINDOW_BEFORE_START_MIN) &&
    at <= endsAt;

  function first(time: LocalTime): Instant {
    const candidates = [0, 1, -1].map((days) => instantAt(addDays(date, days), time, timezone));
    return candidates.find(inWindow) ?? instantAt(date, time, timezone);
  }
  function following(previous: Instant, time: LocalTime): Instant {
    const pastMidnight = time < localTime(previous, timezone);
    return instantAt(addDays(localDate(previous, timezone), pastMidnight ? 1 : 0), time, timezone);
  }

  const periods: Period[] = [];
  for (const times of picked) {
    const previous = periods.at(-1);
    const since = previous ? following(previous.out, times.in) : first(times.in);
    periods.push({ in: since, out: following(since, times.out) });
  }
  return periods;
}
