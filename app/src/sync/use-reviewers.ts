import type { Colleague } from '@tam/core/company/entities';
import { useMe } from './context';

/** A member's manager, then the admins. An admin with no other reviewer decides their own items. */
function useReviewers(memberId?: string): Colleague[] {
  const { member: me, colleagues } = useMe();
  const member = colleagues.find(({ id }) => id === memberId) ?? me;
  const others = [
    ...colleagues.filter(({ id }) => id === member.managerId),
    ...colleagues.filter(({ id, role, active }) => role === 'admin' && active && id !== member.id),
  ];
  return others.length > 0 ? others : [member];
}

/** The name for "Waiting for …", on the items of a member or, by default, one's own. */
export const useReviewerName = (memberId?: string): string => useReviewers(memberId)[0]?.name ?? 'an admin';

/** Whether to offer a reviewer's actions on a member's items. The server has the last word. */
export function useCanReview(memberId: string): boolean {
  const me = useMe().member;
  return useReviewers(memberId).some(({ id }) => id === me.id);
}
