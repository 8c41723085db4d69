import { expect, test } from 'vitest';
import { counted, dateInWords, durationInWords, momentInWords, rangeInWords } from './words';

const TODAY = '2027-02-08';

test.each([
  ['Yesterday', dateInWords('2027-02-07', TODAY)],
  ['Wed 10 Feb', dateInWords('2027-02-10', TODAY)],
  ['Tue 4 Jan 2028', dateInWords('2028-01-04', TODAY)],
  ['Mon 8 Feb', rangeInWords(TODAY, TODAY)],
  ['Today – Fri 12 Feb', rangeInWords(TODAY, '2027-02-12', TODAY)],
  ['Tomorrow, 01:30', momentInWords('2027-02-08T20:00:00.000Z', 'Asia/Kolkata', TODAY)],
  ['14 min', durationInWords(14)],
  ['8 h', durationInWords(480)],
  ['7 h 05', durationInWords(425)],
  ['-1 point', counted(-1, 'point')],
  ['0.5 days', counted(0.5, 'day')],
])('spells %s', (expected, spelled) => {
  expect(spelled).toBe(expected);
});
