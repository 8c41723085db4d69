import type { LeaveToDecide } from '@tam/core/leave/approvals';
import { leaveRoutes } from '@tam/core/leave/contract';
import { costInWords, remainingInWords, spanInWords } from '@tam/core/leave/words';
import { yearOf } from '@tam/core/time/dates';
import type { ReactNode } from 'react';
import { useDate } from '../../sync/use-now';
import { ApprovalCard, DecisionButtons } from '../../ui/approval-card';
import { Text } from '../../ui/text';
import { useSend } from '../../ui/use-write';

function othersOffInWords({ names, count }: LeaveToDecide['othersOff']): string {
  if (count === 0) return 'Nobody else is off';
  return `Also off: ${names.join(', ')}${count > names.length ? ` and ${count - names.length} more` : ''}`;
}

export function LeaveCard({ request }: { request: LeaveToDecide }): ReactNode {
  const { id, memberName, reason, balanceAfter, othersOff } = request;
  const today = useDate();
  const send = useSend();
  const subject = `${memberName}'s leave`;
  const buttons = (
    <DecisionButtons
      subject={subject}
      decide={(decision) => send(leaveRoutes.decideLeave, { id, ...decision }, `Decide ${subject}`)}
    />
  );
  return (
    <ApprovalCard name={memberName} summary={costInWords(request)} buttons={buttons}>
      <Text variant="strong">{spanInWords(request, today)}</Text>
      {reason ? <Text>“{reason}”</Text> : null}
      {balanceAfter.length > 0 && (
        <Text variant="small" tone={balanceAfter.some(({ days }) => days < 0) ? 'bad' : 'muted'}>
          Days left after: {remainingInWords(balanceAfter, yearOf(today))}
        </Text>
      )}
      <Text variant="small" tone={othersOff.count > 0 ? 'warn' : 'muted'}>
        {othersOffInWords(othersOff)}
      </Text>
    </ApprovalCard>
  );
}
