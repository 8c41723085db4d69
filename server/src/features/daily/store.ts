import type { DailyPlan, DailyReport, PlannedTask } from '@tam/core/daily/entities';
import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Person } from '../../access/people';
import { circleOf } from '../../access/review';
import type { Scope, Tx } from '../../platform/context';
import { instantText, listOf } from '../../platform/database/sql';
import type { Tables } from '../../platform/database/tables';
import { settle } from '../../settlement/settle';

/** The tasks of the `daily_plans` row in scope, in its order. Deleting a task only hides it, so all are found. */
export const PLANNED_TASKS = sql<PlannedTask[]>`${listOf(sql`
  select id, title, status, "assigneeId", ${instantText(sql`"completedAt"`)} as "completedAt"
  from tasks where id = any(daily_plans."taskIds") order by array_position(daily_plans."taskIds", id)`)}`;

export const plansOf = (
  { db, companyId }: Pick<Scope, 'db' | 'companyId'>,
  memberId: string,
): SelectQueryBuilder<Tables, 'daily_plans', DailyPlan & { updatedAt: Instant }> =>
  db
    .selectFrom('daily_plans')
    .selectAll()
    .select(PLANNED_TASKS.as('tasks'))
    .where('companyId', '=', companyId)
    .where('memberId', '=', memberId);

export const reportsOf = (
  { db, companyId }: Scope,
  memberId: string,
): SelectQueryBuilder<Tables, 'daily_reports', DailyReport & { updatedAt: Instant }> =>
  db
    .selectFrom('daily_reports')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('memberId', '=', memberId);

type Written = Pick<DailyReport, 'items' | 'afterClose'>;

export const reportRow = <Report extends Written>(
  report: Report,
): Omit<Report, keyof Written> & { items: string; afterClose: string | null } => ({
  ...report,
  items: JSON.stringify(report.items),
  afterClose: report.afterClose && JSON.stringify(report.afterClose),
});

/** Follows any change to a member's plan or report. */
export async function routineChanged(tx: Tx, person: Person, date: LocalDate): Promise<void> {
  tx.hint('daily', person.id, circleOf(person));
  await settle(tx, [person.id], { from: date, to: date });
}
