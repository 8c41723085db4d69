import type { LeaveApprovals, LeaveToDecide } from '@tam/core/leave/approvals';
import { remainingAfter } from '@tam/core/leave/balance';
import { earliest, latest } from '@tam/core/time/dates';
import { sql } from 'kysely';
import { MOST_TO_REVIEW, reviewedBy } from '../../access/review';
import type { Read } from '../../platform/context';
import { loadLedgers } from './ledger';

const MOST_NAMES = 4;

type Absence = Pick<LeaveToDecide, 'memberId' | 'memberName' | 'start' | 'end'> & {
  managerId: string | null;
};

/** The approved leave of active members that may overlap any of these requests, by name. */
async function approvedAround({ db, companyId }: Read, requests: Absence[]): Promise<Absence[]> {
  if (requests.length === 0) return [];
  return (
    db
      .selectFrom('leave_requests as request')
      .innerJoin('members', 'members.id', 'request.memberId')
      .select(['memberId', 'name as memberName', 'managerId', 'start', 'end'])
      .where('request.companyId', '=', companyId)
      .where('status', '=', sql.lit('approved'))
      .where('end', '>=', requests.map(({ start }) => start).reduce(earliest))
      .where('start', '<=', requests.map(({ end }) => end).reduce(latest))
      // Without this filter, the hash join reads the members of all companies.
      .where('members.companyId', '=', companyId)
      .where('active', '=', true)
      .orderBy('name')
      .execute()
  );
}

/** The requester's own team is named first. */
function othersOff(request: Absence, approved: Absence[]): LeaveToDecide['othersOff'] {
  const overlapping = approved.filter(
    ({ memberId, start, end }) =>
      end >= request.start && start <= request.end && memberId !== request.memberId,
  );
  const others = [...new Map(overlapping.map((other) => [other.memberId, other])).values()];
  const isTeammate = (other: Absence): boolean => other.managerId === request.managerId;
  const ranked = [...others.filter(isTeammate), ...others.filter((other) => !isTeammate(other))];
  return { names: ranked.slice(0, MOST_NAMES).map((other) => other.memberName), count: others.length };
}

/** The pending requests that the caller may decide, oldest first. */
export async function leaveApprovals(read: Read): Promise<LeaveApprovals> {
  const requests = await read.db
    .selectFrom('leave_requests as request')
    .innerJoin('members', 'members.id', 'request.memberId')
    .selectAll('request')
    .select(['members.name as memberName', 'managerId'])
    .where('request.companyId', '=', read.companyId)
    .where('status', '=', sql.lit('pending'))
    .where(reviewedBy(read.actor, 'request.memberId'))
    .orderBy('request.seq')
    .limit(MOST_TO_REVIEW)
    .execute();
  const memberIds = requests.map(({ memberId }) => memberId);
  const [ledgerOf, approved] = await Promise.all([
    loadLedgers(read, memberIds),
    approvedAround(read, requests),
  ]);
  return {
    leaveRequests: requests.map((request) => ({
      ...request,
      othersOff: othersOff(request, approved),
      balanceAfter:
        request.type === 'annual' ? remainingAfter(ledgerOf(request.memberId), request.charges) : [],
    })),
  };
}
