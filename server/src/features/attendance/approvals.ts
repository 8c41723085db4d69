import type { AttendanceApprovals } from '@tam/core/attendance/approvals';
import { CONFIRMABLE_CAUSES } from '@tam/core/attendance/corrections';
import { sql, type SqlBool } from 'kysely';
import { MOST_TO_REVIEW, reviewedBy } from '../../access/review';
import type { Read } from '../../platform/context';

/** A day is left out while a correction of it waits, and once its month is locked: there is nothing to do on it. */
export async function attendanceApprovals({ db, actor, companyId }: Read): Promise<AttendanceApprovals> {
  const [corrections, days] = await Promise.all([
    db
      .selectFrom('corrections')
      .leftJoin('attendance_days as day', (join) =>
        join.onRef('day.memberId', '=', 'corrections.memberId').onRef('day.date', '=', 'corrections.date'),
      )
      .selectAll('corrections')
      .select('day.periods as recorded')
      .where('corrections.companyId', '=', companyId)
      .where('corrections.status', '=', sql.lit('pending'))
      .where(reviewedBy(actor, 'corrections.memberId'))
      .orderBy('seq')
      .limit(MOST_TO_REVIEW)
      .execute(),
    db
      .selectFrom('attendance_days as day')
      .selectAll()
      .where('companyId', '=', companyId)
      .where(
        sql<SqlBool>`"needsReview" and "reviewCauses" && ${CONFIRMABLE_CAUSES}
          and date > (select coalesce("lockedThrough", '-infinity') from companies where id = ${companyId})
          and not exists (
            select from corrections where "memberId" = day."memberId" and date = day.date and status = 'pending'
          )`,
      )
      .where(reviewedBy(actor, 'memberId'))
      .orderBy('date')
      .orderBy('memberId')
      .limit(MOST_TO_REVIEW)
      .execute(),
  ]);
  return { corrections: corrections.map((each) => ({ ...each, recorded: each.recorded ?? [] })), days };
}
