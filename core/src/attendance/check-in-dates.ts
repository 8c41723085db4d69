import { calendarDateAt } from '../schedule/employment';
import type { Schedule } from '../schedule/schedule';
import { scheduledDay, type ScheduledDay } from '../schedule/scheduled-day';
import { compareText } from '../text/compare';
import { addDays, type DateRange, type LocalDate } from '../time/dates';
import { addMinutes, minutesBetween, type Instant } from '../time/instants';

export const WINDOW_BEFORE_START_MIN = 4 * 60;
const REST_AFTER_END_MIN = 2 * 60;
const LONGEST_STAY_MIN = 18 * 60;
export const NEIGHBOUR_DAYS = 3;

/** The dates whose schedule and check-ins it takes to place the check-ins of these dates. */
export const withNeighbours = ({ from, to }: DateRange): DateRange => ({
  from: addDays(from, -NEIGHBOUR_DAYS),
  to: addDays(to, NEIGHBOUR_DAYS),
});

/** As much of a check-in as attendance needs. */
export interface Clocking {
  type: 'in' | 'out';
  at: Instant;
  status: 'accepted' | 'out_of_range' | 'flagged' | 'approved' | 'rejected';
}

export type Dated<CheckIn extends Clocking = Clocking> = CheckIn & {
  date: LocalDate;
  /** A clock-out that no clock-in goes with. It counts for nothing. */
  stray: boolean;
};

function hoursOn(schedule: Schedule, date: LocalDate): ScheduledDay['hours'] {
  const { employed, hours } = scheduledDay(schedule, date);
  return employed ? hours : null;
}

/** Whether the shift of the day before still runs, or ended under two hours ago. */
function followsShiftClosely(schedule: Schedule, date: LocalDate, at: Instant): boolean {
  const previous = hoursOn(schedule, addDays(date, -1));
  return previous !== null && at < addMinutes(previous.endsAt, REST_AFTER_END_MIN);
}

function windowHasOpened(schedule: Schedule, date: LocalDate, at: Instant): boolean {
  const hours = hoursOn(schedule, date);
  if (!hours || minutesBetween(at, hours.startsAt) > WINDOW_BEFORE_START_MIN) return false;
  return !followsShiftClosely(schedule, date, at);
}

/** The date of the shift whose window holds this moment, or else its calendar date. */
export function dateOfClockIn(schedule: Schedule, at: Instant): LocalDate {
  const date = calendarDateAt(schedule, at);
  const [yesterday, tomorrow] = [addDays(date, -1), addDays(date, 1)];
  const lastNight = hoursOn(schedule, yesterday);
  if (lastNight && minutesBetween(at, lastNight.endsAt) >= 0) {
    // Where one shift starts as the other ends, that minute goes to the one that starts.
    const handedOver = at >= lastNight.endsAt && hoursOn(schedule, date)?.startsAt === lastNight.endsAt;
    return handedOver ? date : yesterday;
  }
  return windowHasOpened(schedule, tomorrow, at) ? tomorrow : date;
}

/** A clock-in can be clocked out of for 18 hours, and until the next shift's window opens. */
function lastsUntil(schedule: Schedule, clockIn: Dated, at: Instant): boolean {
  if (minutesBetween(clockIn.at, at) > LONGEST_STAY_MIN) return false;
  return ![1, 2].some((days) => windowHasOpened(schedule, addDays(clockIn.date, days), at));
}

/** Someone who forgot to clock in for a night shift has that night looked at, not the next one. */
function dateOfStray(schedule: Schedule, at: Instant): LocalDate {
  const date = calendarDateAt(schedule, at);
  return followsShiftClosely(schedule, date, at) ? addDays(date, -1) : date;
}

/** Gives each of a member's check-ins its date, earliest first. Hand them over in order of arrival, for ties. */
export function dateCheckIns<CheckIn extends Clocking>(
  schedule: Schedule,
  checkIns: readonly CheckIn[],
): Dated<CheckIn>[] {
  let latestIn: Dated | undefined;
  return [...checkIns]
    .sort((a, b) => compareText(a.at, b.at))
    .map((checkIn) => {
      if (checkIn.type === 'in') {
        const dated = { ...checkIn, date: dateOfClockIn(schedule, checkIn.at), stray: false };
        if (checkIn.status !== 'rejected') latestIn = dated;
        return dated;
      }
      return latestIn && lastsUntil(schedule, latestIn, checkIn.at)
        ? { ...checkIn, date: latestIn.date, stray: false }
        : { ...checkIn, date: dateOfStray(schedule, checkIn.at), stray: true };
    });
}

/** The clock-in that a clock-out would end now. The button offers Clock out only while there is one. */
export function openClockIn<CheckIn extends Clocking>(
  schedule: Schedule,
  checkIns: readonly CheckIn[],
  now: Instant,
): Dated<CheckIn> | null {
  const last = dateCheckIns(schedule, checkIns).findLast((checkIn) => checkIn.status !== 'rejected');
  return last?.type === 'in' && lastsUntil(schedule, last, now) ? last : null;
}
