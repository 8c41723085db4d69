import type { Person } from '../../access/people';
import { askedToReview } from '../../access/review';
import type { Tx } from '../../platform/context';
import type { Notice } from '../../platform/notices';

/** Notifies the reviewers who decide for `person` of a new item in Approvals. */
export function notifyReviewers(
  tx: Tx,
  person: Person,
  notice: Pick<Notice, 'refId' | 'title' | 'body' | 'key'>,
): void {
  for (const memberId of askedToReview(person)) {
    tx.notify({ ...notice, memberId, kind: 'approval-needed', link: '/approvals' });
  }
}
