import { notAllowed } from '@tam/core/contract/problem';
import type { Task } from '@tam/core/tasks/entities';
import { hasCreatorRights } from '@tam/core/tasks/rights';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Actor, Audience, Scope } from '../platform/context';
import type { People } from './people';
import { circleOf } from './review';

/** Who may see a task, and so who hears that it changed. `people` holds its assignee. */
export const audienceOf = (
  task: Pick<Task, 'sourceId' | 'creatorId' | 'assigneeId'>,
  people: People,
): Audience => (task.sourceId ? 'everyone' : [task.creatorId, ...circleOf(people(task.assigneeId))]);

export const isInAudience = (memberId: string, audience: Audience): boolean =>
  audience === 'everyone' || audience.includes(memberId);

export function assertInAudience(actor: Actor, audience: Audience): void {
  if (!isInAudience(actor.id, audience)) throw notAllowed();
}

export function assertCreatorRights(actor: Actor, task: Task, people: People): void {
  if (!hasCreatorRights(actor, people(task.creatorId))) throw notAllowed();
}

/** Whom to tell when a creator's work needs a decision. */
export async function holdersOfCreatorRights({ db, companyId }: Scope, creatorId: string): Promise<string[]> {
  const members = await db
    .selectFrom('members')
    .select('id')
    .where('companyId', '=', companyId)
    .where(sql<SqlBool>`active and (id = ${creatorId} or role = 'admin')`)
    .execute();
  const ids = members.map(({ id }) => id);
  return ids.includes(creatorId) ? [creatorId] : ids;
}

export function assertAssignee(actor: Actor, task: Task): void {
  if (task.assigneeId !== actor.id) throw notAllowed();
}

/** `audienceOf` as a filter, for a query that already keeps to the company. Each branch has its index. */
export function tasksSeenBy({ id, role }: Actor): RawBuilder<SqlBool> {
  if (role === 'admin') return sql`true`;
  return sql`(
    "assigneeId" = any(array(select id from members where id = ${id} or "managerId" = ${id}))
    or ("creatorId" = ${id} and "creatorId" <> "assigneeId")
    or "sourceId" is not null
  )`;
}
