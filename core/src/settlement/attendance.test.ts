import { describe, expect, test } from 'vitest';
import { DAY_OFF, HOLIDAY, moment, mondayWith, NIGHT, onLeave, type Setting } from '../../../test/days';
import { attendanceOf, type Attendance } from './attendance';

type Case = [name: string, setting: Setting, checkIns: string, expected: Partial<Attendance>, now?: string];

function cases(table: Case[]) {
  for (const [name, setting, checkIns, expected, now = '02-10 12:00'] of table) {
    test(name, () => {
      expect(attendanceOf(mondayWith(setting, checkIns, { now: moment(now) }))).toMatchObject(expected);
    });
  }
}

const untracked = { duties: [{ validFrom: '2027-01-01', clocksIn: false, plansDaily: true }] };
const joinedAtTen = { joinedAt: moment('10:00') };

describe('status', () =>
  cases([
    ['seconds are dropped', {}, 'in 09:00:59', { status: 'present', lateMin: 0 }],
    ['exactly the grace is present', {}, 'in 09:10:59', { status: 'present', lateMin: 10 }],
    ['past the grace is late', {}, 'in 09:11', { status: 'late', lateMin: 11 }],
    ['undecided until the shift ends', {}, '', { status: null }, '16:59:59'],
    ['absent once it has', {}, '', { status: 'absent', needsReview: false }, '17:00'],
    [
      'with no set hours, undecided until the report deadline',
      { shift: null },
      '',
      { status: null },
      '17:59',
    ],
    ['with no set hours, absent from then', { shift: null }, '', { status: 'absent' }, '18:00'],
    ['with no set hours, never late', { shift: null }, 'in 14:00', { status: 'present', lateMin: 0 }],
    ['a holiday outranks a day off', { ...HOLIDAY, ...DAY_OFF }, '', { status: 'holiday' }],
    ['a day off outranks leave', { ...DAY_OFF, ...onLeave('day') }, '', { status: 'weekend', leaveDays: 0 }],
    ['work on a day off is never late', DAY_OFF, 'in 11:00', { status: 'present', lateMin: 0 }],
    [
      'a waiting clock-in is not absence',
      {},
      'flagged in 09:30, out 17:00',
      { status: null, needsReview: true, workedMin: 0 },
    ],
    ['an approved one counts at its own time', {}, 'approved in 09:30', { status: 'late', lateMin: 30 }],
    ['a rejected one does not count', {}, 'rejected in 09:00', { status: 'absent', needsReview: false }],
    ['someone who does not clock in is never absent', untracked, '', { status: null }],
    ['nor late', untracked, 'in 11:00', { status: 'present' }],
    ['a start before joining brings no absence', joinedAtTen, '', { status: null }],
    ['nor lateness', joinedAtTen, 'in 10:05', { status: 'present', lateMin: 0 }],
    ['a start after joining does', { joinedAt: moment('08:00') }, '', { status: 'absent' }],
    ['nobody is absent without a workplace', { firstWorkplaceAt: null }, '', { status: null }],
    ['nor on the day of the first one', { firstWorkplaceAt: moment('00:10') }, '', { status: null }],
    ['but on the day after', { firstWorkplaceAt: moment('02-07 23:50') }, '', { status: 'absent' }],
  ]));

describe('leave', () =>
  cases([
    [
      'a full day is leave from its start',
      onLeave('day'),
      '',
      { status: 'leave', annualLeaveDays: 1 },
      '00:00',
    ],
    ['work on it is never late', onLeave('day'), 'in 11:00', { status: 'present', leaveDays: 1 }],
    ['a morning off starts the shift at its midpoint', onLeave('morning'), 'in 13:20', { lateMin: 20 }],
    [
      'an afternoon off ends it there',
      onLeave('afternoon'),
      'in 09:00',
      { workedMin: 240, needsReview: true },
      '13:00',
    ],
    ['missing the other half is absence', onLeave('morning'), '', { status: 'absent', leaveDays: 0.5 }],
  ]));

