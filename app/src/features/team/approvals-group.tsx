import type { ApprovalKind } from '@tam/core/team/approvals';
import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { OutcomeContext } from '../../ui/outcome';
import { SectionTitle } from '../../ui/section';
import { Text } from '../../ui/text';
import { CorrectionCard, DayCard } from '../attendance/approvals';
import { CheckInCard } from '../check-ins/approvals';
import { LateSyncCard } from '../daily/approvals';
import { LeaveCard } from '../leave/approvals';
import { DisputeCard } from '../rewards/approvals';
import type { Place, Subject } from './approvals-queue';

interface Group<Kind extends ApprovalKind> {
  title: string;
  note?: string;
  card: (subject: Subject<Kind>) => ReactNode;
}

const GROUPS: { [Kind in ApprovalKind]: Group<Kind> } = {
  leaveRequests: { title: 'Leave', card: (request) => <LeaveCard request={request} /> },
  checkIns: { title: 'Check-ins', card: (checkIn) => <CheckInCard checkIn={checkIn} /> },
  corrections: { title: 'Corrections', card: (correction) => <CorrectionCard correction={correction} /> },
  days: { title: 'Days to review', card: (day) => <DayCard day={day} /> },
  lateSyncs: { title: 'Plans and reports that arrived late', card: (sync) => <LateSyncCard sync={sync} /> },
  disputes: { title: 'Disputes', card: (dispute) => <DisputeCard dispute={dispute} /> },
  worthALook: {
    title: 'Worth a look',
    note: 'These count unless you reject them. Most have a simple explanation.',
    card: (checkIn) => <CheckInCard checkIn={checkIn} />,
  },
};

const cardOf = <Kind extends ApprovalKind>(kind: Kind, subject: Subject<Kind>): ReactNode =>
  GROUPS[kind].card(subject);

interface Props {
  kind: ApprovalKind;
  places: Place[];
  action?: ReactNode;
}

export function ApprovalsGroup({ kind, places, action }: Props): ReactNode {
  const { title, note } = GROUPS[kind];
  return (
    <Stack gap="sm">
      <SectionTitle title={title} action={action} />
      {note ? (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      ) : null}
      {places.map(({ key, subject, outcome }) => (
        <OutcomeContext key={key} value={outcome}>
          {cardOf(kind, subject)}
        </OutcomeContext>
      ))}
    </Stack>
  );
}
