import { expect, it } from 'vitest';
import { rulesOf, scheduleOf } from '../../../test/schedules';
import type { Rules } from '../company/rules';
import { scheduledDay } from '../schedule/scheduled-day';
import { instantAt } from '../time/zones';
import type { DailyPlan } from './entities';
import { dateToPlan } from './plan-rules';
import { latenessAtStake, streakAtStake } from './stakes';

function routineAt(moment: string, rules?: Partial<Rules>) {
  const schedule = scheduleOf({ rules: [{ validFrom: '2026-01-05', rules: rulesOf(rules) }] });
  const date = `2027-02-${moment.slice(0, 2)}`;
  return {
    schedule,
    day: scheduledDay(schedule, date),
    now: instantAt(date, moment.slice(3), 'Europe/Berlin'),
  };
}

const plan: DailyPlan = {
  id: 'plan',
  memberId: 'anna',
  date: '2027-02-05',
  taskIds: ['rye', 'flour'],
  excusedTaskIds: ['flour'],
  tasks: [],
  submittedAt: '2027-02-05T08:00:00.000Z',
  late: false,
};

it.each([
  ['05 18:59', '2027-02-05'],
  ['05 19:00', '2027-02-08'],
  ['06 10:00', '2027-02-08'],
])('on %s offers the plan for %s', (moment, date) => {
  const { schedule, now } = routineAt(moment);
  expect(dateToPlan(schedule, now)).toBe(date);
});

it.each([
  ['05 09:30', {}, undefined],
  ['05 09:31', {}, 'It was due by 09:30. A late plan costs 1 point.'],
  ['05 09:31', { latePlanPoints: 0 }, undefined],
  ['06 09:31', {}, undefined],
])('states what a first plan on %s costs under %o', (moment, rules, text) => {
  expect(latenessAtStake(routineAt(moment, rules), 'plan')?.text).toBe(text);
});

it.each([
  [true, 2, {}, 'This takes your streak to 3 days.'],
  [true, 9, {}, 'This takes your streak to 10 days, and earns a badge and 10 points.'],
  [true, 4, { streakRewardPoints: 0 }, 'This takes your streak to 5 days.'],
  [
    false,
    4,
    {},
    'An unfinished task ends your 4-day streak, but costs no points. You can amend until 19:00.',
  ],
])('states what done %s does to a streak of %i under %o', (done, streak, rules, text) => {
  const routine = { ...routineAt('05 17:00', rules), plan };
  expect(streakAtStake(routine, [{ taskId: 'rye', done }], streak)?.text).toBe(text);
});
