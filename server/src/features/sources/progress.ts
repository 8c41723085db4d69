import type { TaskProgress } from '@tam/core/sources/entities';
import { sql, type AliasedRawBuilder } from 'kysely';

/** How far the tasks of a row of this table have come. */
export const progressOf = (
  table: 'projects' | 'meetings' | 'process_runs',
): AliasedRawBuilder<TaskProgress, 'progress'> =>
  sql<TaskProgress>`(
    select json_build_object('done', count(*) filter (where status = 'done'), 'total', count(*)) from tasks
    where ${sql.ref(table === 'process_runs' ? 'runId' : 'sourceId')} = ${sql.id(table, 'id')} and status <> 'cancelled'
  )`.as('progress');
