import { describe, expect, test } from 'vitest';
import { EVERY_DAY, rulesOf, scheduleOf, shiftOf, termsOf } from '../../../test/schedules';
import { nextWorkingDay, scheduledDay, workDateAt } from './scheduled-day';

const [MON, TUE, WED, FRI, SAT] = ['2027-02-08', '2027-02-09', '2027-02-10', '2027-02-12', '2027-02-13'];

const shifts = [
  shiftOf('Day'),
  shiftOf('Early', { forEveryone: false, start: '06:00', end: '14:00', weekdays: [1, 2] }),
  shiftOf('Market', { forEveryone: false, weekdays: [6] }),
  shiftOf('Oven', { forEveryone: false, weekdays: EVERY_DAY, worksOnHolidays: true }),
];
const on = (shiftId, from = MON, to = null) => ({ shiftId, from, to });
const holidayOn = (date) => [{ date, name: 'Carnival' }];
const leave = (start, end, changes?) => ({
  type: 'annual',
  start,
  end,
  halfStart: false,
  halfEnd: false,
  ...changes,
});

test.each([
  ['with no shift, a weekday has no set hours', { shifts: [] }, FRI, 'working'],
  ['with no shift, Saturday is off', { shifts: [] }, SAT, 'weekend'],
  ['shifts that are not for everyone leave the others alone', { shifts: shifts.slice(1) }, MON, 'working'],
  ['the shift for everyone needs no assignment', {}, MON, 'Day'],
  [
    'the shift for everyone leaves its other weekdays off',
    { shifts: [shiftOf('Day', { weekdays: [1] })] },
    TUE,
    'weekend',
  ],
  ['shifts for everyone add up', { shifts: [shiftOf('Day'), shiftOf('Sat', { weekdays: [6] })] }, SAT, 'Sat'],
  ['of two shifts for everyone the first holds', { shifts: [shiftOf('Day'), shiftOf('Other')] }, MON, 'Day'],
  ['an assignment outranks the shift for everyone', { assignments: [on('Early')] }, MON, 'Early'],
  ['a part-timer is off on the other weekdays', { assignments: [on('Early')] }, WED, 'weekend'],
  ['an assignment does nothing before its first day', { assignments: [on('Early', TUE)] }, MON, 'Day'],
  ['an assignment includes its last day', { assignments: [on('Early', MON, TUE)] }, TUE, 'Early'],
  ['an assignment does nothing after it', { assignments: [on('Early', MON, TUE)] }, WED, 'Day'],
  ['assignments add up', { assignments: [on('Market'), on('Early')] }, SAT, 'Market'],
  ['of two assignments the newer holds', { assignments: [on('Oven'), on('Early')] }, MON, 'Early'],
  [
    'an override outranks an assignment',
    { assignments: [on('Early')], overrides: [{ date: MON, shiftId: 'Day' }] },
    MON,
    'Day',
  ],
  [
    "an override ignores the shift's weekdays",
    { overrides: [{ date: SAT, shiftId: 'Early' }] },
    SAT,
    'Early',
  ],
  ['an override can give the day off', { overrides: [{ date: MON, shiftId: null }] }, MON, 'weekend'],
  ['a holiday outranks a shift', { holidays: holidayOn(MON) }, MON, 'holiday'],
  [
    'a holiday outranks an override',
    { holidays: holidayOn(MON), overrides: [{ date: MON, shiftId: 'Early' }] },
    MON,
    'holiday',
  ],
  ['a holiday on a day off is a holiday', { holidays: holidayOn(SAT) }, SAT, 'holiday'],
  ['a shift may work on holidays', { holidays: holidayOn(MON), assignments: [on('Oven')] }, MON, 'Oven'],
])('%s', (_name, facts, date, expected) => {
  const day = scheduledDay(scheduleOf({ shifts, ...facts }), date);
  expect(day.shift?.name ?? day.kind).toBe(expected);
});

