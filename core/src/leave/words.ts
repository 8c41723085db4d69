import { spellDate, type LocalDate } from '../time/dates';
import { counted, dateInWords } from '../time/words';
import type { LeaveCount, YearDays } from './count';
import type { LeaveBalance } from './entities';
import { halvesOn, type LeaveSpan, type LeaveType } from './halves';

const WEEK_DAYS = 7;

export const LEAVE_TYPE_NAMES: Record<LeaveType, string> = {
  annual: 'Annual leave',
  sick: 'Sick leave',
  unpaid: 'Unpaid leave',
};

/** "Mon 8 Feb – Fri 12 Feb (morning)". */
export function spanInWords(span: LeaveSpan, today?: LocalDate): string {
  const ends = [...new Set([span.start, span.end])].map((date) => {
    const { morning, afternoon } = halvesOn(span, date);
    return dateInWords(date, today) + (morning && afternoon ? '' : morning ? ' (morning)' : ' (afternoon)');
  });
  return ends.join(' – ');
}

/** "6.5", or "0 in 2027 and 10 in 2028" where a year other than this one is touched. */
export const remainingInWords = (remaining: YearDays[], thisYear: number): string =>
  remaining
    .map(({ year, days }) => (remaining.length === 1 && year === thisYear ? days : `${days} in ${year}`))
    .join(' and ');

/** "Wed is a holiday, Fri half: 3.5 days". */
export function countInWords({ days, dates }: LeaveCount): string {
  const name = (date: LocalDate): string => spellDate(date, dates.length > WEEK_DAYS ? 'D MMM' : 'ddd');
  const holidays = dates.filter(({ kind }) => kind === 'holiday');
  const daysOff = dates.filter(({ kind }) => kind === 'weekend');
  const halves = dates.length > 1 ? dates.filter((each) => each.days === 0.5) : [];
  const notes = [
    ...(holidays.length > 1
      ? [`${holidays.length} holidays`]
      : holidays.map(({ date }) => `${name(date)} is a holiday`)),
    ...(daysOff.length > 0 ? [`${counted(daysOff.length, 'day off', 'days off')} not counted`] : []),
    ...halves.map(({ date }) => `${name(date)} half`),
  ];
  return (notes.length > 0 ? `${notes.join(', ')}: ` : '') + counted(days, 'day');
}

/** "+1.5 days" or "-1 day". */
export const signedDays = (days: number): string => `${days > 0 ? '+' : ''}${counted(days, 'day')}`;

/** "Allowance 12 days · carried over +3 days". */
export const balanceInWords = ({ allowance, carriedOver, adjustments }: LeaveBalance): string =>
  [
    `Allowance ${counted(allowance, 'day')}`,
    ...(carriedOver === 0 ? [] : [`carried over ${signedDays(carriedOver)}`]),
    ...(adjustments === 0 ? [] : [`adjusted ${signedDays(adjustments)}`]),
  ].join(' · ');

/** "Annual leave · 3.5 days". */
export const costInWords = ({ type, days }: { type: LeaveType; days: number }): string =>
  `${LEAVE_TYPE_NAMES[type]} · ${counted(days, 'day')}`;
