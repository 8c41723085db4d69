import { randomUUID } from 'node:crypto';
import { changesBetween, type Change } from '@tam/core/company/audit';
import { rulesValidFrom } from '@tam/core/company/settings';
import type { InputOf } from '@tam/core/contract/route';
import type { scheduleRoutes } from '@tam/core/schedule/contract';
import type { Shift } from '@tam/core/schedule/entities';
import type { ShiftTerms } from '@tam/core/schedule/schedule';
import {
  assertDeadlinesFit,
  assertHoursFit,
  deadlinesAfterMove,
  defaultDeadlines,
} from '@tam/core/schedule/shift-rules';
import { SHIFT_WORDS, shiftInWords } from '@tam/core/schedule/words';
import { addDays, type LocalDate } from '@tam/core/time/dates';
import { dateInWords } from '@tam/core/time/words';
import { audit } from '../../platform/audit';
import type { Write } from '../../platform/context';
import { latestRules } from '../../settlement/load-schedules';
import { scheduleChanged } from './changed';
import { memberIdsOnShift } from './members';
import { liveShifts, loadShift, saveVersion } from './shift-store';
import { tell } from './tell';

type Routes = typeof scheduleRoutes;

const EARLIEST_DATE = '2000-01-01';
const TOLD_AS = { Added: 'starts on', Changed: 'changes on', Removed: 'no longer runs from' };

interface ShiftEdit {
  verb: keyof typeof TOLD_AS;
  /** The terms from tomorrow on. Null removes the shift. */
  terms: ShiftTerms | null;
  changes: Change[];
  /** What the people on it are told. */
  news: string;
}

/** Gives the first date that the edit holds on. */
async function applyFromTomorrow(
  write: Write,
  shift: Shift,
  { verb, terms, changes, news }: ShiftEdit,
): Promise<LocalDate> {
  const { id, name } = shift;
  const tomorrow = rulesValidFrom(write.now, await latestRules(write), write.actor.timezone);
  await saveVersion(write, id, tomorrow, terms);
  await audit(write, { kind: 'schedule', summary: `${verb} the shift ${name}`, changes });

  const forEveryone = shift.forEveryone || terms?.forEveryone === true;
  const memberIds = await memberIdsOnShift(write, { id, forEveryone });
  const title = `The ${name} shift ${TOLD_AS[verb]} ${dateInWords(tomorrow)}`;
  tell(write, memberIds, { refId: id, title, body: news });
  // From today, because on a member's first day an edit applies at once.
  await scheduleChanged(write, memberIds, { from: write.today });
  write.hint('schedule', id, 'everyone');
  return tomorrow;
}

export async function createShift(write: Write, input: InputOf<Routes['createShift']>): Promise<Shift> {
  const [{ rules: company }, other] = await Promise.all([
    latestRules(write),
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
  const changes = changesBetween(SHIFT_WORDS, null, shift);
  await applyFromTomorrow(write, shift, { verb: 'Added', terms: shift, changes, news: shiftInWords(shift) });
  return shift;
}

export async function updateShift(
  write: Write,
  { id, ...input }: InputOf<Routes['updateShift']>,
): Promise<Shift> {
  const [before, { rules: company }] = await Promise.all([loadShift(write, id), latestRules(write)]);
  const fields = {
    ...deadlinesAfterMove(before, { ...before, ...input }, company),
    ...input,
    forEveryone: input.forEveryone ?? before.forEveryone,
    worksOnHolidays: input.worksOnHolidays ?? before.worksOnHolidays,
    breakMin: input.breakMin ?? before.breakMin,
  };
  const after = { ...before, ...fields };
  const changes = changesBetween(SHIFT_WORDS, before, after);
  if (changes.length === 0) return after;
  assertHoursFit(after);
  if (after.planDeadline !== before.planDeadline || after.reportDeadline !== before.reportDeadline) {
    assertDeadlinesFit(after, company);
  }

  await write.db.updateTable('shifts').set(fields).where('id', '=', id).execute();
  const news = changes.map(({ label, to }) => `${label}: ${to}`).join(' · ');
  await applyFromTomorrow(write, before, { verb: 'Changed', terms: after, changes, news });
  return after;
}

/** Archives the shift, so that its days can be settled again, and ends what put people on it. */
export async function deleteShift(write: Write, { id }: InputOf<Routes['deleteShift']>): Promise<void> {
  const { db, now } = write;
  const shift = await loadShift(write, id);
  const changes = [{ label: shift.name, from: shiftInWords(shift), to: null }];
  const goneFrom = await applyFromTomorrow(write, shift, {
    verb: 'Removed',
    terms: null,
    changes,
    news: 'See when you work next.',
  });
  const lastDay = addDays(goneFrom, -1);
  await Promise.all([
    db.updateTable('shifts').set({ archivedAt: now }).where('id', '=', id).execute(),
    db.deleteFrom('day_overrides').where('shiftId', '=', id).where('date', '>', lastDay).execute(),
    db.deleteFrom('shift_assignments').where('shiftId', '=', id).where('from', '>', lastDay).execute(),
    db
      .updateTable('shift_assignments')
      .set({ to: lastDay })
      .where('shiftId', '=', id)
      .where('from', '<=', lastDay)
      .where((eb) => eb('to', 'is', null).or('to', '>', lastDay))
      .execute(),
  ]);
}
