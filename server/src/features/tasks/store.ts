import { notFound } from '@tam/core/contract/problem';
import type { Act, TaskChange } from '@tam/core/tasks/entities';
import { searchTextOf } from '@tam/core/tasks/search';
import { sql, type CompiledQuery, type RawBuilder, type Selectable } from 'kysely';
import { loadPeople, type People } from '../../access/people';
import type { Scope, Tx, Write } from '../../platform/context';
import { inCompany } from '../../platform/database/sql';
import { statement } from '../../platform/database/statement';
import type { Tables } from '../../platform/database/tables';

/** The company's month lock comes with the row, which spares each tick a query. */
export type TaskRow = Selectable<Tables['tasks'] & Pick<Tables['companies'], 'lockedThrough'>>;

const SET_ONCE = sql.raw('id, "companyId", "runId", "creatorId", "createdAt"');
const EDITABLE = sql.raw(
  'title, description, "searchText", priority, source, "sourceId", "assigneeId", "dueDate", status, "updatedAt"',
);
const SET_LATER = sql.raw(
  '"declineReason", "completedAt", "completedOn", "countedOn", "deletedAt", "editedAt", "formerAssigneeIds"',
);

export const actOf = ({ actor, actedAt }: Write): Act => ({ actorId: actor.id, at: actedAt });

const selectTasks = statement(
  ({ companyId, ids }: { companyId: string; ids: readonly string[] }) => sql<TaskRow>`
    select *, (select "lockedThrough" from companies where id = tasks."companyId")
    from tasks where id = any(${ids}) and ${inCompany(companyId)}
  `,
);

/** Finds deleted tasks too, so that a late write can be told what became of its task. */
export const findTasks = async ({ db, companyId }: Scope, ids: readonly string[]): Promise<TaskRow[]> =>
  (await db.executeQuery(selectTasks({ companyId, ids }))).rows;

export async function findTask(scope: Scope, id: string): Promise<TaskRow> {
  const [task] = await findTasks(scope, [id]);
  if (!task) throw notFound('task');
  return task;
}

/**
 * A task is guarded by its assignee's lock. Gives it as it is under that lock, with its people and `others`.
 * The task's own lock comes first, so that it is not reassigned while this waits for the assignee's.
 */
export async function lockTask(
  tx: Tx,
  id: string,
  others: string[] = [],
): Promise<{ task: TaskRow; people: People }> {
  const [, { assigneeId, creatorId }] = await Promise.all([tx.lock([`task ${id}`]), findTask(tx, id)]);
  const [, people, task] = await Promise.all([
    tx.lock([assigneeId, ...others]),
    loadPeople(tx, [assigneeId, creatorId, ...others]),
    findTask(tx, id),
  ]);
  return { task, people };
}

/** Tasks and events are given as JSON. */
type Saving = (values: { companyId: string; tasks: string; events: string }) => CompiledQuery;

/** Runs `write`, which reads the tasks from `given`, and adds their events, all in one statement. */
const withEvents = (write: RawBuilder<unknown>): Saving =>
  statement(
    ({ companyId, tasks, events }) => sql`
    with given as (select * from json_populate_recordset(null::tasks, ${tasks})),
    written as (${write})
    insert into task_events (id, "companyId", "taskId", "actorId", "fromStatus", "toStatus", "assigneeId", at, note)
    select gen_random_uuid(), ${companyId}, "taskId", "actorId", "fromStatus", "toStatus", "assigneeId", at, note
    from json_populate_recordset(null::task_events, ${events})
  `,
  );

const INSERT = withEvents(
  sql`insert into tasks (${SET_ONCE}, ${EDITABLE}) select ${SET_ONCE}, ${EDITABLE} from given`,
);
const UPDATE = withEvents(sql`
  update tasks set (${EDITABLE}, ${SET_LATER}) = (select ${EDITABLE}, ${SET_LATER} from given where id = tasks.id)
  where id = any(array(select id from given))`);

function store({ send, companyId }: Tx, changes: TaskChange[], saving: Saving): void {
  if (changes.length === 0) return;
  const tasks = changes.map(({ task }) => ({ ...task, searchText: searchTextOf(task) }));
  const events = changes.flatMap((change) => change.events);
  send(saving({ companyId, tasks: JSON.stringify(tasks), events: JSON.stringify(events) }));
}

export const storeNew = (tx: Tx, changes: TaskChange[]): void => store(tx, changes, INSERT);

/** The rows must have been read under their assignees' locks. */
export const storeChanged = (tx: Tx, changes: TaskChange<TaskRow>[]): void => store(tx, changes, UPDATE);
