import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './avatar';
import { Button } from './button';
import { Inline, Stack } from './layout';
import { OutcomeBar, useOutcome } from './outcome';
import { ReasonButton } from './reason-dialog';
import { Section } from './section';
import { Text } from './text';
import { useWide } from './theme';
import { useAction } from './use-write';

interface CardProps {
  name: string;
  summary: string;
  /** Under the facts on a phone, and beside them at a desk. */
  buttons: ReactNode;
  children: ReactNode;
}

/** Something of one member's to decide, with all that it takes to decide it unopened. */
export function ApprovalCard({ name, summary, buttons, children }: CardProps): ReactNode {
  const wide = useWide();
  return (
    <Section padded>
      <Stack style={wide && { flexDirection: 'row', alignItems: 'flex-start' }}>
        <Stack grow={wide} gap="sm">
          <Inline gap="md">
            <Avatar name={name} />
            <Stack grow gap="none">
              <Text variant="strong">{name}</Text>
              <Text variant="small" tone="muted">
                {summary}
              </Text>
            </Stack>
          </Inline>
          <Stack gap="xs">{children}</Stack>
        </Stack>
        <View style={wide && { minWidth: 250, maxWidth: '50%' }}>{buttons}</View>
      </Stack>
    </Section>
  );
}

interface DecisionProps {
  /** What is decided, to follow the verb: "Anna's leave". */
  subject: string;
  /** Gives what `useSend` gives. */
  decide: (decision: { status: 'approved' | 'rejected'; reason?: string }) => Promise<unknown>;
  approveLabel?: string;
}

/** Approve in one tap, or reject with a reason. */
export function DecisionButtons({ subject, decide, approveLabel = 'Approve' }: DecisionProps): ReactNode {
  const [outcome, follow] = useOutcome();
  const approve = useAction(() => follow(decide({ status: 'approved' })));
  if (outcome) return <OutcomeBar outcome={outcome} />;
  return (
    <Inline wrap>
      <ReasonButton
        grow
        label="Reject"
        spokenLabel={`Reject ${subject}`}
        title={`Reject ${subject}`}
        hint="They will read this."
        onSubmit={(reason) => follow(decide({ status: 'rejected', reason }))}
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
