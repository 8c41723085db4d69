import { attendanceRoutes } from '@tam/core/attendance/contract';
import type { Correction } from '@tam/core/attendance/entities';
import type { ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { DecisionButtons } from '../../ui/approval-card';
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
