import { dailyRoutes } from '@tam/core/daily/contract';
import type { LateSync } from '@tam/core/daily/entities';
import { waitedInWords } from '@tam/core/daily/words';
import { counted, dateInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { ApprovalCard, DecisionButtons } from '../../ui/approval-card';
import { Text } from '../../ui/text';
import { useSend } from '../../ui/use-write';
import { ClaimedTimes } from './claimed-times';

export function LateSyncCard({ sync }: { sync: LateSync }): ReactNode {
  const { id, date, points, costsStreak } = sync;
  const kind = waitedInWords(sync);
  const name = useNames()(sync.memberId);
  const send = useSend();
  const subject = `${name}'s ${kind} time`;
  const repairs = [
    points > 0 && `saves ${counted(points, 'point')}`,
    costsStreak && 'lets the day count for the streak',
  ];
  const buttons = (
    <DecisionButtons
      subject={subject}
      approveLabel="Accept"
      decide={(decision) => send(dailyRoutes.decideLateSync, { id, ...decision }, `Decide ${subject}`)}
    />
  );
  return (
    <ApprovalCard
      name={name}
      summary={`The ${kind} for ${dateInWords(date)} waited on the phone`}
      buttons={buttons}
    >
      <ClaimedTimes sync={sync} />
      <Text variant="small" tone="muted">
        Accepting the phone’s time {repairs.filter(Boolean).join(' and ')}.
      </Text>
    </ApprovalCard>
  );
}
