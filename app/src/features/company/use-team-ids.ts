import { useMe } from '../../sync/context';

/** The active people who report to a member. */
export const useTeamIds = (memberId: string): string[] =>
  useMe()
    .colleagues.filter(({ managerId, active }) => active && managerId === memberId)
    .map(({ id }) => id);
