import { DEFAULT_RULES } from '@tam/core/company/rules';
import { localDate } from '@tam/core/time/zones';
import type { Tx } from '../../platform/context';
import { newInviteCode } from './invite-code';

export async function createCompany(
  { db, companyId, now }: Tx,
  name: string,
  timezone: string,
): Promise<void> {
  const rules = { ...DEFAULT_RULES, timezone };
  await db
    .insertInto('companies')
    .values({ id: companyId, name, inviteCode: newInviteCode(), createdAt: now, ...rules })
    .execute();
  await db
    .insertInto('rule_versions')
    .values({ companyId, validFrom: localDate(now, timezone), rules: JSON.stringify(rules) })
    .execute();
}
