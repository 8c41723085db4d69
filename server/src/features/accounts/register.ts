import { randomUUID } from 'node:crypto';
import type { accountRoutes, SignedIn } from '@tam/core/accounts/contract';
import type { Role } from '@tam/core/company/roles';
import { badInput, Problem, refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import { localDate } from '@tam/core/time/zones';
import { loadPerson } from '../../access/people';
import type { Tx, Visit } from '../../platform/context';
import { transact } from '../../platform/transaction';
import { settle } from '../../settlement/settle';
import { createCompany } from '../company/create-company';
import { findByInviteCode } from '../company/invite-code';
import { assertUncommon, hashPassword } from './passwords';
import { admit } from './sign-in';
import { throttled } from './throttle';

type Registration = InputOf<typeof accountRoutes.register>;

interface Newcomer {
  name: string;
  email: string;
  passwordHash: string;
  role: Role;
}

const wrongCode = (): Problem =>
  badInput('inviteCode', 'That code is not valid. Ask your admin for the current one.');

async function addMember(
  tx: Tx,
  { name, role, email, passwordHash }: Newcomer,
  timezone: string,
): Promise<{ id: string; authUid: string }> {
  const { db, companyId, now } = tx;
  const member = { id: randomUUID(), authUid: randomUUID() };
  const startDate = localDate(now, timezone);
  await db
    .insertInto('members')
    .values({ ...member, companyId, name, role, joinedAt: now, startDate })
    .execute();
  await db
    .insertInto('accounts')
    .values({ authUid: member.authUid, email, passwordHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('authUid')
    .executeTakeFirstOrThrow(() =>
      refused('email_taken', 'That address has an account. Sign in instead.', 'email'),
    );
  await settle(tx, [member.id], { from: startDate });
  tx.hint('company', member.id, 'everyone');
  return member;
}

async function tellAdmins(tx: Tx, newcomerId: string): Promise<void> {
  const { name, reviewerIds } = await loadPerson(tx, newcomerId);
  for (const memberId of reviewerIds) {
    tx.notify({
      memberId,
      kind: 'member-joined',
      refId: newcomerId,
      title: `${name} has joined`,
      body: 'Set their role and manager.',
      link: `/admin/members/${newcomerId}`,
    });
  }
}

async function join(
  visit: Visit,
  { name, email, password }: Registration,
  inviteCode: string,
): Promise<SignedIn> {
  const { runtime, now } = visit;
  const invited = await throttled({ ...visit, purpose: 'invite-code', email }, () =>
    findByInviteCode(runtime.db, inviteCode),
  );
  if (!invited) throw wrongCode();
  const passwordHash = await hashPassword(password);

  return transact(runtime, { companyId: invited.companyId, now }, async (tx) => {
    // The code may have been replaced while this waited for the company's lock.
    const company = await findByInviteCode(tx.db, inviteCode);
    if (!company) throw wrongCode();
    const member = await addMember(tx, { name, email, passwordHash, role: 'employee' }, company.timezone);
    await tellAdmins(tx, member.id);
    return admit(tx, visit, member);
  });
}

async function found(
  visit: Visit,
  { name, email, password, companyName, timezone }: Registration,
): Promise<SignedIn> {
  const { runtime, now } = visit;
  if (!companyName) throw badInput('companyName', 'Enter a company name, or an invite code.');
  if (!runtime.settings.ALLOW_NEW_COMPANIES) {
    throw new Problem(
      403,
      'no_new_companies',
      'This server takes no new companies. Join with an invite code.',
    );
  }
  if (!timezone) throw badInput('timezone', 'Pick a time zone.');
  const passwordHash = await hashPassword(password);

  return transact(runtime, { companyId: randomUUID(), now }, async (tx) => {
    await createCompany(tx, companyName, timezone);
    return admit(tx, visit, await addMember(tx, { name, email, passwordHash, role: 'admin' }, timezone));
  });
}

export async function register(visit: Visit, input: Registration): Promise<SignedIn> {
  if (input.inviteCode && input.companyName) {
    throw badInput('inviteCode', 'Give an invite code or a company name, not both.');
  }
  assertUncommon(input.password);
  return input.inviteCode ? join(visit, input, input.inviteCode) : found(visit, input);
}
