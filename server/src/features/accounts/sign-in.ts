import type { accountRoutes, SignedIn } from '@tam/core/accounts/contract';
import { Problem } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { Tx, Visit, Write } from '../../platform/context';
import { startSession } from '../../platform/sessions';
import { transact } from '../../platform/transaction';
import { findAccount, type Account } from './account';
import { loadIdentity } from './me';
import { rememberNetwork } from './networks';
import { passwordMatches } from './passwords';
import { throttled } from './throttle';

type Credentials = InputOf<typeof accountRoutes.login>;

const WRONG = 'Wrong e-mail address or password.';
const wrongPassword = (): Problem => new Problem(401, 'wrong_password', WRONG, { password: WRONG });

/** The last step of both registering and signing in. */
export async function admit(
  tx: Tx,
  visit: Visit,
  member: { id: string; authUid: string },
): Promise<SignedIn> {
  const [token, identity] = await Promise.all([
    startSession(tx, member),
    loadIdentity(tx, member.id),
    rememberNetwork(tx, visit),
  ]);
  return { token, ...identity };
}

/** The account, where the password is right. */
export const checkPassword = (visit: Visit, { email, password }: Credentials): Promise<Account | undefined> =>
  throttled({ ...visit, purpose: 'password', email }, async () => {
    const account = await findAccount(visit.runtime.db, email);
    return (await passwordMatches(account?.passwordHash, password)) ? account : undefined;
  });

export async function login(visit: Visit, credentials: Credentials): Promise<SignedIn> {
  const checked = await checkPassword(visit, credentials);
  if (!checked) throw wrongPassword();

  return transact(visit.runtime, { companyId: checked.companyId, now: visit.now }, async (tx) => {
    // A password change or deactivation during the slow check would otherwise miss this new token.
    const [, account] = await Promise.all([tx.lock([checked.id]), findAccount(tx.db, checked.email)]);
    if (account?.passwordHash !== checked.passwordHash) throw wrongPassword();
    if (!account.active) {
      throw new Problem(401, 'deactivated', 'This account is deactivated. Ask your admin to reactivate it.');
    }
    return admit(tx, visit, account);
  });
}

export async function logout(write: Write): Promise<void> {
  await write.db.deleteFrom('sessions').where('id', '=', write.actor.sessionId).execute();
  write.recheckSockets([write.actor.id]);
}
