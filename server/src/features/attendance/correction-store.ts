import type { Correction } from '@tam/core/attendance/entities';
import { notFound } from '@tam/core/contract/problem';
import { sql } from 'kysely';
import { lockRowOwner, type Person } from '../../access/people';
import { assertCanReview, circleOf } from '../../access/review';
import type { Write } from '../../platform/context';

/** Opens a reviewer's command: gives the correction as it stands under its member's lock. */
export async function lockForReview(write: Write, id: string): Promise<[Person, Correction]> {
  const load = (): Promise<Correction> =>
    write.db
      .selectFrom('corrections')
      .selectAll()
      .where((row) => row.and({ id, companyId: write.companyId }))
      .executeTakeFirstOrThrow(() => notFound('correction'));
  const [person, correction] = await lockRowOwner(write, load);
  assertCanReview(write.actor, person);
  return [person, correction];
}

/** A new `seq` puts the correction on top of those that were approved before it. */
export function saveStatus(
  write: Write,
  person: Person,
  { id, status, reason }: Pick<Correction, 'id' | 'status'> & { reason?: string | null },
): Promise<Correction> {
  write.hint('attendance', person.id, circleOf(person));
  return write.db
    .updateTable('corrections')
    .set({
      status,
      reviewerId: write.actor.id,
      decidedAt: write.now,
      decisionReason: reason || null,
      selfApproved: status === 'approved' && write.actor.id === person.id,
      seq: sql`default`,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
