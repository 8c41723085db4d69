import type { checkInRoutes as routes } from '@tam/core/check-ins/contract';
import type { CheckIn, CheckInToReview } from '@tam/core/check-ins/entities';
import type { Page } from '@tam/core/contract/output';
import { notFound } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import { addDays } from '@tam/core/time/dates';
import { instantAt } from '@tam/core/time/zones';
import type { SelectQueryBuilder } from 'kysely';
import { loadPerson } from '../../access/people';
import { assertCanSee, reviewedBy, visibleMemberId } from '../../access/review';
import type { Read } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';

/** The reference is the photo that a reviewer picked, or else the first that is kept and was not rejected. */
export const checkInsToReview = ({
  db,
  companyId,
}: Read): SelectQueryBuilder<Tables, 'check_ins' | 'members', CheckInToReview> =>
  db
    .selectFrom('members')
    .innerJoin('check_ins', 'check_ins.memberId', 'members.id')
    .where('members.companyId', '=', companyId)
    .selectAll('check_ins')
    .select(({ selectFrom }) => [
      'members.name as memberName',
      selectFrom('check_ins as reference')
        .select('reference.id')
        .whereRef('reference.memberId', '=', 'members.id')
        .where('reference.photoPath', 'is not', null)
        .where('reference.status', '<>', 'rejected')
        .orderBy('reference.pickedAsReference', 'desc')
        .orderBy('reference.seq')
        .limit(1)
        .as('referenceId'),
    ]);

export async function getCheckIn(read: Read, { id }: { id: string }): Promise<CheckInToReview> {
  const checkIn = await checkInsToReview(read)
    .where('check_ins.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('check-in'));
  assertCanSee(read.actor, await loadPerson(read, checkIn.memberId));
  return checkIn;
}

export async function listCheckIns(
  read: Read,
  input: InputOf<typeof routes.listCheckIns>,
): Promise<Page<CheckIn>> {
  const memberId = await visibleMemberId(read, input.memberId);
  const own = read.db.selectFrom('check_ins').selectAll().where('memberId', '=', memberId);
  return paged(own, input, ['at', 'seq'], 'desc');
}

export function getContactSheet(
  read: Read,
  { date = read.today, ...paging }: InputOf<typeof routes.getContactSheet>,
): Promise<Page<CheckInToReview>> {
  const { actor } = read;
  const ofTheDay = checkInsToReview(read)
    .where(reviewedBy(actor, 'members.id'))
    .where('check_ins.at', '>=', instantAt(date, '00:00', actor.timezone))
    .where('check_ins.at', '<', instantAt(addDays(date, 1), '00:00', actor.timezone));
  return paged(ofTheDay, paging, ['members.name', 'members.id', 'check_ins.at', 'check_ins.seq']);
}
