import type { attendanceRoutes as routes } from '@tam/core/attendance/contract';
import { confirmable } from '@tam/core/attendance/corrections';
import type { AttendanceDay } from '@tam/core/attendance/entities';
import { refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import { dateInWords, durationInWords } from '@tam/core/time/words';
import { assertMonthOpen } from '../../access/month-lock';
import { lockPerson } from '../../access/people';
import { assertCanReview } from '../../access/review';
import { audit } from '../../platform/audit';
import type { Write } from '../../platform/context';
import { settle } from '../../settlement/settle';
import { loadDay } from './days';

export async function confirmDay(
  write: Write,
  { date, memberId, reason }: InputOf<typeof routes.confirmAttendanceDay>,
): Promise<AttendanceDay> {
  const { db, actor, companyId, now } = write;
  const person = await lockPerson(write, memberId);
  assertCanReview(actor, person);
  await assertMonthOpen(write, date);

  const day = await loadDay(write, memberId, date);
  const causes = confirmable(day.reviewCauses);
  if (causes.length === 0) {
    const detail = day.needsReview
      ? 'Approve or reject the check-in that is waiting on this day.'
      : 'This day no longer needs review.';
    throw refused('nothing_to_confirm', detail);
  }
  await Promise.all([
    db
      .insertInto('day_confirmations')
      .values({ companyId, memberId, date, causes, reviewerId: actor.id, reason: reason || null, at: now })
      .execute(),
    audit(write, {
      kind: 'correction',
      summary: `Confirmed ${dateInWords(date)} for ${person.name}, with ${durationInWords(day.paidMin)} paid`,
      memberId,
      reason,
    }),
  ]);
  await settle(write, [memberId], { from: date, to: date });
  return loadDay(write, memberId, date);
}
