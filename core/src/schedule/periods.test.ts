import { expect, test } from 'vitest';
import { datesChanged } from './periods';

const march = (day?: number) => day && `2027-03-${day}`;
const period = (from: number, to?: number) => ({ from: march(from), to: march(to) ?? null });
const span = (from: number, to?: number) => ({ from: march(from), to: march(to) });

test.each([
  ['made', null, period(10), span(10)],
  ['removed', period(10, 20), null, span(10, 20)],
  ['ended', period(10), period(10, 20), span(21)],
  ['extended', period(10, 20), period(10, 25), span(21, 25)],
  ['started later', period(10), period(15), span(10, 14)],
  ['moved', period(15, 25), period(10, 20), span(10, 25)],
  ['moved and left open', period(10, 20), period(15), span(10)],
  ['unchanged', period(10, 20), period(10, 20), null],
  ['unchanged and open', period(10), period(10), null],
])('the dates that change when an assignment is %s', (_name, before, after, expected) => {
  expect(datesChanged(before, after)).toEqual(expected);
});
