import { describe, expect, test } from 'vitest';
import { scheduleOf } from '../../../test/schedules';
import { overlapProblem, requestProblem } from './checks';
import { countLeave } from './count';
import { countInWords, spanInWords } from './words';

/** Monday to Friday, with a holiday on Wednesday 2027-03-10 and an extra day off on Tuesday 2027-03-16. */
const schedule = scheduleOf({
  overrides: [{ date: '2027-03-16', shiftId: null }],
  holidays: [{ date: '2027-03-10', name: 'Founders Day' }],
});

const march = (first: number, last: number, halves = '') => ({
  start: `2027-03-${String(first).padStart(2, '0')}`,
  end: `2027-03-${String(last).padStart(2, '0')}`,
  halfStart: halves.includes('start'),
  halfEnd: halves.includes('end'),
});

describe('counting', () => {
  test.each([
    [march(1, 5), 5, '5 days'],
    [march(1, 1), 1, '1 day'],
    [march(8, 12, 'end'), 3.5, 'Wed is a holiday, Fri half: 3.5 days'],
    [march(1, 2, 'start end'), 1, 'Mon half, Tue half: 1 day'],
    [march(1, 1, 'start'), 0.5, '0.5 days'],
    [march(1, 1, 'start end'), 0.5, '0.5 days'],
    [march(5, 8), 2, '2 days off not counted: 2 days'],
    [march(8, 19), 8, '10 Mar is a holiday, 3 days off not counted: 8 days'],
  ])('%o is %d days', (span, days, words) => {
    const count = countLeave(schedule, span);
    expect([count.days, countInWords(count)]).toEqual([days, words]);
  });

  test('nothing is charged after the last day, or for time away', () => {
    const away = [{ leftAt: '2027-03-01T12:00:00.000Z', backAt: '2027-03-05T06:00:00.000Z' }];
    expect(countLeave({ ...schedule, endDate: '2027-03-03' }, march(1, 5)).days).toBe(3);
    expect(countLeave({ ...schedule, away }, march(1, 5)).days).toBe(2);
  });

  test('each day is charged to the year that it falls in', () => {
    const span = { start: '2027-12-29', end: '2028-01-04', halfStart: true, halfEnd: true };
    expect(countLeave(schedule, span).charges).toEqual([
      { year: 2027, days: 2.5 },
      { year: 2028, days: 1.5 },
    ]);
  });
});

test.each([
  ['a weekend', march(6, 7), 'no_working_day'],
  ['half of a holiday', march(10, 10, 'end'), 'no_working_day'],
  ['a half first day on a Sunday', march(7, 9, 'start'), 'half_on_day_off'],
  ['a half last day on a holiday', march(8, 10, 'end'), 'half_on_day_off'],
  ['whole days that start on a Sunday', march(7, 9), undefined],
])('asking for %s', (_, span, code) => {
  expect(requestProblem(span, countLeave(schedule, span), [], null)?.code).toBe(code);
});

test.each([
  [march(1, 1, 'end'), march(1, 1, 'start'), false],
  [march(1, 1, 'start end'), march(1, 1, 'start'), false],
  [march(1, 1, 'start end'), march(1, 1, 'end'), true],
  [march(1, 3, 'end'), march(3, 5, 'start'), false],
  [march(1, 3, 'end'), march(3, 5), true],
  [march(1, 5), march(3, 3, 'start'), true],
  [march(1, 2), march(3, 4), false],
])('%o and %o overlap: %s', (one, other, overlap) => {
  expect(overlapProblem(one, [other]) !== null).toBe(overlap);
  expect(overlapProblem(other, [one]) !== null).toBe(overlap);
});

test.each([
  [march(1, 1, 'start end'), 'Mon 1 Mar (morning)'],
  [march(1, 1, 'start'), 'Mon 1 Mar (afternoon)'],
  [march(1, 5, 'start end'), 'Mon 1 Mar (afternoon) – Fri 5 Mar (morning)'],
])('%o reads "%s"', (span, words) => {
  expect(spanInWords(span)).toBe(words);
});
