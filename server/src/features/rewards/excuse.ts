import { refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { rewardRoutes } from '@tam/core/rewards/contract';
import type { ExcusedDay } from '@tam/core/rewards/entities';
import { isEmployedOn } from '@tam/core/schedule/employment';
import { dateInWords } from '@tam/core/time/words';
import { lockPerson } from '../../access/people';
import { assertCanReview, circleOf } from '../../access/review';
import type { Write } from '../../platform/context';
import { loadSchedule } from '../../settlement/load-schedules';
import { voidRecords } from './void';

/** Excusing a day again changes nothing. */
export async function excuseDay(
  write: Write,
  { date, memberId, reason }: InputOf<typeof rewardRoutes.excuseDay>,
): Promise<ExcusedDay> {
  const { db, companyId, actor, today, now } = write;
  const person = await lockPerson(write, memberId);
  assertCanReview(actor, person);
  const [schedule, earlier, records] = await Promise.all([
    loadSchedule(write, memberId, { from: date, to: date }),
    db
      .selectFrom('excused_days')
      .selectAll()
      .where('memberId', '=', memberId)
      .where('date', '=', date)
      .executeTakeFirst(),
    db
      .selectFrom('discipline_records')
      .select(['id', 'kind', 'points'])
      .where('memberId', '=', memberId)
      .where('date', '=', date)
      .where('voidedAt', 'is', null)
      .execute(),
  ]);
  if (earlier) return earlier;
  const day = dateInWords(date);
  if (date > today) throw refused('day_not_begun', `${day} has not begun. Give leave or a day off instead.`);
  if (!isEmployedOn(schedule, date))
    throw refused('no_such_day', `${person.name} did not work here on ${day}.`);

  const excused = { companyId, memberId, date, reviewerId: actor.id, reason, at: now };
  await db.insertInto('excused_days').values(excused).execute();
  await voidRecords(write, person, { date, records, reason, summary: `Excused ${day}` });
  write.hint('daily', memberId, circleOf(person));
  write.notify({
    memberId,
    kind: 'penalty-voided',
    refId: records[0]?.id ?? null,
    title: `${day} is excused`,
    body: `${actor.name}: ${reason}`,
    link: '/rewards',
  });
  return excused;
}
