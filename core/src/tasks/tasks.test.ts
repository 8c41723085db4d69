import { describe, expect, test } from 'vitest';
import { applyEdit, latestWins, newTask } from './edits';
import { taskStatus, type Task } from './entities';
import { todaysList } from './lists';
import { applyMove, stepsTo } from './moves';

const NINE = '2027-02-01T08:00:00.000Z';
const TEN = '2027-02-01T09:00:00.000Z';
const byMax = { actorId: 'max', at: NINE };
const byAnna = { actorId: 'anna', at: TEN };
const draft = { id: 't', companyId: 'c', title: 'Call supplier', dueDate: '2027-02-01', assigneeId: 'anna' };
const taskWith = (fields: Partial<Task>) => ({ ...newTask(draft, byMax).task, ...fields });

describe('status moves', () => {
  test.each([
    ['pending', ['accepted', 'done', 'declined', 'cancelled']],
    ['accepted', ['in_progress', 'done', 'cancelled']],
    ['in_progress', ['done', 'cancelled']],
    ['done', ['cancelled']],
    ['declined', ['cancelled']],
    ['cancelled', []],
  ] as const)('%s leads to %j', (status, targets) => {
    expect(taskStatus.options.filter((to) => stepsTo({ status }, to).length > 0)).toEqual(targets);
  });

  test.each([
    ['pending', ['pending>accepted', 'accepted>in_progress', 'in_progress>done']],
    ['accepted', ['accepted>in_progress', 'in_progress>done']],
    ['in_progress', ['in_progress>done']],
  ] as const)('a tick from %s writes %j', (status, moves) => {
    const { task, events } = applyMove(taskWith({ status }), { to: 'done' }, byAnna);
    expect(events.map((event) => `${event.fromStatus}>${event.toStatus}`)).toEqual(moves);
    expect(task).toMatchObject({ status: 'done', completedAt: TEN, updatedAt: TEN });
  });

  test.each(taskStatus.options)('a move from %s to itself changes nothing', (status) => {
    const task = taskWith({ status });
    expect(applyMove(task, { to: status }, byAnna)).toEqual({ task, events: [] });
  });
});

describe('edits', () => {
  test.each([
    ['in_progress', 'carl', 'pending', 1],
    ['in_progress', 'anna', 'in_progress', 0],
    ['pending', 'max', 'accepted', 1],
    ['declined', 'carl', 'pending', 1],
    ['declined', 'anna', 'pending', 1],
  ] as const)("Anna's %s task, given to %s, is %s", (status, assigneeId, after, eventCount) => {
    const { task, events } = applyEdit(taskWith({ status }), { assigneeId }, byMax);
    expect([task.status, task.assigneeId, events.length]).toEqual([after, assigneeId, eventCount]);
  });

  test.each(['done', 'cancelled'] as const)('a %s task cannot be reassigned', (status) => {
    expect(() => applyEdit(taskWith({ status }), { assigneeId: 'carl' }, byMax)).toThrow(
      'cannot be reassigned',
    );
  });

  test('a field loses only to a strictly later edit of that field', () => {
    const edit = { title: 'Stale', priority: 'low', dueDate: '2027-02-02' } as const;
    expect(latestWins(edit, NINE, { title: TEN, priority: NINE })).toEqual({
      edit: { priority: 'low', dueDate: '2027-02-02' },
      times: { title: TEN, priority: NINE, dueDate: NINE },
    });
  });
});

test("Today's list turns over at the company's midnight", () => {
  const tasks = [
    taskWith({ title: 'Due on the 2nd', dueDate: '2027-02-02', priority: 'high' }),
    taskWith({ title: 'Done at 23:59', status: 'done', completedAt: '2027-02-01T22:59:00.000Z' }),
    taskWith({ title: 'Done at 00:00', status: 'done', completedAt: '2027-02-01T23:00:00.000Z' }),
    taskWith({ title: 'Overdue', dueDate: '2027-01-30' }),
    taskWith({ title: "Carl's", assigneeId: 'carl' }),
  ];
  const on = (today: string) =>
    todaysList(tasks, { memberId: 'anna', today, timezone: 'Europe/Berlin' }).map((task) => task.title);
  expect(on('2027-02-01')).toEqual(['Overdue', 'Done at 23:59']);
  expect(on('2027-02-02')).toEqual(['Due on the 2nd', 'Overdue', 'Done at 00:00']);
});
