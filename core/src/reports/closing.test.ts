import { expect, test } from 'vitest';
import { moment, NIGHT, scheduleWith, type Setting } from '../../../test/days';
import { monthClosesAt } from './closing';

test.each<[string, Setting, string]>([
  ['an hour after the report deadline', {}, '03-31 19:00'],
  ['the morning after a night', { shift: NIGHT }, '04-01 08:00'],
  ['no sooner than a shift that outlasts its report ends', { shift: { end: '21:00' } }, '03-31 21:00'],
])('a month closes %s', (_, setting, closesAt) => {
  expect(monthClosesAt([scheduleWith(), scheduleWith(setting)], '2027-03')).toBe(moment(closesAt));
});
