import { expect, test } from 'vitest';
import { weekdaysInWords } from './words';

test.each([
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[1, 2, 3, 4, 7], 'Sun–Thu'],
  [[6, 7], 'Sat, Sun'],
  [[1, 2, 3, 6], 'Mon, Tue, Wed, Sat'],
])('weekdaysInWords(%j) is "%s"', (weekdays, expected) => {
  expect(weekdaysInWords(weekdays)).toBe(expected);
});
