import type { FileAnswer } from '@tam/core/contract/route';
import type { ReportQuery } from '@tam/core/reports/contract';
import { attendanceRow, type AttendanceOnDate, type AttendanceRow } from '@tam/core/reports/entities';
import { toHours } from '@tam/core/reports/figures';
import { monthRange } from '@tam/core/time/dates';
import { sql } from 'kysely';
import type { Read } from '../../platform/context';
import { reportedPeople } from './people';
import { sheetOfFields, toCsv } from './sheets';

type Sums = [string, string, number, number, number, number, number];

function rowOf([
  memberId,
  name,
  daysPresent,
  daysLate,
  daysAbsent,
  leaveDays,
  workedMin,
]: Sums): AttendanceRow {
  return { memberId, name, daysPresent, daysLate, daysAbsent, leaveDays, workedHours: toHours(workedMin) };
}

export async function getAttendanceReport(
  read: Read,
  query: ReportQuery,
): Promise<{ items: AttendanceRow[] }> {
  // Many short rows arrive several times faster as one JSON value.
  const { rows } = await sql<{ everyone: Sums[] | null }>`
    select json_agg(
      json_build_array("memberId", name, "daysPresent", "daysLate", "daysAbsent", "leaveDays", "workedMin")
    ) as everyone
    from (select * from ${await reportedPeople(read, query)} order by name, "memberId") as sorted
  `.execute(read.db);
  return { items: rows[0]?.everyone?.map(rowOf) ?? [] };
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
