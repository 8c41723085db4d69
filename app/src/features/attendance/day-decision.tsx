import { useNavigation } from '@react-navigation/native';
import { attendanceRoutes } from '@tam/core/attendance/contract';
import type { AttendanceDay } from '@tam/core/attendance/entities';
import { dateInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { OutcomeBar, useOutcome } from '../../ui/outcome';
import { useAction, useSend } from '../../ui/use-write';

/** A day that needs review is fixed, or confirmed as it stands. */
export function DayDecision({ day: { date, memberId } }: { day: AttendanceDay }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const subject = `${useNames()(memberId)}'s ${dateInWords(date)}`;
  const [outcome, follow] = useOutcome();
  const confirm = useAction(() =>
    follow(send(attendanceRoutes.confirmAttendanceDay, { date, memberId }, `Confirm ${subject}`)),
  );
  if (outcome) return <OutcomeBar outcome={outcome} />;
  return (
    <Inline wrap>
      <Button
        grow
        label="Fix"
        spokenLabel={`Fix ${subject}`}
        onPress={() => navigation.navigate('FixDay', { date, memberId })}
      />
      <Button grow kind="primary" label="Confirm" spokenLabel={`Confirm ${subject}`} {...confirm} />
    </Inline>
  );
}
