import { useParams } from '../../navigation/screens';
import { useMe, useNames } from '../../sync/context';

/** Whose days the screen shows. Both are absent for one's own. */
export function useShownMember(): { memberId?: string; name?: string } {
  const { memberId } = useParams();
  const me = useMe().member;
  const nameOf = useNames();
  return memberId && memberId !== me.id ? { memberId, name: nameOf(memberId) } : {};
}
