import type { Role } from '@tam/core/company/roles';
import { notFound } from '@tam/core/contract/problem';
import { sql } from 'kysely';
import type { Scope, Tx } from '../platform/context';
import { inCompany } from '../platform/database/sql';
import { statement } from '../platform/database/statement';

/** A member, with what decides who may see and judge them. */
export interface Person {
  id: string;
  name: string;
  role: Role;
  managerId: string | null;
  active: boolean;
  /** Their direct manager and the admins, never themselves. */
  reviewerIds: string[];
}

/** Looks up one of the members that were loaded. One who is not in the company is a 404. */
export type People = (id: string) => Person;

const selectWithAdmins = statement(
  ({ companyId, ids }: { companyId: string; ids: readonly string[] }) => sql<Omit<Person, 'reviewerIds'>>`
    select id, name, role, "managerId", active from members
    where "companyId" = ${companyId} and role = 'admin' and active
    union all
    select id, name, role, "managerId", active from members where id = any(${ids}) and ${inCompany(companyId)}
  `,
);

export async function loadPeople({ db, companyId }: Scope, ids: readonly string[]): Promise<People> {
  const { rows } = await db.executeQuery(selectWithAdmins({ companyId, ids }));
  const byId = new Map(rows.map((row) => [row.id, row]));
  const adminIds = rows.filter((row) => row.role === 'admin' && row.active).map((row) => row.id);
  return (id) => {
    const member = byId.get(id);
    if (!member) throw notFound('member');
    const reviewers = new Set(member.managerId ? [member.managerId, ...adminIds] : adminIds);
    reviewers.delete(id);
    return { ...member, reviewerIds: [...reviewers] };
  };
}

export const loadPerson = async (scope: Scope, id: string): Promise<Person> =>
  (await loadPeople(scope, [id]))(id);

/** Locks and loads in one round trip. Roles and managers change only under the company's lock. */
export async function lockPeople(tx: Tx, ids: readonly string[]): Promise<People> {
  const [, people] = await Promise.all([tx.lock(ids), loadPeople(tx, ids)]);
  return people;
}

export const lockPerson = async (tx: Tx, id: string): Promise<Person> => (await lockPeople(tx, [id]))(id);

/** Locks the member in the row's `memberId`. Calls `findRow` again after the lock, since the row may have changed. */
export async function lockRowOwner<Row extends { memberId: string }>(
  tx: Tx,
  findRow: () => Promise<Row>,
): Promise<[Person, Row]> {
  const { memberId } = await findRow();
  return Promise.all([lockPerson(tx, memberId), findRow()]);
}
