import { badInput, notFound, refused } from '../contract/problem';
import { addDays, latest, type LocalDate } from '../time/dates';
import type { Colleague, Member } from './entities';
import { hasRole } from './roles';

type Employment = Pick<Member, 'startDate' | 'endDate'>;

export const canManage = (member: Colleague): boolean => member.active && hasRole(member, 'manager');

export const isActiveAdmin = (member: Colleague): boolean => member.active && member.role === 'admin';

const isLastAdmin = (everyone: Colleague[], member: Colleague): boolean =>
  isActiveAdmin(member) && !everyone.some((other) => other.id !== member.id && isActiveAdmin(other));

/** The active managers and admins, but for the member and anyone below them. */
export function possibleManagers(everyone: Colleague[], memberId: string): Colleague[] {
  const managerOf = new Map(everyone.map(({ id, managerId }) => [id, managerId]));
  const leadsToMember = (id: string | null | undefined): boolean =>
    id ? id === memberId || leadsToMember(managerOf.get(id)) : false;
  return everyone.filter((other) => canManage(other) && !leadsToMember(other.id));
}

function assertManagerFits(everyone: Colleague[], member: Colleague): void {
  const manager = everyone.find((other) => other.id === member.managerId);
  if (!manager) throw notFound('manager');
  if (!canManage(manager)) {
    throw refused('not_a_manager', `${manager.name} is not an active manager or admin.`, 'managerId');
  }
  if (!possibleManagers(everyone, member.id).includes(manager)) {
    const detail =
      manager.id === member.id
        ? 'Nobody can be their own manager.'
        : `${manager.name} reports to ${member.name}, so cannot be their manager.`;
    throw refused('manager_cycle', detail, 'managerId');
  }
}

export function assertMemberChange(everyone: Colleague[], before: Member, after: Member): void {
  if (isLastAdmin(everyone, before) && !isActiveAdmin(after)) {
    const detail = `${before.name} is the only admin. Make someone else an admin first.`;
    throw refused('last_admin', detail, after.active ? 'role' : 'active');
  }
  if (after.managerId && after.managerId !== before.managerId) assertManagerFits(everyone, after);
  if (after.endDate && after.endDate < after.startDate) {
    const field = after.endDate === before.endDate ? 'startDate' : 'endDate';
    throw badInput(field, 'The last day cannot come before the first day.');
  }
}

/** The earliest day that a change of start or end date adds or takes away, if there is one. */
export function firstDayAffected(
  before: Employment,
  after: Employment,
  joinedOn: LocalDate,
): LocalDate | null {
  const edges = [
    ({ startDate }: Employment) => latest(joinedOn, startDate),
    ({ endDate }: Employment) => endDate && latest(joinedOn, addDays(endDate, 1)),
  ];
  const moved = edges.flatMap((edge) => (edge(before) === edge(after) ? [] : [edge(before), edge(after)]));
  return moved.filter((date) => date !== null).sort()[0] ?? null;
}
