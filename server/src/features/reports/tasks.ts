import type { FileAnswer } from '@tam/core/contract/route';
import type { ReportQuery } from '@tam/core/reports/contract';
import { taskRow, type TaskRow, type TasksOnDate } from '@tam/core/reports/entities';
import { onTimeRate } from '@tam/core/reports/figures';
import { monthRange, type DateRange } from '@tam/core/time/dates';
import { sql, type RawBuilder } from 'kysely';
import type { Read } from '../../platform/context';
import { reportedPeople } from './people';
import { sheetOfFields, toCsv } from './sheets';

type Counts = Pick<TaskRow, 'memberId' | 'name' | 'reportsMissed'> & Omit<TasksOnDate, 'date'>;

const counts = sql`count(*) as completed, count(*) filter (where "completedOn" <= "dueDate") as "onTime"`;

const doneWithin = ({ from, to }: DateRange): RawBuilder<unknown> =>
  sql`"assigneeId" = people."memberId" and status = 'done' and "countedOn" between ${from} and ${to}`;

export async function getTaskReport(read: Read, query: ReportQuery): Promise<{ items: TaskRow[] }> {
  const month = monthRange(query.month);
  const { rows } = await sql<Counts>`
    select "memberId", name, done.*, (
      select count(*) from discipline_records
      where "memberId" = people."memberId" and date between ${month.from} and ${month.to}
        and kind = 'missing_report' and "voidedAt" is null
    ) as "reportsMissed"
    from ${await reportedPeople(read, query)}, lateral (select ${counts} from tasks where ${doneWithin(month)}) as done
    order by name, "memberId"
  `.execute(read.db);
  return {
    items: rows.map((row) => ({ ...row, tasksCompleted: row.completed, onTimeRate: onTimeRate(row) })),
  };
}

export async function exportTaskReport(read: Read, query: ReportQuery): Promise<FileAnswer> {
  const { items } = await getTaskReport(read, query);
  return {
    filename: `tasks-${query.month}.csv`,
    content: toCsv(sheetOfFields(taskRow.keyof().options, items)),
  };
}

export async function getTasksByDay(read: Read, query: ReportQuery): Promise<{ items: TasksOnDate[] }> {
  const { rows } = await sql<TasksOnDate>`
    select "countedOn" as date, ${counts}
    from ${await reportedPeople(read, query)} join tasks on ${doneWithin(monthRange(query.month))}
    group by 1 order by 1
  `.execute(read.db);
  return { items: rows };
}
