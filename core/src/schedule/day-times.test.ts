import { expect, test } from 'vitest';
import { rulesOf, termsOf } from '../../../test/schedules';
import { minutesBetween } from '../time/instants';
import { localDate, localTime } from '../time/zones';
import { dayTimes } from './day-times';

const DATE = '2027-02-08';
const rules = rulesOf();
const night = termsOf({ start: '22:00', end: '06:00', planDeadline: '22:30', reportDeadline: '07:00' });

const clock = (at) =>
  at ? localTime(at, rules.timezone) + (localDate(at, rules.timezone) > DATE ? '+1' : '') : 'none';

test.each([
  ['a day shift', termsOf(), null, '09:00 17:00 09:30 18:00 19:00'],
  ['no set hours', null, null, 'none none 09:30 18:00 19:00'],
  ['a night', night, null, '22:00 06:00+1 22:30 07:00+1 08:00+1'],
  [
    'a plan due after midnight',
    { ...night, start: '23:45', planDeadline: '00:15' },
    null,
    '23:45 06:00+1 00:15+1 07:00+1 08:00+1',
  ],
  [
    'a plan due before the night',
    { ...night, planDeadline: '21:00' },
    null,
    '22:00 06:00+1 21:00 07:00+1 08:00+1',
  ],
  ['a close past midnight', termsOf({ reportDeadline: '23:30' }), null, '09:00 17:00 09:30 23:30 00:30+1'],
  ['the morning off', termsOf(), 'morning', '13:00 17:00 13:30 18:00 19:00'],
  [
    'the morning off and a late plan deadline',
    termsOf({ planDeadline: '15:00' }),
    'morning',
    '13:00 17:00 15:00 18:00 19:00',
  ],
  ['the afternoon off', termsOf(), 'afternoon', '09:00 13:00 09:30 18:00 19:00'],
  ['the first half of a night off', night, 'morning', '02:00+1 06:00+1 02:30+1 07:00+1 08:00+1'],
  ['the morning off with no set hours', null, 'morning', 'none none 14:15 18:00 19:00'],
])('start, end, plan, report and close of %s', (_name, shift, halfOff, expected) => {
  const { startsAt, endsAt, planDueAt, reportDueAt, closesAt } = dayTimes(DATE, shift, rules, halfOff);
  expect([startsAt, endsAt, planDueAt, reportDueAt, closesAt].map(clock).join(' ')).toBe(expected);
});

test.each([
  ['2027-03-27', 420],
  ['2027-10-30', 540],
])('the night from %s lasts %i minutes, since the clocks change', (date, minutes) => {
  const { startsAt, endsAt } = dayTimes(date, night, rules, null);
  expect(minutesBetween(startsAt, endsAt)).toBe(minutes);
});
