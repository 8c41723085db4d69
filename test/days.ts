import { dateCheckIns, type Clocking } from '@tam/core/attendance/check-in-dates';
import type { Rules } from '@tam/core/company/rules';
import type { Schedule, ShiftTerms } from '@tam/core/schedule/schedule';
import { scheduledDay } from '@tam/core/schedule/scheduled-day';
import type { DayFacts } from '@tam/core/settlement/facts';
import { instantAt } from '@tam/core/time/zones';
import { rulesOf, scheduleOf, shiftOf } from './schedules';

const ZONE = 'Europe/Berlin';
export const MONDAY = '2027-02-08';

/** `09:00` or `09:00:59` on that Monday in Berlin, or `02-09 09:00` on another day of 2027. */
export function moment(text: string) {
  const [time, monthAndDay = MONDAY.slice(5)] = text.split(' ').reverse();
  const minute = instantAt(`2027-${monthAndDay}`, time.slice(0, 5), ZONE);
  return new Date(Date.parse(minute) + Number(time.slice(6)) * 1000).toISOString();
}

/** `in 09:00, flagged out 02-09 06:00`. */
export const clockings = (text: string) =>
  [...text.matchAll(/(?:(\w+) )?\b(in|out) ([\d :-]+)/g)].map(
    ([, status = 'accepted', type, at]) => ({ status, type, at: moment(at) }) as Clocking,
  );

export const NIGHT = { start: '22:00', end: '06:00', planDeadline: '22:30', reportDeadline: '07:00' };
export const HOLIDAY = { holidays: [{ date: MONDAY, name: 'Carnival' }] };
export const DAY_OFF = { overrides: [{ date: MONDAY, shiftId: null }] };

export const onLeave = (part: 'day' | 'morning' | 'afternoon') => ({
  leave: [
    {
      type: 'annual' as const,
      start: MONDAY,
      end: MONDAY,
      halfStart: part === 'afternoon',
      halfEnd: part === 'morning',
    },
  ],
});

export type Setting = Partial<Omit<Schedule, 'rules'>> & {
  /** Changes to a shift from Monday to Friday, 09:00 to 17:00. Null is no shift at all. */
  shift?: Partial<ShiftTerms> | null;
  /** Another shift, for Tuesdays. */
  tuesday?: Partial<ShiftTerms>;
  rules?: Partial<Rules>;
};

export const scheduleWith = ({ shift, tuesday, rules, ...rest }: Setting = {}) =>
  scheduleOf({
    rules: [{ validFrom: '2026-01-05', rules: rulesOf(rules) }],
    shifts: [
      ...(tuesday ? [shiftOf('Tuesday', { ...tuesday, weekdays: [2] })] : []),
      ...(shift === null ? [] : [shiftOf('Day', shift)]),
    ],
    ...rest,
  });

/** The facts of that Monday, seen from the Wednesday after it unless `now` says otherwise. */
export function mondayWith(setting: Setting, checkIns = '', facts?: Partial<DayFacts>): DayFacts {
  const schedule = scheduleWith(setting);
  return {
    schedule,
    day: scheduledDay(schedule, MONDAY),
    now: moment('02-10 12:00'),
    checkIns: dateCheckIns(schedule, clockings(checkIns)).filter(({ date }) => date === MONDAY),
    confirmed: [],
    ...facts,
  };
}
