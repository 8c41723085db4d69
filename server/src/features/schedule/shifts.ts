import { randomUUID } from 'node:crypto';
import type { InputOf } from '@tam/core/contract/route';
import type { scheduleRoutes } from '@tam/core/schedule/contract';
import type { Shift } from '@tam/core/schedule/entities';
import type { ShiftTerms } from '@tam/core/schedule/schedule';
import {
  assertDeadlinesFit,
  assertHoursFit,
  defaultDeadlines,
  type CompanyDeadlines,
} from '@tam/core/schedule/shift-rules';
import { shiftInWords } from '@tam/core/schedule/words';
import { addDays } from '@tam/core/time/dates';
import { dateInWords } from '@tam/core/time/words';
import { audit } from '../../platform/audit';
import type { Scope, Write } from '../../platform/context';
import { scheduleChanged } from './changed';
import { memberIdsOnShift } from './members';
import { shiftChanges } from './shift-changes';
import { liveShifts, loadShift, saveVersion } from './shift-store';
import { tell } from './tell';

type Routes = typeof scheduleRoutes;

const EARLIEST_DATE = '2000-01-01';

const companyDeadlines = ({ db, companyId }: Scope): Promise<CompanyDeadlines> =>
  db
    .selectFrom('companies')
    .select(['planDeadline', 'reportDeadline'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();

function newsOf(before: ShiftTerms | null, after: ShiftTerms | null): string {
  if (!after) return 'It no longer runs.';
  if (!before) return shiftInWords(after);
  return shiftChanges(before, after)
    .map(({ label, to }) => `${label}: ${to}`)
    .join(' · ');
}

/** Adding, changing and removing a shift all apply from tomorrow. Null terms stand for no shift. */
async function applyFromTomorrow(
  write: Write,
  { id, name }: Pick<Shift, 'id' | 'name'>,
  before: ShiftTerms | null,
  after: ShiftTerms | null,
): Promise<void> {
  const changes = shiftChanges(before, after);
  if (changes.length === 0) return;
  const tomorrow = addDays(write.today, 1);
  await saveVersion(write, id, tomorrow, after);
  const verb = !before ? 'Added' : after ? 'Changed' : 'Removed';
  await audit(write, { kind: 'schedule', summary: `${verb} the shift ${name}`, changes });

  const forEveryone = [before, after].some((terms) => terms?.forEveryone);
  const memberIds = await memberIdsOnShift(write, { id, forEveryone });
  const title = `The ${name} shift ${before ? 'changes' : 'starts'} on ${dateInWords(tomorrow)}`;
  tell(write, memberIds, { refId: id, title, body: newsOf(before, after) });
  // From today, because on a member's first day an edit applies at once.
  await scheduleChanged(write, memberIds, { from: write.today });
  write.hint('schedule', id, 'everyone');
}

export async function createShift(write: Write, input: InputOf<Routes['createShift']>): Promise<Shift> {
  const [company, other] = await Promise.all([
    companyDeadlines(write),
    liveShifts(write).limit(1).executeTakeFirst(),
  ]);
  const defaults = defaultDeadlines(input, company);
  const shift: Shift = {
    ...input,
    id: input.id ?? randomUUID(),
    companyId: write.companyId,
    forEveryone: input.forEveryone ?? !other,
    worksOnHolidays: input.worksOnHolidays ?? false,
    breakMin: input.breakMin ?? 0,
    planDeadline: input.planDeadline ?? defaults.planDeadline,
    reportDeadline: input.reportDeadline ?? defaults.reportDeadline,
  };
  assertHoursFit(shift);
  if (input.planDeadline ?? input.reportDeadline) assertDeadlinesFit(shift, company);

  await write.db.insertInto('shifts').values(shift).execute();
  // It can be assigned to past dates, but must not become everyone's shift on them.
  await saveVersion(write, shift.id, EARLIEST_DATE, { ...shift, forEveryone: false });
  await applyFromTomorrow(write, shift, null, shift);
  return shift;
}

export async function updateShift(
  write: Write,
  { id, ...input }: InputOf<Routes['updateShift']>,
): Promise<Shift> {
  const before = await loadShift(write, id);
  const changes = {
    ...input,
    forEveryone: input.forEveryone ?? before.forEveryone,
    worksOnHolidays: input.worksOnHolidays ?? before.worksOnHolidays,
    breakMin: input.breakMin ?? before.breakMin,
  };
  const after = { ...before, ...changes };
  assertHoursFit(after);
  if (after.planDeadline !== before.planDeadline || after.reportDeadline !== before.reportDeadline) {
    assertDeadlinesFit(after, await companyDeadlines(write));
  }

  await write.db.updateTable('shifts').set(changes).where('id', '=', id).execute();
  await applyFromTomorrow(write, after, before, after);
  return after;
}

/** Archives the shift, so that its days can be settled again, and ends what put people on it. */
export async function deleteShift(write: Write, { id }: InputOf<Routes['deleteShift']>): Promise<void> {
  const { db, now, today } = write;
  const shift = await loadShift(write, id);
  await applyFromTomorrow(write, shift, shift, null);
  await Promise.all([
    db.updateTable('shifts').set({ archivedAt: now }).where('id', '=', id).execute(),
    db.deleteFrom('day_overrides').where('shiftId', '=', id).where('date', '>', today).execute(),
    db.deleteFrom('shift_assignments').where('shiftId', '=', id).where('from', '>', today).execute(),
    db
      .updateTable('shift_assignments')
      .set({ to: today })
      .where('shiftId', '=', id)
      .where('from', '<=', today)
      .where((eb) => eb('to', 'is', null).or('to', '>', today))
      .execute(),
  ]);
}
