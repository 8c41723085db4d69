import type { Read, Scope } from '../../platform/context';

export async function activeMemberIds({ db, companyId }: Scope): Promise<string[]> {
  const members = await db
    .selectFrom('members')
    .select('id')
    .where('companyId', '=', companyId)
    .where('active', '=', true)
    .execute();
  return members.map(({ id }) => id);
}

/** Who may work a shift from today on. One for everyone reaches all who have no lasting assignment. */
export async function memberIdsOnShift(
  { db, companyId, today }: Read,
  shift: { id: string; forEveryone: boolean },
): Promise<string[]> {
  const members = await db
    .selectFrom('members')
    .select('id')
    .where('companyId', '=', companyId)
    .where('active', '=', true)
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
