import { randomUUID } from 'node:crypto';
import type { Page } from '@tam/core/contract/output';
import { refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { rewardRoutes } from '@tam/core/rewards/contract';
import type { Reward, Standing } from '@tam/core/rewards/entities';
import { counted } from '@tam/core/time/words';
import { lockPerson } from '../../access/people';
import { assertCanReview, circleOf, visibleMemberId } from '../../access/review';
import { audit } from '../../platform/audit';
import type { Read, Write } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import { settle } from '../../settlement/settle';

export async function getStanding(
  read: Read,
  { memberId }: InputOf<typeof rewardRoutes.getStanding>,
): Promise<Standing> {
  return read.db
    .selectFrom('members')
    .select(['id as memberId', 'points', 'currentStreak', 'bestStreak'])
    .where('companyId', '=', read.companyId)
    .where('id', '=', await visibleMemberId(read, memberId))
    .executeTakeFirstOrThrow();
}

export async function listRewards(
  read: Read,
  { memberId, ...paging }: InputOf<typeof rewardRoutes.listRewards>,
): Promise<Page<Reward>> {
  const rewards = read.db
    .selectFrom('rewards')
    .selectAll()
    .where('companyId', '=', read.companyId)
    .where('memberId', '=', await visibleMemberId(read, memberId));
  return paged(rewards, paging, ['date', 'seq'], 'desc');
}

export async function giveBonus(
  write: Write,
  { id, memberId, points, reason }: InputOf<typeof rewardRoutes.giveBonus>,
): Promise<Reward> {
  const { db, companyId, actor, today, now } = write;
  const person = await lockPerson(write, memberId);
  assertCanReview(actor, person);
  if (!person.active)
    throw refused('member_inactive', `${person.name} is deactivated, and cannot be given points.`);

  const given = { date: today, at: now, giverId: actor.id, points, reason };
  const reward = await db
    .insertInto('rewards')
    .values({ id: id ?? randomUUID(), companyId, memberId, kind: 'points', streakLength: 0, ...given })
    .returningAll()
    .executeTakeFirstOrThrow();
  await settle(write, [memberId], { from: today, to: today });

  const bonus = counted(points, 'bonus point');
  await audit(write, { kind: 'discipline', summary: `Gave ${bonus}`, memberId, reason });
  write.hint('rewards', reward.id, circleOf(person));
  write.notify({
    memberId,
    kind: 'reward',
    refId: reward.id,
    title: `You got ${bonus}`,
    body: `${actor.name}: ${reason}`,
    link: '/rewards',
  });
  return reward;
}
