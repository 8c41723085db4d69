import type { CheckInApprovals } from '@tam/core/check-ins/approvals';
import { WAITING_STATUSES } from '@tam/core/check-ins/verdict';
import { sql, type SqlBool } from 'kysely';
import { MOST_TO_REVIEW, reviewedBy } from '../../access/review';
import type { Read } from '../../platform/context';
import { checkInsToReview } from './queries';

/** Spelled out rather than bound, so that a prepared statement can use the partial index. */
export const isWaiting = sql<SqlBool>`check_ins.status in (${sql.join(WAITING_STATUSES.map((status) => sql.lit(status)))})`;

export async function checkInApprovals(read: Read): Promise<CheckInApprovals> {
  const oldestFirst = checkInsToReview(read)
    .where('check_ins.companyId', '=', read.companyId)
    .where(reviewedBy(read.actor, 'members.id'))
    .orderBy('check_ins.at')
    .orderBy('check_ins.seq')
    .limit(MOST_TO_REVIEW);
  const [checkIns, worthALook] = await Promise.all([
    oldestFirst.where(isWaiting).execute(),
    oldestFirst.where(sql.ref<SqlBool>('check_ins.worthALook')).execute(),
  ]);
  return { checkIns, worthALook };
}
