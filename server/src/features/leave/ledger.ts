import { notFound } from '@tam/core/contract/problem';
import type { LeaveLedger } from '@tam/core/leave/balance';
import { yearOf, type LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import { localDate } from '@tam/core/time/zones';
import { sql, type RawBuilder } from 'kysely';
import type { Read } from '../../platform/context';
import { inCompany, listOf } from '../../platform/database/sql';
import { statement } from '../../platform/database/statement';

type LedgerRow = Omit<LeaveLedger, 'firstYear'> & { id: string; joinedAt: Instant; startDate: LocalDate };

const annualDays = (status: 'approved' | 'pending'): RawBuilder<unknown> =>
  listOf(sql`
    select charge.year, sum(charge.days) as days
    from leave_requests, jsonb_to_recordset(charges) as charge (year integer, days numeric)
    where "memberId" = members.id and type = 'annual' and status = ${status} group by 1`);

const ledgerColumns = sql`
  members.id, "joinedAt", "startDate",
  json_build_object('leaveDaysPerYear', "leaveDaysPerYear", 'carryOverMaxDays', "carryOverMaxDays") as terms,
  ${listOf(sql`
    select "throughYear", "leaveDaysPerYear", "carryOverMaxDays" from past_leave_terms
    where "companyId" = companies.id order by 1`)} as "pastTerms",
  ${listOf(sql`
    select "fromYear", days from leave_allowances where "memberId" = members.id order by 1`)} as "ownAllowances",
  ${listOf(sql`select year, days from leave_adjustments where "memberId" = members.id`)} as adjustments,
  ${annualDays('approved')} as taken,
  ${annualDays('pending')} as pending`;

const selectLedgers = statement(
  ({ companyId, ids }: { companyId: string; ids: string[] }) => sql<LedgerRow>`
    select ${ledgerColumns}
    from companies, members
    where companies.id = ${companyId} and members.id = any(${ids}) and ${inCompany(companyId)}
  `,
);

/** Loads any number of ledgers in one query, and looks one up. A member of another company is a 404. */
export async function loadLedgers(
  { db, companyId, actor }: Read,
  memberIds: readonly string[],
): Promise<(memberId: string) => LeaveLedger> {
  const { rows } = await db.executeQuery(selectLedgers({ companyId, ids: [...new Set(memberIds)] }));
  const byId = new Map(rows.map((row) => [row.id, row]));
  return (memberId) => {
    const row = byId.get(memberId);
    if (!row) throw notFound('member');
    const joinedOn = localDate(row.joinedAt, actor.timezone);
    return { ...row, firstYear: Math.max(yearOf(joinedOn), yearOf(row.startDate)) };
  };
}

export const loadLedger = async (read: Read, memberId: string): Promise<LeaveLedger> =>
  (await loadLedgers(read, [memberId]))(memberId);
