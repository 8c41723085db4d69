import { randomUUID } from 'node:crypto';
import type { InputOf } from '@tam/core/contract/route';
import type { dailyRoutes } from '@tam/core/daily/contract';
import type { DailyPlan } from '@tam/core/daily/entities';
import { planAfter } from '@tam/core/daily/plan-changes';
import { assertPlannableDate } from '@tam/core/daily/plan-rules';
import { isOwed } from '@tam/core/settlement/routine';
import { lockPerson } from '../../access/people';
import type { Write } from '../../platform/context';
import { replanReminders } from '../notifications/reminders';
import { moveOwnTasks } from '../tasks/move';
import { openClaims, updateClaims } from './late-syncs';
import { plansOf, routineChanged } from './store';
import { assertFound, loadSending, loadTasks } from './submission';

export async function submitPlan(
  write: Write,
  { date, taskIds: askedIds }: InputOf<typeof dailyRoutes.submitPlan>,
): Promise<DailyPlan> {
  const { db, companyId, actor } = write;
  const stored = plansOf(write, actor.id).where('date', '=', date);
  const person = await lockPerson(write, actor.id);
  const [sending, asked, earlier, claims] = await Promise.all([
    loadSending(write, date),
    loadTasks(write, askedIds),
    stored.executeTakeFirst(),
    openClaims(write, date),
  ]);
  assertFound(sending, askedIds, asked);
  assertPlannableDate(sending);

  const { plan, claim } = planAfter(sending, asked, earlier, claims.plan);
  await db
    .insertInto('daily_plans')
    .values({ id: randomUUID(), companyId, memberId: actor.id, date, ...plan })
    .onConflict((conflict) => conflict.columns(['memberId', 'date']).doUpdateSet(plan))
    .execute();
  await moveOwnTasks(write, (claim?.held ?? plan).taskIds, 'accepted');

  await updateClaims(write, person, claims, { plan: claim });
  // A plan can make a report due that was not, as on the day someone joins.
  if (!isOwed({ ...sending, plan: earlier }, 'report')) await replanReminders(write, [actor.id]);
  await routineChanged(write, person, date);
  return stored.executeTakeFirstOrThrow();
}
