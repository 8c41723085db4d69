import { describe, expect, it } from 'vitest';
import { scheduleOf, shiftOf } from '../../../test/schedules';
import type { Clocking } from '../attendance/check-in-dates';
import { instantAt } from '../time/zones';
import { getClockState } from './clock';

const at = (moment: string) => instantAt(`2027-${moment.slice(0, 5)}`, moment.slice(6), 'Europe/Berlin');
const made = (type: Clocking['type'], moment: string, status: Clocking['status'] = 'accepted') => ({
  type,
  at: at(moment),
  status,
});

describe('the clock button', () => {
  it.each<[string, Clocking[], string, string, number | null]>([
    ['on the last minute of the grace', [], '02-08 09:10', 'in', null],
    ['past the grace', [], '02-08 09:14', 'in', 14],
    ['while a clock-in waits for review', [made('in', '02-08 09:00', 'flagged')], '02-08 12:00', 'out', null],
    ['after a rejected clock-in', [made('in', '02-08 09:00', 'rejected')], '02-08 09:30', 'in', 30],
    ['back from lunch', [made('in', '02-08 09:00'), made('out', '02-08 12:00')], '02-08 12:30', 'in', null],
    ['the morning after a forgotten clock-out', [made('in', '02-08 09:00')], '02-09 08:55', 'in', null],
    ['on a day off', [], '02-06 11:00', 'in', null],
  ])('%s', (_, checkIns, now, next, lateMin) => {
    expect(getClockState(scheduleOf(), { checkIns, corrections: [] }, at(now))).toMatchObject({
      next,
      lateMin,
    });
  });

  it.each<[string, Clocking[], string, boolean]>([
    ['long before the shift', [], '02-08 04:00', false],
    ['as the shift nears', [], '02-08 08:30', true],
    ['at work', [made('in', '02-08 09:00')], '02-08 12:00', false],
    ['at the end of the shift', [made('in', '02-08 09:00')], '02-08 17:00', true],
    ['after a missed shift', [], '02-08 18:00', false],
    ['on a day off', [], '02-06 09:00', false],
  ])('asks for a tap only when one is due: %s', (_, checkIns, now, isDue) => {
    expect(getClockState(scheduleOf(), { checkIns, corrections: [] }, at(now))).toMatchObject({ isDue });
  });

  it("stays on a night's shift past midnight, and lists it until it closes", () => {
    const schedule = scheduleOf({
      shifts: [
        shiftOf('Night', { start: '22:00', end: '06:00', reportDeadline: '07:00', forEveryone: true }),
      ],
    });
    const night = [made('in', '02-08 22:00'), made('out', '02-09 06:05')];
    expect(
      getClockState(schedule, { checkIns: night.slice(0, 1), corrections: [] }, at('02-09 06:00')),
    ).toMatchObject({
      next: 'out',
      day: { date: '2027-02-08' },
    });
    expect(getClockState(schedule, { checkIns: night, corrections: [] }, at('02-09 06:30'))).toMatchObject({
      checkIns: night,
      last: night[1],
      isDue: false,
    });
    expect(getClockState(schedule, { checkIns: night, corrections: [] }, at('02-09 12:00')).checkIns).toEqual(
      [],
    );
  });
});

describe('the clock button after a correction of 09:00 to 12:00', () => {
  const periods = [{ in: at('02-08 09:00'), out: at('02-08 12:00') }];
  const corrections = [{ date: '2027-02-08', periods, createdAt: at('02-08 12:30') }];
  const getStateWith = (checkIns: Clocking[]) =>
    getClockState(scheduleOf(), { checkIns, corrections }, at('02-08 14:00'));

  it('treats the corrected clock-in as closed', () => {
    expect(getStateWith([made('in', '02-08 09:00')]).next).toBe('in');
  });

  it('does not warn that the next clock-in is late', () => {
    expect(getStateWith([]).lateMin).toBeNull();
  });

  it('keeps a later clock-in open', () => {
    expect(getStateWith([made('in', '02-08 13:00')]).next).toBe('out');
  });
});
