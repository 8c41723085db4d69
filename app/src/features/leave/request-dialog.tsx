import { useNavigation } from '@react-navigation/native';
import { leaveRoutes } from '@tam/core/leave/contract';
import type { LeaveRequest } from '@tam/core/leave/entities';
import { spanInWords } from '@tam/core/leave/words';
import type { Instant } from '@tam/core/time/instants';
import { momentInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { useCanReview, useReviewerName } from '../../sync/use-reviewers';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Dialog } from '../../ui/dialog';
import { Stack } from '../../ui/layout';
import { ReasonButton } from '../../ui/reason-dialog';
import { Text } from '../../ui/text';
import { useAction, useSend } from '../../ui/use-write';
import { StatusLine } from './status-line';
import { useIsCancelQueued } from './use-is-cancel-queued';

interface Props {
  request: LeaveRequest;
  onClose: () => void;
}

interface StepProps {
  verb: string;
  by: string | null;
  at: Instant | null;
  reason: string | null;
}

function Step({ verb, by, at, reason }: StepProps): ReactNode {
  const { timezone } = useMe().company;
  const nameOf = useNames();
  const today = useDate();
  if (!by || !at) return null;
  return (
    <Stack gap="none">
      <Text variant="small" tone="muted">
        {verb} by {nameOf(by)} · {momentInWords(at, timezone, today)}
      </Text>
      {reason ? <Text selectable>{reason}</Text> : null}
    </Stack>
  );
}

function Actions({ request, onClose }: Props): ReactNode {
  const { navigate } = useNavigation();
  const mine = useMe().member.id === request.memberId;
  const canReview = useCanReview(request.memberId);
  const reviewerName = useReviewerName(request.memberId);
  const isCancelQueued = useIsCancelQueued(request.id);
  const send = useSend();
  async function cancel(reason?: string): Promise<void> {
    await send(
      leaveRoutes.cancelLeave,
      { id: request.id, reason },
      `Cancel the leave for ${spanInWords(request)}`,
    );
    onClose();
  }
  const withdraw = useAction(() => cancel());
  function openApprovals(): void {
    onClose();
    navigate('Approvals');
  }

  if (request.status === 'pending' && mine) {
    return (
      <ConfirmButton
        label="Cancel request"
        disabled={isCancelQueued}
        question="Cancel this request?"
        consequence="Its dates become free again."
        confirmLabel="Yes, cancel it"
        {...withdraw}
      />
    );
  }
  if (request.status === 'pending' && canReview)
    return <Button kind="primary" label="Decide in Approvals" onPress={openApprovals} />;
  if (request.status !== 'approved') return null;
  if (!canReview) return <Text tone="muted">To change this leave, ask {reviewerName} to cancel it.</Text>;
  return (
    <ReasonButton
      kind="danger"
      label="Cancel leave"
      disabled={isCancelQueued}
      title="Cancel approved leave"
      hint="Its dates become working days again, past ones too, and annual days are refunded."
      onSubmit={cancel}
    />
  );
}

/** A request with who did what to it, and what can still be done about it. */
export function RequestDialog({ request, onClose }: Props): ReactNode {
  return (
    <Dialog title={spanInWords(request, useDate())} onClose={onClose}>
      <StatusLine request={request} />
      <Step verb="Asked" by={request.authorId} at={request.createdAt} reason={request.reason} />
      <Step
        verb={request.status === 'rejected' ? 'Rejected' : 'Approved'}
        by={request.approverId}
        at={request.decidedAt}
        reason={request.decisionReason}
      />
      <Step
        verb="Cancelled"
        by={request.cancelledBy}
        at={request.cancelledAt}
        reason={request.cancelReason}
      />
      <Actions request={request} onClose={onClose} />
    </Dialog>
  );
}
