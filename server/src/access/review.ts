import { notAllowed } from '@tam/core/contract/problem';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Actor, Read } from '../platform/context';
import { loadPerson, type Person } from './people';

// Attendance, leave, plans, reports, points and records are seen by a member and their reviewers only.

/** Each list in Approvals holds its oldest items, up to this many. */
export const MOST_TO_REVIEW = 200;

/** Who may see a member's records, and so who hears that they changed. */
export const circleOf = (person: Person): string[] => [person.id, ...person.reviewerIds];

/** Who is asked to decide: the manager, or the admins where there is none. */
export const askedToReview = (person: Person): string[] =>
  person.managerId ? [person.managerId] : person.reviewerIds;

/** An admin with no other reviewer decides their own items. */
export const canReview = (actor: Actor, person: Person): boolean =>
  person.reviewerIds.includes(actor.id) ||
  (actor.id === person.id && actor.role === 'admin' && person.reviewerIds.length === 0);

export function assertCanReview(actor: Actor, person: Person): void {
  if (!canReview(actor, person)) throw notAllowed();
}

export function assertCanSee(actor: Actor, person: Person): void {
  if (!circleOf(person).includes(actor.id)) throw notAllowed();
}

/** Resolves a query's `memberId`: the caller by default, and refused where the caller may not see them. */
export async function visibleMemberId(read: Read, memberId: string | undefined): Promise<string> {
  if (memberId && memberId !== read.actor.id) assertCanSee(read.actor, await loadPerson(read, memberId));
  return memberId ?? read.actor.id;
}

/** `assertCanSee` as a filter on a column of member ids, for a query that already keeps to the company. */
export function seenBy(actor: Actor, column: string): RawBuilder<SqlBool> {
  if (actor.role === 'admin') return sql`true`;
  return sql`${sql.ref(column)} in (select id from members where id = ${actor.id} or "managerId" = ${actor.id})`;
}

/** `canReview` as such a filter. */
export function reviewedBy(actor: Actor, column: string): RawBuilder<SqlBool> {
  const member = sql.ref(column);
  if (actor.role !== 'admin')
    return sql`${member} in (select id from members where "managerId" = ${actor.id})`;
  if (actor.managerId) return sql`${member} <> ${actor.id}`;
  return sql`(${member} <> ${actor.id} or not exists (
    select from members as other
    where other."companyId" = ${actor.companyId} and other.role = 'admin' and other.active and other.id <> ${actor.id}
  ))`;
}
