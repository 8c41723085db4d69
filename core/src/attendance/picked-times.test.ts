import { expect, test } from 'vitest';
import { moment, MONDAY } from '../../../test/days';
import { periodsAt, suggestTimes } from './picked-times';

const dayWith = (start: string, end: string) => ({
  date: MONDAY,
  terms: { timezone: 'Europe/Berlin', startsAt: moment(start), endsAt: moment(end) },
  periods: [],
  firstIn: null,
});
const night = dayWith('22:00', '02-09 06:00');

test.each([
  ['a day', dayWith('09:00', '17:00'), ['18:00', '20:00'], ['18:00', '20:00']],
  ['a night', night, ['21:50', '06:10'], ['21:50', '02-09 06:10']],
  ['a night joined after midnight', night, ['00:30', '06:00'], ['02-09 00:30', '02-09 06:00']],
  ['a shift just after midnight', dayWith('00:30', '08:00'), ['23:50', '08:00'], ['02-07 23:50', '08:00']],
])('picked times find their dates on %s', (_, day, picked, [from, to]) => {
  expect(periodsAt(day, [{ in: picked[0], out: picked[1] }])).toEqual([
    { in: moment(from), out: moment(to) },
  ]);
});

test('a period follows the one before it across midnight', () => {
  const periods = periodsAt(night, [
    { in: '22:00', out: '23:45' },
    { in: '00:15', out: '06:00' },
  ]);
  expect(periods[1]).toEqual({ in: moment('02-09 00:15'), out: moment('02-09 06:00') });
});

test('a day with no check-in suggests its shift, as far as it has gone', () => {
  expect(suggestTimes(night, moment('02-09 01:00'))).toEqual([{ in: '22:00', out: '01:00' }]);
});
