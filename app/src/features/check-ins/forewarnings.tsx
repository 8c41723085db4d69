import type { ClockState } from '@tam/core/check-ins/clock';
import { MOST_NOTE_LENGTH } from '@tam/core/check-ins/contract';
import { nearestWorkplace } from '@tam/core/check-ins/distance';
import { judgeCheckIn } from '@tam/core/check-ins/verdict';
import { reasonsInWords } from '@tam/core/check-ins/words';
import { counted, durationInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import type { Position } from '../../ports/location';
import { useMe, useServices } from '../../sync/context';
import { useReviewerName } from '../../sync/use-reviewers';
import { TextField } from '../../ui/fields/text-field';
import { Notice } from '../../ui/notice';
import type { Shutter } from './use-shutter';

export function LateNotice({ clock: { lateMin, day } }: { clock: ClockState }): ReactNode {
  if (lateMin === null) return null;
  const { lateGraceMin, lateCheckinPoints } = day.rules;
  const late = `${durationInWords(lateMin)} late, grace ${lateGraceMin} min.`;
  const cost = lateCheckinPoints === 0 ? '' : ` This costs ${counted(-lateCheckinPoints, 'point')}.`;
  return <Notice tone="warn" text={late + cost} />;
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
