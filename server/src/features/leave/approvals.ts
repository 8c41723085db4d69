import type { LeaveApprovals, LeaveToDecide } from '@tam/core/leave/approvals';
import { remainingAfter } from '@tam/core/leave/balance';
import { sql } from 'kysely';
import { MOST_TO_REVIEW, reviewedBy } from '../../access/review';
import type { Read } from '../../platform/context';
import { loadLedgers } from './ledger';

const MOST_NAMES = 4;

const othersOff = sql<LeaveToDecide['othersOff']>`(
  select json_build_object(
    'names', coalesce((array_agg(
      other.name order by other."managerId" is distinct from members."managerId", other.name
    ))[1:${sql.lit(MOST_NAMES)}], '{}'),
    'count', count(*)
  )
  from members as other
  where other.active and other.id <> members.id and other.id in (
    select "memberId" from leave_requests
    where "companyId" = request."companyId" and status = 'approved'
      and "end" >= request.start and start <= request."end"
  )
)`;

/** The pending requests that the caller may decide, oldest first. */
export async function leaveApprovals(read: Read): Promise<LeaveApprovals> {
  const requests = await read.db
    .selectFrom('leave_requests as request')
    .innerJoin('members', 'members.id', 'request.memberId')
    .selectAll('request')
    .select(['members.name as memberName', othersOff.as('othersOff')])
    .where('request.companyId', '=', read.companyId)
    .where('status', '=', sql.lit('pending'))
    .where(reviewedBy(read.actor, 'request.memberId'))
    .orderBy('request.seq')
    .limit(MOST_TO_REVIEW)
    .execute();
  const ledgerOf = await loadLedgers(
    read,
    requests.map(({ memberId }) => memberId),
  );
  return {
    leaveRequests: requests.map((request) => ({
      ...request,
      balanceAfter:
        request.type === 'annual' ? remainingAfter(ledgerOf(request.memberId), request.charges) : [],
    })),
  };
}
