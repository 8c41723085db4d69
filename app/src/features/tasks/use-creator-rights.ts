import type { Task } from '@tam/core/tasks/entities';
import { hasCreatorRights } from '@tam/core/tasks/rights';
import { useMe } from '../../sync/context';

/** Whether this member may edit, reassign, cancel and delete the task. */
export function useCreatorRights({ creatorId }: Task): boolean {
  const { member, colleagues } = useMe();
  const creator = colleagues.find(({ id }) => id === creatorId);
  return creator !== undefined && hasCreatorRights(member, creator);
}
