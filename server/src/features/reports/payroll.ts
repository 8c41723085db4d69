import type { FileAnswer, InputOf } from '@tam/core/contract/route';
import type { ReportRoutes } from '@tam/core/reports/contract';
import type { PayrollRow } from '@tam/core/reports/entities';
import { toHours } from '@tam/core/reports/figures';
import { rulesOn } from '@tam/core/schedule/employment';
import { monthRange, type Month } from '@tam/core/time/dates';
import { sql } from 'kysely';
import type { Read } from '../../platform/context';
import { loadSchedule } from '../../settlement/load-schedules';
import { loadMonthLock } from './month-locks';
import { DAILY_COLUMNS, SUMMARY_COLUMNS, type Hours } from './payroll-columns';
import { reportedPeople } from './people';
import { sheetOf, toCsv, toWorkbook, type Sheet } from './sheets';

type Minutes = Record<'workedMin' | 'paidMin' | 'overtimeMin' | 'holidayMin', number>;

const SUMMED = [
  'paidMin',
  'overtimeMin',
  'holidayMin',
  'annualLeaveDays',
  'sickLeaveDays',
  'unpaidLeaveDays',
] as const;

const hoursOf = (minutes: Minutes): Hours => ({
  workedHours: toHours(minutes.workedMin),
  paidHours: toHours(minutes.paidMin),
  overtimeHours: toHours(minutes.overtimeMin),
  holidayHours: toHours(minutes.holidayMin),
});

export async function getPayroll(read: Read, { month }: { month: Month }): Promise<{ items: PayrollRow[] }> {
  const { from, to } = monthRange(month);
  const sums = SUMMED.map((column) => sql`coalesce(sum(${sql.ref(column)}), 0) as ${sql.ref(column)}`);
  const { rows } = await sql<Omit<PayrollRow, keyof Hours> & Minutes>`
    select * from ${await reportedPeople(read, { month })}, lateral (
      select ${sql.join(sums)} from attendance_days
      where "memberId" = people."memberId" and date between ${from} and ${to}
    ) as sums
    order by name, "memberId"
  `.execute(read.db);
  return { items: rows.map((row) => ({ ...row, ...hoursOf(row) })) };
}

const summarySheet = async (read: Read, month: Month): Promise<Sheet> =>
  sheetOf(SUMMARY_COLUMNS, (await getPayroll(read, { month })).items);

async function dailySheet(read: Read, month: Month): Promise<Sheet> {
  const dates = monthRange(month);
  const [schedule, days] = await Promise.all([
    loadSchedule(read, read.actor.id, dates),
    read.db
      .selectFrom('attendance_days as day')
      .innerJoin('members', 'members.id', 'day.memberId')
      .select(['memberId', 'name', 'date', 'status', 'firstIn', 'lastOut', 'workedMin', 'lateMin', ...SUMMED])
      .select(['needsReview', 'corrected'])
      .where('day.companyId', '=', read.companyId)
      .where('date', '>=', dates.from)
      .where('date', '<=', dates.to)
      .orderBy('name')
      .orderBy('memberId')
      .orderBy('date')
      .execute(),
  ]);
  const items = days.map((day) => ({ ...day, ...hoursOf(day), zone: rulesOn(schedule, day.date).timezone }));
  return sheetOf(DAILY_COLUMNS, items);
}

/** The file's name says so while the figures can still change. */
async function filenameOf(read: Read, month: Month): Promise<string> {
  const { locked } = await loadMonthLock(read, month);
  return locked ? `payroll-${month}` : `payroll-${month}-draft`;
}

export async function exportPayrollCsv(
  read: Read,
  { month, sheet }: InputOf<ReportRoutes['exportPayrollCsv']>,
): Promise<FileAnswer> {
  const name = await filenameOf(read, month);
  return sheet === 'daily'
    ? { filename: `${name}-daily.csv`, content: toCsv(await dailySheet(read, month)) }
    : { filename: `${name}.csv`, content: toCsv(await summarySheet(read, month)) };
}

export async function exportPayrollWorkbook(read: Read, { month }: { month: Month }): Promise<FileAnswer> {
  const [name, Summary, Daily] = await Promise.all([
    filenameOf(read, month),
    summarySheet(read, month),
    dailySheet(read, month),
  ]);
  return { filename: `${name}.xlsx`, content: await toWorkbook({ Summary, Daily }) };
}
