import { badInput, notFound, refused } from '@tam/core/contract/problem';
import type { Source, Task } from '@tam/core/tasks/entities';
import { sql } from 'kysely';
import type { Scope } from '../../platform/context';

interface FoundSource {
  source: Source;
  archived: boolean;
}

const ANY_SOURCE = 'project, process or meeting';

async function sourcesWithId({ db, companyId }: Scope, id: string): Promise<FoundSource[]> {
  const isIt = sql`id = ${id} and "companyId" = ${companyId} and "deletedAt" is null`;
  const { rows } = await sql<FoundSource>`
    select 'project' as source, archived from projects where ${isIt}
    union all select 'process', false from processes where ${isIt}
    union all select 'meeting', false from meetings where ${isIt}
  `.execute(db);
  return rows;
}

/** A filter that names nothing of this company's is a 404, never an empty list. */
export async function assertKnown(
  scope: Scope,
  { sourceId, runId }: { sourceId?: string; runId?: string },
): Promise<void> {
  if (sourceId && (await sourcesWithId(scope, sourceId)).length === 0) throw notFound(ANY_SOURCE);
  if (!runId) return;
  await scope.db
    .selectFrom('process_runs')
    .select('id')
    .where('id', '=', runId)
    .where('companyId', '=', scope.companyId)
    .executeTakeFirstOrThrow(() => notFound('run'));
}

/** Checks that tasks can be added to a source. Its id alone is enough to tell its kind. */
export async function resolveSource(
  scope: Scope,
  { source, sourceId }: { source?: Source | null; sourceId?: string | null },
): Promise<Pick<Task, 'source' | 'sourceId'>> {
  if (!sourceId) return { source: source ?? 'personal', sourceId: null };
  const sources = await sourcesWithId(scope, sourceId);
  if (source === 'personal' && sources.length > 0) {
    throw badInput('sourceId', `A personal task belongs to no ${ANY_SOURCE}.`);
  }
  const found = sources.find((each) => !source || each.source === source);
  if (!found) throw notFound(source && source !== 'personal' ? source : ANY_SOURCE);
  if (found.archived) {
    throw refused('project_archived', 'That project is archived. Restore it, or pick another.', 'sourceId');
  }
  return { source: found.source, sourceId };
}
