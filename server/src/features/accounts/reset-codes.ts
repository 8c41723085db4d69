import { randomInt } from 'node:crypto';
import type { IssuedCode } from '@tam/core/accounts/contract';
import { RESET_CODE_DIGITS, RESET_CODE_MIN } from '@tam/core/accounts/input';
import { addMinutes, type Instant } from '@tam/core/time/instants';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/connect';
import type { Settings } from '../../platform/settings';
import type { Account } from './account';
import { digest } from './digest';

interface CodeStore {
  db: Db;
  settings: Settings;
  now: Instant;
}

const TRIES_PER_CODE = 5;

const codeDigest = (settings: Settings, email: string, code: string): string =>
  digest(settings, `code ${code} for ${email}`);

export async function createResetCode(
  { db, settings, now }: CodeStore,
  account: Account,
): Promise<IssuedCode> {
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  const expiresAt = addMinutes(now, RESET_CODE_MIN);
  const row = { digest: codeDigest(settings, account.email, code), expiresAt, tries: 0 };
  await db
    .insertInto('reset_codes')
    .values({ authUid: account.authUid, ...row })
    .onConflict((conflict) => conflict.column('authUid').doUpdateSet(row))
    .execute();
  return { code, expiresAt };
}

/** One statement counts the try and, for the right code, spends all the rest, so a code works only once. */
export async function redeemResetCode(
  { db, settings, now }: CodeStore,
  email: string,
  code: string,
): Promise<boolean> {
  const isRight = sql<boolean>`digest = ${codeDigest(settings, email, code)}`;
  const tried = await db
    .updateTable('reset_codes')
    .set({ tries: sql`case when ${isRight} then ${TRIES_PER_CODE} else tries + 1 end` })
    .where('authUid', '=', db.selectFrom('accounts').select('authUid').where('email', '=', email))
    .where('tries', '<', TRIES_PER_CODE)
    .where('expiresAt', '>', now)
    .returning(isRight.as('isRight'))
    .executeTakeFirst();
  return tried?.isRight ?? false;
}
