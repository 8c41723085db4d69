import { randomUUID } from 'node:crypto';
import type { InputOf } from '@tam/core/contract/route';
import type { dailyRoutes } from '@tam/core/daily/contract';
import type { DailyPlan } from '@tam/core/daily/entities';
import { assertNotFrozen, assertPlannableDate, planContent } from '@tam/core/daily/plan-rules';
import { costOfWait, isOutdated, timesAfter } from '@tam/core/daily/sending';
import { isLate } from '@tam/core/daily/timeliness';
import { lockPerson } from '../../access/people';
import type { Write } from '../../platform/context';
import { moveOwnTasks } from '../tasks/move';
import { raiseLateSync } from './late-syncs';
import { plansOf, routineChanged } from './store';
import { loadSending, loadTasks } from './submission';

export async function submitPlan(
  write: Write,
  { date, taskIds: askedIds }: InputOf<typeof dailyRoutes.submitPlan>,
): Promise<DailyPlan> {
  const { db, companyId, actor } = write;
  const stored = plansOf(write, actor.id).where('date', '=', date);
  const person = await lockPerson(write, actor.id);
  const [sending, asked, earlier] = await Promise.all([
    loadSending(write, date),
    loadTasks(write, askedIds),
    stored.executeTakeFirst(),
  ]);
  assertPlannableDate(sending);
  const newer = earlier && isOutdated(sending, earlier) ? earlier : undefined;
  if (earlier && !newer) assertNotFrozen(sending, earlier.submittedAt);

  const { taskIds, excusedTaskIds } = newer ?? planContent(sending, asked, earlier);
  const times = timesAfter(sending, earlier);
  const late = isLate(sending.schedule, sending.day, 'plan', times.submittedAt);
  const plan = { taskIds, excusedTaskIds, ...times, late };
  await db
    .insertInto('daily_plans')
    .values({ id: randomUUID(), companyId, memberId: actor.id, date, ...plan })
    .onConflict((conflict) => conflict.columns(['memberId', 'date']).doUpdateSet(plan))
    .execute();
  await moveOwnTasks(write, taskIds, 'accepted');

  const cost = costOfWait(sending, 'plan', { submittedAt: times.submittedAt, couldCount: true });
  await raiseLateSync(write, person, sending, { kind: 'plan', ...cost });
  await routineChanged(write, person, date);
  return stored.executeTakeFirstOrThrow();
}