describe('edits made on Monday', () => {
  const edited = (terms) => ({
    shifts: [{ id: 'Day', versions: [...shiftOf('Day').versions, { validFrom: TUE, terms }] }],
    rules: [...scheduleOf().rules, { validFrom: TUE, rules: rulesOf({ lateGraceMin: 0 }) }],
    duties: [{ validFrom: TUE, clocksIn: false, plansDaily: true }],
  });
  const earlier = edited(termsOf({ start: '08:00' }));
  const [before, after] = [
    { shift: { start: '09:00' }, rules: { lateGraceMin: 10 }, clocksIn: true },
    { shift: { start: '08:00' }, rules: { lateGraceMin: 0 }, clocksIn: false },
  ];

  test('leave Monday as it began and apply from Tuesday', () => {
    expect([MON, TUE].map((date) => scheduledDay(scheduleOf(earlier), date))).toMatchObject([before, after]);
  });

  test('apply at once to someone who joined that day', () => {
    const joiner = scheduleOf({ ...earlier, joinedAt: `${MON}T06:00:00.000Z`, startDate: MON });
    expect(scheduledDay(joiner, MON)).toMatchObject(after);
  });

  test('keep a removed shift on its past days, and end its assignments', () => {
    const schedule = scheduleOf({ ...edited(null), assignments: [on('Day')] });
    expect(scheduledDay(schedule, MON).shift?.name).toBe('Day');
    expect(scheduledDay(schedule, TUE)).toMatchObject({ kind: 'working', shift: null });
  });
});

test.each([
  ['a whole day', [leave(MON, WED)], TUE, 1, false],
  ['the afternoon that starts it', [leave(MON, WED, { halfStart: true })], MON, 0.5, true],
  ['a day off inside it', [leave(FRI, '2027-02-15')], SAT, 0, false],
  [
    'two halves of different types',
    [leave(MON, MON, { halfEnd: true }), leave(MON, MON, { halfStart: true, type: 'sick' })],
    MON,
    1,
    false,
  ],
])('leave: %s', (_name, spans, date, leaveDays, expected) => {
  expect(scheduledDay(scheduleOf({ leave: spans }), date)).toMatchObject({ leaveDays, expected });
});

test.each([
  ['joined just after midnight on Tuesday', { joinedAt: `${MON}T23:30:00.000Z` }, [false, true, true]],
  ['starts on Wednesday', { startDate: WED }, [false, false, true]],
  ['ends on Tuesday', { endDate: TUE }, [true, true, false]],
  [
    'was deactivated on Monday',
    { away: [{ leftAt: `${MON}T10:00:00.000Z`, backAt: null }] },
    [true, false, false],
  ],
  [
    'came back on Wednesday',
    { away: [{ leftAt: `${MON}T10:00:00.000Z`, backAt: `${WED}T10:00:00.000Z` }] },
    [true, false, true],
  ],
])('which of Monday to Wednesday exist for someone who %s', (_name, facts, employed) => {
  expect([MON, TUE, WED].map((date) => scheduledDay(scheduleOf(facts), date).employed)).toEqual(employed);
});

test('a night stays the work date until it closes', () => {
  const baker = scheduleOf({
    shifts: [shiftOf('Night', { start: '22:00', end: '06:00', reportDeadline: '07:00' })],
  });
  expect(workDateAt(baker, `${TUE}T06:59:59.000Z`)).toBe(MON);
  expect(workDateAt(baker, `${TUE}T07:00:00.000Z`)).toBe(TUE);
  expect(workDateAt(baker, `${MON}T01:00:00.000Z`)).toBe(MON);
});

test('the next working day lies beyond days off, holidays and leave', () => {
  const schedule = scheduleOf({ holidays: holidayOn(MON), leave: [leave(TUE, WED, { halfEnd: true })] });
  expect(nextWorkingDay(schedule, '2027-02-05')).toBe(WED);
  expect(nextWorkingDay(scheduleOf({ endDate: MON }), MON)).toBeNull();
});
