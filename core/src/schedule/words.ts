import type { FieldWords } from '../company/audit';
import { yesOrNo } from '../company/words';
import type { LocalDate } from '../time/dates';
import { dateInWords, durationInWords, rangeInWords, WEEKDAY_NAMES } from '../time/words';
import type { Period } from './periods';
import type { ShiftTerms } from './schedule';
import type { Planned } from './shift-on';
import type { Hours } from './shift-rules';

export const hoursInWords = ({ start, end }: Hours): string => `${start}–${end}`;

/** "Every day", "Mon–Fri" or "Mon, Wed, Sat". */
export function weekdaysInWords(weekdays: number[]): string {
  const names = WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index + 1));
  if (names.length === WEEKDAY_NAMES.length) return 'Every day';
  const unbroken = Math.max(...weekdays) - Math.min(...weekdays) + 1 === names.length;
  return unbroken && names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

/** "Mon–Fri · 09:00–17:00". */
export const shiftInWords = (shift: Hours & Pick<ShiftTerms, 'weekdays'>): string =>
  `${weekdaysInWords(shift.weekdays)} · ${hoursInWords(shift)}`;

/** "Mon 8 Feb – Fri 12 Feb", or "Mon 8 Feb onwards". */
export const periodInWords = ({ from, to }: Period, today?: LocalDate): string =>
  to ? rangeInWords(from, to, today) : `${dateInWords(from, today)} onwards`;

/** "Early 06:00–14:00" or "Day off". */
export function plannedInWords(planned: Planned): string {
  if (planned === 'off') return 'Day off';
  return planned === 'no set hours' ? 'No set hours' : `${planned.name} ${hoursInWords(planned)}`;
}

const ownDeadline = (time: string | null): string => time ?? "The company's";

export const SHIFT_WORDS: FieldWords<ShiftTerms> = {
  name: ['Name', String],
  start: ['Start', String],
  end: ['End', String],
  weekdays: ['Days', weekdaysInWords],
  forEveryone: ['For everyone', yesOrNo],
  worksOnHolidays: ['Works on holidays', yesOrNo],
  breakMin: ['Unpaid break', durationInWords],
  planDeadline: ['Plan deadline', ownDeadline],
  reportDeadline: ['Report deadline', ownDeadline],
};
