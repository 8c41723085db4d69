import { attendanceRoutes } from '@tam/core/attendance/contract';
import type { AttendanceDay } from '@tam/core/attendance/entities';
import { dateInWords } from '@tam/core/time/words';
import { useState, type ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { Button, type ButtonProps } from '../../ui/button';
import { Tag } from '../../ui/tag';
import { useAction, useSend } from '../../ui/use-write';

/** Accepts a day that needs review as it stands. */
export function ConfirmDayButton({
  day,
  kind,
}: {
  day: AttendanceDay;
  kind?: ButtonProps['kind'];
}): ReactNode {
  const { date, memberId } = day;
  const send = useSend();
  const spokenLabel = `Confirm ${useNames()(memberId)}'s ${dateInWords(date)}`;
  const [sent, setSent] = useState<boolean>();
  const confirm = useAction(async () => {
    setSent((await send(attendanceRoutes.confirmAttendanceDay, { date, memberId }, spokenLabel)) !== null);
  });
  if (sent === undefined)
    return <Button grow kind={kind} label="Confirm" spokenLabel={spokenLabel} {...confirm} />;
  return sent ? <Tag tone="good" label="Confirmed" /> : <Tag tone="warn" label="Not sent yet" />;
}
