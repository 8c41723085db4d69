import { useNavigation } from '@react-navigation/native';
import type { AttendanceApprovals } from '@tam/core/attendance/approvals';
import type { AttendanceDay, Period } from '@tam/core/attendance/entities';
import { periodsInWords, reviewCausesInWords } from '@tam/core/attendance/words';
import { minutesOf } from '@tam/core/settlement/periods';
import { dateInWords, durationInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { ApprovalCard } from '../../ui/approval-card';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { SectionTitle } from '../../ui/section';
import { Text } from '../../ui/text';
import { ConfirmDayButton } from './confirm-day-button';
import { CorrectionDecision } from './correction-decision';

const timeInWords = (periods: Period[], zone: string): string =>
  periods.length === 0
    ? 'no time'
    : `${periodsInWords(periods, zone)} · ${durationInWords(minutesOf(periods, 0).clockedMin)}`;

function CorrectionCard({
  correction,
}: {
  correction: AttendanceApprovals['corrections'][number];
}): ReactNode {
  const { memberId, date, periods, recorded, reason } = correction;
  const { timezone } = useMe().company;
  return (
    <ApprovalCard name={useNames()(memberId)} summary={dateInWords(date, useDate())}>
      <Stack gap="xs">
        <Text variant="strong">Asks for {timeInWords(periods, timezone)}</Text>
        <Text variant="small" tone="muted">
          Counts now: {timeInWords(recorded, timezone)}
        </Text>
        <Text>{reason}</Text>
      </Stack>
      <CorrectionDecision correction={correction} />
    </ApprovalCard>
  );
}

function DayCard({ day }: { day: AttendanceDay }): ReactNode {
  const { memberId, date } = day;
  const navigation = useNavigation();
  const name = useNames()(memberId);
  return (
    <ApprovalCard name={name} summary={dateInWords(date, useDate())}>
      <Stack gap="xs">
        <Text variant="strong">{reviewCausesInWords(day.reviewCauses)}</Text>
        <Text variant="small" tone="muted">
          Counts now: {timeInWords(day.periods, useMe().company.timezone)}
        </Text>
      </Stack>
      <Inline wrap>
        <Button
          grow
          label="Fix"
          spokenLabel={`Fix ${name}'s ${dateInWords(date)}`}
          onPress={() => navigation.navigate('FixDay', { date, memberId })}
        />
        <ConfirmDayButton day={day} kind="primary" />
      </Inline>
    </ApprovalCard>
  );
}

export function AttendanceApprovalCards({ corrections, days }: AttendanceApprovals): ReactNode {
  return (
    <>
      {corrections.length > 0 && (
        <Stack gap="sm">
          <SectionTitle title="Corrections" />
          {corrections.map((correction) => (
            <CorrectionCard key={correction.id} correction={correction} />
          ))}
        </Stack>
      )}
      {days.length > 0 && (
        <Stack gap="sm">
          <SectionTitle title="Days to review" />
          {days.map((day) => (
            <DayCard key={day.memberId + day.date} day={day} />
          ))}
        </Stack>
      )}
    </>
  );
}
