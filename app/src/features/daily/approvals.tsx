import type { DailyApprovals } from '@tam/core/daily/approvals';
import { dailyRoutes } from '@tam/core/daily/contract';
import type { LateSync } from '@tam/core/daily/entities';
import { counted, dateInWords, momentInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { ApprovalCard, DecisionButtons } from '../../ui/approval-card';
import { Inline, Stack } from '../../ui/layout';
import { SectionTitle } from '../../ui/section';
import { Text } from '../../ui/text';
import { useSend } from '../../ui/use-write';
import { DisputeCard } from '../rewards/dispute-card';

function LateSyncCard({ sync }: { sync: LateSync }): ReactNode {
  const { id, kind, date, points, costsStreak } = sync;
  const { timezone } = useMe().company;
  const today = useDate();
  const name = useNames()(sync.memberId);
  const send = useSend();
  const subject = `${name}'s ${kind} time`;
  const times = { 'Made, by the phone': sync.actedAt, 'Due by': sync.dueAt, Arrived: sync.arrivedAt };
  const repairs = [
    points > 0 && `saves ${counted(points, 'point')}`,
    costsStreak && 'lets the day count for the streak',
  ];
  return (
    <ApprovalCard name={name} summary={`The ${kind} for ${dateInWords(date)} waited on the phone`}>
      <Stack gap="xs">
        {Object.entries(times).map(([label, at]) => (
          <Inline key={label} justify="space-between">
            <Text tone="muted">{label}</Text>
            <Text variant="strong">{momentInWords(at, timezone, today)}</Text>
          </Inline>
        ))}
        <Text variant="small" tone="muted">
          Accepting the phone’s time {repairs.filter(Boolean).join(' and ')}.
        </Text>
      </Stack>
      <DecisionButtons
        subject={subject}
        approveLabel="Accept"
        decide={(decision) => send(dailyRoutes.decideLateSync, { id, ...decision }, `Decide ${subject}`)}
      />
    </ApprovalCard>
  );
}

export function DailyApprovalCards({ lateSyncs, disputes }: DailyApprovals): ReactNode {
  return (
    <>
      {lateSyncs.length > 0 && (
        <Stack gap="sm">
          <SectionTitle title="Plans and reports that arrived late" />
          {lateSyncs.map((sync) => (
            <LateSyncCard key={sync.id} sync={sync} />
          ))}
        </Stack>
      )}
      {disputes.length > 0 && (
        <Stack gap="sm">
          <SectionTitle title="Disputes" />
          {disputes.map((dispute) => (
            <DisputeCard key={dispute.id} dispute={dispute} />
          ))}
        </Stack>
      )}
    </>
  );
}
