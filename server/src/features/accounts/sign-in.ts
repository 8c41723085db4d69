import { verify } from '@node-rs/argon2';
import type { accountRoutes, SignedIn } from '@tam/core/accounts/contract';
import { Problem } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { Visit, Write } from '../../platform/context';
import { startSession } from '../../platform/sessions';
import { loadIdentity } from './me';

export async function login(
  { runtime, now }: Visit,
  { email, password }: InputOf<typeof accountRoutes.login>,
): Promise<SignedIn> {
  const { db } = runtime;
  const account = await db
    .selectFrom('accounts')
    .innerJoin('members', 'members.authUid', 'accounts.authUid')
    .select(['members.id', 'members.authUid', 'passwordHash', 'active'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!account?.active || !(await verify(account.passwordHash, password))) {
    const detail = 'Wrong e-mail address or password.';
    throw new Problem(401, 'wrong_password', detail, { password: detail });
  }
  return {
    token: await startSession({ runtime, db, now }, account),
    ...(await loadIdentity(db, account.id)),
  };
}

export async function logout(write: Write): Promise<void> {
  await write.db.deleteFrom('sessions').where('id', '=', write.actor.sessionId).execute();
  write.recheckSockets([write.actor.id]);
}
