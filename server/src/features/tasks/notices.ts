import type { NotificationKind } from '@tam/core/notifications/kinds';
import type { Task } from '@tam/core/tasks/entities';
import { dateInWords } from '@tam/core/time/words';
import type { Notice } from '../../platform/notices';

/** A notice that leads to a task. Its title reads "Declined: Call supplier". */
export function noticeAbout(
  task: Task,
  notice: { memberId: string; kind: NotificationKind; heading: string; body: string },
): Notice {
  const { heading, ...rest } = notice;
  return { ...rest, refId: task.id, title: `${heading}: ${task.title}`, link: `/tasks/${task.id}` };
}

export const assignedNotice = (task: Task, senderName: string): Notice =>
  noticeAbout(task, {
    memberId: task.assigneeId,
    kind: 'task-assigned',
    heading: task.priority === 'urgent' ? 'Urgent task' : 'New task',
    body: `From ${senderName}, due ${dateInWords(task.dueDate)}.`,
  });

export const changedNotice = (task: Task, heading: string, body: string): Notice =>
  noticeAbout(task, { memberId: task.assigneeId, kind: 'task-changed', heading, body });

/** For an assignee who may no longer be able to open the task. */
export const withdrawnNotice = (task: Task, heading: string, body: string): Notice => ({
  ...changedNotice(task, heading, body),
  link: '/today',
});
