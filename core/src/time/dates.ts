import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A calendar date, `YYYY-MM-DD`. Dates compare as text. */
export type LocalDate = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;
/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

const toLocalDate = (day: dayjs.Dayjs): LocalDate => day.toISOString().slice(0, 10);

const EPOCH = dayjs.utc(0);
const MOST_REMEMBERED = 5_000;

function remembered<Key, Value>(workOut: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size > MOST_REMEMBERED) known.clear();
      value = workOut(key);
      known.set(key, value);
    }
    return value;
  };
}

// Settlement steps through the same few dates for every member, so each is parsed and spelled only once.
const dayNumberOf = remembered((date: LocalDate) => dayjs.utc(date).diff(EPOCH, 'day'));
/** Converts a count of days since 1970-01-01 to a date. */
export const formatEpochDay = remembered((dayNumber: number) => toLocalDate(EPOCH.add(dayNumber, 'day')));

export const addDays = (date: LocalDate, days: number): LocalDate => formatEpochDay(dayNumberOf(date) + days);

/** The 31st becomes the last day of a shorter month. */
export const addMonths = (date: LocalDate, months: number): LocalDate =>
  toLocalDate(dayjs.utc(date).add(months, 'month'));

export const daysBetween = (from: LocalDate, to: LocalDate): number => dayNumberOf(to) - dayNumberOf(from);

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = remembered((date: LocalDate): number => dayjs.utc(date).day() || 7);

export const mondayOf = (date: LocalDate): LocalDate => addDays(date, 1 - weekdayOf(date));

export const monthOf = (date: LocalDate): Month => date.slice(0, 7);

export const yearOf = (date: LocalDate): number => Number(date.slice(0, 4));

export function monthRange(month: Month): DateRange {
  const from = `${month}-01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

export const datesIn = ({ from, to }: DateRange): LocalDate[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** Spells a date by a dayjs pattern, such as `ddd D MMM`. */
export const spellDate = (date: LocalDate, pattern: string): string => dayjs.utc(date).format(pattern);

/** Of two dates, or of two instants. */
export const earliest = (a: string, b: string): string => (a < b ? a : b);
export const latest = (a: string, b: string): string => (a > b ? a : b);
