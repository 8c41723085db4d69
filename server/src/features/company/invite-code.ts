import { randomInt } from 'node:crypto';
import type { Company } from '@tam/core/company/entities';
import { audit } from '../../platform/audit';
import type { Write } from '../../platform/context';
import type { Db } from '../../platform/database/connect';

/** No two of these are mistaken for each other, on a screen or in handwriting. */
const ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';

export const newInviteCode = (): string =>
  Array.from({ length: 8 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const findByInviteCode = (
  db: Db,
  code: string,
): Promise<{ companyId: string; timezone: string } | undefined> =>
  db
    .selectFrom('companies')
    .select(['id as companyId', 'timezone'])
    .where('inviteCode', '=', code)
    .executeTakeFirst();

export async function rotateInviteCode(write: Write): Promise<Company> {
  const { db, companyId } = write;
  const company = await db
    .updateTable('companies')
    .set({ inviteCode: newInviteCode() })
    .where('id', '=', companyId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await audit(write, { kind: 'member', summary: 'Replaced the invite code' });
  write.hint('company', companyId, 'everyone');
  return company;
}
