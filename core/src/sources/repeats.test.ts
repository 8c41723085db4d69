import { expect, test } from 'vitest';
import { scheduleOf } from '../../../test/schedules';
import { firstRepeatDate, instanceDates, nextDateAfter, repeatRule } from './repeats';
import { rhythmInWords } from './words';

const rhythmOf = (rule: object, startDate = '2027-02-01') => ({ ...repeatRule.parse(rule), startDate });

test.each([
  [{ every: 'day' }, '2027-12-30', ['2027-12-31', '2028-01-01', '2028-01-02']],
  [{ every: 'week', weekdays: [1, 7] }, '2027-02-03', ['2027-02-07', '2027-02-08', '2027-02-14']],
  [{ every: 'month' }, '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
  [{ every: 'month' }, '2027-12-30', ['2028-01-30', '2028-02-29', '2028-03-30']],
  [{ every: 'month' }, '2027-02-28', ['2027-03-28', '2027-04-28', '2027-05-28']],
])('%j from %s goes on with %j', (rule, startDate, dates) => {
  const rhythm = rhythmOf(rule, startDate);
  expect([startDate, ...dates.slice(0, -1)].map((date) => nextDateAfter(rhythm, date))).toEqual(dates);
});

test.each([
  ['2027-01-04', '2027-02-01'],
  ['2027-02-01', '2027-02-02'],
  ['2027-03-01', '2027-03-02'],
])('a task due on %s that is made daily on 1 February comes again on %s', (dueDate, next) => {
  expect(firstRepeatDate(rhythmOf({ every: 'day' }, dueDate), dueDate, '2027-02-01')).toBe(next);
});

test('days off, holidays and whole days of leave can be skipped, and half days are not', () => {
  const schedule = scheduleOf({
    holidays: [{ date: '2027-02-09', name: 'Carnival' }],
    leave: [{ type: 'annual', start: '2027-02-10', end: '2027-02-11', halfStart: false, halfEnd: true }],
  });
  const week = { from: '2027-02-08', to: '2027-02-14' };
  expect(instanceDates(rhythmOf({ every: 'day' }), week, schedule)).toHaveLength(7);
  expect(instanceDates(rhythmOf({ every: 'day', skipDaysOff: true }), week, schedule)).toEqual([
    '2027-02-08',
    '2027-02-11',
    '2027-02-12',
  ]);
});

test.each([
  [{ every: 'day', skipDaysOff: true }, '2027-02-01', 'Every day, except days off'],
  [{ every: 'week', weekdays: [4, 1] }, '2027-02-01', 'Every Mon, Thu'],
  [{ every: 'week', weekdays: [1, 2, 3, 4, 5, 6, 7] }, '2027-02-01', 'Every day'],
  [{ every: 'month' }, '2027-02-12', 'Monthly on the 12th'],
  [{ every: 'month' }, '2027-02-22', 'Monthly on the 22nd'],
  [{ every: 'month' }, '2027-01-31', 'Monthly on the last day'],
])('%j from %s reads "%s"', (rule, startDate, words) => {
  expect(rhythmInWords(rhythmOf(rule, startDate))).toBe(words);
});
