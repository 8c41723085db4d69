import { describe, expect, test } from 'vitest';
import {
  DAY_OFF,
  HOLIDAY,
  moment,
  mondayWith,
  NIGHT,
  onLeave,
  scheduleWith,
  type Setting,
} from '../../../test/days';
import { scheduledDay } from '../schedule/scheduled-day';
import { addDays } from '../time/dates';
import type { DayFacts } from './facts';
import { settleDay } from './settle-day';
import { NO_TALLY, tallyDays } from './tally';
import { voidReason } from './void-reason';

const plan = (at: string, excusedTaskIds: string[] = []) => ({
  plan: { submittedAt: moment(at), taskIds: ['a', 'b'], excusedTaskIds },
});
const report = (at: string, done = ['a', 'b']) => ({
  report: {
    submittedAt: moment(at),
    items: ['a', 'b'].map((taskId) => ({ taskId, done: done.includes(taskId), note: '' })),
  },
});
const seenAt = (at: string) => ({ now: moment(at) });

const joinedAtTen = { joinedAt: moment('10:00') };
const neither = 'missing_plan missing_report';

describe('the streak and the penalties of a day', () => {
  test.each<[string, Setting, Partial<DayFacts>, string, string]>([
    ['on time to the last second', {}, { ...plan('09:30:59'), ...report('18:00:59') }, 'completed', ''],
    [
      'lateness keeps the streak',
      {},
      { ...plan('09:31'), ...report('18:59:59') },
      'completed',
      'late_plan late_report',
    ],
    ['an unfinished task costs no points', {}, { ...plan('09:00'), ...report('17:00', ['a']) }, 'missed', ''],
    [
      'a report at close is missing, and not late too',
      {},
      { ...plan('09:00'), ...report('19:00') },
      'missed',
      'missing_report',
    ],
    ['neither plan nor report', {}, seenAt('19:00'), 'missed', neither],
    ['nothing is lost before close', {}, seenAt('18:59:59'), 'skipped', ''],
    [
      'the streak rises before close',
      {},
      { ...plan('10:00'), ...report('16:00'), ...seenAt('16:00') },
      'completed',
      '',
    ],
    ['a night is still open at midnight', { shift: NIGHT }, seenAt('02-09 07:59'), 'skipped', ''],
    ['and closes in the morning', { shift: NIGHT }, seenAt('02-09 08:00'), 'missed', neither],
    [
      'an excused task is not asked for',
      {},
      { ...plan('09:00', ['b']), ...report('17:00', ['a']) },
      'completed',
      '',
    ],
    ['with every task excused no report is due', {}, plan('09:00', ['a', 'b']), 'skipped', ''],
    ['an excused day', {}, { excused: { reason: 'Flood' } }, 'skipped', ''],
    ['a holiday', HOLIDAY, {}, 'skipped', ''],
    ['a day of leave', onLeave('day'), {}, 'skipped', ''],
    ['work on a day off adds nothing', DAY_OFF, { ...plan('11:00'), ...report('17:00') }, 'skipped', ''],
    [
      'a morning off moves the plan deadline',
      onLeave('morning'),
      { ...plan('13:30'), ...report('17:00') },
      'completed',
      '',
    ],
    [
      'someone who does not plan',
      { duties: [{ validFrom: '2027-01-01', clocksIn: true, plansDaily: false }] },
      {},
      'skipped',
      '',
    ],
    ['joining after the plan deadline', joinedAtTen, {}, 'skipped', ''],
    [
      'joining between the start and that deadline',
      { joinedAt: moment('09:15') },
      {},
      'skipped',
      'missing_plan',
    ],
    ['a joiner who plans owes a report', joinedAtTen, plan('11:00'), 'missed', 'missing_report'],
    [
      'a leaver owes nothing after leaving',
      { away: [{ leftAt: moment('12:00'), backAt: null }] },
      plan('09:00'),
      'skipped',
      '',
    ],
    ['0 points turn a penalty off', { rules: { missingPlanPoints: 0 } }, {}, 'missed', 'missing_report'],
  ])('%s', (_, setting, facts, outcome, kinds) => {
    const day = settleDay(mondayWith(setting, '', facts));
    expect([day.outcome, day.penalties.map(({ kind }) => kind).join(' ')]).toEqual([outcome, kinds]);
  });

  test('every penalty shows its evidence', () => {
    expect(settleDay(mondayWith({}, 'in 09:14', plan('10:45'))).penalties).toEqual([
      { kind: 'late_checkin', points: -1, evidence: 'Shift 09:00. In 09:14. 14 min late, grace 10.' },
      { kind: 'late_plan', points: -1, evidence: 'The plan was due by 09:30. Submitted 10:45, 1 h 15 late.' },
      {
        kind: 'missing_report',
        points: -2,
        evidence: 'The report was due by 18:00. None had arrived when the day closed at 19:00.',
      },
    ]);
  });

  test.each([
    [mondayWith(HOLIDAY), 'missing_plan', 'This day is a holiday: Carnival.'],
    [mondayWith(onLeave('day')), 'missing_plan', 'Leave was approved for this day.'],
    [
      mondayWith({}, '', plan('09:10')),
      'missing_plan',
      'The plan counts as submitted at 09:10, and was due by 09:30.',
    ],
    [
      mondayWith(onLeave('morning'), 'in 13:00'),
      'late_checkin',
      'Half of this day is on leave. The clock-in at 13:00 is in time for a start at 13:00.',
    ],
  ] as const)('a record that loses its cause says why (%#)', (facts, kind, reason) => {
    expect(voidReason(facts, kind)).toBe(reason);
  });
});

describe('days in a row', () => {
  const OUTCOMES = { c: 'completed', s: 'skipped', m: 'missed' } as const;

  /** One letter a day from Monday on, each with 9 paid hours. */
  function daysOf(letters: string, rules?: Setting['rules']) {
    const schedule = scheduleWith({ rules });
    return [...letters].map((letter, index) => {
      const day = settleDay(
        mondayWith({}, '', { day: scheduledDay(schedule, addDays('2027-02-08', index)) }),
      );
      return { ...day, outcome: OUTCOMES[letter as 'c'], attendance: { ...day.attendance, paidMin: 540 } };
    });
  }

  test('each multiple gives one badge, and a skipped day does not repeat it', () => {
    const { days, badges } = tallyDays(NO_TALLY, daysOf('cccccsscccccssmcc'));
    expect(badges).toEqual([
      { date: '2027-02-12', streakLength: 5, points: 10 },
      { date: '2027-02-19', streakLength: 10, points: 10 },
    ]);
    expect(days.at(-1)).toMatchObject({ streak: 2, bestStreak: 10 });
  });

  test('a reward of 0 points is off', () => {
    expect(tallyDays(NO_TALLY, daysOf('ccccc', { streakRewardPoints: 0 })).badges).toEqual([]);
  });

  test('overtime falls on the dates past the threshold, and starts again on Monday', () => {
    const { days } = tallyDays(NO_TALLY, daysOf('ssssssss', { overtimeWeeklyMin: 2400 }));
    expect(days.map((day) => day.overtimeMin)).toEqual([0, 0, 0, 0, 300, 540, 540, 0]);
  });

  test('a replay from any day gives what a replay from the start does', () => {
    const settled = daysOf('ccmccssccccsccmc', { overtimeWeeklyMin: 2400 });
    const { days } = tallyDays(NO_TALLY, settled);
    for (const [index, before] of days.entries()) {
      expect(tallyDays(before, settled.slice(index + 1)).days).toEqual(days.slice(index + 1));
    }
  });
});
