import { StackActions, useNavigation } from '@react-navigation/native';
import type { ClockState } from '@tam/core/check-ins/clock';
import { MOST_NOTE_LENGTH } from '@tam/core/check-ins/contract';
import { nearestWorkplace } from '@tam/core/check-ins/distance';
import { judgeCheckIn } from '@tam/core/check-ins/verdict';
import { reasonsInWords } from '@tam/core/check-ins/words';
import { minutesBetween } from '@tam/core/time/instants';
import { counted, durationInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import type { Position } from '../../ports/location';
import { useMe, useServices } from '../../sync/context';
import { useNow } from '../../sync/use-now';
import { useReviewerName } from '../../sync/use-reviewers';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { Notice } from '../../ui/notice';
import type { Shutter } from './use-shutter';

/** Minutes past the shift's end from which an open clock-in may be a forgotten clock-out. */
const OVERDUE_CLOCK_OUT_MIN = 120;

export function LateNotice({ clock: { lateMin, day } }: { clock: ClockState }): ReactNode {
  if (lateMin === null) return null;
  const { lateGraceMin, lateCheckinPoints } = day.rules;
  const late = `${durationInWords(lateMin)} late, grace ${lateGraceMin} min.`;
  const cost = lateCheckinPoints === 0 ? '' : ` This costs ${counted(-lateCheckinPoints, 'point')}.`;
  return <Notice tone="warn" text={late + cost} />;
}

/** A clock-out counts all time up to now as work, so an overdue one offers a correction instead. */
export function OverdueClockOutNotice({ clock: { next, day, last } }: { clock: ClockState }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  if (next === 'in' || !last || !day.endsAt || last.at >= day.endsAt) return null;
  const overdueMin = minutesBetween(day.endsAt, now);
  if (overdueMin < OVERDUE_CLOCK_OUT_MIN) return null;
  return (
    <Notice
      tone="warn"
      text={`Your shift ended ${durationInWords(overdueMin)} ago. Clocking out now counts that time as work.`}
    >
      <Button
        label="I left earlier"
        onPress={() => navigation.dispatch(StackActions.replace('FixDay', { date: day.date }))}
      />
    </Notice>
  );
}

/** Says beforehand, by the server's own rule, that a check-in will wait for a reviewer, and takes a note for them. */
export function ReviewNotice({ position, shutter }: { position: Position; shutter: Shutter }): ReactNode {
  const { company, workplaces } = useMe();
  const client = useServices().device.kind;
  const reviewer = useReviewerName();
  const nearest = nearestWorkplace(position, workplaces);
  const reading = { ...position, client, delayMin: 0, warnings: [], monthLocked: false };
  const reasons = nearest ? judgeCheckIn(reading, nearest, company).reasons : [];
  if (reasons.length === 0 && shutter.note === undefined) return null;

  return (
    <>
      {reasons.length > 0 && (
        <Notice tone="warn" text={`${reasonsInWords(reasons)}: ${reviewer} will check it.`} />
      )}
      <TextField
        label="Note (optional)"
        placeholder="Where are you working?"
        maxLength={MOST_NOTE_LENGTH}
        value={shutter.note}
        onChange={shutter.setNote}
      />
    </>
  );
}
