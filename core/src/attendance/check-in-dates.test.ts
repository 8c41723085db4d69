import { describe, expect, test } from 'vitest';
import { clockings, moment, NIGHT, scheduleWith, type Setting } from '../../../test/days';
import { dateCheckIns, openClockIn } from './check-in-dates';

const night = { shift: NIGHT };
const bakers = { shift: { start: '02:00', end: '10:00' } };
const quickReturn = { shift: NIGHT, tuesday: { start: '10:00', end: '16:00' } };

describe('the date of a check-in', () => {
  test.each<[string, Setting, string, string]>([
    ['a night belongs to the date it starts on', night, 'in 22:00, out 02-09 06:10', '08 08'],
    ['a clock-in after midnight joins the night', night, 'in 02-09 06:00:59', '08'],
    ['after the night has ended it has its calendar date', night, 'in 02-09 06:01', '09'],
    ['a window opens 4 hours before the start', bakers, 'in 21:59, in 22:00', '08 09'],
    ['no window opens for 2 hours after a shift', quickReturn, 'in 22:00, out 02-09 07:59', '08 08'],
    ['a clock-out in the next window is stray', quickReturn, 'in 22:00, out 02-09 08:00', '08 09?'],
    [
      'the handover minute goes to the shift that starts',
      { shift: NIGHT, tuesday: { start: '06:00' } },
      'in 02-09 06:00',
      '09',
    ],
    [
      'a clock-out may come 18 hours later, and no more',
      {},
      'in 09:00, out 02-09 03:00:59, out 02-09 03:01',
      '08 08 09?',
    ],
    ["a day's own window does not end an early clock-in", {}, 'in 04:00, out 17:00', '08 08'],
    ['a clock-out needs a clock-in before it', {}, 'out 08:00, in 09:00', '08? 08'],
    ['a rejected clock-in is none', {}, 'rejected in 09:00, out 17:00', '08 08?'],
    ['one that awaits review is', night, 'flagged in 22:00, out 02-09 06:00', '08 08'],
    ['a lone clock-out after a night marks that night', night, 'out 02-09 06:05', '08?'],
  ])('%s', (_, setting, checkIns, dates) => {
    const dated = dateCheckIns(scheduleWith(setting), clockings(checkIns));
    expect(dated.map(({ date, stray }) => date.slice(8) + (stray ? '?' : '')).join(' ')).toBe(dates);
  });
});

describe('the clock button', () => {
  test.each([
    ['', '09:00', 'in'],
    ['in 09:00', '19:30', 'out'],
    ['in 09:00, in 09:00, out 17:00', '17:01', 'in'],
    ['in 09:00', '02-09 08:55', 'in'],
    ['in 16:00', '02-09 04:59', 'out'],
    ['in 16:00', '02-09 05:00', 'in'],
    ['out_of_range in 09:00', '12:00', 'out'],
    ['rejected in 09:00', '12:00', 'in'],
    ['in 09:00, flagged out 12:00', '12:01', 'in'],
    ['in 09:00, rejected out 12:00', '12:01', 'out'],
  ])('after "%s", at %s, offers Clock %s', (checkIns, now, offer) => {
    expect(openClockIn(scheduleWith(), clockings(checkIns), moment(now)) ? 'out' : 'in').toBe(offer);
  });
});
