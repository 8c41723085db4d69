import type { LeaveRequest } from '@tam/core/leave/entities';
import { costInWords } from '@tam/core/leave/words';
import type { ReactNode } from 'react';
import { useReviewerName } from '../../sync/use-reviewers';
import { Inline } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

export function StatusLine({ request }: { request: LeaveRequest }): ReactNode {
  const tags = {
    pending: { label: `Waiting for ${useReviewerName(request.memberId)}`, tone: 'warn' },
    approved: { label: request.selfApproved ? 'Self-approved' : 'Approved', tone: 'good' },
    rejected: { label: 'Rejected', tone: 'bad' },
    cancelled: { label: 'Cancelled', tone: 'muted' },
  } as const;
  return (
    <Inline wrap>
      <Tag {...tags[request.status]} />
      <Text variant="small" tone="muted">
        {costInWords(request)}
      </Text>
    </Inline>
  );
}
