import { checkInRoutes } from '@tam/core/check-ins/contract';
import type { CheckInToReview } from '@tam/core/check-ins/entities';
import { awaitsDecision } from '@tam/core/check-ins/verdict';
import { CHECK_IN_NAMES } from '@tam/core/check-ins/words';
import type { ReactNode } from 'react';
import { DecisionButtons } from '../../ui/approval-card';
import { ReasonButton } from '../../ui/reason-dialog';
import { useSend } from '../../ui/use-write';

/** One that waits is approved or rejected, one that is worth a look is dismissed or rejected, any other only rejected. */
export function ReviewButtons({ checkIn }: { checkIn: CheckInToReview }): ReactNode {
  const send = useSend();
  const { id, memberName, type, worthALook, decidedAt } = checkIn;
  const subject = `${memberName}'s ${CHECK_IN_NAMES[type]}`;

  function decide(decision: { status: 'approved' | 'rejected'; reason?: string }): Promise<unknown> {
    const rejects = decision.status === 'rejected';
    if (worthALook && !rejects)
      return send(checkInRoutes.dismissCheckInWarnings, { id }, `Dismiss ${subject}`);
    return send(
      checkInRoutes.decideCheckIn,
      { id, ...decision },
      `${rejects ? 'Reject' : 'Approve'} ${subject}`,
    );
  }

  if (decidedAt) return null;
  if (worthALook || awaitsDecision(checkIn))
    return (
      <DecisionButtons
        subject={subject}
        decide={decide}
        approveLabel={worthALook ? 'Dismiss warning' : 'Approve'}
      />
    );
  return (
    <ReasonButton
      kind="danger"
      label="Reject"
      spokenLabel={`Reject ${subject}`}
      title={`Reject ${subject}`}
      hint="It will no longer count, and they will read your reason."
      onSubmit={(reason) => decide({ status: 'rejected', reason })}
    />
  );
}
