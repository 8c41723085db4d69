import type { SelectQueryBuilder } from 'kysely';
import type { Tx } from '../../platform/context';
import type { Db } from '../../platform/database/connect';
import type { Tables } from '../../platform/database/tables';
import { endSessions } from '../../platform/sessions';

/** A member, with what they sign in by. */
export interface Account {
  id: string;
  companyId: string;
  authUid: string;
  name: string;
  active: boolean;
  email: string;
  passwordHash: string;
}

export const selectAccounts = (db: Db): SelectQueryBuilder<Tables, 'accounts' | 'members', Account> =>
  db
    .selectFrom('accounts')
    .innerJoin('members', 'members.authUid', 'accounts.authUid')
    .select(['id', 'companyId', 'members.authUid', 'name', 'active', 'email', 'passwordHash']);

export const findAccount = (db: Db, email: string): Promise<Account | undefined> =>
  selectAccounts(db).where('email', '=', email).executeTakeFirst();

/** Whoever knew the old password is signed out. */
export async function replacePassword(
  tx: Tx,
  account: Account,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await tx.lock([account.id]);
  await Promise.all([
    tx.db.updateTable('accounts').set({ passwordHash }).where('authUid', '=', account.authUid).execute(),
    tx.db.deleteFrom('reset_codes').where('authUid', '=', account.authUid).execute(),
    endSessions(tx, account.id, keptSessionId),
  ]);
}
