import { daysBetween, spellDate, yearOf, type LocalDate, type Month } from './dates';
import type { Instant } from './instants';
import { localDate, localTime } from './zones';

// Dates and amounts as people read them, on screens and in notifications alike.

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** "Mon 8 Feb". Given today's date, also "Tomorrow", and the year where it is another. */
export function dateInWords(date: LocalDate, today?: LocalDate): string {
  if (!today) return spellDate(date, 'ddd D MMM');
  return (
    NEAR_DAYS[daysBetween(today, date)] ??
    spellDate(date, yearOf(date) === yearOf(today) ? 'ddd D MMM' : 'ddd D MMM YYYY')
  );
}

export const rangeInWords = (from: LocalDate, to: LocalDate, today?: LocalDate): string =>
  from === to ? dateInWords(from, today) : `${dateInWords(from, today)} – ${dateInWords(to, today)}`;

export const monthInWords = (month: Month): string => spellDate(`${month}-01`, 'MMMM YYYY');

/** "Today, 09:14", in the company's zone. */
export const momentInWords = (instant: Instant, zone: string, today?: LocalDate): string =>
  `${dateInWords(localDate(instant, zone), today)}, ${localTime(instant, zone)}`;

/** "7 h 55", "8 h" or "14 min". */
export function durationInWords(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  const rest = minutes % 60;
  return `${Math.floor(minutes / 60)} h${rest === 0 ? '' : ` ${String(rest).padStart(2, '0')}`}`;
}

/** "1 day", "3.5 days" or "-1 point". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${Math.abs(count) === 1 ? one : many}`;
