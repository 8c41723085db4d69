import { isDeepStrictEqual } from 'node:util';
import { changesBetween, type FieldWords } from '@tam/core/company/audit';
import type { companyRoutes } from '@tam/core/company/contract';
import type { Colleague, Member } from '@tam/core/company/entities';
import { assertMemberChange, canManage, isActiveAdmin } from '@tam/core/company/membership';
import { ROLE_NAMES, yesOrNo } from '@tam/core/company/words';
import { notAllowed } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import { spellDate } from '@tam/core/time/dates';
import { audit } from '../../platform/audit';
import type { Write } from '../../platform/context';
import { endSessions } from '../../platform/sessions';
import { saveEmployment } from './employment';
import { rotateInviteCode } from './invite-code';
import { loadManagers, loadMember } from './members';

type Edit = InputOf<typeof companyRoutes.updateMember>;

const fullDate = (date: string | null): string | null => date && spellDate(date, 'D MMM YYYY');

const memberWords = (managers: Colleague[]): FieldWords<Required<Omit<Edit, 'id'>>> => ({
  name: ['Name', String],
  role: ['Role', (role) => ROLE_NAMES[role]],
  managerId: ['Manager', (id) => managers.find((member) => member.id === id)?.name ?? null],
  active: ['Active', yesOrNo],
  clocksIn: ['Clocks in', yesOrNo],
  plansDaily: ['Plans and reports daily', yesOrNo],
  startDate: ['First day', fullDate],
  endDate: ['Last day', fullDate],
});

/** The admins review them until they have a new manager. Handing them up the line would widen who sees them. */
async function releaseReports(write: Write, manager: Member): Promise<void> {
  const released = await write.db
    .updateTable('members')
    .set({ managerId: null })
    .where('companyId', '=', write.companyId)
    .where('managerId', '=', manager.id)
    .returning('name')
    .execute();
  if (released.length === 0) return;
  await audit(write, {
    kind: 'member',
    summary: `Handed the people of ${manager.name} to the admins`,
    memberId: manager.id,
    changes: released.map(({ name }) => ({ label: `Manager of ${name}`, from: manager.name, to: null })),
  });
}

export async function updateMember(write: Write, { id, ...asked }: Edit): Promise<Member> {
  const [managers, before] = await Promise.all([
    loadManagers(write, asked.managerId ?? null),
    loadMember(write, id),
  ]);
  // The actor may have been demoted while this waited for the company's lock.
  if (!managers.some((member) => member.id === write.actor.id && isActiveAdmin(member))) throw notAllowed();

  const isRehired = asked.active && !before.active && before.endDate !== null && before.endDate < write.today;
  const edit = isRehired ? { endDate: null, ...asked } : asked;
  const after = { ...before, ...edit };
  assertMemberChange(managers, before, after);
  if (isDeepStrictEqual(before, after)) return before;

  await write.db.updateTable('members').set(edit).where('id', '=', id).execute();
  await saveEmployment(write, before, after);
  const changes = changesBetween(memberWords(managers), before, after);
  const verb = before.active === after.active ? 'Changed' : after.active ? 'Reactivated' : 'Deactivated';
  await audit(write, { kind: 'member', summary: `${verb} ${after.name}`, memberId: id, changes });
  if (canManage(before) && !canManage(after)) await releaseReports(write, after);
  if (before.active && !after.active) await Promise.all([endSessions(write, id), rotateInviteCode(write)]);
  write.hint('company', id, 'everyone');
  return loadMember(write, id);
}
