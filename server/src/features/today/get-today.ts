import { listed, todaysList } from '@tam/core/tasks/lists';
import { MOST_ON_TODAY } from '@tam/core/tasks/today';
import { instantAt } from '@tam/core/time/zones';
import type { Today } from '@tam/core/today/contract';
import { sql } from 'kysely';
import type { Read } from '../../platform/context';
import { createBatchLoader } from '../../platform/database/batch';
import { statement } from '../../platform/database/statement';
import { checkInsToday } from '../check-ins/today';
import { dailyToday } from '../daily/today';
import { notificationsToday } from '../notifications/today';
import { parseTaskTuple, tasksToday } from '../tasks/today';
import type { TodayParameters, TodayValues } from './values';

/** Larger batches would leave one PostgreSQL backend with all the work while the others idle. */
const MAX_BATCH_SIZE = 4;

const REQUEST_COLUMNS: TodayValues = {
  memberId: sql.ref('request.memberId'),
  now: sql.ref('request.now'),
  today: sql.ref('request.today'),
  midnight: sql.ref('request.midnight'),
};

/** Returns one row with every feature's columns for each element of `requestsJson`, in the same order. */
const selectParts = statement(({ requestsJson }: { requestsJson: string }, db) =>
  db
    .selectFrom(
      sql`rows from (
        json_to_recordset(${requestsJson}) as ("memberId" uuid, now timestamptz, today date, midnight timestamptz)
      ) with ordinality`.as('request'),
    )
    .select([
      ...tasksToday(REQUEST_COLUMNS),
      ...checkInsToday(REQUEST_COLUMNS),
      ...dailyToday(REQUEST_COLUMNS),
      ...notificationsToday(REQUEST_COLUMNS),
    ])
    .orderBy(sql`request.ordinality`),
);

const loadParts = createBatchLoader(
  async (db, requests: readonly TodayParameters[]) => {
    const { rows } = await db.executeQuery(selectParts({ requestsJson: JSON.stringify(requests) }));
    return rows;
  },
  { maxBatchSize: MAX_BATCH_SIZE },
);

export async function getToday({ db, actor, now, today }: Read): Promise<Today> {
  const midnight = instantAt(today, '00:00', actor.timezone);
  const parts = await loadParts(db, { memberId: actor.id, now, today, midnight });
  const tasks = parts.tasks.map((tuple) => parseTaskTuple(tuple, actor));
  const viewpoint = { memberId: actor.id, today, timezone: actor.timezone };
  return {
    ...parts,
    date: today,
    tasks: todaysList(tasks, viewpoint).slice(0, MOST_ON_TODAY),
    upcoming: listed(tasks, { view: 'upcoming' }, viewpoint),
  };
}
