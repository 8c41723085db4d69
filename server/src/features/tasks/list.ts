import type { Page } from '@tam/core/contract/output';
import type { InputOf } from '@tam/core/contract/route';
import type { taskRoutes } from '@tam/core/tasks/contract';
import type { Task } from '@tam/core/tasks/entities';
import { orderOf } from '@tam/core/tasks/lists';
import { searchWords } from '@tam/core/text/search';
import { sql, type SqlBool } from 'kysely';
import { visibleMemberId } from '../../access/review';
import { tasksSeenBy } from '../../access/tasks';
import type { Read } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import { hasOpenStatus, priorityRank, sourceName, statusRank } from './columns';
import { assertKnown } from './source';

const containing = (word: string): string => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/** The same filters and orders as core's `listed`, by which the app places its unsent tasks. */
export async function listTasks(
  read: Read,
  input: InputOf<typeof taskRoutes.listTasks>,
): Promise<Page<Task>> {
  const { view, q = '' } = input;
  const [memberId] = await Promise.all([visibleMemberId(read, input.memberId), assertKnown(read, input)]);
  let tasks = read.db
    .selectFrom('tasks')
    .selectAll()
    .select(sourceName.as('sourceName'))
    .where('companyId', '=', read.companyId)
    .where('deletedAt', 'is', null);

  if (view === 'assigned')
    tasks = tasks.where('creatorId', '=', memberId).whereRef('creatorId', '<>', 'assigneeId');
  else if (view ?? input.memberId) tasks = tasks.where('assigneeId', '=', memberId);
  // Each other list holds only what the caller sees anyway.
  const unbounded =
    view === 'assigned' ? memberId !== read.actor.id : !(view ?? input.memberId ?? input.sourceId);
  if (unbounded) tasks = tasks.where(tasksSeenBy(read.actor));

  if (view === 'open' || view === 'upcoming') tasks = tasks.where(hasOpenStatus);
  if (view === 'upcoming') tasks = tasks.where('dueDate', '>', read.today);
  if (view === 'done') tasks = tasks.where('status', '=', sql.lit('done' as const));
  for (const field of ['status', 'source', 'sourceId', 'runId'] as const) {
    if (input[field]) tasks = tasks.where(field, '=', input[field]);
  }
  if (q) tasks = tasks.where(sql<SqlBool>`"searchText" like all(${searchWords(q).map(containing)})`);

  switch (orderOf(input)) {
    case 'completion':
      return paged(tasks, input, ['countedOn', 'completedAt', 'seq'], 'desc');
    case 'attention':
      return paged(tasks, input, [statusRank, 'dueDate', priorityRank, 'seq']);
    case 'newest':
      return paged(tasks, input, ['seq'], 'desc');
  }
}
