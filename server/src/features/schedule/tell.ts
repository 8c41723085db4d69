import type { Tx } from '../../platform/context';
import type { Notice } from '../../platform/notices';

/** Tells members that their schedule changed. */
export function tell(
  tx: Tx,
  memberIds: readonly string[],
  news: Pick<Notice, 'refId' | 'title' | 'body'>,
): void {
  for (const memberId of memberIds)
    tx.notify({ ...news, memberId, kind: 'schedule-changed', link: '/shifts' });
}
