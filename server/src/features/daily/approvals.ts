import type { DailyApprovals } from '@tam/core/daily/approvals';
import { sql, type SqlBool } from 'kysely';
import { MOST_TO_REVIEW, reviewedBy } from '../../access/review';
import type { Read } from '../../platform/context';

/** On a row of `late_syncs`. An excused day has nothing left to repair. */
export const awaitsRepair = sql<SqlBool>`status = 'pending' and (points > 0 or "costsStreak") and not exists (
  select from excused_days where "memberId" = late_syncs."memberId" and date = late_syncs.date)`;

/** A void record has nothing left to dispute. */
export async function dailyApprovals({ db, companyId, actor }: Read): Promise<DailyApprovals> {
  const [lateSyncs, disputes] = await Promise.all([
    db
      .selectFrom('late_syncs')
      .selectAll()
      .where('companyId', '=', companyId)
      .where(awaitsRepair)
      .where(reviewedBy(actor, 'late_syncs.memberId'))
      .orderBy('seq')
      .limit(MOST_TO_REVIEW)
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
      .limit(MOST_TO_REVIEW)
      .execute(),
  ]);
  return { lateSyncs, disputes };
}
