import { dailyRoutes } from '@tam/core/daily/contract';
import type { LateSync } from '@tam/core/daily/entities';
import { counted, dateInWords, momentInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { ApprovalCard, DecisionButtons } from '../../ui/approval-card';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useSend } from '../../ui/use-write';

export function LateSyncCard({ sync }: { sync: LateSync }): ReactNode {
  const { id, kind, date, points, costsStreak } = sync;
  const { timezone } = useMe().company;
  const today = useDate();
  const name = useNames()(sync.memberId);
  const send = useSend();
  const subject = `${name}'s ${kind} time`;
  const times = { 'The phone’s time': sync.actedAt, 'Due by': sync.dueAt, Arrived: sync.arrivedAt };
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
      {Object.entries(times).map(([label, at]) => (
        <Inline key={label} wrap justify="space-between" style={{ maxWidth: 320, rowGap: 0 }}>
          <Text tone="muted">{label}</Text>
          <Text variant="strong">{momentInWords(at, timezone, today)}</Text>
        </Inline>
      ))}
      <Text variant="small" tone="muted">
        Accepting the phone’s time {repairs.filter(Boolean).join(' and ')}.
      </Text>
    </ApprovalCard>
  );
}
