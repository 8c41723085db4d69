import type { FieldWords } from '../company/audit';
import { yesOrNo } from '../company/words';
import { LEAVE_TYPE_NAMES } from '../leave/words';
import type { LocalDate } from '../time/dates';
import { dateInWords, durationInWords, rangeInWords, WEEKDAY_NAMES } from '../time/words';
import type { DayOutline } from './entities';
import { partOff } from './part-off';
import type { Period } from './periods';
import type { ShiftTerms } from './schedule';
import type { Planned } from './shift-on';
import type { Hours } from './shift-rules';

export const hoursInWords = ({ start, end }: Hours): string => `${start}–${end}`;

/** "Every day", "Mon–Fri", "Sun–Thu" or "Mon, Wed, Sat". */
export function weekdaysInWords(weekdays: number[]): string {
  const names = WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index + 1));
  if (names.length === WEEKDAY_NAMES.length) return 'Every day';

  // `index` wraps around, so that a range can cross from Sunday to Monday.
  const isSelected = (index: number): boolean => weekdays.includes(((index + 7) % 7) + 1);
  const rangeStarts = WEEKDAY_NAMES.filter((_, index) => isSelected(index) && !isSelected(index - 1));
  const rangeEnds = WEEKDAY_NAMES.filter((_, index) => isSelected(index) && !isSelected(index + 1));
  const isOneRange = rangeStarts.length === 1 && names.length > 2;
  return isOneRange ? `${rangeStarts[0]}–${rangeEnds[0]}` : names.join(', ');
}

/** "Mon–Fri · 09:00–17:00". */
export const shiftInWords = (shift: Hours & Pick<ShiftTerms, 'weekdays'>): string =>
  `${weekdaysInWords(shift.weekdays)} · ${hoursInWords(shift)}`;

/** "Mon 8 Feb – Fri 12 Feb", or "Mon 8 Feb onwards". */
export const periodInWords = ({ from, to }: Period, today?: LocalDate): string =>
  to ? rangeInWords(from, to, today) : `${dateInWords(from, today)} onwards`;

/** "Early 06:00–14:00" or "Day off". */
export function plannedInWords(planned: Planned | NonNullable<DayOutline['shift']>): string {
  if (planned === 'off') return 'Day off';
  return planned === 'no set hours' ? 'No set hours' : `${planned.name} ${hoursInWords(planned)}`;
}

/** "Day 09:00–17:00, morning off", "Sick leave" or "Holiday: Easter Monday". */
export function dayInWords(day: DayOutline): string {
  if (!day.employed) return 'Not with the company';
  if (day.kind === 'holiday') return `Holiday: ${day.holidayName}`;
  if (day.kind === 'weekend') return plannedInWords('off');
  const part = partOff(day);
  if (part === 'day' && day.leave.morning) return LEAVE_TYPE_NAMES[day.leave.morning];
  return plannedInWords(day.shift ?? 'no set hours') + (part ? `, ${part} off` : '');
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
