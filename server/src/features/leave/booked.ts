import type { LeaveSpan } from '@tam/core/leave/halves';
import type { DateRange } from '@tam/core/time/dates';
import { sql, type SqlBool } from 'kysely';
import type { Scope } from '../../platform/context';

type Booked = LeaveSpan & { id: string };

/** Spelled out, so that the partial index of each status can serve it. */
export const isBooked = sql<SqlBool>`(status = 'pending' or status = 'approved')`;

/** A member's pending and approved leave that touches these dates. */
export async function loadBooked(
  { db, companyId }: Scope,
  memberId: string,
  { from, to }: DateRange,
): Promise<Booked[]> {
  const { rows } = await sql<Booked>`
    select id, start, "end", "halfStart", "halfEnd" from leave_requests
    where "companyId" = ${companyId} and "memberId" = ${memberId} and ${isBooked}
      and "end" >= ${from} and start <= ${to}
  `.execute(db);
  return rows;
}
