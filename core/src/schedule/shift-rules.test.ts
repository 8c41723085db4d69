import { expect, test } from 'vitest';
import { DEFAULT_RULES } from '../company/rules';
import { defaultDeadlines } from './shift-rules';

test.each([
  ['09:00', '17:00', null, null],
  ['09:30', '18:30', null, null],
  ['09:31', '18:31', '10:01', '19:31'],
  ['04:00', '12:00', null, null],
  ['08:00', '20:00', null, '21:00'],
  ['15:00', '23:30', '15:30', '00:30'],
  ['16:00', '00:00', '16:30', '01:00'],
  ['22:00', '06:00', '22:30', '07:00'],
  ['23:45', '07:45', '00:15', '08:45'],
  ['08:00', '07:30', null, '07:59'],
])('a shift from %s to %s plans by %s and reports by %s', (start, end, planDeadline, reportDeadline) => {
  expect(defaultDeadlines({ start, end }, DEFAULT_RULES)).toEqual({ planDeadline, reportDeadline });
});
