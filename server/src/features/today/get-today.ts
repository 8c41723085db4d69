import { listed, todaysList } from '@tam/core/tasks/lists';
import { MOST_ON_TODAY } from '@tam/core/tasks/today';
import { instantAt } from '@tam/core/time/zones';
import type { Today } from '@tam/core/today/contract';
import type { Read } from '../../platform/context';
import { onlyRow, statement } from '../../platform/database/statement';
import { checkInsToday } from '../check-ins/today';
import { dailyToday } from '../daily/today';
import { notificationsToday } from '../notifications/today';
import { tasksToday } from '../tasks/today';
import type { TodayValues } from './values';

/** The most frequent read of all, so every feature's part comes in one query. */
const selectParts = statement((values: TodayValues, db) =>
  db.selectNoFrom([
    ...tasksToday(values),
    ...checkInsToday(values),
    ...dailyToday(values),
    ...notificationsToday(values),
  ]),
);

export async function getToday({ db, actor, now, today }: Read): Promise<Today> {
  const midnight = instantAt(today, '00:00', actor.timezone);
  const parts = await onlyRow(db, selectParts({ memberId: actor.id, now, today, midnight }));
  const viewpoint = { memberId: actor.id, today, timezone: actor.timezone };
  return {
    ...parts,
    date: today,
    tasks: todaysList(parts.tasks, viewpoint).slice(0, MOST_ON_TODAY),
    upcoming: listed(parts.tasks, { view: 'upcoming' }, viewpoint),
  };
}
