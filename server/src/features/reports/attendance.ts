import type { FileAnswer } from '@tam/core/contract/route';
import type { ReportQuery } from '@tam/core/reports/contract';
import { attendanceRow, type AttendanceOnDate, type AttendanceRow } from '@tam/core/reports/entities';
import { toHours } from '@tam/core/reports/figures';
import { monthRange } from '@tam/core/time/dates';
import { sql } from 'kysely';
import type { Read } from '../../platform/context';
import { reportedPeople } from './people';
import { sheetOfFields, toCsv } from './sheets';

export async function getAttendanceReport(
  read: Read,
  query: ReportQuery,
): Promise<{ items: AttendanceRow[] }> {
  const { rows } = await sql<Omit<AttendanceRow, 'workedHours'> & { workedMin: number }>`
    select * from ${await reportedPeople(read, query)} order by name, "memberId"
  `.execute(read.db);
  return { items: rows.map((row) => Object.assign(row, { workedHours: toHours(row.workedMin) })) };
}

export async function exportAttendanceReport(read: Read, query: ReportQuery): Promise<FileAnswer> {
  const { items } = await getAttendanceReport(read, query);
  return {
    filename: `attendance-${query.month}.csv`,
    content: toCsv(sheetOfFields(attendanceRow.keyof().options, items)),
  };
}

export async function getAttendanceByDay(
  read: Read,
  query: ReportQuery,
): Promise<{ items: AttendanceOnDate[] }> {
  const { from, to } = monthRange(query.month);
  const { rows } = await sql<AttendanceOnDate>`
    select date, sum(days."workedMin") as "workedMin",
      coalesce(sum("lateMin") filter (where status = 'late'), 0) as "lateMin",
      count(*) filter (where status = 'late') as "daysLate"
    from ${await reportedPeople(read, query)} join attendance_days as days using ("memberId")
    where "companyId" = ${read.companyId} and date between ${from} and ${to}
    group by date order by date
  `.execute(read.db);
  return { items: rows };
}
