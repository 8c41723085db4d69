import { newTask } from '@tam/core/tasks/edits';
import { expect, test } from 'vitest';
import { replayDetail, replayTasks } from '../../app/src/features/tasks/replay';

const at = '2027-02-01T23:30:00.000Z';
const anna = { member: { id: 'anna' }, company: { id: 'bakery', timezone: 'Europe/Berlin' } };
const { task: given } = newTask(
  { id: 'given', companyId: 'bakery', title: 'Call supplier', dueDate: '2027-02-01', assigneeId: 'anna' },
  { actorId: 'max', at },
);
const unsent = (...writes: [string, object][]) =>
  writes.map(([route, input], index) => ({ key: String(index), route, input, at }));

const offlineWork = unsent(
  ['createTask', { id: 'new', title: 'Order flour' }],
  ['updateTask', { id: 'new', priority: 'urgent' }],
  ['commentOnTask', { id: 'comment', taskId: 'new', body: 'Rye too' }],
  ['moveTask', { id: 'new', to: 'in_progress' }],
  ['moveTask', { id: 'new', to: 'done' }],
  ['moveTask', { id: 'given', to: 'accepted' }],
);

test('unsent writes show in a list, and change nothing in an answer that already has them', () => {
  const once = replayTasks([given], offlineWork, anna);
  expect(once).toMatchObject([
    { id: 'given', status: 'accepted' },
    { id: 'new', status: 'done', priority: 'urgent', dueDate: '2027-02-02' },
  ]);
  expect(replayTasks(once, offlineWork, anna)).toEqual(once);
});

test('a task that was never sent has its history and comments, once', () => {
  const once = replayDetail('new', undefined, offlineWork, anna);
  expect(once.events.map((event) => event.toStatus)).toEqual(['accepted', 'in_progress', 'done']);
  expect(once.comments).toMatchObject([{ authorId: 'anna', body: 'Rye too' }]);
  expect(replayDetail('new', once, offlineWork, anna)).toEqual(once);
});

test('a tick does not revive a task that was cancelled meanwhile', () => {
  const cancelled = { ...given, status: 'cancelled' };
  expect(replayTasks([cancelled], unsent(['moveTask', { id: 'given', to: 'done' }]), anna)).toEqual([
    cancelled,
  ]);
});

test('a write brings in a task from another answer, unless it was deleted', () => {
  const edit = ['updateTask', { id: 'given', dueDate: '2027-02-09' }];
  expect(replayTasks([], unsent(edit), anna, () => given)).toMatchObject([{ dueDate: '2027-02-09' }]);
  expect(replayTasks([], unsent(['deleteTask', { id: 'given' }], edit), anna, () => given)).toEqual([]);
});

test("a plan accepts the member's own tasks, and a report completes those marked done", () => {
  const tasks = [given, { ...given, id: 'unfinished' }, { ...given, id: 'reassigned', assigneeId: 'carl' }];
  const taskIds = tasks.map((task) => task.id);
  const items = taskIds.map((taskId) => ({ taskId, done: taskId !== 'unfinished' }));
  const replayed = replayTasks(tasks, unsent(['submitPlan', { taskIds }], ['submitReport', { items }]), anna);
  expect(replayed.map((task) => task.status)).toEqual(['done', 'accepted', 'pending']);
});
