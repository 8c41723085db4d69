import { notFound } from '@tam/core/contract/problem';
import type { Selectable } from 'kysely';
import { lockRowOwner, type Person } from '../../access/people';
import { assertCanReview } from '../../access/review';
import type { Scope, Write } from '../../platform/context';
import { inCompany } from '../../platform/database/sql';
import type { Tables } from '../../platform/database/tables';

export type CheckInRow = Selectable<Tables['check_ins']>;

export const findCheckIn = ({ db, companyId }: Scope, id: string): Promise<CheckInRow> =>
  db
    .selectFrom('check_ins')
    .selectAll()
    .where(inCompany(companyId))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('check-in'));

/** Opens a reviewer's command: gives the check-in as it stands under its member's lock. */
export async function lockForReview(write: Write, id: string): Promise<[Person, CheckInRow]> {
  const [person, checkIn] = await lockRowOwner(write, () => findCheckIn(write, id));
  assertCanReview(write.actor, person);
  return [person, checkIn];
}
