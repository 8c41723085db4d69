import { randomUUID } from 'node:crypto';
import { notFound, refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { taskRoutes } from '@tam/core/tasks/contract';
import type { Task, TaskComment, TaskDetail } from '@tam/core/tasks/entities';
import { loadPeople } from '../../access/people';
import { assertInAudience, audienceOf, isInAudience } from '../../access/tasks';
import type { Audience, Read, Write } from '../../platform/context';
import { inCompany } from '../../platform/database/sql';
import { sourceName } from './columns';
import { noticeAbout } from './notices';

/** A task's detail is not paged, so this bounds it. */
const MOST_COMMENTS = 1000;
const MOST_QUOTED = 200;

async function visibleTask(read: Read, id: string): Promise<{ task: Task; audience: Audience }> {
  const task = await read.db
    .selectFrom('tasks')
    .selectAll()
    .select(sourceName.as('sourceName'))
    .where('id', '=', id)
    .where(inCompany(read.companyId))
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound('task'));
  const audience = audienceOf(task, await loadPeople(read, [task.assigneeId]));
  assertInAudience(read.actor, audience);
  return { task, audience };
}

export async function getTask(read: Read, { id }: { id: string }): Promise<TaskDetail> {
  const { task } = await visibleTask(read, id);
  const [events, comments] = await Promise.all([
    read.db.selectFrom('task_events').selectAll().where('taskId', '=', id).orderBy('seq').execute(),
    read.db
      .selectFrom('task_comments')
      .selectAll()
      .where('taskId', '=', id)
      .orderBy('at')
      .orderBy('seq')
      .execute(),
  ]);
  return { ...task, events, comments };
}

function quoted(text: string): string {
  const letters = [...text];
  return letters.length > MOST_QUOTED ? `${letters.slice(0, MOST_QUOTED).join('')}…` : text;
}

/** Tells the creator, the assignee, and whoever commented before and can still see the task. */
export async function commentOnTask(
  write: Write,
  { id, taskId, body }: InputOf<typeof taskRoutes.commentOnTask>,
): Promise<TaskComment> {
  const { db, actor, companyId } = write;
  const { task, audience } = await visibleTask(write, taskId);
  const earlier = await db
    .selectFrom('task_comments')
    .select('authorId')
    .where('taskId', '=', taskId)
    .execute();
  if (earlier.length >= MOST_COMMENTS) {
    throw refused(
      'too_many_comments',
      `A task holds ${MOST_COMMENTS} comments. Go on in a new task.`,
      'body',
    );
  }

  const comment = { id: id ?? randomUUID(), taskId, authorId: actor.id, body, at: write.actedAt };
  await db
    .insertInto('task_comments')
    .values({ ...comment, companyId })
    .execute();

  const notice = {
    kind: 'task-comment',
    heading: 'Comment',
    body: `${actor.name}: ${quoted(body)}`,
  } as const;
  for (const memberId of new Set([
    task.creatorId,
    task.assigneeId,
    ...earlier.map((each) => each.authorId),
  ])) {
    if (isInAudience(memberId, audience)) write.notify(noticeAbout(task, { ...notice, memberId }));
  }
  write.hint('tasks', taskId, audience);
  return comment;
}
