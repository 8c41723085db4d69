import type { DailyApprovals } from '@tam/core/daily/approvals';
import { rewardRoutes } from '@tam/core/rewards/contract';
import { recordInWords } from '@tam/core/rewards/words';
import { counted } from '@tam/core/time/words';
import { useState, type ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { ApprovalCard } from '../../ui/approval-card';
import { Inline, Stack } from '../../ui/layout';
import { ReasonButton } from '../../ui/reason-dialog';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useSend } from '../../ui/use-write';

const CHOICES = [
  { status: 'rejected', label: 'Keep record', kind: 'secondary' },
  { status: 'approved', label: 'Void record', kind: 'primary' },
] as const;

/** Unlike other approvals, a dispute gets a written answer either way. */
export function DisputeCard({ dispute }: { dispute: DailyApprovals['disputes'][number] }): ReactNode {
  const { id, points, evidence } = dispute;
  const name = useNames()(dispute.memberId);
  const send = useSend();
  const [outcome, setOutcome] = useState<string>();
  async function answer(status: 'approved' | 'rejected', reason: string): Promise<void> {
    const sent = await send(rewardRoutes.decideDispute, { id, status, reason }, `Answer ${name}'s dispute`);
    setOutcome(sent ? 'Answered' : 'Not sent yet');
  }
  return (
    <ApprovalCard name={name} summary={`${recordInWords(dispute)} · ${counted(points, 'point')}`}>
      <Stack gap="xs">
        <Text>“{dispute.reason}”</Text>
        <Text variant="small" tone="muted">
          {evidence}
        </Text>
      </Stack>
      <Inline wrap>
        {outcome ? (
          <Tag label={outcome} />
        ) : (
          CHOICES.map(({ status, label, kind }) => (
            <ReasonButton
              key={status}
              grow
              kind={kind}
              label={label}
              spokenLabel={`${label} of ${name}`}
              title={`Answer ${name}`}
              hint={`${name} will read this.`}
              onSubmit={(reason) => answer(status, reason)}
            />
          ))
        )}
      </Inline>
    </ApprovalCard>
  );
}
