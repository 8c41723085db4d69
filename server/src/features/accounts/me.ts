import type { Me, SignedIn } from '@tam/core/accounts/contract';
import type { Member } from '@tam/core/company/entities';
import { LOOK_AHEAD_DAYS } from '@tam/core/schedule/scheduled-day';
import { addDays } from '@tam/core/time/dates';
import { audit } from '../../platform/audit';
import type { Read, Scope, Write } from '../../platform/context';
import { loadSchedule } from '../../settlement/load-schedules';
import { loadCompany } from '../company/load-company';
import { loadColleagues } from '../company/members';
import { selectWorkplaces } from '../company/workplaces';

const loadOwnMember = ({ db }: Scope, id: string): Promise<Member> =>
  db.selectFrom('members').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** A member and their company, as that member may see it. */
export async function loadIdentity(scope: Scope, memberId: string): Promise<Omit<SignedIn, 'token'>> {
  const member = await loadOwnMember(scope, memberId);
  return { member, company: await loadCompany(scope, member.role) };
}

export async function getMe(read: Read): Promise<Me> {
  const { actor, today } = read;
  const [identity, colleagues, workplaces, schedule] = await Promise.all([
    loadIdentity(read, actor.id),
    loadColleagues(read),
    selectWorkplaces(read).orderBy('seq').execute(),
    loadSchedule(read, actor.id, { from: addDays(today, -2), to: addDays(today, 2 * LOOK_AHEAD_DAYS) }),
  ]);
  return { ...identity, colleagues, workplaces, schedule };
}

/** Recorded, because payroll knows people by name. */
export async function updateMe(write: Write, { name }: { name: string }): Promise<Member> {
  const { id } = write.actor;
  const [, member] = await Promise.all([write.lock([id]), loadOwnMember(write, id)]);
  if (member.name === name) return member;
  await write.db.updateTable('members').set({ name }).where('id', '=', id).execute();
  const changes = [{ label: 'Name', from: member.name, to: name }];
  await audit(write, { kind: 'member', summary: 'Changed their own name', memberId: id, changes });
  write.hint('company', id, 'everyone');
  return { ...member, name };
}
