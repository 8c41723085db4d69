import type { Page } from '@tam/core/contract/output';
import { notFound } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { sourceRoutes } from '@tam/core/sources/contract';
import type { Repeat } from '@tam/core/sources/entities';
import { instanceDates } from '@tam/core/sources/repeats';
import { LOOK_AHEAD_DAYS } from '@tam/core/schedule/scheduled-day';
import { addDays, earliest, latest } from '@tam/core/time/dates';
import { sql, type Selectable, type SelectQueryBuilder, type SqlBool, type RawBuilder } from 'kysely';
import { tasksSeenBy } from '../../access/tasks';
import type { Read, Scope } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';
import { loadSchedules } from '../../settlement/load-schedules';

export type RepeatRow = Selectable<Tables['repeats']> & Pick<Repeat, 'title' | 'isRun' | 'latestId'>;

const title = sql<string>`coalesce(task ->> 'title', (select name from processes where id = "sourceId"))`;

const latestId = sql<string | null>`(
  select id from repeat_instances made
  where "repeatId" = repeats.id
    and not exists (select from tasks where id = made.id and "deletedAt" is not null)
  order by date desc limit 1
)`;

/** Stopped ones too. */
export const selectRepeats = ({ db, companyId }: Scope): SelectQueryBuilder<Tables, 'repeats', RepeatRow> =>
  db
    .selectFrom('repeats')
    .selectAll()
    .select([title.as('title'), sql<boolean>`task is null`.as('isRun'), latestId.as('latestId')])
    .where('companyId', '=', companyId);

export const hasInstance = (instanceId: string): RawBuilder<SqlBool> =>
  sql`id in (select "repeatId" from repeat_instances where id = ${instanceId})`;

/** A row's next date may be a day off that will be skipped. People are told the one that counts. */
export async function withNextDates(scope: Scope, rows: RepeatRow[]): Promise<Repeat[]> {
  const skipping = rows.filter((row) => row.skipDaysOff);
  if (skipping.length === 0) return rows;
  const dates = skipping.map((row) => row.nextDate);
  const schedules = await loadSchedules(scope, [...new Set(skipping.map((row) => row.assigneeId))], {
    from: dates.reduce(earliest),
    to: addDays(dates.reduce(latest), LOOK_AHEAD_DAYS),
  });
  return rows.map((row) => {
    const schedule = schedules.get(row.assigneeId);
    const ahead = { from: row.nextDate, to: addDays(row.nextDate, LOOK_AHEAD_DAYS) };
    return schedule ? { ...row, nextDate: instanceDates(row, ahead, schedule)[0] ?? null } : row;
  });
}

async function assertKnownInstance({ db, companyId }: Scope, id: string): Promise<void> {
  const isIt = sql`id = ${id} and "companyId" = ${companyId}`;
  const { rows } = await sql`
    select id from tasks where ${isIt} union all select id from process_runs where ${isIt}
  `.execute(db);
  if (rows.length === 0) throw notFound('task or run');
}

export async function listRepeats(
  read: Read,
  input: InputOf<typeof sourceRoutes.listRepeats>,
): Promise<Page<Repeat>> {
  let repeats = selectRepeats(read).where('stoppedAt', 'is', null).where(tasksSeenBy(read.actor));
  if (input.instanceId) {
    await assertKnownInstance(read, input.instanceId);
    repeats = repeats.where(hasInstance(input.instanceId));
  }
  const { items, nextCursor } = await paged(repeats, input, ['seq'], 'desc');
  return { items: await withNextDates(read, items), nextCursor };
}
