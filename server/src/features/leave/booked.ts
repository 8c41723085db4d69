import type { LeaveSpan } from '@tam/core/leave/halves';
import type { DateRange } from '@tam/core/time/dates';
import { sql, type SqlBool } from 'kysely';
import type { Scope } from '../../platform/context';
import { statement } from '../../platform/database/statement';

type Booked = LeaveSpan & { id: string; status: 'pending' | 'approved' };

/** Spelled out, so that the partial index of each status can serve it. */
export const isBooked = sql<SqlBool>`(status = 'pending' or status = 'approved')`;

const selectBooked = statement(
  ({ companyId, memberId, from, to }: DateRange & { companyId: string; memberId: string }) => sql<Booked>`
    select id, status, start, "end", "halfStart", "halfEnd" from leave_requests
    where "companyId" = ${companyId} and "memberId" = ${memberId} and ${isBooked}
      and "end" >= ${from} and start <= ${to}
  `,
);

/** A member's pending and approved leave that touches these dates. */
export const loadBooked = async (
  { db, companyId }: Scope,
  memberId: string,
  { from, to }: DateRange,
): Promise<Booked[]> => (await db.executeQuery(selectBooked({ companyId, memberId, from, to }))).rows;
