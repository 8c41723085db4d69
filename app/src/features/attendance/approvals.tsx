import type { AttendanceApprovals } from '@tam/core/attendance/approvals';
import type { AttendanceDay, Period } from '@tam/core/attendance/entities';
import { periodsInWords, reviewCausesInWords } from '@tam/core/attendance/words';
import { minutesOf } from '@tam/core/settlement/periods';
import { dateInWords, durationInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { ApprovalCard } from '../../ui/approval-card';
import { Text } from '../../ui/text';
import { CorrectionDecision } from './correction-decision';
import { DayDecision } from './day-decision';

const timeInWords = (periods: Period[], zone: string): string =>
  periods.length === 0
    ? 'no time'
    : `${periodsInWords(periods, zone)} · ${durationInWords(minutesOf(periods, 0).clockedMin)}`;

export function CorrectionCard({
  correction,
}: {
  correction: AttendanceApprovals['corrections'][number];
}): ReactNode {
  const { memberId, date, periods, recorded, reason } = correction;
  const { timezone } = useMe().company;
  return (
    <ApprovalCard
      name={useNames()(memberId)}
      summary={dateInWords(date, useDate())}
      buttons={<CorrectionDecision correction={correction} />}
    >
      <Text variant="strong">Asks for {timeInWords(periods, timezone)}</Text>
      <Text variant="small" tone="muted">
        Counts now: {timeInWords(recorded, timezone)}
      </Text>
      <Text>“{reason}”</Text>
    </ApprovalCard>
  );
}

export function DayCard({ day }: { day: AttendanceDay }): ReactNode {
  return (
    <ApprovalCard
      name={useNames()(day.memberId)}
      summary={dateInWords(day.date, useDate())}
      buttons={<DayDecision day={day} />}
    >
      <Text variant="strong">{reviewCausesInWords(day.reviewCauses)}</Text>
      <Text variant="small" tone="muted">
        Counts now: {timeInWords(day.periods, useMe().company.timezone)}
      </Text>
    </ApprovalCard>
  );
}
