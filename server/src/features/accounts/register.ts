import { randomInt, randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type { accountRoutes, SignedIn } from '@tam/core/accounts/contract';
import { DEFAULT_RULES } from '@tam/core/company/rules';
import { badInput, refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import { localDate } from '@tam/core/time/zones';
import type { Tx, Visit } from '../../platform/context';
import { startSession } from '../../platform/sessions';
import { transact } from '../../platform/transaction';
import { loadIdentity } from './me';

type Registration = InputOf<typeof accountRoutes.register>;

const CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';
const newInviteCode = (): string =>
  Array.from({ length: 8 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

async function createCompany(
  { db, companyId, now }: Tx,
  { companyName, timezone }: Registration,
): Promise<string> {
  if (!companyName) throw badInput('companyName', 'Enter a company name, or an invite code.');
  if (!timezone) throw badInput('timezone', 'Pick a time zone.');
  const rules = { ...DEFAULT_RULES, timezone };
  await db
    .insertInto('companies')
    .values({ id: companyId, name: companyName, inviteCode: newInviteCode(), createdAt: now, ...rules })
    .execute();
  await db
    .insertInto('rule_versions')
    .values({ companyId, validFrom: localDate(now, timezone), rules: JSON.stringify(rules) })
    .execute();
  return timezone;
}

export async function register({ runtime, now }: Visit, input: Registration): Promise<SignedIn> {
  const joined = input.inviteCode
    ? await runtime.db
        .selectFrom('companies')
        .select(['id', 'timezone'])
        .where('inviteCode', '=', input.inviteCode)
        .executeTakeFirstOrThrow(() =>
          badInput('inviteCode', 'That code is not valid. Ask your admin for the current one.'),
        )
    : undefined;
  const passwordHash = await hash(input.password);

  return transact(runtime, { companyId: joined?.id ?? randomUUID(), now }, async (tx) => {
    const { db, companyId } = tx;
    const timezone = joined?.timezone ?? (await createCompany(tx, input));
    const member = { id: randomUUID(), authUid: randomUUID(), companyId, name: input.name, joinedAt: now };
    await db
      .insertInto('members')
      .values({ ...member, role: joined ? 'employee' : 'admin', startDate: localDate(now, timezone) })
      .execute();
    await db
      .insertInto('accounts')
      .values({ authUid: member.authUid, email: input.email, passwordHash })
      .onConflict((conflict) => conflict.doNothing())
      .returning('authUid')
      .executeTakeFirstOrThrow(() =>
        refused('email_taken', 'That address has an account. Sign in instead.', 'email'),
      );
    tx.hint('company', member.id, 'everyone');
    return { token: await startSession(tx, member), ...(await loadIdentity(db, member.id)) };
  });
}
