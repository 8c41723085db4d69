import { attendanceRoutes } from '@tam/core/attendance/contract';
import type { Correction } from '@tam/core/attendance/entities';
import type { ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { DecisionButtons } from '../../ui/approval-card';
import { ReasonButton } from '../../ui/reason-dialog';
import { useSend } from '../../ui/use-write';

export function CorrectionDecision({ correction: { id, memberId } }: { correction: Correction }): ReactNode {
  const send = useSend();
  const subject = `${useNames()(memberId)}'s correction`;
  return (
    <DecisionButtons
      subject={subject}
      decide={(decision) => send(attendanceRoutes.decideCorrection, { id, ...decision }, `Decide ${subject}`)}
    />
  );
}

export function CancelCorrection({ correction: { id, memberId } }: { correction: Correction }): ReactNode {
  const send = useSend();
  const title = `Take back ${useNames()(memberId)}'s correction`;
  return (
    <ReasonButton
      label="Take back"
      title={title}
      hint="The day counts as it would without this correction."
      onSubmit={(reason) => send(attendanceRoutes.cancelCorrection, { id, reason }, title)}
    />
  );
}
