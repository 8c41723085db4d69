import type { Member } from '@tam/core/company/entities';
import { firstDayAffected } from '@tam/core/company/membership';
import { addDays } from '@tam/core/time/dates';
import { instantAt, localDate } from '@tam/core/time/zones';
import { sql } from 'kysely';
import { assertMonthOpen } from '../../access/month-lock';
import type { Write } from '../../platform/context';
import { scheduleChanged } from '../schedule/changed';

async function saveDuties(
  { db, companyId, today }: Write,
  { id, clocksIn, plansDaily }: Member,
): Promise<void> {
  await db
    .insertInto('duty_versions')
    .values({ companyId, memberId: id, validFrom: addDays(today, 1), clocksIn, plansDaily })
    .onConflict((conflict) =>
      conflict.columns(['memberId', 'validFrom']).doUpdateSet({ clocksIn, plansDaily }),
    )
    .execute();
}

async function startTimeAway({ db, companyId, now }: Write, member: Member): Promise<void> {
  await db.insertInto('away_spells').values({ companyId, memberId: member.id, leftAt: now }).execute();
}

/** Someone who was deactivated after their last day has been away since that day, even once it is cleared. */
async function endTimeAway({ db, companyId, actor, now }: Write, { id, endDate }: Member): Promise<void> {
  const lastDayEndedAt = endDate && instantAt(endDate, '23:59', actor.timezone);
  await db
    .updateTable('away_spells')
    .set({ backAt: now, leftAt: sql`least("leftAt", ${lastDayEndedAt})` })
    .where('companyId', '=', companyId)
    .where('memberId', '=', id)
    .where('backAt', 'is', null)
    .execute();
}

/** Stores the dated facts that follow from a change to a member, and settles the days that they bear on. */
export async function saveEmployment(write: Write, before: Member, after: Member): Promise<void> {
  const affected = firstDayAffected(before, after, localDate(before.joinedAt, write.actor.timezone));
  const dutiesChanged = before.clocksIn !== after.clocksIn || before.plansDaily !== after.plansDaily;
  if (!affected && !dutiesChanged && before.active === after.active) return;

  // The end date that a return clears leaves the past as it was: the time away takes its place.
  const onlyReturned =
    !before.active && after.active && !after.endDate && before.startDate === after.startDate;
  const from = affected && affected < write.today && !onlyReturned ? affected : write.today;
  if (from < write.today) await assertMonthOpen(write, from);

  if (dutiesChanged) await saveDuties(write, after);
  if (before.active && !after.active) await startTimeAway(write, before);
  if (!before.active && after.active) await endTimeAway(write, before);
  await scheduleChanged(write, [after.id], { from });
}
