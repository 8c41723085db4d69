import { randomUUID } from 'node:crypto';
import { changesBetween, type FieldWords } from '@tam/core/company/audit';
import type { Page } from '@tam/core/contract/output';
import { notFound, refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { scheduleRoutes } from '@tam/core/schedule/contract';
import type { Holiday } from '@tam/core/schedule/entities';
import { spellDate, type LocalDate } from '@tam/core/time/dates';
import { counted, dateInWords } from '@tam/core/time/words';
import type { SelectQueryBuilder } from 'kysely';
import { assertMonthOpen } from '../../access/month-lock';
import { audit } from '../../platform/audit';
import type { Read, Scope, Write } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';
import { scheduleChanged } from './changed';
import { activeMemberIds } from './members';
import { tell } from './tell';

type Routes = typeof scheduleRoutes;

const spell = (date: LocalDate): string => spellDate(date, 'ddd D MMM YYYY');

const HOLIDAY_WORDS: FieldWords<Pick<Holiday, 'name' | 'date'>> = {
  name: ['Name', String],
  date: ['Date', spell],
};

const holidays = ({ db, companyId }: Scope): SelectQueryBuilder<Tables, 'holidays', Holiday> =>
  db.selectFrom('holidays').selectAll().where('companyId', '=', companyId);

const loadHoliday = (scope: Scope, id: string): Promise<Holiday> =>
  holidays(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('holiday'));

export function listHolidays(read: Read, input: InputOf<Routes['listHolidays']>): Promise<Page<Holiday>> {
  const { year } = input;
  let query = holidays(read);
  if (year) query = query.where((eb) => eb.between('date', `${year}-01-01`, `${year}-12-31`));
  return paged(query, input, ['date']);
}

async function assertDateFree(write: Write, date: LocalDate): Promise<void> {
  const other = await holidays(write).where('date', '=', date).executeTakeFirst();
  if (other)
    throw refused('holiday_exists', `${dateInWords(date)} is already a holiday: ${other.name}.`, 'date');
}

/** What follows when these dates become, or stop being, holidays. */
async function datesChanged(write: Write, changed: Holiday[], title: string, body: string): Promise<void> {
  const [first, ...others] = changed.toSorted((one, other) => one.date.localeCompare(other.date));
  if (!first) return;
  await assertMonthOpen(write, first.date);
  tell(write, await activeMemberIds(write), { refId: first.id, title, body });
  const [from, to] = [first.date, (others.at(-1) ?? first).date];
  // A holiday can move by years, and the days between its two dates have not changed.
  const ranges = changed.length === 2 ? [from, to].map((date) => ({ from: date, to: date })) : [{ from, to }];
  for (const dates of ranges) await scheduleChanged(write, 'everyone', dates);
}

async function holidaysAdded(write: Write, added: Holiday[]): Promise<void> {
  const [first] = added;
  if (!first) return;
  const what = added.length === 1 ? 'a holiday' : counted(added.length, 'holiday');
  const changes = added.map(({ name, date }) => ({ label: name, from: null, to: spell(date) }));
  await audit(write, { kind: 'schedule', summary: `Added ${what}`, changes });
  const more = added.length > 1 ? `, and ${added.length - 1} more` : '';
  await datesChanged(
    write,
    added,
    `${write.actor.name} added ${what}`,
    `${first.name} on ${spell(first.date)}${more}`,
  );
}

export async function createHoliday(write: Write, input: InputOf<Routes['createHoliday']>): Promise<Holiday> {
  await assertDateFree(write, input.date);
  const holiday = { ...input, id: input.id ?? randomUUID(), companyId: write.companyId };
  await write.db.insertInto('holidays').values(holiday).execute();
  await holidaysAdded(write, [holiday]);
  return holiday;
}

export async function importHolidays(
  write: Write,
  input: InputOf<Routes['importHolidays']>,
): Promise<{ items: Holiday[] }> {
  const items = await write.db
    .insertInto('holidays')
    .values(input.holidays.map((holiday) => ({ ...holiday, id: randomUUID(), companyId: write.companyId })))
    .onConflict((conflict) => conflict.columns(['companyId', 'date']).doNothing())
    .returningAll()
    .execute();
  await holidaysAdded(write, items);
  return { items };
}

export async function updateHoliday(write: Write, input: InputOf<Routes['updateHoliday']>): Promise<Holiday> {
  const before = await loadHoliday(write, input.id);
  const after = { ...before, ...input };
  const { id, name, date } = after;
  const changes = changesBetween(HOLIDAY_WORDS, before, after);
  if (changes.length === 0) return after;

  const moved = date !== before.date;
  if (moved) await assertDateFree(write, date);
  await write.db.updateTable('holidays').set({ name, date }).where('id', '=', id).execute();
  await audit(write, { kind: 'schedule', summary: `Changed the holiday ${name}`, changes });
  if (moved) {
    const body = `${name} is on ${spell(date)}, not ${spell(before.date)}`;
    await datesChanged(write, [before, after], `${write.actor.name} moved a holiday`, body);
  } else {
    write.hint('schedule', id, 'everyone');
  }
  return after;
}

export async function deleteHoliday(write: Write, { id }: InputOf<Routes['deleteHoliday']>): Promise<void> {
  const holiday = await loadHoliday(write, id);
  const { name, date } = holiday;
  await write.db.deleteFrom('holidays').where('id', '=', id).execute();
  const changes = [{ label: name, from: spell(date), to: null }];
  await audit(write, { kind: 'schedule', summary: 'Removed a holiday', changes });
  await datesChanged(write, [holiday], `${write.actor.name} removed a holiday`, `${name} on ${spell(date)}`);
}
