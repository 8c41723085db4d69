import { z } from 'zod';
import * as input from '../contract/input';
import * as output from '../contract/output';
import { routes } from '../contract/route';
import { priority, source, task, taskComment, taskDetail, taskStatus } from './entities';

/** What a task's creator chooses. */
export const taskFields = z.object({
  title: input.requiredText(200, 'Enter a title.'),
  description: input.text(5000).nullable(),
  priority,
  dueDate: input.date,
  assigneeId: input.id,
  source,
  sourceId: input.id.nullable(),
});
export type TaskFields = z.infer<typeof taskFields>;

export const MOST_IN_COMMENT = 2000;

const member = { role: 'employee', topics: ['tasks'] } as const;

export const taskRoutes = routes({
  listTasks: {
    ...member,
    method: 'GET',
    path: '/tasks',
    summary: 'The tasks that the caller may see, narrowed by any of the filters',
    query: z.object({
      view: z
        .enum(['open', 'upcoming', 'done', 'assigned'])
        .optional()
        .describe("A member's open tasks, those due after today, those done, or those they gave to others"),
      memberId: input.id.optional(),
      status: taskStatus.optional(),
      source: source.optional(),
      sourceId: input.id.optional(),
      runId: input.id.optional(),
      q: input.text(200).optional().describe('Words of the title or description, in any case or accent'),
      ...input.paging,
    }),
    output: output.page(task),
  },
  createTask: {
    ...member,
    method: 'POST',
    path: '/tasks',
    summary: 'Add a task: by default for the caller, due today, normal and personal',
    body: z.object({
      id: input.id.nullish(),
      title: taskFields.shape.title,
      description: taskFields.shape.description.optional(),
      priority: priority.nullish(),
      dueDate: input.date.nullish(),
      assigneeId: input.id.nullish(),
      source: source.nullish(),
      sourceId: input.id.nullish(),
    }),
    output: task,
    status: 201,
  },
  getTask: {
    ...member,
    method: 'GET',
    path: '/tasks/:id',
    summary: 'A task with its history and comments',
    output: taskDetail,
  },
  updateTask: {
    ...member,
    method: 'PATCH',
    path: '/tasks/:id',
    summary: 'Edit or reassign a task. For each field, the latest action time wins',
    body: taskFields.partial(),
    output: task,
  },
  deleteTask: { ...member, method: 'DELETE', path: '/tasks/:id', summary: 'Cancel a task and hide it' },
  moveTask: {
    ...member,
    method: 'POST',
    path: '/tasks/:id/moves',
    summary: "Change a task's status. `done` is the tick, from any open status",
    body: z
      .object({ to: taskStatus, reason: input.optionalReason })
      .refine((move) => move.to !== 'declined' || Boolean(move.reason), {
        path: ['reason'],
        error: 'Give a reason for declining it.',
      }),
    output: task,
  },
  commentOnTask: {
    ...member,
    method: 'POST',
    path: '/tasks/:taskId/comments',
    summary: 'Comment on a task',
    body: z.object({ id: input.id.nullish(), body: input.requiredText(MOST_IN_COMMENT, 'Write a comment.') }),
    output: taskComment,
    status: 201,
  },
});
