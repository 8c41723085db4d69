import type { Colleague } from '@tam/core/company/entities';
import type { DateRange } from '@tam/core/time/dates';
import { instantAt } from '@tam/core/time/zones';
import type { SelectQueryBuilder } from 'kysely';
import { seenBy } from '../../access/review';
import type { Read, Scope } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';

type Members = SelectQueryBuilder<Tables, 'members', Pick<Colleague, 'id' | 'name' | 'managerId'>>;

const allMembers = ({ db, companyId }: Scope): Members =>
  db.selectFrom('members').select(['id', 'name', 'managerId']).where('companyId', '=', companyId);

const activeMembers = (scope: Scope): Members => allMembers(scope).where('active', '=', true);

/** The active members whose days the caller may see, the caller among them. */
export const teamOf = (read: Read): Members => activeMembers(read).where(seenBy(read.actor, 'members.id'));

/** That team, and those who were in it on these dates and have been deactivated since. */
export const teamDuring = (read: Read, { from, to }: DateRange): Members =>
  allMembers(read)
    .where(seenBy(read.actor, 'members.id'))
    .where((eb) => {
      const leftSince = eb
        .selectFrom('away_spells')
        .whereRef('memberId', '=', 'members.id')
        .where('leftAt', '>=', instantAt(from, '00:00', read.actor.timezone));
      return eb('active', '=', true).or(eb('startDate', '<=', to).and(eb.exists(leftSince)));
    });

export const activeMemberIds = async (scope: Scope): Promise<string[]> =>
  (await activeMembers(scope).execute()).map(({ id }) => id);

/** Who may work a shift from today on. One for everyone reaches all who have no lasting assignment. */
export async function memberIdsOnShift(
  read: Read,
  shift: { id: string; forEveryone: boolean },
): Promise<string[]> {
  const { today } = read;
  const members = await activeMembers(read)
    .where(({ or, not, exists, selectFrom }) => {
      const assignments = selectFrom('shift_assignments').whereRef('memberId', '=', 'members.id');
      const overrides = selectFrom('day_overrides').whereRef('memberId', '=', 'members.id');
      const unended = assignments.where((eb) => eb('to', 'is', null).or('to', '>=', today));
      const lasting = assignments.where('from', '<=', today).where('to', 'is', null);
      return or([
        exists(unended.where('shiftId', '=', shift.id)),
        exists(overrides.where('shiftId', '=', shift.id).where('date', '>=', today)),
        ...(shift.forEveryone ? [not(exists(lasting))] : []),
      ]);
    })
    .execute();
  return members.map(({ id }) => id);
}
