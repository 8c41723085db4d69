import type { attendanceRoutes as routes } from '@tam/core/attendance/contract';
import type { Correction } from '@tam/core/attendance/entities';
import { periodsInWords } from '@tam/core/attendance/words';
import { refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import { dateInWords } from '@tam/core/time/words';
import { assertMonthOpen } from '../../access/month-lock';
import { audit } from '../../platform/audit';
import type { Write } from '../../platform/context';
import { settle } from '../../settlement/settle';
import { lockForReview, saveStatus } from './correction-store';

/** For one that was entered on the wrong day or for the wrong person, which no other correction could undo. */
export async function cancelCorrection(
  write: Write,
  { id, reason }: InputOf<typeof routes.cancelCorrection>,
): Promise<Correction> {
  const [person, { status, date, memberId, periods }] = await lockForReview(write, id);
  if (status !== 'approved')
    throw refused('not_approved', `This correction is ${status}. Only an approved one can be cancelled.`);
  await assertMonthOpen(write, date);

  const cancelled = await saveStatus(write, person, { id, status: 'cancelled', reason });
  const [day, times] = [dateInWords(date), periodsInWords(periods, write.actor.timezone)];
  write.notify({
    memberId,
    kind: 'correction-decided',
    refId: id,
    title: `${write.actor.name} cancelled a correction of your times`,
    body: `${day}: ${times} · ${reason}`,
    link: `/days/${date}`,
  });
  await audit(write, {
    kind: 'correction',
    summary: `Cancelled a correction of ${day} for ${person.name}`,
    memberId,
    changes: [{ label: 'Corrected times', from: times, to: null }],
    reason,
  });
  await settle(write, [memberId], { from: date, to: date });
  return cancelled;
}
