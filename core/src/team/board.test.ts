import { expect, test } from 'vitest';
import { scheduleOf } from '../../../test/schedules';
import { scheduledDay } from '../schedule/scheduled-day';
import { instantAt } from '../time/zones';
import { presenceOf, submissionStateOf } from './board';

const DATE = '2027-02-08';
const at = (time: string) => instantAt(DATE, time, 'Europe/Berlin');

function factsAt(time: string, changes: object, recorded: object) {
  const schedule = scheduleOf(changes);
  return { schedule, day: scheduledDay(schedule, DATE), now: at(time), ...recorded };
}

const dayOff = { overrides: [{ date: DATE, shiftId: null }] };
const morningOff = { leave: [{ type: 'annual', start: DATE, end: DATE, halfStart: false, halfEnd: true }] };

test.each([
  ['as the shift starts', 'expected', '09:00', {}, undefined],
  ['a minute later', 'not_in', '09:01', {}, undefined],
  ['with the morning off', 'expected', '12:00', morningOff, undefined],
  ['before there is a workplace', 'untracked', '12:00', { firstWorkplaceAt: null }, undefined],
  ['at work on a day off', 'in', '12:00', dayOff, { status: 'present', firstIn: at('11:00') }],
  [
    'late and gone again',
    'late',
    '18:00',
    {},
    { status: 'late', firstIn: at('11:00'), lastOut: at('17:00') },
  ],
])('%s someone is %s', (_name, presence, time, changes, attendance) => {
  expect(presenceOf(factsAt(time, changes, { attendance }))).toBe(presence);
});

test.each([
  ['after the plan deadline', '09:31', {}, {}, ['overdue', 'due']],
  ['on an excused day', '20:00', {}, { excused: { reason: 'Power cut' } }, ['not_owed', 'not_owed']],
  ['for someone who joined at noon', '18:30', { joinedAt: at('12:00') }, {}, ['not_owed', 'not_owed']],
  [
    'with every planned task excused',
    '18:30',
    {},
    { plan: { submittedAt: at('09:00'), taskIds: ['a'], excusedTaskIds: ['a'] } },
    ['on_time', 'not_owed'],
  ],
])('the plan and the report %s', (_name, time, changes, recorded, states) => {
  expect(['plan', 'report'].map((kind) => submissionStateOf(factsAt(time, changes, recorded), kind))).toEqual(
    states,
  );
});
