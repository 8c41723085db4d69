import type { DailyApprovals } from '@tam/core/daily/approvals';
import { sql, type SqlBool } from 'kysely';
import { reviewedBy } from '../../access/review';
import type { Read } from '../../platform/context';

const MOST_LISTED = 200;

/** An excused day has nothing left to repair, and a void record nothing left to dispute. */
export async function dailyApprovals({ db, companyId, actor }: Read): Promise<DailyApprovals> {
  const [lateSyncs, disputes] = await Promise.all([
    db
      .selectFrom('late_syncs')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('status', '=', sql.lit('pending'))
      .where(reviewedBy(actor, 'late_syncs.memberId'))
      .where(
        sql<SqlBool>`not exists (
          select from excused_days where "memberId" = late_syncs."memberId" and date = late_syncs.date)`,
      )
      .orderBy('seq')
      .limit(MOST_LISTED)
      .execute(),
    db
      .selectFrom('disputes')
      .innerJoin('discipline_records as record', 'record.id', 'disputes.recordId')
      .selectAll('disputes')
      .select(['record.date', 'record.kind', 'record.points', 'record.evidence'])
      .where('disputes.companyId', '=', companyId)
      .where('disputes.status', '=', sql.lit('pending'))
      .where('record.voidedAt', 'is', null)
      .where(reviewedBy(actor, 'disputes.memberId'))
      .orderBy('disputes.seq')
      .limit(MOST_LISTED)
      .execute(),
  ]);
  return { lateSyncs, disputes };
}
