import type { DailyApprovals } from '@tam/core/daily/approvals';
import { rewardRoutes } from '@tam/core/rewards/contract';
import { recordInWords } from '@tam/core/rewards/words';
import { counted } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { ApprovalCard } from '../../ui/approval-card';
import { Inline } from '../../ui/layout';
import { OutcomeBar, useOutcome } from '../../ui/outcome';
import { ReasonButton } from '../../ui/reason-dialog';
import { Text } from '../../ui/text';
import { useSend } from '../../ui/use-write';

const CHOICES = [
  { status: 'rejected', label: 'Keep record', kind: 'secondary' },
  { status: 'approved', label: 'Void record', kind: 'primary' },
] as const;

/** Unlike other approvals, a dispute gets a written answer either way. */
function AnswerButtons({ id, name }: { id: string; name: string }): ReactNode {
  const send = useSend();
  const [outcome, follow] = useOutcome();
  if (outcome) return <OutcomeBar outcome={outcome} />;
  return (
    <Inline wrap>
      {CHOICES.map(({ status, label, kind }) => (
        <ReasonButton
          key={status}
          grow
          kind={kind}
          label={label}
          spokenLabel={`${label} of ${name}`}
          title={`Answer ${name}`}
          hint={`${name} will read this.`}
          onSubmit={(reason) =>
            follow(send(rewardRoutes.decideDispute, { id, status, reason }, `Answer ${name}'s dispute`))
          }
        />
      ))}
    </Inline>
  );
}

export function DisputeCard({ dispute }: { dispute: DailyApprovals['disputes'][number] }): ReactNode {
  const { id, points, reason, evidence } = dispute;
  const name = useNames()(dispute.memberId);
  return (
    <ApprovalCard
      name={name}
      summary={`${recordInWords(dispute)} · ${counted(points, 'point')}`}
      buttons={<AnswerButtons id={id} name={name} />}
    >
      <Text>“{reason}”</Text>
      <Text variant="small" tone="muted">
        {evidence}
      </Text>
    </ApprovalCard>
  );
}
