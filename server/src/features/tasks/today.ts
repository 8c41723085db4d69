import type { Task } from '@tam/core/tasks/entities';
import { MOST_ON_TODAY, UPCOMING_DAYS } from '@tam/core/tasks/today';
import { sql, type AliasedRawBuilder } from 'kysely';
import { instantText, listOf } from '../../platform/database/sql';
import type { TodayValues } from '../today/values';
import { hasOpenStatus, priorityRank, sourceName } from './columns';

const FIELDS = sql`
  id, "companyId", title, description, priority, source, "sourceId", "runId", "creatorId", "assigneeId",
  "dueDate", status, "declineReason", ${sourceName} as "sourceName",
  ${instantText(sql`"createdAt"`)} as "createdAt",
  ${instantText(sql`"updatedAt"`)} as "updatedAt",
  ${instantText(sql`"completedAt"`)} as "completedAt"`;

/**
 * The caller's tasks that are on Today, or soon will be, in order of arrival. Core picks and sorts the list.
 * `countedOn` only narrows the search, with room for a change of the company's zone.
 */
export const tasksToday = ({
  memberId,
  today,
  midnight,
}: TodayValues): AliasedRawBuilder<Task[], 'tasks'>[] => [
  listOf<Task>(sql`
    select ${FIELDS} from (
      (
        select * from tasks where "assigneeId" = ${memberId} and ${hasOpenStatus} and "dueDate" <= ${today}
        order by ${priorityRank}, "dueDate", "createdAt", seq limit ${sql.lit(MOST_ON_TODAY)}
      ) union all (
        select * from tasks
        where "assigneeId" = ${memberId} and status = 'done'
          and "countedOn" between ${today}::date - 2 and ${today}::date + 2
          and "completedAt" >= ${midnight}
        order by ${priorityRank}, "dueDate", "createdAt", seq limit ${sql.lit(MOST_ON_TODAY)}
      ) union all (
        select * from tasks
        where "assigneeId" = ${memberId} and ${hasOpenStatus}
          and "dueDate" > ${today} and "dueDate" <= ${today}::date + ${sql.lit(UPCOMING_DAYS)}
        order by "dueDate", seq limit ${sql.lit(MOST_ON_TODAY)}
      )
    ) as tasks order by seq`).as('tasks'),
];
