import { useState, type ReactNode } from 'react';
import { Avatar } from './avatar';
import { Button } from './button';
import { Inline, Stack } from './layout';
import { ReasonButton } from './reason-dialog';
import { Section } from './section';
import { Tag } from './tag';
import { Text } from './text';
import { useAction } from './use-write';

/** Something of one member's to decide, with all that it takes to decide it unopened. */
export function ApprovalCard({
  name,
  summary,
  children,
}: {
  name: string;
  summary: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Section padded>
      <Inline gap="md">
        <Avatar name={name} />
        <Stack grow gap="none">
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            {summary}
          </Text>
        </Stack>
      </Inline>
      {children}
    </Section>
  );
}

interface Decision {
  status: 'approved' | 'rejected';
  reason?: string;
}

interface DecisionProps {
  /** What is decided, to follow the verb: "Anna's leave". */
  subject: string;
  /** Gives what `useSend` gives. */
  decide: (decision: Decision) => Promise<unknown>;
  approveLabel?: string;
}

const OUTCOMES = {
  approved: { label: 'Approved', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'bad' },
  unsent: { label: 'Not sent yet', tone: 'warn' },
} as const;

/** Approve in one tap, or reject with a reason. */
export function DecisionButtons({ subject, decide, approveLabel = 'Approve' }: DecisionProps): ReactNode {
  const [outcome, setOutcome] = useState<keyof typeof OUTCOMES>();
  const send = async (decision: Decision): Promise<void> =>
    setOutcome((await decide(decision)) === null ? 'unsent' : decision.status);
  const approve = useAction(() => send({ status: 'approved' }));
  if (outcome)
    return (
      <Inline style={{ minHeight: 44 }}>
        <Tag {...OUTCOMES[outcome]} />
      </Inline>
    );
  return (
    <Inline wrap>
      <ReasonButton
        grow
        label="Reject"
        spokenLabel={`Reject ${subject}`}
        title={`Reject ${subject}`}
        onSubmit={(reason) => send({ status: 'rejected', reason })}
      />
      <Button
        grow
        kind="primary"
        label={approveLabel}
        spokenLabel={`${approveLabel} ${subject}`}
        {...approve}
      />
    </Inline>
  );
}
