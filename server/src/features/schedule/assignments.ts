import { randomUUID } from 'node:crypto';
import type { Page } from '@tam/core/contract/output';
import { notFound, refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { scheduleRoutes } from '@tam/core/schedule/contract';
import type { ShiftAssignment } from '@tam/core/schedule/entities';
import { assertInOrder, datesChanged } from '@tam/core/schedule/periods';
import { periodInWords } from '@tam/core/schedule/words';
import { addDays } from '@tam/core/time/dates';
import type { SelectQueryBuilder } from 'kysely';
import { assertMonthOpen } from '../../access/month-lock';
import { lockRowOwner, lockPerson, type Person } from '../../access/people';
import { seenBy, visibleMemberId } from '../../access/review';
import { audit } from '../../platform/audit';
import type { Read, Scope, Write } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';
import { scheduleChanged } from './changed';
import { loadShift } from './shift-store';
import { tell } from './tell';

type Routes = typeof scheduleRoutes;
type Change = [before: ShiftAssignment, after: ShiftAssignment | null];

const assignments = ({
  db,
  companyId,
}: Scope): SelectQueryBuilder<Tables, 'shift_assignments' | 'shifts', ShiftAssignment> =>
  db
    .selectFrom('shift_assignments')
    .innerJoin('shifts', 'shifts.id', 'shiftId')
    .select(['shift_assignments.id', 'memberId', 'shiftId', 'name as shiftName', 'from', 'to'])
    .where('shift_assignments.companyId', '=', companyId);

export async function listShiftAssignments(
  read: Read,
  { memberId, shiftId, ...paging }: InputOf<Routes['listShiftAssignments']>,
): Promise<Page<ShiftAssignment>> {
  let query = assignments(read).where(seenBy(read.actor, 'memberId'));
  if (shiftId) query = query.where('shiftId', '=', (await loadShift(read, shiftId)).id);
  if (memberId ?? !shiftId) query = query.where('memberId', '=', await visibleMemberId(read, memberId));
  return paged(query, paging, ['shift_assignments.seq'], 'desc');
}

const lockAssignment = (write: Write, id: string): Promise<[Person, ShiftAssignment]> =>
  lockRowOwner(write, () =>
    assignments(write)
      .where('shift_assignments.id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('assignment')),
  );

/** What follows when an assignment is made, moved or removed. Null stands for no assignment. */
async function assignmentChanged(
  write: Write,
  person: Person,
  before: ShiftAssignment | null,
  after: ShiftAssignment | null,
): Promise<void> {
  const assignment = after ?? before;
  const dates = datesChanged(before, after);
  if (!assignment || !dates) return;
  await assertMonthOpen(write, dates.from);
  const change = {
    label: `${assignment.shiftName} shift`,
    from: before && periodInWords(before),
    to: after && periodInWords(after),
  };
  await audit(write, {
    kind: 'schedule',
    summary: `Changed the shifts of ${person.name}`,
    memberId: person.id,
    changes: [change],
  });
  tell(write, [person.id], {
    refId: assignment.id,
    title: `You are ${after ? 'on' : 'no longer on'} the ${change.label}`,
    body: periodInWords(assignment),
  });
  await scheduleChanged(write, [person.id], dates);
}

/** Ends the member's other assignments the day before this one. One that would then have no day is removed. */
async function endOthers(write: Write, { id, memberId, from }: ShiftAssignment): Promise<Change[]> {
  const others = await assignments(write)
    .where('memberId', '=', memberId)
    .where('shift_assignments.id', '<>', id)
    .where((eb) => eb('to', 'is', null).or('to', '>=', from))
    .execute();
  if (others.length === 0) return [];
  const ids = others.map((other) => other.id);
  const to = addDays(from, -1);
  await write.db.deleteFrom('shift_assignments').where('id', 'in', ids).where('from', '>', to).execute();
  await write.db.updateTable('shift_assignments').set({ to }).where('id', 'in', ids).execute();
  return others.map((other) => [other, other.from > to ? null : { ...other, to }]);
}

export async function createShiftAssignment(
  write: Write,
  { endsOthers, ...input }: InputOf<Routes['createShiftAssignment']>,
): Promise<ShiftAssignment> {
  const person = await lockPerson(write, input.memberId);
  const shift = await loadShift(write, input.shiftId);
  const row = { ...input, id: input.id ?? randomUUID(), companyId: write.companyId, to: input.to ?? null };
  assertInOrder(row);
  if (!person.active) {
    throw refused('member_inactive', `${person.name} is deactivated. Reactivate them first.`, 'memberId');
  }
  await write.db.insertInto('shift_assignments').values(row).execute();
  const assignment = { ...row, shiftName: shift.name };
  const ended = endsOthers ? await endOthers(write, assignment) : [];
  for (const change of ended) await assignmentChanged(write, person, ...change);
  await assignmentChanged(write, person, null, assignment);
  return assignment;
}

export async function updateShiftAssignment(
  write: Write,
  input: InputOf<Routes['updateShiftAssignment']>,
): Promise<ShiftAssignment> {
  const [person, before] = await lockAssignment(write, input.id);
  const after = { ...before, ...input };
  assertInOrder(after);
  const { id, from, to } = after;
  await write.db.updateTable('shift_assignments').set({ from, to }).where('id', '=', id).execute();
  await assignmentChanged(write, person, before, after);
  return after;
}

export async function deleteShiftAssignment(
  write: Write,
  { id }: InputOf<Routes['deleteShiftAssignment']>,
): Promise<void> {
  const [person, before] = await lockAssignment(write, id);
  await write.db.deleteFrom('shift_assignments').where('id', '=', id).execute();
  await assignmentChanged(write, person, before, null);
}
