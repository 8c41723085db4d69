import { expect, test } from 'vitest';
import { addMonths, datesIn, mondayOf, monthRange } from './dates';
import { minutesBetween } from './instants';

test('the 31st becomes the last day of a shorter month', () => {
  expect([1, 2, 13].map((months) => addMonths('2027-01-31', months))).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2028-02-29',
  ]);
});

test('a range holds both its ends, and nothing when it runs backwards', () => {
  expect(datesIn({ from: '2027-12-31', to: '2028-01-01' })).toEqual(['2027-12-31', '2028-01-01']);
  expect(datesIn(monthRange('2028-02'))).toHaveLength(29);
  expect(datesIn({ from: '2027-02-08', to: '2027-02-01' })).toEqual([]);
});

test('a week runs from Monday to Sunday', () => {
  expect(['2027-01-03', '2027-01-04'].map(mondayOf)).toEqual(['2026-12-28', '2027-01-04']);
});

test.each([
  ['09:00:00', '09:00:59', 0],
  ['09:00:59', '09:01:00', 1],
  ['09:00:00', '08:59:59', -1],
])('from %s to %s is %i minutes, since seconds are dropped', (from, to, minutes) => {
  expect(minutesBetween(`2027-02-08T${from}.000Z`, `2027-02-08T${to}.000Z`)).toBe(minutes);
});
