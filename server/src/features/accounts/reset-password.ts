import type { accountRoutes, IssuedCode } from '@tam/core/accounts/contract';
import { badInput, notFound, refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import { audit } from '../../platform/audit';
import type { Visit, Write } from '../../platform/context';
import { transact } from '../../platform/transaction';
import { findAccount, replacePassword, selectAccounts } from './account';
import { assertUncommon, hashPassword } from './passwords';
import { createResetCode, redeemResetCode } from './reset-codes';
import { forgetFailures, throttled } from './throttle';

export async function issueResetCode(write: Write, { id }: { id: string }): Promise<IssuedCode> {
  const { db, runtime, companyId, now } = write;
  const account = await selectAccounts(db)
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('member'));
  // Otherwise an unlocked phone would be enough to take over the admin's own account.
  if (id === write.actor.id) throw refused('own_account', 'Change your own password under Account.');
  if (!account.active) throw refused('deactivated', `Reactivate ${account.name} first.`);

  await audit(write, {
    kind: 'member',
    summary: `Issued a password reset code for ${account.name}`,
    memberId: id,
  });
  return createResetCode({ db, settings: runtime.settings, now }, account);
}

export async function resetPassword(
  visit: Visit,
  { email, code, password }: InputOf<typeof accountRoutes.resetPassword>,
): Promise<void> {
  const { runtime, now } = visit;
  assertUncommon(password);
  const account = await throttled({ ...visit, purpose: 'reset-code', email }, async () =>
    (await redeemResetCode({ ...runtime, now }, email, code)) ? findAccount(runtime.db, email) : undefined,
  );
  if (!account?.active)
    throw badInput('code', 'That code is wrong or no longer valid. Check it, or get a new one.');

  const passwordHash = await hashPassword(password);
  await forgetFailures(visit, email, ['password', 'reset-mail']);
  await transact(runtime, { companyId: account.companyId, now }, (tx) =>
    replacePassword(tx, account, passwordHash),
  );
}
