import { listed, todaysList } from '@tam/core/tasks/lists';
import { MOST_ON_TODAY } from '@tam/core/tasks/today';
import type { Today } from '@tam/core/today/contract';
import type { Read } from '../../platform/context';
import { checkInsToday } from '../check-ins/today';
import { dailyToday } from '../daily/today';
import { notificationsToday } from '../notifications/today';
import { tasksToday } from '../tasks/today';

/** The most frequent read of all, so every feature's part comes in one query. */
export async function getToday(read: Read): Promise<Today> {
  const { db, actor, today } = read;
  const parts = await db
    .selectNoFrom([
      ...tasksToday(read),
      ...checkInsToday(read),
      ...dailyToday(read),
      ...notificationsToday(read),
    ])
    .executeTakeFirstOrThrow();
  const viewpoint = { memberId: actor.id, today, timezone: actor.timezone };
  return {
    ...parts,
    date: today,
    tasks: todaysList(parts.tasks, viewpoint).slice(0, MOST_ON_TODAY),
    upcoming: listed(parts.tasks, { view: 'upcoming' }, viewpoint),
  };
}
