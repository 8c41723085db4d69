import type { LeaveRequest } from '@tam/core/leave/entities';
import { costInWords } from '@tam/core/leave/words';
import type { ReactNode } from 'react';
import { useCanReview, useReviewerName } from '../../sync/use-reviewers';
import { Inline } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useIsCancelQueued } from './use-is-cancel-queued';

export function StatusLine({ request }: { request: LeaveRequest }): ReactNode {
  const reviewer = useReviewerName(request.memberId);
  const canReview = useCanReview(request.memberId);
  const isCancelQueued = useIsCancelQueued(request.id);
  const tags = {
    pending: { label: `Waiting for ${canReview ? 'you' : reviewer}`, tone: 'warn' },
    approved: { label: request.selfApproved ? 'Self-approved' : 'Approved', tone: 'good' },
    rejected: { label: 'Rejected', tone: 'bad' },
    cancelled: { label: 'Cancelled', tone: 'muted' },
  } as const;
  return (
    <Inline wrap>
      <Tag {...tags[request.status]} />
      {isCancelQueued && <Tag label="Cancellation not sent yet" tone="warn" />}
      <Text variant="small" tone="muted">
        {costInWords(request)}
      </Text>
    </Inline>
  );
}
