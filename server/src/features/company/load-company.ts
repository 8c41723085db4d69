import type { Company } from '@tam/core/company/entities';
import type { Role } from '@tam/core/company/roles';
import type { Scope } from '../../platform/context';

/** The company as someone of this role may see it. */
export async function loadCompany(
  { db, companyId }: Pick<Scope, 'db' | 'companyId'>,
  role: Role,
): Promise<Company> {
  const company = await db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  return { ...company, inviteCode: role === 'admin' ? company.inviteCode : undefined };
}
