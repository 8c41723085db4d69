import { OPEN_STATUSES, PRIORITIES } from '@tam/core/tasks/entities';
import { STATUS_RANK } from '@tam/core/tasks/lists';
import { sql, type SqlBool } from 'kysely';

// Expressions on a row of `tasks`. Core's constants go in as literals, which a prepared plan can use.

export const hasOpenStatus = sql<SqlBool>`status = any(${sql.lit(`{${OPEN_STATUSES.join()}}`)})`;

export const priorityRank = sql<number>`array_position(${sql.lit(`{${PRIORITIES.join()}}`)}, priority)`;

export const statusRank = sql<number>`(${sql.lit(JSON.stringify(STATUS_RANK))}::jsonb -> status)::integer`;

export const sourceName = sql<string | null>`case tasks.source
  when 'project' then (select name from projects where id = tasks."sourceId")
  when 'process' then (select name from processes where id = tasks."sourceId")
  when 'meeting' then (select title from meetings where id = tasks."sourceId")
end`;
