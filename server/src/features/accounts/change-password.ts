import type { accountRoutes } from '@tam/core/accounts/contract';
import { badInput } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { Read } from '../../platform/context';
import { transact } from '../../platform/transaction';
import { replacePassword, selectAccounts } from './account';
import { assertUncommon, hashPassword } from './passwords';
import { checkPassword } from './sign-in';

/** Opens its own transaction: the write path would roll back the count of a wrong guess with the refusal. */
export async function changePassword(
  { runtime, db, actor, companyId, now }: Read,
  { currentPassword, password }: InputOf<typeof accountRoutes.changePassword>,
): Promise<void> {
  assertUncommon(password);
  const { email } = await selectAccounts(db).where('id', '=', actor.id).executeTakeFirstOrThrow();
  // A token tells the guesser apart better than a network does.
  const account = await checkPassword(
    { runtime, now, ip: actor.sessionId },
    { email, password: currentPassword },
  );
  if (!account) throw badInput('currentPassword', 'That is not your current password.');

  const passwordHash = await hashPassword(password);
  await transact(runtime, { companyId, now }, (tx) =>
    replacePassword(tx, account, passwordHash, actor.sessionId),
  );
}
