import { hasRole } from '@tam/core/company/roles';
import { countApprovals } from '@tam/core/team/approvals';
import { teamRoutes } from '@tam/core/team/contract';
import { useQuery } from '@tanstack/react-query';
import { useAccount, useMe } from '../../sync/context';

/** How much waits for this member's decision. Unlike `useRead`, it works outside of a screen. */
export function useApprovalCount(): number {
  const { data } = useQuery({
    ...useAccount().cache.optionsFor(teamRoutes.getApprovals, {}),
    enabled: hasRole(useMe().member, 'manager'),
    select: ({ answer }) => countApprovals(answer),
  });
  return data ?? 0;
}
