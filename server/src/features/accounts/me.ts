import type { Me, SignedIn } from '@tam/core/accounts/contract';
import { LOOK_AHEAD_DAYS } from '@tam/core/schedule/scheduled-day';
import { addDays } from '@tam/core/time/dates';
import type { Read } from '../../platform/context';
import type { Db } from '../../platform/database/connect';
import { loadSchedule } from '../../settlement/load-schedules';

/** A member and their company, as that member may see it. */
export async function loadIdentity(db: Db, memberId: string): Promise<Omit<SignedIn, 'token'>> {
  const member = await db
    .selectFrom('members')
    .selectAll()
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  const company = await db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', member.companyId)
    .executeTakeFirstOrThrow();
  return {
    member,
    company: { ...company, inviteCode: member.role === 'admin' ? company.inviteCode : undefined },
  };
}

export async function getMe(read: Read): Promise<Me> {
  const { db, actor, companyId, today } = read;
  const [identity, colleagues, workplaces, schedule] = await Promise.all([
    loadIdentity(db, actor.id),
    db
      .selectFrom('members')
      .select(['id', 'name', 'role', 'managerId', 'active'])
      .where('companyId', '=', companyId)
      .orderBy('name')
      .execute(),
    db
      .selectFrom('workplaces')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('archivedAt', 'is', null)
      .orderBy('seq')
      .execute(),
    loadSchedule(read, actor.id, { from: addDays(today, -2), to: addDays(today, 2 * LOOK_AHEAD_DAYS) }),
  ]);
  return { ...identity, colleagues, workplaces, schedule };
}
