import { useParams } from '../../navigation/screens';
import { useMe, useNames } from '../../sync/context';

interface ShownMember {
  memberId: string;
  isSelf: boolean;
  /** Undefined if `isSelf`. */
  name: string | undefined;
}

/** Resolves the route's `memberId` parameter, which defaults to the signed-in member. */
export function useShownMember(): ShownMember {
  const selfId = useMe().member.id;
  const { memberId = selfId } = useParams();
  const nameOf = useNames();
  const isSelf = memberId === selfId;
  return { memberId, isSelf, name: isSelf ? undefined : nameOf(memberId) };
}
