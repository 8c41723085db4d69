import type { companyRoutes } from '@tam/core/company/contract';
import { colleague, type Colleague, type ListedMember } from '@tam/core/company/entities';
import type { Page } from '@tam/core/contract/output';
import { notFound } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { SelectQueryBuilder, SqlBool } from 'kysely';
import { seenBy } from '../../access/review';
import type { Read, Scope } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';

type MemberRow = Required<ListedMember> & { seenInFull: SqlBool };

const selectMembers = ({
  db,
  companyId,
  actor,
}: Read): SelectQueryBuilder<Tables, 'members' | 'accounts', MemberRow> =>
  db
    .selectFrom('members')
    .innerJoin('accounts', 'accounts.authUid', 'members.authUid')
    .selectAll('members')
    .select(['email', seenBy(actor, 'members.id').as('seenInFull')])
    .where('companyId', '=', companyId);

const asSeen = (member: MemberRow): ListedMember => (member.seenInFull ? member : colleague.parse(member));

export const loadMember = (read: Read, id: string): Promise<MemberRow> =>
  selectMembers(read)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('member'));

/** Leavers too, since their names stand on tasks and records. */
const COLLEAGUE_COLUMNS = ['id', 'name', 'role', 'managerId', 'active'] as const;

export const loadColleagues = ({ db, companyId }: Scope): Promise<Colleague[]> =>
  db
    .selectFrom('members')
    .select(COLLEAGUE_COLUMNS)
    .where('companyId', '=', companyId)
    .orderBy('name')
    .execute();

/** Returns the company's managers and admins, plus the member with `candidateId` whatever their role. */
export const loadManagers = ({ db, companyId }: Scope, candidateId: string | null): Promise<Colleague[]> =>
  db
    .selectFrom('members')
    .select(COLLEAGUE_COLUMNS)
    .where('companyId', '=', companyId)
    .where((row) => row('role', '<>', 'employee').or('id', '=', candidateId))
    .execute();

export const getMember = async (read: Read, { id }: { id: string }): Promise<ListedMember> =>
  asSeen(await loadMember(read, id));

export async function listMembers(
  read: Read,
  paging: InputOf<typeof companyRoutes.listMembers>,
): Promise<Page<ListedMember>> {
  const page = await paged(selectMembers(read), paging, ['name', 'id']);
  return { ...page, items: page.items.map(asSeen) };
}
