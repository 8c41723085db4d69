import type { Task } from '@tam/core/tasks/entities';
import { MOST_ON_TODAY, UPCOMING_DAYS } from '@tam/core/tasks/today';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Actor } from '../../platform/context';
import { instantText } from '../../platform/database/sql';
import type { TodayValues } from '../today/values';
import { hasOpenStatus, priorityRank, sourceName } from './columns';

/** Tasks are most of the response, and an array is cheaper than an object to build and to parse. */
type TaskTuple = [
  id: string,
  title: string,
  description: string | null,
  priority: Task['priority'],
  status: Task['status'],
  declineReason: string | null,
  source: Task['source'],
  sourceId: string | null,
  sourceName: string | null,
  runId: string | null,
  creatorId: string,
  dueDate: string,
  createdAt: string,
  updatedAt: string,
  completedAt: string | null,
];

const TASK_TUPLE = sql<TaskTuple>`array[
  id::text, title, description, priority, status, "declineReason",
  source, "sourceId"::text, ${sourceName}, "runId"::text, "creatorId"::text, "dueDate"::text,
  ${instantText(sql`"createdAt"`)}, ${instantText(sql`"updatedAt"`)}, ${instantText(sql`"completedAt"`)}
]`;

export function parseTaskTuple(tuple: TaskTuple, { id: assigneeId, companyId }: Actor): Task {
  return {
    id: tuple[0],
    title: tuple[1],
    description: tuple[2],
    priority: tuple[3],
    status: tuple[4],
    declineReason: tuple[5],
    source: tuple[6],
    sourceId: tuple[7],
    sourceName: tuple[8],
    runId: tuple[9],
    creatorId: tuple[10],
    dueDate: tuple[11],
    createdAt: tuple[12],
    updatedAt: tuple[13],
    completedAt: tuple[14],
    assigneeId,
    companyId,
  };
}

/**
 * The caller's tasks that are on Today, or soon will be, in order of arrival. Core picks and sorts the list.
 * `countedOn` only narrows the search, with room for a change of the company's zone.
 */
export const tasksToday = ({
  memberId,
  today,
  midnight,
}: TodayValues): AliasedRawBuilder<TaskTuple[], 'tasks'>[] => [
  sql<TaskTuple[]>`to_json(array(
    select ${TASK_TUPLE} from (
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
    ) as tasks order by seq))`.as('tasks'),
];