describe('minutes', () => {
  const lunch = { shift: { breakMin: 30 } };
  cases([
    [
      'the earliest in and the last out count',
      {},
      'in 08:58:50, in 09:05, out 16:00, out 17:00:10',
      { workedMin: 482, paidMin: 482 },
    ],
    ['an open day needs no review yet', {}, 'in 09:00', { workedMin: 0, needsReview: false }, '16:59'],
    [
      'a missing clock-out runs to the end',
      {},
      'in 09:00, out 12:00, in 13:00',
      { lastOut: null, workedMin: 480, paidMin: 420, reviewCauses: ['missing_clock_out'] },
    ],
    ['never below 0', lunch, 'in 17:30', { workedMin: 0, paidMin: 0, needsReview: true }],
    ['nor below what was clocked', {}, 'in 09:00, out 17:30, in 18:00', { workedMin: 510, paidMin: 510 }],
    [
      'a stray clock-out counts for nothing',
      {},
      'out 17:00',
      { status: 'absent', lastOut: null, reviewCauses: ['stray_clock_out'] },
    ],
    [
      'a waiting clock-out does not count yet, and is not missing either',
      {},
      'in 09:00, flagged out 19:00',
      { workedMin: 480, reviewCauses: ['undecided_check_in'] },
    ],
    ['the break is unpaid', lunch, 'in 09:00, out 17:00', { workedMin: 480, paidMin: 450 }],
    [
      'time clocked out counts towards it',
      lunch,
      'in 09:00, out 12:00, in 12:20, out 17:00',
      { paidMin: 450 },
    ],
    ['a longer pause is not paid', lunch, 'in 09:00, out 12:00, in 13:00, out 17:00', { paidMin: 420 }],
    ['work on a holiday', HOLIDAY, 'in 10:00, out 12:00', { status: 'present', holidayMin: 120 }],
    [
      'a night worked on a holiday keeps its window, its end and its break',
      { ...HOLIDAY, shift: { ...NIGHT, breakMin: 45 } },
      'in 22:00, out 02-09 01:00, in 02-09 01:30',
      { status: 'present', workedMin: 480, holidayMin: 435, reviewCauses: ['missing_clock_out'] },
    ],
    [
      'a shift that works on holidays',
      { ...HOLIDAY, shift: { worksOnHolidays: true, breakMin: 30 } },
      'in 10:00, out 17:00',
      { status: 'late', holidayMin: 390 },
    ],
  ]);
});

describe('a rejected check-in at a break', () =>
  cases([
    [
      'a rejected clock-out makes the break paid, so the day needs review',
      {},
      'in 09:00, rejected out 11:00, in 15:00, out 17:00',
      { paidMin: 480, reviewCauses: ['rejected_break'] },
    ],
    [
      'a rejected clock-in makes the break paid, so the day needs review',
      {},
      'in 09:00, out 11:00, rejected in 15:00, out 17:00',
      { paidMin: 480, reviewCauses: ['rejected_break'] },
    ],
    [
      'an accepted retry keeps the break unpaid, with no review',
      {},
      'in 09:00, out 11:00, rejected in 14:58, in 15:00, out 17:00',
      { paidMin: 240, needsReview: false },
    ],
    [
      'a rejected clock-out with no later clock-in is not a break',
      {},
      'in 09:00, rejected out 16:00, out 17:00',
      { paidMin: 480, needsReview: false },
    ],
  ]));

describe('a review', () => {
  const correction = (from: string, to: string, madeAt: string) => ({
    correction: { periods: [{ in: moment(from), out: moment(to) }], createdAt: moment(madeAt) },
  });

  test('a correction replaces the check-ins under it, and their doubts', () => {
    const facts = mondayWith(
      {},
      'out 08:00, in 09:40, flagged out 12:00',
      correction('09:00', '16:00', '20:00'),
    );
    expect(attendanceOf(facts)).toMatchObject({ status: 'present', workedMin: 420, needsReview: false });
  });

  test('check-ins made after a correction still count', () => {
    const facts = mondayWith({}, 'in 13:00, out 17:00', correction('09:00', '12:00', '12:30'));
    expect(attendanceOf(facts)).toMatchObject({ status: 'present', workedMin: 480, paidMin: 420 });
  });

  test('so does a stay that was going on when the morning was corrected', () => {
    const dayWith = (checkIns: string) =>
      attendanceOf(mondayWith({}, checkIns, correction('09:00', '12:00', '14:00')));
    expect(dayWith('in 13:00, out 17:00')).toMatchObject({ paidMin: 420, needsReview: false });
    expect(dayWith('in 13:00')).toMatchObject({ paidMin: 420, reviewCauses: ['missing_clock_out'] });
  });

  test('a confirmation answers only what the reviewer saw', () => {
    const facts = mondayWith({}, 'out 08:00, in 09:00', { confirmed: ['stray_clock_out'] });
    expect(attendanceOf(facts).reviewCauses).toEqual(['missing_clock_out']);
  });
});
