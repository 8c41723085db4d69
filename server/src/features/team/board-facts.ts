import type { BoardFacts } from '@tam/core/team/board';
import type { BoardEntry } from '@tam/core/team/entities';
import type { LocalDate } from '@tam/core/time/dates';
import { sql, type SqlBool } from 'kysely';
import type { Read } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { hasOpenStatus } from '../tasks/columns';

type StoredFacts = Pick<BoardFacts, 'attendance' | 'plan' | 'report' | 'excused'> &
  Pick<BoardEntry, 'plannedTasks' | 'doneTasks' | 'overdueTasks'>;

const byMember = <Row extends { memberId: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.memberId, row]));

/** Loads what is on record for each member's work date, and gives a way to look it up by member. */
export async function loadBoardFacts(
  { db, companyId, today }: Read,
  workDates: { id: string; date: LocalDate }[],
): Promise<(memberId: string) => StoredFacts> {
  const ids = workDates.map(({ id }) => id);
  const dates = workDates.map(({ date }) => date);
  const onWorkDate = sql<SqlBool>`"companyId" = ${companyId} and date = ${anyOf([...new Set(dates)])}
    and ("memberId", date) in (select * from unnest(${ids}::uuid[], ${dates}::date[]))`;
  const plannedTasks = sql`select count(*) from tasks where id = any("taskIds") and id <> all("excusedTaskIds")`;

  const [days, plans, reports, excuses, overdue] = await Promise.all([
    db
      .selectFrom('attendance_days')
      .select(['memberId', 'status', 'firstIn', 'lastOut', 'lateMin', 'reviewCauses'])
      .where(onWorkDate)
      .execute()
      .then(byMember),
    db
      .selectFrom('daily_plans')
      .select(['memberId', 'submittedAt', 'taskIds', 'excusedTaskIds'])
      .select(sql<number>`(${plannedTasks})`.as('planned'))
      .select(sql<number>`(${plannedTasks} and "completedAt" is not null)`.as('done'))
      .where(onWorkDate)
      .execute()
      .then(byMember),
    db
      .selectFrom('daily_reports')
      .select(['memberId', 'submittedAt', 'items'])
      .where(onWorkDate)
      .execute()
      .then(byMember),
    db.selectFrom('excused_days').select(['memberId', 'reason']).where(onWorkDate).execute().then(byMember),
    db
      .selectFrom('tasks')
      .select(({ fn }) => ['assigneeId as memberId', fn.countAll<number>().as('count')])
      .where('assigneeId', '=', anyOf(ids))
      .where(hasOpenStatus)
      .where('dueDate', '<', today)
      .groupBy('assigneeId')
      .execute()
      .then(byMember),
  ]);
  return (id) => ({
    attendance: days.get(id),
    plan: plans.get(id),
    report: reports.get(id),
    excused: excuses.get(id),
    plannedTasks: plans.get(id)?.planned ?? 0,
    doneTasks: plans.get(id)?.done ?? 0,
    overdueTasks: overdue.get(id)?.count ?? 0,
  });
}
