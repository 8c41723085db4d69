import { CONFIRMABLE_CAUSES } from '@tam/core/attendance/corrections';
import type { MonthClosing, UnresolvedItem } from '@tam/core/reports/entities';
import { addDays, latest, type DateRange, type LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import { instantAt, localDate } from '@tam/core/time/zones';
import { sql } from 'kysely';
import type { Read } from '../../platform/context';
import { isWaiting } from '../check-ins/approvals';
import { awaitsRepair } from '../daily/approvals';

const MOST_ITEMS = 200;

/** What still awaits a reviewer on these dates. Locked days know nothing of the check-ins that came after the lock. */
export async function loadUnresolved(
  { db, companyId, actor }: Read,
  { from, to }: DateRange,
  { locked, closesAt }: Pick<MonthClosing, 'locked' | 'closesAt'>,
): Promise<Pick<MonthClosing, 'unresolved' | 'unresolvedCount'>> {
  const midnight = (date: LocalDate): Instant => instantAt(date, '00:00', actor.timezone);
  const { rows } = await sql<UnresolvedItem & { at: Instant | null; total: number }>`
    with dated (kind, "companyId", "memberId", date) as (
      select 'day', "companyId", "memberId", date from attendance_days
      where "needsReview" and "reviewCauses" && ${CONFIRMABLE_CAUSES}
      union all
      select 'check-in', "companyId", "memberId", date from attendance_days
      where "needsReview" and 'undecided_check_in' = any("reviewCauses")
      union all
      select 'correction', "companyId", "memberId", date from corrections where status = 'pending'
      union all
      select 'leave', "companyId", "memberId", greatest(start, ${from}) from leave_requests
      where status = 'pending' and "end" >= ${from}
      union all
      select 'late-sync', "companyId", "memberId", date from late_syncs where ${awaitsRepair}
      union all
      select 'dispute', disputes."companyId", disputes."memberId", record.date
      from disputes join discipline_records as record on record.id = "recordId"
      where status = 'pending' and record."voidedAt" is null
    ), waiting as (
      select kind, "memberId", date, null::timestamptz as at from dated
      where "companyId" = ${companyId} and date between ${from} and ${to}
      union all
      select 'check-in', "memberId", at::date, at from check_ins
      where ${locked} and "companyId" = ${companyId} and ${isWaiting} and 'month_locked' = any(reasons)
        and at >= ${midnight(from)} and at < ${latest(midnight(addDays(to, 1)), closesAt)}
    )
    select waiting.*, name, count(*) over () as total
    from waiting join members on members.id = "memberId"
    order by date, name, kind limit ${MOST_ITEMS}
  `.execute(db);
  return {
    unresolved: rows.map((row) => (row.at ? { ...row, date: localDate(row.at, actor.timezone) } : row)),
    unresolvedCount: rows[0]?.total ?? 0,
  };
}
