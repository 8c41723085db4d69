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

type AbsenceTuple = [
  memberId: string,
  memberName: string,
  managerId: string | null,
  start: string,
  end: string,
];

/** Loads the approved leave of active members that may overlap any of `requests`, oldest request first. */
async function loadApprovedAbsences({ db, companyId }: Read, requests: Absence[]): Promise<Absence[]> {
  if (requests.length === 0) return [];
  const from = requests.map(({ start }) => start).reduce(earliest);
  const to = requests.map(({ end }) => end).reduce(latest);
  // The row count grows with the company, and one JSON value parses faster than many rows.
  const { rows } = await sql<{ tuples: AbsenceTuple[] }>`
    select to_json(array(
      select array["memberId"::text, name, "managerId"::text, start::text, "end"::text]
      from leave_requests as request join members on members.id = request."memberId"
      where request."companyId" = ${companyId} and status = 'approved' and "end" >= ${from} and start <= ${to}
        and members."companyId" = ${companyId} and active
      order by request.seq
    )) as tuples
  `.execute(db);
  return rows
    .flatMap(({ tuples }) => tuples)
    .map(([memberId, memberName, managerId, start, end]) => ({
      memberId,
      memberName,
      managerId,
      start,
      end,
    }));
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
    loadApprovedAbsences(read, requests),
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
