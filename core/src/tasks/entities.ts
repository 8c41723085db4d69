import { z } from 'zod';
import * as output from '../contract/output';

/** Most pressing first. */
export const PRIORITIES = ['urgent', 'high', 'normal', 'low'] as const;
export type Priority = (typeof PRIORITIES)[number];
export const priority = z.enum(PRIORITIES, 'Pick urgent, high, normal or low.');

export const SOURCES = ['personal', 'project', 'process', 'meeting'] as const;
export type Source = (typeof SOURCES)[number];
export const source = z.enum(SOURCES, 'Pick personal, project, process or meeting.');

/** In the order that a task passes through them. */
export const OPEN_STATUSES = ['pending', 'accepted', 'in_progress'] as const;
export const taskStatus = z.enum([...OPEN_STATUSES, 'done', 'declined', 'cancelled']);
export type TaskStatus = z.infer<typeof taskStatus>;

export const task = z.object({
  id: output.id,
  companyId: output.id,
  title: z.string(),
  description: z.string().nullable(),
  priority,
  source,
  sourceId: output.id.nullable(),
  /** The name of the project, process or meeting. Reads give it, and writes do not. */
  sourceName: z.string().nullish(),
  runId: output.id.nullable(),
  creatorId: output.id,
  assigneeId: output.id,
  dueDate: output.date,
  status: taskStatus,
  declineReason: z.string().nullable(),
  createdAt: output.instant,
  updatedAt: output.instant,
  completedAt: output.instant.nullable(),
});
export type Task = z.infer<typeof task>;

const taskEvent = z.object({
  id: output.id,
  taskId: output.id,
  actorId: output.id,
  /** Null where the task was created. */
  fromStatus: taskStatus.nullable(),
  toStatus: taskStatus,
  /** Whom the task was given to, where it was created or reassigned. */
  assigneeId: output.id.nullable(),
  at: output.instant,
  note: z.string().nullable(),
});
export type TaskEvent = z.infer<typeof taskEvent>;

export const taskComment = z.object({
  id: output.id,
  taskId: output.id,
  authorId: output.id,
  body: z.string(),
  at: output.instant,
});
export type TaskComment = z.infer<typeof taskComment>;

export const taskDetail = task.extend({ events: z.array(taskEvent), comments: z.array(taskComment) });
export type TaskDetail = z.infer<typeof taskDetail>;

/** Who did something to a task, and their action time. */
export interface Act {
  actorId: string;
  at: string;
}

/** A task after an act, and what the act adds to its history. */
export interface TaskChange<Changed extends Task = Task> {
  task: Changed;
  events: Omit<TaskEvent, 'id'>[];
}
